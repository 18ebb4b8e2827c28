import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestContext } from '@firebase/rules-unit-testing';
import {
  collectionGroup,
  deleteDoc,
  doc,
  type Firestore,
  getDocsFromServer,
  setLogLevel,
} from 'firebase/firestore';
import { createFirestoreRemoteStore } from '../../src/api/firestoreRemoteStore';
import type { RemoteStore, RemoteWrite } from '../../src/types';

/** The app's own `RemoteStore`, plus the operations that the app never uses. */
function createCaller(context: RulesTestContext) {
  const firestore = context.firestore() as unknown as Firestore;
  return {
    ...createFirestoreRemoteStore(firestore, () => undefined),
    deleteDocument: (path: string) => deleteDoc(doc(firestore, path)),
    queryCollectionGroup: (name: string) => getDocsFromServer(collectionGroup(firestore, name)),
  };
}

export type RulesCaller = ReturnType<typeof createCaller>;

export function commitWrites(store: RemoteStore, writes: RemoteWrite[]): Promise<null> {
  return store.runTransaction([], () => ({ writes, result: null }));
}

/** False only for a refusal by the rules; any other failure rejects. */
export function isAllowed(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    (error) => (/^permission[_-]denied$/.test(error.code) ? false : Promise.reject(error)),
  );
}

/** firestore.rules in a project of its own. */
export async function createRulesEnvironment() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  return {
    connect: (userId: string | null) =>
      createCaller(userId ? environment.authenticatedContext(userId) : environment.unauthenticatedContext()),
    seedDocuments: (fieldsByPath: Record<string, object>) =>
      environment.withSecurityRulesDisabled(async (context) => {
        const writes = Object.entries(fieldsByPath).map(([path, fields]): RemoteWrite => ({
          path,
          kind: 'set',
          fields: { ...fields },
        }));
        await commitWrites(createCaller(context), writes);
      }),
    dispose: () => environment.cleanup(),
  };
}

export type RulesEnvironment = Awaited<ReturnType<typeof createRulesEnvironment>>;
