import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

/**
 * The base of everything that can be tapped, so that all of it has one pressed state. A control
 * that looks smaller than its touch target passes `shapeStyle`, and only that shape is highlighted.
 */
export default function Touchable({
  role = 'button',
  pressedColor = 'pressed',
  shapeStyle,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const rippleColor = colors[shapeStyle ? 'transparent' : pressedColor];
  const renderShape = ({ pressed }) => (
    <View style={[styles.shape, shapeStyle]}>
      {children}
      {pressed && <View style={[styles.highlight, { backgroundColor: colors[pressedColor] }]} />}
    </View>
  );
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={rippleColor}
      underlayColor={rippleColor}
      {...props}
    >
      {shapeStyle ? renderShape : <>{children}</>}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  shape: { overflow: 'hidden' },
  highlight: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
