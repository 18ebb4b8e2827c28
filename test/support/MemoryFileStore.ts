import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import type { ByteRange, FileEntry, FileStore } from '../../src/types';

const toBytes = (content: Uint8Array | string) => new Uint8Array(Buffer.from(content));

/** An in-memory `FileStore`. `copyFromUri` takes a path on disk or a URI from `getUri`. */
export class MemoryFileStore implements FileStore {
  availableBytes = 64 * 1024 ** 3;

  constructor(readonly contentByPath = new Map<string, Uint8Array>()) {}

  async getSize(path: string) {
    return this.contentByPath.get(path)?.length ?? null;
  }

  async getModifiedAt(path: string) {
    return this.contentByPath.has(path) ? Date.now() : null;
  }

  async readBytes(path: string, range?: ByteRange) {
    return this.getContent(path).slice(range?.offset, range && range.offset + range.length);
  }

  /** Rejects invalid UTF-8, as iOS does. */
  async readText(path: string) {
    return new TextDecoder('utf-8', { fatal: true }).decode(this.getContent(path));
  }

  async writeFile(path: string, content: Uint8Array | string) {
    this.contentByPath.set(path, toBytes(content));
  }

  async appendFile(path: string, content: Uint8Array | string) {
    const head = this.contentByPath.get(path) ?? new Uint8Array();
    const tail = toBytes(content);
    const combined = new Uint8Array(head.length + tail.length);
    combined.set(head);
    combined.set(tail, head.length);
    this.contentByPath.set(path, combined);
  }

  async listDirectory(directory: string) {
    const prefix = directory === '' ? '' : `${directory}/`;
    const entryByName = new Map<string, FileEntry>();
    for (const [path, content] of this.contentByPath) {
      if (!path.startsWith(prefix)) continue;
      const [name, ...descendants] = path.slice(prefix.length).split('/');
      const isDirectory = descendants.length > 0;
      entryByName.set(name, { name, isDirectory, sizeBytes: isDirectory ? 0 : content.length });
    }
    return [...entryByName.values()];
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    if (this.contentByPath.has(destinationPath)) throw new Error(`destinationPath ${destinationPath} exists`);
    this.contentByPath.set(destinationPath, this.getContent(sourcePath));
    this.contentByPath.delete(sourcePath);
  }

  async removePath(path: string) {
    if (this.contentByPath.delete(path)) return;
    for (const candidatePath of this.contentByPath.keys()) {
      if (candidatePath.startsWith(`${path}/`)) this.contentByPath.delete(candidatePath);
    }
  }

  async copyFromUri(sourceUri: string, destinationPath: string) {
    const [, sourcePath] = /^memory:(.*)/.exec(sourceUri) ?? [];
    await this.writeFile(
      destinationPath,
      sourcePath ? this.getContent(sourcePath) : await readFile(sourceUri),
    );
  }

  async getUri(path: string) {
    return `memory:${path}`;
  }

  async getAvailableBytes() {
    return this.availableBytes;
  }

  private getContent(path: string): Uint8Array {
    const content = this.contentByPath.get(path);
    if (!content) throw new Error(`path ${path} does not exist`);
    return content;
  }
}
