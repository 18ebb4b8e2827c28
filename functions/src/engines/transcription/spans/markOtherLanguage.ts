import { sumBy } from '@cuemark/domain';
import { getQuantile } from '../audio/levels';
import { getEnclosingRange } from '../audio/samples';
import type { Phrase } from './spanCheckpoint';
import { splitWhere } from './splitWords';

export const OTHER_LANGUAGE_TEXT = '[Another language]';

/** Noise lowers every confidence, and that of unclear words about twice as much as that of the clearest. */
const NOISE_FACTOR = 2;
const MIN_CONFIDENCE_DROP = 0.42;
const CLEAREST_QUANTILE = 0.9;
/** A range continues through phrases this far above the limit. */
const HYSTERESIS = 0.1;
/** A word's evidence is its distance below the limit. The cap keeps a short laugh from being enough. */
const MAX_WORD_EVIDENCE = 0.2;
const MIN_RANGE_EVIDENCE = 1.8;
const MAX_PAUSE_MS = 5000;

const getConfidence = ({ confidence }: Phrase) => confidence ?? 0;

const listWordConfidences = (phrases: Phrase[]) =>
  Float32Array.from(phrases.flatMap((phrase) => phrase.words.map(() => getConfidence(phrase))));

/** Its low confidence makes the segment `isDoubtful`, which keeps it out of every output. */
function createMarker(phrases: Phrase[]): Phrase {
  return {
    ...phrases.reduce((longest, phrase) => (phrase.words.length > longest.words.length ? phrase : longest)),
    words: [{ ...getEnclosingRange(phrases.flatMap(({ words }) => words)), text: OTHER_LANGUAGE_TEXT }],
    confidence: -Infinity,
  };
}

export const isOtherLanguage = ({ words }: Phrase) => words[0]!.text === OTHER_LANGUAGE_TEXT;

/** Replaces each range in which the model invented words, with a confidence below `maxConfidence`, by one marker. */
export function markOtherLanguage(
  phrases: Phrase[],
  maxConfidence: number,
  minClearConfidence: number,
): Phrase[] {
  const confidences = listWordConfidences(phrases);
  const limit = Math.min(
    maxConfidence,
    NOISE_FACTOR * getQuantile(confidences, CLEAREST_QUANTILE) - MIN_CONFIDENCE_DROP,
  );
  const isCandidate = (phrase: Phrase) => getConfidence(phrase) < limit + HYSTERESIS;
  const markedPhrases = splitWhere(
    phrases,
    (previous, next) =>
      ![previous, next].every(isCandidate) ||
      previous.channel !== next.channel ||
      next.words[0]!.startMs - previous.words.at(-1)!.endMs > MAX_PAUSE_MS,
  ).flatMap((range) => {
    const evidence = sumBy(
      range,
      (phrase) => phrase.words.length * Math.min(MAX_WORD_EVIDENCE, limit - getConfidence(phrase)),
    );
    return evidence >= MIN_RANGE_EVIDENCE ? createMarker(range) : range;
  });
  // Where most of the other words are uncertain too, noise is the likelier cause.
  const otherConfidences = listWordConfidences(markedPhrases.filter((phrase) => !isOtherLanguage(phrase)));
  return getQuantile(otherConfidences, 0.5) < minClearConfidence ? phrases : markedPhrases;
}
