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
    // Without onError, a dialog that fails to open would leave an empty overlay over the screen.
    const sharedOptions = { timeZoneName: timeZone, onDismiss, onError: onDismiss };

    function openTimeDialog(date) {
      DateTimePickerAndroid.open({
        ...sharedOptions,
        mode: 'time',
        value: date,
        is24Hour: true,
        minuteInterval: limits.TIME_STEP_MINUTES,
        onValueChange: (_event, selectedDate) => onConfirm(selectedDate.getTime()),
      });
    }

    function openDateDialog(date) {
      DateTimePickerAndroid.open({
        ...sharedOptions,
        mode: 'date',
        value: date,
        minimumDate: minTime && new Date(minTime),
        maximumDate: maxTime && new Date(maxTime),
        onValueChange: (_event, selectedDate) => openTimeDialog(selectedDate),
      });
    }

    const openFirstDialog = mode === 'time' ? openTimeDialog : openDateDialog;
    openFirstDialog(new Date(initialTime));
    return () => {
      DateTimePickerAndroid.dismiss('date');
      DateTimePickerAndroid.dismiss('time');
    };
  }, [mode, initialTime, minTime, maxTime, timeZone, onConfirm, onDismiss]);

  return null;
}
