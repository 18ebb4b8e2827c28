import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { MediaServerClient } from './mediaServerClient';

/** What every handler is built from. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  mediaServer: MediaServerClient;
  /** Milliseconds since the Unix epoch. */
  now(): number;
}
