import { splitTranscript } from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import { createOutputGeneration, NoteResults } from '../../../src/processing';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { buildNote } from '../../support/noteFixtures';
import { waitUntil } from '../../support/waitUntil';

const note = buildNote({
  id: 'note',
  ownerId: 'user',
  scenario: 'memo',
  createdAt: 1,
  status: 'processed',
  transcriptVersion: 1,
});
const segments = Array.from({ length: 3000 }, (_, index) => ({
  id: `s${index}`,
  speaker: 'Speaker 1',
  startMs: index,
  endMs: index + 1,
  text: 'Hello.',
}));
const output = {
  id: 'output',
  noteId: note.id,
  kind: 'decisions',
  skillId: null,
  content: { decisions: [] },
  items: [],
  createdAt: 1,
};
let stopResults: () => void;

afterEach(() => stopResults());

async function startDevice({ isOnline = true, files = new MemoryFileStore() } = {}) {
  const database = await createTestDatabase({ ownerId: 'user', files });
  await storePulledRecords(database, 'notes', [note]);
  // Firestore returns documents in the lexicographic order of their ids.
  const pages = splitTranscript(note.id, segments).sort((first, second) => (first.id < second.id ? -1 : 1));
  const documentsByPath = {
    'users/user/transcripts': pages,
    'users/user/aiOutputs': [{ ...output, id: 'unknown', kind: 'unknown' }, output],
    'users/user/extendedAiOutputs': [{ ...output, id: 'extended', kind: 'unknown' }],
  };
  const queryDocuments = async ({ collectionPath }) =>
    documentsByPath[collectionPath].map((data) => ({ id: data.id, data }));
  const noteResults = new NoteResults({
    database,
    files,
    network: createStore(() => ({ isOnline })),
    documents: { queryDocuments },
  });
  stopResults = noteResults.start();
  await waitUntil(() => noteResults.getTranscriptVersion(note.id) === 1);
  return { database, files, noteResults };
}

test('a prefetched transcript is in order and readable offline after a restart', async () => {
  const { files } = await startDevice();
  stopResults();
  const { noteResults } = await startDevice({ isOnline: false, files });
  expect(await noteResults.readTranscript(note.id)).toEqual(segments);
  expect(await noteResults.readOutputs(note.id)).toEqual([]);
});

test('an output of an unknown kind is skipped, and stored for a later release', async () => {
  const { files, noteResults } = await startDevice();
  await noteResults.fetchResults({ ...note, outputsVersion: 1 });
  expect(await noteResults.readOutputs(note.id)).toEqual([output]);
  expect(JSON.parse(await files.readText('results/note/aiOutputs.1.json'))).toHaveLength(3);
});

test('a truncated file is downloaded again', async () => {
  const { files, noteResults } = await startDevice();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await files.writeFile('results/note/transcripts.1.json', '[{"id"');
  expect(await noteResults.readTranscript(note.id)).toBeNull();
  await waitUntil(() => noteResults.getTranscriptVersion(note.id) === 1);
  expect(await noteResults.readTranscript(note.id)).toHaveLength(segments.length);
});

test('the files of a removed note are deleted', async () => {
  const { database, files, noteResults } = await startDevice();
  await database.runTransaction((transaction) => transaction.remove('notes', note.id));
  await waitUntil(() => noteResults.getTranscriptVersion(note.id) === 0);
  expect(await files.listDirectory('results/note')).toEqual([]);
});

test('generation flushes its inputs first and resolves with the outputs on the device', async () => {
  const { database, noteResults } = await startDevice();
  const events = [];
  const call = async ({ name }) => {
    events.push(name);
    return { outputsVersion: 1 };
  };
  const flushRecord = async (collection: string) => void events.push(collection);
  const sendAttachmentTexts = () => flushRecord('attachmentTexts');
  await createOutputGeneration({
    database,
    noteResults,
    functions: { call },
    flushRecord,
    sendAttachmentTexts,
  }).runSkill(note.id, 'skill');
  expect(events).toEqual(['notes', 'skills', 'attachmentTexts', 'generateOutputs']);
  expect(await noteResults.readOutputs(note.id)).toEqual([output]);
});
