import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { useSessionStore } from '../stores/sessionStore';

export const ACCOUNT_QUERY_KEY = ['account'];
export const BUILDING_QUERY_KEY = ['building'];

const STORAGE_KEY = 'nextbay.queries';
/** Increment when a cached response changes shape. The app then refetches instead of restoring. */
const CACHE_VERSION = 2;

export function createQueryClient() {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (error.code === 'membership_required' && query.queryKey[0] !== ACCOUNT_QUERY_KEY[0]) {
          queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
        }
      },
    }),
    // Offline, a request fails at once instead of pausing: a write must never be sent later.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

export function createPersistOptions(userId) {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can arrive after the user has signed out.
    async setItem(key, value) {
      if (userId && userId === useSessionStore.getState().userId)
        await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: STORAGE_KEY }),
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: Infinity,
    // The default drops a query whose last refetch failed, which is the data needed offline.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
}

/** Stores a building's lists, by query name, for a later start without a connection. */
export async function persistBuildingLists(buildingId, listsByName) {
  const queryClient = createQueryClient();
  const options = { queryClient, ...createPersistOptions(useSessionStore.getState().userId) };
  await persistQueryClientRestore(options);
  for (const [name, list] of Object.entries(listsByName)) {
    queryClient.setQueryData([...BUILDING_QUERY_KEY, buildingId, name], list);
  }
  await persistQueryClientSave(options);
}

export function deletePersistedQueries() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
