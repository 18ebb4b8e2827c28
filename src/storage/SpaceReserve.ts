import type { FileStore } from '../types';
import { logError } from '../utils/logError';
import { getDatabasePath } from './databaseFiles';

const RESERVE_PATH = getDatabasePath('reserve');
const RESERVE_BYTES = 256 * 1024;
const MIN_AVAILABLE_BYTES = 16 * RESERVE_BYTES;

/** A file that is removed when the disk is full, because deleting a note is itself a write. */
export class SpaceReserve {
  private isAllocated = false;

  constructor(private readonly files: FileStore) {}

  /** Repeats a failed `writeData` once in the reserved space. */
  async runWrite(writeData: () => Promise<void>): Promise<void> {
    try {
      await writeData();
    } catch (error) {
      if (!(await this.files.getSize(RESERVE_PATH))) throw error;
      this.isAllocated = false;
      await this.files.removePath(RESERVE_PATH);
      return writeData();
    }
    if (!this.isAllocated)
      await this.allocateFile().catch((error: unknown) => logError('Reserving space', error));
  }

  private async allocateFile(): Promise<void> {
    if ((await this.files.getSize(RESERVE_PATH)) !== RESERVE_BYTES) {
      if ((await this.files.getAvailableBytes()) < MIN_AVAILABLE_BYTES) return;
      await this.files.writeFile(RESERVE_PATH, new Uint8Array(RESERVE_BYTES));
    }
    this.isAllocated = true;
  }
}
