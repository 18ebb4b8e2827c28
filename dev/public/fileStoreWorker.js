// Synchronous access handles exist only in workers. They append in place, where a writable stream copies the file.

// A handle refers to a path, so it remains usable after its directory is removed and created again.
const directoryByPath = new Map();

async function getDirectory(segments, create) {
  if (segments.length === 0) return navigator.storage.getDirectory();
  const path = segments.join('/');
  if (create || !directoryByPath.has(path)) {
    const parent = await getDirectory(segments.slice(0, -1), create);
    directoryByPath.set(path, await parent.getDirectoryHandle(segments.at(-1), { create }));
  }
  return directoryByPath.get(path);
}

const splitPath = (path) => path.split('/').filter(Boolean);

async function resolveParent(path, create = false) {
  const segments = splitPath(path);
  return { name: segments.pop(), directory: await getDirectory(segments, create) };
}

async function getFileHandle(path, create = false) {
  const { directory, name } = await resolveParent(path, create);
  return directory.getFileHandle(name, { create });
}

async function writeFile(path, operation) {
  const accessHandle = await (await getFileHandle(path, true)).createSyncAccessHandle();
  try {
    return operation(accessHandle);
  } finally {
    accessHandle.close();
  }
}

const toBytes = (content) => (typeof content === 'string' ? new TextEncoder().encode(content) : content);

const returnWhenMissing = (fallback) => (error) => {
  if (error.name === 'NotFoundError') return fallback;
  throw error;
};

const operations = {
  getFile: async (path) => (await getFileHandle(path)).getFile(),
  getSize: (path) => operations.getFile(path).then((file) => file.size, returnWhenMissing(null)),
  getModifiedAt: (path) =>
    operations.getFile(path).then((file) => file.lastModified, returnWhenMissing(null)),
  async readBytes(path, range) {
    const file = await operations.getFile(path);
    const blob = range ? file.slice(range.offset, range.offset + range.length) : file;
    return new Uint8Array(await blob.arrayBuffer());
  },
  readText: async (path) => new TextDecoder().decode(await operations.readBytes(path)),
  writeFile: (path, content) =>
    writeFile(path, (file) => {
      file.truncate(0);
      file.write(toBytes(content), { at: 0 });
    }),
  appendFile: (path, content) =>
    writeFile(path, (file) => void file.write(toBytes(content), { at: file.getSize() })),
  async listDirectory(path) {
    const handles = await getDirectory(splitPath(path), false)
      .then((directory) => Array.fromAsync(directory.values()))
      .catch(returnWhenMissing([]));
    return Promise.all(
      handles.map(async (handle) => ({
        name: handle.name,
        isDirectory: handle.kind === 'directory',
        sizeBytes: handle.kind === 'file' ? (await handle.getFile()).size : 0,
      })),
    );
  },
  async moveFile(sourcePath, destinationPath) {
    if ((await operations.getSize(destinationPath)) !== null)
      throw new Error(`destinationPath ${destinationPath} exists`);
    const source = await getFileHandle(sourcePath);
    const { directory, name } = await resolveParent(destinationPath, true);
    await source.move(directory, name);
  },
  removePath: (path) =>
    resolveParent(path)
      .then(({ directory, name }) => directory.removeEntry(name, { recursive: true }))
      .catch(returnWhenMissing(undefined)),
};

// Consecutive reads run concurrently. Any other operation runs alone, since an access handle locks its file.
const READ_OPERATION_NAMES = new Set(['getFile', 'getSize', 'readBytes', 'readText', 'listDirectory']);
let queueTail = Promise.resolve();
let lastWrite = queueTail;

function enqueueOperation(name, ...parameters) {
  const isRead = READ_OPERATION_NAMES.has(name);
  const result = (isRead ? lastWrite : queueTail).then(() => operations[name](...parameters));
  queueTail = Promise.allSettled([queueTail, result]).then(() => undefined);
  if (!isRead) lastWrite = queueTail;
  return result;
}

/** Enqueued chunk by chunk, so that a large import does not delay a recording. */
async function copyFromUri(sourceUri, destinationPath) {
  const { body } = await fetch(sourceUri);
  await enqueueOperation('writeFile', destinationPath, '');
  for await (const chunk of body) await enqueueOperation('appendFile', destinationPath, chunk);
}

self.onmessage = ({ data: { requestId, name, parameters } }) => {
  (name === 'copyFromUri' ? copyFromUri(...parameters) : enqueueOperation(name, ...parameters)).then(
    (result) => self.postMessage({ requestId, result }, result instanceof Uint8Array ? [result.buffer] : []),
    (error) => self.postMessage({ requestId, errorMessage: `${name}(${parameters[0]}): ${error}` }),
  );
};
