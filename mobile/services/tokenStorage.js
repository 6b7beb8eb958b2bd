import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'nextbay.tokens';
// The background fetch reads the tokens while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function loadTokens() {
  return JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS));
}

export function saveTokens(tokens) {
  return SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS);
}

export function deleteTokens() {
  return SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS);
}
