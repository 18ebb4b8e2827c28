import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import pluralize from 'pluralize';
import { useIsOnline } from '../hooks/useIsOnline';
import { useObservable } from '../hooks/useObservable';
import { useLocalRows } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';
import { SYNC_CONFLICTS, type SyncState } from '../sync';
import type { Tone } from '../theme';
import type { IconComponent } from './types';

interface Summary {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  canRetry?: boolean;
}

function getSummary(
  { waitingCount, refusedCount, pushError, pullStatus }: SyncState,
  isOnline: boolean,
  conflictCount: number,
): Summary {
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
      canRetry: true,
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
  return {
    icon: CloudCheck,
    tone: 'success',
    title: 'Up to date',
    message: 'Nothing is waiting on this device.',
  };
}

/** The state of sync in the user's words. */
export function useSyncSummary(): Summary {
  return getSummary(
    useObservable(useServices().sync.store, (state) => state),
    useIsOnline(),
    useLocalRows(SYNC_CONFLICTS).length,
  );
}
