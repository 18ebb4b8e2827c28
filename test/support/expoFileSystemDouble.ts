import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// expo-file-system on a temporary directory. Like the native module, it creates no parent directory unasked,
// refuses to replace a destination without `overwrite`, and throws when deleting a missing entry. As on iOS,
// `text()` throws for invalid UTF-8, and appending with `write()` on a full disk ends the process.

export const nativeProcess = { hasCrashed: false };

function assertDiskSpace() {
  if (Paths.availableDiskSpace === 0) throw new Error('No space left on device');
}

type PathPart = string | Entry;

class Entry {
  protected diskPath: string;

  constructor(...parts: PathPart[]) {
    const toPath = (part: string) => (part.startsWith('file:') ? fileURLToPath(part) : part);
    this.diskPath = path.join(
      ...parts.map((part) => (typeof part === 'string' ? toPath(part) : part.diskPath)),
    );
  }

  get uri() {
    return pathToFileURL(this.diskPath).href;
  }

  get name() {
    return path.basename(this.diskPath);
  }

  get parentDirectory() {
    return new Directory(path.dirname(this.diskPath));
  }

  get stats() {
    return fs.statSync(this.diskPath, { throwIfNoEntry: false });
  }

  delete() {
    fs.rmSync(this.diskPath, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (!this.exists) fs.mkdirSync(this.diskPath, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.diskPath, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats?.size ?? 0;
  }

  create({ intermediates = false } = {}) {
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    fs.writeFileSync(this.diskPath, '', { flag: 'wx' });
  }

  get lastModified() {
    return this.stats?.mtime.getTime() ?? null;
  }

  write(content: string | Uint8Array, { append = false } = {}) {
    if (append && this.exists && Paths.availableDiskSpace === 0) nativeProcess.hasCrashed = true;
    assertDiskSpace();
    fs.writeFileSync(this.diskPath, content, { flag: append ? 'a' : 'w' });
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.diskPath));
  }

  async text() {
    return new TextDecoder('utf-8', { fatal: true }).decode(fs.readFileSync(this.diskPath));
  }

  open(mode: string) {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const descriptor = fs.openSync(this.diskPath, { r: 'r', wa: 'a', wt: 'w' }[mode]);
    return {
      offset: 0,
      size: this.size,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes(bytes: Uint8Array) {
        assertDiskSpace();
        fs.writeSync(descriptor, bytes);
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  async copy(destination: File, { overwrite = false } = {}) {
    fs.copyFileSync(this.diskPath, destination.diskPath, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }

  async move(destination: File) {
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    fs.renameSync(this.diskPath, destination.diskPath);
  }
}

export const FileMode = { ReadOnly: 'r', Append: 'wa', Truncate: 'wt' };

const createTemporaryDirectory = () => new Directory(fs.mkdtempSync(path.join(tmpdir(), 'cuemark-files-')));

export const Paths = {
  document: createTemporaryDirectory(),
  cache: createTemporaryDirectory(),
  availableDiskSpace: 64 * 1024 ** 3,
  info: (uri: string) => ({ isDirectory: new Directory(uri).exists }),
};
