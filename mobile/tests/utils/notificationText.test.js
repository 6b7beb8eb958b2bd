import { Settings } from 'luxon';

import openApi from '../../../server/openapi.json';
import {
  buildLocalNotification,
  buildReminders,
  describeNotification,
} from '../../utils/notificationText';
import { createClock, createNotification, createReservation } from '../support/factories';

const CLOCK = createClock('10:08');

function getTitle(fields) {
  return describeNotification(createNotification(fields), CLOCK).title;
}

test.each(openApi.components.schemas.NotificationKind.enum)('%s has a title of its own', (kind) => {
  expect(getTitle({ kind })).not.toBe(getTitle({ kind: 'kind_of_a_newer_server' }));
});

test.each([
  ['window_opened', '10:00', 'Space P-3 is free until 17:00'],
  ['window_opened', '12:00', 'Space P-3 is free from 12:00 until 17:00'],
  ['reservation_voided', '10:00', 'Move your car'],
  ['reservation_voided', '12:00', 'Your reservation is off'],
  ['reservation_shortened', '10:00', 'Move your car by 17:00'],
])('%s for a period from %s says "%s"', (kind, start, expectedTitle) => {
  expect(getTitle({ kind, start })).toBe(expectedTitle);
});

test('an actor who has left the building is not named', () => {
  expect(getTitle({ kind: 'reservation_created', actor: null })).toBe(
    'A former neighbour reserved P-3',
  );
});

test('a voided reservation leads a summary', () => {
  const notifications = [
    createNotification({ id: 2 }),
    createNotification({ id: 1, kind: 'reservation_voided', needsDismissal: true }),
  ];

  expect(buildLocalNotification(notifications, CLOCK)).toMatchObject({
    title: 'Move your car',
    body: 'Space P-3 is free until 17:00',
  });
});

test('a notification on a phone in another zone mentions building time', () => {
  Settings.defaultZone = 'America/New_York';

  expect(buildLocalNotification([createNotification()], CLOCK).body).toContain('building time');
});

test('a reminder is worded for the day on which it fires', () => {
  const [reminder] = buildReminders([createReservation({ end: '2027-01-14T08:00' })], CLOCK);

  expect(reminder.body).toContain('P-3 is yours until 08:00');
});

test('a reservation with less than 15 minutes left gets no reminder', () => {
  expect(buildReminders([createReservation({ end: '10:15' })], CLOCK)).toEqual([]);
});
