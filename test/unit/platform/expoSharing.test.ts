import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { expoSharing } from '../../../src/platform/expoSharing';

jest.mock('expo-file-system', () => jest.requireActual('../../support/expoFileSystemDouble'));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('../../../src/utils/logError');

const sourceFile = new File(Paths.document, 'source');
const sharedFile = { uri: sourceFile.uri, fileName: '[Draft] m^2.md', mime: 'text/markdown' };
const getSharedCopy = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

beforeAll(() => sourceFile.write('Text'));
afterEach(() => jest.clearAllMocks());
afterAll(() => [Paths.document, Paths.cache].forEach((directory) => directory.delete()));

test("the shared copy's name has no character that java.net.URI rejects", async () => {
  await expoSharing.shareFile(sharedFile);
  expect(getSharedCopy().name).toBe('_Draft_ m_2.md');
});

test('a file that no Android app can view falls back to the share sheet', async () => {
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await expoSharing.openFile(sharedFile);
  expect(await getSharedCopy().text()).toBe('Text');
});
