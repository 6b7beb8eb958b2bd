import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADII } from '../theme';
import Card from './Card';
import RowGroup from './RowGroup';

/** The loading state of a list whose `shape` is 'cards' or 'rows'. */
export default function Skeleton({ shape = 'cards' }) {
  const fill = { backgroundColor: useTheme().colors.inputFill };
  const renderSummary = (leadingStyle) => (
    <View style={styles.summary}>
      <View style={[leadingStyle, fill]} />
      <View style={styles.lines}>
        <View style={[styles.title, fill]} />
        <View style={[styles.detail, fill]} />
      </View>
    </View>
  );
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {shape === 'cards' ? (
        [0, 1, 2].map((index) => (
          <Card key={index}>
            {renderSummary(styles.badge)}
            <View style={[styles.bar, fill]} />
          </Card>
        ))
      ) : (
        <RowGroup>
          {[0, 1, 2, 3].map((index) => (
            <View key={index} style={styles.row}>
              {renderSummary(styles.avatar)}
            </View>
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  row: { paddingHorizontal: 16, paddingVertical: 10 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: { width: 56, height: 54, borderRadius: RADII.tile },
  avatar: { width: 44, height: 44, borderRadius: 22 },
  lines: { flex: 1, gap: 8 },
  title: { width: '60%', height: 14, borderRadius: 7 },
  detail: { width: '40%', height: 12, borderRadius: 6 },
  bar: { height: 8, marginBottom: 20, borderRadius: 4 },
});
