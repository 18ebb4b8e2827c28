import { MINUTE_MS, SECOND_MS } from '@cuemark/domain';
import { z } from 'zod';
import { formatOffset } from '../utils/format';

/** A clip is assembled in memory. */
const MAX_CLIP_DURATION_MS = 10 * MINUTE_MS;

export interface ClipRange {
  startMs: number;
  endMs: number;
}

/** Rounds outwards to whole seconds, so that no word is cut. */
export function formatClipRange({ startMs, endMs }: ClipRange) {
  return { startMs: formatOffset(startMs), endMs: formatOffset(endMs + SECOND_MS - 1) };
}

/** Reads the typed times of a clip of a recording of `durationMs`. */
export function createClipRangeSchema(durationMs: number) {
  const timeSchema = z
    .string()
    .trim()
    .regex(/^\d{1,4}([:.,][0-5]\d){0,2}$/, 'Enter a time such as 1:30')
    .transform(
      (text) => text.split(/\D/).reduce((seconds, part) => seconds * 60 + Number(part), 0) * SECOND_MS,
    );
  const pastEndMessage = `The recording ends at ${formatOffset(durationMs)}`;
  return z
    .object({
      startMs: timeSchema.refine((startMs) => startMs < durationMs, pastEndMessage),
      endMs: timeSchema.refine((endMs) => endMs < durationMs + SECOND_MS, pastEndMessage),
    })
    .refine(({ startMs, endMs }) => endMs > startMs, {
      path: ['endMs'],
      message: 'Enter a time after the start',
    })
    .refine(({ startMs, endMs }) => endMs - startMs <= MAX_CLIP_DURATION_MS, {
      path: ['endMs'],
      message: `A clip can be up to ${MAX_CLIP_DURATION_MS / MINUTE_MS} minutes long`,
    });
}
