import { z } from 'zod';
import { idSchema } from '../common';
import { type TranscriptSegment, transcriptSegmentSchema } from '../notes';

/** A Firestore document holds 1 MiB, so a transcript is stored in pages. */
export const transcriptPageSchema = z.object({
  id: idSchema,
  noteId: idSchema,
  pageIndex: z.int().nonnegative(),
  segments: z.array(transcriptSegmentSchema),
});
type TranscriptPage = z.infer<typeof transcriptPageSchema>;

const SEGMENTS_PER_PAGE = 250;

export function splitTranscript(noteId: string, segments: readonly TranscriptSegment[]): TranscriptPage[] {
  return Array.from({ length: Math.ceil(segments.length / SEGMENTS_PER_PAGE) }, (_, pageIndex) => ({
    id: `${noteId}_${pageIndex}`,
    noteId,
    pageIndex,
    segments: segments.slice(pageIndex * SEGMENTS_PER_PAGE, (pageIndex + 1) * SEGMENTS_PER_PAGE),
  }));
}

export function joinTranscriptPages(pages: readonly TranscriptPage[]): TranscriptSegment[] {
  return [...pages]
    .sort((first, second) => first.pageIndex - second.pageIndex)
    .flatMap((page) => page.segments);
}
