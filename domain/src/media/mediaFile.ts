import { z } from 'zod';
import { DAY_MS, defineErrors } from '../common';

export const MAX_MEDIA_SIZE_BYTES = 500 * 1024 * 1024;
/** An upload that is incomplete or unconfirmed for this long is removed. */
export const UPLOAD_LIFETIME_MS = 7 * DAY_MS;

export const mediaFileSchema = z.object({
  extension: z.string().regex(/^[a-z0-9]{1,8}$/),
  mime: z.string().max(128),
  sizeBytes: z.int().nonnegative().max(MAX_MEDIA_SIZE_BYTES),
});
export type MediaFile = z.infer<typeof mediaFileSchema>;

export const createMediaError = defineErrors({
  file_too_large: 'File too large (max 500 MB)',
  media_not_uploaded: 'This file is only on the device that added it. Back it up from there to open it here.',
  media_transfer_failed: "The file couldn't be transferred. Try again.",
  media_token_expired: "The file couldn't be transferred. Try again.",
  storage_quota_exceeded:
    'Your cloud storage is full, so this file stays on your phone. Delete notes and empty Trash, or get a larger plan.',
  organization_quota_exceeded:
    "Your organisation's cloud storage is full. Delete shared files, or add a plan: each member's plan adds its storage.",
});
