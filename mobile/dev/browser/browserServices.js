// Browser stand-ins for what only a phone has. End-to-end tests read `window.nextbayDevice`.
import { setStringAsync } from 'expo-clipboard';

import { createServices } from '../../services/createServices';
import { createPushGateway } from '../../services/pushGateway';
import { showSnackbar } from '../../stores/overlayStore';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import { createBrowserNotifications } from './browserNotifications';

const TOKEN_STORAGE_KEY = 'nextbay.tokens';

const tokenStorage = {
  loadTokens: async () => JSON.parse(localStorage.getItem(TOKEN_STORAGE_KEY)),
  saveTokens: async (tokens) => localStorage.setItem(TOKEN_STORAGE_KEY, JSON.stringify(tokens)),
  deleteTokens: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};

/** The address `…/#/join/CODE` stands in for `nextbay://join/CODE`. */
const linking = {
  getInitialURL: async () => consumeUrl(),
  addEventListener(_eventName, listener) {
    const handleHashChange = () => listener({ url: consumeUrl() });
    window.addEventListener('hashchange', handleHashChange);
    return { remove: () => window.removeEventListener('hashchange', handleHashChange) };
  },
};

/** Returns the page's URL and removes its fragment, so that a reload does not repeat the link. */
function consumeUrl() {
  const { href, pathname } = window.location;
  window.history.replaceState(null, '', pathname);
  return href;
}

async function downloadJsonFile(fileName, json) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = fileName;
  link.click();
}

export function createBrowserServices(apiUrl) {
  const device = {
    permissionAnswer: 'granted',
    notifications: [],
    reminders: [],
    sharedTexts: [],
    calendarEvents: [],
    ...window.nextbayDevice,
  };
  window.nextbayDevice = device;

  async function shareText(text) {
    device.sharedTexts.push(text);
    await setStringAsync(text);
    showSnackbar('Copied. On a phone this opens the share sheet.');
  }

  async function addEvent(event) {
    device.calendarEvents.push(event);
    showSnackbar("On a phone this opens the calendar's own dialog.");
    return false;
  }

  const backgroundFetch = { registerTask: async () => {}, unregisterTask: async () => {} };
  return createServices({
    apiUrl,
    fetch: (request) => window.fetch(request),
    WebSocket,
    platform: 'android',
    tokenStorage,
    localNotifications: createBrowserNotifications(device),
    linking,
    calendar: { addEvent },
    sharing: { shareText, shareJsonFile: downloadJsonFile },
    DateTimePicker: BrowserDateTimePicker,
    createPushGateway: (connection) => createPushGateway({ ...connection, backgroundFetch }),
  });
}
