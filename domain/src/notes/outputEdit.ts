import { z } from 'zod';
import { idSchema, offsetMsSchema, shortTextSchema, workspaceRecordSchema } from '../common';

export const MAX_OUTPUT_EDIT_LENGTH = 5000;

/** The owner's change, deletion or addition of one line of the server-written AI outputs. */
export const outputEditSchema = workspaceRecordSchema.extend({
  noteId: idSchema,
  /** `overview` is the summary's opening sentence. */
  kind: z.enum(['overview', 'summary', 'decision', 'chapter']),
  /** With `startMs`, identifies the generated line, also after regeneration. Null for an added line. */
  originalText: z.string().max(MAX_OUTPUT_EDIT_LENGTH).nullable(),
  startMs: offsetMsSchema,
  /** The section of a summary line; otherwise empty. */
  heading: shortTextSchema,
  text: z.string().max(MAX_OUTPUT_EDIT_LENGTH),
  isDeleted: z.boolean(),
});
export type OutputEdit = z.infer<typeof outputEditSchema>;
export type OutputEditKind = OutputEdit['kind'];

/** False once the user has undone it. */
export const isEffectiveEdit = ({ text, originalText, isDeleted }: OutputEdit) =>
  isDeleted || text !== originalText;
