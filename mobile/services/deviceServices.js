import NetInfo from '@react-native-community/netinfo';
import { Linking, Platform } from 'react-native';

import AndroidDateTimePicker from './AndroidDateTimePicker';
import * as backgroundFetch from './backgroundFetch';
import { runBackgroundUpdate } from './backgroundUpdate';
import * as calendar from './calendar';
import { createServices } from './createServices';
import IosDateTimePicker from './IosDateTimePicker';
import * as localNotifications from './localNotifications';
import { createPushGateway } from './pushGateway';
import * as screenReader from './screenReader';
import * as sharing from './sharing';
import * as tokenStorage from './tokenStorage';

export const DEVICE_ADAPTERS = {
  fetch: globalThis.fetch,
  WebSocket: globalThis.WebSocket,
  platform: Platform.OS,
  tokenStorage,
  localNotifications,
  linking: Linking,
  calendar,
  sharing,
  screenReader,
  DateTimePicker: Platform.select({ ios: IosDateTimePicker, android: AndroidDateTimePicker }),
  createPushGateway: (connection) => createPushGateway({ ...connection, backgroundFetch }),
};

/** Builds the services for a phone. Call it once, when the bundle loads. */
export function createDeviceServices(apiUrl, adapters = DEVICE_ADAPTERS) {
  // By default NetInfo polls a third-party host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const services = createServices({ apiUrl, ...adapters });
  services.session.addEndListener(sharing.deleteSharedFiles);
  backgroundFetch.defineTask(() => runBackgroundUpdate(services));
  return services;
}
