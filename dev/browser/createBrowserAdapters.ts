import { indexedDBLocalPersistence } from 'firebase/auth';
import { createFontReader } from '../../src/platform/createFontReader';
import { createSystemAdapters } from '../../src/platform/systemAdapters';
import { FakeAddressBook } from '../FakeAddressBook';
import { createBrowserAudioCapture } from './browserAudioCapture';
import { browserCalendar } from './browserCalendar';
import { createBrowserReminders } from './browserReminders';
import { browserSharing } from './browserSharing';
import { browserUiAdapters } from './browserUiAdapters';
import { indexedDbStorage } from './indexedDbStorage';
import { createOpfsFileStore } from './opfsFileStore';

const LOCK_TIMEOUT_MS = 5000;

/** A phone runs one instance of the app; two tabs would append to one journal. */
function acquireInstanceLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(
        'cuemark',
        { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) },
        () => new Promise(() => resolve()),
      )
      .catch(() => reject(new Error('Cuemark is open in another tab. Close it, then reload.')));
  });
}

export async function createBrowserAdapters() {
  const files = createOpfsFileStore();
  const systemAdapters = createSystemAdapters();
  await acquireInstanceLock();
  return {
    ...systemAdapters,
    system: {
      ...systemAdapters.system,
      openSettings: async () =>
        window.alert("Change this site's permissions from the icon in the address bar."),
    },
    files,
    addressBook: new FakeAddressBook(),
    keyValueStorage: indexedDbStorage,
    audioCapture: createBrowserAudioCapture(files),
    reminders: createBrowserReminders(),
    calendar: browserCalendar,
    sharing: browserSharing,
    ui: browserUiAdapters,
    // The browser's picker and downloads make no copies.
    removeTemporaryFiles: async () => undefined,
    readFont: createFontReader(async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer())),
    authPersistence: indexedDBLocalPersistence,
  };
}
