import {
  accessChangeSchema,
  type Client,
  CLIENT_CHILD_COLLECTIONS,
  type CollectionName,
  type Enrollment,
  getAccessChangesPath,
  getClientFilter,
  getRecordPath,
  getScopePath,
  getWorkspaceCollections,
  groupBy,
  hasErrorCode,
  isClientReplicated,
  isScopeDocument,
  type OrganizationLink,
  splitIntoBatches,
} from '@cuemark/domain';
import { getQueueEntryId, SYNC_QUEUE } from '../storage';
import type { RemoteDocument } from '../types';
import { mapInSlices } from '../utils/mapInSlices';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import {
  evictClients,
  getClientChildFeedId,
  getWorkspaceRecords,
  removeSyncedClientChildren,
} from './eviction';
import type { Feed } from './feedCursor';
import type { FeedReader } from './FeedReader';
import { createVersion, getSyncedAt, parseVersion, type RecordLocation } from './remoteVersion';
import type { SyncContext } from './syncContext';
import { REPLICATED_ORGANIZATIONS } from './syncTables';

const MAX_CONCURRENT_FETCH_COUNT = 20;
const PARSE_BATCH_SIZE = 50;
export const CLIENT_PREVIEW_ORDERS = [
  { field: 'name', direction: 'asc' },
  { field: 'riskScore', direction: 'desc' },
] as const;

interface SweepOptions {
  /** Narrows the workspace's records to those that the feed selects. */
  clientId?: string;
  removeRecords?: (ids: string[]) => Promise<void>;
}

/** A large batch is parsed in slices, which share no task with reading or storing it. */
async function applyRecords(
  { replica }: SyncContext,
  { collection, orgId }: Omit<RecordLocation, 'recordId'>,
  documents: RemoteDocument[],
  signal?: AbortSignal,
): Promise<void> {
  const isSliced = documents.length > PARSE_BATCH_SIZE;
  const parseDocument = (item: RemoteDocument) =>
    parseVersion({ collection, recordId: String(item.data.id), orgId }, item);
  if (isSliced) await yieldToEventLoop();
  const versions = await mapInSlices(documents, parseDocument, PARSE_BATCH_SIZE);
  if (isSliced) await yieldToEventLoop();
  // The workspace may have been evicted meanwhile.
  if (!signal?.aborted) await replica.applyVersions(versions.filter((version) => version !== null));
}

export function createRecordFeed(
  context: SyncContext,
  collection: CollectionName,
  orgId: string | null,
  sweep: SweepOptions = {},
): Feed {
  const { database, replica } = context;
  const scopePath = getScopePath({ userId: database.ownerId, orgId });
  const isDocument = isScopeDocument(collection);
  const path = isDocument ? scopePath : `${scopePath}/${collection}`;
  const getLocation = (recordId: string) => ({ collection, recordId, orgId });
  const {
    clientId,
    removeRecords = (ids) => replica.applyVersions(ids.map((id) => createVersion(getLocation(id), null))),
  } = sweep;
  return {
    id: path,
    orgId,
    collection,
    path,
    isDocument,
    applyDocuments: (documents, signal) => applyRecords(context, { collection, orgId }, documents, signal),
    prepareSweep() {
      const queue = database.getLocalTable(SYNC_QUEUE);
      const getEntry = (id: string) => queue.get(getQueueEntryId(collection, id));
      const candidates = getWorkspaceRecords(database, collection, orgId)
        .filter((record) => clientId === undefined || record.clientId === clientId)
        .map((record) => ({ record, entry: getEntry(record.id) }))
        .filter(({ entry }) => entry?.base !== null);
      if (candidates.length === 0) return null;
      // A record that was pushed during the download can be missing from it and still exist.
      return (seenIds) =>
        removeRecords(
          candidates
            .filter(({ record }) => !seenIds.has(record.id))
            .filter(
              ({ record, entry }) =>
                getEntry(record.id) ?? (!entry && database.getTable(collection).get(record.id) === record),
            )
            .map(({ record }) => record.id),
        );
    },
  };
}

export function createClientChildFeeds(context: SyncContext, orgId: string, clientId: string): Feed[] {
  return CLIENT_CHILD_COLLECTIONS.map((collection) => ({
    ...createRecordFeed(context, collection, orgId, { clientId }),
    id: getClientChildFeedId(collection, clientId),
    filters: [{ field: 'clientId', operator: '==', value: clientId }],
  }));
}

function ignorePermissionError(error: unknown): null {
  if (hasErrorCode(error, 'permission_denied')) return null;
  throw error;
}

function createClientFeed(
  context: SyncContext,
  reader: FeedReader,
  link: OrganizationLink,
  linkSyncedAt: number,
): Feed {
  const { database } = context;
  const { id: orgId, role, unitId } = link;
  const feed = createRecordFeed(context, 'clients', orgId, {
    removeRecords: (ids) => evictClients(context, orgId, ids),
  });

  /** The server stamps a client with each of its follow-ups, so the assignee needs no listener for them. */
  async function pullClientChildren(documents: RemoteDocument[], signal: AbortSignal): Promise<void> {
    const ownClients = documents.filter(
      ({ data }) => data.assigneeId === database.ownerId && !data.isTombstone,
    );
    for (const batch of splitIntoBatches(ownClients, MAX_CONCURRENT_FETCH_COUNT)) {
      await Promise.all(
        batch
          .flatMap(({ id }) => createClientChildFeeds(context, orgId, id))
          .map((childFeed) => reader.pullFeed(childFeed, signal).catch(ignorePermissionError)),
      );
    }
  }

  return {
    ...feed,
    filters: [getClientFilter({ userId: database.ownerId, role, unitId })],
    // `linkSyncedAt` also reveals a role that changed and changed back while the device was offline.
    selection: `${role}/${unitId}/${linkSyncedAt}`,
    previewOrders: role === 'member' ? [] : CLIENT_PREVIEW_ORDERS,
    async applyDocuments(documents, signal) {
      await feed.applyDocuments(documents, signal);
      // The removal runs last, because a client can be evicted while its children are being read.
      await pullClientChildren(documents, signal).finally(() =>
        database.runReplicaTransaction((transaction) => {
          for (const { id } of documents) {
            if (!transaction.getRecord('clients', id)) removeSyncedClientChildren(database, transaction, id);
          }
        }),
      );
    },
  };
}

/** Asks the server, because the client may have returned since the access change was written. */
async function hasLostClient(
  { database, server }: SyncContext,
  orgId: string,
  clientId: string,
): Promise<boolean> {
  const { ownerId: userId } = database;
  const link = database.getTable('organizationLinks').get(orgId);
  const isStored =
    database.getTable('clients').get(clientId) ??
    database.getLocalTable(SYNC_QUEUE).get(getQueueEntryId('clients', clientId));
  if (!link || !isStored) return false;
  const clientDocument = await server.documents
    .getDocument(getRecordPath({ userId, orgId }, 'clients', clientId))
    .catch(ignorePermissionError);
  const client = parseVersion({ collection: 'clients', recordId: clientId, orgId }, clientDocument)?.record;
  return !client || !isClientReplicated({ ...link, userId }, client as Client);
}

function createAccessChangeFeed(context: SyncContext): Feed {
  const path = getAccessChangesPath(context.database.ownerId);
  return {
    id: path,
    orgId: null,
    collection: 'accessChanges',
    path,
    async applyDocuments(documents) {
      const changes = documents.map((item) => ({
        ...accessChangeSchema.parse(item.data),
        syncedAt: getSyncedAt(item),
      }));
      await context.replica.ignoreEarlierVersions(
        changes.map(({ orgId, clientId, syncedAt }) => ({
          collection: 'clients',
          recordId: clientId,
          orgId,
          syncedAt,
        })),
      );
      const isLost = await Promise.all(
        changes.map(({ orgId, clientId }) => hasLostClient(context, orgId, clientId)),
      );
      for (const [orgId, losses] of groupBy(
        changes.filter((_, index) => isLost[index]),
        (change) => change.orgId,
      )) {
        await evictClients(
          context,
          orgId,
          losses.map(({ clientId }) => clientId),
        );
      }
    },
  };
}

async function applyLinks(context: SyncContext, documents: RemoteDocument[]): Promise<void> {
  await applyRecords(context, { collection: 'organizationLinks', orgId: null }, documents);
  await context.database.runReplicaTransaction((transaction) => {
    for (const link of documents.filter(({ data }) => !data.isTombstone)) {
      const knownSyncedAt = transaction.getLocal(REPLICATED_ORGANIZATIONS, link.id)?.linkSyncedAt ?? 0;
      const linkSyncedAt = Math.max(knownSyncedAt, getSyncedAt(link));
      transaction.setLocal(REPLICATED_ORGANIZATIONS, { id: link.id, linkSyncedAt });
    }
  });
}

/** The link goes last, because it opens the workspace and starts its feeds. */
export async function applyEnrollment(
  context: SyncContext,
  { orgId, organization, link }: Enrollment,
): Promise<void> {
  await applyRecords(context, { collection: 'organizations', orgId }, [{ id: orgId, data: organization }]);
  await applyLinks(context, [{ id: orgId, data: link }]);
}

export function createLinkFeed(context: SyncContext): Feed {
  return {
    ...createRecordFeed(context, 'organizationLinks', null),
    applyDocuments: (documents) => applyLinks(context, documents),
  };
}

export function createPrivateFeeds(context: SyncContext): Feed[] {
  const recordFeeds = getWorkspaceCollections(null).map((name) =>
    name === 'organizationLinks' ? createLinkFeed(context) : createRecordFeed(context, name, null),
  );
  return [...recordFeeds, createAccessChangeFeed(context)];
}

export function createOrganizationFeeds(
  context: SyncContext,
  reader: FeedReader,
  link: OrganizationLink,
  linkSyncedAt: number,
): Feed[] {
  return getWorkspaceCollections(link.id).map((name) =>
    name === 'clients'
      ? createClientFeed(context, reader, link, linkSyncedAt)
      : createRecordFeed(context, name, link.id),
  );
}
