import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import {
  createAccountFileStore,
  DAMAGE_REPORTS,
  type LocalDatabase,
  type LocalTableDefinition,
  QUARANTINE_DIRECTORY,
  SYNC_QUEUE,
} from '../../../src/storage';
import { encodeLine } from '../../../src/storage/fileFormat';
import { TimeSlicer } from '../../../src/utils/TimeSlicer';
import { CrashingFileStore } from '../../support/CrashingFileStore';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { limitDiskSpace } from '../../support/limitDiskSpace';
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

test.each([
  ['a damaged header', JOURNAL_PATH, (text: string) => text.replace('snapshots', 'snapshotz')],
  ['a damaged line before the last', JOURNAL_PATH, (text: string) => text.replace('\n', '\ndamaged\n')],
  ['an empty journal', JOURNAL_PATH, () => ''],
  ['a missing journal', JOURNAL_PATH, null],
  ['a truncated snapshot', SNAPSHOT_PATH, (text: string) => text.slice(0, 100)],
  ['a zero-filled snapshot', SNAPSHOT_PATH, (text: string) => '\0'.repeat(text.length)],
  ['a missing snapshot', SNAPSHOT_PATH, null],
])('opens with %s, reports it, and saves again', async (_name, path, damageText) => {
  const files = loadFormat1Files();
  await (damageText ? files.writeFile(path, damageText(await files.readText(path))) : files.removePath(path));
  await addNote(await openDatabase(files), { id: 'new' });

  const database = await openDatabase(files);
  expect(getNoteIds(database)).toContain('new');
  expect(database.getLocalTable(DRAFTS).get('draft')).toBeDefined();
  expect(database.getLocalTable(DAMAGE_REPORTS).getAll()).toHaveLength(1);
  expect(await files.listDirectory(QUARANTINE_DIRECTORY)).toHaveLength(damageText ? 1 : 0);
});

test.each([5000, 150_000])('typing in a note of %i characters rewrites no table', async (bodyLength) => {
  const files = new MemoryFileStore();
  const seededDatabase = await openDatabase(files);
  const notes = Array.from({ length: 1000 }, (_, index) => createSampleNote({ id: `n${index}` }));
  await storePulledRecords(seededDatabase, 'notes', notes);
  await seededDatabase.close();

  const database = await openDatabase(files);
  const spies = [jest.spyOn(files, 'writeFile'), jest.spyOn(files, 'appendFile')];
  const saveCount = Math.ceil(2e6 / bodyLength);
  for (let index = 0; index < saveCount; index++)
    await database.runTransaction((transaction) =>
      transaction.update('notes', 'n0', { body: `${index}`.padEnd(bodyLength) }),
    );
  await database.close();
  const writes = spies.flatMap(({ mock }) => mock.calls);
  expect(writes.filter(([path]) => path.endsWith('.snapshot'))).toEqual([]);
  expect(writes.reduce((sum, [, content]) => sum + content.length, 0)).toBeLessThan(
    1.5 * saveCount * bodyLength,
  );
});

test('refuses a newer format', async () => {
  const files = new MemoryFileStore();
  await files.writeFile(JOURNAL_PATH, encodeLine('{"formatVersion":2}'));
  await expect(openDatabase(files)).rejects.toMatchObject({ code: 'database_too_new' });
});

test('keeps every acknowledged write, with its queue entry, through crashes at any file operation', async () => {
  // A time slice that ends would move a compaction's file operations between other writes.
  jest.spyOn(TimeSlicer.prototype, 'isYieldDue').mockReturnValue(false);
  const launch = fc.record({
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
          // These rows cause a compaction.
          for (let rowIndex = 0; rowIndex < length / 2000; rowIndex++)
            transaction.setLocal(DRAFTS, { id: `${rowIndex}`, text: fields.title.padEnd(5000) });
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
  await fc.assert(property, { seed: 1, numRuns: 25 });
}, 60_000);

test('reports a full disk, changes nothing, and saves again once there is space', async () => {
  const { files, disk } = limitDiskSpace(loadFormat1Files(), 0, 0.1);
  const database = await openDatabase(files);
  await expect(addNote(database, { id: 'failed' })).rejects.toMatchObject({ code: 'save_failed' });
  disk.capacityBytes = Infinity;
  await addNote(database, { id: 'saved' });
  expect(getNoteIds(database)).toEqual(['kept', 'saved']);
  expect(getNoteIds(await openDatabase(files))).toEqual(['kept', 'saved']);
});

test('saves during a compaction', async () => {
  const files = loadFormat1Files();
  const database = await openDatabase(files);
  await database.runTransaction((transaction) => {
    for (let index = 0; index < 1000; index++) transaction.create('notes', createSampleNote({}));
  });
  await addNote(database, { id: 'concurrent' });
  expect(await files.getSize('database/changes.3.journal')).toBeNull();
  await database.close();
  expect(await files.getSize('database/changes.3.journal')).not.toBeNull();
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

test("findLocalBy sees the transaction's own changes", async () => {
  const database = await openDatabase();
  await database.runTransaction((transaction) => {
    for (const id of ['kept', 'changed', 'removed']) transaction.setLocal(DRAFTS, { id, text: 'a' });
  });

  await database.runReplicaTransaction((transaction) => {
    transaction.setLocal(DRAFTS, { id: 'changed', text: 'b' });
    transaction.setLocal(DRAFTS, { id: 'added', text: 'a' });
    transaction.removeLocal(DRAFTS, 'removed');
    const findIds = (text: string) => transaction.findLocalBy(DRAFTS, 'text', text).map(({ id }) => id);
    expect(['a', 'b'].map(findIds)).toEqual([['kept', 'added'], ['changed']]);
  });
});

test("an account's files cannot reach another account's", async () => {
  const files = new MemoryFileStore();
  await createAccountFileStore(files, 'ana').writeFile('media/a', 'private');
  const otherFiles = createAccountFileStore(files, 'ben');
  expect(await otherFiles.listDirectory('')).toEqual([]);
  await expect(otherFiles.readBytes('../ana/media/a')).rejects.toThrow('leaves directory');
});
