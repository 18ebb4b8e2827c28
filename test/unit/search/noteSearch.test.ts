import { createWorkspaceRecord, extractTerms, parseSearchQuery } from '@cuemark/domain';
import fc from 'fast-check';
import { updateNote } from '../../../src/notes';
import { createNoteSearch, createSearchSources } from '../../../src/search';
import { createVocabulary, findTerm } from '../../../src/search/vocabulary';
import { createTestDatabase } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { buildSegments, storeNote } from '../../support/noteFixtures';

const openSearches = [];
afterEach(() => Promise.all(openSearches.splice(0).map((search) => search.dispose())));

async function createFixture() {
  const files = new MemoryFileStore();
  const database = await createTestDatabase();
  const notes = database.getTable('notes');
  const transcripts = new Map();
  const listeners = new Set();
  const noteResults = {
    readTranscript: jest.fn(async (noteId) => transcripts.get(noteId)?.segments ?? null),
    getTranscriptVersion: (noteId) => transcripts.get(noteId)?.version ?? 0,
    subscribe: (listener) => (listeners.add(listener), () => listeners.delete(listener)),
  };
  function storeTranscript(noteId, texts) {
    transcripts.set(noteId, {
      version: noteResults.getTranscriptVersion(noteId) + 1,
      segments: buildSegments(texts),
    });
    listeners.forEach((listener) => listener(noteId));
  }
  function startSearch() {
    const search = createNoteSearch({ notes, files, sources: createSearchSources(database, noteResults) });
    openSearches.push(search);
    async function findIds(query) {
      await search.openIndex();
      return search.searchNotes(notes.getAll(), query).map(({ id }) => id);
    }
    return { search, findIds };
  }
  return { files, database, noteResults, storeTranscript, startSearch, ...startSearch() };
}

const formatSnippet = ({ parts }) =>
  parts.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

test.each([
  ['Met at the **Café** Müller', 'CAFE muller', 'Met at the [Café] [Müller]'],
  ['cafe\u0301 order', 'café', '[cafe\u0301] order'],
  ['Hauptstraße in Łódź', 'hauptstrasse lodz', '[Hauptstraße] in [Łódź]'],
  ['budgeting for 2027', 'budg', '[budgeting] for 2027'],
  ['我们讨论了项目预算', '项目预算', '我们讨论了[项目预算]'],
  ['我们讨论了项目预算', '论', '我们讨[论]了项目预算'],
  ['购买iPhone手机', 'iphone 机', '购买[iPhone]手[机]'],
  ['プロジェクトの予算', 'ジェクト', 'プロ[ジェクト]の予算'],
  ['Обсудили БЮДЖЕТ', 'бюджет', 'Обсудили [БЮДЖЕТ]'],
  ['one two three four five six seven eight nine ten', 'ten', '…six seven eight nine [ten]'],
])('finds %s by %s', async (body, query, expectedSnippet) => {
  const { database, search, findIds } = await createFixture();
  const note = await storeNote(database, { body });
  await storeNote(database, { body: 'unrelated 预计 项链' });

  expect(await findIds(query)).toEqual([note.id]);
  expect(formatSnippet(await search.readSnippet(note, query))).toBe(expectedSnippet);
});

test('requires every term and ranks titles, tags, bodies and transcripts in that order', async () => {
  const { database, storeTranscript, findIds } = await createFixture();
  storeTranscript((await storeNote(database, { id: 'spoken', title: 'Call' })).id, ['the lease ends']);
  await storeNote(database, { id: 'written', body: 'lease' });
  await storeNote(database, { id: 'tagged', tags: ['lease'] });
  await storeNote(database, { id: 'titled', title: 'Lease' });

  expect(await findIds('lease')).toEqual(['titled', 'tagged', 'written', 'spoken']);
  expect(await findIds('call lease')).toEqual(['spoken']);
  expect(await findIds('.*(')).toEqual([]);
});

test('a transcript hit points at the segment that contains the phrase', async () => {
  const { database, search, storeTranscript, findIds } = await createFixture();
  const note = await storeNote(database);
  storeTranscript(note.id, ['the roof', 'a repair of the roof', 'roof repair is due', 'roof repair again']);
  await findIds('roof repair');

  expect(await search.readSnippet(note, 'roof repair')).toMatchObject({ startMs: 10_000 });
});

test('follows edits, new transcripts and corrections', async () => {
  const { database, storeTranscript, findIds } = await createFixture();
  const { id } = await storeNote(database, { body: 'first' });
  expect(await findIds('first')).toEqual([id]);

  await updateNote(database, id, { body: 'second' });
  storeTranscript(id, ['call mister smyth']);
  expect([await findIds('first'), await findIds('second smyth')]).toEqual([[], [id]]);

  const record = createWorkspaceRecord('c1', { userId: database.ownerId, orgId: null }, 1);
  await database.write((transaction) =>
    transaction.create('corrections', {
      ...record,
      noteId: id,
      segmentId: 's0',
      text: 'call Mr Smith',
      speaker: null,
    }),
  );
  expect([await findIds('smyth'), await findIds('smith')]).toEqual([[], [id]]);

  await database.write((transaction) => transaction.remove('corrections', 'c1'));
  expect(await findIds('smyth')).toEqual([id]);
});

test('reads nothing before the first search, and after a restart only what changed', async () => {
  const { database, noteResults, search, storeTranscript, findIds, startSearch } = await createFixture();
  for (const id of ['a', 'b']) storeTranscript((await storeNote(database, { id })).id, ['original']);
  expect(noteResults.readTranscript).not.toHaveBeenCalled();
  await findIds('original');
  await search.dispose();

  storeTranscript('b', ['replaced']);
  noteResults.readTranscript.mockClear();
  expect(await startSearch().findIds('original')).toEqual(['a']);
  expect(noteResults.readTranscript.mock.calls).toEqual([['b']]);
});

test('rebuilds a torn cache and survives an unreadable transcript', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { files, database, noteResults, search, storeTranscript, findIds, startSearch } =
    await createFixture();
  storeTranscript((await storeNote(database, { id: 'a', body: 'kept' })).id, ['spoken']);
  await findIds('kept');
  await search.dispose();
  for (const [path, content] of files.contentByPath) await files.write(path, content.slice(0, -5));
  noteResults.readTranscript.mockRejectedValue(new Error('unreadable'));

  expect(await startSearch().findIds('kept')).toEqual(['a']);
  warn.mockRestore();
});

test("drops a removed note's words from the cache even while the index is closed", async () => {
  const { files, database, search, findIds, startSearch } = await createFixture();
  const readCache = () => Buffer.concat([...files.contentByPath.values()]).toString();
  const { id } = await storeNote(database, { body: 'confidential' });
  await findIds('confidential');
  await search.dispose();
  expect(readCache()).toContain('confidential');

  const restarted = startSearch();
  await database.write((transaction) => transaction.remove('notes', id));
  await restarted.search.dispose();
  expect(readCache()).not.toContain('confidential');
});

test('findTerm agrees with a linear scan', () => {
  const text = fc.string({ unit: fc.constantFrom(...'abé项目 \n'), maxLength: 60 });
  fc.assert(
    fc.property(text, text, (document, query) => {
      const terms = [...extractTerms(document)].sort();
      for (const prefix of parseSearchQuery(query)) {
        expect(findTerm(createVocabulary(document), prefix)).toBe(
          terms.find((term) => term.startsWith(prefix)) ?? null,
        );
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any text is found by itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) =>
      parseSearchQuery(text).every((term) => findTerm(createVocabulary(text), term) !== null),
    ),
    { seed: 1, numRuns: 500 },
  );
});
