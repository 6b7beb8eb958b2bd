import { useTheme } from 'react-native-paper';
import { G, Path, Rect } from 'react-native-svg';

/** A car seen from above, 44 by 84 units, for use inside an Svg. */
export default function Car({ x, y, color }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={44} height={84} rx={15} fill={color} />
      <Path
        d="M7 25q15-8 30 0l-3 12H10zM10 62h24l2 11q-14 5-28 0z"
        fill={colors.onBrand}
        opacity={0.75}
      />
    </G>
  );
}
