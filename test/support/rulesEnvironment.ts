import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import { type Firestore, setLogLevel } from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import { createFirestoreRemoteStore } from '../../src/api/firestoreRemoteStore';
import type { RemoteStore, RemoteWrite } from '../../src/types';

function connectLiteFirestore({ projectId, emulators }: RulesTestEnvironment, userId: string | null) {
  const liteFirestore = liteSdk.getFirestore(initializeApp({ projectId }, randomUUID()));
  const { host, port } = emulators.firestore;
  liteSdk.connectFirestoreEmulator(
    liteFirestore,
    host,
    port,
    userId ? { mockUserToken: { sub: userId } } : {},
  );
  return liteFirestore;
}

/** The app's own `RemoteStore`, plus the operations that the app never uses. */
function createCaller(context: RulesTestContext, liteFirestore: liteSdk.Firestore) {
  const firestore = context.firestore() as unknown as Firestore;
  return {
    ...createFirestoreRemoteStore({ firestore, liteFirestore }, () => undefined),
    // The full SDK would send these over gRPC streams, whose messages the emulator can interleave.
    deleteDocument: (path: string) => liteSdk.deleteDoc(liteSdk.doc(liteFirestore, path)),
    queryCollectionGroup: (name: string) => liteSdk.getDocs(liteSdk.collectionGroup(liteFirestore, name)),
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
  liteSdk.setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  return {
    connect: (userId: string | null) =>
      createCaller(
        userId ? environment.authenticatedContext(userId) : environment.unauthenticatedContext(),
        connectLiteFirestore(environment, userId),
      ),
    seedDocuments: (fieldsByPath: Record<string, object>) =>
      environment.withSecurityRulesDisabled(async (context) => {
        const writes = Object.entries(fieldsByPath).map(([path, fields]): RemoteWrite => ({
          path,
          kind: 'set',
          fields: { ...fields },
        }));
        await commitWrites(createCaller(context, connectLiteFirestore(environment, null)), writes);
      }),
    dispose: () => environment.cleanup(),
  };
}

export type RulesEnvironment = Awaited<ReturnType<typeof createRulesEnvironment>>;
