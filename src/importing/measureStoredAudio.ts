import { AppError } from '@cuemark/domain';
import type { StoredFile } from './storedFile';

/** A note's fields for an existing file; null when that is not playable audio. */
export async function measureStoredAudio(file: StoredFile) {
  // The format parsers are evaluated on first use, not at start-up.
  const { inspectFile } = await import('./inspectFile');
  try {
    const { kind, durationMs, ...format } = await inspectFile(file, file.path);
    return kind === 'audio'
      ? { audio: { ...format, sizeBytes: file.sizeBytes, chunkCount: 1 }, durationMs }
      : null;
  } catch (error) {
    if (error instanceof AppError) return null;
    throw error;
  }
}
