import { TouchableRipple, useTheme } from 'react-native-paper';

/** The base of everything that can be tapped, so that all of it has one pressed state. */
export default function Touchable({
  role = 'button',
  pressedColor = 'pressed',
  children,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors[pressedColor]}
      underlayColor={colors[pressedColor]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
