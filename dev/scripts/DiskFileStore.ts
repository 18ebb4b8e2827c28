import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { ByteRange, FileStore } from '../../src/types';

/** A `FileStore` in a temporary directory. Its calls are synchronous, as most of expo-file-system's are. */
export class DiskFileStore implements FileStore {
  constructor(readonly rootDirectory = fs.mkdtempSync(join(tmpdir(), 'cuemark-files-'))) {}

  async getSize(path: string) {
    return fs.statSync(this.resolvePath(path), { throwIfNoEntry: false })?.size ?? null;
  }

  async getModifiedAt(path: string) {
    return fs.statSync(this.resolvePath(path), { throwIfNoEntry: false })?.mtime.getTime() ?? null;
  }

  async readBytes(path: string, range?: ByteRange) {
    const descriptor = fs.openSync(this.resolvePath(path), 'r');
    try {
      const { offset, length } = range ?? { offset: 0, length: Infinity };
      const bytes = new Uint8Array(Math.max(0, Math.min(length, fs.fstatSync(descriptor).size - offset)));
      fs.readSync(descriptor, bytes, 0, bytes.length, offset);
      return bytes;
    } finally {
      fs.closeSync(descriptor);
    }
  }

  async readText(path: string) {
    return fs.readFileSync(this.resolvePath(path), 'utf8');
  }

  async writeFile(path: string, content: Uint8Array | string) {
    fs.writeFileSync(this.prepareDestination(path), content);
  }

  async appendFile(path: string, content: Uint8Array | string) {
    fs.appendFileSync(this.prepareDestination(path), content);
  }

  async listDirectory(directory: string) {
    if (!fs.existsSync(this.resolvePath(directory))) return [];
    return fs.readdirSync(this.resolvePath(directory)).map((name) => {
      const stats = fs.statSync(join(this.resolvePath(directory), name));
      return { name, isDirectory: stats.isDirectory(), sizeBytes: stats.isDirectory() ? 0 : stats.size };
    });
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    if (fs.existsSync(this.resolvePath(destinationPath)))
      throw new Error(`destinationPath ${destinationPath} exists`);
    fs.renameSync(this.resolvePath(sourcePath), this.prepareDestination(destinationPath));
  }

  async removePath(path: string) {
    fs.rmSync(this.resolvePath(path), { recursive: true, force: true });
  }

  async copyFromUri(sourceUri: string, destinationPath: string) {
    fs.copyFileSync(sourceUri, this.prepareDestination(destinationPath));
  }

  async getUri(path: string) {
    return this.resolvePath(path);
  }

  async getAvailableBytes() {
    const { bavail, bsize } = fs.statfsSync(this.rootDirectory);
    return bavail * bsize;
  }

  private resolvePath(path: string) {
    return join(this.rootDirectory, path);
  }

  private prepareDestination(path: string) {
    fs.mkdirSync(dirname(this.resolvePath(path)), { recursive: true });
    return this.resolvePath(path);
  }
}
