import { getScopePath, type Scope } from '@cuemark/domain';
import {
  type CollectionReference,
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type QuerySnapshot,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

export function getScopeCollection(firestore: Firestore, scope: Scope, name: string): CollectionReference {
  return firestore.collection(`${getScopePath(scope)}/${name}`);
}

/** Adds the timestamp that devices pull by. Every server write to a replicated document needs it. */
export function addSyncStamp<Fields extends object>(fields: Fields) {
  return { ...fields, syncedAt: FieldValue.serverTimestamp() };
}

/** The document that replaces a removed record, so that devices learn of the removal. */
export function createTombstone(record: { id: string }) {
  return addSyncStamp({ id: record.id, isTombstone: true });
}

/** Null for a missing document or a tombstone. */
export function parseRecord<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: DocumentSnapshot,
): z.output<Schema> | null {
  const data = snapshot.data();
  return data === undefined || data.isTombstone === true ? null : schema.parse(data);
}

export function parseRecords<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: QuerySnapshot,
): z.output<Schema>[] {
  return snapshot.docs.map((document) => parseRecord(schema, document)).filter((record) => record !== null);
}
