import { ScrollView, StyleSheet, View } from 'react-native';

import Screen, { useScreenScrollProps } from './Screen';

export default function ScrollScreen({ header, children }) {
  return (
    <Screen header={header}>
      <ScrollView tabIndex={0} {...useScreenScrollProps()}>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: 16 } });
