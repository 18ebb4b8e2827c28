import type { AnalysisInput } from '../analyzer';
import { extractDecisions } from './decisions';
import { SHORT_TRANSCRIPT_SENTENCE_COUNT, type RankedSentence } from './salience';
import { extractTodos } from './todos';

/** Decisions and to-dos together, since a sentence that assigns a task is not also an implicit decision. */
export function extractOutcomes(sentences: RankedSentence[], input: AnalysisInput) {
  const isShort = sentences.length <= SHORT_TRANSCRIPT_SENTENCE_COUNT;
  // The models were fitted on long meetings, so they apply to no lecture, monologue or short exchange.
  const isDiscussion =
    !isShort && input.scenario !== 'lecture' && new Set(sentences.map(({ speaker }) => speaker)).size > 1;
  const todos = extractTodos(sentences, input, { isDiscussion, isShort });
  const todoSentences = new Set(todos.map(({ sentence }) => sentence));
  return {
    todos,
    todoSentences,
    decisions: extractDecisions(sentences, input.scenario, { isDiscussion, todoSentences }),
  };
}
