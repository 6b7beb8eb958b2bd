import { Animated, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';
import { useOverlayTransition } from '../hooks/useOverlayTransition';
import { closeDialog } from '../stores/overlayStore';
import { RADII, SCREEN_MARGIN } from '../theme';
import AppText from './AppText';
import Backdrop from './Backdrop';
import Button from './Button';
import FormScrollView from './FormScrollView';

/** The frame of a dialog that was passed to openDialog. `action` is its main button. */
export default function Dialog({
  title,
  message,
  action,
  dismissLabel = action ? 'Cancel' : 'OK',
  isDismissible = true,
  onDismiss = closeDialog,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { progress, titleRef } = useOverlayTransition(true);

  function dismissDialog() {
    if (isDismissible) onDismiss();
  }
  useBackButton(dismissDialog);

  const dialogStyle = {
    marginTop: insets.top + SCREEN_MARGIN,
    marginBottom: insets.bottom + SCREEN_MARGIN,
    opacity: progress,
    backgroundColor: colors.surface,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.overlay}
    >
      <Backdrop opacity={progress} onPress={dismissDialog} />
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismissDialog}
        style={[styles.dialog, dialogStyle]}
      >
        <FormScrollView contentStyle={styles.content}>
          <AppText ref={titleRef} role="heading" variant="heading">
            {title}
          </AppText>
          {message && <AppText color="onSurfaceVariant">{message}</AppText>}
          {children}
        </FormScrollView>
        <View style={[styles.actions, !action && styles.singleAction]}>
          {action}
          <Button
            label={dismissLabel}
            variant={action ? 'text' : 'tonal'}
            isDisabled={!isDismissible}
            onPress={dismissDialog}
          />
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
  },
  content: { gap: 12, paddingHorizontal: 20, paddingTop: 24, paddingBottom: 8 },
  actions: { gap: 4, paddingHorizontal: 20, paddingVertical: 12 },
  singleAction: { paddingBottom: 20 },
});
