import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../theme';
import FormScrollView from './FormScrollView';
import Screen, { useScreenScrollProps } from './Screen';

const MIN_ILLUSTRATION_HEIGHT = 100;

/**
 * A screen whose `actions` follow the scrolling `children` and stay above the keyboard.
 * `illustration` gets the height that remains, if that is enough.
 */
export default function FormLayout({ header, actions, illustration, children }) {
  const insets = useSafeAreaInsets();
  const { paddingTop } = useScreenScrollProps().contentContainerStyle;
  const [remainingHeight, setRemainingHeight] = useState(0);
  return (
    <Screen header={header}>
      <FormScrollView contentStyle={[styles.content, { paddingTop }]}>{children}</FormScrollView>
      <View style={styles.actions}>{actions}</View>
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => setRemainingHeight(nativeEvent.layout.height)}
        style={[styles.illustration, { marginBottom: insets.bottom }]}
      >
        {remainingHeight >= MIN_ILLUSTRATION_HEIGHT && illustration}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  actions: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12 },
  illustration: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});
