import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { logError } from '../utils/logError';

/** iOS puts picked documents and captured views in the container's `tmp`, beside `Documents`. */
export async function removeTemporaryFiles(): Promise<void> {
  const directories =
    Platform.OS === 'ios'
      ? [Paths.cache, new Directory(Paths.document.parentDirectory, 'tmp')]
      : [Paths.cache];
  for (const entry of directories.flatMap((directory) => (directory.exists ? directory.list() : []))) {
    try {
      entry.delete();
    } catch (error) {
      // The system owns some entries.
      logError('Removing a temporary file', error);
    }
  }
}
