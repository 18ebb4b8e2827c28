import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { FileStore } from '../types';
import { concatBytes } from '../utils/concatBytes';
import { TimeSlicer } from '../utils/TimeSlicer';

const FILE_CHUNK_BYTES = 1024 * 1024;
/** Without a JIT, each takes about one time slice: deflating is much slower than a checksum. */
const DEFLATE_STEP_BYTES = 8 * 1024;
const STORE_STEP_BYTES = 64 * 1024;

/** Streams a zip archive to `path`, holding about one chunk in memory. */
export class ZipWriter {
  sizeBytes = 0;
  entryCount = 0;
  private flushedBytes = 0;
  private readonly slicer = new TimeSlicer();
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
    this.sizeBytes += chunk.length;
  });

  constructor(
    private readonly files: FileStore,
    readonly path: string,
  ) {}

  /** `textParts` are concatenated. */
  async addText(name: string, ...textParts: string[]): Promise<void> {
    const entry = this.addEntry(new ZipDeflate(name));
    for (const text of textParts) await this.pushBytes(entry, strToU8(text), DEFLATE_STEP_BYTES);
    entry.push(new Uint8Array(), true);
  }

  /** Stores the file without compression, as media is already compressed. */
  async addFile(name: string, sourcePath: string): Promise<void> {
    const entry = this.addEntry(new ZipPassThrough(name));
    for (let offset = 0; ;) {
      const chunk = await this.files.readBytes(sourcePath, { offset, length: FILE_CHUNK_BYTES });
      if (chunk.length === 0) return entry.push(chunk, true);
      await this.pushBytes(entry, chunk, STORE_STEP_BYTES);
      offset += chunk.length;
    }
  }

  async close(): Promise<void> {
    this.zip.end();
    await this.flushChunks();
  }

  private addEntry(entry: ZipDeflate | ZipPassThrough) {
    this.zip.add(entry);
    this.entryCount += 1;
    return entry;
  }

  private async pushBytes(
    entry: ZipDeflate | ZipPassThrough,
    bytes: Uint8Array,
    stepBytes: number,
  ): Promise<void> {
    for (let offset = 0; offset < bytes.length; offset += stepBytes) {
      await this.slicer.yieldIfDue();
      entry.push(bytes.subarray(offset, offset + stepBytes));
      if (this.sizeBytes - this.flushedBytes >= FILE_CHUNK_BYTES) await this.flushChunks();
    }
  }

  private flushChunks(): Promise<void> {
    this.flushedBytes = this.sizeBytes;
    return this.files.appendFile(this.path, concatBytes(this.pendingChunks.splice(0)));
  }
}
