import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A row of a RowGroup, read as one sentence. With `onPress` it is a button and ends in a chevron,
 * unless `trailing` replaces that. A row with `isAction` acts at once, so it is tinted instead.
 */
export default function Row({
  icon,
  leading,
  title,
  detail,
  value,
  trailing,
  isEmphasized = false,
  isAction = false,
  isDestructive = false,
  isDisabled = false,
  isLoading = false,
  onPress,
  ...props
}) {
  const { colors } = useTheme();
  const actionColor = isAction ? 'primary' : undefined;
  const tintColor = isDestructive ? 'error' : actionColor;
  const hasChevron = onPress && !trailing && !tintColor && !isLoading;
  const content = (
    <>
      {icon && <Icon name={icon} color={tintColor} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText variant={isEmphasized ? 'rowTitle' : 'body'} color={tintColor}>
            {title}
          </AppText>
          {detail ? <AppText variant="secondary">{detail}</AppText> : null}
        </View>
        {value && (
          <AppText
            variant={onPress ? 'label' : 'secondary'}
            color={onPress ? 'primary' : undefined}
            style={styles.value}
          >
            {value}
          </AppText>
        )}
      </View>
      {trailing}
      {isLoading && <ActivityIndicator aria-hidden color={colors.primary} />}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={[title, detail, value].filter(Boolean).join(', ')}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  disabled: { opacity: 0.55 },
});
