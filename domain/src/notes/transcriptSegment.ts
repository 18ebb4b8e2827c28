import { z } from 'zod';
import { idSchema, offsetMsSchema } from '../common/primitives';

export const transcriptSegmentSchema = z.object({
  /** Unique within its transcript. */
  id: idSchema,
  /** `Speaker 1`, `Speaker 2`, ... in order of first appearance. */
  speaker: z.string(),
  startMs: offsetMsSchema,
  endMs: offsetMsSchema,
  text: z.string(),
});
export type TranscriptSegment = z.infer<typeof transcriptSegmentSchema>;
