import type { LocalTableDefinition } from '../storage';

/** Every document of the feed with a `syncedAt` up to this one has been applied. */
interface FeedCursor {
  id: string;
  orgId: string | null;
  /** A cursor is valid only for the `Feed.selection` and schema that it was read with. */
  selection: string;
  schemaRevision: string;
  syncedAt: number;
}
export const FEED_CURSORS: LocalTableDefinition<FeedCursor> = { name: 'syncCursors' };

/** An organisation that has data on this device. It outlives the link until that data is evicted. */
interface ReplicatedOrganization {
  id: string;
  /** Null until the link has been pulled. */
  linkSyncedAt: number | null;
}
export const REPLICATED_ORGANIZATIONS: LocalTableDefinition<ReplicatedOrganization> = {
  name: 'syncOrganizations',
};

/** Something that sync did to the user's records, shown until it is dismissed. */
export interface SyncNotice {
  id: string;
  kind:
    | 'pooled'
    | 'duplicate'
    | 'made_private'
    | 'made_comment'
    | 'membership_removed'
    | 'removal_cancelled'
    | 'results_too_large';
  recordTitle: string;
}
export const SYNC_NOTICES: LocalTableDefinition<SyncNotice> = { name: 'syncNotices' };

/** The clients that were merged away, on this device or another. */
export const MERGED_CLIENTS: LocalTableDefinition<{ id: string; mergedInto: string }> = {
  name: 'syncMergedClients',
};

/** One row, whose id identifies this copy of the account in the documents' `lastWrites`. */
export const REPLICA_IDENTITY: LocalTableDefinition<{ id: string }> = { name: 'syncReplica' };
