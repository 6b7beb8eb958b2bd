import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect } from 'react';

import limits from '../api/limits.json';

/**
 * Android has no combined picker, so mode 'datetime' opens the date dialog and then the time one.
 *
 * @param {import('../hooks/useTimePicker').PickerProps} props
 */
export default function AndroidDateTimePicker({
  mode,
  initialTime,
  minTime,
  maxTime,
  timeZone,
  onConfirm,
  onDismiss,
}) {
  useEffect(() => {
    function openTimeDialog(date) {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        is24Hour: true,
        minuteInterval: limits.TIME_STEP_MINUTES,
        timeZoneName: timeZone,
        onValueChange: (_event, selectedDate) => onConfirm(selectedDate.getTime()),
        onDismiss,
      });
    }

    function openDateDialog(date) {
      DateTimePickerAndroid.open({
        mode: 'date',
        value: date,
        minimumDate: minTime && new Date(minTime),
        maximumDate: maxTime && new Date(maxTime),
        timeZoneName: timeZone,
        onValueChange: (_event, selectedDate) => openTimeDialog(selectedDate),
        onDismiss,
      });
    }

    const openFirstDialog = mode === 'time' ? openTimeDialog : openDateDialog;
    openFirstDialog(new Date(initialTime));
  }, [mode, initialTime, minTime, maxTime, timeZone, onConfirm, onDismiss]);

  return null;
}
