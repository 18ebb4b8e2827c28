import {
  createNote,
  DEFAULT_POOL_RELEASE_DAYS,
  LOCAL_OWNER_ID,
  type Note,
  PROFILE_DEFAULTS,
} from '@cuemark/domain';
import { type AnalysisInput, createAnalyzer } from '../analysis';
import { reconcileTodos } from '../analysis/reconcileTodos';
import { createSources, type Records } from './createSources';
import type { Knowledge, Passage } from './knowledge';
import { createNotePassages } from './retrieval/passages';
import { indexPassages } from './retrieval/termVector';

/** A private workspace that exists only in memory. */
export function createStandaloneKnowledge(
  fields: Partial<Records> & Pick<Records, 'now' | 'timeZone'>,
  passagesByNote: ReadonlyMap<Note, Passage[]> = new Map(),
): Knowledge {
  const records: Records = {
    scope: 'notes',
    orgId: null,
    focus: null,
    templateId: PROFILE_DEFAULTS.templateId,
    currency: PROFILE_DEFAULTS.currency,
    poolReleaseDays: DEFAULT_POOL_RELEASE_DAYS,
    stages: PROFILE_DEFAULTS.stages,
    userId: LOCAL_OWNER_ID,
    notes: [...passagesByNote.keys()],
    clients: [],
    followUps: [],
    products: [],
    fieldDefs: [],
    pooledClientCount: 0,
    assignees: [],
    readTodos: () => Promise.resolve([]),
    ...fields,
  };
  const texts = new Map([...passagesByNote].map(([note, passages]) => [note, indexPassages(passages)]));
  return { ...records, sources: createSources(records, texts) };
}

/** What "Ask about this" knows of a note with this transcript, by default with its built-in analysis. */
export async function createTranscriptKnowledge(
  input: AnalysisInput,
  { isAnalyzed = true } = {},
): Promise<Knowledge> {
  const { scenario, segments, markers, recordedAt: now, timeZone } = input;
  const outputs = isAnalyzed
    ? (await createAnalyzer({ languageModel: null }).analyzeTranscript(input)).outputs
    : null;
  const note = createNote({
    id: 'transcript',
    ownerId: LOCAL_OWNER_ID,
    scenario,
    source: 'import',
    createdAt: now,
    timeZone,
  });
  const { writtenTodos } = reconcileTodos(note, [], outputs?.todos.content.todos ?? [], now);
  return createStandaloneKnowledge(
    { now, timeZone, focus: { kind: 'note', id: note.id }, readTodos: () => Promise.resolve(writtenTodos) },
    new Map([
      [note, createNotePassages({ body: '', markers }, segments, outputs ? Object.values(outputs) : [])],
    ]),
  );
}
