import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { FONTS, MIN_TARGET_SIZE, RADII } from '../theme';
import AppText from './AppText';

/** A filled pill input with a visible label, and its error or hint below. */
export default function TextField({ label, hint, error, trailing, style, ...inputProps }) {
  const { colors, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.primary : colors.transparent;
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" style={styles.caption}>
        {label}
      </AppText>
      <View
        style={[
          styles.pill,
          { backgroundColor: colors.inputFill, borderColor: error ? colors.error : focusColor },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.onSurface },
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {message && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'error' : undefined}
          style={styles.caption}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  caption: { marginHorizontal: 4 },
  pill: { flexDirection: 'row', alignItems: 'center', borderWidth: 1.5, borderRadius: RADII.pill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 18,
    paddingVertical: 12,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 68, textAlignVertical: 'top' },
});
