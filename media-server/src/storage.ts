import type { Readable } from 'node:stream';
import { type DataStore, ERRORS } from '@tus/server';
import type { Range } from 'range-parser';

export interface MediaStorage {
  uploads: DataStore;
  /** Null unless the upload is complete. */
  getSize(mediaKey: string): Promise<number | null>;
  readFile(mediaKey: string, range: Range): Promise<Readable>;
  /** Removes a complete or an incomplete file. A missing one is not an error. */
  removeFile(mediaKey: string): Promise<void>;
  removeExpiredUploads(): Promise<void>;
}

export function ignoreMissingFile(error: unknown): null {
  if (error === ERRORS.FILE_NOT_FOUND || error === ERRORS.FILE_NO_LONGER_EXISTS) return null;
  throw error;
}
