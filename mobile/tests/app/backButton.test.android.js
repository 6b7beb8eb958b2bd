import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { advanceTime, fillField, launchMemberApp, openTab, pressButton } from '../support/app';
import { createFakeServer } from '../support/fakeServer';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(1_000);
}

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

async function openEditedSheet() {
  await openTab('My places');
  await pressButton('Add space');
  await fillField('Label', 'P-9');
}

beforeEach(() => launchMemberApp(createFakeServer()));

test('back closes the dialog first and the sheet second, and stays on the tab', async () => {
  await openEditedSheet();
  await pressButton('Close');
  await screen.findByRole('heading', { name: 'Discard your changes?' });

  await pressBackButton();

  expect(queryHeading('Discard your changes?')).toBeNull();
  expect(queryHeading('Add space')).toBeOnTheScreen();

  await fillField('Label', '');
  await pressBackButton();

  expect(queryHeading('Add space')).toBeNull();
  expect(queryHeading('My places')).toBeOnTheScreen();
});

test('back asks before it discards text typed in a sheet', async () => {
  await openEditedSheet();

  await pressBackButton();

  expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
});

test('back returns from a pushed screen', async () => {
  await pressButton('Profile');

  await pressBackButton();

  expect(queryHeading('Profile')).toBeNull();
  expect(queryHeading('Available')).toBeOnTheScreen();
});

test('back leaves the app from the first tab', async () => {
  jest.spyOn(BackHandler, 'exitApp');

  await pressBackButton();

  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});
