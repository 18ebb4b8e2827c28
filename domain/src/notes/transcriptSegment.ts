import { z } from 'zod';
import { idSchema, offsetMsSchema } from '../common/primitives';

/** In UTF-16 code units. */
const textRangeSchema = z.object({ index: z.int().nonnegative(), length: z.int().positive() });
export type TextRange = z.infer<typeof textRangeSchema>;

export const transcriptSegmentSchema = z.object({
  /** Unique within its transcript. */
  id: idSchema,
  /** `Speaker 1`, `Speaker 2`, ... in order of first appearance. */
  speaker: z.string(),
  startMs: offsetMsSchema,
  endMs: offsetMsSchema,
  text: z.string(),
  /** Present when the recogniser's confidence is low. No output quotes the segment until its text is corrected. */
  isDoubtful: z.literal(true).optional(),
  /** The words of `text` to which the recogniser gave a low probability, in order. */
  doubtfulRanges: z.array(textRangeSchema).optional(),
});
export type TranscriptSegment = z.infer<typeof transcriptSegmentSchema>;

/** The segment stays as a gap, so that the next one is not read as the reply to the previous one. */
export function maskDoubtfulText<Segment extends Pick<TranscriptSegment, 'text' | 'isDoubtful'>>(
  segment: Segment,
): Segment {
  return segment.isDoubtful ? { ...segment, text: '[unclear]' } : segment;
}
