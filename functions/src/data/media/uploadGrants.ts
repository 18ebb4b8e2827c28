import { HOUR_MS, type MediaTarget, mediaUrlSchema } from '@cuemark/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../common/context';
import { isLiveRecord, readPages } from '../common/records';
import { findOwnedMediaRecord, resolveRemoteUrl } from './mediaRecords';

const UPLOAD_GRANTS = 'uploadGrants';
/** Exceeds the token's lifetime plus the last request that the token can start. */
const UPLOAD_PERIOD_MS = 2 * HOUR_MS;

/** An upload token stays valid after its record's removal, so each one is stored until it has expired. */
interface UploadGrant {
  recordPath: string;
  remoteUrl: string;
  grantedAt: number;
}

/** Null when the media server already holds the complete file. */
export async function authorizeUpload(
  { firestore, mediaServer, now }: ServerContext,
  userId: string,
  target: MediaTarget,
) {
  const { snapshot } = await findOwnedMediaRecord(firestore, userId, target);
  const remoteUrl = resolveRemoteUrl(snapshot);
  if ((await mediaServer.getSize(remoteUrl)) !== null) return null;
  const grant: UploadGrant = { recordPath: snapshot.ref.path, remoteUrl, grantedAt: now() };
  await firestore.collection(UPLOAD_GRANTS).add(grant);
  return mediaServer.grantUpload(mediaUrlSchema.parse(remoteUrl).mediaKey);
}

async function isFileReferenced(
  firestore: Firestore,
  recordPath: string,
  remoteUrl: string,
): Promise<boolean> {
  const snapshot = await firestore.doc(recordPath).get();
  if (isLiveRecord(snapshot) && resolveRemoteUrl(snapshot) === remoteUrl) return true;
  // A moved record keeps its `remoteUrl`, whereas its move tombstone is deleted with its author's account.
  const movedRecords = firestore.collectionGroup(snapshot.ref.parent.id).where('remoteUrl', '==', remoteUrl);
  return !(await movedRecords.limit(1).select().get()).empty;
}

/** Removes the files that were uploaded after their record, account or organisation had been removed. */
export async function removeOrphanedUploads({ firestore, mediaServer, now }: ServerContext): Promise<void> {
  const expiredGrants = firestore
    .collection(UPLOAD_GRANTS)
    .where('grantedAt', '<=', now() - UPLOAD_PERIOD_MS);
  for await (const page of readPages(expiredGrants, 50)) {
    await Promise.all(
      page.map(async (snapshot) => {
        const { recordPath, remoteUrl } = snapshot.data() as UploadGrant;
        if (!(await isFileReferenced(firestore, recordPath, remoteUrl)))
          await mediaServer.removeFile(remoteUrl);
        await snapshot.ref.delete();
      }),
    );
  }
}
