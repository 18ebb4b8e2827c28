import type { TextRange } from '@cuemark/domain';
import type { Word } from './recognizer';

/** Chinese and Japanese characters and their full-width punctuation. Korean and Thai spaces carry meaning. */
const UNSPACED_CHARACTER = String.raw`[\p{sc=Han}\u3001-\u30ff\uff01-\uff9f]`;
const UNSPACED_START = new RegExp(`^${UNSPACED_CHARACTER}`, 'u');
const UNSPACED_END = new RegExp(`${UNSPACED_CHARACTER}$`, 'u');
const OPENING_MARK_END = /[\p{Ps}\p{Pi}]$/u;
/** A probability of 0.3. */
const MIN_WORD_CONFIDENCE = -1.2;

const wordSegmenter = new Intl.Segmenter('und', { granularity: 'word' });

const isUnspacedBoundary = (left: string, right: string) =>
  UNSPACED_END.test(left) || UNSPACED_START.test(right);

/** The words of `text`, each with its punctuation: divided at spaces, and by dictionary in Chinese and Japanese. */
export function findWords(text: string): { text: string; index: number }[] {
  const words: { text: string; index: number }[] = [];
  for (const { segment, index, isWordLike } of wordSegmenter.segment(text)) {
    if (segment.trim() === '') continue;
    const word = words.at(-1);
    const continuesWord =
      word !== undefined &&
      (isUnspacedBoundary(word.text, segment)
        ? OPENING_MARK_END.test(word.text) || !(isWordLike || OPENING_MARK_END.test(segment))
        : text[index - 1]!.trim() !== '');
    if (continuesWord) word.text += segment;
    else words.push({ text: segment, index });
  }
  return words;
}

/** The inverse of `findWords`. */
export function joinWords(words: { text: string }[]): string {
  return words
    .map(({ text }, index) =>
      index === 0 || isUnspacedBoundary(words[index - 1]!.text, text) ? text : ` ${text}`,
    )
    .join('');
}

/** The doubtful words in `joinWords(words)`, without their final punctuation. */
export function findDoubtfulRanges(words: Word[]): TextRange[] {
  const joinedText = joinWords(words);
  let endIndex = 0;
  return words.flatMap(({ text, confidence = 0 }) => {
    const index = joinedText.indexOf(text, endIndex);
    endIndex = index + text.length;
    const { length } = text.replace(/\p{P}+$/u, '');
    return confidence < MIN_WORD_CONFIDENCE && length > 0 ? [{ index, length }] : [];
  });
}
