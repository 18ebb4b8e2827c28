import { getParents, type SyncRecord } from '@cuemark/domain';
import {
  findChildren,
  getQueueEntryId,
  type LocalDatabase,
  type QueueEntry,
  type Refusal,
  type ReplicaTransaction,
  SYNC_QUEUE,
} from '../storage';
import { applyVersion, hasEdits, moveToTrash } from './applyVersion';
import { queueClientHistory, restoreClientHistory, retainDetachedRecord } from './clientHistory';
import { requeueRecordConflicts } from './conflicts';
import { getRecordTitle } from './describeRecord';
import { restoreChildren } from './queuedRemovals';
import type { RecordLocation, RemoteVersion } from './remoteVersion';
import { SYNC_NOTICES } from './syncTables';

export type PushResult = { entryId: string } & (
  | { outcome: 'accepted'; version: RemoteVersion }
  /** Nothing was written; the change is rebased onto `version` and pushed again. */
  | { outcome: 'outdated'; version: RemoteVersion }
  /** The removal is cancelled, because a child has an edit that this device had not seen. */
  | { outcome: 'child_edited'; version: RemoteVersion }
  /** The edited record was removed, and only a callable can create it again. */
  | { outcome: 'needs_creation' }
  | { outcome: 'refused'; refusal: Refusal }
);

type VersionStamp = RecordLocation & Pick<RemoteVersion, 'syncedAt'>;

/** A child only follows the move of its parent. */
function isMovedByOwner(base: SyncRecord, { collection, orgId, record, movedTo }: RemoteVersion): boolean {
  const isMoved = movedTo !== null || (orgId !== null && record?.ownerId === base.ownerId);
  return isMoved && base.orgId === null && getParents(collection, base).length === 0;
}

/** Stores the server's state locally, in the right order although pulls and push results race. */
export class Replica {
  /** By location. Older deliveries are duplicates or were overtaken. */
  private readonly minimumSyncedAt = new Map<string, number>();
  /** By queue entry. A pulled version has no known base while the outcome of a push is open. */
  private readonly deferredVersions = new Map<string, RemoteVersion[]>();

  constructor(private readonly database: LocalDatabase) {}

  applyVersions(versions: readonly RemoteVersion[]): Promise<void> {
    return this.database.runReplicaTransaction((transaction) => {
      for (const version of versions) this.applyPulledVersion(transaction, version);
    });
  }

  /** Keeps a page that was read before a revocation from bringing the record back. Waits for earlier writes. */
  ignoreEarlierVersions(stamps: readonly VersionStamp[]): Promise<void> {
    return this.database.runReplicaTransaction(() => stamps.forEach((stamp) => this.advanceSyncedAt(stamp)));
  }

  async applyPushResults(results: readonly PushResult[]): Promise<void> {
    await this.database.runReplicaTransaction((transaction) => {
      for (const result of results) {
        const deferredVersions = this.deferredVersions.get(result.entryId) ?? [];
        this.deferredVersions.delete(result.entryId);
        // The entry is absent when its record was evicted during the push.
        const entry = transaction.getLocal(SYNC_QUEUE, result.entryId);
        if (!entry) continue;
        this.applyPushResult(transaction, entry, result);
        for (const version of deferredVersions) this.applyPulledVersion(transaction, version);
      }
    });
  }

  private applyPushResult(transaction: ReplicaTransaction, entry: QueueEntry, result: PushResult): void {
    if (result.outcome === 'needs_creation') {
      transaction.setLocal(SYNC_QUEUE, { ...entry, base: null, sent: null });
    } else if (result.outcome === 'refused') {
      const record = transaction.getRecord(entry.collection, entry.recordId);
      // A change made during the push may have removed the cause.
      const refusal = record?.updatedAt === entry.sent?.record.updatedAt ? result.refusal : null;
      if (record && !hasEdits(entry, record)) transaction.removeLocal(SYNC_QUEUE, entry.id);
      else transaction.setLocal(SYNC_QUEUE, { ...entry, sent: null, refusal });
    } else {
      if (result.outcome === 'accepted' && entry.sent) {
        transaction.setLocal(SYNC_QUEUE, {
          ...entry,
          base: entry.sent.record,
          sent: null,
          hasChildEdits: entry.hasChildEdits && !result.version.record,
          detachedRecords: undefined,
          isHistoryQueued: undefined,
        });
        // The parent can have been removed since its own push.
        if (hasEdits(entry, entry.sent.record))
          transaction.enqueueParents(entry.collection, entry.sent.record);
      } else if (result.outcome === 'accepted') {
        // A record that was created again during its removal is now a creation.
        transaction.setLocal(SYNC_QUEUE, { ...entry, base: null });
      } else if (result.version.record) {
        // The record's `lastWrites` show that no attempt was committed. After a move, the next push reads them.
        transaction.setLocal(SYNC_QUEUE, { ...entry, sent: null });
      }
      const isChildEdited = result.outcome === 'child_edited';
      if (this.advanceSyncedAt(result.version) || entry.sent)
        this.rebaseRecord(transaction, result.version, isChildEdited);
    }
  }

  private applyPulledVersion(transaction: ReplicaTransaction, version: RemoteVersion): void {
    const entryId = getQueueEntryId(version.collection, version.recordId);
    if (transaction.getLocal(SYNC_QUEUE, entryId)?.sent) {
      this.deferredVersions.set(entryId, [...(this.deferredVersions.get(entryId) ?? []), version]);
    } else if (this.advanceSyncedAt(version)) {
      this.rebaseRecord(transaction, version);
    }
  }

  /** Another device's edit or move cancels a queued removal, and with it the removals of the record's children. */
  private rebaseRecord(transaction: ReplicaTransaction, version: RemoteVersion, isChildEdited = false): void {
    const { collection, recordId } = version;
    retainDetachedRecord(transaction, version);
    if (!version.record) {
      if (version.movedTo === null) requeueRecordConflicts(this.database, transaction, version);
      this.enqueueParentOfEditedChildren(transaction, version);
      queueClientHistory(this.database, transaction, version);
    }
    const entry = transaction.getLocal(SYNC_QUEUE, getQueueEntryId(collection, recordId));
    if (!entry?.base || transaction.getRecord(collection, recordId))
      return applyVersion(transaction, version);

    if (isChildEdited || isMovedByOwner(entry.base, version))
      transaction.setRecord(collection, recordId, moveToTrash(entry.base, entry.base));
    applyVersion(transaction, version);
    const record = transaction.getRecord(collection, recordId);
    if (!record) return;
    restoreChildren(this.database, transaction, recordId);
    restoreClientHistory(transaction, record, entry.detachedRecords);
    if (getParents(collection, record).length === 0) {
      const recordTitle = getRecordTitle(collection, record);
      transaction.setLocal(SYNC_NOTICES, { id: entry.id, kind: 'removal_cancelled', recordTitle });
    }
  }

  private enqueueParentOfEditedChildren(transaction: ReplicaTransaction, parent: RecordLocation): void {
    for (const { collection, record } of findChildren(this.database, parent.collection, parent.recordId)) {
      const entry = transaction.getLocal(SYNC_QUEUE, getQueueEntryId(collection, record.id));
      if (entry && hasEdits(entry, record)) transaction.enqueueParents(collection, record);
    }
  }

  /** Returns false for a version that is older than one already seen. */
  private advanceSyncedAt({ orgId, collection, recordId, syncedAt }: VersionStamp): boolean {
    if (syncedAt === null) return true;
    const key = `${orgId}/${collection}/${recordId}`;
    if (syncedAt < (this.minimumSyncedAt.get(key) ?? 0)) return false;
    this.minimumSyncedAt.set(key, syncedAt);
    return true;
  }
}
