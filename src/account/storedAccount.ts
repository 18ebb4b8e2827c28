import { getAccountDirectory } from '../storage';
import type { Account, FileStore, KeyValueStorage } from '../types';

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
export function markAccountDeleted(storage: KeyValueStorage, { userId }: Account): Promise<void> {
  return storage.setItem(DELETED_USER_KEY, userId);
}

export async function removeDeletedAccount(storage: KeyValueStorage, files: FileStore): Promise<void> {
  const userId = await storage.getItem(DELETED_USER_KEY);
  if (userId === null) return;
  await writeStoredAccount(storage, null);
  await files.removePath(getAccountDirectory(userId));
  await storage.removeItem(DELETED_USER_KEY);
}
