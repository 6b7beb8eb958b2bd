import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { reportFailure, reportSuccess } from '../../services/feedback';
import { useOverlayStore } from '../../stores/overlayStore';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

test('reportSuccess pairs its message with the success haptic', () => {
  reportSuccess('P-3 added');

  expect(useOverlayStore.getState().snackbar.message).toBe('P-3 added');
  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
});

test("reportFailure pairs the error's message with the error haptic", () => {
  reportFailure({ code: 'invite_code_not_found' });

  expect(useOverlayStore.getState().snackbar.message).toBe('Code not recognised');
  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Error);
});
