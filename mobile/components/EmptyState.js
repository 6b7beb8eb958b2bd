import { StyleSheet, View } from 'react-native';

import AppText from './AppText';

/** A drawing, a sentence and, as `children`, the next action. */
export default function EmptyState({ illustration, title, message, children }) {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 320,
    gap: 8,
    paddingVertical: 20,
  },
  illustration: { alignItems: 'center', marginBottom: 12 },
  actions: { gap: 4, marginTop: 12, marginHorizontal: 20 },
});
