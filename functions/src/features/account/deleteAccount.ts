import { getDeletedAccountPath, getUserPath, HOUR_MS } from '@cuemark/domain';
import type { ServerContext } from '../../data/common/context';
import { getScopeCollection, readPages } from '../../data/common/records';
import { MEDIA_COLLECTIONS, removeMedia } from '../../data/cleanup/cleanupTasks';
import type { AccountDeletionHook } from '../hooks';

const ACCOUNT_DELETIONS = 'accountDeletions';
/** A running job can still write after the deletion. */
const LATE_WRITE_PERIOD_MS = 2 * HOUR_MS;

async function removePrivateData(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  await firestore.doc(getDeletedAccountPath(userId)).set({ deletedAt: context.now() });
  for (const name of MEDIA_COLLECTIONS) {
    const records = getScopeCollection(firestore, { userId, orgId: null }, name);
    for await (const page of readPages(records.select('remoteUrl', 'isTombstone')))
      await removeMedia(context, page);
  }
  await firestore.recursiveDelete(firestore.doc(getUserPath(userId)));
}

/** Idempotent. Once the user is deleted from Firebase Auth, `finishAccountDeletions` completes what fails here. */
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
    console.error(`Removing the data of userId ${userId} failed:`, error),
  );
  return null;
}

export async function finishAccountDeletions(context: ServerContext): Promise<void> {
  const deletions = context.firestore
    .collection(ACCOUNT_DELETIONS)
    .where('requestedAt', '<=', context.now() - LATE_WRITE_PERIOD_MS);
  for await (const page of readPages(deletions)) {
    for (const { id: userId, ref } of page) {
      // A user who still exists was told that the deletion failed, and keeps the account.
      const { users } = await context.auth.getUsers([{ uid: userId }]);
      if (users.length === 0) await removePrivateData(context, userId);
      await ref.delete();
    }
  }
}
