import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClients, type FirebaseClients } from '../src/api/firebaseBackend';
import { type EmulatorPorts, LOOPBACK_HOST, PROJECT_ID } from './devApi';

export function connectEmulators(
  ports: EmulatorPorts,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const clients = createFirebaseClients({ apiKey: 'emulator', projectId: PROJECT_ID }, persistence, appName);
  connectAuthEmulator(clients.auth, `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, LOOPBACK_HOST, ports.firestore);
  connectLiteFirestoreEmulator(clients.liteFirestore, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(clients.functions, LOOPBACK_HOST, ports.functions);
  return clients;
}
