import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { addEvent } from '../../services/calendar';
import { createPeriod, TIME_ZONE } from '../support/factories';

const DETAILS = { title: 'Parking: P-3', notes: 'Next to the lift', timeZone: TIME_ZONE };
const EVENT = { ...DETAILS, ...createPeriod('10:00', '12:00') };

test("opens the system's dialog with the event filled in", async () => {
  await addEvent(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    ...DETAILS,
    startDate: new Date('2027-01-13T09:00Z'),
    endDate: new Date('2027-01-13T11:00Z'),
  });
});

test.each([
  ['saved', true],
  ['canceled', false],
  ['done', false],
])('the action %s resolves to %s', async (action, isSaved) => {
  createEventInCalendarAsync.mockResolvedValueOnce({ action });

  expect(await addEvent(EVENT)).toBe(isSaved);
});

test.each(
  Platform.select({
    ios: [
      ['16.7.2', 1],
      ['17.0', 0],
      ['26.1', 0],
    ],
    android: [
      [24, 0],
      [36, 0],
    ],
  }),
)('system version %s gets %i permission requests', async (version, requestCount) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await addEvent(EVENT);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(requestCount);
});
