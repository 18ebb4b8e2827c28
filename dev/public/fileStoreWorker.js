// Synchronous access handles exist only in workers. They append in place, where a writable stream copies the file.

async function getDirectory(segments, create) {
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments) directory = await directory.getDirectoryHandle(segment, { create });
  return directory;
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

async function accessFile(path, create, operation) {
  const accessHandle = await (await getFileHandle(path, create)).createSyncAccessHandle();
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
  read: (path, { offset, length } = { offset: 0, length: Infinity }) =>
    accessFile(path, false, (file) => {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, file.getSize() - offset)));
      file.read(bytes, { at: offset });
      return bytes;
    }),
  readText: async (path) => new TextDecoder().decode(await operations.read(path)),
  write: (path, content) =>
    accessFile(path, true, (file) => {
      file.truncate(0);
      file.write(toBytes(content), { at: 0 });
    }),
  append: (path, content) =>
    accessFile(path, true, (file) => void file.write(toBytes(content), { at: file.getSize() })),
  async list(path) {
    const directory = await getDirectory(splitPath(path), false).catch(returnWhenMissing(null));
    const handles = await Array.fromAsync(directory?.values() ?? []);
    return Promise.all(
      handles.map(async (handle) => ({
        name: handle.name,
        isDirectory: handle.kind === 'directory',
        sizeBytes: handle.kind === 'file' ? (await handle.getFile()).size : 0,
      })),
    );
  },
  async move(sourcePath, destinationPath) {
    if ((await operations.getSize(destinationPath)) !== null)
      throw new Error(`destinationPath ${destinationPath} exists`);
    const source = await getFileHandle(sourcePath);
    const { directory, name } = await resolveParent(destinationPath, true);
    await source.move(directory, name);
  },
  remove: (path) =>
    resolveParent(path)
      .then(({ directory, name }) => directory.removeEntry(name, { recursive: true }))
      .catch(returnWhenMissing(undefined)),
};

// An access handle locks its file, so operations run one at a time.
let queueTail = Promise.resolve();

function enqueueOperation(name, ...parameters) {
  const result = queueTail.then(() => operations[name](...parameters));
  queueTail = Promise.allSettled([result]);
  return result;
}

/** Enqueued chunk by chunk, so that a large import does not delay a recording. */
async function copyFromUri(sourceUri, destinationPath) {
  const { body } = await fetch(sourceUri);
  await enqueueOperation('write', destinationPath, '');
  for await (const chunk of body) await enqueueOperation('append', destinationPath, chunk);
}

self.onmessage = ({ data: { requestId, name, parameters } }) => {
  (name === 'copyFromUri' ? copyFromUri(...parameters) : enqueueOperation(name, ...parameters)).then(
    (result) => self.postMessage({ requestId, result }, result instanceof Uint8Array ? [result.buffer] : []),
    (error) => self.postMessage({ requestId, errorMessage: `${name}(${parameters[0]}): ${error}` }),
  );
};
