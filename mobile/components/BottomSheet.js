import { useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';
import { useOverlayTransition } from '../hooks/useOverlayTransition';
import { closeSheet, openDialog, removeSheet, useOverlayStore } from '../stores/overlayStore';
import { RADII } from '../theme';
import AppText from './AppText';
import Backdrop from './Backdrop';
import DiscardDialog from './DiscardDialog';
import FormScrollView from './FormScrollView';
import IconButton from './IconButton';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
/** Below this window width, `leading` is omitted so that the title fits. */
const MIN_WIDTH_FOR_LEADING = 340;

/**
 * The frame of a sheet that was passed to openSheet. `children` scroll, and `footer` stays within
 * thumb reach. With `hasUnsavedInput`, dismissing asks first. While `isSubmitting` it cannot be
 * dismissed, because it is the only place where a failure shows.
 */
export default function BottomSheet({
  leading,
  title,
  subtitle,
  footer,
  hasUnsavedInput = false,
  isSubmitting = false,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const isClosing = useOverlayStore((state) => state.isSheetClosing);
  const { progress, titleRef } = useOverlayTransition(!isClosing, removeSheet);
  const [dragOffset] = useState(() => new Animated.Value(0));

  function dismissSheet() {
    if (isSubmitting || isClosing) return;
    if (hasUnsavedInput) openDialog(<DiscardDialog onDiscard={closeSheet} />);
    else closeSheet();
  }
  useBackButton(dismissSheet);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.setValue(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissal = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissal) dismissSheet();
      if (!isDismissal || hasUnsavedInput || isSubmitting)
        Animated.spring(dragOffset, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
    });

  const slideOffset = progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
  const sheetStyle = {
    marginTop: insets.top + 16,
    paddingBottom: insets.bottom + 16,
    backgroundColor: colors.surface,
    pointerEvents: isClosing ? 'none' : 'auto',
    transform: [{ translateY: slideOffset }, { translateY: dragOffset }],
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.overlay}
    >
      <Backdrop opacity={progress} onPress={dismissSheet} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismissSheet}
        style={[styles.sheet, sheetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.divider }]} />
            <View style={styles.header}>
              {width >= MIN_WIDTH_FOR_LEADING * fontScale && leading}
              <View style={styles.titles}>
                <AppText
                  ref={titleRef}
                  role="heading"
                  variant="heading"
                  maxFontSizeMultiplier={1.4}
                >
                  {title}
                </AppText>
                {subtitle && (
                  <AppText variant="secondary" maxFontSizeMultiplier={1.4}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton label="Close" icon="close" fill="background" onPress={dismissSheet} />
            </View>
          </View>
        </GestureDetector>
        <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: { alignSelf: 'center', width: 36, height: 5, marginTop: 8, borderRadius: 3 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 20,
    paddingRight: 16,
    paddingVertical: 12,
  },
  titles: { flex: 1 },
  content: { gap: 12, paddingHorizontal: 20, paddingBottom: 4 },
  footer: { gap: 12, paddingHorizontal: 20, paddingTop: 12 },
});
