import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import {
  createAccountFileStore,
  type LocalDatabase,
  type LocalTableDefinition,
  SYNC_QUEUE,
} from '../../../src/storage';
import { encodeLine } from '../../../src/storage/fileFormat';
import { CrashingFileStore } from '../../support/CrashingFileStore';
import { createTestDatabase } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { createSampleRecord } from '../../support/sampleRecords';

const DRAFTS: LocalTableDefinition<{ id: string; text: string }> = { name: 'drafts' };
const JOURNAL_PATH = 'database/changes.2.journal';
const SNAPSHOT_PATH = 'database/notes.2.snapshot';

const openDatabase = (files = new MemoryFileStore()) => createTestDatabase({ files, ownerId: 'ana' });
const createSampleNote = (fields: object) =>
  createSampleRecord('notes', { userId: 'ana', orgId: null }, fields);
const addNote = (database: LocalDatabase, fields: object) =>
  database.runTransaction((transaction) => transaction.create('notes', createSampleNote(fields)));
const getNoteIds = (database: LocalDatabase) =>
  database
    .getTable('notes')
    .getAll()
    .map(({ id }) => id);

/** Files that the first release wrote. They must never be regenerated. */
function loadFormat1Files(): MemoryFileStore {
  const directory = join(__dirname, 'format1');
  return new MemoryFileStore(
    new Map(readdirSync(directory).map((name) => [`database/${name}`, readFileSync(join(directory, name))])),
  );
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('opens a format 1 database', async () => {
  const database = await openDatabase(loadFormat1Files());
  expect(database.getTable('notes').getAll()).toEqual([
    createSampleNote({ id: 'kept', title: 'Café 会议 🎙', body: 'Line 1\nLine 2', updatedAt: 2000 }),
  ]);
  expect(database.getLocalTable(SYNC_QUEUE).getAll()).toMatchObject([{ recordId: 'kept', base: null }]);
  expect(database.getLocalTable(DRAFTS).get('draft').text).toBe('Final');
});

test('parses a snapshot only when its table is first read', async () => {
  const files = loadFormat1Files();
  const parse = jest.spyOn(JSON, 'parse');
  const notes = (await openDatabase(files)).getTable('notes');
  notes.subscribe(jest.fn());
  expect(parse).not.toHaveBeenCalledWith(await files.readText(SNAPSHOT_PATH));
  notes.getAll();
  expect(parse).toHaveBeenCalledWith(await files.readText(SNAPSHOT_PATH));
});

test.each([
  ['a damaged header', JOURNAL_PATH, (text: string) => text.replace('snapshots', 'snapshotz')],
  ['a damaged line before the last', JOURNAL_PATH, (text: string) => text.replace('\n', '\ndamaged\n')],
  ['an empty journal', JOURNAL_PATH, () => ''],
  ['a missing journal', JOURNAL_PATH, null],
  ['a truncated snapshot', SNAPSHOT_PATH, (text: string) => text.slice(0, 100)],
  ['a zero-filled snapshot', SNAPSHOT_PATH, (text: string) => '\0'.repeat(text.length)],
  ['a missing snapshot', SNAPSHOT_PATH, null],
])('reports %s and keeps the files', async (_name, path, damageText) => {
  const files = loadFormat1Files();
  await (damageText ? files.writeFile(path, damageText(await files.readText(path))) : files.removePath(path));
  const expectedContent = new Map(files.contentByPath);
  await expect(openDatabase(files)).rejects.toMatchObject({ code: 'database_unreadable' });
  expect(files.contentByPath).toEqual(expectedContent);
});

describe('a snapshot of several batches', () => {
  const drafts = Array.from({ length: 60 }, (_, index) => ({ id: `d${index}`, text: '},\n{'.padEnd(5000) }));
  const setDraft = (database: LocalDatabase, id: string, text: string) =>
    database.runTransaction((transaction) => transaction.setLocal(DRAFTS, { id, text }));
  let files: MemoryFileStore;

  beforeEach(async () => {
    files = new MemoryFileStore();
    const database = await openDatabase(files);
    await database.runTransaction((transaction) =>
      drafts.forEach((draft) => transaction.setLocal(DRAFTS, draft)),
    );
    await database.close();
  });

  test('reports a damaged row instead of a missing one, and refuses a write before it changes a file', async () => {
    const path = 'database/local-drafts.2.snapshot';
    await files.writeFile(path, (await files.readText(path)).replace('"d30"', '\0'.repeat(5)));
    const expectedContent = new Map(files.contentByPath);
    const expectedError = expect.objectContaining({ code: 'database_unreadable' });
    const database = await openDatabase(files);
    expect(() => database.getLocalTable(DRAFTS).get('d30')).toThrow(expectedError);
    await expect(setDraft(database, 'd0', 'Edited')).rejects.toEqual(expectedError);
    expect(files.contentByPath).toEqual(expectedContent);
  });

  test('keeps every row through a write and a compaction during a preload', async () => {
    const database = await openDatabase(files);
    // Ends the time slice after every batch.
    let nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
    const text = 'x'.repeat(300_000);
    await Promise.all([database.getLocalTable(DRAFTS).preload(), setDraft(database, 'd59', text)]);
    await database.close();
    expect(files.contentByPath.has('database/local-drafts.3.snapshot')).toBe(true);
    expect((await openDatabase(files)).getLocalTable(DRAFTS).getAll()).toEqual([
      ...drafts.slice(0, -1),
      { id: 'd59', text },
    ]);
  });
});

test('refuses a newer format', async () => {
  const files = new MemoryFileStore();
  await files.writeFile(JOURNAL_PATH, encodeLine('{"formatVersion":2}'));
  await expect(openDatabase(files)).rejects.toMatchObject({ code: 'database_too_new' });
});

test('keeps every acknowledged write, with its queue entry, through crashes at any file operation', async () => {
  const launch = fc.record({
    // Long bodies cause compactions.
    writes: fc.array(
      fc.record({ id: fc.constantFrom('a', 'b', 'c'), length: fc.constantFrom(0, 10, 150_000) }),
      { minLength: 3 },
    ),
    remainingChangeCount: fc.nat(20),
    writtenFraction: fc.constantFrom(0, 0.3, 0.999, 1),
  });
  const getTitles = (database: LocalDatabase) =>
    Object.fromEntries(
      database
        .getTable('notes')
        .getAll()
        .map(({ id, title }) => [id, title]),
    );

  const property = fc.asyncProperty(fc.array(launch, { minLength: 2, maxLength: 3 }), async (launches) => {
    let files = new CrashingFileStore();
    let database = await openDatabase(files);
    for (const [launchIndex, { writes, ...crash }] of launches.entries()) {
      Object.assign(files, crash);
      let acknowledged = getTitles(database);
      let attempted = acknowledged;
      for (const [index, { id, length }] of writes.entries()) {
        if (files.hasCrashed) break;
        const fields = { id, title: `语 ${launchIndex}.${index}`, body: 'x'.repeat(length) };
        attempted = { ...acknowledged, [id]: length > 0 ? fields.title : undefined };
        const write = database.runTransaction((transaction) => {
          if (length === 0) transaction.remove('notes', id);
          else if (acknowledged[id]) transaction.update('notes', id, fields);
          else transaction.create('notes', createSampleNote(fields));
        });
        acknowledged = await write.then(
          () => attempted,
          () => acknowledged,
        );
      }
      files = files.restart();
      database = await openDatabase(files);
      expect([acknowledged, attempted]).toContainEqual(getTitles(database));
      const queuedIds = database
        .getLocalTable(SYNC_QUEUE)
        .getAll()
        .map(({ recordId }) => recordId);
      expect(queuedIds.sort()).toEqual(getNoteIds(database).sort());
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test('reports a full disk, changes nothing, and saves again once there is space', async () => {
  const files = loadFormat1Files();
  const database = await openDatabase(files);
  const appendContent = files.appendFile.bind(files);
  jest.spyOn(files, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  jest.spyOn(files, 'appendFile').mockImplementationOnce(async (path, content) => {
    await appendContent(path, content.slice(0, 40));
    throw new Error('ENOSPC');
  });
  await expect(addNote(database, { id: 'failed' })).rejects.toMatchObject({ code: 'save_failed' });
  await addNote(database, { id: 'saved' });
  expect(getNoteIds(database)).toEqual(['kept', 'saved']);
  expect(getNoteIds(await openDatabase(files))).toEqual(['kept', 'saved']);
});

test('saves during a compaction, and leaves no obsolete file', async () => {
  const files = loadFormat1Files();
  const database = await openDatabase(files);
  await database.runTransaction((transaction) => {
    for (let index = 0; index < 1000; index++) transaction.create('notes', createSampleNote({}));
  });
  await addNote(database, { id: 'concurrent' });
  expect(await files.getSize(JOURNAL_PATH)).not.toBeNull();
  await database.close();
  expect([await files.getSize(JOURNAL_PATH), await files.getSize(SNAPSHOT_PATH)]).toEqual([null, null]);
  expect(getNoteIds(await openDatabase(files))).toHaveLength(1002);
  await expect(addNote(database, {})).rejects.toMatchObject({ code: 'database_closed' });
});

test.each([
  ['invalid_input', { title: 'x'.repeat(201) }],
  ['invalid_input', { unknownField: 1 }],
  ['invalid_input', { id: 'valid' }],
  ['permission_denied', { ownerId: 'ben' }],
])('rejects a whole transaction with %s (case %#)', async (code, fields) => {
  const database = await openDatabase();
  const write = database.runTransaction((transaction) => {
    transaction.create('notes', createSampleNote({ id: 'valid' }));
    transaction.create('notes', createSampleNote(fields));
  });
  await expect(write).rejects.toMatchObject({ code });
  expect(getNoteIds(database)).toEqual([]);
});

test('keeps the identity of a query result until its rows change', async () => {
  const database = await openDatabase();
  const notes = database.getTable('notes');
  await addNote(database, { id: 'a', clientId: 'first' });
  await addNote(database, { id: 'b', clientId: 'second' });
  const expectedRows = notes.findBy('clientId', 'first');
  await database.runTransaction((transaction) => transaction.update('notes', 'b', { clientId: 'third' }));
  expect(notes.findBy('clientId', 'first')).toBe(expectedRows);
  expect(notes.findBy('clientId', 'second')).toEqual([]);
  expect(notes.findBy('clientId', 'third')).toEqual([notes.get('b')]);
});

test("an account's files cannot reach another account's", async () => {
  const files = new MemoryFileStore();
  await createAccountFileStore(files, 'ana').writeFile('media/a', 'private');
  const otherFiles = createAccountFileStore(files, 'ben');
  expect(await otherFiles.listDirectory('')).toEqual([]);
  await expect(otherFiles.readBytes('../ana/media/a')).rejects.toThrow('leaves directory');
});
