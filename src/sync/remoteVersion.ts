import { COLLECTION_SCHEMAS, type CollectionName, type SyncRecord } from '@cuemark/domain';
import type { RemoteDocument } from '../types';
import { logError } from '../utils/logError';

export interface RecordLocation {
  collection: CollectionName;
  recordId: string;
  orgId: string | null;
}

/** What the server holds at one location. */
export interface RemoteVersion extends RecordLocation {
  /** Null for a tombstone or a missing document. */
  record: SyncRecord | null;
  /** The organisation that a tombstone redirects to. */
  movedTo: string | null;
  /** The client that a merged client's tombstone redirects to. */
  mergedInto?: string;
  /** Null when unknown, as for a missing document or a callable's result. */
  syncedAt: number | null;
}

export function getSyncedAt({ data }: RemoteDocument): number {
  return typeof data.syncedAt === 'number' ? data.syncedAt : 0;
}

export function createVersion(
  { collection, recordId, orgId }: RecordLocation,
  record: SyncRecord | null,
): RemoteVersion {
  return { collection, recordId, orgId, record, movedTo: null, syncedAt: null };
}

/** Null when the document does not match this release's schema. */
export function parseVersion(
  location: RecordLocation,
  remoteDocument: RemoteDocument | null,
): RemoteVersion | null {
  if (!remoteDocument) return createVersion(location, null);
  const { data } = remoteDocument;
  const version = { ...createVersion(location, null), syncedAt: getSyncedAt(remoteDocument) };
  if (data.isTombstone === true) {
    return {
      ...version,
      movedTo: typeof data.movedTo === 'string' ? data.movedTo : null,
      mergedInto: typeof data.mergedInto === 'string' ? data.mergedInto : undefined,
    };
  }
  const result = COLLECTION_SCHEMAS[location.collection].safeParse(data);
  if (result.success) return { ...version, record: result.data };
  logError(`Parsing ${location.collection}/${location.recordId}`, result.error);
  return null;
}
