import { z } from 'zod';
import { idSchema, nameSchema, offsetMsSchema, workspaceRecordSchema } from '../common';
import { mediaFileSchema } from '../media';

const attachmentKindSchema = z.enum(['image', 'pdf', 'doc', 'text']);
export type AttachmentKind = z.infer<typeof attachmentKindSchema>;

export const textStatusSchema = z.enum([
  'none',
  'extracted',
  'empty',
  'corrupt',
  'encrypted',
  'too_large',
  'unsupported',
]);
export type TextStatus = z.infer<typeof textStatusSchema>;

/** A file of a note or a product. With neither id, it is the business card's photo. */
export const attachmentSchema = workspaceRecordSchema.extend({
  ...mediaFileSchema.shape,
  noteId: idSchema.nullable(),
  productId: idSchema.nullable(),
  kind: attachmentKindSchema,
  fileName: nameSchema,
  atMs: offsetMsSchema.nullable(),
  remoteUrl: z.string().nullable(),
  /** Result of the server's text extraction. */
  textStatus: textStatusSchema,
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const ATTACHMENT_SERVER_FIELDS = { remoteUrl: null, textStatus: 'none' } satisfies Partial<Attachment>;
