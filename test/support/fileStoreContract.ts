import type { FileStore } from '../../src/types';

/** Exercises a `FileStore`. Self-contained, so that Playwright can run its source in the browser. */
export async function observeFileStore(files: FileStore) {
  const isRejected = (operation: Promise<unknown>) =>
    operation.then(
      () => false,
      () => true,
    );
  const listSorted = async (directory: string) =>
    (await files.listDirectory(directory)).sort((left, right) => left.name.localeCompare(right.name));

  await files.writeFile('contract/text.txt', 'longer original content');
  await files.writeFile('contract/text.txt', 'caf');
  await files.appendFile('contract/text.txt', 'é 会议');
  await files.appendFile('contract/nested/bytes.bin', new Uint8Array([9, 1, 2, 3]).subarray(1));
  await Promise.all(
    [4, 5].map((byte) => files.appendFile('contract/nested/bytes.bin', new Uint8Array([byte]))),
  );
  const readRange = async (offset: number, length: number) =>
    Array.from(await files.readBytes('contract/nested/bytes.bin', { offset, length }));
  const afterWrites = {
    text: await files.readText('contract/text.txt'),
    hasModificationTime: (await files.getModifiedAt('contract/text.txt')) > Date.UTC(2020),
    ranges: [await readRange(1, 2), await readRange(3, 100), await readRange(50, 1)],
    entries: await listSorted('contract'),
  };

  const refusesOverwritingMove = await isRejected(
    files.moveFile('contract/text.txt', 'contract/nested/bytes.bin'),
  );
  await files.moveFile('contract/nested/bytes.bin', 'contract/moved/bytes.bin');
  await files.copyFromUri(await files.getUri('contract/moved/bytes.bin'), 'contract/copied/bytes.bin');
  const afterMove = {
    refusesOverwritingMove,
    sourceSize: await files.getSize('contract/nested/bytes.bin'),
    copiedBytes: Array.from(await files.readBytes('contract/copied/bytes.bin')),
  };

  await files.removePath('contract/text.txt');
  await files.removePath('contract');
  await files.removePath('contract/missing');
  const afterRemoval = {
    entries: await listSorted('contract'),
    size: await files.getSize('contract/moved/bytes.bin'),
    refusesRead: await isRejected(files.readBytes('contract/moved/bytes.bin')),
  };
  return { afterWrites, afterMove, afterRemoval, hasFreeSpace: (await files.getAvailableBytes()) > 0 };
}

export const EXPECTED_FILE_STORE_OBSERVATIONS = {
  afterWrites: {
    text: 'café 会议',
    hasModificationTime: true,
    ranges: [[2, 3], [4, 5], []],
    entries: [
      { name: 'nested', isDirectory: true, sizeBytes: 0 },
      { name: 'text.txt', isDirectory: false, sizeBytes: 12 },
    ],
  },
  afterMove: { refusesOverwritingMove: true, sourceSize: null, copiedBytes: [1, 2, 3, 4, 5] },
  afterRemoval: { entries: [], size: null, refusesRead: true },
  hasFreeSpace: true,
};
