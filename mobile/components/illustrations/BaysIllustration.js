import { useTheme } from 'react-native-paper';
import Svg, { G, Path, Rect } from 'react-native-svg';

import Car from './Car';

/** Three parking bays, of which the middle one can be free. */
export default function BaysIllustration({ hasFreeBay = false }) {
  const { colors } = useTheme();
  return (
    <Svg width={240} height={136} viewBox="0 0 240 136">
      <Rect width={240} height={136} rx={24} fill={colors.primaryContainer} />
      <Path
        d="M18 122V14h204v108M86 14v108M154 14v108"
        fill="none"
        stroke={colors.surface}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Car x={30} y={27} color={colors.brandLavender} />
      {hasFreeBay ? (
        <G fill="none" stroke={colors.timelineFree} strokeLinecap="round" strokeLinejoin="round">
          <Rect
            x={98}
            y={27}
            width={44}
            height={84}
            rx={15}
            strokeWidth={2.5}
            strokeDasharray="6 7"
          />
          <Path d="M113 83V55h8a9 9 0 0 1 0 18h-8" strokeWidth={5} />
        </G>
      ) : (
        <Car x={98} y={27} color={colors.brandPurple} />
      )}
      <Car x={166} y={27} color={colors.badge} />
    </Svg>
  );
}
