import {
  authorizeDownloadContract,
  authorizeUploadContract,
  confirmUploadContract,
  convertAudioPartContract,
  createMediaError,
  removeDamagedMediaContract,
  removeMediaContract,
} from '@cuemark/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { createCallable } from '../callable';
import type { ServerContext } from '../../data/common/context';
import { SECRETS } from '../../data/common/environment';
import { addSyncStamp } from '../../data/common/records';
import { removeStoredFile } from '../../data/ledgers/storageQuota';
import { confirmUpload } from './confirmUpload';
import { convertAudioPart } from './convertAudioPart';
import { findFileDamage } from '../../data/media/checksums';
import { findMediaRecord, findOwnedMediaRecord, resolveRemoteUrl } from '../../data/media/mediaRecords';
import { authorizeUpload } from '../../data/media/uploadGrants';

async function removeRecordFile(context: ServerContext, snapshot: DocumentSnapshot): Promise<void> {
  await snapshot.ref.update(addSyncStamp({ remoteUrl: null }), { lastUpdateTime: snapshot.updateTime });
  await removeStoredFile(context, resolveRemoteUrl(snapshot));
}

/** Each function takes the media key from the stored record, never from the caller. */
export function createMediaFunctions(context: ServerContext) {
  const { firestore, mediaServer } = context;
  const options = { secrets: [SECRETS.mediaToken] };
  return {
    authorizeUpload: createCallable(
      authorizeUploadContract,
      ({ fileStartBase64, destinationOrgId, ...target }, { userId }) =>
        authorizeUpload(context, userId, target, {
          fileStart: Buffer.from(fileStartBase64, 'base64'),
          destinationOrgId,
        }),
      options,
    ),

    confirmUpload: createCallable(
      confirmUploadContract,
      (target, { userId }) => confirmUpload(context, userId, target),
      options,
    ),

    authorizeDownload: createCallable(
      authorizeDownloadContract,
      async ({ remoteUrl: target }, { userId }) => {
        const { remoteUrl, sizeBytes } = await findMediaRecord(firestore, userId, target);
        if (remoteUrl === null)
          throw createMediaError('media_not_uploaded', `recordId ${target.recordId} has no remoteUrl`);
        return { ...(await mediaServer.grantDownload(remoteUrl)), sizeBytes };
      },
      options,
    ),

    convertAudioPart: createCallable(
      convertAudioPartContract,
      (request, { userId }) => convertAudioPart(context, userId, request),
      { ...options, memory: '1GiB', concurrency: 4 },
    ),

    removeMedia: createCallable(
      removeMediaContract,
      async ({ remoteUrl: target }, { userId }) => {
        await removeRecordFile(context, (await findOwnedMediaRecord(firestore, userId, target)).snapshot);
        return null;
      },
      options,
    ),

    removeDamagedMedia: createCallable(
      removeDamagedMediaContract,
      async ({ crc32, ...target }, { userId }) => {
        const { snapshot, remoteUrl } = await findOwnedMediaRecord(firestore, userId, target);
        if (remoteUrl !== null && (await findFileDamage(context, remoteUrl))?.expectedCrc32 === crc32)
          await removeRecordFile(context, snapshot);
        return null;
      },
      options,
    ),
  };
}
