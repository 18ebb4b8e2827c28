import type { LocalDatabase, ReplicaTransaction } from '../storage';
import type { FileStore } from '../types';

/**
 * A change of an account's directory that a field default cannot express. It also runs on a new account, and
 * again after a crash or a damaged database, so both steps must leave migrated data unchanged.
 */
export interface Migration {
  /** Stored in the database. */
  name: string;
  /** Runs first. `files` is rooted at the account's directory. */
  migrateFiles?(files: FileStore, database: LocalDatabase): Promise<void>;
  /** Commits atomically with `name`. */
  migrateRows?(transaction: ReplicaTransaction, database: LocalDatabase): void;
}

/** In order of execution. Append only. */
export const MIGRATIONS: readonly Migration[] = [];
