import { buf as updateCrc32 } from 'crc-32';
import type { FileStore } from '../types';
import { TimeSlicer } from './TimeSlicer';

const BLOCK_LENGTH = 256 * 1024;

export async function computeFileCrc32(files: FileStore, path: string, sizeBytes: number): Promise<number> {
  const slicer = new TimeSlicer();
  let crc32 = 0;
  for (let offset = 0; offset < sizeBytes; offset += BLOCK_LENGTH) {
    crc32 = updateCrc32(await files.readBytes(path, { offset, length: BLOCK_LENGTH }), crc32);
    await slicer.yieldIfDue();
  }
  return crc32 >>> 0;
}
