import type { AnalysisInput } from '../analyzer';
import { extractDecisions } from './decisions';
import type { RankedSentence } from './salience';
import { extractTodos } from './todos';

/** Decisions and to-dos together, since a sentence that assigns a task is not also an implicit decision. */
export function extractOutcomes(sentences: RankedSentence[], input: AnalysisInput) {
  // The models were fitted on meetings, so they do not apply to a lecture or to a single speaker.
  const isDiscussion =
    input.scenario !== 'lecture' && new Set(sentences.map(({ speaker }) => speaker)).size > 1;
  const todos = extractTodos(sentences, input, isDiscussion);
  const todoSentences = new Set(todos.map(({ sentence }) => sentence));
  return { todos, todoSentences, decisions: extractDecisions(sentences, { isDiscussion, todoSentences }) };
}
