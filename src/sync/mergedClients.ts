import { getLinkingCollections, type SyncRecord } from '@cuemark/domain';
import type { LocalDatabase, Table, WriteTransaction } from '../storage';
import type { Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import { MERGED_CLIENTS } from './syncTables';

const CLIENT_LINKS = getLinkingCollections('clientId', null);

/** Points the user's own notes, tasks and suggestion decisions from `duplicateId` at `keptId`. */
export function stageClientLinks(
  database: LocalDatabase,
  transaction: WriteTransaction,
  duplicateId: string,
  keptId: string,
): void {
  for (const { collection, field } of CLIENT_LINKS) {
    const table: Table<SyncRecord> = database.getTable(collection);
    for (const { id, ownerId } of table.findBy(field, duplicateId)) {
      if (ownerId === database.ownerId) transaction.update(collection, id, { [field]: keptId });
    }
  }
}

/** Follows successive merges to a client that is on the device. Concurrent merges can form a cycle. */
function findKeptId(database: LocalDatabase, clientId: string): string | undefined {
  const visitedIds = new Set([clientId]);
  for (const id of visitedIds) {
    if (database.getTable('clients').get(id)) return id;
    visitedIds.add(database.getLocalTable(MERGED_CLIENTS).get(id)?.mergedInto ?? id);
  }
  return undefined;
}

/** Redirects each link to a merged client, whether it was pulled or written here, before or after the merge. */
export function startLinkRedirection(database: LocalDatabase): Unsubscribe[] {
  const merges = database.getLocalTable(MERGED_CLIENTS);
  /** An id stays until its transaction has succeeded. */
  const pendingIds: string[] = [];
  const task = createSerialTask('Link redirection', async () => {
    const mergedIds = [...pendingIds];
    await database.runTransaction((transaction) => {
      for (const id of new Set(mergedIds)) {
        const keptId = findKeptId(database, id);
        // An edit or a manager has restored the client.
        if (keptId === id) transaction.removeLocal(MERGED_CLIENTS, id);
        else if (keptId) stageClientLinks(database, transaction, id, keptId);
      }
    });
    pendingIds.splice(0, mergedIds.length);
  });

  function enqueueIfMerged(clientId: unknown): void {
    if (typeof clientId !== 'string' || !merges.get(clientId)) return;
    pendingIds.push(clientId);
    task.schedule();
  }

  /** A changed client or merge also changes `findKeptId` for each merge that leads to it. */
  function handleClientChanges(changedIds: readonly string[]): void {
    const affectedIds = new Set(changedIds);
    for (const clientId of affectedIds) {
      enqueueIfMerged(clientId);
      for (const { id } of merges.findBy('mergedInto', clientId)) affectedIds.add(id);
    }
  }

  for (const { id } of merges.getAll()) enqueueIfMerged(id);
  return [
    task.stop,
    merges.subscribe(handleClientChanges),
    database.getTable('clients').subscribe(handleClientChanges),
    ...CLIENT_LINKS.map(({ collection, field }) => {
      const table: Table<SyncRecord> = database.getTable(collection);
      return table.subscribe((changedIds) => {
        for (const id of changedIds) enqueueIfMerged(table.get(id)?.[field]);
      });
    }),
  ];
}
