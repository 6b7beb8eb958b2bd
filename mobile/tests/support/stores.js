import AsyncStorage from '@react-native-async-storage/async-storage';

import { useBuildingStore } from '../../stores/buildingStore';
import { useClockStore } from '../../stores/clockStore';
import { useConnectionStore } from '../../stores/connectionStore';
import { useOverlayStore } from '../../stores/overlayStore';
import { useSessionStore } from '../../stores/sessionStore';

/** Discards the state in memory and keeps what is stored, as the end of the app's process does. */
export async function resetStores() {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const store of [useBuildingStore, useConnectionStore, useOverlayStore, useSessionStore]) {
    await store.setState(store.getInitialState(), true);
  }
  useClockStore.setState({ offsetMs: 0, now: Date.now() });
  // Resetting a persisted store overwrites its stored entry.
  await AsyncStorage.multiSet(storedEntries);
}
