import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { formatInitials } from '../utils/text';
import AppText from './AppText';
import Icon from './Icon';

/** A decorative circle with the initials of `name`, or with `icon`. */
export default function Avatar({
  name,
  icon,
  size = 44,
  fill = 'primaryContainer',
  color = 'primary',
}) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[fill] },
      ]}
    >
      {name ? (
        <AppText
          variant="label"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {formatInitials(name)}
        </AppText>
      ) : (
        <Icon name={icon} size={size / 2} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
