import { useEffect, useState } from 'react';

import BackHeader from '../../components/BackHeader';
import BuildingTimeNote from '../../components/BuildingTimeNote';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconIllustration from '../../components/illustrations/IconIllustration';
import ListScreen from '../../components/ListScreen';
import OfflineBanner from '../../components/OfflineBanner';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import { useFocusPolling } from '../../hooks/apiQueries';
import { useMarkNotificationsReadMutation, useNotificationsQuery } from '../../hooks/notifications';
import { useIsOffline } from '../../stores/connectionStore';
import NotificationRow from './NotificationRow';

/** Marks what the screen shows as read, and returns the ids that were unread during this visit. */
function useUnreadIds(notifications) {
  const { mutate: markRead } = useMarkNotificationsReadMutation();
  const isOffline = useIsOffline();
  const [unreadIds, setUnreadIds] = useState([]);
  const newIds = notifications
    .filter(({ id, isRead }) => !isRead && !unreadIds.includes(id))
    .map(({ id }) => id);
  if (newIds.length > 0) setUnreadIds([...unreadIds, ...newIds]);

  const upToId = notifications.find(({ isRead }) => !isRead)?.id;
  useEffect(() => {
    if (upToId && !isOffline) markRead({ upToId });
  }, [isOffline, markRead, upToId]);

  return unreadIds;
}

export default function ActivityScreen({ navigation }) {
  const query = useNotificationsQuery(useFocusPolling());
  const notifications = query.data ?? [];
  const unreadIds = useUnreadIds(notifications);
  const isUnread = ({ id }) => unreadIds.includes(id);
  const renderRow = (notification) => (
    <NotificationRow notification={notification} isUnread={isUnread(notification)} />
  );

  const emptyState = (
    <EmptyState
      illustration={<IconIllustration icon="notifications-outline" />}
      title="All quiet"
      message="Free spaces and news about your reservations will show here."
    >
      <Button
        label="Notification settings"
        variant="tonal"
        onPress={() => navigation.navigate('Profile')}
      />
    </EmptyState>
  );
  return (
    <ListScreen
      header={<BackHeader title="Activity" />}
      onRefresh={query.refetch}
      sections={[
        {
          key: 'unread',
          title: 'New',
          data: notifications.filter(isUnread),
          renderRow,
          isGrouped: true,
        },
        {
          key: 'read',
          title: 'Earlier',
          data: notifications.filter((notification) => !isUnread(notification)),
          renderRow,
          isGrouped: true,
        },
      ]}
      placeholder={
        query.data ? emptyState : <QueryPlaceholder query={query} skeletonShape="rows" />
      }
    >
      <OfflineBanner query={query} />
      <BuildingTimeNote />
    </ListScreen>
  );
}
