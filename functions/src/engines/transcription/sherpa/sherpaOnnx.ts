import { createRequire } from 'node:module';
import { normalizeLevel, SAMPLE_RATE } from '../audio/samples';

const TARGET_RMS = 0.05;
const MAX_GAIN = 100;

interface Waveform {
  samples: Float32Array;
  sampleRate: number;
}

interface Stream {
  acceptWaveform(waveform: Waveform): void;
}

/** The arrays after `tokens` are parallel to it, or empty when the model does not report them. */
export interface SherpaResult {
  text: string;
  /** A leading or lone space starts a word. */
  tokens: string[];
  /** Seconds. */
  timestamps: number[];
  /** Seconds, possibly zero. */
  durations: number[];
  ys_log_probs: number[];
}

export interface SherpaRecognizer {
  createStream(): Stream & { setOption(key: string, value: string): void };
  /** Runs on libuv's thread pool. It rejects on an inference error, where `decode` aborts the process. */
  decodeAsync(stream: Stream): Promise<SherpaResult>;
}

/** The part of sherpa-onnx-node that the engine uses; the package ships no type declarations. */
export interface SherpaOnnx {
  OfflineRecognizer: { createAsync(configuration: object): Promise<SherpaRecognizer> };
  SpeakerEmbeddingExtractor: new (configuration: object) => {
    createStream(): Stream & { inputFinished(): void };
    isReady(stream: Stream): boolean;
    compute(stream: Stream): Float32Array;
  };
}

export function loadSherpaOnnx(): SherpaOnnx {
  return createRequire(__filename)('sherpa-onnx-node') as SherpaOnnx;
}

/** Normalises the level: the features of quiet audio fall below the floor of their logarithm. */
export function createWaveform(samples: Float32Array): Waveform {
  return { samples: normalizeLevel(samples, TARGET_RMS, MAX_GAIN), sampleRate: SAMPLE_RATE };
}
