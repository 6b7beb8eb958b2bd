import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { createItemWrite, useApiMutation, useBuildingQuery } from './apiQueries';

export function useNotificationsQuery(options) {
  return useBuildingQuery(
    ['notifications'],
    (api) => api.sendRequest('GET', '/notifications'),
    options,
  );
}

export function useMarkNotificationsReadMutation() {
  return useApiMutation((api, body) => api.sendRequest('POST', '/notifications/read', { body }));
}

export function useDismissNotificationMutation() {
  return useApiMutation(createItemWrite('POST', '/notifications/{id}/dismiss'));
}

/** Like every query it refetches in the foreground, so it follows a change made in Settings. */
export function useNotificationPermissionQuery() {
  const { localNotifications } = useServices();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => localNotifications.getPermissionStatus(),
  });
}
