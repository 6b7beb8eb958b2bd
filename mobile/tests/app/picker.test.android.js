import { act, screen } from '@testing-library/react-native';

import { advanceTime, launchMemberApp, pressButton } from '../support/app';
import { createWindow, parseTime, SPACE, TIME_ZONE } from '../support/factories';
import { createFakeServer } from '../support/fakeServer';
import { androidDateDialog, phone } from '../support/nativeModules';

async function openEndPicker(windowEnd = '17:00') {
  const server = createFakeServer({ 'GET /windows': [createWindow({ end: windowEnd })] });
  const { session } = await launchMemberApp(server);
  await pressButton(/^P-3/);
  await pressButton(/^Until, /);
  return { server, session };
}

function confirmDialog(time) {
  return act(async () => phone.pickerDialog.confirmValue(time && parseTime(time)));
}

test("the date dialog is bounded by the window and uses the building's zone", async () => {
  await openEndPicker('17:00');

  expect(phone.pickerDialog).toMatchObject({
    mode: 'date',
    minimumDate: parseTime('10:45'),
    maximumDate: parseTime('17:00'),
    timeZoneName: TIME_ZONE,
  });
});

test('the time dialog follows on the chosen date, in quarter hours', async () => {
  await openEndPicker('2027-01-15T17:00');

  await confirmDialog('2027-01-14T12:15');

  expect(phone.pickerDialog).toMatchObject({
    mode: 'time',
    value: parseTime('2027-01-14T12:15'),
    minuteInterval: 15,
    timeZoneName: TIME_ZONE,
  });
});

test('a poll while the time dialog is open at 18:30 leaves 18:30', async () => {
  const { server } = await openEndPicker('20:00');
  await confirmDialog();
  const timeDialog = phone.pickerDialog;

  server.routes['GET /windows'] = [
    createWindow({ id: 'window-2', space: { ...SPACE, label: 'P-4' } }),
    createWindow({ end: '21:00' }),
  ];
  await advanceTime(10_000);
  await screen.findByText('P-4', { includeHiddenElements: true });

  // Opening a dialog again would reset what the user has set in it.
  expect(phone.pickerDialog).toBe(timeDialog);
  await confirmDialog('18:30');
  expect(screen.getByRole('button', { name: 'Reserve until 18:30' })).toBeOnTheScreen();
});

test('18:00 from the time dialog is capped at the end of a window until 17:00', async () => {
  await openEndPicker('17:00');
  await confirmDialog();

  await confirmDialog('18:00');

  expect(screen.getByRole('button', { name: 'Reserve until 17:00' })).toBeOnTheScreen();
});

test('cancelling the time dialog keeps the previous end', async () => {
  await openEndPicker('2027-01-15T17:00');
  await confirmDialog('2027-01-14T12:15');

  await act(async () => phone.pickerDialog.cancelDialog());

  expect(screen.getByRole('button', { name: 'Reserve until 12:15' })).toBeOnTheScreen();
});

test('the sheet stays usable if the dialog fails to open', async () => {
  androidDateDialog.open.mockRejectedValueOnce(new Error('E_NO_ACTIVITY'));

  await openEndPicker();

  expect(screen.getByRole('button', { name: 'Reserve until 12:15' })).toBeOnTheScreen();
});

test('the dialog closes when the session ends', async () => {
  const { session } = await openEndPicker();

  await act(() => session.endSession('expired'));

  await screen.findByRole('button', { name: 'Sign in' });
  expect(phone.pickerDialog).toBeNull();
});
