import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import limits from '../api/limits.json';
import PickerDialog from '../components/PickerDialog';
import { convertToZonedTime } from '../utils/timeFormat';

/** @param {import('../hooks/useTimePicker').PickerProps} props */
export default function IosDateTimePicker({
  title,
  mode,
  initialTime,
  minTime,
  maxTime,
  timeZone,
  onConfirm,
  onDismiss,
}) {
  const theme = useTheme();
  const [date, setDate] = useState(() => new Date(initialTime));
  return (
    <PickerDialog title={title} onConfirm={() => onConfirm(date.getTime())} onDismiss={onDismiss}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={date}
        minimumDate={minTime && new Date(minTime)}
        maximumDate={maxTime && new Date(maxTime)}
        minuteInterval={limits.TIME_STEP_MINUTES}
        timeZoneName={convertToZonedTime(initialTime, timeZone).zoneName}
        locale="en-GB"
        themeVariant={theme.dark ? 'dark' : 'light'}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
    </PickerDialog>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
