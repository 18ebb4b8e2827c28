import { createStore } from 'zustand/vanilla';
import { DeviceManager } from '../bluetooth';
import { type SharingConsent, startLiveTranscription } from '../processing';
import { isMicrophoneLive, Recorder } from '../recording';
import { runInBackground } from '../utils/logError';
import type { AccountContext } from './accountContext';
import type { MediaServices } from './mediaServices';
import type { NoteServices } from './noteServices';
import type { ProcessingServices } from './processingServices';
import { recoverMedia } from './recoverMedia';
import type { SyncServices } from './syncServices';

interface CaptureServices {
  recorder: Recorder;
  devices: DeviceManager;
  sharingConsent: SharingConsent;
}

export function createCaptureServices(
  context: AccountContext & SyncServices & MediaServices & ProcessingServices & Pick<NoteServices, 'player'>,
): CaptureServices {
  const { database, files, player, onDispose } = context;
  const { audioCapture, bluetooth, clock, lifecycle, keyValueStorage } = context.dependencies;
  const recorder = new Recorder({
    database,
    files,
    clock,
    lifecycle,
    keyValueStorage,
    capture: audioCapture,
    captureFiles: audioCapture.files,
    pausePlayback: () => player.pause(),
  });
  recorder.store.subscribe((state) => player.setBlocked(isMicrophoneLive(state)));
  const devices = new DeviceManager({ database, files, clock, lifecycle, transport: bluetooth });
  const sharingConsent: SharingConsent = createStore(() => ({ orgId: null as string | null }));
  runInBackground('Recovering media', recoverMedia(context, recorder));
  onDispose(() => recorder.dispose());
  onDispose(startLiveTranscription({ ...context, recorder: recorder.store, sharingConsent }));
  onDispose(() => devices.dispose());
  return { recorder, devices, sharingConsent };
}
