import type { Phrase } from '../spans/spanCheckpoint';
import { normalizeWord } from '../spans/splitWords';

const NEIGHBOR_OFFSETS = [-2, -1, 0, 1, 2];

/**
 * Returns a function that lists the phrases, other than their neighbours, with which given phrases share
 * three consecutive words. Those may be replayed audio, such as a hold message, which matches only itself.
 */
export function createRepetitionFinder(phrases: Phrase[]) {
  const texts = phrases.flatMap(({ words }) => words.map(normalizeWord));
  let wordCount = 0;
  // Every trigram that touches a phrase counts, because a replay can be divided into other phrases.
  const trigramsByPhrase = phrases.map(({ words }) => {
    const context = texts.slice(Math.max(0, wordCount - 2), wordCount + words.length + 2);
    wordCount += words.length;
    return context.slice(2).map((_, index) => context.slice(index, index + 3).join(' '));
  });

  const indexesByTrigram = new Map<string, number[]>();
  trigramsByPhrase.forEach((trigrams, phraseIndex) => {
    for (const trigram of trigrams) {
      if (!indexesByTrigram.has(trigram)) indexesByTrigram.set(trigram, []);
      indexesByTrigram.get(trigram)!.push(phraseIndex);
    }
  });

  return (phraseIndexes: number[]): Set<number> => {
    const repetitions = new Set<number>();
    for (const trigram of new Set(phraseIndexes.flatMap((index) => trigramsByPhrase[index]!))) {
      for (const index of indexesByTrigram.get(trigram)!) repetitions.add(index);
    }
    for (const index of phraseIndexes)
      for (const offset of NEIGHBOR_OFFSETS) repetitions.delete(index + offset);
    return repetitions;
  };
}
