import { useNavigation } from '@react-navigation/native';

/** Returns a function that shows a tab, from any screen or sheet. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (screen, params) => navigation.navigate('Tabs', { screen, params }, { pop: true });
}
