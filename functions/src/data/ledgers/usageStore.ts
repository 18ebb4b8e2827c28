import { createUsage, getUsageId, type Scope, type Usage, usageSchema } from '@cuemark/domain';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { addSyncStamp, getScopeCollection, parseRecord } from '../common/records';

export function getUsageReference(firestore: Firestore, scope: Scope): DocumentReference {
  return getScopeCollection(firestore, scope, 'usage').doc(getUsageId(scope.orgId));
}

/** Returns the workspace's usage, and a function that stages changes of it in the same transaction. */
export async function readUsage(firestore: Firestore, transaction: Transaction, scope: Scope) {
  const reference = getUsageReference(firestore, scope);
  const usage = parseRecord(usageSchema, await transaction.get(reference)) ?? createUsage(scope.orgId);
  function stageChanges(changes: Partial<Usage>): void {
    transaction.set(reference, addSyncStamp({ ...usage, ...changes }));
  }
  return { usage, stageChanges };
}
