import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** A round button that shows `icon`, `children` or both. `label` is for screen readers. */
export default function IconButton({
  label,
  icon,
  color = 'onSurface',
  fill = 'transparent',
  onPress,
  children,
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      shapeStyle={[styles.circle, { backgroundColor: colors[fill] }]}
      style={styles.target}
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 4,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TARGET_SIZE / 2,
  },
});
