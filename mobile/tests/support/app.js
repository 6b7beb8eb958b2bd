import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import App from '../../App';
import { createFakePushGateway } from '../../dev/fakePushGateway';
import { saveTokens } from '../../services/tokenStorage';
import { createTokens } from './factories';
import { createTestServices } from './services';
import { resetStores } from './stores';

const CACHE_WRITE_INTERVAL_MS = 1_000;

/** Advances the fake clock, and renders what its timers and the resulting requests change. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app with the real device adapters and the fake PushGateway. */
export async function launchApp(server) {
  const services = createTestServices(server, { createPushGateway: createFakePushGateway });
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

export async function launchSignedInApp(server) {
  await saveTokens(createTokens());
  return launchApp(server);
}

export async function launchMemberApp(server) {
  const services = await launchSignedInApp(server);
  await screen.findByRole('heading', { name: 'Available' });
  await advanceTime(0);
  return services;
}

/** Ends the app's process after it has stored its cache. */
export async function terminateApp() {
  await advanceTime(2 * CACHE_WRITE_INTERVAL_MS);
  screen.unmount();
  await resetStores();
}

export async function pressElement(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressElement('button', name);
}

export function openTab(title) {
  return pressElement('tab', new RegExp(title));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function setNetworkConnected(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  act(() => listener({ isConnected }));
  await advanceTime(0);
}

export async function setAppState(appState) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
  await advanceTime(0);
}
