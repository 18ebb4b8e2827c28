import { Mutex } from 'async-mutex';
import type { RemoteDocument, RemoteListener, Unsubscribe } from '../types';
import {
  COMMIT_WINDOW_MS,
  createQuery,
  type Feed,
  getCursor,
  getLatestSyncedAt,
  saveCursor,
  subtractCommitWindow,
} from './feedCursor';
import { readPages } from './readPages';
import type { SyncContext } from './syncContext';

/** The Firestore SDK keeps a listener's whole result, and processes a snapshot in one task. */
const LISTENER_LIMIT = 25;

/** Follows one feed with a listener. A listener that reaches its limit is replaced, after a paged read. */
export class FeedWatcher {
  private readonly mutex = new Mutex();
  private readonly abortController = new AbortController();
  private readonly signal = this.abortController.signal;
  private latestSyncedAt: number;
  /** The listener selects only documents with a later `syncedAt`. */
  private listenerCursor = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: Unsubscribe | undefined;
  private onError: ((error: unknown) => void) | undefined;

  /** Calls `onCurrent` whenever the device has the server's state. */
  constructor(
    private readonly context: SyncContext,
    private readonly feed: Feed,
    private readonly onCurrent: () => void,
  ) {
    this.latestSyncedAt = this.cursor;
  }

  /** Applies changes until `signal` aborts or a step fails. */
  async watchUntil(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    await new Promise<void>((resolve, reject) => {
      const endWatch = (settlePromise: () => void) => {
        this.abortController.abort();
        clearTimeout(this.timer);
        this.unsubscribe?.();
        signal.removeEventListener('abort', onAbort);
        settlePromise();
      };
      const onAbort = () => endWatch(resolve);
      this.onError = (error) => endWatch(() => reject(error));
      this.startListener();
      signal.addEventListener('abort', onAbort);
    });
  }

  private get cursor(): number {
    return getCursor(this.context, this.feed) ?? 0;
  }

  private startListener(): void {
    const { feed } = this;
    const { documents: remoteStore } = this.context.server;
    const documentIds = new Set<string>();
    const isFull = () => documentIds.size >= LISTENER_LIMIT;
    const listener: RemoteListener = {
      onDocuments: (documents) => {
        if (isFull()) return;
        for (const { id } of documents) documentIds.add(id);
        this.enqueueStep(isFull() ? () => this.replaceListener() : () => this.applySnapshot(documents));
      },
      onError: (error) => this.onError?.(error),
    };
    this.listenerCursor = this.latestSyncedAt;
    this.unsubscribe = feed.isDocument
      ? remoteStore.watchDocument(feed.path, listener)
      : remoteStore.watchQuery(
          { ...createQuery(feed, this.listenerCursor), limit: LISTENER_LIMIT },
          listener,
        );
  }

  /** After a failure no later step runs, so the cursor cannot pass a document that was not applied. */
  private enqueueStep(runStep: () => Promise<void>): void {
    void this.mutex.runExclusive(() => (this.signal.aborted ? undefined : runStep().catch(this.onError)));
  }

  private async applySnapshot(documents: RemoteDocument[]): Promise<void> {
    await this.feed.applyDocuments(documents, this.signal);
    // A single document's cursor only records that it has been downloaded.
    if (this.feed.isDocument) await saveCursor(this.context, this.feed, 0, this.signal);
    else if (documents.length > 0) {
      this.latestSyncedAt = getLatestSyncedAt(documents, this.latestSyncedAt);
      if (!this.hasUnobservedRange()) await this.openCommitWindow();
    }
    if (!this.signal.aborted) this.onCurrent();
  }

  private async replaceListener(): Promise<void> {
    const { context, feed, signal } = this;
    this.unsubscribe?.();
    // The snapshot that filled the listener can hold documents up to `latestSyncedAt`.
    const latestSyncedAt = await readPages(context, feed, this.listenerCursor, signal, {
      onPageApplied: async (page) => {
        if (!this.hasUnobservedRange())
          await saveCursor(context, feed, subtractCommitWindow(getLatestSyncedAt(page, 0)), signal);
      },
    });
    if (signal.aborted) return;
    this.latestSyncedAt = Math.max(this.latestSyncedAt, latestSyncedAt);
    this.scheduleWindowClosure();
    this.startListener();
  }

  /** A late commit below `listenerCursor` reaches no listener, so only `closeCommitWindow` may pass that range. */
  private hasUnobservedRange(): boolean {
    return this.cursor < this.listenerCursor;
  }

  private async openCommitWindow(): Promise<void> {
    if (this.signal.aborted) return;
    this.scheduleWindowClosure();
    await saveCursor(this.context, this.feed, subtractCommitWindow(this.latestSyncedAt), this.signal);
  }

  private scheduleWindowClosure(): void {
    const { latestSyncedAt: syncedAt } = this;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.enqueueStep(() => this.closeCommitWindow(syncedAt)), COMMIT_WINDOW_MS);
  }

  private async closeCommitWindow(syncedAt: number): Promise<void> {
    await readPages(this.context, this.feed, this.cursor, this.signal);
    await saveCursor(this.context, this.feed, syncedAt, this.signal);
    if (this.latestSyncedAt > syncedAt && !this.hasUnobservedRange()) await this.openCommitWindow();
  }
}
