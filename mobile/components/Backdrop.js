import { Animated, Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Dims what lies behind a sheet or dialog. Screen readers use its own close button instead. */
export default function Backdrop({ opacity, onPress }) {
  const { colors } = useTheme();
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.backdrop }]}
    >
      <Pressable tabIndex={-1} onPress={() => onPress()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
