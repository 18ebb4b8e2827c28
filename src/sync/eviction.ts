import {
  CLIENT_CHILD_COLLECTIONS,
  COLLECTION_NAMES,
  type CollectionName,
  deriveId,
  getCollectionDefinition,
  getEditedFields,
  getParents,
  getWriter,
  mediaFileSchema,
  type SyncRecord,
} from '@cuemark/domain';
import {
  createQueueEntry,
  findChildren,
  getMediaPath,
  getQueueEntryId,
  type LocalDatabase,
  MEDIA_DIRECTORY,
  type ReplicaTransaction,
  SYNC_QUEUE,
} from '../storage';
import { getRecordTitle } from './describeRecord';
import type { SyncContext } from './syncContext';
import { FEED_CURSORS, REPLICATED_ORGANIZATIONS, SYNC_NOTICES } from './syncTables';

interface StoredRecord {
  collection: CollectionName;
  record: SyncRecord;
}

/** A private copy needs its own id: the organisation keeps the original, and access can return. */
const getCopyId = ({ id, updatedAt = 0 }: SyncRecord) => deriveId('private-copy', id, updatedAt);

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

function getQueueEntry(database: LocalDatabase, collection: CollectionName, id: string) {
  return database.getLocalTable(SYNC_QUEUE).get(getQueueEntryId(collection, id));
}

function getMediaFile(record: SyncRecord) {
  return mediaFileSchema.safeParse(record.audio ?? record).data;
}

/** Adds the parents without which `unsyncedRecords` could not be shown. The result is keyed by record id. */
function addParents(database: LocalDatabase, unsyncedRecords: StoredRecord[]): Map<string, StoredRecord> {
  const parents = unsyncedRecords
    .flatMap(({ collection, record }) => getParents(collection, record))
    .flatMap(({ collection, id }) => {
      const record = database.getTable(collection).get(id);
      return record ? [{ collection, record }] : [];
    });
  return new Map([...parents, ...unsyncedRecords].map((item) => [item.record.id, item]));
}

function storePrivateCopies(
  transaction: ReplicaTransaction,
  ownerId: string,
  unsyncedRecords: Map<string, StoredRecord>,
): void {
  for (const { collection, record } of unsyncedRecords.values()) {
    const copy: SyncRecord = {
      ...record,
      ...getCollectionDefinition(collection).serverFields,
      ownerId,
      workspace: 'private',
      orgId: null,
    };
    for (const field of ['id', 'noteId', 'productId', 'clientId']) {
      const target = unsyncedRecords.get(String(record[field]));
      if (target) copy[field] = getCopyId(target.record);
    }
    if (transaction.getRecord(collection, copy.id)) continue;
    transaction.setRecord(collection, copy.id, copy);
    transaction.setLocal(SYNC_QUEUE, createQueueEntry(collection, copy, null));
    if (getParents(collection, copy).length === 0) {
      transaction.setLocal(SYNC_NOTICES, {
        id: copy.id,
        kind: 'made_private',
        recordTitle: getRecordTitle(collection, copy),
      });
    }
  }
}

/** Runs `removeRecords` in the transaction that turns the result of `findUnsyncedRecords` into private records. */
async function evictRecords(
  { database, files }: SyncContext,
  findUnsyncedRecords: () => StoredRecord[],
  removeRecords: (transaction: ReplicaTransaction) => void,
): Promise<void> {
  const preparedCopyIds = new Set<string>();
  let isEvicted = false;
  // A record that is saved while the files are being copied causes another round.
  while (!isEvicted) {
    for (const { record } of addParents(database, findUnsyncedRecords()).values()) {
      const file = getMediaFile(record);
      const copyId = getCopyId(record);
      if (
        file &&
        !preparedCopyIds.has(copyId) &&
        (await files.getSize(getMediaPath(record.id, file))) !== null
      ) {
        await files.removePath(getMediaPath(copyId, file));
        await files.copyFromUri(
          await files.getUri(getMediaPath(record.id, file)),
          getMediaPath(copyId, file),
        );
      }
      preparedCopyIds.add(copyId);
    }
    await database.runReplicaTransaction((transaction) => {
      const unsyncedRecords = addParents(database, findUnsyncedRecords());
      isEvicted = [...unsyncedRecords.values()].every(({ record }) => preparedCopyIds.has(getCopyId(record)));
      if (!isEvicted) return;
      storePrivateCopies(transaction, database.ownerId, unsyncedRecords);
      removeRecords(transaction);
    });
  }
}

/** Removes an organisation's data. Unsynced changes and media that is not uploaded become private. */
export async function evictOrganization(context: SyncContext, orgId: string): Promise<void> {
  const { database, files } = context;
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

  return evictRecords(
    context,
    () => getRecords().filter(isUnsynced),
    (transaction) => {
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
    if (record.orgId && !getQueueEntry(database, collection, record.id))
      transaction.setRecord(collection, record.id, null);
  }
  for (const collection of CLIENT_CHILD_COLLECTIONS)
    transaction.removeLocal(FEED_CURSORS, getClientChildFeedId(collection, clientId));
}

/**
 * Removes clients that left the user's selection. One with unsynced edits becomes a private client.
 * `isSentStored` says that the server holds the version that was last sent.
 */
export function evictClients(
  context: SyncContext,
  orgId: string,
  clientIds: readonly string[],
  { isSentStored = false } = {},
): Promise<void> {
  const { database } = context;
  const clients = database.getTable('clients');
  const findUnsyncedRecords = () =>
    clientIds.flatMap((id): StoredRecord[] => {
      const record = clients.get(id);
      const entry = getQueueEntry(database, 'clients', id);
      if (record?.orgId !== orgId || !entry) return [];
      const base = (isSentStored && entry.sent?.record) || entry.base;
      // A queued follow-up carries its own next date.
      const isEdited =
        !base || getEditedFields('clients', base, record).some((field) => field !== 'nextFollowUpAt');
      return isEdited ? [{ collection: 'clients', record }] : [];
    });

  return evictRecords(context, findUnsyncedRecords, (transaction) => {
    for (const id of clientIds) {
      if ((clients.get(id) ?? getQueueEntry(database, 'clients', id))?.orgId !== orgId) continue;
      transaction.setRecord('clients', id, null);
      transaction.removeLocal(SYNC_QUEUE, getQueueEntryId('clients', id));
      removeSyncedClientChildren(database, transaction, id);
    }
  });
}
