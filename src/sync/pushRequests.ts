import {
  AppError,
  type CollectionDefinition,
  createCommonError,
  getRecordPath,
  hasErrorCode,
  removeRecordsContract,
} from '@cuemark/domain';
import type { QueueEntry } from '../storage';
import { getRecordTitle } from './describeRecord';
import { evictClients } from './eviction';
import { createRefusedResult, planWrite, type SentEntry } from './planWrite';
import { getRemovedChildVersions, groupEntriesByParentId } from './queuedRemovals';
import { createVersion, parseVersion, type RecordLocation } from './remoteVersion';
import type { PushResult } from './Replica';
import { estimateByteCount, MAX_REQUEST_BYTES } from './requestSize';
import type { SyncContext } from './syncContext';
import { createSyncError } from './syncErrors';
import { MERGED_CLIENTS, SYNC_NOTICES } from './syncTables';

/** The collection and workspace that all entries of one request share. */
export type BatchLocation = Omit<RecordLocation, 'recordId'>;

function getEntryPath({ database }: SyncContext, { orgId, collection, recordId }: QueueEntry): string {
  return getRecordPath({ userId: database.ownerId, orgId }, collection, recordId);
}

function findResult<Result extends { id: string }>(results: Result[], { recordId }: QueueEntry): Result {
  const result = results.find(({ id }) => id === recordId);
  if (!result) throw createCommonError('server_error', `The response has no result for recordId ${recordId}`);
  return result;
}

/** The server refuses a request as a whole, so a refused batch is bisected until the cause stands alone. */
export async function sendBatch<Entry extends QueueEntry>(
  context: SyncContext,
  entries: Entry[],
  sendRequest: (entries: Entry[]) => Promise<PushResult[]>,
): Promise<void> {
  let results: PushResult[];
  try {
    results = await sendRequest(entries);
  } catch (error) {
    if (!(error instanceof AppError) || !hasErrorCode(error, 'permission_denied', 'invalid_input'))
      throw error;
    if (entries.length > 1) {
      const middleIndex = Math.floor(entries.length / 2);
      await sendBatch(context, entries.slice(0, middleIndex), sendRequest);
      return sendBatch(context, entries.slice(middleIndex), sendRequest);
    }
    results = entries.map((entry) => createRefusedResult(entry, error));
  }
  await context.replica.applyPushResults(results);
}

export function writeDocuments(context: SyncContext, entries: SentEntry[]): Promise<PushResult[]> {
  const paths = entries.map((entry) => getEntryPath(context, entry));
  return context.server.documents.runTransaction(paths, (documents) => {
    let remainingByteCount = MAX_REQUEST_BYTES;
    const plans = entries.map((entry, index) => {
      const plan = planWrite(entry, documents[index] ?? null, index === 0 ? Infinity : remainingByteCount);
      remainingByteCount -= estimateByteCount(plan.write?.fields);
      return { path: getEntryPath(context, entry), ...plan };
    });
    return {
      writes: plans.flatMap(({ path, write }) => (write ? [{ path, ...write }] : [])),
      result: plans.map(({ result }) => result),
    };
  });
}

export async function saveByCallable(
  context: SyncContext,
  { contract }: NonNullable<CollectionDefinition['orgCallable']>,
  orgId: string,
  entries: SentEntry[],
): Promise<PushResult[]> {
  const records = entries.map(({ sent }) => sent.record);
  const { results } = await context.server.functions.call(contract, { orgId, records });

  const pooledEntries = entries.filter((entry) => findResult(results, entry).outcome === 'pooled');
  if (pooledEntries.length > 0) {
    await context.database.runTransaction((transaction) => {
      for (const { id, collection, sent } of pooledEntries) {
        transaction.setLocal(SYNC_NOTICES, {
          id,
          kind: 'pooled',
          recordTitle: getRecordTitle(collection, sent.record),
        });
      }
    });
    await evictClients(
      context,
      orgId,
      pooledEntries.map(({ recordId }) => recordId),
      { isSentStored: true },
    );
  }

  return entries.flatMap((entry): PushResult[] => {
    const result = findResult(results, entry);
    if (result.outcome === 'pooled') return [];
    if (result.outcome === 'refused') return [createRefusedResult(entry, result)];
    return [{ entryId: entry.id, outcome: 'accepted', version: createVersion(entry, result.record) }];
  });
}

export async function removeByCallable(
  context: SyncContext,
  location: BatchLocation,
  entries: QueueEntry[],
): Promise<PushResult[]> {
  const { functions, documents } = context.server;
  const entriesByParentId = groupEntriesByParentId(context.database);
  const records = entries.map((entry) => ({
    id: entry.recordId,
    updatedAt: entry.base?.updatedAt ?? 0,
    childVersions: getRemovedChildVersions(entry, entriesByParentId.get(entry.recordId)),
    mergedInto: context.database.getLocalTable(MERGED_CLIENTS).get(entry.recordId)?.mergedInto,
  }));
  const { results } = await functions.call(removeRecordsContract, { ...location, records });
  return Promise.all(
    entries.map(async (entry): Promise<PushResult> => {
      const result = findResult(results, entry);
      if (result.outcome === 'refused') return createRefusedResult(entry, result);
      if (result.outcome === 'removed')
        return { entryId: entry.id, outcome: 'accepted', version: createVersion(entry, null) };
      const version = parseVersion(entry, await documents.getDocument(getEntryPath(context, entry)));
      const isUnchanged = version?.record?.updatedAt === entry.base?.updatedAt;
      if (version) return { entryId: entry.id, outcome: isUnchanged ? 'child_edited' : 'outdated', version };
      return createRefusedResult(entry, createSyncError('update_required', `${entry.id} is unparsable`));
    }),
  );
}
