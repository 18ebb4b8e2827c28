import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

/** The latest processing job of a note; `id` is the note's. Server-written. */
export const jobSchema = z.object({
  id: idSchema,
  status: z.enum(['processing', 'processed', 'failed']),
  updatedAt: timestampSchema,
});
export type Job = z.infer<typeof jobSchema>;
