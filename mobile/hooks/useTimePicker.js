import { useServices } from '../context/ServicesContext';
import { closeDialog, openDialog } from '../stores/overlayStore';
import { clampTime, floorToStep } from '../utils/timeSteps';

/**
 * The props of the DateTimePicker adapter.
 *
 * @typedef {object} PickerProps
 * @property {string} title
 * @property {'datetime' | 'time'} mode
 * @property {number} initialTime
 * @property {number} [minTime]
 * @property {number} [maxTime]
 * @property {string} timeZone
 * @property {(time: number) => void} onConfirm
 * @property {() => void} onDismiss
 */

/** Returns a function that opens the phone's picker and passes the chosen time to `onSelect`. */
export function useTimePicker() {
  const { DateTimePicker } = useServices();

  return function openTimePicker({ onSelect, ...pickerProps }) {
    function handleConfirm(time) {
      closeDialog();
      // Android's time dialog ignores the bounds.
      onSelect(clampTime(floorToStep(time), pickerProps.minTime, pickerProps.maxTime));
    }
    openDialog(
      <DateTimePicker {...pickerProps} onConfirm={handleConfirm} onDismiss={closeDialog} />,
    );
  };
}
