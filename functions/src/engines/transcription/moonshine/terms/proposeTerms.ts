import { compareSounds } from '@cuemark/domain/src/language/sounds';
import { isSentenceStart, listWindows, type Pronunciation } from '../../vocabulary/findSoundAlikes';
import { type DecodedToken, getMeanLogProbability, sumLogProbabilities } from '../beamSearch';
import type { DecodedWord } from '../buildWords';
import type { Branch } from './decodeBranches';

/** Bounds the decoding time of an utterance, whatever the size of the vocabulary. */
const MAX_PROPOSAL_COUNT = 24;
const MIN_FIRST_LOG_PROBABILITY = -13;
/** Low, because a first pass can write "Okonkwo" as "I can't boil", and rescoring rejects false matches. */
export const MIN_SIMILARITY = 0.2;

/** A logistic regression that predicts acceptance, scaled to nats of the first token's log probability. */
const WEIGHTS = {
  similarity: 19,
  tokenCount: 2.4,
  firstTokenLength: 2.1,
  nameLike: 1.6,
  logCost: 4,
  confidence: 13,
  sentenceStart: -2.2,
};
const MAX_WEIGHTED_TOKEN_COUNT = 4;
const MAX_WEIGHTED_TOKEN_LENGTH = 3;
const MIN_WINDOW_COST = 0.1;
const MIN_PRIORITY = 11;
/** The log probabilities of the other tokens may lower a priority to this. */
const PRUNING_PRIORITY = 2;

export interface EncodedTerm extends Pronunciation {
  /** Of `spokenText`. */
  tokens: number[];
  /** In letters. */
  firstTokenLength: number;
}

export interface Proposal extends Branch {
  term: EncodedTerm;
  priority: number;
}

/** Selects, without running the model, the terms to decode and the words at which they start. */
export function proposeTerms(
  transcript: DecodedToken[],
  decodedWords: DecodedWord[],
  terms: EncodedTerm[],
): Proposal[] {
  const confidence = getMeanLogProbability(transcript);
  const proposals: Proposal[] = [];
  const words = decodedWords.map(({ word }) => word);
  listWindows(words).forEach((windows, wordIndex) => {
    const startIndex = decodedWords[wordIndex]!.tokenIndex;
    const windowPriorities = windows.map(({ endIndex, isNameLike }) => {
      const nextTokenIndex = decodedWords[endIndex]?.tokenIndex ?? transcript.length;
      const cost = MIN_WINDOW_COST - sumLogProbabilities(transcript.slice(startIndex, nextTokenIndex + 1));
      return (
        WEIGHTS.nameLike * Number(isNameLike) +
        WEIGHTS.logCost * Math.log(cost) +
        WEIGHTS.confidence * confidence +
        WEIGHTS.sentenceStart * Number(isSentenceStart(words, wordIndex))
      );
    });
    const maxWindowPriority = Math.max(...windowPriorities);
    for (const term of terms) {
      const { tokens, firstTokenLength, sounds } = term;
      const firstLogProbability = transcript[startIndex]!.getLogProbability(tokens[0]!);
      if (firstLogProbability < MIN_FIRST_LOG_PROBABILITY) continue;
      const termPriority =
        firstLogProbability +
        WEIGHTS.tokenCount * Math.min(tokens.length, MAX_WEIGHTED_TOKEN_COUNT) +
        WEIGHTS.firstTokenLength * Math.min(firstTokenLength, MAX_WEIGHTED_TOKEN_LENGTH);
      let minSimilarity = Math.max(
        MIN_SIMILARITY,
        (MIN_PRIORITY - termPriority - maxWindowPriority) / WEIGHTS.similarity,
      );
      // The most similar window gives the priority.
      let priority = -Infinity;
      windows.forEach((window, index) => {
        const similarity = compareSounds(window.sounds, sounds, minSimilarity);
        if (similarity <= minSimilarity) return;
        minSimilarity = similarity;
        priority = termPriority + windowPriorities[index]! + WEIGHTS.similarity * similarity;
      });
      const minLogProbability = firstLogProbability + PRUNING_PRIORITY - priority;
      if (priority > MIN_PRIORITY) proposals.push({ term, tokens, startIndex, priority, minLogProbability });
    }
  });
  return proposals.sort((left, right) => right.priority - left.priority).slice(0, MAX_PROPOSAL_COUNT);
}
