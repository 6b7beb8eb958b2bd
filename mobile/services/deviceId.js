import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const STORAGE_KEY = 'nextbay.deviceId';

/** Returns a random id for this installation. It is not derived from the hardware. */
export async function getDeviceId() {
  const storedId = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedId) return storedId;
  const deviceId = randomUUID();
  await AsyncStorage.setItem(STORAGE_KEY, deviceId);
  return deviceId;
}
