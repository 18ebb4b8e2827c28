import { sumValues } from '@cuemark/domain/src/common/arithmetic';
import type { SpeechModelKind } from '../recognizer';
import { TranscriptionError } from '../transcriptionError';
import { isOtherLanguage, markOtherLanguage } from './markOtherLanguage';
import type { Phrase } from './spanCheckpoint';

interface ConfidenceLimits {
  /** Below this mean, the recording is in a language that the model lacks. */
  recording: number;
  /** Below this, the decoder was guessing at a cough, a laugh or music. */
  utterance: number;
  /** Below this mean, a segment stays in the transcript but is marked `isDoubtful`. */
  segment: number;
}

const NO_LIMITS: ConfidenceLimits = { recording: -Infinity, utterance: -Infinity, segment: -Infinity };
export const CONFIDENCE_LIMITS: Record<SpeechModelKind, ConfidenceLimits> = {
  // English meetings and calls average -0.1 to -0.45; other languages forced into English -0.6 to -1.3.
  moonshine: { recording: -0.62, utterance: -1.1, segment: -0.4 },
  // Not fitted to trained weights, so low enough to keep unclear speech: probabilities of 0.37 and 0.17.
  transducer: { recording: -1, utterance: -1.8, segment: -1 },
  senseVoice: NO_LIMITS,
  whisper: NO_LIMITS,
};
/** A few uncertain words prove little, so the mean starts from this many words of typical English. */
const PRIOR_WORD_COUNT = 5;
const PRIOR_CONFIDENCE = -0.2;

function getMeanConfidence(phrases: Phrase[]): number {
  const confidences = phrases.flatMap(({ words, confidence }) =>
    confidence === null ? [] : words.map(() => confidence),
  );
  return (
    (sumValues(confidences) + PRIOR_WORD_COUNT * PRIOR_CONFIDENCE) / (confidences.length + PRIOR_WORD_COUNT)
  );
}

/** Drops guessed phrases and marks another language. Throws if the model lacks the only language, or if nothing remains. */
export function selectSpeech(phrases: Phrase[], modelKind: SpeechModelKind): Phrase[] {
  const limits = CONFIDENCE_LIMITS[modelKind];
  const markedPhrases = markOtherLanguage(phrases, limits.recording, limits.segment);
  const meanConfidence = getMeanConfidence(markedPhrases.filter((phrase) => !isOtherLanguage(phrase)));
  if (meanConfidence < limits.recording) {
    throw new TranscriptionError(
      'unsupported_language',
      `The speech is in another language, or is too unclear to transcribe (confidence ${meanConfidence.toFixed(2)} is below ${limits.recording})`,
    );
  }
  const speech = markedPhrases.filter(
    (phrase) => isOtherLanguage(phrase) || (phrase.confidence ?? 0) >= limits.utterance,
  );
  if (speech.length === 0) throw new TranscriptionError('no_speech', 'No speech found');
  return speech;
}
