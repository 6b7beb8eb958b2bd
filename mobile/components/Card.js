import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADII } from '../theme';
import Touchable from './Touchable';

/** A rounded surface. With `onPress` it is one button, which a screen reader reads as `label`. */
export default function Card({ label, onPress, style, children }) {
  const { colors } = useTheme();
  const surfaceStyle = [
    styles.card,
    { backgroundColor: colors.surface, boxShadow: `0 2px 8px ${colors.shadow}` },
  ];
  if (!onPress) return <View style={[surfaceStyle, styles.content, style]}>{children}</View>;
  return (
    <View style={surfaceStyle}>
      <Touchable
        aria-label={label}
        onPress={() => onPress()}
        style={[styles.card, styles.content, style]}
      >
        {children}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
  content: { gap: 12, padding: 14 },
});
