import { useMediaUri } from './useMediaUri';
import { useRecordsBy } from './useRecords';

/** A product's earliest photo; null until its file is on this device. */
export function useCoverPhoto(productId: string): { attachmentId: string; uri: string } | null {
  const [photo] = useRecordsBy('attachments', 'productId', productId)
    .filter(({ kind }) => kind === 'image')
    .sort((left, right) => left.createdAt - right.createdAt);
  const { uri } = useMediaUri(photo ? { collection: 'attachments', recordId: photo.id } : null);
  return photo && uri ? { attachmentId: photo.id, uri } : null;
}
