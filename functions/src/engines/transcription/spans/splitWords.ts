import { endsSentence } from '@cuemark/domain/src/language/sentences';
import { getDurationMs, getEnclosingRange, getMidpointMs } from '../audio/samples';
import type { Word } from '../recognizer';

const MAX_PHRASE_MS = 2500;
const PHRASE_PAUSE_MS = 400;
const CLAUSE_END_BONUS_MS = 300;
const IMBALANCE_PENALTY_MS = 600;

export const normalizeWord = ({ text }: Word) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

export function splitWhere<Item>(
  items: Item[],
  isBoundary: (previous: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || isBoundary(items[index - 1]!, item)) groups.push([]);
    groups.at(-1)!.push(item);
  });
  return groups;
}

/** Splits recursively at the most distinct pause or clause end near the middle. */
export function limitDuration<Item extends Word>(words: Item[], maxDurationMs: number): Item[][] {
  const range = getEnclosingRange(words);
  if (words.length < 2 || getDurationMs(range) <= maxDurationMs) return [words];
  const scores = words.slice(1).map((next, index) => {
    const previous = words[index]!;
    const imbalance = Math.abs(next.startMs - getMidpointMs(range)) / getDurationMs(range);
    return (
      next.startMs -
      previous.endMs +
      (/\p{P}$/u.test(previous.text) ? CLAUSE_END_BONUS_MS : 0) -
      IMBALANCE_PENALTY_MS * imbalance
    );
  });
  const splitIndex = scores.indexOf(Math.max(...scores)) + 1;
  return [words.slice(0, splitIndex), words.slice(splitIndex)].flatMap((part) =>
    limitDuration(part, maxDurationMs),
  );
}

/** Cuts an utterance's words wherever the speaker is likely to be able to change. */
export function splitPhrases(words: Word[]): Word[][] {
  return splitWhere(
    words,
    (previous, next) =>
      endsSentence(previous.text, next.text) || next.startMs - previous.endMs > PHRASE_PAUSE_MS,
  ).flatMap((group) => limitDuration(group, MAX_PHRASE_MS));
}
