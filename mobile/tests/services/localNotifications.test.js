import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import * as localNotifications from '../../services/localNotifications';
import { parseTime } from '../support/factories';
import { phone, tapNotification } from '../support/nativeModules';

const CONTENT = { title: 'Title', body: 'Body', data: { kind: 'reminder' } };

function createReminder(time) {
  return { ...CONTENT, fireAt: parseTime(time) };
}

describe('permission', () => {
  test('is undetermined on a new installation', async () => {
    expect(await localNotifications.getPermissionStatus()).toBe('undetermined');
  });

  test.each(['granted', 'denied'])('is requested once if the user answers %s', async (answer) => {
    phone.permissionAnswer = answer;

    await localNotifications.requestPermission();
    await localNotifications.requestPermission();

    expect(phone.promptCount).toBe(1);
    expect(await localNotifications.getPermissionStatus()).toBe(answer);
  });

  test('is denied if the system offers no prompt', async () => {
    phone.permission = { status: 'denied', canAskAgain: false };

    expect(await localNotifications.getPermissionStatus()).toBe('denied');
  });

  test('follows a grant in Settings after a denial', async () => {
    phone.permissionAnswer = 'denied';
    await localNotifications.requestPermission();

    phone.permission = { status: 'granted', canAskAgain: true };

    expect(await localNotifications.getPermissionStatus()).toBe('granted');
  });
});

test('notifications and reminders use one high-importance channel, which only Android creates', async () => {
  await localNotifications.requestPermission();

  await localNotifications.showNotification(CONTENT);
  await localNotifications.replaceReminders([createReminder('11:45')]);

  const [{ channelId }] = phone.shownNotifications;
  const expectedCall = [channelId, { importance: AndroidImportance.HIGH }];
  expect(phone.scheduledNotifications).toMatchObject([{ channelId }]);
  expect(setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ android: [expectedCall], ios: [] }),
  );
});

test('a notification shows while the app is in the foreground', async () => {
  const behavior = await phone.notificationHandler.handleNotification();

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('of two simultaneous reminder updates only the last remains', async () => {
  await Promise.all([
    localNotifications.replaceReminders([createReminder('11:45'), createReminder('12:45')]),
    localNotifications.replaceReminders([createReminder('13:45')]),
  ]);

  expect(phone.scheduledNotifications).toMatchObject([{ ...CONTENT, date: parseTime('13:45') }]);
});

describe('a tap that launched the app', () => {
  const listener = jest.fn();

  beforeEach(() => tapNotification(CONTENT));

  test('is reported only once', () => {
    const removeListener = localNotifications.addTapListener(listener);
    removeListener();
    localNotifications.addTapListener(listener);

    expect(listener.mock.calls).toEqual([[CONTENT.data]]);
  });

  test('is discarded with the notifications', async () => {
    await localNotifications.clearNotifications();

    localNotifications.addTapListener(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
