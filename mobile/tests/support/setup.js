import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Settings } from 'luxon';

import { NOW, TIME_ZONE } from './factories';
import { resetPhone } from './nativeModules';
import { resetStores } from './stores';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => require('./nativeModules').androidDateDialog,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => require('./nativeModules').androidTimeDialog,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-background-task', () => require('./nativeModules').backgroundTask);
jest.mock('expo-calendar/legacy', () => require('./nativeModules').calendar);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-notifications', () => require('./nativeModules').notifications);
jest.mock('expo-secure-store', () => require('./nativeModules').secureStore);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-task-manager', () => require('./nativeModules').taskManager);

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  Settings.defaultZone = TIME_ZONE;
  resetPhone();
  await resetStores();
  await AsyncStorage.clear();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

// A console warning or error fails the test that caused it.
afterEach(() => {
  const calls = [...console.error.mock.calls, ...console.warn.mock.calls];
  expect(calls.map((call) => format(...call))).toEqual([]);
});
