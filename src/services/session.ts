import { createAuthError, createCommonError, deleteAccountContract } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createAccountError,
  DeletionWatcher,
  markAccountDeleted,
  moveNotesToLocalAccount,
  readStoredAccount,
  removeDeletedAccount,
  waitForRecordings,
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
  /** Set when a deletion that the user did not see complete has erased the account from this device. */
  erasureNotice: StoreApi<{ isVisible: boolean; hasKeptRecording: boolean }>;
  reopenAccount(): void;
  /** Allows recording after a failure to open. The next account that opens adopts the notes. */
  openFallbackAccount(): void;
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
  const { backend, keyValueStorage } = dependencies;
  const store = createStore<SessionState<Services>>(() => ({ status: 'loading' }));
  const erasureNotice = createStore(() => ({ isVisible: false, hasKeptRecording: false }));
  const erasedUserIds = new Set<string>();
  const deletionWatcher = new DeletionWatcher(dependencies, (userId) =>
    runInBackground('Erasing a deleted account', applyDeletion(userId)),
  );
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

  async function openStoredAccount(isFallback = false): Promise<void> {
    try {
      await closeAccount();
      await removeDeletedAccount(dependencies);
      const account = isFallback ? null : await readStoredAccount(keyValueStorage);
      current = await openAccountContext({ dependencies, preferences, account, isFallback });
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
      const storedAccount = await readStoredAccount(keyValueStorage);
      if (account?.userId === storedAccount?.userId) {
        if (pendingReport.account === account) pendingReport = null;
      } else if (!isRecording()) {
        preferences.setState({
          endedSessionEmail: pendingReport.account ? null : (storedAccount?.email ?? null),
        });
        await switchAccount(pendingReport.account);
      }
    };
    runInBackground('Account switch', mutex.runExclusive(applyReport));
  }

  function changeAccount(applyChange: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      if (isRecording()) throw createAccountError('recording_in_progress', 'A note has status recording');
      await applyChange();
    });
  }

  /** `keptNoteIds` become local-only notes. */
  async function eraseAccount(userId: string, keptNoteIds: readonly string[] = []): Promise<void> {
    const isSignedIn = (await readStoredAccount(keyValueStorage))?.userId === userId;
    erasedUserIds.add(userId);
    preferences.setState({ endedSessionEmail: null });
    if (keptNoteIds.length > 0) {
      await closeAccount();
      await moveNotesToLocalAccount(dependencies, userId, keptNoteIds).catch((error: unknown) =>
        logError('Keeping a recording', error),
      );
    }
    await markAccountDeleted(keyValueStorage, userId);
    if (isSignedIn)
      await backend?.auth.signOut().catch((error: unknown) => logError('Sign-out after deletion', error));
    await (!current || (isSignedIn && !current.context.isFallback)
      ? openStoredAccount()
      : removeDeletedAccount(dependencies));
  }

  /** A recording in progress is neither stopped nor erased. */
  async function applyDeletion(userId: string): Promise<void> {
    const database = current?.context.database;
    const noteIds = database?.ownerId === userId ? await waitForRecordings(database) : [];
    await mutex.runExclusive(async () => {
      if (erasedUserIds.has(userId)) return;
      await eraseAccount(userId, noteIds);
      erasureNotice.setState({ isVisible: !current?.context.account, hasKeptRecording: noteIds.length > 0 });
    });
  }

  const reopenAccount = () => runInBackground('Opening the account', mutex.runExclusive(openStoredAccount));

  reopenAccount();
  const unsubscribe = backend?.auth.subscribe((account) => {
    runInBackground(
      'Watching for deletions',
      mutex.runExclusive(() => deletionWatcher.watchAccounts(account?.userId)),
    );
    pendingReport = { account };
    applyPendingReport();
  });

  return {
    store,
    erasureNotice,
    reopenAccount,
    openFallbackAccount: () =>
      runInBackground(
        'Opening the fallback account',
        mutex.runExclusive(() => openStoredAccount(true)),
      ),
    signIn: (email, code) =>
      changeAccount(async () => {
        if (!backend) throw createAuthError('sign_in_unavailable', 'No backend is configured');
        await switchAccount(await backend.auth.verifyCode(email, code));
      }),
    signOut: () =>
      changeAccount(async () => {
        await backend?.auth.signOut();
        await switchAccount(null);
      }),
    deleteAccount: () =>
      changeAccount(async () => {
        const { account, server } = current?.context ?? {};
        if (!account || !server) throw createCommonError('unauthenticated', 'No account is signed in');
        // The watcher confirms a deletion whose reply is lost.
        await Promise.race([
          server.functions.call(deleteAccountContract, null),
          deletionWatcher.waitForDeletion(account.userId),
        ]);
        await eraseAccount(account.userId);
      }),
    dispose: () => {
      unsubscribe?.();
      deletionWatcher.stop();
      pendingReport = null;
      return mutex.runExclusive(closeAccount);
    },
  };
}
