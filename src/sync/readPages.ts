import type { RemoteDocument } from '../types';
import { createQuery, type Feed, getLatestSyncedAt } from './feedCursor';
import type { SyncContext } from './syncContext';

export const PAGE_SIZE = 200;
const PREVIEW_SIZE = 30;

interface ReadOptions {
  onPageApplied?: (page: RemoteDocument[]) => Promise<void>;
  /** Firestore Lite drops an error that follows some documents in a response, so a short page can be incomplete. */
  untilEmptyPage?: boolean;
}

/** Applies the feed's documents after `cursor`. Returns the newest `syncedAt` that it read. */
export async function readPages(
  { server }: SyncContext,
  feed: Feed,
  cursor: number,
  signal: AbortSignal,
  { onPageApplied, untilEmptyPage = false }: ReadOptions = {},
): Promise<number> {
  let latest = cursor;
  let startAfter: unknown[] | undefined;
  while (!signal.aborted) {
    const page = await server.documents.queryDocuments({
      ...createQuery(feed, cursor),
      limit: PAGE_SIZE,
      startAfter,
    });
    if (!signal.aborted) await feed.applyDocuments(page, signal);
    await onPageApplied?.(page);
    latest = getLatestSyncedAt(page, latest);
    if (page.length < (untilEmptyPage ? 1 : PAGE_SIZE)) break;
    startAfter = [latest, page.at(-1)?.id];
  }
  return latest;
}

/** Applies the first documents in each of the feed's `previewOrders`. It moves no cursor. */
export async function readPreviews({ server }: SyncContext, feed: Feed, signal: AbortSignal): Promise<void> {
  const { path: collectionPath, filters, previewOrders = [] } = feed;
  for (const order of previewOrders) {
    const query = { collectionPath, filters, orderBy: [order], limit: PREVIEW_SIZE };
    const documents = await server.documents.queryDocuments(query);
    if (signal.aborted) return;
    await feed.applyDocuments(documents, signal);
  }
}
