import { createCommonError, getDeletedAccountPath } from '@cuemark/domain';
import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, onIdTokenChanged, type Persistence } from 'firebase/auth';
import { doc, getFirestore, onSnapshot } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';
import type { Backend, ServerConfig } from '../types';
import { logError, runInBackground } from '../utils/logError';
import { createAuthClient } from './authClient';
import { createFirestoreRemoteStore, type FirestoreClients } from './firestoreRemoteStore';
import { createFunctionsClient } from './functionsClient';

export interface FirebaseClients extends FirestoreClients {
  auth: Auth;
  functions: Functions;
}

export function createFirebaseClients(
  config: ServerConfig,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp(config, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app),
  };
}

export function createFirebaseBackend({ auth, functions, ...firestoreClients }: FirebaseClients): Backend {
  const publicFunctions = createFunctionsClient(functions);
  return {
    auth: createAuthClient(auth, publicFunctions),
    publicFunctions,
    watchAccountDeletion: (userId, onDeleted) =>
      onSnapshot(doc(firestoreClients.firestore, getDeletedAccountPath(userId)), {
        next: (snapshot) => snapshot.exists() && onDeleted(),
        error: (error) => logError('Watching for account deletion', error),
      }),
    watchServerTime: (onTime) =>
      onIdTokenChanged(auth, (user) => {
        const report = user?.getIdTokenResult().then(({ issuedAtTime }) => onTime(Date.parse(issuedAtTime)));
        if (report) runInBackground('Reading the server time', report);
      }),
    connect(userId) {
      function assertCurrentUser(): void {
        if (auth.currentUser?.uid !== userId)
          throw createCommonError('unauthenticated', `userId ${userId} is not signed in`);
      }
      async function assertAuthenticated(): Promise<void> {
        await auth.authStateReady();
        // The functions SDK sends a request without a token when the token's refresh fails.
        await auth.currentUser?.getIdToken();
        assertCurrentUser();
      }
      return {
        functions: createFunctionsClient(functions, assertAuthenticated),
        documents: createFirestoreRemoteStore(firestoreClients, assertCurrentUser),
      };
    },
  };
}
