import type { FileStore } from '../types';

const BLOCK_SIZE_BYTES = 256 * 1024;
const MAX_HEADER_SIZE_BYTES = 256;

export interface StoredFile {
  files: FileStore;
  path: string;
  sizeBytes: number;
}

/**
 * Visits consecutive records (frames, chunks or elements) with one block in memory. `visitRecord` returns
 * the distance to the next record. It can read 256 bytes from `index`; those past the end of the file are zero.
 */
export async function scanRecords(
  { files, path, sizeBytes }: StoredFile,
  startOffset: number,
  visitRecord: (view: DataView, index: number, remainingBytes: number) => number,
): Promise<void> {
  const block = new Uint8Array(BLOCK_SIZE_BYTES + MAX_HEADER_SIZE_BYTES);
  const view = new DataView(block.buffer);
  for (let offset = startOffset; offset < sizeBytes;) {
    const bytes = await files.readBytes(path, { offset, length: block.length });
    block.fill(0, bytes.length).set(bytes);
    const endIndex = Math.min(BLOCK_SIZE_BYTES, sizeBytes - offset);
    let index = 0;
    while (index < endIndex) index += Math.max(1, visitRecord(view, index, sizeBytes - offset - index));
    offset += index;
  }
}

export function readAscii(view: DataView, index: number, length: number): string {
  const availableLength = Math.min(length, view.byteLength - index);
  return String.fromCharCode(...new Uint8Array(view.buffer, view.byteOffset + index, availableLength));
}
