import { findIndexAtOffset, type TranscriptSegment } from '@cuemark/domain';

/** Kept on both sides of speech, so that no word is clipped. */
const SPEECH_MARGIN_MS = 300;
/** A shorter skip would save less than the seek takes. */
const MIN_SKIP_MS = 700;

export type SpeechRange = Pick<TranscriptSegment, 'startMs' | 'endMs'>;

/** Joins the segments that overlap. */
export function listSpeechRanges(segments: readonly SpeechRange[]): SpeechRange[] {
  const ranges: SpeechRange[] = [];
  for (const { startMs, endMs } of segments) {
    const lastRange = ranges.at(-1);
    if (lastRange && startMs <= lastRange.endMs) lastRange.endMs = Math.max(lastRange.endMs, endMs);
    else ranges.push({ startMs, endMs });
  }
  return ranges;
}

/** Where the silence around `positionMs` ends. Null during speech, in a short pause and without `ranges`. */
export function findSilenceEnd(
  ranges: readonly SpeechRange[],
  positionMs: number,
  durationMs: number,
): number | null {
  const index = findIndexAtOffset(ranges, positionMs);
  const [previous, next] = [ranges[index], ranges[index + 1]];
  if (ranges.length === 0 || (previous && positionMs < previous.endMs + SPEECH_MARGIN_MS)) return null;
  const endMs = next ? next.startMs - SPEECH_MARGIN_MS : durationMs;
  return endMs - positionMs >= MIN_SKIP_MS ? endMs : null;
}
