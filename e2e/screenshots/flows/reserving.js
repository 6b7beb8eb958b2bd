const { expect } = require('../../support/fixtures');

async function visitAvailable({
  admin,
  owner,
  holder,
  requester,
  freeWindow,
  texts,
  openPhone,
  captureScene,
  captureWrite,
}) {
  let phone = await openPhone(admin);
  await captureScene('list', phone.getText('free now'));
  await phone.tapButton(texts.labels.free);
  await captureScene('reserve', phone.getSheet());
  await phone.tapButton(/^Until,/);
  await captureScene('time-picker', phone.getDialog());
  await phone.tapButton('Cancel');
  await phone.tapButton('Reserve until');
  await captureScene('reserve-limit', phone.getText('You can hold 2 reservations'));
  await holder.reserveWindow(freeWindow);
  await captureScene('just-taken', phone.getButton('Choose another time'));
  await phone.tapButton('Close');
  await captureScene('list-end', phone.getButton(texts.labels.upcoming));

  await phone.tapButton('Ask for a space');
  await phone.pickTime('From', '2027-01-22 22:00');
  await captureScene('request', phone.getSheet());
  await captureWrite('request', phone, 'Ask neighbours', 'POST /space-requests');
  await captureScene('request-done', phone.getText('Waiting for a neighbour'));
  await owner.shareNewSpace('P-4', { start: '2027-01-22 08:00', end: '2027-01-24 20:00' });
  await captureScene('request-matched', phone.getText('A space is free for this time'));

  phone = await openPhone(requester);
  await phone.tapButton(texts.labels.free);
  await captureWrite('reserve', phone, 'Reserve today', 'POST /reservations');
  await captureScene('reserve-done', phone.getText('is yours'));
}

async function visitReservations({
  admin,
  holder,
  requester,
  freeLaterWindow,
  runningReservation,
  texts,
  openPhone,
  captureScene,
  captureWrite,
}) {
  const phone = await openPhone(admin);
  await phone.openTab('My reservations');
  await captureScene('list', phone.getText('2 of 2 in use'));
  await captureScene('list-end', phone.getText(/^Completed$/));
  await phone.tapButton(texts.labels.upcoming);
  await captureScene('upcoming', phone.getSheet());
  await phone.tapButton('Close');
  await phone.tapButton("I've left");
  await captureScene('leave-early', phone.getDialog());
  await phone.tapButton('Not yet');
  await phone.tapButton('Cancel reservation');
  await captureScene('cancel', phone.getDialog());
  await phone.tapButton('Keep it');

  await phone.tapButton('Extend');
  await captureScene('extend', phone.getSheet());
  await captureWrite('extend', phone, 'Keep until', `PATCH /reservations/${runningReservation.id}`);
  await captureScene('extend-done', phone.getText('is yours until'));
  const nextReservation = await holder.reserveWindow(freeLaterWindow, {
    start: '12:30',
    end: '14:00',
  });
  await phone.tapButton('Extend');
  await captureScene('extend-blocked', phone.getText("isn't free after"));
  await phone.tapButton('Close');

  await requester.endWindow(freeLaterWindow, [runningReservation, nextReservation]);
  await expect(phone.getText('1 of 2 in use')).toBeVisible();
  await captureScene('move-your-car', phone.page.getByRole('alert'));
}

async function visitActivity({ admin, openPhone, captureScene }) {
  const phone = await openPhone(admin);
  await phone.tapButton('Activity');
  await captureScene('list', phone.getHeading('New'));
  await captureScene('list-end', phone.getHeading('Earlier'));
}

module.exports = { visitActivity, visitAvailable, visitReservations };
