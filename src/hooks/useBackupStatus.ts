import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type BackupStatus, readBackupStatus } from '../media';
import { getObjectId } from '../utils/getObjectId';
import { useObservable } from './useObservable';
import { useRecords } from './useRecords';
import { useServices } from './useServices';

/** Undefined until the media directory has been listed. Current while the screen has focus. */
export function useBackupStatus(): BackupStatus | undefined {
  const { database, files, automaticUploads, preferences, dependencies } = useServices();
  const inputs = [
    useRecords('notes'),
    useRecords('attachments'),
    useRecords('usage'),
    useRecords('entitlements'),
    useObservable(preferences, (state) => state),
  ];
  const connection = useObservable(
    dependencies.network,
    ({ isOnline, isCellular }) => `${isOnline}/${isCellular}`,
  );
  return useQuery({
    queryKey: ['backupStatus', connection, ...inputs.map(getObjectId)],
    queryFn: () => readBackupStatus({ database, files, automaticUploads }),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  }).data;
}
