import AsyncStorage from '@react-native-async-storage/async-storage';

import { getDeviceId } from '../../services/deviceId';
import { deleteTokens, loadTokens, saveTokens } from '../../services/tokenStorage';
import { phone } from '../support/nativeModules';

describe('tokens', () => {
  const TOKENS = { accessToken: 'secret-access', refreshToken: 'secret-refresh' };

  beforeEach(() => saveTokens(TOKENS));

  test('can be read while the phone is locked', async () => {
    phone.isLocked = true;

    expect(await loadTokens()).toEqual(TOKENS);
  });

  test('are not written to unencrypted storage', async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(JSON.stringify(entries)).not.toContain('secret');
  });

  test('are gone after deleteTokens', async () => {
    await deleteTokens();

    expect(await loadTokens()).toBeNull();
  });

  test('that the Keychain kept across a reinstall are deleted', async () => {
    await AsyncStorage.clear();

    expect(await loadTokens()).toBeNull();
    expect(phone.secureItems.size).toBe(0);
  });
});

describe('the device id', () => {
  test('is constant within an installation', async () => {
    const firstId = await getDeviceId();

    expect(await getDeviceId()).toBe(firstId);
  });

  test('changes with a reinstall', async () => {
    const firstId = await getDeviceId();

    await AsyncStorage.clear();

    expect(await getDeviceId()).not.toBe(firstId);
  });
});
