import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

/** Diagonal stripes over the parent view. */
export default function HatchFill({ color }) {
  const patternId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={patternId} width={8} height={8} patternUnits="userSpaceOnUse">
          <Path d="M-2 2 2-2M0 8 8 0M6 10 10 6" stroke={color} strokeWidth={3} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
