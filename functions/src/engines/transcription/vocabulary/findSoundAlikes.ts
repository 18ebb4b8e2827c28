import type { Term } from '@cuemark/domain';
import { foldText } from '@cuemark/domain/src/language/folding';
import { memoizeByText } from '@cuemark/domain/src/language/memoizeByText';
import { compareSounds, convertToSounds, type Sounds } from '@cuemark/domain/src/language/sounds';
import { FREQUENCY_LEVEL_BY_WORD } from '../../common/englishDictionary';
import type { Word } from '../recognizer';

/** The SCOWL level up to which a recogniser needs no help with a word. */
const MAX_COMMON_LEVEL = 35;
/** A name is misheard as at most this many words. */
const MAX_WINDOW_WORD_COUNT = 4;
/** A shorter spelling, such as "Li", resembles too much speech. */
const MIN_SOUND_WEIGHT = 2;
const AFFIXES_PATTERN = /^(\p{P}*)(.*?)((?:['’]s)?\p{P}*)$/su;

/** Consecutive words that sound like a term, or like one word of it. */
export interface SoundAlike {
  spelling: string;
  startIndex: number;
  endIndex: number;
  similarity: number;
  /** `Sounds.totalWeight` of the spelling: a longer match is less likely to be chance. */
  soundWeight: number;
  /** The words include an uncommon one, or one that is capitalised within its sentence. */
  isNameLike: boolean;
}

/** Separates a word from its punctuation and possessive ending. */
export function splitAffixes(text: string) {
  const [, prefix = '', stem = '', suffix = ''] = AFFIXES_PATTERN.exec(text) ?? [];
  return { prefix, stem, suffix };
}

export function isCommonWord(text: string): boolean {
  const parts = foldText(text)
    .replace(/n't\b|'(?:s|d|m|ll|re|ve)\b/g, '')
    .split(/\P{L}+/u);
  return parts.every(
    (part) => part.length <= 2 || (FREQUENCY_LEVEL_BY_WORD.get(part) ?? Infinity) <= MAX_COMMON_LEVEL,
  );
}

export function isCapitalizedInSentence(words: readonly Word[], index: number): boolean {
  return index > 0 && /^\p{Lu}\p{L}/u.test(words[index]!.text) && !/[.?!]$/.test(words[index - 1]!.text);
}

const splitTerm = (text: string) => text.split(/\s+/);
const getTermSounds = memoizeByText((text) => convertToSounds(splitTerm(text)));

/** A term is also spoken in part, as a first name is. One that has only common words gives no spelling. */
const listSpellings = memoizeByText((text) => {
  const uncommonWords = splitTerm(text)
    .map((word) => splitAffixes(word).stem)
    .filter((word) => !isCommonWord(word));
  return uncommonWords.length === 0 ? [] : [...new Set([splitAffixes(text).stem, ...uncommonWords])];
});

export function listPronunciations({ text, soundsLike }: Term): { spelling: string; sounds: Sounds }[] {
  return [
    ...listSpellings(text).map((spelling) => ({ spelling, sounds: getTermSounds(spelling) })),
    ...(soundsLike ? [{ spelling: text, sounds: getTermSounds(soundsLike) }] : []),
  ].filter(({ sounds }) => sounds.totalWeight >= MIN_SOUND_WEIGHT);
}

export const hasOverlap = (left: SoundAlike, right: SoundAlike) =>
  left.startIndex < right.endIndex && right.startIndex < left.endIndex;

/** Most similar first. Matches of different spellings can overlap. */
export function findSoundAlikes(
  words: readonly Word[],
  vocabulary: readonly Term[],
  minSimilarity: number,
  canStartAt: (spelling: string, wordIndex: number) => boolean = () => true,
): SoundAlike[] {
  const pronunciations = vocabulary.flatMap(listPronunciations);
  if (pronunciations.length === 0) return [];
  const stems = words.map(({ text }) => splitAffixes(text).stem);
  const nameFlags = stems.map((stem, index) => !isCommonWord(stem) || isCapitalizedInSentence(words, index));
  const candidates: SoundAlike[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    const startingPronunciations = pronunciations.filter(({ spelling }) => canStartAt(spelling, startIndex));
    if (startingPronunciations.length === 0) continue;
    const maxEndIndex = Math.min(words.length, startIndex + MAX_WINDOW_WORD_COUNT);
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex++) {
      const windowSounds = convertToSounds(stems.slice(startIndex, endIndex));
      const isNameLike = nameFlags.slice(startIndex, endIndex).includes(true);
      for (const { spelling, sounds } of startingPronunciations) {
        const similarity = compareSounds(windowSounds, sounds, minSimilarity);
        if (similarity > 0)
          candidates.push({
            spelling,
            startIndex,
            endIndex,
            similarity,
            soundWeight: sounds.totalWeight,
            isNameLike,
          });
      }
    }
  }
  candidates.sort(
    (left, right) => right.similarity - left.similarity || right.soundWeight - left.soundWeight,
  );
  const matches: SoundAlike[] = [];
  for (const candidate of candidates)
    if (!matches.some((match) => match.spelling === candidate.spelling && hasOverlap(match, candidate)))
      matches.push(candidate);
  return matches;
}
