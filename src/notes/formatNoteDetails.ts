import type { Note } from '@cuemark/domain';
import { formatDateTime, formatDuration } from '../utils/format';

/** `7 Jan, 14:05 · 12 min`, which distinguishes notes with the same title. */
export function formatNoteDetails({ createdAt, audio, durationMs }: Note): string {
  const nonBreakingDuration = formatDuration(durationMs).replaceAll(' ', '\u00a0');
  return formatDateTime(createdAt) + (audio ? ` · ${nonBreakingDuration}` : '');
}
