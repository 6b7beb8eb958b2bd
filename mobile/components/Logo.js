import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path } from 'react-native-svg';

export default function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Circle cx={48} cy={48} r={48} fill={colors.brandNavy} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M25 72V40l23-19 23 19v32" stroke={colors.onBrand} strokeWidth={5} />
          <Path d="M41 72V45h9a9 9 0 0 1 0 18h-9" stroke={colors.brandGreen} strokeWidth={6} />
        </G>
      </Svg>
    </View>
  );
}
