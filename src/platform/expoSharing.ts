import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { SharedFile, Sharing } from '../types';
import { logError } from '../utils/logError';
import { consumeIncomingFiles } from './consumeIncomingFiles';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
/** expo-file-system does not escape `[`, `]` or `^`, and Android's URI parser rejects them. */
const UNSAFE_NAME_PATTERN = /[\\/:*?"<>|#%[\]^]/g;

/** Other apps show a file's name on disk, so they get a named copy. It replaces the previous one. */
async function createNamedCopy({ uri, fileName }: SharedFile): Promise<File> {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  const copy = new File(directory, fileName.replace(UNSAFE_NAME_PATTERN, '_'));
  await new File(uri).copy(copy);
  return copy;
}

export const expoSharing: Sharing = {
  consumeIncomingFiles,
  async shareFile(file) {
    await shareAsync((await createNamedCopy(file)).uri, { mimeType: file.mime });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async openFile(file) {
    // iOS has no view intent; its share sheet lists the apps that open the file.
    if (Platform.OS !== 'android') return expoSharing.shareFile(file);
    const { contentUri } = await createNamedCopy(file);
    await startActivityAsync('android.intent.action.VIEW', {
      data: contentUri,
      type: file.mime,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    }).catch((error: unknown) => {
      // The intent rejects when no installed app views this type.
      logError(`Viewing a file of type ${file.mime}`, error);
      return expoSharing.shareFile(file);
    });
  },
};
