import { randomUUID } from 'node:crypto';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { connectEmulators } from '../../dev/connectEmulators';
import { createEmulatorBackend } from '../../dev/createEmulatorBackend';
import { createTestUser, type TestUser } from './emulatorAdmin';

const getPort = (variableName: string) => Number(process.env[variableName].split(':')[1]);

/** The app's own backend client, signed out, as a new device. */
export function createEmulatorClient() {
  const ports = {
    auth: getPort('FIREBASE_AUTH_EMULATOR_HOST'),
    firestore: getPort('FIRESTORE_EMULATOR_HOST'),
    functions: getPort('FUNCTIONS_EMULATOR_HOST'),
  };
  const clients = connectEmulators(ports, inMemoryPersistence, randomUUID());
  return { clients, backend: createEmulatorBackend(clients) };
}

/** A new device signed in as `existingUser`, or as a new user. */
export async function connectTestUser(existingUser?: TestUser) {
  const user = existingUser ?? (await createTestUser());
  const { clients, backend } = createEmulatorClient();
  await signInWithCustomToken(clients.auth, user.customToken);
  return { ...user, clients, backend, server: backend.connect(user.userId) };
}
