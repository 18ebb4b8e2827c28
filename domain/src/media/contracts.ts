import { z } from 'zod';
import { defineCallable, MINUTE_MS, timestampSchema } from '../common';
import { mediaKeySchema, mediaTargetSchema, mediaUrlSchema } from './mediaUrl';

export const MEDIA_TOKEN_AUDIENCE = 'cuemark-media';
export const MEDIA_TOKEN_ALGORITHM = 'HS256';
export const MEDIA_TOKEN_LIFETIME_MS = 30 * MINUTE_MS;
export const MEDIA_UPLOADS_PATH = '/uploads';
export const MEDIA_FILES_PATH = '/files';

/** A removal revokes the file's upload tokens whose `issuedAt` is not later than its own. */
const commonClaims = { mediaKey: mediaKeySchema, issuedAt: timestampSchema };

/** Claims of a media token: one operation on one file. */
export const mediaTokenClaimsSchema = z.discriminatedUnion('operation', [
  z.object({ ...commonClaims, operation: z.literal('upload'), sizeBytes: z.int().nonnegative() }),
  z.object({ ...commonClaims, operation: z.literal('download') }),
  z.object({ ...commonClaims, operation: z.literal('remove') }),
]);
export type MediaTokenClaims = z.infer<typeof mediaTokenClaimsSchema>;

const mediaGrantSchema = z.object({ url: z.url(), token: z.string() });
export type MediaGrant = z.infer<typeof mediaGrantSchema>;

export const authorizeUploadContract = defineCallable({
  name: 'authorizeUpload',
  input: mediaTargetSchema,
  /** `url` addresses this record's upload, whether or not `endpoint` has created it. Null when it is complete. */
  output: mediaGrantSchema.extend({ endpoint: z.url() }).nullable(),
});

export const confirmUploadContract = defineCallable({
  name: 'confirmUpload',
  input: mediaTargetSchema,
  output: z.object({ remoteUrl: z.string() }),
});

export const authorizeDownloadContract = defineCallable({
  name: 'authorizeDownload',
  input: z.object({ remoteUrl: mediaUrlSchema }),
  output: mediaGrantSchema.extend({ sizeBytes: z.int() }),
});

export const removeMediaContract = defineCallable({
  name: 'removeMedia',
  input: z.object({ remoteUrl: mediaUrlSchema }),
  output: z.null(),
});
