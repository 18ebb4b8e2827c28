import { endsSentence } from '@cuemark/domain/src/language/sentences';
import { CholeskyDecomposition, inverse, Matrix } from 'ml-matrix';
import { getDurationMs, getEnclosingRange } from '../audio/samples';
import type { Phrase, SpeakerFeatureKind } from '../spans/spanCheckpoint';
import { CEPSTRUM_FRAME_MS, CEPSTRUM_SIZE } from './cepstra';
import { linkPhrases } from './linkPhrases';
import { addScaled, getDotProduct, normalizeLength } from './vectors';

/** A phrase's frames share its tone of voice, so its weight saturates at this many seconds. */
const MAX_WEIGHT = 3;
/** Shrinks the covariance of a short recording toward its diagonal. */
const PRIOR_FRAME_COUNT = 100;
/** A long recording's covariance is estimated from this many evenly sampled phrases. */
const MAX_COVARIANCE_PHRASE_COUNT = 300;
const MAX_SENTENCE_PAUSE_MS = 500;

export interface WeightedVector {
  vector: Float64Array;
  /** Effective seconds of speech. */
  weight: number;
}

/** A phrase as the clustering sees it. */
export interface Observation extends WeightedVector {
  /** From `linkPhrases`; empty with an embedding model, whose distances suffice. */
  links: number[];
  continuesSentence: boolean;
}

/** Scales each phrase's mean by the variation inside phrases, which comes from the words and not the speaker. */
function getWhitenedMeans(phraseFrames: Int8Array[]): Float64Array[] {
  const scatter = Array.from({ length: CEPSTRUM_SIZE }, () => new Float64Array(CEPSTRUM_SIZE));
  let frameCount = 1;
  const stride = Math.ceil(phraseFrames.length / MAX_COVARIANCE_PHRASE_COUNT);
  const means = phraseFrames.map((values, phraseIndex) => {
    const floatValues = new Float64Array(values);
    const frames = Array.from({ length: values.length / CEPSTRUM_SIZE }, (_, index) =>
      floatValues.subarray(index * CEPSTRUM_SIZE, (index + 1) * CEPSTRUM_SIZE),
    );
    const mean = new Float64Array(CEPSTRUM_SIZE);
    for (const frame of frames) addScaled(mean, frame, 1 / frames.length);
    if (phraseIndex % stride !== 0) return mean;
    for (const frame of frames) {
      addScaled(frame, mean, -1);
      scatter.forEach((row, order) => addScaled(row, frame, frame[order]!));
    }
    frameCount += frames.length;
    return mean;
  });
  scatter.forEach((row, order) => (row[order] = 1 + row[order]! * (1 + PRIOR_FRAME_COUNT / frameCount)));
  const covariance = new Matrix(scatter).div(frameCount + PRIOR_FRAME_COUNT);
  const rows = inverse(new CholeskyDecomposition(covariance).lowerTriangularMatrix)
    .to2DArray()
    .map((row) => Float64Array.from(row));
  return means.map((mean) => Float64Array.from(rows, (row) => getDotProduct(row, mean)));
}

export async function createObservations(
  phrases: Phrase[],
  features: Int8Array[],
  featureKind: SpeakerFeatureKind,
): Promise<Observation[]> {
  const hasFrames = featureKind === 'cepstra';
  const vectors = hasFrames
    ? getWhitenedMeans(features)
    : features.map((values) => normalizeLength(new Float64Array(values)));
  const links = hasFrames ? await linkPhrases(phrases, features) : [];

  return phrases.map(({ words }, index) => {
    const range = getEnclosingRange(words);
    const speechMs = hasFrames
      ? (features[index]!.length / CEPSTRUM_SIZE) * CEPSTRUM_FRAME_MS
      : getDurationMs(range);
    const seconds = Math.max(1, speechMs) / 1000;
    const previousWord = phrases[index - 1]?.words.at(-1);
    return {
      vector: vectors[index]!,
      weight: seconds / (1 + seconds / MAX_WEIGHT),
      links: links[index] ?? [],
      continuesSentence:
        previousWord !== undefined &&
        !endsSentence(previousWord.text, words[0]!.text) &&
        range.startMs - previousWord.endMs < MAX_SENTENCE_PAUSE_MS,
    };
  });
}
