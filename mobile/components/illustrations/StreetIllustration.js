import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const WINDOW_COLUMNS = [124, 152, 180];
const WINDOW_ROWS = [44, 68];

/** An apartment building with a parked car and a parking sign. It shrinks to fit its parent. */
export default function StreetIllustration() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={140} viewBox="0 0 320 140" style={styles.drawing}>
      <Path
        d="M22 134V66l28-20 28 20v68zM70 134V40h50v94zM200 134V54h44v80zM238 134V78l30-20 30 20v56z"
        fill={colors.primaryContainer}
      />
      <Path d="M110 134V34l50-30 50 30v100z" fill={colors.badge} />
      {WINDOW_ROWS.flatMap((y) =>
        WINDOW_COLUMNS.map((x) => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={16}
            height={14}
            rx={3}
            fill={colors.brandLavender}
          />
        )),
      )}
      <Rect x={180} y={44} width={16} height={14} rx={3} fill={colors.brandGreen} />
      <Path
        d="M136 134v-28a10 10 0 0 1 10-10h28a10 10 0 0 1 10 10v28z"
        fill={colors.brandLavender}
      />
      <Path
        d="M142 108h36M142 116h36M142 124h36"
        stroke={colors.badge}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path
        d="M28 127v-9q0-6 8-7l9-11q2-2 6-2h20q4 0 6 3l8 10q13 1 13 9v7z"
        fill={colors.brandPurple}
      />
      <Path d="m43 111 7-8h10v8zM64 111v-8h8l6 8z" fill={colors.onBrand} opacity={0.8} />
      <G fill={colors.onBrand} stroke={colors.badge} strokeWidth={4}>
        <Circle cx={45} cy={126} r={5} />
        <Circle cx={82} cy={126} r={5} />
      </G>
      <Rect x={238} y={100} width={4} height={34} fill={colors.brandLavender} />
      <Rect x={225} y={78} width={30} height={30} rx={8} fill={colors.timelineFree} />
      <Path
        d="M236 101V85h5a5 5 0 0 1 0 10h-5"
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M8 135h304" stroke={colors.brandLavender} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}

const styles = StyleSheet.create({ drawing: { maxHeight: '100%' } });
