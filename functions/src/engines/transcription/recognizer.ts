import type { TimeRange } from './audio/samples';

export interface Word extends TimeRange {
  text: string;
}

export interface Recognition {
  /** Times are relative to the first sample. */
  words: Word[];
  /** Mean natural-log probability per token; null for a model that needs no confidence checks. */
  confidence: number | null;
}

export type Recognizer = (samples: Float32Array, language: string | null) => Promise<Recognition>;
