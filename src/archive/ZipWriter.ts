import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { FileStore } from '../types';
import { concatBytes } from '../utils/concatBytes';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';

const FILE_CHUNK_BYTES = 1024 * 1024;
/** Deflating is much slower than copying, so text yields to the event loop more often. */
const TEXT_CHUNK_BYTES = 64 * 1024;

/** Streams a zip archive to `path`, holding about one chunk in memory. */
export class ZipWriter {
  sizeBytes = 0;
  entryCount = 0;
  private flushedBytes = 0;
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

  addText(name: string, text: string): Promise<void> {
    const bytes = strToU8(text);
    return this.addEntry(new ZipDeflate(name), async (offset) =>
      bytes.subarray(offset, offset + TEXT_CHUNK_BYTES),
    );
  }

  /** Stores the file without compression, as media is already compressed. */
  addFile(name: string, sourcePath: string): Promise<void> {
    return this.addEntry(new ZipPassThrough(name), (offset) =>
      this.files.readBytes(sourcePath, { offset, length: FILE_CHUNK_BYTES }),
    );
  }

  async close(): Promise<void> {
    this.zip.end();
    await this.flushChunks();
  }

  private async addEntry(
    entry: ZipDeflate | ZipPassThrough,
    readChunk: (offset: number) => Promise<Uint8Array>,
  ): Promise<void> {
    this.zip.add(entry);
    this.entryCount += 1;
    for (let offset = 0; ;) {
      const chunk = await readChunk(offset);
      entry.push(chunk, chunk.length === 0);
      if (chunk.length === 0) return;
      offset += chunk.length;
      if (this.sizeBytes - this.flushedBytes >= FILE_CHUNK_BYTES) await this.flushChunks();
      await yieldToEventLoop();
    }
  }

  private flushChunks(): Promise<void> {
    this.flushedBytes = this.sizeBytes;
    return this.files.appendFile(this.path, concatBytes(this.pendingChunks.splice(0)));
  }
}
