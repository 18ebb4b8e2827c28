import type { CaptureFormat } from '@cuemark/domain';
import {
  AudioModule,
  AudioQuality,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  type RecordingOptions,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { audioEventsModule } from '../../modules/audio-events';
import type { AudioCapture, CaptureSegment, FileStore, SystemPermission } from '../types';
import { createSessionLease } from './audioSession';
import { expoPauseNotification } from './expoPauseNotification';
import { keepScreenAwake } from './keepScreenAwake';
import { createRecorderInputs } from './recorderInputs';
import { toSystemPermission } from './toSystemPermission';

const ANDROID_13_API_LEVEL = 33;

const ADTS_OPTIONS: RecordingOptions = {
  // The default is the cache directory, which the system can purge.
  directory: 'document',
  isMeteringEnabled: true,
  extension: '.aac',
  sampleRate: 24_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

const RECORDING_OPTIONS: Record<CaptureFormat, RecordingOptions> = {
  adts: ADTS_OPTIONS,
  wav: {
    ...ADTS_OPTIONS,
    extension: '.wav',
    sampleRate: 16_000,
    bitRate: 256_000,
    ios: {
      outputFormat: IOSOutputFormat.LINEARPCM,
      audioQuality: AudioQuality.HIGH,
      linearPCMBitDepth: 16,
      linearPCMIsBigEndian: false,
      linearPCMIsFloat: false,
    },
  },
};

/** Checks first: on Android a request starts a system activity and pauses the app even when it is granted. */
async function requestPermission(): Promise<SystemPermission> {
  if ((await getRecordingPermissionsAsync()).granted) return 'granted';
  return (await requestRecordingPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** Android 13 and later refuse the foreground service without permission to show its notification. */
async function requestBackgroundRecording(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13_API_LEVEL) return true;
  if (await PermissionsAndroid.check('android.permission.POST_NOTIFICATIONS')) return true;
  return (await requestNotificationPermissionsAsync()).granted;
}

/** Not `useAudioRecorder`, which would release the recorder when its screen unmounts. */
async function prepareRecorder(options: RecordingOptions): Promise<{ recorder: AudioRecorder; uri: string }> {
  // Unlike `prepareToRecordAsync`, the constructor takes the platform's options flattened.
  const platformOptions = Platform.OS === 'ios' ? options.ios : options.android;
  const recorder = new AudioModule.AudioRecorder({ ...options, ...platformOptions });
  try {
    // Without options iOS reuses the previous file.
    await recorder.prepareToRecordAsync(options);
    if (!recorder.uri) throw new Error(`Prepared recorder ${recorder.id} has no uri`);
    return { recorder, uri: recorder.uri };
  } catch (error) {
    recorder.release();
    throw error;
  }
}

async function prepareSegment(format: CaptureFormat, onFinish: () => void): Promise<CaptureSegment> {
  const runsInBackground = await requestBackgroundRecording();
  const lease = createSessionLease(runsInBackground ? 'backgroundRecording' : 'foregroundRecording');
  const { recorder, uri } = await lease
    .acquireSession()
    .then(() => prepareRecorder(RECORDING_OPTIONS[format]))
    .catch(async (error: unknown) => {
      await lease.releaseSession();
      throw error;
    });
  const inputs = createRecorderInputs(recorder);

  let finalState: 'finished' | 'interrupted' | null = null;
  let isSilenced = false;
  const subscriptions: ({ remove(): void } | undefined)[] = [
    recorder.addListener('recordingStatusUpdate', (status) => {
      if (!status.isFinished) return;
      finalState ??= status.hasError || status.mediaServicesDidReset ? 'interrupted' : 'finished';
      if (finalState === 'finished') onFinish();
    }),
  ];

  return {
    // Relative, because the iOS document directory changes with each app update.
    path: uri.split('/').slice(-2).join('/'),
    runsInBackground,
    inputs,
    start(maxDurationMs, onInterruption) {
      recorder.record({ forDuration: maxDurationMs / 1000 });
      subscriptions.push(
        audioEventsModule?.addListener('onInputSilenced', (event) => {
          if (event.isSilenced && !isSilenced) onInterruption?.();
          isSilenced = event.isSilenced;
        }),
      );
      if (runsInBackground) return;
      // Without its foreground service, expo-audio pauses the recorder whenever the activity pauses.
      subscriptions.push(
        { remove: keepScreenAwake() },
        AppState.addEventListener('change', (state) => state === 'background' && onInterruption?.()),
      );
    },
    // iOS sends no interruption event, and `getStatus().isRecording` is cached.
    getState: () => finalState ?? (recorder.isRecording ? 'recording' : 'interrupted'),
    // Android's level is the peak since the previous read, which can precede the silence.
    getLevelDb: () => (isSilenced ? -Infinity : (recorder.getStatus().metering ?? -Infinity)),
    async stop() {
      subscriptions.forEach((subscription) => subscription?.remove());
      try {
        await recorder.stop();
        inputs?.resetInput();
      } finally {
        recorder.release();
        await lease.releaseSession();
      }
    },
  };
}

/** `documentFiles` must be rooted at the document directory, where expo-audio records. */
export function createExpoAudioCapture(documentFiles: FileStore): AudioCapture {
  return {
    // Android's MediaRecorder cannot write PCM.
    formats: Platform.OS === 'ios' ? ['adts', 'wav'] : ['adts'],
    files: documentFiles,
    pauseNotification: Platform.OS === 'ios' ? expoPauseNotification : undefined,
    getPermission: async () => toSystemPermission(await getRecordingPermissionsAsync()),
    requestPermission,
    prepareSegment,
  };
}
