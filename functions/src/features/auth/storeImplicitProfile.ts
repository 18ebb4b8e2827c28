import { createProfile, getUserPath } from '@cuemark/domain';
import type { ServerContext } from '../../data/common/context';
import { addSyncStamp } from '../../data/common/records';

/**
 * An account that has only used the default template and currency has no profile, so the one that a new device
 * made before sign-in would replace them.
 */
export function storeImplicitProfile({ firestore, now }: ServerContext, userId: string): Promise<void> {
  const reference = firestore.doc(getUserPath(userId));
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const snapshots = await Promise.all(
      ['clients', 'products'].map((name) => reference.collection(name).limit(1).select().get()),
    );
    if (snapshots.some(({ empty }) => !empty))
      transaction.create(reference, addSyncStamp(createProfile(userId, now())));
  });
}
