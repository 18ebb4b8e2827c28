import { createFirebaseBackend, type FirebaseClients } from '../src/api/firebaseBackend';
import type { Backend, RemoteDocument, RemoteListener, RemoteStore, Unsubscribe } from '../src/types';
import { runInBackground } from '../src/utils/logError';

const getVersionKey = ({ id, data }: RemoteDocument) => `${id}/${String(data.syncedAt)}`;

/** Calls `readDocuments` after the first snapshot, and delivers the versions that no snapshot has held. */
function watchWithReread(
  listener: RemoteListener,
  startListener: (listener: RemoteListener) => Unsubscribe,
  readDocuments: () => Promise<RemoteDocument[]>,
): Unsubscribe {
  const deliveredKeys = new Set<string>();
  let state: 'starting' | 'listening' | 'stopped' = 'starting';

  async function deliverMissedDocuments() {
    const documents = (await readDocuments()).filter((item) => !deliveredKeys.has(getVersionKey(item)));
    if (state === 'listening' && documents.length > 0) listener.onDocuments(documents);
  }

  const unsubscribe = startListener({
    onError: (error) => listener.onError(error),
    onDocuments(documents) {
      for (const item of documents) deliveredKeys.add(getVersionKey(item));
      listener.onDocuments(documents);
      if (state !== 'starting') return;
      state = 'listening';
      runInBackground('Rereading a listener', deliverMissedDocuments());
    },
  });
  return () => {
    state = 'stopped';
    unsubscribe();
  };
}

/** The Firestore emulator loses a commit that lands while it adds a listener. */
export function recoverMissedCommits(store: RemoteStore): RemoteStore {
  return {
    ...store,
    watchQuery: (query, listener) =>
      watchWithReread(
        listener,
        (wrapper) => store.watchQuery(query, wrapper),
        () => store.queryDocuments(query),
      ),
    watchDocument: (path, listener) =>
      watchWithReread(
        listener,
        (wrapper) => store.watchDocument(path, wrapper),
        () => store.getDocument(path).then((item) => (item ? [item] : [])),
      ),
  };
}

/** The app's backend client, with the workaround that the emulator's listeners need. */
export function createEmulatorBackend(clients: FirebaseClients): Backend {
  const backend = createFirebaseBackend(clients);
  return {
    ...backend,
    connect(userId) {
      const server = backend.connect(userId);
      return { ...server, documents: recoverMissedCommits(server.documents) };
    },
  };
}
