import { useMediaUri } from './useMediaUri';
import { useProfile } from './useProfile';

/** The URI of the business card's photo; null when there is none on this device. */
export function useProfilePhotoUri(): string | null {
  const { photoAttachmentId } = useProfile().businessCard;
  return useMediaUri(photoAttachmentId ? { collection: 'attachments', recordId: photoAttachmentId } : null)
    .uri;
}
