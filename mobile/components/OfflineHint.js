import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../stores/connectionStore';
import AppText from './AppText';
import Icon from './Icon';

/** Says why the write buttons above it are disabled. */
export default function OfflineHint({ color = 'onSurfaceVariant' }) {
  if (!useIsOffline()) return null;
  return (
    <View style={styles.hint}>
      <Icon name="cloud-offline-outline" size={16} color={color} />
      <AppText variant="secondary" color={color}>
        You're offline
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
