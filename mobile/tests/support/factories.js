import { randomUUID } from 'node:crypto';

import { DateTime } from 'luxon';

export const TIME_ZONE = 'Europe/Berlin';
/** A Wednesday. */
const TODAY = '2027-01-13';

/** Returns the milliseconds of "17:00" today, or of "2027-03-28T01:30", in the building's zone. */
export function parseTime(text) {
  return DateTime.fromISO(text.includes('T') ? text : `${TODAY}T${text}`, {
    zone: TIME_ZONE,
  }).toMillis();
}

export const NOW = parseTime('10:08');

export function createClock(time = '10:08') {
  return { now: parseTime(time), timeZone: TIME_ZONE };
}

export function createPeriod(start, end) {
  return { startAt: parseTime(start), endAt: parseTime(end) };
}

export function createTimestamp(time) {
  return new Date(parseTime(time)).toISOString();
}

/** A period as the API sends it. */
export function createInterval(start, end) {
  return { startAt: createTimestamp(start), endAt: createTimestamp(end) };
}

export const BUILDING = {
  id: 'building-1',
  name: 'Lipa 12',
  streetLabel: '',
  inviteCode: 'K7M4XQ2P',
  adminId: 'user-ana',
  timeZone: TIME_ZONE,
};

function createUser(displayName, apartment) {
  return {
    id: `user-${displayName.toLowerCase()}`,
    email: `${displayName.toLowerCase()}@example.com`,
    displayName,
    apartment,
    buildingId: BUILDING.id,
    notifyNewFree: true,
    notifyMySpace: true,
    notifySpaceRequests: true,
  };
}

export const ANA = createUser('Ana', '12');
export const BEN = createUser('Ben', '4');
export const SPACE = { id: 'space-1', label: 'P-3', note: 'Next to the lift' };

/** Returns a new access token that lasts 15 minutes, with the user's constant refresh token. */
export function createTokens(user = BEN) {
  const claims = { sub: user.id, exp: Date.now() / 1000 + 15 * 60, jti: randomUUID() };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return { accessToken: `header.${payload}.signature`, refreshToken: `refresh-${user.id}` };
}

export function createWindow({ start = '10:00', end = '17:00', ...fields } = {}) {
  const interval = createInterval(start, end);
  return {
    id: 'window-1',
    status: 'open',
    space: SPACE,
    owner: ANA,
    freeIntervals: [interval],
    ...interval,
    ...fields,
  };
}

export function createReservation({ start = '10:00', end = '12:00', ...fields } = {}) {
  return {
    id: 'reservation-1',
    status: 'active',
    space: SPACE,
    owner: ANA,
    holder: BEN,
    maxEndAt: createTimestamp(end),
    ...createInterval(start, end),
    ...fields,
  };
}

export function createOwnedSpace(fields) {
  return {
    ...SPACE,
    state: 'idle',
    window: null,
    recurrenceRule: null,
    repeatedInterval: null,
    ...fields,
  };
}

export function createOwnedWindow(fields) {
  return createWindow({ occurrenceDate: null, reservations: [], ...fields });
}

export function createNotification({ start = '10:00', end = '17:00', ...fields } = {}) {
  return {
    id: 1,
    kind: 'window_opened',
    subjectId: 'window-1',
    spaceLabel: SPACE.label,
    actor: null,
    createdAt: createTimestamp('10:08'),
    isRead: false,
    needsDismissal: false,
    ...createInterval(start, end),
    ...fields,
  };
}
