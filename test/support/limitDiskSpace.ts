import type { FileStore } from '../../src/types';
import type { MemoryFileStore } from './MemoryFileStore';

/** A view of `files` whose disk becomes full during write `writeIndex`. After that, only removals make room. */
export function limitDiskSpace(files: MemoryFileStore, writeIndex: number, writtenFraction: number) {
  const getUsedBytes = () => [...files.contentByPath.values()].reduce((sum, { length }) => sum + length, 0);
  const disk = { capacityBytes: Infinity };
  let writeCount = 0;

  async function appendFile(path: string, content: Uint8Array | string) {
    const bytes = Buffer.from(content);
    if (writeCount++ === writeIndex)
      disk.capacityBytes = getUsedBytes() + Math.floor(bytes.length * writtenFraction);
    const writtenBytes = bytes.subarray(0, Math.max(0, disk.capacityBytes - getUsedBytes()));
    await files.appendFile(path, writtenBytes);
    if (writtenBytes.length < bytes.length) throw new Error('ENOSPC');
  }

  const view: FileStore = Object.assign(Object.create(files), {
    appendFile,
    writeFile: (path: string, content: Uint8Array | string) =>
      files.writeFile(path, '').then(() => appendFile(path, content)),
    getAvailableBytes: async () => Math.max(0, disk.capacityBytes - getUsedBytes()),
  });
  return { files: view, disk };
}
