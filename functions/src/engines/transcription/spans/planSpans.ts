import type { Span } from './spanCheckpoint';

const MAX_SPAN_MS = 300_000;

/** A span is transcribed with this much of each neighbour, so both hear the words at their boundary whole. */
export const SPAN_OVERLAP_MS = 4000;

/** Divides a recording, from `startMs` on, into contiguous spans of equal length. */
export function planSpans(durationMs: number, startMs = 0): Span[] {
  const remainingMs = Math.max(0, durationMs - startMs);
  const spanCount = Math.ceil(remainingMs / MAX_SPAN_MS);
  const getBoundaryMs = (index: number) => startMs + Math.round((remainingMs * index) / spanCount);
  return Array.from({ length: spanCount }, (_, index) => ({
    index,
    startMs: getBoundaryMs(index),
    endMs: getBoundaryMs(index + 1),
  }));
}
