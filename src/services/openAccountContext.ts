import { LOCAL_OWNER_ID } from '@cuemark/domain';
import { adoptLocalData, openAccountDatabase, removeExportFiles } from '../account';
import { createAccountFileStore, FALLBACK_ACCOUNT_ID } from '../storage';
import { logError, runInBackground } from '../utils/logError';
import type { AccountContext } from './accountContext';

export interface OpenAccountContext {
  context: AccountContext;
  /** Stops the account's services, then closes its database. */
  close(): Promise<void>;
}

export async function openAccountContext({
  dependencies,
  preferences,
  account,
  isFallback,
}: Pick<
  AccountContext,
  'dependencies' | 'preferences' | 'account' | 'isFallback'
>): Promise<OpenAccountContext> {
  const { backend, clock } = dependencies;
  const ownerId = account?.userId ?? LOCAL_OWNER_ID;
  const files = createAccountFileStore(dependencies.files, isFallback ? FALLBACK_ACCOUNT_ID : ownerId);
  const database = await openAccountDatabase({ files, ownerId, clock });
  const disposers: (() => void | Promise<void>)[] = [];

  async function close(): Promise<void> {
    for (const dispose of disposers.splice(0).reverse()) {
      try {
        await dispose();
      } catch (error) {
        logError('Service disposal', error);
      }
    }
    await database.close();
  }

  try {
    if (!isFallback) await adoptLocalData(dependencies.files, database, clock);
  } catch (error) {
    await close();
    throw error;
  }
  runInBackground('Removing earlier exports', removeExportFiles(files));

  return {
    context: {
      dependencies,
      preferences,
      account,
      isFallback,
      server: account && backend ? backend.connect(account.userId) : null,
      files,
      database,
      onDispose: (dispose) => disposers.push(dispose),
    },
    close,
  };
}
