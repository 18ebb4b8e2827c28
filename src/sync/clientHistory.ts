import type { SyncRecord } from '@cuemark/domain';
import {
  CLIENT_HISTORY_COLLECTIONS,
  createQueueEntry,
  findClientHistory,
  getQueueEntryId,
  type LocalDatabase,
  type QueueEntry,
  type ReplicaTransaction,
  SYNC_QUEUE,
  toHistoryRecord,
} from '../storage';
import { hasEdits } from './applyVersion';
import type { RemoteVersion } from './remoteVersion';

/** Whether `queueClientHistory` has to run before `entry` restores its removed record. */
export function needsClientHistory({ collection, orgId, base, isHistoryQueued }: QueueEntry): boolean {
  return collection === 'clients' && orgId === null && base !== null && !isHistoryQueued;
}

/** Feeds are unordered, so `version` can be an effect of a deletion whose tombstone has not arrived. */
export function retainDetachedRecord(transaction: ReplicaTransaction, version: RemoteVersion): void {
  const { collection, recordId, record: remote } = version;
  const isDetached = collection === 'notes' ? remote?.clientId === null : !remote;
  if (!isDetached || !CLIENT_HISTORY_COLLECTIONS.includes(collection)) return;
  const record = transaction.getRecord(collection, recordId);
  if (typeof record?.clientId !== 'string') return;
  const entry = transaction.getLocal(SYNC_QUEUE, getQueueEntryId('clients', record.clientId));
  if (!entry || !needsClientHistory(entry) || !transaction.getRecord('clients', record.clientId)) return;
  const detached = toHistoryRecord(collection, record);
  transaction.setLocal(SYNC_QUEUE, {
    ...entry,
    detachedRecords: [...(entry.detachedRecords ?? []), detached],
  });
}

/** Queues the link as an edit of an unlinked note, whether or not that version has been pulled. */
function relinkNote(
  transaction: ReplicaTransaction,
  noteId: string,
  { id: clientId, ownerId }: SyncRecord,
): void {
  const note = transaction.getRecord('notes', noteId);
  if (!note || note.ownerId !== ownerId || (note.clientId ?? clientId) !== clientId) return;
  const entry = transaction.getLocal(SYNC_QUEUE, getQueueEntryId('notes', noteId));
  if (entry?.base) transaction.setLocal(SYNC_QUEUE, { ...entry, base: { ...entry.base, clientId: null } });
  transaction.setRecord('notes', noteId, { ...note, clientId: null });
  transaction.update('notes', noteId, { clientId });
}

/** When a queued edit outlasts `tombstone`, queues the client's history too. */
export function queueClientHistory(
  database: LocalDatabase,
  transaction: ReplicaTransaction,
  tombstone: RemoteVersion,
): void {
  const { recordId: clientId } = tombstone;
  const entry = transaction.getLocal(SYNC_QUEUE, getQueueEntryId(tombstone.collection, clientId));
  if (!entry || !needsClientHistory(entry)) return;
  const { detachedRecords = [], ...change } = entry;
  transaction.setLocal(SYNC_QUEUE, { ...change, isHistoryQueued: true });
  const client = transaction.getRecord('clients', clientId);
  if (client && hasEdits(entry, client))
    restoreClientHistory(transaction, client, [...findClientHistory(database, clientId), ...detachedRecords]);
}

export function restoreClientHistory(
  transaction: ReplicaTransaction,
  client: SyncRecord,
  history: QueueEntry['detachedRecords'] = [],
): void {
  for (const { collection, record } of history) {
    if (collection === 'notes') {
      relinkNote(transaction, record.id, client);
      continue;
    }
    if (!transaction.getRecord(collection, record.id)) transaction.setRecord(collection, record.id, record);
    // `hasChildEdits` makes an unchanged record outlast its tombstone.
    const entry = { ...createQueueEntry(collection, record, record), hasChildEdits: true };
    if (!transaction.getLocal(SYNC_QUEUE, entry.id)) transaction.setLocal(SYNC_QUEUE, entry);
  }
}
