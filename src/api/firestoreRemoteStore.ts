import { AppError, createCommonError, toMicroseconds } from '@cuemark/domain';
import {
  collection,
  disableNetwork,
  doc,
  type DocumentSnapshot,
  enableNetwork,
  type Firestore,
  type FirestoreError,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import type { RemoteDocument, RemoteListener, RemoteQuery, RemoteStore } from '../types';

const MICROSECONDS_PER_SECOND = 1_000_000;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

const ERROR_CODES: Partial<Record<FirestoreError['code'], Parameters<typeof createCommonError>[0]>> = {
  cancelled: 'network_unavailable',
  'deadline-exceeded': 'network_unavailable',
  unavailable: 'network_unavailable',
  // The SDK reports an HTTP request that got no response as `unknown`.
  unknown: 'network_unavailable',
  'invalid-argument': 'invalid_input',
  'permission-denied': 'permission_denied',
  unauthenticated: 'unauthenticated',
};

function toAppError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  const { code, message } = cause as FirestoreError;
  return createCommonError(ERROR_CODES[code] ?? 'server_error', `Firestore ${code}: ${message}`, { cause });
}

function toQueryValue(field: string | undefined, value: unknown): unknown {
  if (field !== 'syncedAt' || typeof value !== 'number') return value;
  return new Timestamp(Math.floor(value / MICROSECONDS_PER_SECOND), (value % MICROSECONDS_PER_SECOND) * 1000);
}

function toDocument(snapshot: QueryDocumentSnapshot): RemoteDocument {
  const data = snapshot.data();
  if (data.syncedAt instanceof Timestamp) data.syncedAt = toMicroseconds(data.syncedAt);
  return { id: snapshot.id, data };
}

function toOptionalDocument(snapshot: DocumentSnapshot): RemoteDocument | null {
  return snapshot.exists() ? toDocument(snapshot) : null;
}

function buildQuery(firestore: Firestore, request: RemoteQuery) {
  const { filters = [], orderBy: ordering = [] } = request;
  const constraints: QueryConstraint[] = [
    ...filters.map(({ field, operator, value }) => where(field, operator, toQueryValue(field, value))),
    ...ordering.map(({ field, direction }) => orderBy(field, direction)),
  ];
  if (request.startAfter) {
    constraints.push(
      startAfter(...request.startAfter.map((value, index) => toQueryValue(ordering[index]?.field, value))),
    );
  }
  if (request.limit !== undefined) constraints.push(limit(request.limit));
  return query(collection(firestore, request.collectionPath), ...constraints);
}

/** `assertCurrentUser` throws `unauthenticated` when the SDK would send another user's credentials. */
export function createFirestoreRemoteStore(firestore: Firestore, assertCurrentUser: () => void): RemoteStore {
  async function runAsUser<Result>(operation: () => Promise<Result>): Promise<Result> {
    assertCurrentUser();
    try {
      return await operation();
    } catch (error) {
      throw toAppError(error);
    } finally {
      // A result or a refusal that another user's credentials caused must not reach this account.
      assertCurrentUser();
    }
  }

  function notifyListener(listener: RemoteListener, getDocuments: () => Promise<RemoteDocument[]>): void {
    runAsUser(getDocuments).then(listener.onDocuments, listener.onError);
  }

  return {
    getDocument: (path) =>
      runAsUser(async () => toOptionalDocument(await getDocFromServer(doc(firestore, path)))),

    queryDocuments: (request) =>
      runAsUser(async () => (await getDocsFromServer(buildQuery(firestore, request))).docs.map(toDocument)),

    watchDocument: (path, listener) =>
      onSnapshot(doc(firestore, path), LISTEN_OPTIONS, {
        next: (snapshot) => {
          if (snapshot.metadata.fromCache) return;
          notifyListener(listener, async () => (snapshot.exists() ? [toDocument(snapshot)] : []));
        },
        error: (error) => notifyListener(listener, () => Promise.reject(error)),
      }),

    watchQuery: (request, listener) => {
      // A snapshot from the cache can be incomplete, so its changes wait for the next one from the server.
      const changedById = new Map<string, QueryDocumentSnapshot>();
      return onSnapshot(buildQuery(firestore, request), LISTEN_OPTIONS, {
        next: (snapshot) => {
          for (const change of snapshot.docChanges()) {
            if (change.type === 'removed') changedById.delete(change.doc.id);
            else changedById.set(change.doc.id, change.doc);
          }
          if (snapshot.metadata.fromCache) return;
          notifyListener(listener, async () => [...changedById.values()].map(toDocument));
          changedById.clear();
        },
        error: (error) => notifyListener(listener, () => Promise.reject(error)),
      });
    },

    reconnect: async () => {
      // Both calls enter the SDK's queue together, so no request finds the network disabled.
      await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
    },

    runTransaction: (paths, plan) =>
      runAsUser(() =>
        runTransaction(firestore, async (transaction) => {
          const snapshots = await Promise.all(paths.map((path) => transaction.get(doc(firestore, path))));
          assertCurrentUser();
          const { writes, result } = plan(snapshots.map(toOptionalDocument));
          for (const { path, kind, fields } of writes) {
            const stampedFields = { ...fields, syncedAt: serverTimestamp() };
            if (kind === 'set') transaction.set(doc(firestore, path), stampedFields);
            else transaction.update(doc(firestore, path), stampedFields);
          }
          return result;
        }),
      ),
  };
}
