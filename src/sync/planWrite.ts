import {
  type AppError,
  COLLECTION_SCHEMAS,
  getCollectionDefinition,
  getEditedFields,
  MAX_LAST_WRITE_COUNT,
  type MergeConflict,
  mergeRecords,
  type SyncRecord,
} from '@cuemark/domain';
import type { QueueEntry, Refusal } from '../storage';
import type { RemoteDocument, RemoteWrite } from '../types';
import { hasEdits, moveToTrash } from './applyVersion';
import { needsClientHistory } from './clientHistory';
import { parseVersion } from './remoteVersion';
import type { PushResult } from './Replica';
import { estimateByteCount } from './requestSize';
import { createSyncError } from './syncErrors';

export type SentEntry = QueueEntry & { sent: NonNullable<QueueEntry['sent']> };

interface PlannedWrite {
  write?: Omit<RemoteWrite, 'path'>;
  result: PushResult;
}

export function createRefusedResult(
  entry: QueueEntry,
  { code, userMessage }: Refusal | AppError,
): PushResult {
  return { entryId: entry.id, outcome: 'refused', refusal: { code, userMessage } };
}

/** A write id is `<replica id>:<unique id>`. The list keeps the latest one of each replica. */
function addLastWrite(lastWrites: readonly string[], writeId: string): string[] {
  const replicaPrefix = writeId.slice(0, writeId.indexOf(':') + 1);
  return [...lastWrites.filter((id) => !id.startsWith(replicaPrefix)), writeId].slice(-MAX_LAST_WRITE_COUNT);
}

/** The record to store where the server has none, or no longer has one. */
function createInitialRecord({ collection, base, sent }: SentEntry): SyncRecord {
  return moveToTrash(base, { ...sent.record, ...getCollectionDefinition(collection).serverFields });
}

/** Decides what to write for one queued change, given the document that the transaction read and the commit's room. */
export function planWrite(
  entry: SentEntry,
  remoteDocument: RemoteDocument | null,
  remainingByteCount: number,
): PlannedWrite {
  const { id: entryId, collection, base, sent } = entry;
  const version = parseVersion(entry, remoteDocument);
  if (!version) {
    return {
      result: createRefusedResult(entry, createSyncError('update_required', `${entryId} is unparsable`)),
    };
  }
  const storedWrites = remoteDocument?.data.lastWrites;
  const lastWrites = Array.isArray(storedWrites) ? storedWrites.map(String) : [];
  const unchanged: PlannedWrite = { result: { entryId, outcome: 'accepted', version } };
  // The server committed an earlier attempt whose reply was lost.
  if (lastWrites.includes(sent.writeId) || !hasEdits(entry, sent.record)) return unchanged;
  const outdated: PlannedWrite = { result: { entryId, outcome: 'outdated', version } };
  if (version.movedTo !== null) return outdated;

  const remote = version.record;
  if (!remote && needsClientHistory(entry)) return outdated;
  if (!remote && entry.orgId !== null && getCollectionDefinition(collection).orgCallable) {
    return { result: { entryId, outcome: 'needs_creation' } };
  }
  const conflicts: MergeConflict[] = [];
  const record = remote
    ? mergeRecords(collection, base, sent.record, remote, (conflict) => conflicts.push(conflict))
    : createInitialRecord(entry);
  // The device stores a conflict before it writes, so that a lost reply cannot drop its side.
  if (conflicts.length > 0) return outdated;
  if (record === remote) return unchanged;
  if (!COLLECTION_SCHEMAS[collection].safeParse(record).success) {
    return {
      result: createRefusedResult(entry, createSyncError('merge_too_large', `${entryId} exceeds a limit`)),
    };
  }

  const fieldNames = remote
    ? [...getEditedFields(collection, remote, record), 'updatedAt']
    : Object.keys(record);
  const fields = Object.fromEntries(fieldNames.map((field) => [field, record[field]]));
  // The batch was sized before the merge, which can have added text.
  if (remote && estimateByteCount(fields) > remainingByteCount) return outdated;
  return {
    write: {
      kind: remote ? 'update' : 'set',
      fields: { ...fields, lastWrites: addLastWrite(lastWrites, sent.writeId) },
    },
    // The new `syncedAt` is unknown, but it is later than the one that was read.
    result: {
      entryId,
      outcome: 'accepted',
      version: { ...version, record, syncedAt: (version.syncedAt ?? 0) + 1 },
    },
  };
}
