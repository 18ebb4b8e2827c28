import type { CaptureFormat } from '@cuemark/domain';
import type { FileStore } from './fileStore';
import type { SystemPermission } from './system';

export interface AudioInput {
  id: string;
  name: string;
  isBuiltIn: boolean;
}

/** One continuous run of the microphone into one growing file. */
export interface CaptureSegment {
  /** Path in `AudioCapture.files`; stays valid after a restart. */
  readonly path: string;
  /** False when the system suspends this segment while the app is in the background. */
  readonly runsInBackground: boolean;
  /** Absent where the system chooses the microphone. */
  readonly inputs?: { listInputs(): AudioInput[]; selectInput(inputId: string): void };
  /** `onInterruption` reports the start of a gap that polling would miss, because timers are suspended. */
  start(maxDurationMs: number, onInterruption?: () => void): void;
  /** `finished`: ended by `maxDurationMs` or the system's Stop button. `interrupted`: by a call or a fault. */
  getState(): 'recording' | 'interrupted' | 'finished';
  /** Input level in dBFS; -160 or less is digital silence. */
  getLevelDb(): number;
  /** Flushes the file and releases the microphone. Call exactly once, also without `start`. */
  stop(): Promise<void>;
}

/** The system notification "Recording paused". */
export interface PauseNotification {
  requestPermission(): Promise<void>;
  /** Replaces the pending one. The system delivers it even when the app is suspended or killed. */
  scheduleDelivery(delayMs: number): Promise<void>;
  /** Also removes a delivered one. */
  cancelDelivery(): Promise<void>;
}

export interface AudioCapture {
  /** In order of preference. */
  readonly formats: readonly [CaptureFormat, ...CaptureFormat[]];
  readonly files: Pick<FileStore, 'getSize' | 'readBytes' | 'removePath'>;
  /** Absent where the system shows the recording's state itself. */
  readonly pauseNotification?: PauseNotification;
  getPermission(): Promise<SystemPermission>;
  requestPermission(): Promise<SystemPermission>;
  /** `onFinish` reports the `finished` state, also while the system has suspended JavaScript timers. */
  prepareSegment(format: CaptureFormat, onFinish: () => void): Promise<CaptureSegment>;
}
