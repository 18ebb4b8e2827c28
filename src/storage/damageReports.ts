import { createId } from '@cuemark/domain';
import type { FileStore } from '../types';
import type { LocalTableDefinition } from './localDatabase';

/** Damaged files, which only the user deletes. */
export const QUARANTINE_DIRECTORY = 'damaged';

/** What salvaging the database could not restore. Stored together with the salvaged rows. */
export interface DamageReport {
  id: string;
  /** Tables that can lack rows of any age. */
  incompleteTableNames: string[];
  /** Whether lines of the current journal were lost. */
  hasLostChanges: boolean;
  /** `<table>/<id>` of each row that changed after a lost line, which can have held its sync-queue entry. */
  unverifiedRowKeys: string[];
  /** Whether the records, the sync queue and the cursors can still disagree. */
  needsReplicaRepair: boolean;
}

export const DAMAGE_REPORTS: LocalTableDefinition<DamageReport> = { name: 'damageReports' };

export function quarantineFile(files: FileStore, path: string): Promise<void> {
  return files.moveFile(path, `${QUARANTINE_DIRECTORY}/${createId()}.${path.split('/').at(-1)}`);
}
