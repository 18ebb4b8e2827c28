import {
  createMediaError,
  HOUR_MS,
  MAX_MEDIA_SIZE_BYTES,
  type MediaTarget,
  mediaUrlSchema,
  UPLOAD_LIFETIME_MS,
} from '@cuemark/domain';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../common/context';
import { isLiveRecord, parseRecord } from '../common/records';
import { processEach, type Sweep } from '../common/sweep';
import { prepareReservations, removeStoredFile } from '../ledgers/storageQuota';
import { requireMembership } from '../organizations/membership';
import { copyLiveChunks } from './copyLiveChunks';
import { getLiveSessionReference } from './liveSessions';
import { findOwnedMediaRecord, resolveRemoteUrl } from './mediaRecords';

const UPLOAD_GRANTS = 'uploadGrants';
/** Exceeds the token's lifetime plus the last request that the token can start. */
const TOKEN_PERIOD_MS = 2 * HOUR_MS;
/** A note's files count as private until its move. A fixed bound, because the move may never follow. */
const MOVE_OVERAGE_BYTES = 2 * MAX_MEDIA_SIZE_BYTES;

/** The latest upload token of a file. Stored until the token has expired and the file is confirmed or removed. */
const uploadGrantSchema = z.object({
  recordPath: z.string(),
  remoteUrl: z.string(),
  grantedAt: z.int(),
  /** The file is being removed, so it can be neither continued nor confirmed. */
  isExpired: z.boolean().default(false),
});
type UploadGrant = z.infer<typeof uploadGrantSchema>;

const getGrantReference = (firestore: Firestore, remoteUrl: string) =>
  firestore.collection(UPLOAD_GRANTS).doc(mediaUrlSchema.parse(remoteUrl).mediaKey);

export async function readUploadGrant(
  firestore: Firestore,
  transaction: Transaction,
  remoteUrl: string,
): Promise<UploadGrant | null> {
  return parseRecord(uploadGrantSchema, await transaction.get(getGrantReference(firestore, remoteUrl)));
}

interface UploadOptions {
  fileStart?: Uint8Array;
  destinationOrgId?: string | null;
}

/** Reserves the record's `sizeBytes` in its workspace's quota. Null when the media server holds the complete file. */
export async function authorizeUpload(
  context: ServerContext,
  userId: string,
  target: MediaTarget,
  { fileStart = new Uint8Array(), destinationOrgId }: UploadOptions = {},
) {
  const { firestore, mediaServer } = context;
  const { snapshot, scope, sizeBytes } = await findOwnedMediaRecord(firestore, userId, target);
  const remoteUrl = resolveRemoteUrl(snapshot);
  const isComplete = (await mediaServer.getSize(remoteUrl)) !== null;
  if (isComplete && snapshot.get('remoteUrl') === remoteUrl) return null;

  const grantedAt = context.now();
  await firestore.runTransaction(async (transaction) => {
    if ((await readUploadGrant(firestore, transaction, remoteUrl))?.isExpired)
      throw createMediaError('media_transfer_failed', `remoteUrl ${remoteUrl} is being removed`);
    const files = [{ remoteUrl, sizeBytes }];
    const destination = scope.orgId === null && destinationOrgId ? { userId, orgId: destinationOrgId } : null;
    if (destination) {
      await requireMembership(firestore, destination, 'member', transaction);
      // Only checks the organisation's quota; `moveNote` stages the reservation.
      await prepareReservations(context, transaction, destination, files);
    }
    const overageBytes = destination ? MOVE_OVERAGE_BYTES : 0;
    const stageReservations = await prepareReservations(context, transaction, scope, files, overageBytes);
    stageReservations();
    const grant: UploadGrant = { recordPath: snapshot.ref.path, remoteUrl, grantedAt, isExpired: false };
    transaction.set(getGrantReference(firestore, remoteUrl), grant);
  });
  if (isComplete) return null;
  const grant = await mediaServer.grantUpload(mediaUrlSchema.parse(remoteUrl).mediaKey, sizeBytes, grantedAt);
  if (target.collection === 'notes') {
    const sessionReference = getLiveSessionReference(firestore, userId, target.recordId);
    await copyLiveChunks(context, sessionReference, { grant, sizeBytes, fileStart });
  }
  return grant;
}

async function readFileState(
  firestore: Firestore,
  transaction: Transaction,
  { recordPath, remoteUrl }: UploadGrant,
) {
  const snapshot = await transaction.get(firestore.doc(recordPath));
  if (snapshot.get('remoteUrl') === remoteUrl) return 'confirmed';
  // A moved record keeps its `remoteUrl`, whereas its move tombstone is deleted with its author's account.
  const movedRecords = firestore.collectionGroup(snapshot.ref.parent.id).where('remoteUrl', '==', remoteUrl);
  if (!(await movedRecords.limit(1).select().get()).empty) return 'confirmed';
  return isLiveRecord(snapshot) && resolveRemoteUrl(snapshot) === remoteUrl ? 'unconfirmed' : 'orphaned';
}

async function settleUploadGrant(context: ServerContext, reference: DocumentReference): Promise<void> {
  const { firestore } = context;
  const expiredGrant = await firestore.runTransaction(async (transaction) => {
    const grant = parseRecord(uploadGrantSchema, await transaction.get(reference));
    if (!grant || grant.isExpired) return grant;
    const state = await readFileState(firestore, transaction, grant);
    if (context.now() - grant.grantedAt < (state === 'unconfirmed' ? UPLOAD_LIFETIME_MS : TOKEN_PERIOD_MS))
      return null;
    if (state === 'confirmed') {
      transaction.delete(reference);
      return null;
    }
    transaction.update(reference, { isExpired: true });
    return grant;
  });
  if (!expiredGrant) return;
  await removeStoredFile(context, expiredGrant.remoteUrl);
  await reference.delete();
}

/** Removes the files that were never confirmed, or whose record, account or organisation is gone. */
export const uploadGrantSweep: Sweep = {
  name: UPLOAD_GRANTS,
  orderField: 'grantedAt',
  batchSize: 200,
  createQuery: (firestore, now) =>
    firestore.collection(UPLOAD_GRANTS).where('grantedAt', '<=', now - TOKEN_PERIOD_MS),
  processBatch: processEach(settleUploadGrant),
};
