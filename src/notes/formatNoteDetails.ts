import type { Note } from '@cuemark/domain';
import { formatDateTime, formatDuration } from '../utils/format';

/** `7 Jan, 14:05 · 12 min`, which distinguishes notes with the same title. */
export function formatNoteDetails({ createdAt, audio, durationMs }: Note): string {
  return formatDateTime(createdAt) + (audio ? ` · ${formatDuration(durationMs)}` : '');
}
