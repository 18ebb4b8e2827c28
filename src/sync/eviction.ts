import {
  CLIENT_CHILD_COLLECTIONS,
  COLLECTION_NAMES,
  type CollectionName,
  getParents,
  getWriter,
  type SyncRecord,
} from '@cuemark/domain';
import {
  findChildren,
  getMediaPath,
  getQueueEntryId,
  type LocalDatabase,
  MEDIA_DIRECTORY,
  type ReplicaTransaction,
  SYNC_QUEUE,
} from '../storage';
import { requeueConflicts, requeueRecordConflicts, SYNC_CONFLICTS } from './conflicts';
import { getRecordTitle } from './describeRecord';
import { stageEditAsComment } from './lateEdits';
import { getQueueEntry, planPrivateCopies, type StoredRecord } from './privateCopies';
import { getMediaFile, replaceWithCopies } from './replaceWithCopies';
import type { SyncContext } from './syncContext';
import { FEED_CURSORS, REPLICATED_ORGANIZATIONS, SYNC_NOTICES } from './syncTables';

export const getClientChildFeedId = (collection: CollectionName, clientId: string) =>
  `${collection}/${clientId}`;

export function getWorkspaceRecords(
  database: LocalDatabase,
  collection: CollectionName,
  orgId: string | null,
): SyncRecord[] {
  const records: readonly SyncRecord[] = database.getTable(collection).getAll();
  return records.filter(
    (record) => (collection === 'organizations' ? record.id : (record.orgId ?? null)) === orgId,
  );
}

/**
 * Removes an organisation's data. The user's unsynced work and media that is not uploaded become private.
 * `isRemovedByManager` tells the user why.
 */
export async function evictOrganization(
  context: SyncContext,
  orgId: string,
  { isRemovedByManager = false } = {},
): Promise<void> {
  const { database, files } = context;
  await database.runReplicaTransaction((transaction) =>
    requeueConflicts(database, transaction, orgId, database.getLocalTable(SYNC_CONFLICTS).getAll()),
  );
  const mediaPaths = new Set(
    (await files.listDirectory(MEDIA_DIRECTORY)).map(({ name }) => `${MEDIA_DIRECTORY}/${name}`),
  );
  const hasOnlyCopyOfMedia = (record: SyncRecord) => {
    const file = record.remoteUrl === null && getMediaFile(record);
    return file && mediaPaths.has(getMediaPath(record.id, file));
  };
  const getRecords = () =>
    COLLECTION_NAMES.filter((collection) => getWriter(collection, orgId)).flatMap((collection) =>
      getWorkspaceRecords(database, collection, orgId).map((record) => ({ collection, record })),
    );
  const isUnsynced = ({ collection, record }: StoredRecord) =>
    getQueueEntry(database, collection, record.id) ?? hasOnlyCopyOfMedia(record);

  return replaceWithCopies(
    context,
    () => planPrivateCopies(database, getRecords().filter(isUnsynced)),
    (transaction, newCopies) => {
      for (const { collection, record } of newCopies) {
        if (getParents(collection, record).length > 0) continue;
        const recordTitle = getRecordTitle(collection, record);
        transaction.setLocal(SYNC_NOTICES, { id: record.id, kind: 'made_private', recordTitle });
      }
      const recordTitle = database.getTable('organizations').get(orgId)?.name;
      if (isRemovedByManager && recordTitle)
        transaction.setLocal(SYNC_NOTICES, { id: orgId, kind: 'membership_removed', recordTitle });
      for (const { collection, record } of getRecords()) transaction.setRecord(collection, record.id, null);
      for (const { id } of database.getLocalTable(SYNC_QUEUE).findBy('orgId', orgId))
        transaction.removeLocal(SYNC_QUEUE, id);
      for (const { id } of database.getLocalTable(FEED_CURSORS).findBy('orgId', orgId))
        transaction.removeLocal(FEED_CURSORS, id);
      transaction.removeLocal(REPLICATED_ORGANIZATIONS, orgId);
    },
  );
}

/** Queued children stay, because the server accepts a follow-up from a former assignee. */
export function removeSyncedClientChildren(
  database: LocalDatabase,
  transaction: ReplicaTransaction,
  clientId: string,
): void {
  for (const { collection, record } of findChildren(database, 'clients', clientId)) {
    if (record.orgId && !transaction.getLocal(SYNC_QUEUE, getQueueEntryId(collection, record.id)))
      transaction.setRecord(collection, record.id, null);
  }
  for (const collection of CLIENT_CHILD_COLLECTIONS)
    transaction.removeLocal(FEED_CURSORS, getClientChildFeedId(collection, clientId));
}

/**
 * Removes clients that left the user's selection. Unsynced edits become a comment.
 * `isSentStored` says that the server holds the version that was last sent.
 */
export function evictClients(
  { database }: SyncContext,
  orgId: string,
  clientIds: readonly string[],
  { isSentStored = false } = {},
): Promise<void> {
  return database.runReplicaTransaction((transaction) => {
    for (const id of new Set(clientIds)) {
      requeueRecordConflicts(database, transaction, { orgId, collection: 'clients', recordId: id });
      const client = transaction.getRecord('clients', id);
      const entry = transaction.getLocal(SYNC_QUEUE, getQueueEntryId('clients', id));
      if ((client ?? entry)?.orgId !== orgId) continue;
      const base = (isSentStored && entry?.sent?.record) || (entry?.base ?? entry?.sent?.record);
      if (client && base) {
        // A follow-up carries its own next date.
        const isDateCarried = database
          .getTable('followUps')
          .findBy('clientId', id)
          .some(({ authorId, nextAt }) => authorId === database.ownerId && nextAt === client.nextFollowUpAt);
        const record = isDateCarried ? { ...client, nextFollowUpAt: base.nextFollowUpAt } : client;
        stageEditAsComment(database, transaction, { base, record });
      }
      transaction.setRecord('clients', id, null);
      transaction.removeLocal(SYNC_QUEUE, getQueueEntryId('clients', id));
      removeSyncedClientChildren(database, transaction, id);
    }
  });
}
