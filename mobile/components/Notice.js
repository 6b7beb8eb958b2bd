import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADII } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const TONES = {
  info: { fill: 'primaryContainer', color: 'primary', icon: 'information-circle-outline' },
  warning: { fill: 'warningContainer', color: 'onWarningContainer', icon: 'time-outline' },
  error: { fill: 'errorContainer', color: 'onErrorContainer', icon: 'alert-circle-outline' },
};

/** An inline message that screen readers announce. `title` leads it in bold. */
export default function Notice({ tone = 'info', icon, title, message }) {
  const { colors } = useTheme();
  const { fill, color, icon: defaultIcon } = TONES[tone];
  useAnnouncement(title ? `${title} ${message}` : message);
  return (
    <View accessible role="alert" style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon allowFontScaling name={icon ?? defaultIcon} color={color} />
      <AppText variant="secondary" color={color} style={styles.text}>
        {title && <AppText variant="label" color={color}>{`${title} `}</AppText>}
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 8,
    padding: 12,
    borderRadius: RADII.tile,
  },
  text: { flex: 1 },
});
