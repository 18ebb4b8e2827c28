import { getParents } from '@cuemark/domain';
import {
  getQueueEntryId,
  type LocalDatabase,
  type QueueEntry,
  type Refusal,
  type ReplicaTransaction,
  SYNC_QUEUE,
} from '../storage';
import { applyVersion, hasEdits } from './applyVersion';
import type { RecordLocation, RemoteVersion } from './remoteVersion';

export type PushResult = { entryId: string } & (
  | { outcome: 'accepted'; version: RemoteVersion }
  /** Nothing was written; the change is rebased onto `version` and pushed again. */
  | { outcome: 'outdated'; version: RemoteVersion }
  /** The edited record was removed, and only a callable can create it again. */
  | { outcome: 'needs_creation' }
  | { outcome: 'refused'; refusal: Refusal }
);

type VersionStamp = RecordLocation & Pick<RemoteVersion, 'syncedAt'>;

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
        transaction.setLocal(SYNC_QUEUE, { ...entry, base: entry.sent.record, sent: null });
      } else if (result.outcome === 'accepted') {
        // A record that was created again during its removal is now a creation.
        transaction.setLocal(SYNC_QUEUE, { ...entry, base: null });
      }
      if (this.advanceSyncedAt(result.version) || entry.sent) this.rebaseRecord(transaction, result.version);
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

  /** When another device's edit cancels a queued removal, the removals of the record's children end too. */
  private rebaseRecord(transaction: ReplicaTransaction, version: RemoteVersion): void {
    const isRemovalQueued = ({ collection, recordId }: RecordLocation) =>
      transaction.getLocal(SYNC_QUEUE, getQueueEntryId(collection, recordId)) &&
      !transaction.getRecord(collection, recordId);
    const wasRemovalQueued = isRemovalQueued(version);
    applyVersion(transaction, version);
    if (!wasRemovalQueued || !transaction.getRecord(version.collection, version.recordId)) return;
    for (const entry of this.database.getLocalTable(SYNC_QUEUE).getAll()) {
      const { collection, recordId, base } = entry;
      const isChild = base && getParents(collection, base).some(({ id }) => id === version.recordId);
      if (isChild && isRemovalQueued(entry)) transaction.setRecord(collection, recordId, base);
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
