import type { AiItem } from '@cuemark/domain';
import { mergeSegmentIds } from '../findings';
import { needsContext } from '../text/clarity';
import { formatSentence } from '../text/formatting';
import { getNeighbors, type Sentence } from '../text/sentences';
import { isSmallTalk } from '../text/smallTalk';

export type Passage = AiItem & { speaker: string };

const MAX_CONTEXT_SENTENCE_COUNT = 2;
const MAX_ANSWER_SENTENCE_COUNT = 5;
const MAX_ELABORATED_LENGTH = 220;
/** Such a sentence restricts or corrects the one before it, which would mislead without it. */
const QUALIFICATION =
  /^(?:but|not|unless|only|except|although|though|as long as|provided|because|or|sorry|no,)(?!\w)/i;

/** The question that `sentence` helps to answer: the asker has not spoken since. */
export function findQuestion(sentences: Sentence[], sentence: Sentence): Sentence | undefined {
  const earlierSentences = getNeighbors(sentences, sentence, -MAX_ANSWER_SENTENCE_COUNT, 0);
  const question = earlierSentences.findLast(({ isQuestion }) => isQuestion);
  const askerSentence = earlierSentences.findLast(({ speaker }) => speaker === question?.speaker);
  return question !== sentence && question === askerSentence ? question : undefined;
}

/** `sentence` with the adjacent sentences of its speaker that it depends on, or that qualify it. */
function expandSentence(sentences: Sentence[], sentence: Sentence): Sentence[] {
  const isOwnStatement = ({ speaker, text, isQuestion }: Sentence) =>
    speaker === sentence.speaker && text !== '' && !isQuestion;
  let [first, last] = [sentence, sentence];
  for (const previous of getNeighbors(sentences, sentence, -MAX_CONTEXT_SENTENCE_COUNT, -1).reverse()) {
    if (!needsContext(first.text) || !isOwnStatement(previous) || previous.tokens.length < 2) break;
    first = previous;
  }
  for (const next of getNeighbors(sentences, sentence, 1, MAX_CONTEXT_SENTENCE_COUNT)) {
    const isShort = sentence.text.length + next.text.length <= MAX_ELABORATED_LENGTH;
    const isElaboration = next.style.isFluent && needsContext(next.text) && isShort;
    const isQualification = QUALIFICATION.test(next.spokenText) && next.clarity > 0;
    if (!isOwnStatement(next) || !(isElaboration || isQualification)) break;
    last = next;
  }
  return sentences.slice(first.index, last.index + 1);
}

/** Whole sentences of one speaker, after the words that they reply to where they need those. */
export function quotePassage(sentences: Sentence[], sentence: Sentence, prompt?: Sentence): Passage {
  const [first = sentence, ...others] = expandSentence(sentences, sentence);
  const previous = sentences[first.index - 1];
  // An interjection such as "Lovely." is no antecedent.
  const context =
    prompt ?? (needsContext(first.text) && previous?.tokens.length !== 1 ? previous : undefined);
  const opening = context?.text ? `“${context.text}” — ${formatSentence(first.spokenText)}` : first.text;
  return {
    text: [opening, ...others.map(({ spokenText }) => formatSentence(spokenText))].join(' '),
    speaker: sentence.speaker,
    startMs: first.startMs,
    segmentIds: mergeSegmentIds(first, ...others),
  };
}

/** Returns a function that quotes a selection, omitting the sentences that it has already quoted. */
export function createQuoter(sentences: Sentence[]) {
  const quotedSentences = new Set<Sentence>();
  return (selection: Sentence[], { includesQuestion = false } = {}): Passage[] =>
    selection.flatMap((sentence) => {
      const passage = expandSentence(sentences, sentence);
      if (passage.some((part) => quotedSentences.has(part))) return [];
      for (const part of passage) quotedSentences.add(part);
      const question = includesQuestion ? findQuestion(sentences, sentence) : undefined;
      const isFirstAnswer =
        question &&
        !isSmallTalk(question.text) &&
        sentences.slice(question.index + 1, passage[0]?.index).every(({ stems }) => stems.size === 0);
      return quotePassage(sentences, sentence, isFirstAnswer ? question : undefined);
    });
}
