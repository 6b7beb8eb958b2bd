import { selectionAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADII } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

function getColorNames({ isSelected, isDisabled }) {
  if (isDisabled && !isSelected) return { fill: 'surfaceDisabled', text: 'onSurfaceDisabled' };
  return isSelected
    ? { fill: 'primary', text: 'onPrimary' }
    : { fill: 'primaryContainer', text: 'primary' };
}

export default function Chip({
  label,
  role = 'radio',
  isSelected,
  isDisabled = false,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fill, text } = getColorNames({ isSelected, isDisabled });

  function handlePress() {
    selectionAsync();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      pressedColor={isSelected ? 'pressedOnFill' : 'pressed'}
      style={[styles.chip, { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      <AppText variant="label" color={text} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
});
