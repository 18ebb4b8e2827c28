import { getDeletedAccountPath, getUserPath, HOUR_MS } from '@cuemark/domain';
import { removeWorkspace } from '../../data/cleanup/removeWorkspace';
import type { ServerContext } from '../../data/common/context';
import { logFailure } from '../../data/common/logFailure';
import { processEach, type Sweep } from '../../data/common/sweep';
import type { AccountDeletionHook } from '../hooks';

const ACCOUNT_DELETIONS = 'accountDeletions';
/** A running job can still write after the deletion. */
const LATE_WRITE_PERIOD_MS = 2 * HOUR_MS;

async function removePrivateData(context: ServerContext, userId: string): Promise<void> {
  await context.firestore.doc(getDeletedAccountPath(userId)).set({ deletedAt: context.now() });
  await removeWorkspace(context, getUserPath(userId));
}

/** Idempotent. Once the user is deleted from Firebase Auth, `accountDeletionSweep` completes what fails here. */
export async function deleteAccount(
  context: ServerContext,
  userId: string,
  hooks: readonly AccountDeletionHook[],
): Promise<null> {
  for (const runHook of hooks) await runHook(userId);
  await context.firestore.collection(ACCOUNT_DELETIONS).doc(userId).set({ requestedAt: context.now() });
  // Unlike `deleteUser`, this accepts a user that is already deleted.
  const [failure] = (await context.auth.deleteUsers([userId])).errors;
  if (failure) throw new Error(`Deleting userId ${userId} failed`, { cause: failure.error });
  await removePrivateData(context, userId).catch((error: unknown) =>
    logFailure('removePrivateData', error, { userId }),
  );
  return null;
}

export const accountDeletionSweep: Sweep = {
  name: ACCOUNT_DELETIONS,
  orderField: 'requestedAt',
  batchSize: 1,
  createQuery: (firestore, now) =>
    firestore.collection(ACCOUNT_DELETIONS).where('requestedAt', '<=', now - LATE_WRITE_PERIOD_MS),
  processBatch: processEach(async (context, reference) => {
    // A user who still exists was told that the deletion failed, and keeps the account.
    const { users } = await context.auth.getUsers([{ uid: reference.id }]);
    if (users.length === 0) await removePrivateData(context, reference.id);
    await reference.delete();
  }),
};
