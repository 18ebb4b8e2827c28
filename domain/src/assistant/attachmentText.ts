import { z } from 'zod';
import { idSchema } from '../common';
import type { TextStatus } from '../notes';

/** Stored at `attachmentTexts/{attachmentId}`. Only a PDF has more than one page. */
export const attachmentTextSchema = z.object({
  id: idSchema,
  noteId: idSchema.nullable(),
  productId: idSchema.nullable(),
  pages: z.array(z.string()),
});
export type AttachmentText = z.infer<typeof attachmentTextSchema>;

/** User-facing reasons why search and the Assistant have no text of a file. */
export const MISSING_TEXT_REASONS: Partial<Record<TextStatus, string>> = {
  empty: 'No text was found in this file.',
  corrupt: "This file is damaged, so its text can't be searched.",
  encrypted: "This file has a password, so its text can't be searched.",
  too_large: 'This file is too large to search. Split it into smaller files.',
  unsupported: "This format can't be searched. Save it as PDF, DOCX, JPEG or UTF-8 text.",
};
