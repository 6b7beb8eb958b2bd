import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';
import { useTransitionProgress } from '../hooks/useTransitionProgress';
import { closeDialog } from '../stores/overlayStore';
import { RADII, SCREEN_MARGIN } from '../theme';
import AppText from './AppText';
import Backdrop from './Backdrop';
import Button from './Button';

/** The frame of a dialog that was passed to openDialog. `action` is its main button. */
export default function Dialog({
  title,
  message,
  action,
  dismissLabel = 'Cancel',
  isDismissible = true,
  onDismiss = closeDialog,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useTransitionProgress(true);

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
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <Backdrop opacity={progress} onPress={dismissDialog} />
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismissDialog}
        style={[styles.dialog, dialogStyle]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message && <AppText color="onSurfaceVariant">{message}</AppText>}
          {children}
          <View style={styles.actions}>
            {action}
            <Button
              label={dismissLabel}
              variant={action ? 'text' : 'tonal'}
              isDisabled={!isDismissible}
              onPress={dismissDialog}
            />
          </View>
        </ScrollView>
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
  content: { gap: 12, paddingHorizontal: 20, paddingTop: 24, paddingBottom: 16 },
  actions: { gap: 4, marginTop: 8 },
});
