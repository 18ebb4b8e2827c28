import { createNote, DEFAULT_POOL_RELEASE_DAYS, LOCAL_OWNER_ID, PROFILE_DEFAULTS } from '@cuemark/domain';
import { type AnalysisInput, createAnalyzer } from '../analysis';
import { reconcileTodos } from '../analysis/reconcileTodos';
import { createSources, type Records } from './createSources';
import type { Knowledge } from './knowledge';
import { createNotePassages } from './retrieval/passages';
import { indexPassages } from './retrieval/termVector';

/** What "Ask about this" knows of a note with this transcript once it is processed, without a database. */
export async function createTranscriptKnowledge(input: AnalysisInput): Promise<Knowledge> {
  const { scenario, segments, markers, recordedAt: now, timeZone } = input;
  const { outputs } = await createAnalyzer({ languageModel: null }).analyzeTranscript(input);
  const note = createNote({
    id: 'transcript',
    ownerId: LOCAL_OWNER_ID,
    scenario,
    source: 'import',
    createdAt: now,
    timeZone,
  });
  const { writtenTodos } = reconcileTodos(note, [], outputs.todos.content.todos, now);
  const records: Records = {
    scope: 'notes',
    orgId: null,
    focus: { kind: 'note', id: note.id },
    templateId: PROFILE_DEFAULTS.templateId,
    currency: PROFILE_DEFAULTS.currency,
    poolReleaseDays: DEFAULT_POOL_RELEASE_DAYS,
    timeZone,
    userId: LOCAL_OWNER_ID,
    now,
    notes: [note],
    clients: [],
    followUps: [],
    products: [],
    fieldDefs: [],
    pooledClientCount: 0,
    assignees: [],
    readTodos: () => Promise.resolve(writtenTodos),
  };
  const text = indexPassages(createNotePassages({ body: '', markers }, segments, Object.values(outputs)));
  return { ...records, sources: createSources(records, new Map([[note, text]])) };
}
