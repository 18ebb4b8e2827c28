import type { SkillTopic } from '@cuemark/domain';
import MiniSearch from 'minisearch';
import { isPastTense } from '../../text/tokens';
import { extractStems } from '../../text/words';
import { CONCERN, DEFINITION, DISLIKE, EXAMPLE, LIKING, NEED, NEGATION, OPINION, TIMING } from '../cues';
import { hasDate, hasFigure } from '../mentions';
import { isKeyStatement, type RankedSentence } from '../salience';
import { isAboutMoney } from '../summary';

type SentenceTest = (sentence: RankedSentence, sentences: RankedSentence[]) => boolean;

const MIN_RELATIVE_SEARCH_SCORE = 0.3;

const createCueTest =
  (...cues: RegExp[]): SentenceTest =>
  ({ text, isQuestion }) =>
    !isQuestion && cues.some((cue) => cue.test(text));

function isDeadline({ text, tokens }: RankedSentence): boolean {
  return TIMING.test(text) && (!isPastTense(tokens) || /\b(?:by|until|due|deadline)\b/.test(text));
}

export const SENTENCE_TEST_BY_TOPIC: Record<
  Exclude<SkillTopic, 'decisions' | 'todos' | 'names'>,
  SentenceTest
> = {
  concerns: createCueTest(CONCERN, DISLIKE),
  likes: ({ text, isQuestion }) => !isQuestion && LIKING.test(text) && !NEGATION.test(text),
  needs: createCueTest(NEED),
  money: isAboutMoney,
  dates: (sentence) => hasDate(sentence) || TIMING.test(sentence.text),
  deadlines: isDeadline,
  figures: hasFigure,
  questions: ({ isQuestion }) => isQuestion,
  examples: createCueTest(EXAMPLE),
  definitions: createCueTest(DEFINITION),
  opinions: createCueTest(OPINION, LIKING, DISLIKE),
  keyPoints: isKeyStatement,
};

export function searchSentences(sentences: RankedSentence[], query: string): RankedSentence[] {
  const index = new MiniSearch<RankedSentence>({
    idField: 'index',
    fields: ['text'],
    tokenize: (text) => [...extractStems(text)],
  });
  index.addAll(sentences);
  const results = index.search(query);
  const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SEARCH_SCORE;
  const indexes = new Set<unknown>(results.filter(({ score }) => score >= minScore).map(({ id }) => id));
  return sentences.filter((sentence) => indexes.has(sentence.index));
}
