import { groupReservations } from '../../utils/reservationGroups';
import {
  getFreeIntervals,
  isPeriodFree,
  selectExtension,
  selectRequestPeriod,
  selectReservationPeriod,
} from '../../utils/reservationOptions';
import {
  createPeriod,
  createReservation,
  createTimestamp,
  createWindow,
  NOW,
  parseTime,
} from '../support/factories';

function getEnabledLabels({ options }) {
  return options.filter((option) => !option.isDisabled).map((option) => option.label);
}

test.each([
  ['16:30', 1],
  ['16:31', 0],
])('at %s a window until 17:00 has %i free intervals', (time, expectedCount) => {
  expect(getFreeIntervals(createWindow({ end: '17:00' }), parseTime(time))).toHaveLength(
    expectedCount,
  );
});

test.each([
  ['12:00', true],
  ['12:15', false],
])('isPeriodFree until %s, before a reservation at 12:00, is %s', (end, expected) => {
  const freeIntervals = [createPeriod('10:00', '12:00'), createPeriod('14:00', '17:00')];

  expect(isPeriodFree(createPeriod('10:00', end), freeIntervals, NOW)).toBe(expected);
});

describe('selectReservationPeriod at 10:08', () => {
  test('"2 h" is 10:00 to 12:15', () => {
    const selection = selectReservationPeriod(
      [createPeriod('09:00', '17:00')],
      { label: '2 h' },
      NOW,
    );

    expect(selection).toMatchObject(createPeriod('10:00', '12:15'));
  });

  test('disables the chips that do not fit', () => {
    const selection = selectReservationPeriod([createPeriod('10:00', '12:00')], {}, NOW);

    expect(getEnabledLabels(selection)).toEqual(['1 h', 'Until free ends']);
  });

  test.each([
    ['17:00', '2 h'],
    ['12:00', '1 h'],
    ['11:00', 'Until free ends'],
  ])('for a space free until %s preselects "%s"', (end, expectedLabel) => {
    const selection = selectReservationPeriod([createPeriod('10:00', end)], {}, NOW);

    expect(selection.selectedLabel).toBe(expectedLabel);
  });

  test('starts when a space that is taken now becomes free', () => {
    const selection = selectReservationPeriod([createPeriod('12:00', '17:00')], {}, NOW);

    expect(selection).toMatchObject(createPeriod('12:00', '14:00'));
  });

  test('moves a start inside taken time to the next free interval', () => {
    const freeIntervals = [createPeriod('10:00', '12:00'), createPeriod('14:00', '17:00')];

    const selection = selectReservationPeriod(freeIntervals, { startAt: parseTime('13:00') }, NOW);

    expect(selection.startAt).toBe(parseTime('14:00'));
  });

  test.each([
    ['18:00', '17:00'],
    ['10:30', '10:45'],
  ])('moves the custom end %s to %s', (end, expectedEnd) => {
    const selection = selectReservationPeriod(
      [createPeriod('10:00', '17:00')],
      { endAt: parseTime(end) },
      NOW,
    );

    expect(selection.endAt).toBe(parseTime(expectedEnd));
  });
});

test.each([
  ['13:00', ['+30 min', '+1 h', 'Until free ends']],
  ['12:00', []],
])(
  'a reservation until 12:00 with free time until %s can extend by %j',
  (maxEnd, expectedLabels) => {
    const reservation = createReservation({ end: '12:00', maxEndAt: createTimestamp(maxEnd) });

    expect(getEnabledLabels(selectExtension(reservation, {}, NOW))).toEqual(expectedLabels);
  },
);

test('a space request ends at most 14 days ahead', () => {
  const selection = selectRequestPeriod({ endAt: parseTime('2027-01-28T12:00') }, NOW);

  expect(selection.endAt).toBe(parseTime('2027-01-27T10:00'));
});

test.each([
  ['active', '09:59', 'upcoming'],
  ['active', '10:00', 'running'],
  ['active', '12:00', 'past'],
  ['voided', '11:00', 'past'],
])('a reservation from 10:00 to 12:00 that is %s at %s is %s', (status, time, groupName) => {
  const reservation = createReservation({ status, start: '10:00', end: '12:00' });

  expect(groupReservations([reservation], parseTime(time))[groupName]).toEqual([reservation]);
});
