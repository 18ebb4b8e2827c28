import { Buffer } from 'node:buffer';
import { MemoryFileStore } from './MemoryFileStore';

/** Simulates a killed process: one change of a file is cut short, and no later one has any effect. */
export class CrashingFileStore extends MemoryFileStore {
  remainingChangeCount = Infinity;
  /** The share of the interrupted write that reaches the file. */
  writtenFraction = 0.5;

  get hasCrashed() {
    return this.remainingChangeCount < 0;
  }

  /** The files as the next launch finds them. */
  restart(): CrashingFileStore {
    this.remainingChangeCount = -1;
    return new CrashingFileStore(new Map(this.contentByPath));
  }

  override writeFile(path: string, content: Uint8Array | string) {
    return this.changeFile((fraction) => super.writeFile(path, truncateContent(content, fraction)));
  }

  override appendFile(path: string, content: Uint8Array | string) {
    return this.changeFile((fraction) => super.appendFile(path, truncateContent(content, fraction)));
  }

  override moveFile(sourcePath: string, destinationPath: string) {
    return this.changeFile((fraction) => fraction === 1 && super.moveFile(sourcePath, destinationPath));
  }

  override removePath(path: string) {
    return this.changeFile((fraction) => fraction === 1 && super.removePath(path));
  }

  private async changeFile(applyChange: (fraction: number) => unknown): Promise<void> {
    if (this.hasCrashed) throw new Error('The process has crashed');
    this.remainingChangeCount -= 1;
    await applyChange(this.hasCrashed ? this.writtenFraction : 1);
    if (this.hasCrashed) throw new Error('The process has crashed');
  }
}

function truncateContent(content: Uint8Array | string, fraction: number): Uint8Array {
  const bytes = Buffer.from(content);
  return bytes.subarray(0, Math.floor(bytes.length * fraction));
}
