import * as Haptics from 'expo-haptics';

import { closeSheet, showSnackbar } from '../stores/overlayStore';
import { getErrorMessage } from '../utils/errorMessages';

export function reportSuccess(message) {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  showSnackbar(message);
}

/** Reports the failure of an action that has no form or dialog to show it in. */
export function reportFailure(error) {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  showSnackbar(getErrorMessage(error));
}

/** Closes the open sheet after its write has succeeded. */
export function completeSheet(message) {
  closeSheet();
  reportSuccess(message);
}
