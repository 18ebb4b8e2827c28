import type { CaptureFormat } from '@cuemark/domain';
import { adtsCodec } from '../src/recording/adtsCodec';
import type { AudioCapture, CaptureSegment, FileStore, SystemPermission } from '../src/types';
import { CaptureFile } from './CaptureFile';

/** `call` interrupts capture as on iOS; `silent` reports digital silence on the level meter; `headset` adds an input. */
type FakeMicrophoneMode = 'working' | 'denied' | 'call' | 'silent' | 'headset';

const FRAME_INTERVAL_MS = 100;
const INPUTS = [
  { id: 'built-in', name: 'Built-in microphone', isBuiltIn: true },
  { id: 'headset', name: 'Wireless earbuds', isBuiltIn: false },
];

/** Streams the ADTS file at `sourceUrl` in real time and in a loop, as a phone's recorder would write it. */
export class FakeAudioCapture implements AudioCapture {
  readonly formats = ['adts'] as const;
  private source: Uint8Array | null = null;

  constructor(
    readonly files: FileStore,
    private readonly sourceUrl: string,
    private readonly getMode: () => FakeMicrophoneMode = () => 'working',
  ) {}

  /** Call early to record offline later. */
  async loadSource(): Promise<Uint8Array> {
    if (this.source) return this.source;
    const response = await fetch(this.sourceUrl);
    const source = new Uint8Array(await response.arrayBuffer());
    const { byteLength } = adtsCodec.measureFrames(source, Infinity);
    if (byteLength === 0) throw new Error(`${this.sourceUrl} (status ${response.status}) has no ADTS frames`);
    this.source = source.subarray(0, byteLength);
    return this.source;
  }

  async getPermission(): Promise<SystemPermission> {
    return this.getMode() === 'denied' ? 'denied' : 'granted';
  }

  requestPermission(): Promise<SystemPermission> {
    return this.getPermission();
  }

  async prepareSegment(_format: CaptureFormat, onFinish: () => void): Promise<CaptureSegment> {
    if (this.getMode() === 'call') throw new Error('The audio session is unavailable in mode "call"');
    const source = await this.loadSource();
    const file = new CaptureFile(this.files, 'aac');
    let state: ReturnType<CaptureSegment['getState']> = 'recording';
    let timer: ReturnType<typeof setInterval> | undefined;
    let sourceOffset = 0;
    let writtenMs = 0;

    const writeFramesUntil = (targetMs: number) => {
      while (writtenMs < targetMs) {
        const remainder = source.subarray(sourceOffset);
        const { byteLength, durationMs } = adtsCodec.measureFrames(remainder, targetMs - writtenMs);
        file.writeBytes(remainder.subarray(0, byteLength));
        sourceOffset = (sourceOffset + byteLength) % source.length;
        writtenMs += durationMs;
      }
    };
    let advance: (() => void) | undefined;

    return {
      path: file.path,
      runsInBackground: true,
      inputs: {
        listInputs: () => INPUTS.filter(({ isBuiltIn }) => isBuiltIn || this.getMode() === 'headset'),
        selectInput: () => undefined,
      },
      start: (maxDurationMs) => {
        const startedAt = Date.now();
        advance = () => {
          if (state === 'recording' && this.getMode() === 'call') state = 'interrupted';
          if (state !== 'recording') return;
          writeFramesUntil(Math.min(Date.now() - startedAt, maxDurationMs));
          if (writtenMs < maxDurationMs) return;
          state = 'finished';
          onFinish();
        };
        timer = setInterval(advance, FRAME_INTERVAL_MS);
      },
      getState: () => state,
      // The frames are not decoded, so the level is a synthetic envelope.
      getLevelDb: () =>
        this.getMode() === 'silent'
          ? -Infinity
          : -32 + 22 * Math.sin(writtenMs / 130) * Math.sin(writtenMs / 470),
      stop: () => {
        clearInterval(timer);
        advance?.();
        return file.flushBuffer();
      },
    };
  }
}
