import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import IconButton from '../../components/IconButton';

export default function ActivityButton({ unreadCount }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <IconButton
      label={unreadCount > 0 ? `Activity, ${unreadCount} unread` : 'Activity'}
      icon="notifications-outline"
      color="primary"
      fill="surface"
      onPress={() => navigation.navigate('Activity')}
    >
      {unreadCount > 0 && (
        <View
          style={[styles.dot, { backgroundColor: colors.error, borderColor: colors.surface }]}
        />
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 6,
    right: 7,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: 6,
  },
});
