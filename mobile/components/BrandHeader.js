import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Logo from './Logo';

/** The logo and wordmark, with `children` as the buttons on the right. */
export default function BrandHeader({ children }) {
  return (
    <>
      <View style={styles.brand}>
        <Logo size={38} />
        <AppText variant="wordmark" color="wordmark" allowFontScaling={false}>
          Nextbay
        </AppText>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, marginLeft: 8 },
});
