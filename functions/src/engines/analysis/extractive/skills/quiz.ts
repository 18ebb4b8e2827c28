import { findAmounts, type SkillItem, sumBy } from '@cuemark/domain';
import { countStems } from '../../text/words';
import { DEFINITION } from '../cues';
import { createQuoter } from '../passages';
import { isInformative, isKeyStatement, type RankedSentence, selectSentences } from '../salience';

const MAX_QUESTION_COUNT = 10;
// A lecturer's asides and instructions are not the subject matter.
const ASIDE = /\b(?:I|me|you|please|(?:last|next) (?:week|time))\b/i;
const GAP = '_____';

/** A price or a figure in digits, or else the term that the recording repeats most, provided that `text` holds it only once. */
function findAnswer(sentence: RankedSentence, text: string, stemCounts: ReadonlyMap<string, number>) {
  const countMentions = (stems: string[]) => sumBy(stems, (stem) => stemCounts.get(stem) ?? 0);
  const figures = findAmounts(sentence.text)
    .filter((amount) => amount.currencyMarker || /\d/.test(amount.text))
    .reverse();
  const terms = sentence.phrases
    .filter(({ stems }) => countMentions(stems) > stems.length)
    .sort((left, right) => countMentions(right.stems) - countMentions(left.stems));
  return [...figures, ...terms]
    .map((candidate) => candidate.text)
    .find((answer) => text.toLowerCase().split(answer.toLowerCase()).length === 2);
}

/** Key statements with one gap each. An item's moment plays its answer. */
export function buildQuiz(sentences: RankedSentence[]): SkillItem[] {
  const stemCounts = countStems(sentences);
  const quoteSentences = createQuoter(sentences);
  const facts = sentences.filter((sentence) =>
    DEFINITION.test(sentence.text)
      ? isInformative(sentence)
      : isKeyStatement(sentence) && !ASIDE.test(sentence.text),
  );
  return selectSentences(
    facts.filter((sentence) => findAnswer(sentence, sentence.text, stemCounts)),
    MAX_QUESTION_COUNT,
    ({ text, salience }) => salience + Number(DEFINITION.test(text)),
  ).flatMap((sentence) =>
    quoteSentences([sentence]).flatMap(({ text, startMs, segmentIds }) => {
      const answer = findAnswer(sentence, text, stemCounts);
      if (!answer) return [];
      const index = text.toLowerCase().indexOf(answer.toLowerCase());
      const question = text.slice(0, index) + GAP + text.slice(index + answer.length);
      return { text: question, answer, startMs, segmentIds };
    }),
  );
}
