import { closeDialog } from '../stores/overlayStore';
import Button from './Button';
import Dialog from './Dialog';

export default function DiscardDialog({ onDiscard }) {
  function handleDiscard() {
    closeDialog();
    onDiscard();
  }

  return (
    <Dialog
      title="Discard your changes?"
      message="What you entered hasn't been saved."
      dismissLabel="Keep editing"
      action={<Button label="Discard" variant="destructive" onPress={handleDiscard} />}
    />
  );
}
