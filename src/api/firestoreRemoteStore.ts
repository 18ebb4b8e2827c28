import { AppError, createCommonError, MINUTE_MS } from '@cuemark/domain';
import * as sdk from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import type { RemoteDocument, RemoteListener, RemoteStore } from '../types';
import { mapInSlices } from '../utils/mapInSlices';
import { buildQuery, toDocument } from './firestoreQueries';

export interface FirestoreClients {
  firestore: sdk.Firestore;
  /** For single reads. The full SDK reads through a listener and its cache, which takes one long task per result. */
  liteFirestore: liteSdk.Firestore;
}

const CONVERSION_BATCH_SIZE = 50;
const READ_TIMEOUT_MS = 2 * MINUTE_MS;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

type SdkErrorCode = sdk.FirestoreErrorCode | 'auth/network-request-failed';

const ERROR_CODES: Partial<Record<SdkErrorCode, Parameters<typeof createCommonError>[0]>> = {
  // A request that has to refresh its ID token first rejects with Auth's error.
  'auth/network-request-failed': 'network_unavailable',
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
  const { code, message } = cause as sdk.FirestoreError;
  return createCommonError(ERROR_CODES[code] ?? 'server_error', `Firestore ${code}: ${message}`, { cause });
}

/** The lite SDK has no timeout, and a request without a response would stop its feed. */
function limitReadDuration<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          createCommonError('network_unavailable', `Firestore read exceeded timeoutMs ${READ_TIMEOUT_MS}`),
        ),
      READ_TIMEOUT_MS,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** `assertCurrentUser` throws `unauthenticated` when the SDK would send another user's credentials. */
export function createFirestoreRemoteStore(
  { firestore, liteFirestore }: FirestoreClients,
  assertCurrentUser: () => void,
): RemoteStore {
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
      runAsUser(async () => {
        const snapshot = await limitReadDuration(liteSdk.getDoc(liteSdk.doc(liteFirestore, path)));
        return snapshot.exists() ? toDocument(liteSdk, snapshot) : null;
      }),

    queryDocuments: (request) =>
      runAsUser(async () => {
        const query = buildQuery<liteSdk.Firestore, liteSdk.Query, liteSdk.QueryConstraint>(
          liteSdk,
          liteFirestore,
          request,
        );
        const { docs } = await limitReadDuration(liteSdk.getDocs(query));
        return mapInSlices(docs, (snapshot) => toDocument(liteSdk, snapshot), CONVERSION_BATCH_SIZE);
      }),

    watchDocument: (path, listener) =>
      sdk.onSnapshot(sdk.doc(firestore, path), LISTEN_OPTIONS, {
        next: (snapshot) => {
          if (snapshot.metadata.fromCache) return;
          notifyListener(listener, async () => (snapshot.exists() ? [toDocument(sdk, snapshot)] : []));
        },
        error: (error) => notifyListener(listener, () => Promise.reject(error)),
      }),

    watchQuery: (request, listener) => {
      // A snapshot from the cache can be incomplete, so its changes wait for the next one from the server.
      const changedById = new Map<string, sdk.QueryDocumentSnapshot>();
      const query = buildQuery<sdk.Firestore, sdk.Query, sdk.QueryConstraint>(sdk, firestore, request);
      return sdk.onSnapshot(query, LISTEN_OPTIONS, {
        next: (snapshot) => {
          for (const change of snapshot.docChanges()) {
            if (change.type === 'removed') changedById.delete(change.doc.id);
            else changedById.set(change.doc.id, change.doc);
          }
          if (snapshot.metadata.fromCache) return;
          notifyListener(listener, async () =>
            [...changedById.values()].map((item) => toDocument(sdk, item)),
          );
          changedById.clear();
        },
        error: (error) => notifyListener(listener, () => Promise.reject(error)),
      });
    },

    reconnect: async () => {
      // Both calls enter the SDK's queue together, so no request finds the network disabled.
      await Promise.all([sdk.disableNetwork(firestore), sdk.enableNetwork(firestore)]);
    },

    runTransaction: (paths, plan) =>
      runAsUser(() =>
        sdk.runTransaction(firestore, async (transaction) => {
          const snapshots = await Promise.all(paths.map((path) => transaction.get(sdk.doc(firestore, path))));
          assertCurrentUser();
          const { writes, result } = plan(
            snapshots.map((item) => (item.exists() ? toDocument(sdk, item) : null)),
          );
          for (const { path, kind, fields } of writes) {
            const stampedFields = { ...fields, syncedAt: sdk.serverTimestamp() };
            if (kind === 'set') transaction.set(sdk.doc(firestore, path), stampedFields);
            else transaction.update(sdk.doc(firestore, path), stampedFields);
          }
          return result;
        }),
      ),
  };
}
