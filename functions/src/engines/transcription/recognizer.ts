import type { Term } from '@cuemark/domain';
import type { TimeRange } from './audio/samples';

export const SPEECH_MODEL_KINDS = ['moonshine', 'transducer', 'senseVoice', 'whisper'] as const;
export type SpeechModelKind = (typeof SPEECH_MODEL_KINDS)[number];

export interface Word extends TimeRange {
  text: string;
  /** Mean natural-log probability of its tokens; absent for a term, and when the model reports none. */
  confidence?: number;
}

/** One utterance. It is sent to worker threads, so it holds only data. */
export interface RecognitionRequest {
  /** 16 kHz mono, at any level. */
  samples: Float32Array;
  /** ISO 639-1 code; null lets a multilingual model detect it. */
  language: string | null;
  vocabulary?: readonly Term[];
}

export interface Recognition {
  /** Times are relative to the first sample. */
  words: Word[];
  /** Mean natural-log probability per token; null when the model reports none. */
  confidence: number | null;
}

export type Recognizer = (request: RecognitionRequest) => Promise<Recognition>;
