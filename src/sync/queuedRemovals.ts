import { getParents, getVersionKey, groupBy } from '@cuemark/domain';
import { type LocalDatabase, type QueueEntry, type ReplicaTransaction, SYNC_QUEUE } from '../storage';

/** The queued changes of records that the server has, by the id of each of their parents. */
export function groupEntriesByParentId(database: LocalDatabase): Map<string, QueueEntry[]> {
  const entries = database
    .getLocalTable(SYNC_QUEUE)
    .getAll()
    .flatMap((entry) => {
      const record = entry.base ?? entry.sent?.record;
      return (record ? getParents(entry.collection, record) : []).map(({ id }) => ({
        ...entry,
        parentId: id,
      }));
    });
  return groupBy(entries, ({ parentId }) => parentId);
}

/** The versions of its children that the user removed with the record of `entry`. */
export function getRemovedChildVersions(
  entry: QueueEntry,
  childEntries: readonly QueueEntry[] = [],
): string[] | undefined {
  const queuedVersions = childEntries.flatMap(({ base, sent }) => [base ?? [], sent?.record ?? []].flat());
  return entry.childVersions?.concat(queuedVersions.map(getVersionKey));
}

/** Undoes the queued removals of the children of `parentId`. */
export function restoreChildren(
  database: LocalDatabase,
  transaction: ReplicaTransaction,
  parentId: string,
): void {
  for (const { collection, recordId, base } of groupEntriesByParentId(database).get(parentId) ?? []) {
    if (!transaction.getRecord(collection, recordId)) transaction.setRecord(collection, recordId, base);
  }
}
