import {
  COLLECTION_NAMES,
  createId,
  getCollectionDefinition,
  getParents,
  groupBy,
  splitIntoBatches,
  type SyncRecord,
} from '@cuemark/domain';
import { getQueueEntryId, type LocalDatabase, type QueueEntry, SYNC_QUEUE } from '../storage';
import { hasEdits, moveRecordToOrganization } from './applyVersion';
import { detachFromMovedNotes } from './detachFromMovedNotes';
import type { SentEntry } from './planWrite';
import {
  type BatchLocation,
  removeByCallable,
  saveByCallable,
  sendBatch,
  writeDocuments,
} from './pushRequests';
import { splitIntoRequests } from './requestSize';
import type { SyncContext } from './syncContext';
import { REPLICA_IDENTITY } from './syncTables';

/** The rules may read 20 documents per commit: the membership, and one parent for each record. */
const MAX_ORGANIZATION_WRITE_COUNT = 15;

function getQueuedRecord(database: LocalDatabase, entry: QueueEntry): SyncRecord | undefined {
  return database.getTable(entry.collection).get(entry.recordId);
}

function getQueuedParents(database: LocalDatabase, entry: QueueEntry) {
  const record = getQueuedRecord(database, entry);
  return record ? getParents(entry.collection, record) : [];
}

/**
 * The parent's change that `entry` waits for. In an organisation, the server accepts a record only after its
 * parent. A removal waits for that of its parent, which another device's edit can cancel.
 */
export function findBlockingParent(database: LocalDatabase, entry: QueueEntry): QueueEntry | undefined {
  const record = getQueuedRecord(database, entry);
  const knownRecord = record ?? entry.base;
  return (knownRecord ? getParents(entry.collection, knownRecord) : [])
    .flatMap(
      ({ collection, id }) => database.getLocalTable(SYNC_QUEUE).get(getQueueEntryId(collection, id)) ?? [],
    )
    .find((parent) =>
      record ? entry.orgId !== null && parent.base === null : !getQueuedRecord(database, parent),
    );
}

function isPushable(database: LocalDatabase, entry: QueueEntry): boolean {
  const isRecording =
    entry.collection === 'notes' && getQueuedRecord(database, entry)?.status === 'recording';
  return !entry.refusal && !isRecording && !findBlockingParent(database, entry);
}

/** A record that was added to a note before this device learned of the note's move goes where the note went. */
function followMovedParents(database: LocalDatabase, entries: readonly QueueEntry[]): Promise<void> {
  return database.runReplicaTransaction((transaction) => {
    for (const entry of entries.filter(({ orgId, base, sent }) => orgId === null && !base && !sent)) {
      for (const { collection, id } of getQueuedParents(database, entry)) {
        const parent = collection === 'notes' ? transaction.getRecord(collection, id) : undefined;
        if (parent?.orgId && parent.ownerId === database.ownerId)
          moveRecordToOrganization(transaction, entry, parent.orgId);
      }
    }
  });
}

/** Records on disk what is about to be sent, so that a retry after a crash repeats exactly this write. */
async function markAsSent(database: LocalDatabase, entries: readonly QueueEntry[]) {
  const saves: SentEntry[] = [];
  const removals: QueueEntry[] = [];
  await database.runReplicaTransaction((transaction) => {
    const [identity = { id: createId() }] = database.getLocalTable(REPLICA_IDENTITY).getAll();
    transaction.setLocal(REPLICA_IDENTITY, identity);
    const writeId = `${identity.id}:${createId()}`;
    for (const { id } of entries) {
      const entry = transaction.getLocal(SYNC_QUEUE, id);
      if (!entry) continue;
      const record = getQueuedRecord(database, entry);
      const sent = entry.sent ?? (record && { writeId, record });
      if (sent) {
        saves.push({ ...entry, sent });
        transaction.setLocal(SYNC_QUEUE, { ...entry, sent });
      } else if (entry.base) removals.push(entry);
      else transaction.removeLocal(SYNC_QUEUE, id);
    }
  });
  return { saves, removals };
}

async function pushBatch(
  context: SyncContext,
  location: BatchLocation,
  entries: QueueEntry[],
): Promise<void> {
  const { collection, orgId } = location;
  const { orgCallable } = getCollectionDefinition(collection);
  const { saves, removals } = await markAsSent(context.database, entries);
  const needsCallable = (entry: SentEntry) =>
    orgId !== null &&
    orgCallable &&
    (orgCallable.handlesUpdates ? hasEdits(entry, entry.sent.record) : !entry.base);

  const directSaves = saves.filter((entry) => !needsCallable(entry));
  for (const batch of splitIntoBatches(
    directSaves,
    orgId === null ? entries.length : MAX_ORGANIZATION_WRITE_COUNT,
  )) {
    await sendBatch(context, batch, (items) => writeDocuments(context, items));
  }
  const callableSaves = saves.filter(needsCallable);
  if (orgId !== null && orgCallable && callableSaves.length > 0) {
    await sendBatch(context, callableSaves, (items) => saveByCallable(context, orgCallable, orgId, items));
  }
  // An entry that moved to an organisation or was blocked since the pass began waits for the next pass.
  const localRemovals = removals.filter(
    (entry) => entry.orgId === orgId && !findBlockingParent(context.database, entry),
  );
  if (localRemovals.length > 0) {
    await sendBatch(context, localRemovals, (items) => removeByCallable(context, location, items));
  }
}

/** One pass over the queue, parents first. A failing collection holds up no other; its error is thrown last. */
export async function pushQueue(context: SyncContext, isConnected: () => boolean): Promise<void> {
  const { database } = context;
  const queue = database.getLocalTable(SYNC_QUEUE);
  const getPayload = (entry: QueueEntry) =>
    entry.sent?.record ?? getQueuedRecord(database, entry) ?? entry.childVersions;
  const errors: unknown[] = [];
  for (const collection of COLLECTION_NAMES) {
    if (queue.findBy('collection', collection).length === 0) continue;
    await followMovedParents(database, queue.findBy('collection', collection));
    const entries = queue.findBy('collection', collection).filter((entry) => isPushable(database, entry));
    for (const [orgId, group] of groupBy(entries, (entry) => entry.orgId)) {
      try {
        for (const batch of splitIntoRequests(group, getPayload)) {
          if (!isConnected()) return;
          await pushBatch(context, { collection, orgId }, batch);
        }
      } catch (error) {
        errors.push(error);
      }
    }
  }
  await detachFromMovedNotes(context);
  if (errors.length > 0) throw errors[0];
}
