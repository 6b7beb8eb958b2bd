import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADII } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** Names of theme colours. */
const VARIANTS = {
  primary: { fill: 'primary', text: 'onPrimary', pressed: 'pressedOnFill' },
  tonal: { fill: 'primaryContainer', text: 'primary' },
  outlined: { border: 'primary', text: 'primary' },
  text: { text: 'primary' },
  destructive: { fill: 'error', text: 'onError', pressed: 'pressedOnFill' },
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
  const { fill = 'transparent', border, text, pressed } = VARIANTS[variant];
  const pillStyle = [
    styles.pill,
    { backgroundColor: colors[fill] },
    border && { borderWidth: 1, borderColor: colors[border] },
  ];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      pressedColor={pressed}
      shapeStyle={isCompact && [pillStyle, styles.compactPill]}
      style={[isCompact ? styles.compactTarget : pillStyle, isDisabled && styles.disabled, style]}
      {...props}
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  compactTarget: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  compactPill: { minHeight: 38, gap: 4 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
