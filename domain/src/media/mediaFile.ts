import { z } from 'zod';
import { defineErrors } from '../common';

export const MAX_MEDIA_SIZE_BYTES = 500 * 1024 * 1024;

export const mediaFileSchema = z.object({
  extension: z.string().regex(/^[a-z0-9]{1,8}$/),
  mime: z.string().max(128),
  sizeBytes: z.int().nonnegative().max(MAX_MEDIA_SIZE_BYTES),
});
export type MediaFile = z.infer<typeof mediaFileSchema>;

export const createMediaError = defineErrors({
  file_too_large: 'File too large (max 500 MB)',
  media_not_uploaded: 'This file is only on the device that added it.',
  media_transfer_failed: "The file couldn't be transferred. Try again.",
  media_token_expired: "The file couldn't be transferred. Try again.",
});
