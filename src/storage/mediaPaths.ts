import type { MediaFile } from '@cuemark/domain';

export const MEDIA_DIRECTORY = 'media';

/** Path of a note's audio or of an attachment, inside the account's directory. */
export function getMediaPath(recordId: string, { extension }: Pick<MediaFile, 'extension'>): string {
  return `${MEDIA_DIRECTORY}/${recordId}.${extension}`;
}
