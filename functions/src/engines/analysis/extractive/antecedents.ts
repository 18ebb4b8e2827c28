import type { AiItem } from '@cuemark/domain';
import { mergeSegmentIds } from '../findings';
import { lowerCaseFirst, removeEndPunctuation } from '../text/formatting';
import { getNeighbors, type Sentence } from '../text/sentences';
import { hasTag } from '../text/tokens';

type SourcedItem = AiItem & { sentence: Sentence };

const LOOKBACK_COUNT = 3;
const PERSONAL_OBJECT =
  /(?<=^\w+ (?:to |with )?)(?:him|her(?= (?:an?|the|about|by|on|to\w*|right|after)\b|\.))\b/;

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

/** "Call him" becomes "Call Marcus" when Marcus is the only person just spoken about. */
export function resolvePersonalObject<Item extends SourcedItem>(todo: Item, sentences: Sentence[]): Item {
  if (!PERSONAL_OBJECT.test(todo.text)) return todo;
  const [mention, ...otherMentions] = getNeighbors(sentences, todo.sentence, -LOOKBACK_COUNT, -1).flatMap(
    (sentence) =>
      sentence.tokens
        // A name beside a comma addresses a listener.
        .filter(
          (token, index) =>
            hasTag(token, 'FirstName') &&
            /^\p{Lu}\p{L}+$/u.test(token.text) &&
            !`${sentence.tokens[index - 1]?.separator}${token.separator}`.includes(','),
        )
        .map(({ text }) => ({ name: text, sentence })),
  );
  if (!mention || otherMentions.some(({ name }) => name !== mention.name)) return todo;
  return {
    ...todo,
    text: todo.text.replace(PERSONAL_OBJECT, mention.name),
    segmentIds: mergeSegmentIds(todo, mention.sentence),
  };
}
