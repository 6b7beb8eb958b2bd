import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_BUTTON_WIDTH = 124;

/** Buttons of equal width, which stack when the screen is narrow or the text is large. */
export default function ButtonRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
