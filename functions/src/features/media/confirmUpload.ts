import { createCommonError, createMediaError, type MediaTarget } from '@cuemark/domain';
import type { ServerContext } from '../../data/common/context';
import { addSyncStamp, isLiveRecord, isRemovedRecord } from '../../data/common/records';
import { findOwnedMediaRecord, resolveRemoteUrl } from '../../data/media/mediaRecords';

/** Sets the record's `remoteUrl` once the media server holds a complete file of the record's size. */
export async function confirmUpload(
  { firestore, mediaServer }: ServerContext,
  userId: string,
  target: MediaTarget,
) {
  const { snapshot, sizeBytes } = await findOwnedMediaRecord(firestore, userId, target);
  const remoteUrl = resolveRemoteUrl(snapshot);
  if (snapshot.get('remoteUrl') === remoteUrl) return { remoteUrl };

  const storedSizeBytes = await mediaServer.getSize(remoteUrl);
  if (storedSizeBytes !== sizeBytes) {
    if (storedSizeBytes !== null) await mediaServer.removeFile(remoteUrl);
    throw createMediaError(
      'media_transfer_failed',
      `storedSizeBytes ${storedSizeBytes} differs from sizeBytes ${sizeBytes}`,
    );
  }

  const isRemoved = await firestore.runTransaction(async (transaction) => {
    const current = await transaction.get(snapshot.ref);
    if (isLiveRecord(current)) transaction.update(snapshot.ref, addSyncStamp({ remoteUrl }));
    return isRemovedRecord(current);
  });
  if (isRemoved) {
    await mediaServer.removeFile(remoteUrl);
    throw createCommonError('not_found', `${snapshot.ref.path} was removed during its upload`);
  }
  return { remoteUrl };
}
