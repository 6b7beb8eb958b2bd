import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADII } from '../theme';

/** One row's slice of a group of hairline rows. A virtualized list renders these one by one. */
export default function RowGroupItem({ index, rowCount, fill = 'surface', children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
        { backgroundColor: colors[fill] },
      ]}
    >
      {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: 16 },
});
