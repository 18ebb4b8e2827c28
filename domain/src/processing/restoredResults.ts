import { z } from 'zod';
import { aiOutputSchema } from '../analysis';
import { defineCallable, idSchema, shortTextSchema } from '../common';
import { transcriptSegmentSchema } from '../notes';

const MAX_OUTPUT_COUNT = 200;

const restoredResultsSchema = z.object({
  noteId: idSchema,
  suggestedTitle: shortTextSchema.nullable(),
  segments: z.array(transcriptSegmentSchema).min(1),
  outputs: z.array(aiOutputSchema).max(MAX_OUTPUT_COUNT),
});
export type RestoredResults = z.infer<typeof restoredResultsSchema>;

/** Stores an export's results on the caller's private note, unless it has or is getting its own. Runs no AI. */
export const restoreNoteResultsContract = defineCallable({
  name: 'restoreNoteResults',
  input: restoredResultsSchema,
  output: z.null(),
});
