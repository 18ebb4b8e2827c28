import type { Note } from '@cuemark/domain';
import pluralize from 'pluralize';
import type { SyncState } from '../../sync';

/** The sign-out dialog's message, which lists the work that the server does not have. */
export function describeSignOut(
  { waitingCount, refusedCount }: SyncState,
  ownNotes: readonly Note[],
): string {
  const changeCount = waitingCount + refusedCount;
  const recordingCount = ownNotes.filter((note) => note.audio !== null && note.remoteUrl === null).length;
  const warnings = [
    changeCount > 0 && `${pluralize('change', changeCount, true)} not synced yet`,
    recordingCount > 0 && `${pluralize('recording', recordingCount, true)} not uploaded`,
  ].filter(Boolean);
  if (warnings.length === 0) return 'Your notes are hidden on this phone until you sign in again.';
  return `You have ${warnings.join(' and ')}. That work waits on this phone until you sign in again, and is lost if you uninstall Cuemark first.`;
}
