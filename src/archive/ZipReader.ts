import { defineErrors, sumBy } from '@cuemark/domain';
import { buf as updateCrc32 } from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';
import type { FileStore } from '../types';
import { TimeSlicer } from '../utils/TimeSlicer';

const END_RECORD = { signature: 0x06054b50, length: 22 };
const DIRECTORY_RECORD = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTES = 48 * 1024 * 1024;
const STORED_METHOD = 0;
const READ_LENGTH = 1024 * 1024;
/** Deflate expands at most 1,032 times, so this bounds one step's output. */
const INFLATE_STEP_LENGTH = 4 * 1024;

export const createArchiveError = defineErrors({ archive_damaged: 'This file is damaged or incomplete.' });

export interface ZipEntry {
  name: string;
  /** Uncompressed. `readEntry` never delivers more. */
  sizeBytes: number;
  compressedBytes: number;
  method: number;
  crc32: number;
  headerOffset: number;
}

const createView = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function hasRecord(view: DataView, index: number, { signature, length }: typeof END_RECORD): boolean {
  return index + length <= view.byteLength && view.getUint32(index, true) === signature;
}

function assertIntact(condition: boolean, message: string): void {
  if (!condition) throw createArchiveError('archive_damaged', message);
}

/** Returns a function from the next compressed bytes to their output. */
function createInflater(): (bytes: Uint8Array) => Uint8Array[] {
  const chunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => chunks.push(chunk));
  return (bytes) => {
    try {
      inflate.push(bytes);
    } catch (cause) {
      throw createArchiveError('archive_damaged', 'An entry has invalid deflate data', { cause });
    }
    return chunks.splice(0);
  };
}

/**
 * Reads a zip archive, without Zip64, through its central directory. fflate's streaming reader cannot: it ends a
 * stored entry at the first zip signature, which a stored Word document contains. Damage is `archive_damaged`.
 */
export class ZipReader {
  private readonly slicer = new TimeSlicer();

  constructor(
    private readonly files: FileStore,
    private readonly path: string,
  ) {}

  async listEntries(): Promise<ZipEntry[]> {
    const { entryCount, offset, length } = await this.findDirectory();
    const bytes = await this.readRange(offset, length);
    const view = createView(bytes);
    const entries: ZipEntry[] = [];
    for (let index = 0; entries.length < entryCount;) {
      assertIntact(hasRecord(view, index, DIRECTORY_RECORD), `The directory has no record at index ${index}`);
      const nameIndex = index + DIRECTORY_RECORD.length;
      const nameEndIndex = nameIndex + view.getUint16(index + 28, true);
      entries.push({
        name: strFromU8(bytes.subarray(nameIndex, nameEndIndex)),
        method: view.getUint16(index + 10, true),
        crc32: view.getInt32(index + 16, true),
        compressedBytes: view.getUint32(index + 20, true),
        sizeBytes: view.getUint32(index + 24, true),
        headerOffset: view.getUint32(index + 42, true),
      });
      index = nameEndIndex + view.getUint16(index + 30, true) + view.getUint16(index + 32, true);
      await this.slicer.yieldIfDue();
    }
    const totalBytes = sumBy(entries, ({ compressedBytes }) => compressedBytes);
    assertIntact(totalBytes <= offset, `Entries of totalBytes ${totalBytes} overlap before offset ${offset}`);
    return entries;
  }

  /** Streams the content. The checksum is verified after the last chunk, so commit nothing before this resolves. */
  async readEntry(entry: ZipEntry, onChunk: (chunk: Uint8Array) => void | Promise<void>): Promise<void> {
    const { headerOffset, compressedBytes, sizeBytes, method } = entry;
    const header = createView(await this.readRange(headerOffset, LOCAL_HEADER.length));
    assertIntact(hasRecord(header, 0, LOCAL_HEADER), `There is no entry at headerOffset ${headerOffset}`);
    const dataOffset =
      headerOffset + LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
    const inflateBytes = method === STORED_METHOD ? null : createInflater();
    const stepLength = inflateBytes ? INFLATE_STEP_LENGTH : READ_LENGTH;
    let outputBytes = 0;
    let crc32 = 0;
    for (let offset = 0; offset < compressedBytes && outputBytes < sizeBytes; offset += READ_LENGTH) {
      const block = await this.readRange(
        dataOffset + offset,
        Math.min(READ_LENGTH, compressedBytes - offset),
      );
      for (let index = 0; index < block.length && outputBytes < sizeBytes; index += stepLength) {
        const step = block.subarray(index, index + stepLength);
        for (const chunk of inflateBytes?.(step) ?? [step]) {
          outputBytes += chunk.length;
          assertIntact(outputBytes <= sizeBytes, `outputBytes ${outputBytes} exceeds sizeBytes ${sizeBytes}`);
          crc32 = updateCrc32(chunk, crc32);
          await onChunk(chunk);
        }
        // fflate buffers whatever follows the end of a stream, in quadratic time.
        assertIntact(
          offset + index <= 2 * outputBytes + READ_LENGTH,
          `The data ends after outputBytes ${outputBytes}`,
        );
        await this.slicer.yieldIfDue();
      }
    }
    assertIntact(
      outputBytes === sizeBytes && crc32 === entry.crc32,
      `The entry at headerOffset ${headerOffset} fails its checksum`,
    );
  }

  private async findDirectory() {
    const archiveBytes = (await this.files.getSize(this.path)) ?? 0;
    const tailLength = Math.min(archiveBytes, END_RECORD.length + MAX_COMMENT_LENGTH);
    const view = createView(await this.readRange(archiveBytes - tailLength, tailLength));
    let index = tailLength - END_RECORD.length;
    while (index >= 0 && !hasRecord(view, index, END_RECORD)) index--;
    assertIntact(index >= 0, 'The archive has no end record');
    const [length, offset] = [view.getUint32(index + 12, true), view.getUint32(index + 16, true)];
    assertIntact(
      length <= MAX_DIRECTORY_BYTES && offset + length <= archiveBytes,
      `The directory has offset ${offset} and length ${length}`,
    );
    return { entryCount: view.getUint16(index + 10, true), offset, length };
  }

  private readRange(offset: number, length: number): Promise<Uint8Array> {
    return this.files.readBytes(this.path, { offset, length });
  }
}
