import { compareSounds, convertToSounds } from '@cuemark/domain/src/language/sounds';
import { isNameLikeWord } from '../../vocabulary/findSoundAlikes';
import { type DecodedToken, getMeanLogProbability, sumLogProbabilities } from '../beamSearch';
import type { DecodedWord, Tokenizer } from '../buildWords';
import type { Alternative } from './decodeBranches';
import { MIN_SIMILARITY, type Proposal } from './proposeTerms';

/** The audio can hardly separate a term from words this similar: "Fairbanks" from "fair banks". */
const NEAR_HOMOPHONE_SIMILARITY = 0.82;
/** Ordinary near-homophones stay unless they cost the decoder this many nats, as a meaningless phrase does. */
const MIN_ORDINARY_HOMOPHONE_COST = 2.5;
/** A name that the speaker spells, as in "M. A. I. N.", stays letters. */
const SPELLED_LETTERS_PATTERN = /(?:[ -][a-z]\b[.,]?){3}/i;

// The weights are from a logistic regression, scaled to nats of the log probability ratio.
/** Extra weight of the tokens after a term, since a term that was not spoken makes them improbable. */
const CONTINUATION_WEIGHT = 1.5;
/** Words that cost the decoder less than `CERTAIN_COST` were probably recognised correctly. */
const CERTAINTY_WEIGHT = 3.5;
const CERTAIN_COST = 1.2;
/** Unclear speech fits many terms. */
const CONFIDENCE_WEIGHT = 5.5;
const FIT_SIMILARITY_WEIGHT = 8;

export interface Replacement extends Alternative<Proposal> {
  replacedText: string;
  isHomophoneName: boolean;
  /** Ranks the alternatives of one proposal. */
  fit: number;
  /** The log odds that the term was spoken, without the bonus for its spelling. */
  score: number;
}

export function scoreAlternative(
  tokenizer: Tokenizer,
  transcript: DecodedToken[],
  decodedWords: DecodedWord[],
  alternative: Alternative<Proposal>,
): Replacement {
  const { branch, tokens, endIndex } = alternative;
  const { term, startIndex } = branch;
  const replacedTokens = transcript.slice(startIndex, endIndex);
  const continuationTokens = tokens.slice(term.tokens.length);
  const [replacedText = '', greedyText = ''] = [replacedTokens, continuationTokens].map((range) =>
    tokenizer.decode(
      range.slice(0, -1).map(({ token }) => token),
      false,
      false,
    ),
  );
  const similarity = compareSounds(
    convertToSounds(replacedText.split(' ')),
    convertToSounds(`${term.soundsLike ?? term.spelling}${greedyText}`.split(' ')),
    MIN_SIMILARITY,
  );
  const words = decodedWords.map(({ word }) => word);
  // A "sounds like" is the user's statement that such words are the term.
  const isNameLike =
    term.soundsLike !== null ||
    decodedWords.some(
      ({ tokenIndex }, index) =>
        tokenIndex >= startIndex && tokenIndex < endIndex - 1 && isNameLikeWord(words, index),
    );
  const replacedCost = -sumLogProbabilities(replacedTokens);

  const isNearHomophone = similarity > NEAR_HOMOPHONE_SIMILARITY;
  const isProtected =
    similarity === 0 ||
    SPELLED_LETTERS_PATTERN.test(replacedText) ||
    (isNearHomophone && !isNameLike && replacedCost < MIN_ORDINARY_HOMOPHONE_COST);
  const logRatio = sumLogProbabilities(tokens) + replacedCost;
  const score =
    logRatio +
    CONTINUATION_WEIGHT * sumLogProbabilities(continuationTokens) +
    CONFIDENCE_WEIGHT * getMeanLogProbability(transcript) -
    (isNearHomophone ? 0 : CERTAINTY_WEIGHT * Math.max(0, CERTAIN_COST - replacedCost));
  return {
    ...alternative,
    replacedText,
    isHomophoneName: isNameLike && similarity === 1,
    fit: logRatio + FIT_SIMILARITY_WEIGHT * similarity,
    score: isProtected ? -Infinity : score,
  };
}
