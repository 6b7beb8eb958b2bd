import BuildingTimeNote from './BuildingTimeNote';
import Button from './Button';
import Dialog from './Dialog';

/** The dialog around a date picker that the platform draws inline. */
export default function PickerDialog({ title, onConfirm, onDismiss, children }) {
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      action={<Button label="Done" onPress={onConfirm} />}
    >
      {children}
      <BuildingTimeNote />
    </Dialog>
  );
}
