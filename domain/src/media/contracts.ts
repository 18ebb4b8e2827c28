import { z } from 'zod';
import { defineCallable } from '../common';
import { mediaKeySchema, mediaTargetSchema, mediaUrlSchema } from './mediaUrl';

export const MEDIA_TOKEN_AUDIENCE = 'cuemark-media';
export const MEDIA_TOKEN_ALGORITHM = 'HS256';
export const MEDIA_UPLOADS_PATH = '/uploads';
export const MEDIA_FILES_PATH = '/files';

/** Claims of a media token: one operation on one file. */
export const mediaTokenClaimsSchema = z.object({
  mediaKey: mediaKeySchema,
  operation: z.enum(['upload', 'download', 'remove']),
});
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
