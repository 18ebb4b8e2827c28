import { createWorkspaceRecord } from '@cuemark/domain';
import { updateNote } from '../../../src/notes';
import { createNoteSearch, createSearchSources } from '../../../src/search';
import { SourceIndex } from '../../../src/search/SourceIndex';
import { createTestDatabase } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { buildSegments, storeNote } from '../../support/noteFixtures';
import { createSampleRecord } from '../../support/sampleRecords';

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
      return search.searchNotes(notes.getAll(), query).results.map(({ id }) => id);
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

test.each([
  ['budgte', 'the [budget] for John'],
  ['budgt', 'the [budget] for John'],
  ['buddget', 'the [budget] for John'],
  ['budgets', 'the [budget] for John'],
  ['vudget', 'the [budget] for John'],
  ['jonh budget', 'the [budget] for [John]'],
  ['aparm', 'an [apartment] at 350000'],
])('corrects the typo in %s', async (query, expectedSnippet) => {
  const { database, search, storeTranscript, startSearch } = await createFixture();
  const note = await storeNote(database);
  storeTranscript(note.id, ['the budget for John', 'an apartment at 350000']);
  await search.openIndex();
  await search.dispose();

  for (const openSearch of [search, startSearch().search]) {
    await openSearch.openIndex();
    expect(openSearch.searchNotes([note], query)).toEqual({ results: [note], isApproximate: true });
    expect(formatSnippet(await openSearch.readSnippet(note, query))).toBe(expectedSnippet);
  }
});

test('corrects no number, no short word, and no word that a candidate contains', async () => {
  const { database, search, findIds } = await createFixture();
  const note = await storeNote(database, { body: 'tax lease 350000' });
  await storeNote(database, { id: 'other', body: 'least' });

  expect([await findIds('360000'), await findIds('tux'), await findIds('lxxse')]).toEqual([[], [], []]);
  expect(await findIds('least')).toEqual(['other']);
  expect(await findIds('tax least')).toEqual([]);
  expect(search.searchNotes([note], 'least').results).toEqual([note]);
});

test.each([
  ['todos', 'text', 'Send the floor plan', 'Send the [floor] [plan]'],
  ['attachments', 'fileName', 'Floor_plan.pdf', '[Floor]_[plan].pdf'],
])('follows the %s of a note', async (name, field, text, expectedSnippet) => {
  const { database, search, findIds } = await createFixture();
  const note = await storeNote(database);
  const record = createSampleRecord(
    name,
    { userId: database.ownerId, orgId: null },
    { noteId: note.id, [field]: text },
  );
  expect(await findIds('floor plan')).toEqual([]);

  await database.runTransaction((transaction) => transaction.create(name, record));
  expect(await findIds('floor plan')).toEqual([note.id]);
  expect(formatSnippet(await search.readSnippet(note, 'floor plan'))).toBe(expectedSnippet);

  await database.runTransaction((transaction) => transaction.update(name, record.id, { [field]: 'Survey' }));
  expect([await findIds('floor'), await findIds('survey')]).toEqual([[], [note.id]]);

  await database.runTransaction((transaction) => transaction.remove(name, record.id));
  expect(await findIds('survey')).toEqual([]);
});

test('every note is searchable when pendingCount reaches 0, before any block is merged', async () => {
  const { database, search, storeTranscript } = await createFixture();
  for (let index = 0; index < 40; index++) storeTranscript((await storeNote(database)).id, ["Call O'Brien."]);
  const mergeBlock = jest.spyOn(SourceIndex.prototype, 'mergeBlock');
  const observations = [];
  search.store.subscribe(({ pendingCount, isDictionaryComplete }) => {
    const { results } = search.searchNotes(database.getTable('notes').getAll(), 'call obrien');
    if (pendingCount === 0)
      observations.push([results.length, mergeBlock.mock.calls.length, isDictionaryComplete]);
  });
  await search.openIndex();

  expect(observations).toEqual([
    [40, 0, false],
    [40, 2, true],
  ]);
  mergeBlock.mockRestore();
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
  storeTranscript(id, ['call mister smythe']);
  expect([await findIds('first'), await findIds('second smythe')]).toEqual([[], [id]]);

  const record = createWorkspaceRecord('c1', { userId: database.ownerId, orgId: null }, 1);
  await database.runTransaction((transaction) =>
    transaction.create('corrections', {
      ...record,
      noteId: id,
      segmentId: 's0',
      text: 'call Mr Smith',
      speaker: null,
    }),
  );
  expect([await findIds('smythe'), await findIds('smith')]).toEqual([[], [id]]);

  await database.runTransaction((transaction) => transaction.remove('corrections', 'c1'));
  expect(await findIds('smythe')).toEqual([id]);
});

test('snippets read a transcript once while it is unchanged', async () => {
  const { database, noteResults, search, storeTranscript, findIds } = await createFixture();
  const note = await storeNote(database);
  storeTranscript(note.id, ['the old roof']);
  await findIds('roof');
  noteResults.readTranscript.mockClear();
  for (const query of ['r', 'ro', 'old']) await search.readSnippet(note, query);
  expect(noteResults.readTranscript).toHaveBeenCalledTimes(1);

  storeTranscript(note.id, ['the new roof']);
  await findIds('roof');
  expect(formatSnippet(await search.readSnippet(note, 'roof'))).toBe('the new [roof]');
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
  for (const [path, content] of files.contentByPath) await files.writeFile(path, content.slice(0, -5));
  noteResults.readTranscript.mockRejectedValue(new Error('unreadable'));

  expect(await startSearch().findIds('kept')).toEqual(['a']);
  warn.mockRestore();
});

test("drops a removed note's words from the cache", async () => {
  const { files, database, search, findIds, startSearch } = await createFixture();
  const readCache = () => Buffer.concat([...files.contentByPath.values()]).toString();
  const { id } = await storeNote(database, { body: 'confidential' });
  await findIds('confidential');
  await search.dispose();
  expect(readCache()).toContain('confidential');

  const restarted = startSearch();
  await restarted.search.openIndex();
  await database.runTransaction((transaction) => transaction.remove('notes', id));
  await restarted.search.dispose();
  expect(readCache()).not.toContain('confidential');
});

test('drops an older cache version and the words of notes that were removed unobserved', async () => {
  const { files, database, search, findIds, startSearch } = await createFixture();
  const { id } = await storeNote(database, { body: 'confidential' });
  await findIds('confidential');
  await search.dispose();
  await database.runTransaction((transaction) => transaction.remove('notes', id));
  await files.writeFile('cache/search/v4/body/0.json', 'confidential');

  const restarted = startSearch();
  await restarted.search.openIndex();
  await restarted.search.dispose();
  expect(Buffer.concat([...files.contentByPath.values()]).toString()).not.toContain('confidential');
});

test('indexes an edit that is made while the same note is being indexed', async () => {
  const { database, noteResults, storeTranscript, findIds } = await createFixture();
  const { id } = await storeNote(database, { body: 'first' });
  storeTranscript(id, ['spoken']);
  noteResults.readTranscript.mockImplementationOnce(async () => {
    await updateNote(database, id, { body: 'second' });
    return buildSegments(['spoken']);
  });

  expect([await findIds('second spoken'), await findIds('first')]).toEqual([[id], []]);
});

test('discards the transcript of a note that is removed while it is being read', async () => {
  const { files, database, noteResults, search, storeTranscript } = await createFixture();
  const { id } = await storeNote(database);
  storeTranscript(id, ['confidential']);
  noteResults.readTranscript.mockImplementationOnce(async () => {
    await database.runTransaction((transaction) => transaction.remove('notes', id));
    return buildSegments(['confidential']);
  });
  await search.openIndex();
  await search.dispose();

  expect(Buffer.concat([...files.contentByPath.values()]).toString()).not.toContain('confidential');
});
