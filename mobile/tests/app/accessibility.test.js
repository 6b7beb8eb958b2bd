import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import { advanceTime, launchMemberApp, pressButton, setNetworkConnected } from '../support/app';
import { createFakeServer } from '../support/fakeServer';

test("an opened sheet moves the screen reader's focus to its title", async () => {
  await launchMemberApp(createFakeServer());

  await pressButton('Ask for a space');
  await advanceTime(1_000);

  const events = AccessibilityInfo.sendAccessibilityEvent.mock.calls;
  expect(events.map(([view, type]) => [view.props.children, type])).toEqual([
    ['Ask for a space', 'focus'],
  ]);
});

test('an announcement is queued behind what the screen reader is saying', async () => {
  await launchMemberApp(createFakeServer());
  await screen.findByText('No free spaces right now');

  await setNetworkConnected(false);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ["You're offline. Last updated 10:08.", { queue: true }],
  ]);
});

test('with reduced motion, a sheet opens without sliding', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await launchMemberApp(createFakeServer());
  jest.spyOn(Animated, 'timing');

  await pressButton('Ask for a space');

  expect(Animated.timing.mock.calls.map(([, { duration }]) => duration)).toEqual([0]);
});
