import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Chip from '../../components/Chip';
import { MIN_TARGET_SIZE } from '../../theme';
import { WEEKDAY_NAMES } from '../../utils/schedule';

/** `weekdays` are ISO weekdays in ascending order. */
export default function WeekdayPicker({ weekdays, onChange }) {
  const { fontScale } = useWindowDimensions();

  function toggleWeekday(weekday) {
    const others = weekdays.filter((other) => other !== weekday);
    onChange(weekdays.includes(weekday) ? others : [...others, weekday].sort());
  }

  return (
    <View style={styles.grid}>
      {WEEKDAY_NAMES.map((name, index) => (
        <Chip
          key={name}
          role="checkbox"
          aria-label={name}
          label={name.slice(0, 3)}
          isSelected={weekdays.includes(index + 1)}
          onPress={() => toggleWeekday(index + 1)}
          style={[styles.chip, { minWidth: MIN_TARGET_SIZE * fontScale }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // Five to a row, which puts the weekend on a row of its own.
  chip: { width: '18.2%', paddingHorizontal: 0 },
});
