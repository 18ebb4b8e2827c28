import type { AiItem } from '@cuemark/domain';
import { mergeSegmentIds } from '../findings';
import { lowerCaseFirst, removeEndPunctuation } from '../text/formatting';
import { getNeighbors, type Sentence } from '../text/sentences';

type SourcedItem = AiItem & { sentence: Sentence };

const LOOKBACK_COUNT = 3;

/** "Fix it" is meaningless in a list, so what "it" refers to is quoted after it. Empty without an antecedent. */
export function addAntecedent<Item extends SourcedItem>(
  todo: Item,
  sentences: Sentence[],
  earlierTodos: Item[],
): Item[] {
  const antecedent = getNeighbors(sentences, todo.sentence, -LOOKBACK_COUNT, -1)
    .filter(({ phrases, clarity }) => phrases.length > 0 && clarity > 0.3)
    .at(-1);
  if (!antecedent) return [];
  // Quoting a whole to-do would list it twice.
  const quote = earlierTodos.some(({ sentence }) => sentence === antecedent)
    ? antecedent.phrases[0]?.text
    : lowerCaseFirst(antecedent.text.replace(/\.$/, ''));
  const text = `${removeEndPunctuation(todo.text)} (${quote}).`;
  return [{ ...todo, text, segmentIds: mergeSegmentIds(todo, antecedent) }];
}
