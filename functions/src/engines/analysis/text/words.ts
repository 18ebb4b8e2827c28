import { countOccurrences, getWordStem, isFunctionWord, removeClitic, splitWords } from '@cuemark/domain';
import { CONVERSATION_WORDS } from './lexicon';

export function isContentWord(word: string): boolean {
  return !isFunctionWord(word) && !CONVERSATION_WORDS.has(removeClitic(word));
}

/** Stems of the content words in `text`. */
export function extractStems(text: string): Set<string> {
  return new Set(splitWords(text).filter(isContentWord).map(removeClitic).map(getWordStem));
}

/** The number of `sentences` that contain each stem. */
export function countStems(sentences: { stems: ReadonlySet<string> }[]): Map<string, number> {
  return countOccurrences(sentences.flatMap(({ stems }) => [...stems]));
}

export function countSharedStems(left: ReadonlySet<string>, right: ReadonlySet<string>): number {
  let sharedCount = 0;
  for (const stem of left) if (right.has(stem)) sharedCount++;
  return sharedCount;
}

/** Cosine similarity of two stem sets, from 0 to 1. */
export function computeStemSimilarity(left: ReadonlySet<string>, right: ReadonlySet<string>): number {
  return countSharedStems(left, right) / Math.sqrt(left.size * right.size || 1);
}

const DUPLICATE_STEM_SHARE = 0.85;

/** Removes each item whose content words another item has too; the fuller item remains. */
export function removeDuplicates<Item extends { text: string }>(items: Item[]): Item[] {
  const entries = items.map((item, index) => ({ item, index, stems: extractStems(item.text) }));
  return entries.flatMap(({ item, index, stems }) => {
    const minSharedCount = Math.max(2, DUPLICATE_STEM_SHARE * stems.size);
    const isDuplicate = entries
      .filter((other) => (other.stems.size - stems.size || index - other.index) > 0)
      .some(
        (other) => other.item.text === item.text || countSharedStems(stems, other.stems) >= minSharedCount,
      );
    return isDuplicate ? [] : [item];
  });
}
