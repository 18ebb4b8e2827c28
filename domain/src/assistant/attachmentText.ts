import { z } from 'zod';
import { idSchema } from '../common';
import type { Attachment, TextStatus } from '../notes';

/** Stored at `attachmentTexts/{attachmentId}`. Only a PDF has more than one page. */
export const attachmentTextSchema = z.object({
  id: idSchema,
  noteId: idSchema.nullable(),
  productId: idSchema.nullable(),
  pages: z.array(z.string()),
});
export type AttachmentText = z.infer<typeof attachmentTextSchema>;

const MISSING_TEXT_REASONS: Partial<Record<TextStatus, string>> = {
  empty: 'No text was found in this file.',
  corrupt: "This file is damaged, so its text can't be searched.",
  encrypted: "This file has a password, so its text can't be searched.",
  too_large: 'This file is too large to search. Split it into smaller files.',
  unsupported: "This format can't be searched. Save it as PDF, DOCX, JPEG or UTF-8 text.",
};

/** Why search and the Assistant have no text of a file. User-facing. A photo is not expected to have any. */
export function getMissingTextReason({ kind, textStatus }: Attachment): string | null {
  return kind === 'image' && textStatus === 'empty' ? null : (MISSING_TEXT_REASONS[textStatus] ?? null);
}

/** A line break that the page width caused, and not the end of a heading or a list item. */
const LINE_WRAP_PATTERN = /(?<=.)\n(?=\p{Ll})|\n(?<=.{60}[^.?!:\n]\n)(?=[\p{L}\p{N}\p{Sc}(])/gu;

export function joinWrappedLines(page: string): string {
  return page.replace(LINE_WRAP_PATTERN, ' ');
}
