import {
  createMediaError,
  DAY_MS,
  FREE_LIMITS,
  getLimit,
  getPrivateScope,
  getStorageStatus,
  mediaUrlSchema,
  type Scope,
  sumValues,
  type Usage,
} from '@cuemark/domain';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../common/context';
import { addSyncStamp, getScopeCollection, isLiveRecord, parseRecord } from '../common/records';
import { readEntitlements } from './creditAccountStore';
import { getUsageReference, readUsage } from './usageStore';

/** One file's share of a workspace's `storedBytes`. A record's own `sizeBytes` is owner-written, so it can change. */
const reservationSchema = z.object({ usagePath: z.string(), sizeBytes: z.int(), reservedAt: z.int() });
type Reservation = z.infer<typeof reservationSchema>;

export const getReservationReference = (firestore: Firestore, remoteUrl: string) =>
  firestore.doc(`storageReservations/${mediaUrlSchema.parse(remoteUrl).mediaKey}`);

/** The free quota, plus that of the organisation's packs and of each member who has a plan or a pack. */
async function computeOrganizationLimit({ firestore, now }: ServerContext, scope: Scope) {
  const memberships = await getScopeCollection(firestore, scope, 'memberships').select('isTombstone').get();
  const payers = [scope, ...memberships.docs.filter(isLiveRecord).map(({ id }) => getPrivateScope(id))];
  const limits = await Promise.all(
    payers.map(async (payer) => getLimit(await readEntitlements(firestore, payer), 'storageBytes', now())),
  );
  const paidLimits = limits.filter((limit) => limit > FREE_LIMITS.storageBytes);
  return { sizeBytes: FREE_LIMITS.storageBytes + sumValues(paidLimits), computedAt: now() };
}

/** Returns `usage` with its current `storageLimit`. Throws when its `storedBytes` exceed the quota plus `overageBytes`. */
async function checkQuota(
  context: ServerContext,
  scope: Scope,
  usage: Usage,
  overageBytes: number,
): Promise<Usage> {
  const { storedBytes, storageLimit } = usage;
  const isPrivate = scope.orgId === null;
  const isLimitCurrent =
    storageLimit !== null &&
    storageLimit.computedAt > context.now() - DAY_MS &&
    storageLimit.sizeBytes >= storedBytes;
  const currentUsage =
    isPrivate || isLimitCurrent
      ? usage
      : { ...usage, storageLimit: await computeOrganizationLimit(context, scope) };
  const entitlements = isPrivate ? await readEntitlements(context.firestore, scope) : [];
  const { limit } = getStorageStatus(currentUsage, entitlements, context.now());
  if (storedBytes <= limit + overageBytes) return currentUsage;
  throw createMediaError(
    isPrivate ? 'storage_quota_exceeded' : 'organization_quota_exceeded',
    `storedBytes ${storedBytes} would exceed limit ${limit}`,
  );
}

/**
 * Counts `files` against the quota of `scope`, and no longer against another workspace's. Reads only: the
 * returned function stages the writes. A reservation never shrinks, because an earlier token can still be valid.
 */
export async function prepareReservations(
  context: ServerContext,
  transaction: Transaction,
  scope: Scope,
  files: readonly { remoteUrl: string; sizeBytes: number }[],
  overageBytes = 0,
): Promise<() => void> {
  const { firestore } = context;
  const usagePath = getUsageReference(firestore, scope).path;
  const changes = await Promise.all(
    files.map(async (file) => {
      const reference = getReservationReference(firestore, file.remoteUrl);
      const previous = parseRecord(reservationSchema, await transaction.get(reference));
      const sizeBytes = Math.max(file.sizeBytes, previous?.sizeBytes ?? 0);
      const addedBytes = sizeBytes - (previous?.usagePath === usagePath ? previous.sizeBytes : 0);
      return { reference, previous, sizeBytes, addedBytes };
    }),
  );
  const { usage, stageChanges } = await readUsage(firestore, transaction, scope);
  const storedBytes = usage.storedBytes + sumValues(changes.map(({ addedBytes }) => addedBytes));
  const grownUsage =
    storedBytes > usage.storedBytes &&
    (await checkQuota(context, scope, { ...usage, storedBytes }, overageBytes));

  return () => {
    if (grownUsage) stageChanges(grownUsage);
    for (const { reference, previous, sizeBytes } of changes) {
      if (previous && previous.usagePath !== usagePath) stageRelease(firestore, transaction, previous);
      transaction.set(reference, { usagePath, sizeBytes, reservedAt: context.now() } satisfies Reservation, {
        merge: true,
      });
    }
  };
}

function stageRelease(firestore: Firestore, transaction: Transaction, { usagePath, sizeBytes }: Reservation) {
  transaction.update(
    firestore.doc(usagePath),
    addSyncStamp({ storedBytes: FieldValue.increment(0 - sizeBytes) }),
  );
}

/** Removes a complete or partial file from the media server, and releases its reservation. Idempotent. */
export async function removeStoredFile(
  { firestore, mediaServer, now }: ServerContext,
  remoteUrl: string,
): Promise<void> {
  const removedAt = now();
  await mediaServer.removeFile(remoteUrl, removedAt);
  const reference = getReservationReference(firestore, remoteUrl);
  await firestore.runTransaction(async (transaction) => {
    const reservation = parseRecord(reservationSchema, await transaction.get(reference));
    // The removal has not revoked the token of a later reservation.
    if (!reservation || reservation.reservedAt > removedAt) return;
    // A deleted workspace has no usage document, and must not get one.
    if ((await transaction.get(firestore.doc(reservation.usagePath))).exists)
      stageRelease(firestore, transaction, reservation);
    transaction.delete(reference);
  });
}
