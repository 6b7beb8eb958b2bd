import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONTS, RADII } from '../theme';
import { countCharacters } from '../utils/text';
import AppText from './AppText';
import Icon from './Icon';

const MAX_BADGE_LABEL_LENGTH = 5;

export function canFitOnBadge(label) {
  return countCharacters(label) <= MAX_BADGE_LABEL_LENGTH;
}

/** A space's label, like a painted bay number. A label that does not fit becomes a car icon. */
export default function SpaceBadge({ label }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.badge }]}>
      {canFitOnBadge(label) ? (
        <AppText
          variant={countCharacters(label) < MAX_BADGE_LABEL_LENGTH ? 'rowTitle' : 'label'}
          color="onBrand"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
      ) : (
        <Icon name="car" size={26} color="onBrand" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 56,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.tile,
  },
  label: { fontFamily: FONTS.bold },
});
