import { File } from 'expo-file-system';
import { createAuthPersistence } from './authPersistence';
import { createBlePlxTransport } from './blePlxTransport';
import { createFontReader } from './createFontReader';
import { createYieldingFileStore } from './createYieldingFileStore';
import { expoAddressBook } from './expoAddressBook';
import { createExpoAudioCapture } from './expoAudioCapture';
import { expoCalendar } from './expoCalendar';
import { expoFileStore } from './expoFileStore';
import { createExpoReminders } from './expoReminders';
import { expoSharing } from './expoSharing';
import { installTextDecoder } from './installTextDecoder';
import { phoneUiAdapters } from './phoneUiAdapters';
import { removeTemporaryFiles } from './removeTemporaryFiles';
import { createSystemAdapters } from './systemAdapters';

export function createPhoneAdapters() {
  installTextDecoder();
  const files = createYieldingFileStore(expoFileStore);
  return {
    ...createSystemAdapters(),
    files,
    addressBook: expoAddressBook,
    audioCapture: createExpoAudioCapture(files),
    bluetooth: createBlePlxTransport(),
    reminders: createExpoReminders(),
    calendar: expoCalendar,
    sharing: expoSharing,
    ui: phoneUiAdapters,
    removeTemporaryFiles,
    readFont: createFontReader((uri) => new File(uri).bytes()),
    authPersistence: createAuthPersistence(),
  };
}
