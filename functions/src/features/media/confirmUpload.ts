import { createCommonError, createMediaError, type MediaTarget } from '@cuemark/domain';
import type { ServerContext } from '../../data/common/context';
import { addSyncStamp, isLiveRecord, isRemovedRecord } from '../../data/common/records';
import { removeStoredFile } from '../../data/ledgers/storageQuota';
import { findOwnedMediaRecord, resolveRemoteUrl } from '../../data/media/mediaRecords';
import { readUploadGrant } from '../../data/media/uploadGrants';

/** Sets the record's `remoteUrl` once the media server holds a complete file of the record's size. */
export async function confirmUpload(context: ServerContext, userId: string, target: MediaTarget) {
  const { firestore, mediaServer } = context;
  const { snapshot, sizeBytes } = await findOwnedMediaRecord(firestore, userId, target);
  const remoteUrl = resolveRemoteUrl(snapshot);
  if (snapshot.get('remoteUrl') === remoteUrl) return { remoteUrl };

  const storedSizeBytes = await mediaServer.getSize(remoteUrl);
  if (storedSizeBytes !== sizeBytes) {
    if (storedSizeBytes !== null) await removeStoredFile(context, remoteUrl);
    throw createMediaError(
      'media_transfer_failed',
      `storedSizeBytes ${storedSizeBytes} differs from sizeBytes ${sizeBytes}`,
    );
  }

  const isRemoved = await firestore.runTransaction(async (transaction) => {
    const grant = await readUploadGrant(firestore, transaction, remoteUrl);
    if (!grant || grant.isExpired)
      throw createMediaError('media_transfer_failed', `The upload of remoteUrl ${remoteUrl} has expired`);
    const current = await transaction.get(snapshot.ref);
    if (isLiveRecord(current)) transaction.update(snapshot.ref, addSyncStamp({ remoteUrl }));
    return isRemovedRecord(current);
  });
  if (isRemoved) {
    await removeStoredFile(context, remoteUrl);
    throw createCommonError('not_found', `${snapshot.ref.path} was removed during its upload`);
  }
  return { remoteUrl };
}
