import { createAuthError, createCommonError, deleteAccountContract } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createAccountError,
  markAccountDeleted,
  readStoredAccount,
  removeDeletedAccount,
  writeStoredAccount,
} from '../account';
import type { Account, AppDependencies, Preferences } from '../types';
import { logError, runInBackground } from '../utils/logError';
import type { AccountContext } from './accountContext';
import { type OpenAccountContext, openAccountContext } from './openAccountContext';

export type SessionState<Services> =
  { status: 'loading' } | { status: 'ready'; services: Services } | { status: 'failed'; error: unknown };

export interface Session<Services = AccountContext> {
  /** Stays `ready` with the previous services while the account changes. */
  store: StoreApi<SessionState<Services>>;
  reopenAccount(): void;
  /** Resolves when the account's services are ready. */
  signIn(email: string, code: string): Promise<void>;
  /** Keeps the account's directory, with its unsynced work, for the next sign-in. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  dispose(): Promise<void>;
}

/** Opens the stored account at once, then follows the sign-in state that the auth client reports. */
export function createSession<Services>(
  dependencies: AppDependencies,
  preferences: StoreApi<Preferences>,
  createServices: (context: AccountContext) => Services,
): Session<Services> {
  const { backend, files, keyValueStorage } = dependencies;
  const store = createStore<SessionState<Services>>(() => ({ status: 'loading' }));
  const mutex = new Mutex();
  let current: OpenAccountContext | null = null;
  /** A reported sign-in state that has not been applied yet. */
  let pendingReport: { account: Account | null } | null = null;

  const isRecording = () =>
    Boolean(current?.context.database.getTable('notes').findBy('status', 'recording').length);

  async function closeAccount(): Promise<void> {
    await current?.close();
    current = null;
  }

  async function openStoredAccount(): Promise<void> {
    try {
      await closeAccount();
      await removeDeletedAccount(keyValueStorage, files);
      const account = await readStoredAccount(keyValueStorage);
      current = await openAccountContext({ dependencies, preferences, account });
      const { context } = current;
      context.onDispose(context.database.getTable('notes').subscribe(applyPendingReport));
      store.setState({ status: 'ready', services: createServices(context) }, true);
    } catch (error) {
      store.setState({ status: 'failed', error }, true);
      throw error;
    }
  }

  async function switchAccount(account: Account | null): Promise<void> {
    pendingReport = null;
    await writeStoredAccount(keyValueStorage, account);
    await openStoredAccount();
  }

  /** A revoked sign-in waits for the end of a recording, which closing the account would stop. */
  function applyPendingReport(): void {
    if (!pendingReport) return;
    const applyReport = async () => {
      if (!pendingReport) return;
      const { account } = pendingReport;
      if (account?.userId === (await readStoredAccount(keyValueStorage))?.userId) {
        if (pendingReport.account === account) pendingReport = null;
      } else if (!isRecording()) await switchAccount(pendingReport.account);
    };
    runInBackground('Account switch', mutex.runExclusive(applyReport));
  }

  function changeAccount(authenticate: () => Promise<Account | null>): Promise<void> {
    return mutex.runExclusive(async () => {
      if (isRecording()) throw createAccountError('recording_in_progress', 'A note has status recording');
      await switchAccount(await authenticate());
    });
  }

  const reopenAccount = () => runInBackground('Opening the account', mutex.runExclusive(openStoredAccount));

  reopenAccount();
  const unsubscribe = backend?.auth.subscribe((account) => {
    pendingReport = { account };
    applyPendingReport();
  });

  return {
    store,
    reopenAccount,
    signIn: (email, code) =>
      changeAccount(() => {
        if (!backend) throw createAuthError('sign_in_unavailable', 'No backend is configured');
        return backend.auth.verifyCode(email, code);
      }),
    signOut: () =>
      changeAccount(async () => {
        await backend?.auth.signOut();
        return null;
      }),
    deleteAccount: () =>
      changeAccount(async () => {
        const { account, server } = current?.context ?? {};
        if (!account || !server) throw createCommonError('unauthenticated', 'No account is signed in');
        await server.functions.call(deleteAccountContract, null);
        await markAccountDeleted(keyValueStorage, account);
        await backend?.auth.signOut().catch((error: unknown) => logError('Sign-out after deletion', error));
        return null;
      }),
    dispose: () => {
      unsubscribe?.();
      pendingReport = null;
      return mutex.runExclusive(closeAccount);
    },
  };
}
