import { endsSentence } from '@cuemark/domain/src/language/sentences';
import { getDurationMs, getEnclosingRange } from '../audio/samples';
import type { Phrase, SpeakerFeatureKind } from '../spans/spanCheckpoint';
import { CEPSTRUM_FRAME_MS } from './cepstra';
import { decodeFeatures } from './features';
import { decodeFrames, measureSpectralFlux } from './frames';
import { linkPhrases, type PhraseLinks } from './linkPhrases';
import { normalizeLength } from './vectors';
import { getWhitenedMeans } from './whitening';

/** A phrase's frames share its tone of voice, so its weight saturates at this many seconds. */
const MAX_WEIGHT = 3;
const MAX_SENTENCE_PAUSE_MS = 500;
const MIN_TURN_PAUSE_MS = 1000;

export interface WeightedVector {
  vector: Float64Array;
  /** Effective seconds of speech. */
  weight: number;
}

/** A phrase as the clustering sees it. It has no links with an embedding model, whose distances suffice. */
export interface Observation extends WeightedVector, PhraseLinks {
  /** From `measureSpectralFlux`; 0 with an embedding model. */
  spectralFlux: number;
  continuesSentence: boolean;
  /** The phrase is the first, or starts at least `MIN_TURN_PAUSE_MS` after the previous one. */
  followsPause: boolean;
}

function describePhrase(phrases: Phrase[], index: number, speechMs: number) {
  const seconds = Math.max(1, speechMs) / 1000;
  const firstWord = phrases[index]!.words[0]!;
  const previousWord = phrases[index - 1]?.words.at(-1);
  const pauseMs = firstWord.startMs - (previousWord?.endMs ?? -Infinity);
  return {
    weight: seconds / (1 + seconds / MAX_WEIGHT),
    continuesSentence: pauseMs < MAX_SENTENCE_PAUSE_MS && !endsSentence(previousWord!.text, firstWord.text),
    followsPause: pauseMs >= MIN_TURN_PAUSE_MS,
  };
}

export async function createObservations(
  phrases: Phrase[],
  featureKind: SpeakerFeatureKind,
): Promise<Observation[]> {
  if (featureKind === 'embedding') {
    return phrases.map(({ words, speakerFeatures }, index) => ({
      vector: normalizeLength(new Float64Array(decodeFeatures(speakerFeatures))),
      links: [],
      voicedLinks: [],
      spectralFlux: 0,
      ...describePhrase(phrases, index, getDurationMs(getEnclosingRange(words))),
    }));
  }
  const phraseFrames = decodeFrames(phrases);
  const descriptions = phraseFrames.map(({ voicings }, index) =>
    describePhrase(phrases, index, voicings.length * CEPSTRUM_FRAME_MS),
  );
  const links = await linkPhrases(phrases, phraseFrames);
  return getWhitenedMeans(phraseFrames, descriptions).map((vector, index) => ({
    vector,
    spectralFlux: measureSpectralFlux(phraseFrames[index]!),
    ...links[index]!,
    ...descriptions[index]!,
  }));
}
