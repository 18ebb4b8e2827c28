import { createCommonError } from '@cuemark/domain';
import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';
import type { Backend, ServerConfig } from '../types';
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
