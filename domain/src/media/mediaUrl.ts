import { z } from 'zod';
import { idSchema } from '../common';

/** The record that a file belongs to: a note (its audio) or an attachment. */
export const mediaTargetSchema = z.object({
  collection: z.enum(['notes', 'attachments']),
  recordId: idSchema,
});
export type MediaTarget = z.infer<typeof mediaTargetSchema>;

/** A file's name in the media server's store. */
export const mediaKeySchema = z.uuid();

const mediaLocationSchema = mediaTargetSchema.extend({ mediaKey: mediaKeySchema });
type MediaLocation = z.infer<typeof mediaLocationSchema>;

/** A `remoteUrl` names no host or workspace, so it outlives a move of the media server or of the record. */
export function formatMediaUrl({ collection, recordId, mediaKey }: MediaLocation): string {
  return `media:${collection}/${recordId}/${mediaKey}`;
}

export const mediaUrlSchema = z
  .string()
  .transform((url): unknown => {
    const [, collection, recordId, mediaKey] = /^media:([^/]+)\/([^/]+)\/([^/]+)$/.exec(url) ?? [];
    return { collection, recordId, mediaKey };
  })
  .pipe(mediaLocationSchema);
