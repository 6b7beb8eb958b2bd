const { generateEmail } = require('../support/server');
const { TIME_ZONE } = require('../support/times');

const SATURDAY_AFTERNOON = { start: '2027-01-16 14:00', end: '2027-01-16 19:00' };
const SUNDAY_EVENING = { start: '2027-01-17 18:00', end: '2027-01-17 23:00' };
const WEEKEND = { start: '2027-01-16 14:00', end: '2027-01-17 20:00' };

async function createMembers(server, texts) {
  const { admin: adminProfile, ...profiles } = texts.members;
  const admin = await server.createUser(...adminProfile, generateEmail(texts.emailDomain));
  const building = await admin.sendRequest('POST', '/buildings', {
    name: texts.buildingName,
    streetLabel: texts.streetLabel,
    timeZone: TIME_ZONE,
  });
  const members = { admin };
  for (const [role, profile] of Object.entries(profiles))
    members[role] = await server.createMember(building, ...profile);
  return { building, members };
}

/**
 * Arranges a building in use, at 10:00 on Wednesday. Its admin has an idle and a reserved space,
 * and a running, an upcoming and two past reservations.
 */
async function arrangeBuilding(server, texts) {
  const { labels, note, ownNote } = texts;
  await server.setTime('2027-01-04 08:00');
  const { building, members } = await createMembers(server, texts);
  const { admin, owner, holder, requester, commuter } = members;
  const freeSpace = await owner.addSpace(labels.free, note);
  const freeLaterSpace = await requester.addSpace(labels.freeLater, note);
  const sharedSpace = await admin.addSpace(labels.ownShared, ownNote);
  const idleSpace = await admin.addSpace(labels.ownIdle);

  const pastPeriod = { end: '2027-01-04 12:00' };
  await admin.reserveWindow(await owner.shareSpace(freeSpace, pastPeriod), pastPeriod);
  await owner.reserveWindow(await admin.shareSpace(sharedSpace, pastPeriod), pastPeriod);
  const pastWindow = await requester.shareSpace(freeLaterSpace, pastPeriod);
  const cancelledReservation = await admin.reserveWindow(pastWindow, { end: '2027-01-04 09:30' });
  await admin.sendRequest('DELETE', `/reservations/${cancelledReservation.id}`);
  const [{ id: upToId }] = await admin.sendRequest('GET', '/notifications');
  await admin.sendRequest('POST', '/notifications/read', { upToId });

  await server.setTime('09:15');
  const ownWindow = await admin.shareSpace(sharedSpace);
  await holder.reserveWindow(ownWindow, { end: '11:45' });
  await commuter.reserveWindow(ownWindow, { start: '14:00', end: '16:30' });
  const freeLaterWindow = await requester.shareSpace(freeLaterSpace, { end: '18:00' });
  const runningReservation = await admin.reserveWindow(freeLaterWindow, { end: '11:30' });
  const upcomingWindow = await holder.shareNewSpace(labels.upcoming, WEEKEND);
  await admin.reserveWindow(upcomingWindow, SATURDAY_AFTERNOON);

  await server.setTime('09:50');
  const freeWindow = await owner.shareSpace(freeSpace);
  const partlyFreeWindow = await commuter.shareNewSpace(labels.partlyFree, { end: '19:00' });
  await owner.reserveWindow(partlyFreeWindow, { start: '13:00', end: '15:00' });

  await server.setTime('10:00');
  await requester.requestSpace(SUNDAY_EVENING);
  return {
    ...members,
    building,
    idleSpace,
    ownWindow,
    freeWindow,
    freeLaterWindow,
    runningReservation,
  };
}

module.exports = { arrangeBuilding };
