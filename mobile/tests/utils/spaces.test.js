import { canShareSpace, selectSharePeriod, selectWindowEnd } from '../../utils/shareOptions';
import { describeSpaceState } from '../../utils/spaceState';
import {
  createClock,
  createInterval,
  createOwnedSpace,
  createOwnedWindow,
  createPeriod,
  createReservation,
  NOW,
  parseTime,
} from '../support/factories';

describe('selectSharePeriod', () => {
  test.each([
    ['10:08', '17:00'],
    ['16:29', '17:00'],
    ['16:30', '2027-01-14T17:00'],
    ['16:45', '2027-01-14T17:00'],
    ['2027-03-27T18:00', '2027-03-28T17:00'],
  ])('at %s the default end is %s', (time, expectedEnd) => {
    expect(selectSharePeriod(createOwnedSpace(), {}, createClock(time)).endAt).toBe(
      parseTime(expectedEnd),
    );
  });

  test('"2 h" rounds its end down', () => {
    const selection = selectSharePeriod(createOwnedSpace(), { label: '2 h' }, createClock('10:08'));

    expect(selection).toMatchObject(createPeriod('10:00', '12:00'));
  });

  test.each([
    ['00:10', 'Until 08:00'],
    ['07:00', 'Until tomorrow 08:00'],
    ['22:00', 'Until tomorrow 08:00'],
  ])('at %s the overnight chip is "%s"', (time, expectedLabel) => {
    const { options } = selectSharePeriod(createOwnedSpace(), {}, createClock(time));

    expect(options[1].label).toBe(expectedLabel);
  });

  test('"Same as last time" brings its own start', () => {
    const space = createOwnedSpace({ repeatedInterval: createInterval('12:00', '18:00') });

    const selection = selectSharePeriod(space, { label: 'Same as last time' }, createClock());

    expect(selection).toMatchObject(createPeriod('12:00', '18:00'));
  });

  test('keeps an end 15 days ahead, for the server to refuse', () => {
    const endAt = parseTime('2027-01-28T10:00');

    expect(selectSharePeriod(createOwnedSpace(), { endAt }, createClock()).endAt).toBe(endAt);
  });

  test('offers "Same as last time" for a space that was shared before', () => {
    const space = createOwnedSpace({ repeatedInterval: createInterval('12:00', '18:00') });

    const { options } = selectSharePeriod(space, {}, createClock());

    expect(options).toContainEqual({
      label: 'Same as last time',
      ...createPeriod('12:00', '18:00'),
    });
  });
});

test('selectWindowEnd disables a shift into the past', () => {
  const { options } = selectWindowEnd(createInterval('08:00', '12:00'), {}, NOW);

  expect(options.filter((option) => option.isDisabled)).toMatchObject([{ label: '2 h earlier' }]);
});

test.each([
  ['no window', true, null],
  ['a manual window', false, createOwnedWindow()],
  ['an unreserved scheduled day', true, createOwnedWindow({ occurrenceDate: '2027-01-13' })],
  [
    'a reserved scheduled day',
    false,
    createOwnedWindow({ occurrenceDate: '2027-01-13', reservations: [createReservation()] }),
  ],
])('canShareSpace with %s is %s', (_name, expected, window) => {
  expect(canShareSpace({ window })).toBe(expected);
});

test.each([
  [{ title: 'Idle' }, 'idle', null],
  [{ title: 'Shared until 17:00', detail: 'Idle, no reservations' }, 'shared', createOwnedWindow()],
  [
    { detail: 'Next: Ben (apt\u00a04), 14:00' },
    'shared',
    createOwnedWindow({ reservations: [createReservation({ start: '14:00', end: '16:00' })] }),
  ],
  [
    { title: 'Reserved by Ben (apt\u00a04)' },
    'reserved',
    createOwnedWindow({ reservations: [createReservation()] }),
  ],
  [
    { title: 'Shared from Sat 09:00' },
    'scheduled',
    createOwnedWindow({ start: '2027-01-16T09:00', end: '2027-01-16T18:00' }),
  ],
])('describeSpaceState returns %j for a space that is %s', (expected, state, window) => {
  expect(describeSpaceState(createOwnedSpace({ state, window }), createClock())).toMatchObject(
    expected,
  );
});
