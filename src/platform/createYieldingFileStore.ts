import type { FileStore } from '../types';
import { TimeSlicer } from '../utils/TimeSlicer';

type FileOperation = (...parameters: unknown[]) => Promise<unknown>;

/**
 * expo-file-system's calls are synchronous, so a loop that awaits them would run as one task. Each operation of
 * the result starts at once, which keeps their order, and resolves in a later task once a time slice has passed.
 */
export function createYieldingFileStore(files: FileStore): FileStore {
  const slicer = new TimeSlicer();
  const entries = (Object.entries(files) as [string, FileOperation][]).map(([name, runOperation]) => [
    name,
    async (...parameters: unknown[]) => {
      const result = await runOperation(...parameters);
      await slicer.yieldIfDue();
      return result;
    },
  ]);
  return Object.fromEntries(entries) as FileStore;
}
