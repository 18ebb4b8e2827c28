import { getSchemaRevision, SECOND_MS } from '@cuemark/domain';
import type { QueryFilter, RemoteDocument, RemoteQuery } from '../types';
import { getSyncedAt } from './remoteVersion';
import type { SyncContext } from './syncContext';
import { FEED_CURSORS } from './syncTables';

/**
 * A server timestamp is the time of the request, so a write can commit after one with a later `syncedAt`.
 * A cursor stays this far behind the newest document until that range has been read once more.
 */
export const COMMIT_WINDOW_MS = 10 * SECOND_MS;

/** Marks the `selection` of a cursor that is only the checkpoint of an incomplete download. */
export const CHECKPOINT_MARKER = '/partial/';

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
  /** Orders in which screens list the documents. A long download reads the start of each one early. */
  previewOrders?: RemoteQuery['orderBy'];
  applyDocuments(documents: RemoteDocument[], signal: AbortSignal): Promise<void>;
  /** Called before a full download. The result removes the local records that it lacked; null without any. */
  prepareSweep?(): ((seenIds: ReadonlySet<unknown>) => Promise<void>) | null;
}

export function createQuery({ path, filters = [] }: Feed, cursor: number): RemoteQuery {
  return {
    collectionPath: path,
    filters: [...filters, { field: 'syncedAt', operator: '>', value: cursor }],
    orderBy: [{ field: 'syncedAt' }, { field: '__name__' }],
  };
}

export const getLatestSyncedAt = (documents: RemoteDocument[], minimum: number) =>
  documents.reduce((latest, item) => Math.max(latest, getSyncedAt(item)), minimum);

export const subtractCommitWindow = (syncedAt: number) => syncedAt - COMMIT_WINDOW_MS * 1000;

/** Undefined until the feed's first download is complete. */
export function getCursor(
  { database }: SyncContext,
  { id, collection, selection = '' }: Feed,
): number | undefined {
  const cursor = database.getLocalTable(FEED_CURSORS).get(id);
  return cursor?.selection === selection && cursor.schemaRevision === getSchemaRevision(collection)
    ? cursor.syncedAt
    : undefined;
}

export async function saveCursor(
  context: SyncContext,
  feed: Feed,
  syncedAt: number,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted || syncedAt <= (getCursor(context, feed) ?? -1)) return;
  const { id, orgId, selection = '' } = feed;
  const schemaRevision = getSchemaRevision(feed.collection);
  await context.database.runTransaction((transaction) =>
    transaction.setLocal(FEED_CURSORS, { id, orgId, selection, schemaRevision, syncedAt }),
  );
}
