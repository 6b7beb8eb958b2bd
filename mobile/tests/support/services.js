import { createDeviceServices, DEVICE_ADAPTERS } from '../../services/deviceServices';
import { setBuilding } from '../../stores/buildingStore';
import { BUILDING, createTokens } from './factories';
import { API_URL } from './fakeServer';

/** Builds the production services on the real adapters, connected to a fake server. */
export function createTestServices({ fetch, WebSocket }, adapters) {
  return createDeviceServices(API_URL, { ...DEVICE_ADAPTERS, fetch, WebSocket, ...adapters });
}

/** Returns services, without a rendered app, for a member who has allowed notifications. */
export async function createMemberServices(server) {
  const services = createTestServices(server);
  await services.session.restoreSession();
  await services.session.startSession(createTokens());
  setBuilding(BUILDING);
  await services.localNotifications.requestPermission();
  return services;
}
