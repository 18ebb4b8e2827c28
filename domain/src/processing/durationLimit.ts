import { SECOND_MS } from '../common';
import { MAX_RECORDING_DURATION_MS } from '../notes';
import { createProcessingError } from './contracts';

/** Encoder padding and stop latency make a recording that ended at the limit slightly longer than it. */
export const MAX_PROCESSABLE_DURATION_MS = MAX_RECORDING_DURATION_MS + 5 * SECOND_MS;

export function assertProcessableDuration(durationMs: number): void {
  if (durationMs > MAX_PROCESSABLE_DURATION_MS) {
    throw createProcessingError(
      'recording_too_long',
      `durationMs ${durationMs} exceeds ${MAX_PROCESSABLE_DURATION_MS}`,
    );
  }
}
