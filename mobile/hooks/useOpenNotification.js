import { useNavigation } from '@react-navigation/native';

import { parsePeriod } from '../utils/timeSteps';
import { useOpenTab } from './useOpenTab';

/** Returns a function that opens the subject of a notification from the server or the phone. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const openTab = useOpenTab();

  return function openNotification(notification) {
    const { kind, subjectId } = notification;
    switch (kind) {
      case 'window_opened':
        return openTab('Available', { reserveTarget: { windowId: subjectId } });
      case 'space_request_matched':
        return openTab('Available', {
          reserveTarget: { windowId: subjectId, period: parsePeriod(notification) },
        });
      case 'reservation_created':
      case 'reservation_changed':
      case 'reservation_cancelled':
      case 'reservation_completed':
        return navigation.navigate('SpaceDetail', { spaceId: subjectId });
      case 'reservation_shortened':
      case 'reservation_voided':
      case 'reminder':
        return openTab('MyReservations');
      case 'space_requested':
        return openTab('MyPlaces');
      default:
        return navigation.navigate('Activity');
    }
  };
}
