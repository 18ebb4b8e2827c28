import type { LanguageModelConfiguration } from '../languageModel';

/** A null path selects the built-in model. */
export type ModelCandidate = { name: string } & (
  | { role: 'speech' | 'speakers'; modelPath: string | null; ffmpegPath: string }
  | { role: 'writing'; configuration: LanguageModelConfiguration }
);

export interface Measurement {
  /** From 0 to 1; null for a speech model without English, which is only run. */
  accuracy: number | null;
  /** Seconds of speech per second of work. */
  realTimeFactor: number;
  /** Null for a model that another process runs. */
  peakMemoryBytes: number | null;
}

export type CheckResult = { measurement: Measurement } | { failure: string };
