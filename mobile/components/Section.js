import { StyleSheet, View } from 'react-native';

import SectionHeader from './SectionHeader';

export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 8, marginTop: 4 } });
