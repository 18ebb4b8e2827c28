import { createWorkspaceRecord, parseSearchQuery, tokenizeText, toTerm } from '@cuemark/domain';
import fc from 'fast-check';
import { updateNote } from '../../../src/notes';
import { createNoteSearch, createSearchSources } from '../../../src/search';
import { allocateSlot, scoreNotes, updateBlock } from '../../../src/search/indexBlock';
import { SLOT_COUNT } from '../../../src/search/vocabulary';
import { TimeSlicer } from '../../../src/utils/TimeSlicer';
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
  await database.runTransaction((transaction) =>
    transaction.create('corrections', {
      ...record,
      noteId: id,
      segmentId: 's0',
      text: 'call Mr Smith',
      speaker: null,
    }),
  );
  expect([await findIds('smyth'), await findIds('smith')]).toEqual([[], [id]]);

  await database.runTransaction((transaction) => transaction.remove('corrections', 'c1'));
  expect(await findIds('smyth')).toEqual([id]);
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

test("drops a removed note's words from the cache even while the index is closed", async () => {
  const { files, database, search, findIds, startSearch } = await createFixture();
  const readCache = () => Buffer.concat([...files.contentByPath.values()]).toString();
  const { id } = await storeNote(database, { body: 'confidential' });
  await findIds('confidential');
  await search.dispose();
  expect(readCache()).toContain('confidential');

  const restarted = startSearch();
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
  await files.writeFile('cache/search/v1/0.json', 'confidential');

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

describe('index blocks', () => {
  const versionByText = new Map();
  const sources = Object.entries({ title: 8, body: 1 }).map(([name, weight]) => ({
    name,
    weight,
    getVersion(note) {
      if (!versionByText.has(note[name])) versionByText.set(note[name], versionByText.size);
      return note[name] ? versionByText.get(note[name]) : null;
    },
    readPassages: (note) => note[name].split('\n').map((text) => ({ text })),
  }));

  /** An undefined note is a removal. */
  async function applyChanges(blocks, noteById) {
    for (const id of noteById.keys())
      if (!blocks.some(({ noteIds }) => noteIds.includes(id))) allocateSlot(blocks, id);
    for (const block of blocks) {
      const updates = block.noteIds.flatMap((id, slotIndex) =>
        noteById.has(id) ? { slotIndex, note: noteById.get(id) } : [],
      );
      await updateBlock(block, sources, updates, new TimeSlicer());
    }
  }

  function scoreByLinearScan(note, queryTerms) {
    const termScores = queryTerms.map((queryTerm) =>
      sources.reduce((score, { name, weight }) => {
        const terms = tokenizeText(note[name]).map(({ text }) => toTerm(text));
        if (terms.includes(queryTerm)) return score + weight;
        return score + (terms.some((term) => term.startsWith(queryTerm)) ? weight * 0.6 : 0);
      }, 0),
    );
    return termScores.includes(0) ? 0 : termScores.reduce((sum, score) => sum + score, 0);
  }

  test('score like a linear scan through additions, edits and removals', async () => {
    const unit = fc.constantFrom(...'aaabbAé1ß⒈ﷺ项目𠀀{}\\,  \t\n');
    const text = fc.string({ unit, maxLength: 120, size: 'max' });
    const changes = fc.array(
      fc.tuple(
        fc.nat(2 * SLOT_COUNT).map(String),
        fc.option(fc.record({ title: text, body: text }), { nil: undefined }),
      ),
      { maxLength: 300, size: 'max' },
    );
    const queries = fc.array(fc.string({ unit, maxLength: 5 }), { minLength: 6, maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(changes, queries), { maxLength: 4 }), async (steps) => {
        const blocks = [];
        let noteById = new Map();
        for (const [stepChanges, stepQueries] of steps) {
          await applyChanges(blocks, new Map(stepChanges));
          noteById = new Map([...noteById, ...stepChanges]);
          for (const queryTerms of stepQueries.map(parseSearchQuery)) {
            const expectedScores = [...noteById]
              .map(([id, note]) => [id, note ? scoreByLinearScan(note, queryTerms) : 0])
              .filter(([, score]) => score > 0);
            expect(Object.fromEntries(scoreNotes(blocks, sources, queryTerms))).toEqual(
              Object.fromEntries(expectedScores),
            );
          }
        }
        await applyChanges(blocks, new Map([...noteById.keys()].map((id) => [id, undefined])));
        expect(
          blocks.flatMap(({ fields }) => Object.values(fields).filter(({ vocabulary }) => vocabulary)),
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 8 },
    );
  }, 60_000);

  test('find any text by itself', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (body) => {
        const blocks = [];
        await applyChanges(blocks, new Map([['note', { title: '', body }]]));
        return parseSearchQuery(body).every((term) => scoreNotes(blocks, sources, [term]).has('note'));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('can delimit with braces, because no character of a word folds to one', () => {
    const characters = Array.from({ length: 0x20000 }, (_, codePoint) => String.fromCodePoint(codePoint));
    const braceLikeText = characters.filter((character) => /[{}]/.test(character.normalize('NFKD'))).join('');
    expect([braceLikeText.length > 2, tokenizeText(braceLikeText)]).toEqual([true, []]);
  });
});
