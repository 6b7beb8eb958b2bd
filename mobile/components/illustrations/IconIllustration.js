import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import Icon from '../Icon';

/** A street sign that carries `icon`. */
export default function IconIllustration({ icon }) {
  const { colors } = useTheme();
  return (
    <View>
      <Svg width={240} height={136} viewBox="0 0 240 136">
        <Rect width={240} height={136} rx={24} fill={colors.primaryContainer} />
        <Path
          d="M28 118V62h26V46h24v72zM164 118V70h22V56h26v62z"
          fill={colors.surface}
          opacity={0.7}
        />
        <Rect x={117} y={70} width={6} height={48} fill={colors.brandLavender} />
        <Rect x={88} y={18} width={64} height={64} rx={16} fill={colors.badge} />
        <Circle cx={156} cy={106} r={11} fill={colors.timelineFree} />
        <Circle cx={143} cy={110} r={7} fill={colors.brandGreen} />
        <Path d="M20 118h200" stroke={colors.surface} strokeWidth={4} strokeLinecap="round" />
      </Svg>
      <View style={styles.sign}>
        <Icon name={icon} size={32} color="onBrand" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    position: 'absolute',
    top: 18,
    left: 88,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
