import { getScopePath, type Scope } from '@cuemark/domain';
import {
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import { repairRecord } from './repairRecord';

export function getScopeCollection(firestore: Firestore, scope: Scope, name: string): CollectionReference {
  return firestore.collection(`${getScopePath(scope)}/${name}`);
}

/** Adds the timestamp that devices pull by. Every server write to a replicated document needs it. */
export function addSyncStamp<Fields extends object>(fields: Fields) {
  return { ...fields, syncedAt: FieldValue.serverTimestamp() };
}

export function getSyncedAt(snapshot: DocumentSnapshot): Timestamp {
  return snapshot.get('syncedAt') as Timestamp;
}

/** What the rules and the devices' queries need in order to deliver a tombstone to the record's readers. */
export const TOMBSTONE_FIELDS = [
  'id',
  'ownerId',
  'assigneeId',
  'unitPath',
  'inPool',
  'clientId',
  'lastWrites',
];

function getTombstoneFields(record: object) {
  const entries = Object.entries(record).filter(([field]) => TOMBSTONE_FIELDS.includes(field));
  return addSyncStamp({ ...Object.fromEntries(entries), isTombstone: true });
}

/** The document that replaces a removed record, so that devices learn of the removal. Pass the whole record. */
export function createTombstone(record: { id: string }) {
  return { ...getTombstoneFields(record), removedAt: FieldValue.serverTimestamp() };
}

/** Replaces a private record that moved to `orgId`. It redirects late edits, so it never expires. */
export function createMoveTombstone(record: { id: string }, orgId: string) {
  return { ...getTombstoneFields(record), movedTo: orgId };
}

export function isLiveRecord(snapshot: DocumentSnapshot): boolean {
  return snapshot.exists && snapshot.get('isTombstone') !== true;
}

/** False for a move tombstone, whose media now belongs to the organisation's record. */
export function isRemovedRecord(snapshot: DocumentSnapshot): boolean {
  return !isLiveRecord(snapshot) && snapshot.get('movedTo') === undefined;
}

export function readDocument(
  reference: DocumentReference,
  transaction?: Transaction,
): Promise<DocumentSnapshot> {
  return transaction?.get(reference) ?? reference.get();
}

export const DEFAULT_PAGE_SIZE = 200;

/** Reads `query` in bounded memory. The caller may change or delete each page before it asks for the next. */
export async function* readPages(
  query: Query,
  pageSize = DEFAULT_PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  let pageQuery = query.limit(pageSize);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < pageSize) return;
    pageQuery = query.startAfter(docs.at(-1)).limit(pageSize);
  }
}

/** Null for a missing document or a tombstone. */
export function parseRecord<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: DocumentSnapshot,
): z.output<Schema> | null {
  if (!isLiveRecord(snapshot)) return null;
  return schema.safeParse(snapshot.data()).data ?? schema.parse(repairRecord(schema, snapshot));
}

export function parseRecords<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: QuerySnapshot,
): z.output<Schema>[] {
  return snapshot.docs.map((document) => parseRecord(schema, document)).filter((record) => record !== null);
}
