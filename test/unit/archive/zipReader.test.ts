import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { ZipReader, ZipWriter } from '../../../src/archive';
import { MemoryFileStore } from '../../support/MemoryFileStore';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const TEXT = 'Søren, 会议. '.repeat(20_000);

async function readArchive(bytes: Uint8Array, onChunk = jest.fn()) {
  const reader = new ZipReader(new MemoryFileStore(new Map([['a.zip', bytes]])), 'a.zip');
  const contentByName: Record<string, string> = {};
  for (const entry of await reader.listEntries()) {
    const chunks: Uint8Array[] = [];
    await reader.readEntry(entry, (chunk) => onChunk(chunks.push(chunk)));
    contentByName[entry.name] = Buffer.concat(chunks).toString('hex');
  }
  return contentByName;
}

test('reads what ZipWriter wrote, including a stored archive and an empty file', async () => {
  const nestedArchive = zipSync({ 'word/document.xml': strToU8(TEXT) });
  const files = new MemoryFileStore(new Map([['nested', nestedArchive]]));
  const writer = new ZipWriter(files, 'a.zip');
  await writer.addFile('Offer.docx', 'nested');
  await writer.addText('会议/note.md', TEXT);
  await writer.addText('empty', '');
  await writer.close();
  expect(await readArchive(await files.readBytes('a.zip'))).toEqual({
    'Offer.docx': Buffer.from(nestedArchive).toString('hex'),
    '会议/note.md': Buffer.from(TEXT).toString('hex'),
    empty: '',
  });
});

test('a changed byte or a truncation never yields wrong content or another error', async () => {
  const archive = zipSync(
    { text: strToU8(TEXT.slice(0, 500)), stored: [strToU8('audio'), { level: 0 }] },
    { mtime: new Date(2027, 0, 7) },
  );
  const expectedContents = Object.values(await readArchive(archive));
  await fc.assert(
    fc.asyncProperty(
      fc.nat(archive.length - 1),
      fc.nat(255),
      fc.boolean(),
      async (index, byte, isTruncated) => {
        const damagedArchive = isTruncated ? archive.slice(0, index) : archive.with(index, byte);
        await readArchive(damagedArchive).then(
          (contents) => expect(expectedContents).toEqual(expect.arrayContaining(Object.values(contents))),
          (error) => expect(error.code).toBe('archive_damaged'),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('stops inflating at the declared size', async () => {
  const archive = Buffer.from(zipSync({ zeros: new Uint8Array(8 * 1024 * 1024) }));
  archive.writeUInt32LE(100, archive.lastIndexOf('PK\x01\x02') + 24);
  const onChunk = jest.fn();
  await expect(readArchive(archive, onChunk)).rejects.toThrow('exceeds sizeBytes 100');
  expect(onChunk).not.toHaveBeenCalled();
});
