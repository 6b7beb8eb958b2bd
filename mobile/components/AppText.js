import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TEXT_STYLES } from '../theme';

const SECONDARY_VARIANTS = ['secondary', 'section', 'caption'];

/** `variant` is a key of TEXT_STYLES, and `color` is the name of a theme colour. */
export default function AppText({ variant = 'body', color, align, style, ...props }) {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface';
  return (
    <Text
      style={[
        TEXT_STYLES[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
