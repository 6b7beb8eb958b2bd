import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from 'react-native-paper';

/** A decorative icon, hidden from screen readers. `color` is the name of a theme colour. */
export default function Icon({ name, size = 20, color = 'onSurfaceVariant', ...props }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} {...props} />;
}
