import type { Term } from '@cuemark/domain';
import { foldText } from '@cuemark/domain/src/language/folding';
import { memoizeByText } from '@cuemark/domain/src/language/memoizeByText';
import { compareSounds, convertToSounds, type Sounds } from '@cuemark/domain/src/language/sounds';
import { loadDictionary } from '../../common/englishDictionary';
import type { Word } from '../recognizer';
import { hasOverlap, type IndexRange } from './indexRanges';

/** The SCOWL level up to which a recogniser needs no help with a word. */
const MAX_COMMON_LEVEL = 35;
/** A name is misheard as at most this many words. */
const MAX_WINDOW_WORD_COUNT = 4;
/** A shorter spelling, such as "Li", resembles too much speech. */
const MIN_SOUND_WEIGHT = 2;
const AFFIXES_PATTERN = /^(\p{P}*)(.*?)((?:['’]s)?\p{P}*)$/su;

/** Consecutive words. */
interface WordWindow extends IndexRange {
  sounds: Sounds;
  /** `isNameLikeWord` holds for one of them. */
  isNameLike: boolean;
}

/** Words that sound like a term, or like one word of it. */
export interface SoundAlike extends WordWindow {
  spelling: string;
  similarity: number;
  /** `Sounds.totalWeight` of the spelling: a longer match is less likely to be chance. */
  soundWeight: number;
}

export interface Pronunciation {
  spelling: string;
  /** The source of `sounds`, unless that is `spelling`. */
  soundsLike: string | null;
  sounds: Sounds;
  /** What a recogniser would write on hearing the term: `soundsLike`, unless that is null or ordinary words. */
  spokenText: string;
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
    (part) => part.length <= 2 || (loadDictionary().get(part) ?? Infinity) <= MAX_COMMON_LEVEL,
  );
}

export const isSentenceStart = (words: readonly Word[], index: number) =>
  index === 0 || /[.?!]$/.test(words[index - 1]!.text);

export const isCapitalizedInSentence = (words: readonly Word[], index: number) =>
  /^\p{Lu}\p{L}/u.test(words[index]!.text) && !isSentenceStart(words, index);

export const isNameLikeWord = (words: readonly Word[], index: number) =>
  !isCommonWord(words[index]!.text) || isCapitalizedInSentence(words, index);

export const listStems = (text: string) => (text.match(/\S+/g) ?? []).map((word) => splitAffixes(word).stem);

const getTermSounds = memoizeByText((text) => convertToSounds(text.split(/\s+/)));

/** A term is also spoken in part, as a first name is. One that has only common words gives no spelling. */
const listSpellings = memoizeByText((text) => {
  const uncommonWords = listStems(text).filter((word) => !isCommonWord(word));
  return uncommonWords.length === 0 ? [] : [...new Set([splitAffixes(text).stem, ...uncommonWords])];
});

const createPronunciation = (spelling: string, soundsLike: string | null): Pronunciation => ({
  spelling,
  soundsLike,
  sounds: getTermSounds(soundsLike ?? spelling),
  spokenText: soundsLike === null || isCommonWord(soundsLike) ? spelling : soundsLike,
});

export function listPronunciations({ text, soundsLike }: Term): Pronunciation[] {
  return [
    ...listSpellings(text).map((spelling) => createPronunciation(spelling, null)),
    ...(soundsLike ? [createPronunciation(text, soundsLike)] : []),
  ].filter(({ sounds }) => sounds.totalWeight >= MIN_SOUND_WEIGHT);
}

/** For each word, the windows that start at it. */
export function listWindows(words: readonly Word[]): WordWindow[][] {
  const stems = words.map(({ text }) => splitAffixes(text).stem);
  const nameFlags = words.map((_, index) => isNameLikeWord(words, index));
  return words.map((_, startIndex) =>
    Array.from({ length: Math.min(MAX_WINDOW_WORD_COUNT, words.length - startIndex) }, (__, offset) => {
      const endIndex = startIndex + offset + 1;
      return {
        startIndex,
        endIndex,
        sounds: convertToSounds(stems.slice(startIndex, endIndex)),
        isNameLike: nameFlags.slice(startIndex, endIndex).includes(true),
      };
    }),
  );
}

/** Most similar first. Matches of different spellings can overlap. */
export function findSoundAlikes(
  words: readonly Word[],
  vocabulary: readonly Term[],
  minSimilarity: number,
): SoundAlike[] {
  const pronunciations = vocabulary.flatMap(listPronunciations);
  if (pronunciations.length === 0) return [];
  const candidates: SoundAlike[] = [];
  for (const window of listWindows(words).flat()) {
    for (const { spelling, sounds } of pronunciations) {
      const similarity = compareSounds(window.sounds, sounds, minSimilarity);
      if (similarity > 0)
        candidates.push({ ...window, spelling, similarity, soundWeight: sounds.totalWeight });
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
