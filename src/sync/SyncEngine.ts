import {
  AppError,
  type Client,
  COLLECTION_NAMES,
  type CollectionName,
  createCommonError,
  type Enrollment,
} from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import { getQueueEntryId, type LocalDatabase, SYNC_QUEUE } from '../storage';
import type { AppLifecycle, FileStore, NetworkMonitor, ServerConnection, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import { runInBackground } from '../utils/logError';
import { startConflictCleanup } from './conflicts';
import { removeSyncedClientChildren } from './eviction';
import { getCursor, CHECKPOINT_MARKER } from './feedCursor';
import { applyEnrollment, createRecordFeed } from './feeds';
import { startLinkRedirection } from './mergedClients';
import { findBlockingParent, pushQueue } from './pushQueue';
import { restoreChildren } from './queuedRemovals';
import { Replica } from './Replica';
import { type PullStatus, Replication, type WatchedClient } from './Replication';
import type { SyncContext } from './syncContext';
import { FEED_CURSORS } from './syncTables';

export interface SyncState {
  waitingCount: number;
  refusedCount: number;
  /** Why the latest push did not finish; null otherwise. It is retried with backoff. */
  pushError: unknown;
  pullStatus: PullStatus;
}

interface SyncEngineOptions {
  database: LocalDatabase;
  files: FileStore;
  /** Null in local-only mode. */
  server: ServerConnection | null;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
}

/** Pushes the queue whenever the device is online, and pulls while the app is also in the foreground. */
export class SyncEngine {
  readonly store = createStore<SyncState>(() => ({
    waitingCount: 0,
    refusedCount: 0,
    pushError: null,
    pullStatus: 'pulling',
  }));
  private readonly context: SyncContext | null;
  private readonly pushTask = createSerialTask('Sync push', () => this.pushChanges());
  private readonly watchedClients = new Set<WatchedClient>();
  private readonly unsubscribers: Unsubscribe[];
  private replication: Replication | null = null;
  private phase: 'created' | 'started' | 'stopped' = 'created';
  private wasOffline = false;

  constructor(private readonly options: SyncEngineOptions) {
    const { database, files, server, network, lifecycle } = options;
    this.context = server && { database, files, server, replica: new Replica(database) };
    this.unsubscribers = [
      this.queue.subscribe(() => this.handleQueueChange()),
      // A record can change without its queue entry, as when a recording ends or a removal is cancelled.
      // When both change, `pushTask` coalesces the two requests.
      ...COLLECTION_NAMES.map((name) =>
        database.getTable(name).subscribe((ids) => {
          if (ids.some((id) => this.queue.get(getQueueEntryId(name, id)))) this.schedulePush();
        }),
      ),
      ...(server ? startConflictCleanup(database) : []),
      ...startLinkRedirection(database),
      network.subscribe(() => this.updateConnection()),
      lifecycle.subscribe(() => this.updateConnection()),
    ];
    this.handleQueueChange();
  }

  /** Call once the account's credentials are available. */
  start(): void {
    if (this.phase !== 'created') return;
    this.phase = 'started';
    this.updateConnection();
  }

  /** Does not wait for requests in flight: their entries stay queued, and repeating them is safe. */
  stop(): void {
    this.phase = 'stopped';
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.pushTask.stop();
    this.updateConnection();
  }

  /** Resolves once the record has nothing waiting. Rejects with its refusal or the cause of a failed push. */
  flushRecord(collection: CollectionName, id: string): Promise<void> {
    const entryId = getQueueEntryId(collection, id);
    if (!this.queue.get(entryId) && this.context) return Promise.resolve();
    const { pushError: earlierError } = this.store.getState();
    return new Promise((resolve, reject) => {
      const checkEntry = ({ pushError }: SyncState) => {
        const error = this.findPushError(entryId) ?? (pushError === earlierError ? null : pushError);
        const isFlushed = this.context && !this.queue.get(entryId);
        if (!isFlushed && !error) return;
        unsubscribe();
        if (isFlushed) resolve();
        else reject(error);
      };
      const unsubscribe = this.store.subscribe(checkEntry);
      this.handleQueueChange({ isUrgent: true });
    });
  }

  /** Stores the result of creating or joining an organisation, without waiting for a listener to deliver it. */
  async applyEnrollment(enrollment: Enrollment): Promise<void> {
    if (this.context) await applyEnrollment(this.context, enrollment);
  }

  /**
   * Whether the device has every membership of the organisation; while offline, as of the last connection.
   * `store` notifies when a pull changes the result.
   */
  hasAllMemberships(orgId: string): boolean {
    if (!this.context) return false;
    const feed = createRecordFeed(this.context, 'memberships', orgId);
    return this.replication?.isFeedCurrent(feed) ?? getCursor(this.context, feed) !== undefined;
  }

  /** `store` notifies when a pull changes the result. */
  isFirstDownloadPending(collection: CollectionName, orgId: string | null): boolean {
    if (!this.context) return false;
    const { id } = createRecordFeed(this.context, collection, orgId);
    const cursor = this.options.database.getLocalTable(FEED_CURSORS).get(id);
    return !cursor || cursor.selection.includes(CHECKPOINT_MARKER);
  }

  /** Keeps an organisation client's follow-ups and other children current, for an open screen. */
  watchClientChildren({ id, orgId }: Pick<Client, 'id' | 'orgId'>): Unsubscribe {
    if (orgId === null) return () => undefined;
    const { database } = this.options;
    const client = { id, orgId };
    this.watchedClients.add(client);
    this.replication?.updateFeeds();
    return () => {
      this.watchedClients.delete(client);
      this.replication?.updateFeeds();
      // A pooled client is not replicated, so nothing else would remove its children.
      const isNeeded =
        database.getTable('clients').get(id) ?? [...this.watchedClients].some((other) => other.id === id);
      if (isNeeded || this.phase === 'stopped') return;
      runInBackground(
        'Client child eviction',
        database.runReplicaTransaction((transaction) =>
          removeSyncedClientChildren(database, transaction, id),
        ),
      );
    };
  }

  /** Retries a failed push or pull without waiting for its backoff. */
  syncNow(): void {
    this.stopReplication();
    this.wasOffline = true;
    this.updateConnection();
  }

  retryChanges(entryIds: readonly string[]): Promise<void> {
    return this.options.database.runReplicaTransaction((transaction) => {
      for (const entryId of entryIds) {
        const entry = transaction.getLocal(SYNC_QUEUE, entryId);
        if (entry) transaction.setLocal(SYNC_QUEUE, { ...entry, refusal: null });
      }
    });
  }

  /** Returns a queued record to the server's version, or removes it when the server has none. */
  discardChange(entryId: string): Promise<void> {
    return this.options.database.runReplicaTransaction((transaction) => {
      const entry = transaction.getLocal(SYNC_QUEUE, entryId);
      if (!entry) return;
      if (!transaction.getRecord(entry.collection, entry.recordId))
        restoreChildren(this.options.database, transaction, entry.recordId);
      transaction.setRecord(entry.collection, entry.recordId, entry.base);
      // Pushing an entry without edits reads the document, which refreshes a stale base.
      if (entry.base || entry.sent)
        transaction.setLocal(SYNC_QUEUE, { ...entry, refusal: null, hasChildEdits: false });
      else transaction.removeLocal(SYNC_QUEUE, entryId);
    });
  }

  private get queue() {
    return this.options.database.getLocalTable(SYNC_QUEUE);
  }

  private isConnected(): boolean {
    return this.phase === 'started' && this.options.network.getState().isOnline;
  }

  private findPushError(entryId: string): AppError | null {
    if (!this.context || this.phase === 'stopped')
      return createCommonError('unauthenticated', `${entryId} has no account to sync with`);
    const entry = this.queue.get(entryId);
    const refusal = entry && (entry.refusal ?? findBlockingParent(this.options.database, entry)?.refusal);
    if (refusal) return new AppError(refusal.code, `${entryId} was refused`, refusal.userMessage);
    return this.options.network.getState().isOnline
      ? null
      : createCommonError('network_unavailable', `${entryId} cannot sync offline`);
  }

  private handleQueueChange({ isUrgent = false } = {}): void {
    const waitingCount = this.queue.findBy('refusal', null).length;
    this.store.setState({ waitingCount, refusedCount: this.queue.getAll().length - waitingCount });
    if (waitingCount > 0) this.schedulePush({ isUrgent });
  }

  private schedulePush({ isUrgent = false } = {}): void {
    if (!this.isConnected()) return;
    if (isUrgent) this.pushTask.schedule();
    else this.pushTask.scheduleDeferred(this.options.lifecycle);
  }

  private async pushChanges(): Promise<void> {
    if (!this.context || !this.isConnected()) return;
    try {
      await pushQueue(this.context, () => this.isConnected());
      this.store.setState({ pushError: null });
    } catch (pushError) {
      this.store.setState({ pushError });
      throw pushError;
    }
  }

  private updateConnection(): void {
    const { context } = this;
    if (context && this.isConnected()) {
      if (this.wasOffline) runInBackground('Reconnection', context.server.documents.reconnect());
      if (this.options.lifecycle.getState().isForeground) {
        this.replication ??= new Replication(context, this.watchedClients, (pullStatus) =>
          this.store.setState({ pullStatus }),
        );
      } else this.stopReplication();
    } else this.stopReplication();
    this.wasOffline = !this.options.network.getState().isOnline;
    this.handleQueueChange();
  }

  private stopReplication(): void {
    this.replication?.stop();
    this.replication = null;
  }
}
