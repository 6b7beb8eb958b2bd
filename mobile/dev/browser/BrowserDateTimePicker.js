import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import PickerDialog from '../../components/PickerDialog';
import { FONTS, RADII } from '../../theme';

const INPUTS = {
  datetime: { type: 'datetime-local', format: "yyyy-MM-dd'T'HH:mm", label: 'Date and time' },
  time: { type: 'time', format: 'HH:mm', label: 'Time' },
};

/** @param {import('../../hooks/useTimePicker').PickerProps} props */
export default function BrowserDateTimePicker({
  title,
  mode,
  initialTime,
  timeZone,
  onConfirm,
  onDismiss,
}) {
  const { colors, dark } = useTheme();
  const { type, format, label } = INPUTS[mode];
  const [text, setText] = useState(() =>
    DateTime.fromMillis(initialTime, { zone: timeZone }).toFormat(format),
  );

  function handleConfirm() {
    const dateTime = DateTime.fromFormat(text, format, { zone: timeZone });
    onConfirm(dateTime.isValid ? dateTime.toMillis() : initialTime);
  }

  return (
    <PickerDialog title={title} onConfirm={handleConfirm} onDismiss={onDismiss}>
      <input
        aria-label={label}
        type={type}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: 14,
          border: 0,
          borderRadius: RADII.pill,
          font: `16px ${FONTS.regular}`,
          color: colors.onSurface,
          background: colors.inputFill,
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
    </PickerDialog>
  );
}
