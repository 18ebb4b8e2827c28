import pluralize from 'pluralize';
import type { BackupStatus } from '../../media';
import type { SyncState } from '../../sync';

/** The sign-out dialog's message, which lists the work that only this device has. */
export function describeSignOut(
  { waitingCount, refusedCount }: SyncState,
  { pendingCount, excludedCount }: BackupStatus,
): string {
  const changeCount = waitingCount + refusedCount;
  const fileCount = pendingCount + excludedCount;
  const warnings = [
    changeCount > 0 && `${pluralize('change', changeCount, true)} not synced yet`,
    fileCount > 0 &&
      `${pluralize('recording', fileCount, true)} or ${pluralize('file', fileCount)} not backed up`,
  ].filter(Boolean);
  if (warnings.length === 0) return 'Your notes are hidden on this phone until you sign in again.';
  return `You have ${warnings.join(' and ')}. That work waits on this phone until you sign in again, and is lost if you uninstall Cuemark first.`;
}
