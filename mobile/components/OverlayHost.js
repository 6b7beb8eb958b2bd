import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsMotionReduced } from '../stores/motionStore';
import { hideSnackbar, useOverlayStore } from '../stores/overlayStore';
import { RADII, SCREEN_MARGIN, TAB_BAR_HEIGHT } from '../theme';

const SNACKBAR_DURATION_MS = 4_000;

/** Draws the sheet, dialog and snackbar above `children`, and hides covered layers from screen readers. */
export default function OverlayHost({ children }) {
  const { sheet, isSheetClosing, dialog, snackbar, isTabBarVisible } = useOverlayStore();
  const isAboveTabBar = isTabBarVisible && (!sheet || isSheetClosing);
  const animationScale = useIsMotionReduced() ? 0 : 1;
  useAnnouncement(snackbar?.message);
  return (
    <View style={styles.layer}>
      <View aria-hidden={Boolean(sheet || dialog)} collapsable={false} style={styles.layer}>
        {children}
      </View>
      {sheet && (
        <View
          key={sheet.key}
          aria-hidden={Boolean(dialog)}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {sheet.element}
        </View>
      )}
      {dialog && (
        <View key={dialog.key} style={StyleSheet.absoluteFill}>
          {dialog.element}
        </View>
      )}
      {snackbar && (
        <View key={snackbar.key} style={[StyleSheet.absoluteFill, styles.snackbarLayer]}>
          <Snackbar
            visible
            accessibilityLiveRegion="none"
            duration={SNACKBAR_DURATION_MS}
            onDismiss={hideSnackbar}
            theme={{ animation: { scale: animationScale } }}
            style={[styles.snackbar, isAboveTabBar && styles.aboveTabBar]}
          >
            {snackbar.message}
          </Snackbar>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden' },
  snackbarLayer: { pointerEvents: 'none' },
  snackbar: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SCREEN_MARGIN,
    borderRadius: RADII.tile,
  },
  aboveTabBar: { marginBottom: TAB_BAR_HEIGHT + 20 },
});
