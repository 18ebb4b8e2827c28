import { TranscriptionError } from '../transcriptionError';
import type { Phrase } from './spanCheckpoint';

/** English meetings and calls average -0.1 to -0.45; other languages forced into English -0.6 to -1.3. */
const MIN_ENGLISH_CONFIDENCE = -0.62;
/** A few uncertain words prove little, so the mean starts from this many words of typical English. */
const PRIOR_WORD_COUNT = 5;
const PRIOR_CONFIDENCE = -0.2;
/** Below this, the decoder was guessing at a cough, a laugh or music. */
const MIN_SPEECH_CONFIDENCE = -1.1;

function getMeanConfidence(phrases: Phrase[]): number {
  const confidences = phrases.flatMap(({ words, confidence }) =>
    confidence === null ? [] : words.map(() => confidence),
  );
  return (
    confidences.reduce((sum, confidence) => sum + confidence, PRIOR_WORD_COUNT * PRIOR_CONFIDENCE) /
    (confidences.length + PRIOR_WORD_COUNT)
  );
}

/** Drops guessed phrases. Throws if the English-only model heard another language, or if nothing remains. */
export function selectSpeech(phrases: Phrase[]): Phrase[] {
  const meanConfidence = getMeanConfidence(phrases);
  if (meanConfidence < MIN_ENGLISH_CONFIDENCE) {
    throw new TranscriptionError(
      'unsupported_language',
      `The speech is not English, or is too unclear to transcribe (confidence ${meanConfidence.toFixed(2)} is below ${MIN_ENGLISH_CONFIDENCE})`,
    );
  }
  const speech = phrases.filter(
    ({ confidence }) => confidence === null || confidence >= MIN_SPEECH_CONFIDENCE,
  );
  if (speech.length === 0) throw new TranscriptionError('no_speech', 'No speech found');
  return speech;
}
