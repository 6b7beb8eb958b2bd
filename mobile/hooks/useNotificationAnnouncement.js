import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { describeNotification } from '../utils/notificationText';
import { useNotificationPermissionQuery, useNotificationsQuery } from './notifications';
import { useBuildingClock } from './useBuildingClock';

/**
 * Announces a voided or shortened reservation on any screen. The phone speaks other notifications
 * itself, so they are announced only if their permission is denied.
 */
export function useNotificationAnnouncement() {
  const { screenReader } = useServices();
  const clock = useBuildingClock();
  const isPermissionDenied = useNotificationPermissionQuery().data === 'denied';
  const notification = useNotificationsQuery().data?.find(
    ({ needsDismissal, isRead }) => needsDismissal || (isPermissionDenied && !isRead),
  );
  const description = notification && describeNotification(notification, clock);
  const message = description && `${description.title}. ${description.body}`;
  useEffect(() => {
    if (message) screenReader.announceMessage(message);
  }, [message, screenReader]);
}
