import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';

const MAX_SINGLE_LINE_LENGTH = 25;

/** Breaks a time range that needs two lines at its dash, instead of inside a date. */
function breakLongRange(title) {
  return title.length > MAX_SINGLE_LINE_LENGTH ? title.replace(' – ', '\u00a0–\n') : title;
}

/** The top of a card: a badge or avatar, an optional `heading`, a title and a detail line. */
export default function Summary({
  leading,
  heading,
  title,
  titleColor,
  detail,
  hasChevron = false,
}) {
  return (
    <View style={styles.summary}>
      {leading}
      <View style={styles.texts}>
        {heading && <AppText variant="rowTitle">{heading}</AppText>}
        <AppText variant={heading ? 'label' : 'rowTitle'} color={titleColor}>
          {breakLongRange(title)}
        </AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 1 },
});
