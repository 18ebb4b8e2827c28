import { createAuthPersistence } from './authPersistence';
import { createBlePlxTransport } from './blePlxTransport';
import { createExpoAudioCapture } from './expoAudioCapture';
import { expoFileStore } from './expoFileStore';
import { createExpoReminders } from './expoReminders';
import { expoSharing } from './expoSharing';
import { phoneUiAdapters } from './phoneUiAdapters';
import { removeTemporaryFiles } from './removeTemporaryFiles';
import { createSystemAdapters } from './systemAdapters';

export function createPhoneAdapters() {
  return {
    ...createSystemAdapters(),
    files: expoFileStore,
    audioCapture: createExpoAudioCapture(expoFileStore),
    bluetooth: createBlePlxTransport(),
    reminders: createExpoReminders(),
    sharing: expoSharing,
    ui: phoneUiAdapters,
    removeTemporaryFiles,
    authPersistence: createAuthPersistence(),
  };
}
