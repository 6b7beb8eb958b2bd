import { fireEvent, screen } from '@testing-library/react-native';
import { Settings } from 'luxon';

import { launchMemberApp, pressButton } from '../support/app';
import { createWindow, parseTime, TIME_ZONE } from '../support/factories';
import { createFakeServer } from '../support/fakeServer';

/** Returns the native picker, which has no role or label of its own in JavaScript. */
async function openEndPicker() {
  await launchMemberApp(createFakeServer({ 'GET /windows': [createWindow({ end: '17:00' })] }));
  await pressButton(/^P-3/);
  await pressButton(/^Until, /);
  return screen.UNSAFE_getByType('RNDateTimePicker');
}

function selectTime(picker, time) {
  fireEvent(picker, 'change', { nativeEvent: { timestamp: parseTime(time) } });
}

test("the picker offers the window's quarter hours in the building's zone", async () => {
  Settings.defaultZone = 'America/New_York';

  const picker = await openEndPicker();

  expect(picker.props).toMatchObject({
    displayIOS: 'spinner',
    minuteInterval: 15,
    minimumDate: parseTime('10:45'),
    maximumDate: parseTime('17:00'),
    timeZoneName: TIME_ZONE,
  });
});

test('Done applies the selected time', async () => {
  selectTime(await openEndPicker(), '15:45');

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Reserve until 15:45' })).toBeOnTheScreen();
});

test('Cancel keeps the previous end', async () => {
  selectTime(await openEndPicker(), '15:45');

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Reserve until 12:15' })).toBeOnTheScreen();
});
