import { openAccountDatabase } from '../../../src/account';
import type { Migration } from '../../../src/account/migrations';
import { CrashingFileStore } from '../../support/CrashingFileStore';

const HISTORY = { name: 'history' };

const createMigration = (name: string): Migration => ({
  name,
  migrateFiles: (files) => files.writeFile(name, 'migrated'),
  migrateRows(transaction, database) {
    const rowCount = database.getLocalTable(HISTORY).getAll().length;
    transaction.setLocal(HISTORY, { id: `${rowCount} ${name}` });
  },
});
const MIGRATIONS = [createMigration('first'), createMigration('second')];
const openDatabase = (files: CrashingFileStore, migrations = MIGRATIONS) =>
  openAccountDatabase({ files, ownerId: 'ana', clock: Date }, migrations);

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('each migration commits once and in order, whichever file operation a crash interrupts', async () => {
  for (let changeCount = 0; ; changeCount++) {
    const files = Object.assign(new CrashingFileStore(), { remainingChangeCount: changeCount });
    await Promise.allSettled([openDatabase(files)]);
    const { hasCrashed } = files;
    const restartedFiles = files.restart();
    const database = await openDatabase(restartedFiles);
    expect(database.getLocalTable(HISTORY).getAll()).toEqual([{ id: '0 first' }, { id: '1 second' }]);
    for (const { name } of MIGRATIONS) expect(await restartedFiles.readText(name)).toBe('migrated');
    if (!hasCrashed) break;
  }
});

test('a database that a later release migrated is refused', async () => {
  const files = new CrashingFileStore();
  await openDatabase(files);
  await expect(openDatabase(files.restart(), MIGRATIONS.slice(0, 1))).rejects.toMatchObject({
    code: 'database_too_new',
  });
});
