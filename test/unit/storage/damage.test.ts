import fc from 'fast-check';
import { DAMAGE_REPORTS, type LocalDatabase, QUARANTINE_DIRECTORY } from '../../../src/storage';
import { CrashingFileStore } from '../../support/CrashingFileStore';
import { createTestDatabase } from '../../support/createTestDatabase';
import { FILE_DAMAGE } from '../../support/fileDamage';
import { limitDiskSpace } from '../../support/limitDiskSpace';
import { MemoryFileStore } from '../../support/MemoryFileStore';

const ROWS = { name: 'rows' };
const POSITIONS = { name: 'positions' };
const LONG_TEXT = 'é'.repeat(10_000);

const openDatabase = (files) => createTestDatabase({ files });
const getVersions = (database: LocalDatabase) =>
  Object.fromEntries(
    database
      .getLocalTable(ROWS)
      .getAll()
      .map(({ id, version }) => [id, version]),
  );
const getReports = (database: LocalDatabase) => database.getLocalTable(DAMAGE_REPORTS).getAll();
const listFileNames = async (files, directory = 'database') =>
  (await files.listDirectory(directory)).map(({ name }) => name).sort();

function writeRows(database: LocalDatabase, rowCount: number, version: number) {
  return database.runTransaction((transaction) => {
    for (let index = 0; index < rowCount; index++)
      transaction.setLocal(ROWS, { id: `r${index}`, version, text: LONG_TEXT });
  });
}

function startCompaction(database: LocalDatabase) {
  return database.runTransaction((transaction) => {
    for (let index = 0; index < 60; index++)
      transaction.setLocal(POSITIONS, { id: `p${index}`, text: LONG_TEXT });
  });
}

/** Row counts of writes that cause two snapshots, a rewrite of the journal, and plain appends. */
const WORKLOAD = [2, 40, 1, 35, 12, 12, 12, 3, 1];

/** Stops at the first failure. Returns each state that was acknowledged, and the one that was attempted. */
async function runWorkload(files, rowCounts = WORKLOAD) {
  const states = [{}];
  let database: LocalDatabase;
  for (const [version, rowCount] of rowCounts.entries()) {
    database = await openDatabase(files);
    const isSaved = await writeRows(database, rowCount, version).then(
      () => true,
      () => false,
    );
    await database.close();
    const state = { ...states.at(-1) };
    for (let index = 0; index < rowCount; index++) state[`r${index}`] = version;
    if (!isSaved) return { states, attemptedState: state };
    states.push(state);
  }
  return { states, attemptedState: states.at(-1) };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('a power cut at any file operation, damaging any file that it wrote last, leaves a recent state', async () => {
  let changeCount = 0;
  for (let hasCrashed = true; hasCrashed; changeCount++) {
    const files = Object.assign(new CrashingFileStore(), { remainingChangeCount: changeCount });
    const { states, attemptedState } = await runWorkload(files);
    hasCrashed = files.hasCrashed;
    const paths = [...files.contentByPath.keys()];
    const newestPaths = ['.journal', '.snapshot'].flatMap(
      (suffix) => paths.findLast((path) => path.endsWith(suffix)) ?? [],
    );
    for (const path of newestPaths) {
      for (const [damageIndex, damageBytes] of Object.values(FILE_DAMAGE).entries()) {
        const [percent] = fc.sample(fc.nat(99), {
          seed: 2 * changeCount + damageIndex,
          numRuns: 1,
          unbiased: true,
        });
        const damagedFiles = files.restart();
        await damagedFiles.writeFile(path, damageBytes(await damagedFiles.readBytes(path), percent / 100));
        const database = await openDatabase(damagedFiles);
        const expectedStates = path.endsWith('.snapshot') ? states.slice(-1) : states.slice(-4);
        expect([...expectedStates, attemptedState]).toContainEqual(getVersions(database));
        await writeRows(database, 1, -1);
        await database.close();
        const reopened = await openDatabase(damagedFiles);
        expect([getVersions(reopened), getReports(reopened)]).toEqual([
          getVersions(database),
          getReports(database),
        ]);
      }
    }
  }
  expect(changeCount).toBeGreaterThan(20);
}, 120_000);

test('a disk that fills during any write keeps every saved change, and leaves no partial file', async () => {
  let writeIndex = 0;
  for (let isFull = true; isFull; writeIndex++) {
    const { files, disk } = limitDiskSpace(new MemoryFileStore(), writeIndex, 0.5);
    const { states } = await runWorkload(files);
    isFull = disk.capacityBytes < Infinity;
    const database = await openDatabase(files);
    expect([getVersions(database), getReports(database)]).toEqual([states.at(-1), []]);
    for (const name of await listFileNames(files)) {
      expect(name).not.toMatch(/tmp$/);
      if (name.endsWith('.snapshot')) expect(await files.readText(`database/${name}`)).toMatch(/\]$/);
    }

    disk.capacityBytes = Infinity;
    await writeRows(database, 1, -1);
    await database.close();
    expect(getVersions(await openDatabase(files))).toEqual({ ...states.at(-1), r0: -1 });
  }
  expect(writeIndex).toBeGreaterThan(12);
}, 120_000);

test('a row can be removed on a disk that something else has filled', async () => {
  const memoryFiles = new MemoryFileStore();
  await runWorkload(memoryFiles, [2]);
  const { files } = limitDiskSpace(memoryFiles, 0, 0);
  await (await openDatabase(files)).runTransaction((transaction) => transaction.removeLocal(ROWS, 'r0'));
  expect(getVersions(await openDatabase(files))).toEqual({ r1: 0 });
});

test('a damaged snapshot is rebuilt from the previous generation, set aside and reported once', async () => {
  const files = new MemoryFileStore();
  const { states } = await runWorkload(files);
  await files.writeFile('database/local-rows.3.snapshot', 'damaged');

  await openDatabase(files);
  const database = await openDatabase(files);
  expect(getVersions(database)).toEqual(states.at(-1));
  expect(getReports(database)).toMatchObject([{ incompleteTableNames: [], hasLostChanges: false }]);
  const [fileName] = await listFileNames(files, QUARANTINE_DIRECTORY);
  expect(await files.readText(`${QUARANTINE_DIRECTORY}/${fileName}`)).toBe('damaged');
});

test.each([
  ['a value', '"version":3', '"version":7', (database) => database.verifySnapshots()],
  ['an id', '"r20"', '"x20"', (database) => database.verifySnapshots()],
  ['a value, before a compaction', '"version":3', '"version":7', startCompaction],
  ['its length', /\n.*\n/g, '\n', () => undefined],
])('a snapshot that is valid JSON is repaired after a change of %s', async (_name, pattern, text, verify) => {
  const files = new MemoryFileStore();
  const { states } = await runWorkload(files);
  const path = 'database/local-rows.3.snapshot';
  await files.writeFile(path, (await files.readText(path)).replaceAll(pattern, text));

  const database = await openDatabase(files);
  await verify(database);
  await database.close();
  for (const repaired of [database, await openDatabase(files)]) {
    expect(getVersions(repaired)).toEqual(states.at(-1));
    expect(getReports(repaired)).toMatchObject([{ incompleteTableNames: [], hasLostChanges: false }]);
  }
});

describe('a table that has no previous generation', () => {
  const POSITIONS_PATH = 'database/local-positions.2.snapshot';
  let files: MemoryFileStore;

  beforeEach(async () => {
    files = new MemoryFileStore();
    await (
      await openDatabase(files)
    ).runTransaction((transaction) =>
      ['a', 'b', 'c'].forEach((id) => transaction.setLocal(POSITIONS, { id })),
    );
    await runWorkload(files, [40, 40]);
  });

  test.each([
    ['one damaged row', (text: string) => text.replace('"b"', '\0\0\0'), ['a', 'c']],
    ['its end missing', (text: string) => text.slice(0, -3), ['a', 'b']],
    ['only zeros', (text: string) => '\0'.repeat(text.length), []],
    ['no file', null, []],
  ])('keeps what parses with %s', async (_name, damageText, expectedIds) => {
    if (damageText) await files.writeFile(POSITIONS_PATH, damageText(await files.readText(POSITIONS_PATH)));
    else await files.removePath(POSITIONS_PATH);

    for (const store of [limitDiskSpace(files, 0, 0).files, files, files]) {
      const database = await openDatabase(store);
      expect(database.getLocalTable(POSITIONS).getAll()).toEqual(expectedIds.map((id) => ({ id })));
      expect(database.getLocalTable(ROWS).getAll()).toHaveLength(40);
      expect(getReports(database)).toMatchObject([{ incompleteTableNames: ['local-positions'] }]);
    }
  });

  test('sets aside a file that cannot be read, but changes nothing while no file can', async () => {
    const failReads = (isFailing: (path: string) => boolean) => {
      const failingFiles = Object.create(files);
      for (const name of ['readBytes', 'readText'])
        failingFiles[name] = (path: string) =>
          isFailing(path) ? Promise.reject(new Error('EIO')) : files[name](path);
      return failingFiles;
    };
    await expect(openDatabase(failReads(() => true))).rejects.toMatchObject({ code: 'database_unreadable' });
    expect(getReports(await openDatabase(files))).toEqual([]);

    const database = await openDatabase(failReads((path) => path === POSITIONS_PATH));
    expect(database.getLocalTable(ROWS).getAll()).toHaveLength(40);
    expect(await listFileNames(files, QUARANTINE_DIRECTORY)).toHaveLength(1);
  });
});

test('a zeroed line in the middle of the journal loses only its own transaction', async () => {
  const files = new MemoryFileStore();
  await runWorkload(files, [3, 2, 1]);
  const lines = (await files.readText('database/changes.1.journal')).split(/(?<=\n)/);
  await files.writeFile('database/changes.1.journal', lines.with(2, '\0'.repeat(100)).join(''));

  const database = await openDatabase(files);
  expect(getVersions(database)).toEqual({ r0: 2, r1: 0, r2: 0 });
  expect(getReports(database)).toMatchObject([
    { hasLostChanges: true, unverifiedRowKeys: ['local-rows/r0'] },
  ]);
});

test('only the files of the previous generation are kept', async () => {
  const files = new MemoryFileStore();
  await runWorkload(files, [40, 40, 40, 12, 12, 12, 12, 12, 12, 12]);
  expect(await listFileNames(files)).toEqual([
    'changes.3.journal',
    'changes.6.journal',
    'changes.7.journal',
    'local-rows.3.snapshot',
    'local-rows.4.snapshot',
    'reserve',
  ]);
});
