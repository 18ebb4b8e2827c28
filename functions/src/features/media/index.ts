import {
  authorizeDownloadContract,
  authorizeUploadContract,
  confirmUploadContract,
  convertAudioPartContract,
  createMediaError,
  removeMediaContract,
} from '@cuemark/domain';
import { createCallable } from '../callable';
import type { ServerContext } from '../../data/common/context';
import { SECRETS } from '../../data/common/environment';
import { addSyncStamp } from '../../data/common/records';
import { removeStoredFile } from '../../data/ledgers/storageQuota';
import { confirmUpload } from './confirmUpload';
import { convertAudioPart } from './convertAudioPart';
import { findMediaRecord, findOwnedMediaRecord, resolveRemoteUrl } from '../../data/media/mediaRecords';
import { authorizeUpload } from '../../data/media/uploadGrants';

/** Each function takes the media key from the stored record, never from the caller. */
export function createMediaFunctions(context: ServerContext) {
  const { firestore, mediaServer } = context;
  const options = { secrets: [SECRETS.mediaToken] };
  return {
    authorizeUpload: createCallable(
      authorizeUploadContract,
      (target, { userId }) => authorizeUpload(context, userId, target),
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
        const { snapshot } = await findOwnedMediaRecord(firestore, userId, target);
        await snapshot.ref.update(addSyncStamp({ remoteUrl: null }), { lastUpdateTime: snapshot.updateTime });
        await removeStoredFile(context, resolveRemoteUrl(snapshot));
        return null;
      },
      options,
    ),
  };
}
