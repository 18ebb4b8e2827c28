import { z } from 'zod';
import { idSchema, offsetMsSchema } from '../common/primitives';

/** A statement with its evidence. `startMs` is the start of a cited segment, never a generated value. */
export const aiItemSchema = z.object({
  text: z.string(),
  startMs: offsetMsSchema,
  segmentIds: z.array(idSchema).min(1),
  /** Who said it: the display name when the output was generated. */
  speaker: z.string().optional(),
  /** Present when the evidence may not support `text`. It is shown with `DOUBT_LABEL`. */
  isDoubtful: z.literal(true).optional(),
});
export type AiItem = z.infer<typeof aiItemSchema>;

export const DOUBT_LABEL = 'Check this';

export const aiSectionSchema = z.object({ heading: z.string(), items: z.array(aiItemSchema) });
export type AiSection = z.infer<typeof aiSectionSchema>;
