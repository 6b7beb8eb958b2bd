import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Row from './Row';

/** A row that is one switch. A native Switch inside it would be a second, smaller control. */
export default function SwitchRow({ isOn, onChange, ...props }) {
  const { colors } = useTheme();

  function handlePress() {
    selectionAsync();
    onChange(!isOn);
  }

  const indicator = (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.primary : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
    </View>
  );
  return (
    <Row role="switch" aria-checked={isOn} onPress={handlePress} trailing={indicator} {...props} />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 15 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
