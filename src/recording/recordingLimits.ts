import { MAX_RECORDING_DURATION_MS, MINUTE_MS, SECOND_MS } from '@cuemark/domain';
import type { ActiveRecording } from './ActiveRecording';
import type { AutoSaveReason, RecorderWarning } from './recorderState';

const MEGABYTE = 1024 * 1024;
/** Leaves room to copy the audio and to write the database. Assembly also needs `earlierSegmentBytes`. */
export const MIN_AVAILABLE_BYTES = 50 * MEGABYTE;
const LOW_STORAGE_WARNING_BYTES = 150 * MEGABYTE;
const DURATION_WARNING_MS = MAX_RECORDING_DURATION_MS - 5 * MINUTE_MS;
/** The native timer measures clock time, so it can fire slightly before the audio reaches the limit. */
const NATIVE_TIMER_TOLERANCE_MS = 10 * SECOND_MS;

type Progress = ReturnType<ActiveRecording['getProgress']>;

export function getAutoSaveReason(
  { state, capturedMs, earlierSegmentBytes }: Progress,
  availableBytes: number,
): AutoSaveReason | null {
  const toleranceMs = state === 'finished' ? NATIVE_TIMER_TOLERANCE_MS : 0;
  if (capturedMs + toleranceMs >= MAX_RECORDING_DURATION_MS) return 'duration_limit';
  if (state === 'finished') return 'system_stop';
  return availableBytes < MIN_AVAILABLE_BYTES + earlierSegmentBytes ? 'low_storage' : null;
}

/** The most urgent warning that applies. */
export function getWarning(progress: Progress, availableBytes: number): RecorderWarning | null {
  if (progress.state === 'recording' && progress.hasNoInput) return 'no_input';
  if (progress.capturedMs >= DURATION_WARNING_MS) return 'duration_limit';
  if (availableBytes < LOW_STORAGE_WARNING_BYTES + progress.earlierSegmentBytes) return 'low_storage';
  return progress.runsInBackground ? null : 'foreground_only';
}
