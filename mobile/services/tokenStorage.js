import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'nextbay.tokens';
// The iOS Keychain outlives the app and AsyncStorage does not, so this key detects a reinstall.
const MARKER_STORAGE_KEY = 'nextbay.hasSavedTokens';
// The background fetch reads the tokens while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function loadTokens() {
  if (!(await AsyncStorage.getItem(MARKER_STORAGE_KEY))) await deleteTokens();
  return JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS));
}

export async function saveTokens(tokens) {
  await SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS);
  await AsyncStorage.setItem(MARKER_STORAGE_KEY, 'true');
}

export function deleteTokens() {
  return SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS);
}
