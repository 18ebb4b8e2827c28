import type { LocalDatabase } from '../storage';
import type { FileStore, ServerConnection } from '../types';
import type { Replica } from './Replica';

/** What the parts of one account's sync engine share. */
export interface SyncContext {
  database: LocalDatabase;
  /** Rooted at the account's directory. */
  files: FileStore;
  server: ServerConnection;
  replica: Replica;
}
