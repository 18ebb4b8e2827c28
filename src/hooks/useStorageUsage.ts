import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { measureStorageUsage } from '../storageUsage';
import { useServices } from './useServices';

/** Measures the account's files each time the screen gains focus. */
export function useStorageUsage() {
  const { files, database } = useServices();
  return useQuery({
    queryKey: ['storageUsage'],
    queryFn: () => measureStorageUsage({ files, database }),
    enabled: useIsFocused(),
  });
}
