import { idSchema } from '@cuemark/domain';
import type { FileStore } from '../types';

export function getAccountDirectory(ownerId: string): string {
  return `accounts/${idSchema.parse(ownerId)}`;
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
    read: async (path, range) => files.read(resolvePath(path), range),
    readText: async (path) => files.readText(resolvePath(path)),
    write: async (path, content) => files.write(resolvePath(path), content),
    append: async (path, content) => files.append(resolvePath(path), content),
    list: async (path) => files.list(resolvePath(path)),
    move: async (sourcePath, destinationPath) =>
      files.move(resolvePath(sourcePath), resolvePath(destinationPath)),
    remove: async (path) => files.remove(resolvePath(path)),
    copyFromUri: async (sourceUri, path) => files.copyFromUri(sourceUri, resolvePath(path)),
    getUri: async (path) => files.getUri(resolvePath(path)),
    getAvailableBytes: () => files.getAvailableBytes(),
  };
}
