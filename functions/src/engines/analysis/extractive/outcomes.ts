import type { AnalysisInput } from '../analyzer';
import { extractDecisions } from './decisions';
import { SHORT_TRANSCRIPT_SENTENCE_COUNT, type RankedSentence } from './salience';
import { extractTodos } from './todos';

/** Decisions and to-dos together, since a sentence that assigns a task is not also an implicit decision. */
export function extractOutcomes(sentences: RankedSentence[], input: AnalysisInput) {
  const isUnstructured = sentences.length > SHORT_TRANSCRIPT_SENTENCE_COUNT && !sentences[0]?.style.isFluent;
  // The models were fitted on long spontaneous meetings. In fluent speech they take forecasts for decisions.
  const isDiscussion =
    isUnstructured &&
    input.scenario !== 'lecture' &&
    new Set(sentences.map(({ speaker }) => speaker)).size > 1;
  const todos = extractTodos(sentences, input, { isDiscussion, isUnstructured });
  const todoSentences = new Set(todos.map(({ sentence }) => sentence));
  return {
    todos,
    todoSentences,
    decisions: extractDecisions(sentences, input.scenario, { isDiscussion, todoSentences }),
  };
}
