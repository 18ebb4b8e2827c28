import { toMicroseconds } from '@cuemark/domain';
import type { DocumentFields, QueryFilter, RemoteDocument, RemoteQuery } from '../types';

const MICROSECONDS_PER_SECOND = 1_000_000;

/** What `firebase/firestore` and `firebase/firestore/lite` have in common. Neither accepts the other's objects. */
interface FirestoreSdk<Firestore, Query, Constraint> {
  Timestamp: new (seconds: number, nanoseconds: number) => { seconds: number; nanoseconds: number };
  collection(firestore: Firestore, path: string): Query;
  query(source: Query, ...constraints: Constraint[]): Query;
  where(field: string, operator: QueryFilter['operator'], value: unknown): Constraint;
  orderBy(field: string, direction?: 'asc' | 'desc'): Constraint;
  startAfter(...values: unknown[]): Constraint;
  limit(count: number): Constraint;
}

export function buildQuery<Firestore, Query, Constraint>(
  sdk: FirestoreSdk<Firestore, Query, Constraint>,
  firestore: Firestore,
  { collectionPath, filters = [], orderBy = [], startAfter, limit }: RemoteQuery,
): Query {
  const toQueryValue = (field: string | undefined, value: unknown) =>
    field === 'syncedAt' && typeof value === 'number'
      ? new sdk.Timestamp(
          Math.floor(value / MICROSECONDS_PER_SECOND),
          (value % MICROSECONDS_PER_SECOND) * 1000,
        )
      : value;
  const constraints = [
    ...filters.map(({ field, operator, value }) => sdk.where(field, operator, toQueryValue(field, value))),
    ...orderBy.map(({ field, direction }) => sdk.orderBy(field, direction)),
  ];
  if (startAfter)
    constraints.push(
      sdk.startAfter(...startAfter.map((value, index) => toQueryValue(orderBy[index]?.field, value))),
    );
  if (limit !== undefined) constraints.push(sdk.limit(limit));
  return sdk.query(sdk.collection(firestore, collectionPath), ...constraints);
}

export function toDocument(
  { Timestamp }: Pick<FirestoreSdk<unknown, unknown, unknown>, 'Timestamp'>,
  snapshot: { id: string; data(): DocumentFields },
): RemoteDocument {
  const data = snapshot.data();
  if (data.syncedAt instanceof Timestamp) data.syncedAt = toMicroseconds(data.syncedAt);
  return { id: snapshot.id, data };
}
