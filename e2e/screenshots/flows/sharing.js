const { expect } = require('../../support/fixtures');

async function visitMyPlaces({ admin, ownWindow, texts, openPhone, captureScene, captureWrite }) {
  const { ownShared } = texts.labels;
  const phone = await openPhone(admin);
  await phone.openTab('My places');
  await expect(phone.getButton('Offer to')).toBeVisible();
  await captureScene('list', phone.getHeading('My places'));
  await captureScene('list-end', phone.getButton('Offer to'));
  await phone.tapButton('Offer to');
  await captureScene('offer', phone.getSheet());
  await phone.tapButton('Close');

  await phone.tapButton('Share now');
  await captureScene('share', phone.getSheet());
  await captureWrite('share', phone, 'Share until', 'POST /windows');
  await captureScene('share-done', phone.getText('is shared until'));
  await phone.tapButton('Offer to');
  await captureScene('offer-blocked', phone.getDialog());
  await phone.tapButton('OK');

  await phone.tapButton(`Change time, ${ownShared}`);
  await captureScene('change-time', phone.getSheet());
  await phone.getChip('2 h earlier').click();
  await captureWrite('change-time', phone, 'Share until', `PATCH /windows/${ownWindow.id}`);
  await captureScene('change-time-warning', phone.getDialog());
  await phone.tapButton('Cancel');
  await phone.tapButton('Close');

  await phone.tapButton(`End sharing, ${ownShared}`);
  await captureScene('end-sharing', phone.getDialog());
  await captureWrite('end-sharing', phone, 'End sharing', `POST /windows/${ownWindow.id}/end`);
  await captureScene('end-sharing-done', phone.getText('Sharing ended'));
}

async function visitSpaceDetail({
  admin,
  idleSpace,
  texts,
  openPhone,
  captureScene,
  captureWrite,
}) {
  const phone = await openPhone(admin);
  await phone.openSpaceDetail(texts.labels.ownShared);
  await expect(phone.getHeading('Parked now')).toBeVisible();
  await captureScene('detail', phone.getHeading('Your space'));
  await captureScene('detail-end', phone.getText('Completed'));
  await phone.tapButton('Delete space');
  await captureScene('delete-blocked', phone.getDialog());
  await phone.tapButton('OK');
  await phone.tapButton('Edit label and note');
  await captureScene('edit', phone.getSheet());
  await phone.fillField('Note', 'Next to the lift');
  await phone.tapButton('Close');
  await captureScene('discard', phone.getDialog());
  await phone.tapButton('Discard');
  await phone.tapButton('Back');

  await phone.openSpaceDetail(idleSpace.label);
  await captureScene('detail-idle', phone.getText('No past reservations'));
  await phone.tapButton('Delete space');
  await captureScene('delete', phone.getDialog());
  await phone.tapButton('Cancel');
  await admin.sendRequest('DELETE', `/spaces/${idleSpace.id}`);
  await captureScene('deleted-elsewhere', phone.getHeading('This space was deleted'));
  await phone.tapButton('Go back');

  await phone.tapButton('Add space');
  await captureScene('add', phone.getSheet());
  await phone.fillField('Label', texts.labels.free);
  await phone.tapButton('Save');
  await captureScene('add-refused', phone.getText('has already listed'));
  await phone.fillField('Label', 'P-9');
  await captureWrite('add', phone, 'Save', 'POST /spaces');
  await captureScene('add-done', phone.getText('P-9 added'));
}

async function visitSchedule({ admin, holder, idleSpace, openPhone, captureScene, captureWrite }) {
  const phone = await openPhone(admin);
  await phone.openSpaceDetail(idleSpace.label);
  await phone.tapButton('Set a weekly schedule');
  await captureScene('edit', phone.getSheet());
  await captureWrite('edit', phone, 'Save schedule', `PUT /spaces/${idleSpace.id}/recurrence-rule`);
  await captureScene('edit-done', phone.getButton('Skip a day'));

  await phone.tapButton('Skip a day');
  await phone.tapButton('Wed 13 Jan');
  await captureScene('skip', phone.getDialog());
  await phone.tapButton('Skip this day');
  await captureScene('skip-done', phone.getText(/^Skipped$/));
  await phone.tapButton('Close');

  await phone.tapButton('Share now');
  await phone.pickTime('Until', '2027-01-15 20:00');
  await phone.tapButton('Share until');
  await captureScene('replace-days', phone.getDialog());
  await phone.tapButton('Cancel');
  await phone.tapButton('Close');

  const { window } = (await admin.listSpaces()).find(({ id }) => id === idleSpace.id);
  await holder.reserveWindow(window, { start: '2027-01-14 09:00', end: '2027-01-14 12:00' });
  await captureScene('reserved', phone.getText('Next:'));
  await phone.tapButton('Share now');
  await captureScene('share-blocked', phone.getDialog());
  await phone.tapButton('OK');
  for (const verb of ['Pause', 'Remove']) {
    await phone.tapButton(`${verb} schedule`);
    await captureScene(verb.toLowerCase(), phone.getDialog());
    await phone.tapButton('Cancel');
  }
  await phone.tapButton('Shared automatically');
  await phone.page.getByRole('checkbox', { name: 'Thursday' }).uncheck();
  await phone.tapButton('Save schedule');
  await captureScene('change-warning', phone.getDialog());
  await phone.tapButton('Change schedule');
  await phone.tapButton('Pause schedule');
  await captureScene('paused', phone.getButton('Resume schedule'));
}

module.exports = { visitMyPlaces, visitSchedule, visitSpaceDetail };
