import { createRequire } from 'node:module';

interface Stream {
  acceptWaveform(waveform: { samples: Float32Array; sampleRate: number }): void;
}

export interface SherpaResult {
  text: string;
  tokens: string[];
  /** Start of each token in seconds; empty for a model without token times. */
  timestamps: number[];
}

export interface SherpaRecognizer {
  createStream(): Stream;
  decode(stream: Stream): void;
  getResult(stream: Stream): SherpaResult;
  setConfig(configuration: object): void;
}

/** The part of sherpa-onnx-node that the engine uses; the package ships no type declarations. */
export interface SherpaOnnx {
  OfflineRecognizer: new (configuration: object) => SherpaRecognizer;
  SpeakerEmbeddingExtractor: new (configuration: object) => {
    createStream(): Stream & { inputFinished(): void };
    compute(stream: Stream): Float32Array;
  };
}

export function loadSherpaOnnx(): SherpaOnnx {
  return createRequire(__filename)('sherpa-onnx-node') as SherpaOnnx;
}
