import type { Term } from '@cuemark/domain';
import { sumValues } from '@cuemark/domain/src/common/arithmetic';
import { foldText } from '@cuemark/domain/src/language/folding';
import { memoizeByText } from '@cuemark/domain/src/language/memoizeByText';
import { isCommonWord, listPronunciations, listStems } from '../../vocabulary/findSoundAlikes';
import { type IndexRange, replaceRanges } from '../../vocabulary/indexRanges';
import type { DecodedToken, Decoding } from '../beamSearch';
import { buildWords, type Tokenizer } from '../buildWords';
import type { EncodeSamples } from '../model';
import { decodeBranches } from './decodeBranches';
import { type EncodedTerm, proposeTerms } from './proposeTerms';
import { type Replacement, scoreAlternative } from './scoreAlternative';
import { createSpellingCostEstimator, getMaxSpellingCost } from './spellingCost';

/** In nats: the evidence that each uncommon word of a term needs. */
const NAME_MARGIN = 2.7;
const COMMON_WORD_BONUS = 2;
/** Only the vocabulary can decide between "John" and "Jon". */
const MIN_HOMOPHONE_BONUS = 5.5;
const MIN_SOUNDS_LIKE_BONUS = 8;

interface Splice extends IndexRange {
  tokens: DecodedToken[];
  score: number;
}

/** The model rarely writes accents or a whole name in capitals. */
const simplifySpelling = (spelling: string) =>
  spelling.replace(/[\p{L}\p{M}]+/gu, (word) => {
    if (/^[A-Z]{2,4}$/.test(word)) return word;
    const foldedWord = foldText(word);
    return /\p{Lu}/u.test(word) ? foldedWord.replace(/^./, (initial) => initial.toUpperCase()) : foldedWord;
  });

const listWordKeys = memoizeByText((text) => listStems(foldText(text)));

/** The second pass: replaces words of a transcript by the terms that explain their audio better. */
export function createTermRescorer(tokenizer: Tokenizer, encodeSamples: EncodeSamples) {
  const encodeExactText = (text: string) => tokenizer.encode(text, false, true);
  const encodeText = memoizeByText((text) => encodeExactText(simplifySpelling(text)));
  const estimateSpellingCost = createSpellingCostEstimator(encodeSamples, encodeText);
  const continuesWord = (token: number) => /^[\p{L}\p{N}]/u.test(tokenizer.vocabById[token] ?? '');

  function encodeTerms(vocabulary: readonly Term[]): EncodedTerm[] {
    const pronunciations = vocabulary
      .flatMap(listPronunciations)
      .filter(({ spokenText }) => encodeText(spokenText).length > 0);
    return pronunciations.map((pronunciation) => {
      const tokens = encodeText(pronunciation.spokenText);
      const firstTokenLength = tokenizer.vocabById[tokens[0]!]!.length - '▁'.length;
      return { ...pronunciation, tokens, firstTokenLength };
    });
  }

  /** Adds a bonus for each word that `replacement` inserts. A result of 0 or less rejects it. */
  async function computeFinalScore(replacement: Replacement): Promise<number> {
    const { branch, replacedText, isHomophoneName, score } = replacement;
    const { spokenText, soundsLike } = branch.term;
    const homophoneBonus = soundsLike === null ? MIN_HOMOPHONE_BONUS : MIN_SOUNDS_LIKE_BONUS;
    // A word that `replacedText` has, even as a prefix of "Marcus" or of a plural, costs the same on both sides.
    const newWords = listStems(spokenText).filter(
      (word) => !listWordKeys(replacedText).some((key) => key.startsWith(foldText(word))),
    );
    const names = isCommonWord(spokenText) ? newWords : newWords.filter((word) => !isCommonWord(word));
    const addBonus = (spellingCosts: number[]) =>
      score +
      Math.max(
        isHomophoneName ? homophoneBonus : 0,
        sumValues(spellingCosts) -
          NAME_MARGIN * names.length +
          COMMON_WORD_BONUS * (newWords.length - names.length),
      );
    // The upper bound rejects most replacements without running the model.
    if (addBonus(names.map((name) => getMaxSpellingCost(encodeText(name).length))) <= 0) return 0;
    return addBonus(await Promise.all(names.map(estimateSpellingCost)));
  }

  async function applyTerms(decoding: Decoding, terms: EncodedTerm[]): Promise<DecodedToken[]> {
    const transcript = decoding.tokens;
    if (terms.length === 0) return transcript;
    const words = buildWords(tokenizer, transcript);
    const listedKeys = new Set(terms.map(({ spelling }) => listWordKeys(spelling).join(' ')));
    const removesTerm = ({ branch, replacedText }: Replacement) =>
      listWordKeys(replacedText).some(
        (key) => listedKeys.has(key) && !listWordKeys(branch.term.spelling).includes(key),
      );
    const replacements = (
      await decodeBranches(decoding, proposeTerms(transcript, words, terms), continuesWord)
    )
      .map((alternative) => scoreAlternative(tokenizer, transcript, words, alternative))
      .sort((left, right) => right.fit - left.fit)
      .filter(({ branch }, index, ranking) => ranking.findIndex((other) => other.branch === branch) === index)
      .filter((replacement) => !removesTerm(replacement));

    const splices: Splice[] = [];
    for (const replacement of replacements) {
      const score = await computeFinalScore(replacement);
      if (score <= 0) continue;
      const { branch, tokens, endIndex } = replacement;
      // The tokens of `spelling` take the times of those of `spokenText`.
      const spellingTokens = encodeExactText(branch.term.spelling).map((token, index, { length }) => ({
        ...tokens[Math.floor((index * branch.tokens.length) / length)]!,
        token,
      }));
      splices.push({
        startIndex: branch.startIndex,
        endIndex: endIndex - 1,
        tokens: [...spellingTokens, ...tokens.slice(branch.tokens.length, -1)],
        score,
      });
    }
    splices.sort((left, right) => right.score - left.score);
    return replaceRanges(transcript, splices, ({ tokens }) => tokens);
  }

  return { encodeTerms, applyTerms };
}
