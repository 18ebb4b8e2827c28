import { createCommonError, createMediaError, type MediaTarget } from '@cuemark/domain';
import type { ServerContext } from '../../data/common/context';
import { addSyncStamp, isLiveRecord, isRemovedRecord } from '../../data/common/records';
import { removeStoredFile } from '../../data/ledgers/storageQuota';
import { storeChecksum } from '../../data/media/checksums';
import { findOwnedMediaRecord, resolveRemoteUrl } from '../../data/media/mediaRecords';
import { readUploadGrant } from '../../data/media/uploadGrants';

/** Sets the record's `remoteUrl` once the media server holds a complete file of the record's size and of the device's `crc32`. */
export async function confirmUpload(
  context: ServerContext,
  userId: string,
  { crc32, ...target }: MediaTarget & { crc32?: number | null },
) {
  const { firestore, mediaServer } = context;
  const { snapshot, sizeBytes } = await findOwnedMediaRecord(firestore, userId, target);
  const remoteUrl = resolveRemoteUrl(snapshot);
  if (snapshot.get('remoteUrl') === remoteUrl) return { remoteUrl };

  const storedSizeBytes = await mediaServer.getSize(remoteUrl);
  const storedCrc32 = storedSizeBytes === sizeBytes ? await mediaServer.computeCrc32(remoteUrl) : null;
  if (storedCrc32 === null || storedCrc32 !== (crc32 ?? storedCrc32)) {
    if (storedSizeBytes !== null) await removeStoredFile(context, remoteUrl);
    throw createMediaError(
      'media_transfer_failed',
      `storedSizeBytes ${storedSizeBytes} and storedCrc32 ${storedCrc32} differ from sizeBytes ${sizeBytes} and crc32 ${crc32}`,
    );
  }

  const isRemoved = await firestore.runTransaction(async (transaction) => {
    const grant = await readUploadGrant(firestore, transaction, remoteUrl);
    if (!grant || grant.isExpired)
      throw createMediaError('media_transfer_failed', `The upload of remoteUrl ${remoteUrl} has expired`);
    const current = await transaction.get(snapshot.ref);
    if (isLiveRecord(current)) {
      await storeChecksum(firestore, transaction, remoteUrl, storedCrc32);
      transaction.update(snapshot.ref, addSyncStamp({ remoteUrl }));
    }
    return isRemovedRecord(current);
  });
  if (isRemoved) {
    await removeStoredFile(context, remoteUrl);
    throw createCommonError('not_found', `${snapshot.ref.path} was removed during its upload`);
  }
  return { remoteUrl };
}
