import type { Phrase } from '../spans/spanCheckpoint';
import { normalizeWord } from '../spans/splitWords';

/**
 * Returns a function that lists the candidates, other than its neighbours, with which a phrase shares
 * three consecutive words. Those may be replayed audio, such as a hold message, which matches only itself.
 */
export function createRepetitionFinder(phrases: Phrase[], isCandidate: (phraseIndex: number) => boolean) {
  const texts = phrases.flatMap(({ words }) => words.map(normalizeWord));
  let wordCount = 0;
  // Every trigram that touches a phrase counts, because a replay can be divided into other phrases.
  const trigramsByPhrase = phrases.map(({ words }) => {
    const context = texts.slice(Math.max(0, wordCount - 2), wordCount + words.length + 2);
    wordCount += words.length;
    return context.slice(2).map((_, index) => context.slice(index, index + 3).join(' '));
  });

  const candidatesByTrigram = new Map<string, Set<number>>();
  trigramsByPhrase.forEach((trigrams, phraseIndex) => {
    if (!isCandidate(phraseIndex)) return;
    for (const trigram of trigrams)
      candidatesByTrigram.set(
        trigram,
        (candidatesByTrigram.get(trigram) ?? new Set<number>()).add(phraseIndex),
      );
  });

  return (phraseIndex: number): number[] =>
    trigramsByPhrase[phraseIndex]!.flatMap((trigram) => [...(candidatesByTrigram.get(trigram) ?? [])]).filter(
      (candidate) => Math.abs(candidate - phraseIndex) > 2,
    );
}
