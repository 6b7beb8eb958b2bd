import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';

export default function InfoLine({ icon = 'information-circle-outline', text }) {
  return (
    <View style={styles.line}>
      <Icon allowFontScaling name={icon} size={18} />
      <AppText variant="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});
