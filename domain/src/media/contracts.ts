import { z } from 'zod';
import { defineCallable, idSchema, MINUTE_MS, timestampSchema } from '../common';
import { mediaKeySchema, mediaTargetSchema, mediaUrlSchema } from './mediaUrl';

export const MEDIA_TOKEN_AUDIENCE = 'cuemark-media';
export const MEDIA_TOKEN_ALGORITHM = 'HS256';
export const MEDIA_TOKEN_LIFETIME_MS = 30 * MINUTE_MS;
export const MEDIA_UPLOADS_PATH = '/uploads';
export const MEDIA_FILES_PATH = '/files';
export const MEDIA_CHECKSUMS_PATH = '/checksums';
/** Covers the `fileHeaderLength` of every capture format. */
export const FILE_START_LENGTH = 48;

/** A removal revokes the file's upload tokens whose `issuedAt` is not later than its own. */
const commonClaims = { mediaKey: mediaKeySchema, issuedAt: timestampSchema };

/** Claims of a media token: one operation on one file. */
export const mediaTokenClaimsSchema = z.discriminatedUnion('operation', [
  z.object({ ...commonClaims, operation: z.literal('upload'), sizeBytes: z.int().nonnegative() }),
  z.object({ ...commonClaims, operation: z.literal('download') }),
  z.object({ ...commonClaims, operation: z.literal('checksum') }),
  z.object({ ...commonClaims, operation: z.literal('remove') }),
]);
export type MediaTokenClaims = z.infer<typeof mediaTokenClaimsSchema>;

const mediaGrantSchema = z.object({ url: z.url(), token: z.string() });
export type MediaGrant = z.infer<typeof mediaGrantSchema>;

export const authorizeUploadContract = defineCallable({
  name: 'authorizeUpload',
  input: mediaTargetSchema.extend({
    /** Lets the server start the upload with the audio that a live transcript has sent. */
    fileStartBase64: z
      .base64()
      .max((FILE_START_LENGTH / 3) * 4)
      .default(''),
    /** The organisation that the private record moves to after the upload. */
    destinationOrgId: idSchema.nullable().default(null),
  }),
  /** `url` addresses this record's upload, whether or not `endpoint` has created it. Null when it is complete. */
  output: mediaGrantSchema.extend({ endpoint: z.url() }).nullable(),
});

export const confirmUploadContract = defineCallable({
  name: 'confirmUpload',
  input: mediaTargetSchema.extend({ crc32: z.uint32().nullable().default(null) }),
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

/** Removes the file only if it is damaged and `crc32`, of the caller's copy, is the one that was confirmed. */
export const removeDamagedMediaContract = defineCallable({
  name: 'removeDamagedMedia',
  input: mediaTargetSchema.extend({ crc32: z.uint32() }),
  output: z.null(),
});
