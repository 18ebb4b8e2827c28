import { createAuthPersistence } from './authPersistence';
import { createBlePlxTransport } from './blePlxTransport';
import { createYieldingFileStore } from './createYieldingFileStore';
import { createExpoAudioCapture } from './expoAudioCapture';
import { expoFileStore } from './expoFileStore';
import { createExpoReminders } from './expoReminders';
import { expoSharing } from './expoSharing';
import { phoneUiAdapters } from './phoneUiAdapters';
import { removeTemporaryFiles } from './removeTemporaryFiles';
import { createSystemAdapters } from './systemAdapters';

export function createPhoneAdapters() {
  const files = createYieldingFileStore(expoFileStore);
  return {
    ...createSystemAdapters(),
    files,
    audioCapture: createExpoAudioCapture(files),
    bluetooth: createBlePlxTransport(),
    reminders: createExpoReminders(),
    sharing: expoSharing,
    ui: phoneUiAdapters,
    removeTemporaryFiles,
    authPersistence: createAuthPersistence(),
  };
}
