import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from '../types';

// Resolved on each call: the absolute path of the iOS document directory changes with each app update.
const getFile = (path: string) => new File(Paths.document, path);
const getDirectory = (path: string) => new Directory(Paths.document, path);

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Uses a handle: on a full disk, iOS's `File.write` appends with a call whose exception cannot be caught. */
function writeFile(path: string, content: Uint8Array | string, mode: FileMode): void {
  const file = getFile(path);
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(mode);
  try {
    if (content.length > 0)
      handle.writeBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  } finally {
    handle.close();
  }
}

export const expoFileStore: FileStore = {
  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  getModifiedAt: async (path) => getFile(path).lastModified,
  async readBytes(path, range) {
    if (!range) return getFile(path).bytes();
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      const length = Math.min(range.length, (handle.size ?? 0) - range.offset);
      if (length <= 0) return new Uint8Array();
      handle.offset = range.offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  // Native, whereas Expo's `TextDecoder` is JavaScript and would take seconds for the snapshots.
  readText: (path) => getFile(path).text(),
  writeFile: async (path, content) => writeFile(path, content, FileMode.Truncate),
  appendFile: async (path, content) => writeFile(path, content, FileMode.Append),
  async listDirectory(path) {
    const directory = getDirectory(path);
    return (directory.exists ? directory.list() : []).map((entry) => ({
      name: entry.name,
      isDirectory: entry instanceof Directory,
      sizeBytes: entry instanceof File ? entry.size : 0,
    }));
  },
  moveFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).move(prepareDestination(destinationPath)),
  async removePath(path) {
    const file = getFile(path);
    const entry = Paths.info(file.uri).isDirectory ? getDirectory(path) : file;
    if (entry.exists) entry.delete();
  },
  copyFromUri: async (sourceUri, destinationPath) =>
    new File(sourceUri).copy(prepareDestination(destinationPath), { overwrite: true }),
  getUri: async (path) => getFile(path).uri,
  getAvailableBytes: async () => Paths.availableDiskSpace,
};
