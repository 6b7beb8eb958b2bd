import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'parking';
const PROMPTED_STORAGE_KEY = 'nextbay.hasPromptedForNotifications';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let lastScheduleUpdate = Promise.resolve();

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Parking updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
export async function getPermissionStatus() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'denied' || !canAskAgain) return status;
  // Android 13 and later report this state both before the first prompt and after one refusal.
  return (await AsyncStorage.getItem(PROMPTED_STORAGE_KEY)) ? 'denied' : 'undetermined';
}

/** Shows the system's prompt, unless the user has answered it before. */
export async function requestPermission() {
  // Android 13 shows the prompt only once a channel exists.
  await createChannel();
  if ((await getPermissionStatus()) !== 'undetermined') return;
  await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(PROMPTED_STORAGE_KEY, 'true');
}

export function openSettings() {
  return Linking.openSettings();
}

export async function showNotification(content) {
  await Notifications.scheduleNotificationAsync({ content, trigger: { channelId: CHANNEL_ID } });
}

/** Replaces all scheduled reminders. `fireAt` is in milliseconds, by the phone's clock. */
export function replaceReminders(reminders) {
  async function updateSchedule() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { fireAt, ...content } of reminders) {
      const type = Notifications.SchedulableTriggerInputTypes.DATE;
      await Notifications.scheduleNotificationAsync({
        content,
        trigger: { type, date: fireAt, channelId: CHANNEL_ID },
      });
    }
  }
  // Interleaved updates would leave the reminders of both.
  lastScheduleUpdate = lastScheduleUpdate.then(updateSchedule, updateSchedule);
  return lastScheduleUpdate;
}

export async function clearNotifications() {
  Notifications.clearLastNotificationResponse();
  await replaceReminders([]);
  await Notifications.dismissAllNotificationsAsync();
}

/** Calls `listener` with the data of each tapped notification, also one that launched the app. */
export function addTapListener(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
