import { useMutation } from '@tanstack/react-query';

import { openDialog } from '../../stores/overlayStore';

/**
 * Returns the props of a SubmitButton for a write that the server can ask to have confirmed.
 *
 * The button calls `sendWrite` with nothing confirmed. A refusal with `unconfirmedCode` opens the
 * dialog that `renderDialog` builds from the error's details, which calls `sendWrite` again.
 */
export function useConfirmableWrite({
  sendWrite,
  unconfirmedCode = 'reservations_unconfirmed',
  renderDialog,
}) {
  const firstAttempt = useMutation({
    async mutationFn() {
      try {
        await sendWrite([]);
      } catch (error) {
        if (error.code !== unconfirmedCode) throw error;
        openDialog(renderDialog(error.details));
      }
    },
  });
  return {
    onPress: firstAttempt.mutate,
    isLoading: firstAttempt.isPending,
    error: firstAttempt.error,
  };
}
