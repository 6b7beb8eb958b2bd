import NetInfo from '@react-native-community/netinfo';
import { Linking, Platform } from 'react-native';

import AndroidDateTimePicker from './AndroidDateTimePicker';
import * as backgroundFetch from './backgroundFetch';
import * as calendar from './calendar';
import { createServices } from './createServices';
import IosDateTimePicker from './IosDateTimePicker';
import * as localNotifications from './localNotifications';
import { createPushGateway } from './pushGateway';
import * as sharing from './sharing';
import * as tokenStorage from './tokenStorage';

/** Builds the services on the phone's own adapters. Call it once, when the bundle loads. */
export function createDeviceServices(apiUrl) {
  // By default NetInfo polls a third-party host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const services = createServices({
    apiUrl,
    fetch,
    WebSocket,
    platform: Platform.OS,
    tokenStorage,
    localNotifications,
    linking: Linking,
    calendar,
    sharing,
    DateTimePicker: Platform.select({ ios: IosDateTimePicker, android: AndroidDateTimePicker }),
    createPushGateway: (connection) => createPushGateway({ ...connection, backgroundFetch }),
  });

  backgroundFetch.defineTask(async () => {
    await services.session.restoreSession();
    await services.pushGateway.deliverNewMessages();
  });
  return services;
}
