import { expoFileStore } from '../../../src/platform/expoFileStore';
import { createTestDatabase } from '../../support/createTestDatabase';
import { nativeProcess, Paths } from '../../support/expoFileSystemDouble';
import { EXPECTED_FILE_STORE_OBSERVATIONS, observeFileStore } from '../../support/fileStoreContract';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { storeNote } from '../../support/noteFixtures';

jest.mock('expo-file-system', () => jest.requireActual('../../support/expoFileSystemDouble'));

test.each([
  ['expoFileStore', expoFileStore],
  ['MemoryFileStore', new MemoryFileStore()],
])('%s meets the FileStore contract', async (_name, files) => {
  expect(await observeFileStore(files)).toEqual(EXPECTED_FILE_STORE_OBSERVATIONS);
});

test('an append on a full disk rejects without ending the process', async () => {
  await expoFileStore.writeFile('full.txt', 'a');
  const diskSpace = jest.replaceProperty(Paths, 'availableDiskSpace', 0);
  await expect(expoFileStore.appendFile('full.txt', 'b')).rejects.toThrow('No space');
  expect(nativeProcess.hasCrashed).toBe(false);
  diskSpace.restore();
});

test('the database opens and saves after a line that is torn inside a character', async () => {
  const openDatabase = () => createTestDatabase({ files: expoFileStore });
  const first = await storeNote(await openDatabase(), { title: 'Café' });
  await expoFileStore.appendFile(
    'database/changes.1.journal',
    Buffer.from('00000000 ["Café').subarray(0, -1),
  );
  const second = await storeNote(await openDatabase());
  expect((await openDatabase()).getTable('notes').getAll()).toEqual([first, second]);
  expect(await expoFileStore.listDirectory('damaged')).toEqual([]);
});
