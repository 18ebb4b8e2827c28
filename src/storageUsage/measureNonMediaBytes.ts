import { MEDIA_DIRECTORY } from '../storage';
import type { FileStore } from '../types';
import { TimeSlicer } from '../utils/TimeSlicer';

/** Bounds how long a save waits behind the listings. */
const CONCURRENT_LISTING_COUNT = 16;

/**
 * Size of everything outside the media directory: the database, transcripts, AI outputs, caches and a recording
 * in progress. That is one directory per processed note, so it runs in time slices. Null once `signal` aborts.
 */
export async function measureNonMediaBytes(files: FileStore, signal: AbortSignal): Promise<number | null> {
  const slicer = new TimeSlicer();
  const pendingDirectories = [''];
  let totalBytes = 0;

  async function measureDirectory(directory: string) {
    for (const { name, isDirectory, sizeBytes } of await files.listDirectory(directory)) {
      const path = directory === '' ? name : `${directory}/${name}`;
      if (isDirectory && path !== MEDIA_DIRECTORY) pendingDirectories.push(path);
      totalBytes += sizeBytes;
    }
  }

  while (pendingDirectories.length > 0 && !signal.aborted) {
    await Promise.all(pendingDirectories.splice(-CONCURRENT_LISTING_COUNT).map(measureDirectory));
    await slicer.yieldIfDue();
  }
  return signal.aborted ? null : totalBytes;
}
