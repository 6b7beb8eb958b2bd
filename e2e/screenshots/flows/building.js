const EXTRA_MEMBER_NAMES = ['Omar Haddad', 'Chloé Martin', 'Ivo Petrić', 'Sara Lind', 'Jun Sato'];

async function visitAdminBuilding({
  admin,
  owner,
  building,
  openPhone,
  captureScene,
  captureWrite,
}) {
  const phone = await openPhone(admin);
  await phone.openTab('Building');
  await captureScene('building', phone.getText('5 members'));
  await captureScene('building-end', phone.getButton('Leave building'));
  await phone.tapButton('Leave building');
  await captureScene('leave-blocked', phone.getDialog());
  await phone.tapButton('OK');

  await phone.tapButton('Edit name and street');
  await captureScene('edit', phone.getSheet());
  await captureWrite('edit', phone, 'Save', `PATCH /buildings/${building.id}`);
  await captureScene('edit-done', phone.getText('Building saved'));

  await phone.tapButton('Time zone');
  await phone.tapButton('Abidjan');
  await captureScene('time-zone-change', phone.getDialog());
  await phone.tapButton('Cancel');
  await captureScene('time-zones', phone.getField('Search time zones'));
  await phone.fillField('Search time zones', 'Atlantis');
  await captureScene('time-zones-empty', phone.getHeading('No time zone found'));
  await phone.tapButton('Back');

  await phone.tapButton(/^Invite$/);
  await captureScene('invite', phone.getHeading('Invite neighbours'));
  await captureScene('invite-end', phone.getButton('Regenerate code'));
  await phone.tapButton('Regenerate code');
  await captureScene('regenerate-code', phone.getDialog());
  await phone.tapButton('Cancel');
  await phone.tapButton('Back');

  await phone.tapButton(owner.displayName);
  await captureScene('member', phone.getSheet());
  await phone.tapButton('Make admin');
  await captureScene('transfer', phone.getDialog());
  await phone.tapButton('Cancel');
  await phone.tapButton('Remove from building');
  await captureScene('remove', phone.getDialog());
  const removal = `DELETE /buildings/${building.id}/members/${owner.id}`;
  await captureWrite('remove', phone, 'Remove member', removal);
  await captureScene('remove-done', phone.getText('was removed'));
}

async function visitMemberBuilding({ server, admin, holder, building, openPhone, captureScene }) {
  for (const [index, displayName] of EXTRA_MEMBER_NAMES.entries())
    await server.createMember(building, displayName, `${index + 14}`);
  const phone = await openPhone(holder);
  await phone.openTab('Building');
  await captureScene('building', phone.getText('10 members'));
  await phone.fillField('Search members', 'Zoe');
  await captureScene('search-empty', phone.getHeading('No neighbour found'));
  await phone.tapButton('Clear search');

  await phone.tapButton('Leave building');
  await captureScene('leave', phone.getDialog().filter({ hasText: 'Loses the reservation' }));
  await phone.tapButton('Cancel');
  await phone.page.goto(`${server.appUrl}/#/join/ABCD2345`);
  await captureScene('other-invitation', phone.getDialog());

  await admin.removeMember(building, holder);
  await captureScene('removed', phone.getText("You're no longer a member"));
}

module.exports = { visitAdminBuilding, visitMemberBuilding };
