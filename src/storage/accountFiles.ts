import { idSchema } from '@cuemark/domain';
import type { FileStore } from '../types';

export const ACCOUNTS_DIRECTORY = 'accounts';
/** Names the directory of the local-only notes that are recorded while the account cannot be opened. */
export const FALLBACK_ACCOUNT_ID = 'fallback';

export function getAccountDirectory(ownerId: string): string {
  return `${ACCOUNTS_DIRECTORY}/${idSchema.parse(ownerId)}`;
}

/** A view of `files` that cannot reach outside the directory of `ownerId`. */
export function createAccountFileStore(files: FileStore, ownerId: string): FileStore {
  const directory = getAccountDirectory(ownerId);
  const resolvePath = (path: string) => {
    if (path.split('/').includes('..')) throw new Error(`path ${path} leaves directory ${directory}`);
    return path === '' ? directory : `${directory}/${path}`;
  };
  return {
    getSize: async (path) => files.getSize(resolvePath(path)),
    getModifiedAt: async (path) => files.getModifiedAt(resolvePath(path)),
    readBytes: async (path, range) => files.readBytes(resolvePath(path), range),
    readText: async (path) => files.readText(resolvePath(path)),
    writeFile: async (path, content) => files.writeFile(resolvePath(path), content),
    appendFile: async (path, content) => files.appendFile(resolvePath(path), content),
    listDirectory: async (path) => files.listDirectory(resolvePath(path)),
    moveFile: async (sourcePath, destinationPath) =>
      files.moveFile(resolvePath(sourcePath), resolvePath(destinationPath)),
    removePath: async (path) => files.removePath(resolvePath(path)),
    copyFromUri: async (sourceUri, path) => files.copyFromUri(sourceUri, resolvePath(path)),
    getUri: async (path) => files.getUri(resolvePath(path)),
    getAvailableBytes: () => files.getAvailableBytes(),
  };
}
