import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const DIRECTORY_NAME = 'shared';

export async function shareText(message) {
  await Share.share({ message });
}

/** The file stays until deleteSharedFiles, because the receiving app can read it later. */
export async function shareJsonFile(fileName, json) {
  const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function deleteSharedFiles() {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
