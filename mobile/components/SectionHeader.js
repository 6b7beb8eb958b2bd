import { StyleSheet } from 'react-native';

import AppText from './AppText';

export default function SectionHeader({ title, style }) {
  return (
    <AppText role="heading" variant="section" style={[styles.header, style]}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ header: { marginHorizontal: 4 } });
