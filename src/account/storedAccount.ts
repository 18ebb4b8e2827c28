import { getAccountDirectory } from '../storage';
import type { Account, AppDependencies, KeyValueStorage } from '../types';
import { logError } from '../utils/logError';

const ACCOUNT_KEY = 'cuemark.account';
const DELETED_USER_KEY = 'cuemark.deletedUserId';

/** The account of the last launch. Lets the app open without waiting for Firebase Auth. */
export async function readStoredAccount(storage: KeyValueStorage): Promise<Account | null> {
  return JSON.parse((await storage.getItem(ACCOUNT_KEY)) ?? 'null') as Account | null;
}

export function writeStoredAccount(storage: KeyValueStorage, account: Account | null): Promise<void> {
  return account ? storage.setItem(ACCOUNT_KEY, JSON.stringify(account)) : storage.removeItem(ACCOUNT_KEY);
}

/** Schedules `removeDeletedAccount`, so that a crash cannot leave a deleted account's files behind. */
export function markAccountDeleted(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.setItem(DELETED_USER_KEY, userId);
}

export async function removeDeletedAccount(dependencies: AppDependencies): Promise<void> {
  const { files, keyValueStorage: storage } = dependencies;
  const userId = await storage.getItem(DELETED_USER_KEY);
  if (userId === null) return;
  if ((await readStoredAccount(storage))?.userId === userId) await writeStoredAccount(storage, null);
  await files.removePath(getAccountDirectory(userId));
  await dependencies
    .removeTemporaryFiles()
    .catch((error: unknown) => logError('Removing temporary files', error));
  await storage.removeItem(DELETED_USER_KEY);
}
