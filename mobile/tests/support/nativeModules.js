// In-memory stand-ins for Expo's native modules, modelled on their Swift and Kotlin sources.
import { Platform } from 'react-native';

/** The state of the operating system, which tests arrange and assert on. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    isLocked: false,
    secureItems: new Map(),
    // Android 13 and later report 'denied' before the first prompt.
    permission: { status: Platform.OS === 'ios' ? 'undetermined' : 'denied', canAskAgain: true },
    permissionAnswer: 'granted',
    promptCount: 0,
    shownNotifications: [],
    scheduledNotifications: [],
    lastResponse: null,
    responseListeners: new Set(),
    pickerDialog: null,
    definedTasks: new Map(),
    registeredTaskNames: new Set(),
  });
}

export function tapNotification(content) {
  phone.lastResponse = { notification: { request: { content } } };
  phone.responseListeners.forEach((listener) => listener(phone.lastResponse));
}

/** Runs the registered background tasks and resolves to their results. */
export function runBackgroundTasks() {
  return Promise.all([...phone.registeredTaskNames].map((name) => phone.definedTasks.get(name)()));
}

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  async getItemAsync(key) {
    if (!phone.secureItems.has(key)) return null;
    const { value, keychainAccessible = 'whenUnlocked' } = phone.secureItems.get(key);
    if (phone.isLocked && keychainAccessible === 'whenUnlocked')
      throw new Error('User interaction is not allowed');
    return value;
  },
  setItemAsync: async (key, value, options) => phone.secureItems.set(key, { value, ...options }),
  deleteItemAsync: async (key) => phone.secureItems.delete(key),
};

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler(handler) {
    phone.notificationHandler = handler;
  },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => phone.permission,
  async requestPermissionsAsync() {
    if (phone.permission.status === 'granted' || !phone.permission.canAskAgain) return;
    phone.promptCount += 1;
    const canAskAgain = Platform.OS === 'android' && phone.promptCount < 2;
    phone.permission = { status: phone.permissionAnswer, canAskAgain };
  },
  async scheduleNotificationAsync({ content, trigger }) {
    if (trigger.type === 'date') phone.scheduledNotifications.push({ ...content, ...trigger });
    else if (phone.permission.status === 'granted')
      phone.shownNotifications.push({ ...content, ...trigger });
  },
  async cancelAllScheduledNotificationsAsync() {
    phone.scheduledNotifications = [];
  },
  async dismissAllNotificationsAsync() {
    phone.shownNotifications = [];
  },
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse() {
    phone.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener) {
    const { responseListeners } = phone;
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};

export const taskManager = {
  defineTask: (name, runTask) => phone.definedTasks.set(name, runTask),
};

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name) {
    if (!phone.definedTasks.has(name)) throw new Error(`Task '${name}' is not defined`);
    phone.registeredTaskNames.add(name);
  },
  unregisterTaskAsync: async (name) => phone.registeredTaskNames.delete(name),
};

export const calendar = {
  createEventInCalendarAsync: jest.fn(async () => ({
    action: Platform.OS === 'ios' ? 'saved' : 'done',
  })),
  requestCalendarPermissionsAsync: jest.fn(),
};

/** While open, the dialog is `phone.pickerDialog`: its options, `confirmValue` and `cancelDialog`. */
function createAndroidDialog(mode) {
  return {
    open: jest.fn(
      (options) =>
        new Promise((resolve) => {
          function closeDialog(result) {
            phone.pickerDialog = null;
            resolve(result);
          }
          phone.pickerDialog = {
            ...options,
            mode,
            confirmValue: (timestamp = options.value) =>
              closeDialog({ action: `${mode}SetAction`, timestamp }),
            cancelDialog: () => closeDialog({ action: 'dismissedAction' }),
          };
        }),
    ),
    async dismiss() {
      if (phone.pickerDialog?.mode === mode) phone.pickerDialog.cancelDialog();
    },
  };
}

export const androidDateDialog = createAndroidDialog('date');
export const androidTimeDialog = createAndroidDialog('time');
