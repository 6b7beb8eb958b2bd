import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/AppText';
import ListScreen from '../../components/ListScreen';
import OfflineBanner from '../../components/OfflineBanner';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import Title, { isLongTitle } from '../../components/Title';
import { useFocusPolling } from '../../hooks/apiQueries';
import { useNotificationsQuery } from '../../hooks/notifications';
import AccountHeader from './AccountHeader';
import ActivityButton from './ActivityButton';
import ReservationAlert from './ReservationAlert';

const MAX_INLINE_ACTION_FONT_SCALE = 1.2;

/** Returns each reservation's newest undismissed notification, which supersedes the others. */
function selectAlerts(notifications) {
  const alerts = notifications.filter((notification) => notification.needsDismissal);
  return alerts.filter(
    (alert) => alert === alerts.find(({ subjectId }) => subjectId === alert.subjectId),
  );
}

/**
 * The frame of the four tabs: header, banners and title above a ListScreen.
 * `query` is the tab's main query, whose loading, failed and stale states it shows.
 */
export default function TabScreen({
  title,
  subtitle,
  action,
  query,
  sections,
  skeletonShape,
  emptyState,
  footer,
  children,
}) {
  const queryClient = useQueryClient();
  const notifications = useNotificationsQuery(useFocusPolling()).data ?? [];
  const unreadCount = notifications.filter((notification) => !notification.isRead).length;
  const alerts = selectAlerts(notifications);
  const { fontScale } = useWindowDimensions();
  const isActionBelow = fontScale > MAX_INLINE_ACTION_FONT_SCALE || isLongTitle(title);
  const hasData = query.data !== undefined;
  return (
    <ListScreen
      hasTabBar
      header={
        <AccountHeader>
          <ActivityButton unreadCount={unreadCount} />
        </AccountHeader>
      }
      sections={hasData ? sections : []}
      placeholder={
        hasData ? emptyState : <QueryPlaceholder query={query} skeletonShape={skeletonShape} />
      }
      footer={footer}
      scrollResetKey={alerts[0]?.id}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      {alerts.map((notification) => (
        <ReservationAlert key={notification.id} notification={notification} />
      ))}
      <OfflineBanner query={query} />
      <View>
        <View style={styles.titleRow}>
          <Title text={title} style={styles.title} />
          {action && !isActionBelow && <View style={styles.action}>{action}</View>}
        </View>
        <AppText variant="secondary">{subtitle}</AppText>
        {action && isActionBelow && <View style={styles.actionBelow}>{action}</View>}
      </View>
      {children}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginBottom: 2,
  },
  title: { flexShrink: 1, paddingVertical: 2 },
  // The button's touch target is taller than its pill and must not push the subtitle down.
  action: { marginVertical: -5 },
  actionBelow: { alignItems: 'flex-start', marginTop: 4 },
});
