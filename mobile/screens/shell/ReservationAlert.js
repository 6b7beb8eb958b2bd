import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import WriteButton from '../../components/WriteButton';
import { useDismissNotificationMutation } from '../../hooks/notifications';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { reportFailure } from '../../services/feedback';
import { RADII } from '../../theme';
import { describeNotification } from '../../utils/notificationText';

/** The banner for a voided or shortened reservation. It stays until the holder dismisses it. */
export default function ReservationAlert({ notification }) {
  const { colors } = useTheme();
  const dismissal = useDismissNotificationMutation();
  const { title, body } = describeNotification(notification, useBuildingClock());
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.errorContainer }]}>
      <Avatar icon="car" fill="error" color="onError" />
      <View style={styles.content}>
        <View accessible>
          <AppText variant="rowTitle" color="onErrorContainer">
            {title}
          </AppText>
          <AppText variant="secondary" color="onErrorContainer">
            {body}
          </AppText>
        </View>
        <WriteButton
          isCompact
          label="Got it"
          variant="destructive"
          isLoading={dismissal.isPending}
          onPress={() => dismissal.mutate({ id: notification.id }, { onError: reportFailure })}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 12,
    padding: 14,
    paddingBottom: 10,
    borderRadius: RADII.card,
  },
  content: { flex: 1, gap: 4 },
  button: { alignSelf: 'flex-start' },
});
