import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';

export default function BackHeader({ title }) {
  const navigation = useNavigation();
  return (
    <>
      <IconButton label="Back" icon="chevron-back" onPress={navigation.goBack} />
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, fontSize: 17 } });
