import { BlurTargetView, BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT, SCREEN_MARGIN, TAB_BAR_HEIGHT } from '../theme';

/** Returns the props that keep a Screen's scroll view clear of the header, tab bar and home bar. */
export function useScreenScrollProps({ hasTabBar = false } = {}) {
  const insets = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingTop: insets.top + HEADER_HEIGHT + 4,
      paddingBottom: insets.bottom + 24 + (hasTabBar ? TAB_BAR_HEIGHT + 8 : 0),
      paddingHorizontal: SCREEN_MARGIN,
    },
  };
}

/** The frame of every screen: a floating header above content that avoids the keyboard. */
export default function Screen({ header, children }) {
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  // State, because BlurView reads its target before the later sibling has attached a ref.
  const [blurTarget, setBlurTarget] = useState(null);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <BlurView
          blurTarget={{ current: blurTarget }}
          blurMethod="dimezisBlurViewSdk31Plus"
          intensity={40}
          tint={dark ? 'dark' : 'light'}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[colors.headerTop, colors.headerBottom]}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.headerContent}>{header}</View>
      </View>
      <BlurTargetView ref={setBlurTarget} style={styles.fill}>
        {children}
      </BlurTargetView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  headerContent: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADER_HEIGHT,
    paddingLeft: 8,
    paddingRight: 12,
  },
});
