import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import pluralize from 'pluralize';
import { useBackupStatus } from '../hooks/useBackupStatus';
import { useIsOnline } from '../hooks/useIsOnline';
import { useObservable } from '../hooks/useObservable';
import { useLocalRows } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';
import type { BackupStatus } from '../media';
import { PENDING_RESULTS } from '../storage';
import { SYNC_CONFLICTS, type SyncState } from '../sync';
import type { Tone } from '../theme';
import { formatFileSize } from '../utils/format';
import type { IconComponent } from './types';

interface Summary {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  action?: 'retry' | 'upgrade';
}

const BLOCKER_MESSAGES = {
  disabled: 'Backup is off, so this phone holds the only copy.',
  network: "Backup continues when you're on Wi-Fi.",
  quota: 'Your cloud storage is full. Delete notes and empty Trash, or get a larger plan.',
};

function getBackupSummary(status: BackupStatus | undefined, hasFailed: boolean): Summary {
  if (!status) return { icon: RefreshCw, tone: 'accent', title: 'Syncing…', message: 'Checking your files.' };
  const { pendingCount, pendingBytes, blocker, excludedCount, otherDeviceCount } = status;
  const pendingFiles = pluralize('file', pendingCount, true);
  const warning = { icon: CloudAlert, tone: 'warning', title: `${pendingFiles} not backed up` } as const;
  if (blocker)
    return {
      ...warning,
      message: BLOCKER_MESSAGES[blocker],
      action: blocker === 'quota' ? 'upgrade' : undefined,
    };
  if (pendingCount > 0 && hasFailed)
    return { ...warning, message: "The upload didn't finish, and Cuemark keeps trying.", action: 'retry' };
  if (pendingCount > 0) {
    const message = `${pendingFiles} (${formatFileSize(pendingBytes)}) to go. Keep Cuemark open.`;
    return { icon: CloudUpload, tone: 'accent', title: 'Backing up…', message };
  }
  if (otherDeviceCount > 0) {
    return {
      ...warning,
      title: `${pluralize('file', otherDeviceCount, true)} only on another phone`,
      message:
        'All text is here. Recordings and files open once the phone that added them has backed them up.',
    };
  }
  const message =
    excludedCount > 0
      ? `Everything is backed up, except ${pluralize('file', excludedCount, true)} that you keep on this phone only.`
      : 'Your notes, recordings and files are backed up.';
  return { icon: CloudCheck, tone: 'success', title: 'Up to date', message };
}

/** Null when every record has synced. */
function getRecordSummary(
  { waitingCount, refusedCount, pushError, pullStatus }: SyncState,
  isOnline: boolean,
  conflictCount: number,
): Summary | null {
  if (!isOnline) {
    const subject = waitingCount > 0 ? pluralize('change', waitingCount, true) : 'Anything you change';
    return {
      icon: CloudOff,
      tone: 'neutral',
      title: "You're offline",
      message: `${subject} will sync when you reconnect.`,
    };
  }
  if ((pushError && waitingCount > 0) || pullStatus === 'failed') {
    return {
      icon: CloudAlert,
      tone: 'warning',
      title: "Can't sync right now",
      message: 'Your changes are safe on this device, and Cuemark keeps trying.',
      action: 'retry',
    };
  }
  if (refusedCount > 0) {
    return {
      icon: CloudAlert,
      tone: 'error',
      title: `${pluralize('change', refusedCount, true)} couldn't sync`,
      message: 'Retry or discard below. Other changes sync as usual.',
    };
  }
  if (conflictCount > 0) {
    return {
      icon: CloudAlert,
      tone: 'warning',
      title: `${pluralize('change', conflictCount, true)} to review`,
      message: 'Everything else syncs as usual.',
    };
  }
  if (waitingCount > 0 || pullStatus === 'pulling') {
    const message =
      waitingCount > 0
        ? `Sending ${pluralize('change', waitingCount, true)}.`
        : 'Checking for changes from your other devices.';
    return { icon: RefreshCw, tone: 'accent', title: 'Syncing…', message };
  }
  return null;
}

/** The state of sync and backup in the user's words. */
export function useSyncSummary(): Summary {
  const { sync, automaticUploads } = useServices();
  const backupStatus = useBackupStatus();
  const hasUploadFailed = useObservable(automaticUploads.store, ({ error }) => error !== null);
  const syncState = useObservable(sync.store, (state) => state);
  const summary = getRecordSummary(
    { ...syncState, waitingCount: syncState.waitingCount + useLocalRows(PENDING_RESULTS).length },
    useIsOnline(),
    useLocalRows(SYNC_CONFLICTS).length,
  );
  if (!summary) return getBackupSummary(backupStatus, hasUploadFailed);
  if (!backupStatus?.pendingCount) return summary;
  return {
    ...summary,
    message: `${summary.message} ${pluralize('file', backupStatus.pendingCount, true)} not backed up.`,
  };
}
