import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareJsonFile, shareText } from '../../services/sharing';
import { createFakeServer } from '../support/fakeServer';
import { createMemberServices } from '../support/services';

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test("shareText opens the system's share sheet", async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await shareText('Invitation code: K7M4XQ2P');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Invitation code: K7M4XQ2P' });
});

test('shareJsonFile shares a named file with its type for both platforms', async () => {
  await shareJsonFile('data.json', '{}');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/data\.json$/), {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('a second export replaces the first', async () => {
  await shareJsonFile('data.json', '{"export":1}');

  await shareJsonFile('data.json', '{"export":2}');

  expect(await getSharedFile().text()).toBe('{"export":2}');
});

test('the exported file is deleted when the session ends', async () => {
  const { session } = await createMemberServices(createFakeServer());
  await shareJsonFile('data.json', '{}');

  await session.endSession('deleted');

  expect(getSharedFile().exists).toBe(false);
});
