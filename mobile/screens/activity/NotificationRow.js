import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Touchable from '../../components/Touchable';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { describeNotification } from '../../utils/notificationText';
import { formatAge } from '../../utils/timeFormat';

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
  const clock = useBuildingClock();
  const openNotification = useOpenNotification();
  const { title, body } = describeNotification(notification, clock);
  const age = formatAge(Date.parse(notification.createdAt), clock);
  return (
    <Touchable
      aria-label={`${isUnread ? 'Unread, ' : ''}${title}, ${body}, received ${age}`}
      onPress={() => openNotification(notification)}
      style={styles.row}
    >
      <Avatar
        icon={ICONS[notification.kind] ?? 'notifications-outline'}
        size={40}
        fill={isUnread ? 'primary' : 'primaryContainer'}
        color={isUnread ? 'onPrimary' : 'primary'}
      />
      <View style={styles.texts}>
        <AppText variant={isUnread ? 'rowTitle' : 'body'}>{title}</AppText>
        <View style={styles.details}>
          <AppText variant="secondary" style={styles.body}>
            {body}
          </AppText>
          <AppText variant="caption" style={styles.age}>
            {age}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

export default memo(NotificationRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  body: { flexShrink: 1 },
  age: { marginLeft: 'auto' },
});
