import type { StoreApi } from 'zustand/vanilla';
import type { LocalDatabase } from '../storage';
import type { Account, AppDependencies, FileStore, Preferences, ServerConnection } from '../types';

/** What every service of one account is built from. Replaced as a whole at sign-in and sign-out. */
export interface AccountContext {
  dependencies: AppDependencies;
  preferences: StoreApi<Preferences>;
  /** Null in local-only mode, like `server`. */
  account: Account | null;
  server: ServerConnection | null;
  /** Whether these are the local-only notes of `FALLBACK_ACCOUNT_ID`. */
  isFallback: boolean;
  /** Rooted at the account's directory. */
  files: FileStore;
  database: LocalDatabase;
  /** Registers clean-up, awaited in reverse order before the account closes. */
  onDispose(dispose: () => void | Promise<void>): void;
}
