import { createId } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import type { FileStore } from '../src/types';
import { concatBytes } from '../src/utils/concatBytes';
import { runInBackground } from '../src/utils/logError';

const FLUSH_DELAY_MS = 250;

/** A growing file with a short write buffer, like that of a phone's native recorder. */
export class CaptureFile {
  readonly path: string;
  private readonly mutex = new Mutex();
  private readonly pendingBlocks: Uint8Array[] = [];
  private flushTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly files: FileStore,
    extension: string,
  ) {
    this.path = `capture/${createId()}.${extension}`;
  }

  writeBytes(block: Uint8Array): void {
    this.pendingBlocks.push(block);
    this.flushTimer ??= setTimeout(
      () => runInBackground(`Writing ${this.path}`, this.flushBuffer()),
      FLUSH_DELAY_MS,
    );
  }

  flushBuffer(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    return this.mutex.runExclusive(async () => {
      const blocks = this.pendingBlocks.splice(0);
      if (blocks.length > 0) await this.files.appendFile(this.path, concatBytes(blocks));
    });
  }
}
