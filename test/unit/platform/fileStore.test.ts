import { expoFileStore } from '../../../src/platform/expoFileStore';
import { EXPECTED_FILE_STORE_OBSERVATIONS, observeFileStore } from '../../support/fileStoreContract';
import { MemoryFileStore } from '../../support/MemoryFileStore';

jest.mock('expo-file-system', () => jest.requireActual('../../support/expoFileSystemDouble'));

test.each([
  ['expoFileStore', expoFileStore],
  ['MemoryFileStore', new MemoryFileStore()],
])('%s meets the FileStore contract', async (_name, files) => {
  expect(await observeFileStore(files)).toEqual(EXPECTED_FILE_STORE_OBSERVATIONS);
});
