import type { Omission } from '../account';
import type { ZipEntry } from '../archive';
import type { AutomaticUploads } from '../media';
import type { NoteResults } from '../processing';
import type { LocalDatabase } from '../storage';
import type { SyncEngine } from '../sync';
import type { AppDependencies, FileStore } from '../types';

export interface RestoreServices {
  dependencies: Pick<AppDependencies, 'clock'>;
  database: LocalDatabase;
  files: FileStore;
  noteResults: NoteResults;
  sync: Pick<SyncEngine, 'isFirstDownloadPending'>;
  automaticUploads: Pick<AutomaticUploads, 'retryUploads'>;
}

export interface RestoreReport {
  /** Records, files and transcripts. */
  addedCount: number;
  omissions: Omission[];
}

/** The state of one import, across the parts of its export. */
export interface RestoreContext extends RestoreServices {
  report: RestoreReport;
  /** For each record of the export that this device now has. */
  exportedIdById: Map<string, string>;
}

/** Restores one entry. A damaged one is reported under its title, and the other steps still run. */
export interface RestoreStep {
  entry: ZipEntry;
  getTitle(): string;
  /** Resolves to whether it added anything. */
  restoreEntry(): Promise<boolean>;
}
