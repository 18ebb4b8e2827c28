import type { SkillTopic } from '@cuemark/domain';
import { isPastTense } from '../text/tokens';
import * as cues from './cues';
import { hasDate, hasFigure } from './mentions';
import { findQuestion } from './passages';
import { isKeyStatement, type RankedSentence } from './salience';

export type SentenceTest = (sentence: RankedSentence, sentences: RankedSentence[]) => boolean;

export const createCueTest =
  (...patterns: RegExp[]): SentenceTest =>
  ({ text, isQuestion }) =>
    !isQuestion && patterns.some((pattern) => pattern.test(text));

function isDeadline({ text, tokens }: RankedSentence): boolean {
  return cues.TIMING.test(text) && (!isPastTense(tokens) || /\b(?:by|until|due|deadline)\b/.test(text));
}

/** A figure has the topic of the question that it answers: "And the budget?" "Four twenty at most." */
export const answersMoneyQuestion: SentenceTest = (sentence, sentences) =>
  cues.MONEY.test(findQuestion(sentences, sentence)?.text ?? '') && hasFigure(sentence);

export const TOPIC_TESTS: Record<Exclude<SkillTopic, 'decisions' | 'todos' | 'names'>, SentenceTest> = {
  concerns: createCueTest(cues.CONCERN, cues.DISLIKE),
  likes: ({ text, isQuestion }) => !isQuestion && cues.LIKING.test(text) && !cues.NEGATION.test(text),
  needs: createCueTest(cues.NEED),
  money: (...context) =>
    createCueTest(cues.MONEY, cues.SPENDING_LIMIT)(...context) || answersMoneyQuestion(...context),
  dates: (sentence) => hasDate(sentence) || cues.TIMING.test(sentence.text),
  deadlines: isDeadline,
  figures: hasFigure,
  questions: ({ isQuestion }) => isQuestion,
  examples: createCueTest(cues.EXAMPLE),
  definitions: createCueTest(cues.DEFINITION),
  opinions: createCueTest(cues.OPINION, cues.LIKING, cues.DISLIKE),
  keyPoints: isKeyStatement,
};
