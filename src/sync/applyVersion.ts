import { getEditedFields, getParents, type SyncRecord } from '@cuemark/domain';
import { dequal } from 'dequal';
import {
  getQueueEntryId,
  type LocalTableDefinition,
  type QueueEntry,
  type ReplicaTransaction,
  SYNC_QUEUE,
} from '../storage';
import { mergeAndStoreConflicts } from './conflicts';
import type { RecordLocation, RemoteVersion } from './remoteVersion';
import { MERGED_CLIENTS, REPLICATED_ORGANIZATIONS } from './syncTables';

/** The private ids that have a `movedTo` tombstone. No record can be created under one. */
export const MOVED_RECORDS: LocalTableDefinition<{ id: string }> = { name: 'syncMovedRecords' };

/** Whether `record` holds anything that the server's version lacks. */
export function hasEdits({ collection, base, hasChildEdits }: QueueEntry, record: SyncRecord): boolean {
  return !base || hasChildEdits || getEditedFields(collection, base, record).length > 0;
}

/** A record that an edit saved from removal goes to Trash, if its collection has one and it was not restored from there. */
export function moveToTrash(base: SyncRecord | null, record: SyncRecord): SyncRecord {
  return base?.deletedAt === null && record.deletedAt === null
    ? { ...record, deletedAt: record.updatedAt }
    : record;
}

/** Null while the removal still applies. */
function rebaseRemoval(entry: QueueEntry, remote: SyncRecord): SyncRecord | null {
  return hasEdits(entry, remote) ? moveToTrash(entry.base, remote) : null;
}

/** Follows a move in place: a row that left its table, even briefly, would lose its media file. */
export function moveRecordToOrganization(
  transaction: ReplicaTransaction,
  { collection, recordId }: RecordLocation,
  orgId: string,
): void {
  const toOrganizationRecord = (record: SyncRecord) => ({ ...record, workspace: 'org', orgId });
  const record = transaction.getRecord(collection, recordId);
  const entry = transaction.getLocal(SYNC_QUEUE, getQueueEntryId(collection, recordId));
  if (!record && !entry) return;
  if (record) transaction.setRecord(collection, recordId, toOrganizationRecord(record));
  if (entry) {
    const { base, sent } = entry;
    transaction.setLocal(SYNC_QUEUE, {
      ...entry,
      orgId,
      refusal: null,
      base: base && toOrganizationRecord(base),
      sent: sent && { ...sent, record: toOrganizationRecord(sent.record) },
    });
  }
  if (!transaction.getLocal(REPLICATED_ORGANIZATIONS, orgId)) {
    transaction.setLocal(REPLICATED_ORGANIZATIONS, { id: orgId, linkSyncedAt: null });
  }
}

/** One table holds every workspace. The only valid change of location is the owner's move to an organisation. */
function isVersionOfRecord(version: RemoteVersion, known: SyncRecord | null | undefined): boolean {
  if (known?.orgId === undefined || known.orgId === version.orgId) return true;
  return known.orgId === null && version.record?.ownerId === known.ownerId;
}

/** True for a private note that the server has not stored, and for its children. A move of its id predates it. */
function isPrivateCreation(transaction: ReplicaTransaction, entry: QueueEntry, record: SyncRecord): boolean {
  const [parent] = getParents(entry.collection, record);
  const root = parent
    ? transaction.getLocal(SYNC_QUEUE, getQueueEntryId(parent.collection, parent.id))
    : entry;
  return entry.orgId === null && root?.collection === 'notes' && root.orgId === null && root.base === null;
}

/**
 * Rebases the local record and its queued change onto `version`. An edit outlasts a removal on either side.
 * A refused change is retried, because the rules also refuse a push that races the write of `version`.
 */
export function applyVersion(transaction: ReplicaTransaction, version: RemoteVersion): void {
  const { collection, recordId, orgId, record: remote, movedTo, mergedInto } = version;
  const local = transaction.getRecord(collection, recordId);
  const entry = transaction.getLocal(SYNC_QUEUE, getQueueEntryId(collection, recordId));
  if (movedTo !== null) transaction.setLocal(MOVED_RECORDS, { id: recordId });
  if (mergedInto) transaction.setLocal(MERGED_CLIENTS, { id: recordId, mergedInto });
  if ((movedTo ?? orgId) !== null && entry && local && isPrivateCreation(transaction, entry, local)) {
    // `detachFromMovedNotes` resolves the collision.
    const sharedRecord = orgId === null ? entry.sharedRecord : remote;
    return transaction.setLocal(SYNC_QUEUE, { ...entry, sent: null, refusal: null, sharedRecord });
  }
  if (!isVersionOfRecord(version, local ?? entry?.base)) return;
  if (movedTo !== null) return moveRecordToOrganization(transaction, version, movedTo);

  if (entry && remote) {
    const merged = local
      ? mergeAndStoreConflicts(transaction, collection, entry.base, local, remote)
      : rebaseRemoval(entry, remote);
    // A pulled version can predate the record's removal, so only a push clears `hasChildEdits`.
    if (merged !== remote || entry.hasChildEdits) {
      transaction.setRecord(collection, recordId, merged);
      const refusal = dequal(entry.base, remote) ? entry.refusal : null;
      transaction.setLocal(SYNC_QUEUE, { ...entry, orgId, base: remote, refusal });
      return;
    }
  } else if (entry && local && hasEdits(entry, local)) {
    // The push restores the record.
    transaction.setLocal(SYNC_QUEUE, { ...entry, refusal: null });
    return;
  }
  transaction.setRecord(collection, recordId, remote);
  if (entry) transaction.removeLocal(SYNC_QUEUE, entry.id);
}
