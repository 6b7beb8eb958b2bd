// Browser stand-ins for what only a phone has. End-to-end tests read `window.nextbayDevice`.
import './preview.css';

import { setStringAsync } from 'expo-clipboard';

import { createServices } from '../../services/createServices';
import { createPushGateway } from '../../services/pushGateway';
import { showSnackbar } from '../../stores/overlayStore';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import { createBrowserNotifications } from './browserNotifications';
import { setFontScale } from './fontScale';

const TOKEN_STORAGE_KEY = 'nextbay.tokens';
const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported';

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

/** A browser has no native animation driver, and react-native-web's fallback is what it needs. */
function ignoreNativeDriverWarning() {
  const { warn } = console;
  console.warn = (message, ...values) => {
    if (!String(message).startsWith(NATIVE_DRIVER_WARNING)) warn(message, ...values);
  };
}

/** A browser has one focus for the keyboard and the screen reader, so a field in use keeps it. */
function moveFocus(element) {
  if (element.closest('[aria-modal]').contains(document.activeElement)) return;
  element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

export function createBrowserServices(apiUrl) {
  ignoreNativeDriverWarning();
  const device = {
    permissionAnswer: 'granted',
    notifications: [],
    reminders: [],
    sharedTexts: [],
    calendarEvents: [],
    announcements: [],
    setFontScale,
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
    screenReader: { announceMessage: (message) => device.announcements.push(message), moveFocus },
    DateTimePicker: BrowserDateTimePicker,
    createPushGateway: (connection) => createPushGateway({ ...connection, backgroundFetch }),
  });
}
