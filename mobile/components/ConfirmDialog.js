import { useMutation } from '@tanstack/react-query';

import { reportSuccess } from '../services/feedback';
import { closeDialog } from '../stores/overlayStore';
import Dialog from './Dialog';
import SubmitButton from './SubmitButton';

/** Asks before a write, runs the async `onConfirm`, and stays open with a retry if that fails. */
export default function ConfirmDialog({
  confirmLabel,
  confirmVariant = 'destructive',
  isConfirmDisabled,
  onConfirm,
  successMessage,
  ...dialogProps
}) {
  const confirmation = useMutation({
    mutationFn: () => onConfirm(),
    onSuccess() {
      closeDialog();
      if (successMessage) reportSuccess(successMessage);
    },
  });
  return (
    <Dialog
      isDismissible={!confirmation.isPending}
      action={
        <SubmitButton
          label={confirmLabel}
          variant={confirmVariant}
          error={confirmation.error}
          isLoading={confirmation.isPending}
          isDisabled={isConfirmDisabled}
          onPress={confirmation.mutate}
        />
      }
      {...dialogProps}
    />
  );
}
