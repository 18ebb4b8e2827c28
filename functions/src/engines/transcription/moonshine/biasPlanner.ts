import type { Term } from '@cuemark/domain';
import { foldText } from '@cuemark/domain/src/language/folding';
import { memoizeByText } from '@cuemark/domain/src/language/memoizeByText';
import type { Word } from '../recognizer';
import { findSoundAlikes, listPronunciations, type SoundAlike } from '../vocabulary/findSoundAlikes';
import type { Bias } from './beamSearch';
import type { DecodedWord, Tokenizer } from './buildWords';

const MAX_BIAS_COUNT = 24;
/** Low, because the decoder is the better judge: it heard "Nakamura" as "not covered". */
const MIN_SIMILARITY = 0.4;
/** In nats. A spoken name mostly costs the decoder under 8 more than its mishearing, and another one over 11. */
const BASE_BONUS = 9;
const SIMILARITY_BONUS = 3.5;
/** A name that displaces ordinary words is worse than a missed one. */
const ORDINARY_WORDS_FACTOR = 0.5;
/** The shorter a term is than this, the more ordinary speech resembles it. */
const FULL_BONUS_SOUND_WEIGHT = 5;
/** Words with these probabilities were probably heard right. */
const CERTAIN_WORD_CONFIDENCE = Math.log(0.8);
const CERTAIN_NAME_CONFIDENCE = Math.log(0.93);
const CERTAIN_WORDS_FACTOR = 0.4;

function computeBonus({ similarity, soundWeight, isNameLike }: SoundAlike, matchedWords: Word[]): number {
  const isHomophoneName = isNameLike && similarity === 1;
  const minConfidence = isNameLike ? CERTAIN_NAME_CONFIDENCE : CERTAIN_WORD_CONFIDENCE;
  const isCertain = matchedWords.every(({ confidence = 0 }) => confidence > minConfidence);
  return (
    (BASE_BONUS + SIMILARITY_BONUS * similarity) *
    (isNameLike ? 1 : ORDINARY_WORDS_FACTOR) *
    Math.min(1, soundWeight / FULL_BONUS_SOUND_WEIGHT) ** (isNameLike ? 1 : 2) *
    (isCertain && !isHomophoneName ? CERTAIN_WORDS_FACTOR : 1)
  );
}

/** The model rarely writes accents or a whole name in capitals. */
const simplifySpelling = (spelling: string) =>
  spelling.replace(/[\p{L}\p{M}]+/gu, (word) => {
    if (/^[A-Z]{2,4}$/.test(word)) return word;
    const foldedWord = foldText(word);
    return /\p{Lu}/u.test(word) ? foldedWord.replace(/^./, (initial) => initial.toUpperCase()) : foldedWord;
  });

export function createBiasPlanner(tokenizer: Tokenizer) {
  const encodeSpelling = memoizeByText((spelling) =>
    tokenizer.encode(simplifySpelling(spelling), false, true),
  );

  /** The tokens that the unbiased search must score for `createBiases`. */
  function listFirstTokens(vocabulary: readonly Term[]): number[] {
    return vocabulary.flatMap(listPronunciations).map(({ spelling }) => encodeSpelling(spelling)[0]!);
  }

  /** A bias for each term that the model could have started where `decodedWords` sound like it. */
  function createBiases(decodedWords: DecodedWord[], vocabulary: readonly Term[]): Bias[] {
    const getStartLogProbability = (spelling: string, wordIndex: number) =>
      decodedWords[wordIndex]!.firstToken.getLogProbability(encodeSpelling(spelling)[0]!);
    const words = decodedWords.map(({ word }) => word);
    return findSoundAlikes(
      words,
      vocabulary,
      MIN_SIMILARITY,
      (spelling, wordIndex) =>
        BASE_BONUS + SIMILARITY_BONUS + getStartLogProbability(spelling, wordIndex) > 0,
    )
      .flatMap((match) => {
        const { spelling, startIndex, endIndex } = match;
        const bonus = computeBonus(match, words.slice(startIndex, endIndex));
        const { attention } = decodedWords[startIndex]!.firstToken;
        return bonus + getStartLogProbability(spelling, startIndex) > 0
          ? { tokens: encodeSpelling(spelling), bonus, startIndex, endIndex, attention }
          : [];
      })
      .slice(0, MAX_BIAS_COUNT);
  }

  return { listFirstTokens, createBiases };
}
