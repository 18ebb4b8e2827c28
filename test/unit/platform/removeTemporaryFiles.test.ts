import { Directory, File, Paths } from 'expo-file-system';
import { removeTemporaryFiles } from '../../../src/platform/removeTemporaryFiles';

jest.mock('expo-file-system', () => {
  const double = jest.requireActual('../../support/expoFileSystemDouble');
  const container = double.Paths.document;
  const [document, cache] = ['Documents', 'Library/Caches'].map(
    (path) => new double.Directory(container, path),
  );
  return { ...double, Paths: { document, cache } };
});
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

test('removes the copies of pickers and sharing from an iOS container, and no document', async () => {
  const files = [
    'Documents/accounts',
    'Library/Caches/shared',
    'Library/Caches/ImagePicker',
    'tmp/app.cuemark-Inbox',
    'tmp/ReactNative',
  ].map((path) => new File(new Directory(Paths.document.parentDirectory, path), 'copy'));
  for (const file of files) file.create({ intermediates: true });
  await removeTemporaryFiles();
  expect(files.map(({ exists }) => exists)).toEqual([true, false, false, false, false]);
});
