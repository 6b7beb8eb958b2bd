import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Touchable from '../../components/Touchable';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { describeNotification } from '../../utils/notificationText';
import { capitalizeText } from '../../utils/text';
import { formatDayAndTime } from '../../utils/timeFormat';

const ICONS = {
  window_opened: 'car-outline',
  reservation_created: 'key-outline',
  reservation_changed: 'time-outline',
  reservation_cancelled: 'close-circle-outline',
  reservation_completed: 'checkmark-circle-outline',
  reservation_shortened: 'alarm-outline',
  reservation_voided: 'alert-circle-outline',
  space_requested: 'hand-left-outline',
  space_request_matched: 'sparkles-outline',
};

function NotificationRow({ notification, isUnread }) {
  const { colors } = useTheme();
  const clock = useBuildingClock();
  const openNotification = useOpenNotification();
  const { title, body } = describeNotification(notification, clock);
  const receivedTime = capitalizeText(formatDayAndTime(Date.parse(notification.createdAt), clock));
  return (
    <Touchable
      aria-label={`${isUnread ? 'Unread, ' : ''}${title}, ${body}, received ${receivedTime}`}
      onPress={() => openNotification(notification)}
      style={styles.row}
    >
      <Avatar icon={ICONS[notification.kind] ?? 'notifications-outline'} />
      <View style={styles.texts}>
        <AppText variant={isUnread ? 'rowTitle' : 'body'}>{title}</AppText>
        <AppText variant="secondary">{body}</AppText>
        <AppText variant="caption">{receivedTime}</AppText>
      </View>
      {isUnread && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
    </Touchable>
  );
}

export default memo(NotificationRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: 5 },
});
