import { Buffer } from 'node:buffer';
import { EventEmitter } from 'node:events';
import { adtsCodec } from '../../src/recording/adtsCodec';
import { wavCodec } from '../../src/recording/wavCodec';
import { MemoryFileStore } from './MemoryFileStore';

// The recording half of expo-audio 57, with the behaviour of its Swift and Kotlin sources.

export const Platform = { OS: 'ios', Version: 34 };
export const PermissionsAndroid = { check: async () => phone.hasNotificationPermission };
export const AppState = { addEventListener: (name: string, listener) => addPhoneListener(name, listener) };
/** modules/audio-events. Only an Android phone emits its events. */
export const audioEventsModule = {
  addListener: (name: string, listener) => addPhoneListener(name, listener),
};
export const AudioQuality = { HIGH: 0x60 };
export const IOSOutputFormat = { MPEG4AAC: 'aac ', LINEARPCM: 'lpcm' };

export const BUILT_IN_INPUT = { uid: '1', name: 'Phone microphone', type: 'MicrophoneBuiltIn' };
export const HEADSET_INPUT = { uid: '2', name: 'AirPods', type: 'BluetoothHFP' };

function addPhoneListener(name: string, listener) {
  const { events } = phone;
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
}

/** As Core Audio writes it: a filler subchunk aligns the samples to 4,096 bytes, and the lengths are unset. */
function createIosWavHeader() {
  const header = Buffer.alloc(4096);
  header.write('RIFF');
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.write('FLLR', 36);
  header.writeUInt32LE(4044, 40);
  header.write('data', 4088);
  return header;
}

export class SimulatedPhone {
  readonly files = new MemoryFileStore();
  readonly recorders = new Set<AudioRecorder>();
  readonly events = new EventEmitter();
  audioMode: Record<string, unknown> = {};
  isSessionActive = false;
  /** Android's `setIsAudioActiveAsync(false)` makes `play` do nothing. */
  isAudioEnabled = true;
  inputs = [BUILT_IN_INPUT];
  preferredInputId: string | null = null;
  hasMicrophonePermission = true;
  hasNotificationPermission = true;
  permissionRequestCount = 0;
  buffersAacUntilStop = false;
  isInCall = false;
  isForeground = true;
  levelDb = -20;
  capturedMs = 0;
  private readonly sourceOffsets = { aac: 0, wav: 0 };

  /** Each source is consumed in order, so a gapless recording equals a prefix of it. */
  constructor(private readonly sources: { aac: Uint8Array; wav: Uint8Array }) {}

  /** Runs the native recorders, which do not depend on JavaScript timers. */
  capture(durationMs: number) {
    this.recorders.forEach((recorder) => recorder.capture(durationMs));
  }

  readSource(extension: 'aac' | 'wav', targetDurationMs: number) {
    const remainder = this.sources[extension].subarray(this.sourceOffsets[extension]);
    const span = (extension === 'aac' ? adtsCodec : wavCodec).measureFrames(remainder, targetDurationMs);
    this.sourceOffsets[extension] += span.byteLength;
    this.capturedMs += span.durationMs;
    return { frames: remainder.subarray(0, span.byteLength), durationMs: span.durationMs };
  }

  /** iOS routes to the input that was connected last. */
  get activeInput() {
    const defaultInput = this.inputs.at(Platform.OS === 'ios' ? -1 : 0);
    return this.inputs.find(({ uid }) => uid === this.preferredInputId) ?? defaultInput;
  }

  setInputs(inputs: (typeof BUILT_IN_INPUT)[]) {
    this.inputs = inputs;
    this.preferredInputId = null;
  }

  /** Without `allowsBackgroundRecording`, the library pauses and resumes each recorder and sends no event. */
  setForeground(isForeground: boolean) {
    this.isForeground = isForeground;
    if (!this.audioMode.allowsBackgroundRecording) {
      for (const recorder of this.recorders) {
        if (isForeground) recorder.isRecording = recorder.isPrepared;
        else recorder.interrupt();
      }
    }
    this.events.emit('change', isForeground ? 'active' : 'background');
  }

  /** iOS interrupts a session that does not mix, and reports no end of that interruption. */
  playOtherApp() {
    if (Platform.OS === 'ios' && this.audioMode.interruptionMode === 'doNotMix')
      this.recorders.forEach((recorder) => recorder.interrupt());
  }

  startCall() {
    this.isInCall = true;
    if (Platform.OS === 'ios') this.recorders.forEach((recorder) => recorder.interrupt());
    else this.events.emit('onInputSilenced', { isSilenced: true });
    this.events.emit('callStarted');
  }

  /** iOS restarts every prepared recorder that is not recording, and can truncate its file in doing so. */
  endCall({ resumes = true, overwritesFile = false } = {}) {
    this.isInCall = false;
    this.events.emit('callEnded');
    if (Platform.OS === 'android') return void this.events.emit('onInputSilenced', { isSilenced: false });
    for (const recorder of this.recorders) {
      if (!resumes || !recorder.isPrepared || recorder.isRecording) continue;
      if (overwritesFile) recorder.createFile();
      recorder.isRecording = true;
    }
  }

  resetMediaServices() {
    for (const recorder of this.recorders) {
      recorder.interrupt();
      recorder.assignPath();
      recorder.listener?.({ isFinished: true, hasError: false, mediaServicesDidReset: true });
    }
  }

  pressNotificationStop() {
    this.recorders.forEach((recorder) => recorder.finish());
  }
}

export let phone: SimulatedPhone;
let fileCount = 0;

export function installPhone(
  os: 'ios' | 'android',
  sources: ConstructorParameters<typeof SimulatedPhone>[0],
) {
  Platform.OS = os;
  phone = new SimulatedPhone(sources);
  return phone;
}

class AudioRecorder {
  isRecording = false;
  isPrepared = false;
  listener: ((status: object) => void) | null = null;
  private path = '';
  private pendingFrames: Uint8Array[] = [];
  private elapsedMs = 0;
  private writtenMs = 0;
  private maxDurationMs = Infinity;

  constructor(private options: Record<string, any>) {
    if (!options.outputFormat) throw new Error('The native constructor takes flattened options');
    this.assignPath();
    phone.recorders.add(this);
  }

  get uri() {
    return `file:///container/${this.options.directory ?? 'cache'}/${this.path}`;
  }

  async prepareToRecordAsync(options?: Record<string, any>) {
    if (Platform.OS === 'ios' && phone.isInCall) throw new Error('Failed to configure audio session');
    if (
      Platform.OS === 'android' &&
      phone.audioMode.allowsBackgroundRecording &&
      !phone.hasNotificationPermission
    ) {
      throw new Error('NotificationPermissionsException');
    }
    if (options) {
      this.options = options;
      this.assignPath();
    }
    if (this.options.directory !== 'document') throw new Error('The cache directory is not simulated');
    this.createFile();
    this.isPrepared = true;
    phone.isSessionActive = true;
  }

  record({ forDuration = Infinity } = {}) {
    // The library ignores the failure of AVAudioRecorder's `record`.
    if (!phone.isForeground && Platform.OS === 'ios') return;
    if (!phone.isForeground) throw new Error('ForegroundServiceStartNotAllowedException');
    this.maxDurationMs = forDuration * 1000;
    this.isRecording = this.isPrepared && phone.audioMode.allowsRecording === true;
  }

  getStatus() {
    return { isRecording: this.isPrepared, metering: phone.isInCall ? -160 : phone.levelDb };
  }

  getAvailableInputs() {
    return phone.inputs;
  }

  setInput(inputId: string) {
    if (Platform.OS === 'android' && Platform.Version <= 28)
      throw new Error('SetAudioInputNotSupportedException');
    if (!phone.inputs.some(({ uid }) => uid === inputId)) throw new Error('PreferredInputNotFoundException');
    phone.preferredInputId = inputId;
  }

  addListener(_eventName: string, listener: (status: object) => void) {
    this.listener = listener;
    return { remove: () => (this.listener = null) };
  }

  async stop() {
    this.finish();
  }

  release() {
    phone.recorders.delete(this);
  }

  assignPath() {
    this.path = `${Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'}/recording-${fileCount++}${this.options.extension}`;
  }

  createFile() {
    void phone.files.writeFile(this.path, this.options.extension === '.wav' ? createIosWavHeader() : '');
  }

  capture(durationMs: number) {
    if (!this.isRecording || (!phone.isForeground && !phone.audioMode.allowsBackgroundRecording)) return;
    this.elapsedMs = Math.min(this.elapsedMs + durationMs, this.maxDurationMs);
    const span = phone.readSource(
      this.options.extension.slice(1),
      Math.max(0, this.elapsedMs - this.writtenMs),
    );
    this.writtenMs += span.durationMs;
    this.pendingFrames.push(span.frames);
    // The file of a running recorder ends in mid-frame.
    if (!phone.buffersAacUntilStop || this.options.extension !== '.aac') this.flushFrames(3);
    if (this.elapsedMs >= this.maxDurationMs) this.finish();
  }

  interrupt() {
    this.flushFrames(0);
    this.isRecording = false;
  }

  finish() {
    if (!this.isPrepared) return;
    this.flushFrames(0);
    this.isRecording = this.isPrepared = false;
    this.listener?.({ isFinished: true, hasError: false });
  }

  private flushFrames(retainedLength: number) {
    const bytes = Buffer.concat(this.pendingFrames);
    const length = Math.max(0, bytes.length - retainedLength);
    if (length > 0) void phone.files.appendFile(this.path, bytes.subarray(0, length));
    this.pendingFrames = [bytes.subarray(length)];
  }
}

export const AudioModule = { AudioRecorder };

export async function setAudioModeAsync(audioMode: Record<string, unknown>) {
  phone.audioMode = audioMode;
  if (!audioMode.allowsRecording) phone.recorders.forEach((recorder) => recorder.finish());
}

export async function setIsAudioActiveAsync(isActive: boolean) {
  phone.isSessionActive = isActive;
  if (Platform.OS === 'android') phone.isAudioEnabled = isActive;
  if (isActive) return;
  phone.events.emit('sessionDeactivated');
  if (Platform.OS === 'ios') phone.recorders.forEach((recorder) => recorder.interrupt());
}

export async function getRecordingPermissionsAsync() {
  return { granted: phone.hasMicrophonePermission, canAskAgain: Platform.OS === 'android' };
}

export function requestRecordingPermissionsAsync() {
  phone.permissionRequestCount++;
  return getRecordingPermissionsAsync();
}

export async function requestNotificationPermissionsAsync() {
  if (Platform.OS !== 'android')
    throw new Error('requestNotificationPermissionsAsync is only available on Android');
  phone.permissionRequestCount++;
  return { granted: phone.hasNotificationPermission };
}
