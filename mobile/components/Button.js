import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADII } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** Names of theme colours. */
const VARIANTS = {
  primary: { fill: 'primary', text: 'onPrimary', pressed: 'onBrandOutline' },
  tonal: { fill: 'primaryContainer', text: 'primary' },
  outlined: { border: 'primary', text: 'primary' },
  text: { text: 'primary' },
  destructive: { fill: 'error', text: 'onError', pressed: 'onBrandOutline' },
  destructiveText: { text: 'error' },
  onBrand: { fill: 'onBrand', text: 'brandPurple' },
  onBrandOutlined: { border: 'onBrandOutline', text: 'onBrand', pressed: 'onBrandFill' },
  onBrandText: { text: 'onBrandSecondary', pressed: 'onBrandFill' },
};

/** A pill button. Unlike Paper's Button, its label wraps, so large text is never cut off. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fill = 'transparent', border = 'transparent', text, pressed } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      pressedColor={pressed}
      style={[styles.target, isDisabled && styles.disabled, style]}
      {...props}
    >
      <View
        style={[
          styles.pill,
          isCompact && styles.compactPill,
          { backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
        {icon && !isLoading && <Icon name={icon} size={18} color={text} />}
        <AppText
          variant={isCompact ? 'label' : 'rowTitle'}
          color={text}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', borderRadius: RADII.pill },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  compactPill: { flexGrow: 0, minHeight: 38, gap: 4, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
