import { createStore } from 'zustand/vanilla';
import { startIncomingFileImport } from '../../../src/importing';
import { consumeIncomingFiles } from '../../../src/platform/consumeIncomingFiles';

/** Like the native module, this keeps the latest share until it is cleared. */
let mockPayloads = [];

jest.mock('expo-file-system', () => ({}));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockPayloads.map(({ value }) => ({ value })),
  getResolvedSharedPayloadsAsync: async () => mockPayloads,
  clearSharedPayloads: () => (mockPayloads = []),
}));

function shareFile(name: string) {
  mockPayloads = [
    {
      value: `content://${name}`,
      contentUri: `file:/cache/${name}`,
      originalName: name,
      contentMimeType: null,
      contentSize: null,
    },
  ];
}

test('imports each share once, including one that arrives during an import', async () => {
  const lifecycle = createStore(() => ({ isForeground: true }));
  const importedFiles = [];
  shareFile('first.m4a');
  const stopImport = await new Promise<() => void>((resolve) => {
    const stop = startIncomingFileImport(
      { sharing: { consumeIncomingFiles }, lifecycle },
      {
        async importFiles(files) {
          if (importedFiles.push(...files) > 1) return setImmediate(() => resolve(stop));
          shareFile('second.pdf');
          lifecycle.setState({ isForeground: true });
        },
      },
    );
  });
  stopImport();

  expect(importedFiles).toMatchObject([
    { uri: 'file:///cache/first.m4a', sizeBytes: 0 },
    { fileName: 'second.pdf' },
  ]);
  expect(mockPayloads).toEqual([]);
});
