import { Settings } from 'luxon';

import { formatSchedule } from '../../utils/schedule';
import {
  formatAge,
  formatDuration,
  formatIsoDate,
  formatTime,
  formatTimeRange,
  formatTimeZone,
  isPhoneOffsetDifferent,
} from '../../utils/timeFormat';
import { buildTimelineSegments } from '../../utils/timeline';
import { ceilToStep, floorToStep, MINUTE_MS, serializePeriod } from '../../utils/timeSteps';
import { createClock, createPeriod, createTimestamp, NOW, parseTime } from '../support/factories';

const CLOCK = createClock('10:08');

test.each([
  ['17:00', '17:00'],
  ['2027-01-12T23:45', 'yesterday 23:45'],
  ['2027-01-14T00:00', 'tomorrow 00:00'],
  ['2027-01-16T09:00', 'Sat 09:00'],
  ['2027-01-20T09:00', 'Wed 20 Jan, 09:00'],
  ['2027-01-09T09:00', 'Sat 9 Jan, 09:00'],
])('formatTime shows %s as "%s"', (time, expected) => {
  expect(formatTime(parseTime(time), CLOCK)).toBe(expected);
});

test('formatTime counts calendar days across a clock change', () => {
  expect(formatTime(parseTime('2027-03-29T00:15'), createClock('2027-03-28T00:30'))).toBe(
    'tomorrow 00:15',
  );
});

test("formatTime uses the phone's zone if the phone does not know the building's", () => {
  Settings.defaultZone = 'Asia/Kolkata';

  expect(formatTime(Date.parse('2027-01-13T12:00Z'), { now: NOW, timeZone: 'Asia/Unknown' })).toBe(
    '17:30',
  );
});

test.each([
  ['14:00', '19:00', 'today 14:00 – 19:00'],
  ['22:00', '2027-01-14T02:00', 'today 22:00 – tomorrow 02:00'],
])('formatTimeRange shows %s to %s as "%s"', (start, end, expected) => {
  expect(formatTimeRange(createPeriod(start, end), CLOCK)).toBe(expected);
});

test('formatIsoDate keeps the day on a phone west of UTC', () => {
  Settings.defaultZone = 'America/Los_Angeles';

  expect(formatIsoDate('2027-01-18')).toBe('Mon 18 Jan');
});

test.each([
  [0.5, '1 min'],
  [60, '1 h'],
  [80, '1 h 20 min'],
  [51 * 60, '2 d 3 h'],
])('formatDuration shows %d minutes as "%s"', (minuteCount, expected) => {
  expect(formatDuration(minuteCount * MINUTE_MS)).toBe(expected);
});

test('formatTimeZone shows the city', () => {
  expect(formatTimeZone('Africa/Dar_es_Salaam')).toBe('Dar es Salaam');
});

test.each([
  ['Europe/Paris', false],
  ['America/New_York', true],
])('isPhoneOffsetDifferent for a phone in %s is %s', (phoneTimeZone, expected) => {
  Settings.defaultZone = phoneTimeZone;

  expect(isPhoneOffsetDifferent(CLOCK)).toBe(expected);
});

test.each([
  [[1, 2, 3, 4, 5], '17:30:00', 'Mon–Fri 08:00–17:30'],
  [[1, 3, 6], '17:30:00', 'Mon, Wed, Sat 08:00–17:30'],
  [[1, 2, 3, 4, 5, 6, 7], '07:00:00', 'Every day 08:00–07:00 next day'],
])('formatSchedule shows %j until %s as "%s"', (weekdays, endTime, expected) => {
  expect(formatSchedule({ weekdays, startTime: '08:00:00', endTime })).toBe(expected);
});

test.each([
  ['10:08', '10:00', '10:15'],
  ['10:15', '10:15', '10:15'],
])('%s rounds down to %s and up to %s', (time, expectedFloor, expectedCeiling) => {
  expect(floorToStep(parseTime(time))).toBe(parseTime(expectedFloor));
  expect(ceilToStep(parseTime(time))).toBe(parseTime(expectedCeiling));
});

test.each([
  ['omits a start that has passed', '10:00', undefined],
  ['keeps a later start', '10:15', createTimestamp('10:15')],
])('serializePeriod %s', (_name, start, startAt) => {
  expect(serializePeriod(createPeriod(start, '12:00'), NOW)).toEqual({
    startAt,
    endAt: '2027-01-13T11:00:00.000Z',
  });
});

test('buildTimelineSegments covers the period with selected, free and taken time', () => {
  const freeIntervals = [createPeriod('10:00', '13:00'), createPeriod('15:00', '17:00')];

  const segments = buildTimelineSegments(
    createPeriod('10:08', '17:00'),
    freeIntervals,
    createPeriod('10:00', '12:15'),
  );

  expect(segments).toEqual([
    { kind: 'selected', ...createPeriod('10:08', '12:15') },
    { kind: 'free', ...createPeriod('12:15', '13:00') },
    { kind: 'taken', ...createPeriod('13:00', '15:00') },
    { kind: 'free', ...createPeriod('15:00', '17:00') },
  ]);
});

test.each([
  ['10:08', 'just now'],
  ['09:09', '59 min ago'],
  ['07:30', '2 h ago'],
  ['2027-01-04T08:00', '9 d ago'],
])('at 10:08 formatAge shows %s as "%s"', (time, expected) => {
  expect(formatAge(parseTime(time), createClock())).toBe(expected);
});
