import { splitWords } from '../language';

interface TimedText {
  text: string;
  startMs: number;
}

/** `similarity` is the share of words that both texts have (Jaccard index). */
export type MatchRule<Reference, Item> = (reference: Reference, item: Item, similarity: number) => boolean;

/** From this similarity on, two texts are wordings of one statement. */
export const MIN_TEXT_SIMILARITY = 0.75;

/** Pairs each reference with at most one item: identical ones first, then by each of `rules` in turn. */
export function matchItems<Reference extends TimedText, Item extends TimedText>(
  references: readonly Reference[],
  items: readonly Item[],
  rules: readonly MatchRule<Reference, Item>[],
): Map<Reference, Item> {
  const itemByReference = new Map<Reference, Item>();
  const remainingItems = [...items];
  function claimItem(reference: Reference, item: Item | undefined): void {
    if (!item) return;
    itemByReference.set(reference, item);
    remainingItems.splice(remainingItems.indexOf(item), 1);
  }

  const wordsByText = new Map<string, Set<string>>();
  function getWords(text: string): Set<string> {
    const words = wordsByText.get(text) ?? new Set(splitWords(text));
    wordsByText.set(text, words);
    return words;
  }
  function computeSimilarity(firstText: string, secondText: string): number {
    const [firstWords, secondWords] = [getWords(firstText), getWords(secondText)];
    const sharedCount = [...firstWords].filter((word) => secondWords.has(word)).length;
    return sharedCount / Math.max(1, firstWords.size + secondWords.size - sharedCount);
  }

  for (const reference of references)
    claimItem(
      reference,
      remainingItems.find(({ text, startMs }) => startMs === reference.startMs && text === reference.text),
    );
  for (const isMatch of rules) {
    for (const reference of references) {
      if (itemByReference.has(reference)) continue;
      const [best] = remainingItems
        .map((item) => ({
          item,
          similarity: computeSimilarity(item.text, reference.text),
          distanceMs: Math.abs(item.startMs - reference.startMs),
        }))
        .filter(({ item, similarity }) => isMatch(reference, item, similarity))
        .sort(
          (first, second) => second.similarity - first.similarity || first.distanceMs - second.distanceMs,
        );
      claimItem(reference, best?.item);
    }
  }
  return itemByReference;
}

export const compareByStart = (left: { startMs: number }, right: { startMs: number }) =>
  left.startMs - right.startMs;

/** Index of the last of the ordered `items` that starts at or before `offsetMs`, or -1. */
export function findIndexAtOffset(items: readonly { startMs: number }[], offsetMs: number): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((items[middleIndex]?.startMs ?? 0) <= offsetMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}
