import {
  compareSounds,
  convertToSounds,
  foldText,
  FUNCTION_WORDS,
  locateWords,
  MAX_SEGMENT_TEXT_LENGTH,
  MAX_TERM_LENGTH,
  memoizeByRecord,
  type TranscriptSegment,
  type WordLocation,
} from '@cuemark/domain';
import { findHunks } from '@cuemark/domain/src/sync/hunks';

/** A longer change rewrites the sentence. */
const MAX_WORD_COUNT = 4;
const MIN_VARIANT_SIMILARITY = 0.8;
/** Short names that differ by one sound, such as Dan and Don, are usually different people. */
const MIN_VARIANT_SOUND_WEIGHT = 4;

/** Words that the user respelled. */
export interface Replacement {
  original: string;
  spelling: string;
}

interface Occurrence {
  startIndex: number;
  endIndex: number;
  spelling: string;
}

export interface LineFix {
  segment: TranscriptSegment;
  /** In `segment.text`, in order. */
  occurrences: Occurrence[];
  text: string;
}

const listTexts = (words: WordLocation[]) => words.map(({ text }) => text);
const sliceWords = (text: string, words: WordLocation[]) =>
  text.slice(words[0]?.startIndex ?? 0, words.at(-1)?.endIndex ?? 0);
const isContentWord = ({ text }: WordLocation) =>
  /\p{L}/u.test(text) && !FUNCTION_WORDS.has(foldText(text).replace(/n't$|'\w{1,2}$/, ''));
const isCapitalized = (word: WordLocation) => /^\p{Lu}/u.test(word.text) && isContentWord(word);

/** The respellings in an edit. Insertions, deletions, figures and grammar are particular to their line. */
export function findReplacements(originalText: string, editedText: string): Replacement[] {
  const [originalWords, editedWords] = [locateWords(originalText), locateWords(editedText)];
  const replacementByKey = new Map<string, Replacement>();
  let indexOffset = 0;
  for (const { start, end, tokens } of findHunks(listTexts(originalWords), listTexts(editedWords))) {
    const words = editedWords.slice(start + indexOffset, start + indexOffset + tokens.length);
    indexOffset += tokens.length - (end - start);
    const original = sliceWords(originalText, originalWords.slice(start, end));
    const spelling = sliceWords(editedText, words);
    const isRespelling =
      Math.max(end - start, words.length) <= MAX_WORD_COUNT &&
      [original, spelling].every(({ length }) => length > 1 && length <= MAX_TERM_LENGTH) &&
      words.some(isContentWord) &&
      (end - start > 1 || originalWords.slice(start, end).some(isContentWord));
    if (isRespelling) replacementByKey.set(foldText(original), { original, spelling });
  }
  return [...replacementByKey.values()];
}

/** Each run of up to `MAX_WORD_COUNT` words. Cached, because every keystroke scores them all. */
const listPhrases = memoizeByRecord((segment: TranscriptSegment) => {
  const allWords = locateWords(segment.text);
  return allWords.flatMap(({ startIndex }, wordIndex) =>
    allWords.slice(wordIndex, wordIndex + MAX_WORD_COUNT).map((_, lastIndex, nextWords) => {
      const words = nextWords.slice(0, lastIndex + 1);
      const text = sliceWords(segment.text, words);
      const canBeName = words.some(isCapitalized) && !/[,.?!]/.test(text);
      const sounds = canBeName ? convertToSounds(listTexts(words)) : null;
      return { startIndex, text, key: foldText(text), wordCount: words.length, sounds };
    }),
  );
});
type Phrase = ReturnType<typeof listPhrases>[number];

/** Returns a function that scores a phrase from 0 (another name) to above 1 (the same misspelling). */
function createScorer({ original, spelling }: Replacement) {
  const originalKey = foldText(original);
  const pronunciations = [original, spelling]
    .map((text) => convertToSounds(text.split(' ')))
    .filter(({ totalWeight }) => totalWeight >= MIN_VARIANT_SOUND_WEIGHT);
  return ({ text, key, wordCount, sounds }: Phrase) => {
    // "Will" as a name leaves "will" alone.
    if (key === originalKey && (/\p{Lu}/u.test(text) || !/\p{Lu}/u.test(original) || wordCount > 1)) return 2;
    if (!sounds) return 0;
    return Math.max(
      0,
      ...pronunciations.map((other) => compareSounds(sounds, other, MIN_VARIANT_SIMILARITY)),
    );
  };
}

/** The lines that have a replacement's original, or another misspelling of the same name. */
export function findLineFixes(
  segments: readonly TranscriptSegment[],
  replacements: readonly Replacement[],
): LineFix[] {
  const scorers = replacements.map((replacement) => ({
    ...replacement,
    scorePhrase: createScorer(replacement),
  }));
  return (scorers.length > 0 ? segments : []).flatMap((segment) => {
    const candidates: (Occurrence & { score: number })[] = [];
    for (const phrase of listPhrases(segment)) {
      const { startIndex, text } = phrase;
      for (const { spelling, scorePhrase } of scorers) {
        // A right spelling outranks every match that overlaps it.
        const score = text === spelling ? Infinity : scorePhrase(phrase);
        if (score > 0) candidates.push({ startIndex, endIndex: startIndex + text.length, spelling, score });
      }
    }
    const selected: typeof candidates = [];
    for (const candidate of candidates.sort((left, right) => right.score - left.score))
      if (
        selected.every(
          (other) => other.endIndex <= candidate.startIndex || candidate.endIndex <= other.startIndex,
        )
      )
        selected.push(candidate);
    const occurrences = selected
      .filter(({ score }) => score < Infinity)
      .sort((left, right) => left.startIndex - right.startIndex);
    const text = occurrences.reduceRight(
      (result, { startIndex, endIndex, spelling }) =>
        result.slice(0, startIndex) + spelling + result.slice(endIndex),
      segment.text,
    );
    return occurrences.length > 0 && text.length <= MAX_SEGMENT_TEXT_LENGTH
      ? [{ segment, occurrences, text }]
      : [];
  });
}
