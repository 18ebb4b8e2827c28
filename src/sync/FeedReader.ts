import { getPurgeStatePath, getScopePath } from '@cuemark/domain';
import type { DocumentFields } from '../types';
import { runInBackground } from '../utils/logError';
import {
  CHECKPOINT_MARKER,
  type Feed,
  getCursor,
  getLatestSyncedAt,
  saveCursor,
  subtractCommitWindow,
} from './feedCursor';
import { FeedWatcher } from './FeedWatcher';
import { PAGE_SIZE, readPages, readPreviews } from './readPages';
import type { SyncContext } from './syncContext';

/** Reads feeds incrementally during one period of connectivity. */
export class FeedReader {
  private readonly purgeStates = new Map<string | null, Promise<DocumentFields>>();

  constructor(private readonly context: SyncContext) {}

  /** Applies what is new once, without a listener. */
  async pullFeed(feed: Feed, signal: AbortSignal): Promise<void> {
    if (await this.downloadIfNeeded(feed, signal)) return;
    const latest = await readPages(this.context, feed, getCursor(this.context, feed) ?? 0, signal);
    await saveCursor(this.context, feed, subtractCommitWindow(latest), signal);
  }

  /** Applies changes until `signal` aborts. Calls `onCurrent` whenever the device has the server's state. */
  async watchFeed(feed: Feed, signal: AbortSignal, onCurrent: () => void): Promise<void> {
    if (!feed.isDocument) await this.downloadIfNeeded(feed, signal);
    await new FeedWatcher(this.context, feed, onCurrent).watchUntil(signal);
  }

  /** Downloads the whole feed when it has no cursor, or when a tombstone after its cursor has been purged. */
  private async downloadIfNeeded(feed: Feed, signal: AbortSignal): Promise<boolean> {
    const purgedThrough = Number((await this.getPurgeState(feed.orgId))[feed.collection] ?? 0);
    if ((getCursor(this.context, feed) ?? -1) >= purgedThrough) return false;
    // The checkpoint of an interrupted download is a cursor that the next purge invalidates.
    const partialFeed = { ...feed, selection: `${feed.selection ?? ''}${CHECKPOINT_MARKER}${purgedThrough}` };
    const checkpoint = getCursor(this.context, partialFeed);
    const sweepRecords = checkpoint === undefined ? feed.prepareSweep?.() : null;
    const seenIds = new Set<unknown>();
    let pageCount = 0;
    const latest = await readPages(this.context, feed, checkpoint ?? 0, signal, {
      // No listener recovers a document below `purgedThrough`, where the cursor starts.
      untilEmptyPage: purgedThrough > 0,
      onPageApplied: async (page) => {
        if (++pageCount === 1 && page.length === PAGE_SIZE && !sweepRecords)
          runInBackground(`Previewing ${feed.id}`, readPreviews(this.context, feed, signal));
        // A sweep needs the ids of one uninterrupted download.
        if (sweepRecords) page.forEach(({ data }) => seenIds.add(data.id));
        else if (page.length === PAGE_SIZE)
          await saveCursor(
            this.context,
            partialFeed,
            subtractCommitWindow(getLatestSyncedAt(page, 0)),
            signal,
          );
      },
    });
    if (!signal.aborted) await sweepRecords?.(seenIds);
    await saveCursor(this.context, feed, Math.max(subtractCommitWindow(latest), purgedThrough), signal);
    return true;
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
