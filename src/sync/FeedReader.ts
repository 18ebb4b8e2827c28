import { getPurgeStatePath, getScopePath, SCHEMA_REVISION, SECOND_MS } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import type { DocumentFields, QueryFilter, RemoteDocument, RemoteListener, RemoteQuery } from '../types';
import { splitIntoBatches } from '../utils/splitIntoBatches';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { getSyncedAt } from './remoteVersion';
import type { SyncContext } from './syncContext';
import { FEED_CURSORS } from './syncTables';

const PAGE_SIZE = 200;
const APPLY_BATCH_SIZE = 100;
/**
 * A server timestamp is the time of the request, so a write can commit after one with a later `syncedAt`.
 * A cursor stays this far behind the newest document until that range has been read once more.
 */
const COMMIT_WINDOW_MS = 10 * SECOND_MS;

/** One replicated query or document. */
export interface Feed {
  id: string;
  orgId: string | null;
  collection: string;
  path: string;
  isDocument?: boolean;
  filters?: readonly QueryFilter[];
  /** Changes when the same feed starts to select other documents, which invalidates its cursor. */
  selection?: string;
  applyDocuments(documents: RemoteDocument[], signal: AbortSignal): Promise<void>;
  /** Called before a full download. The result removes the local records that it lacked; null without any. */
  prepareSweep?(): ((seenIds: ReadonlySet<unknown>) => Promise<void>) | null;
}

function createQuery({ path, filters = [] }: Feed, cursor: number): RemoteQuery {
  return {
    collectionPath: path,
    filters: [...filters, { field: 'syncedAt', operator: '>', value: cursor }],
    orderBy: [{ field: 'syncedAt' }, { field: '__name__' }],
  };
}

const getLatestSyncedAt = (documents: RemoteDocument[], minimum: number) =>
  documents.reduce((latest, item) => Math.max(latest, getSyncedAt(item)), minimum);

const subtractCommitWindow = (syncedAt: number) => syncedAt - COMMIT_WINDOW_MS * 1000;

/** Undefined until the feed's first download is complete. */
export function getCursor({ database }: SyncContext, { id, selection = '' }: Feed): number | undefined {
  const cursor = database.getLocalTable(FEED_CURSORS).get(id);
  return cursor?.selection === selection && cursor.schemaRevision === SCHEMA_REVISION
    ? cursor.syncedAt
    : undefined;
}

/** Reads feeds incrementally during one period of connectivity. */
export class FeedReader {
  private readonly purgeStates = new Map<string | null, Promise<DocumentFields>>();

  constructor(private readonly context: SyncContext) {}

  /** Applies what is new once, without a listener. */
  async pullFeed(feed: Feed, signal: AbortSignal): Promise<void> {
    if (await this.downloadIfNeeded(feed, signal)) return;
    const latest = await this.readPages(feed, getCursor(this.context, feed) ?? 0, signal);
    await this.saveCursor(feed, subtractCommitWindow(latest), signal);
  }

  /** Applies changes until `signal` aborts. Calls `onCurrent` whenever the device has the server's state. */
  async watchFeed(feed: Feed, signal: AbortSignal, onCurrent: () => void): Promise<void> {
    if (!feed.isDocument) await this.downloadIfNeeded(feed, signal);
    if (signal.aborted) return;

    const { documents: remoteStore } = this.context.server;
    const mutex = new Mutex();
    let latest = getCursor(this.context, feed) ?? 0;
    let isEnded = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    await new Promise<void>((resolve, reject) => {
      const endWatch = (settle: () => void) => {
        isEnded = true;
        clearTimeout(timer);
        unsubscribe();
        signal.removeEventListener('abort', onAbort);
        settle();
      };
      const onAbort = () => endWatch(resolve);
      const onError = (error: unknown) => endWatch(() => reject(error));
      // After a failure no later step runs, so the cursor cannot pass a document that was not applied.
      const enqueueStep = (step: () => Promise<void>) =>
        void mutex.runExclusive(() => (isEnded ? undefined : step().catch(onError)));

      const closeCommitWindow = async (syncedAt: number) => {
        await this.readPages(feed, getCursor(this.context, feed) ?? 0, signal);
        await this.saveCursor(feed, syncedAt, signal);
      };
      const applySnapshot = async (documents: RemoteDocument[]) => {
        await this.applyDocuments(feed, documents, signal);
        if (!feed.isDocument && documents.length > 0 && !isEnded) {
          const syncedAt = (latest = getLatestSyncedAt(documents, latest));
          clearTimeout(timer);
          timer = setTimeout(() => enqueueStep(() => closeCommitWindow(syncedAt)), COMMIT_WINDOW_MS);
          await this.saveCursor(feed, subtractCommitWindow(syncedAt), signal);
        }
        if (!isEnded) onCurrent();
      };

      const listener: RemoteListener = {
        onDocuments: (documents) => enqueueStep(() => applySnapshot(documents)),
        onError,
      };
      const unsubscribe = feed.isDocument
        ? remoteStore.watchDocument(feed.path, listener)
        : remoteStore.watchQuery(createQuery(feed, latest), listener);
      signal.addEventListener('abort', onAbort);
    });
  }

  /** Downloads the whole feed when it has no cursor, or when a tombstone after its cursor has been purged. */
  private async downloadIfNeeded(feed: Feed, signal: AbortSignal): Promise<boolean> {
    const purgedThrough = Number((await this.getPurgeState(feed.orgId))[feed.collection] ?? 0);
    if ((getCursor(this.context, feed) ?? -1) >= purgedThrough) return false;
    // The checkpoint of an interrupted download is a cursor that the next purge invalidates.
    const partialFeed = { ...feed, selection: `${feed.selection ?? ''}/partial/${purgedThrough}` };
    const checkpoint = getCursor(this.context, partialFeed);
    const sweepRecords = checkpoint === undefined ? feed.prepareSweep?.() : null;
    const seenIds = new Set<unknown>();
    const latest = await this.readPages(feed, checkpoint ?? 0, signal, async (page) => {
      // A sweep needs the ids of one uninterrupted download.
      if (sweepRecords) page.forEach(({ data }) => seenIds.add(data.id));
      else if (page.length === PAGE_SIZE)
        await this.saveCursor(partialFeed, subtractCommitWindow(getLatestSyncedAt(page, 0)), signal);
    });
    if (!signal.aborted) await sweepRecords?.(seenIds);
    await this.saveCursor(feed, Math.max(subtractCommitWindow(latest), purgedThrough), signal);
    return true;
  }

  /** Returns the newest `syncedAt` that it read. */
  private async readPages(
    feed: Feed,
    cursor: number,
    signal: AbortSignal,
    onPageApplied?: (page: RemoteDocument[]) => Promise<void>,
  ): Promise<number> {
    let latest = cursor;
    let startAfter: unknown[] | undefined;
    while (!signal.aborted) {
      const page = await this.context.server.documents.queryDocuments({
        ...createQuery(feed, cursor),
        limit: PAGE_SIZE,
        startAfter,
      });
      await this.applyDocuments(feed, page, signal);
      await onPageApplied?.(page);
      latest = getLatestSyncedAt(page, latest);
      if (page.length < PAGE_SIZE) break;
      startAfter = [latest, page.at(-1)?.id];
    }
    return latest;
  }

  private async applyDocuments(feed: Feed, documents: RemoteDocument[], signal: AbortSignal): Promise<void> {
    for (const [index, batch] of splitIntoBatches(documents, APPLY_BATCH_SIZE).entries()) {
      if (index > 0) await yieldToEventLoop();
      if (!signal.aborted) await feed.applyDocuments(batch, signal);
    }
  }

  private async saveCursor(feed: Feed, syncedAt: number, signal: AbortSignal): Promise<void> {
    if (signal.aborted || syncedAt <= (getCursor(this.context, feed) ?? -1)) return;
    const { id, orgId, selection = '' } = feed;
    await this.context.database.write((transaction) =>
      transaction.setLocal(FEED_CURSORS, { id, orgId, selection, schemaRevision: SCHEMA_REVISION, syncedAt }),
    );
  }

  private getPurgeState(orgId: string | null): Promise<DocumentFields> {
    const { database, server } = this.context;
    const purgeState =
      this.purgeStates.get(orgId) ??
      server.documents.getDocument(getPurgeStatePath(getScopePath({ userId: database.ownerId, orgId }))).then(
        (purgeDocument) => purgeDocument?.data ?? {},
        (error: unknown) => {
          this.purgeStates.delete(orgId);
          throw error;
        },
      );
    this.purgeStates.set(orgId, purgeState);
    return purgeState;
  }
}
