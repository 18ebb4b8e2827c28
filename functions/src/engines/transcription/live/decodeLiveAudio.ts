import { type CaptureFormat, CHUNK_DURATION_MS, CHUNK_FORMATS, PCM_BYTES_PER_SAMPLE } from '@cuemark/domain';
import { getDurationMs, SAMPLES_PER_MS, type TimeRange } from '../audio/samples';
import { AdtsDecoder } from './AdtsDecoder';

/** Consecutive chunks of a recording. */
export interface LiveAudio {
  /** Unique among the recordings of all users. */
  recordingKey: string;
  format: CaptureFormat;
  frames: Uint8Array;
  /** Time of the first frame in the recording. */
  startMs: number;
  /** No audio continues the last frame. */
  isFinal: boolean;
}

/** An AAC frame overlaps its predecessor. */
const PRE_ROLL_MS = 300;
const DECODER_IDLE_TIMEOUT_MS = 3 * CHUNK_DURATION_MS;
const MAX_IDLE_DECODER_COUNT = 24;

export function createLiveAudioDecoder(ffmpegPath: string) {
  const idleDecoders = new Map<string, { decoder: AdtsDecoder; timer: NodeJS.Timeout }>();

  function takeIdleDecoder(recordingKey: string): AdtsDecoder | undefined {
    const entry = idleDecoders.get(recordingKey);
    idleDecoders.delete(recordingKey);
    clearTimeout(entry?.timer);
    return entry?.decoder;
  }

  function releaseDecoder(recordingKey: string, decoder: AdtsDecoder): void {
    if (idleDecoders.has(recordingKey) || idleDecoders.size >= MAX_IDLE_DECODER_COUNT) return decoder.close();
    const timer = setTimeout(() => takeIdleDecoder(recordingKey)?.close(), DECODER_IDLE_TIMEOUT_MS).unref();
    idleDecoders.set(recordingKey, { decoder, timer });
  }

  async function decodeAdts(recordingKey: string, frames: Uint8Array): Promise<Uint8Array> {
    const decoder = takeIdleDecoder(recordingKey) ?? new AdtsDecoder(ffmpegPath);
    try {
      const pcmBytes = await decoder.decodeFrames(frames);
      releaseDecoder(recordingKey, decoder);
      return pcmBytes;
    } catch (error) {
      decoder.close();
      throw error;
    }
  }

  /** Returns 16 kHz mono samples of exactly the length of `range`. */
  return async (audio: LiveAudio, range: TimeRange): Promise<Float32Array> => {
    const offsetMs = Math.max(0, range.startMs - audio.startMs);
    const skipped = CHUNK_FORMATS[audio.format].measureFrames(
      audio.frames,
      Math.max(0, offsetMs - PRE_ROLL_MS),
    );
    const frames = audio.frames.subarray(skipped.byteLength);
    const pcmBytes = audio.format === 'wav' ? frames : await decodeAdts(audio.recordingKey, frames);
    const start = Math.round((offsetMs - skipped.durationMs) * SAMPLES_PER_MS) * PCM_BYTES_PER_SAMPLE;
    const pcm = new Int16Array(getDurationMs(range) * SAMPLES_PER_MS);
    new Uint8Array(pcm.buffer).set(pcmBytes.subarray(start, start + pcm.byteLength));
    const samples = new Float32Array(pcm.length);
    for (let index = 0; index < pcm.length; index++) samples[index] = pcm[index]! / 32_768;
    return samples;
  };
}
