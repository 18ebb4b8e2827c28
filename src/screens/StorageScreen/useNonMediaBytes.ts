import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../hooks/useServices';
import { measureNonMediaBytes } from '../../storageUsage';

/** Measures each time the screen gains focus, and stops when it loses focus. */
export function useNonMediaBytes(): number | 'loading' | 'failed' {
  const { files } = useServices();
  const { data: sizeBytes, isError } = useQuery({
    queryKey: ['nonMediaBytes'],
    queryFn: ({ signal }) => measureNonMediaBytes(files, signal),
    subscribed: useIsFocused(),
  });
  return sizeBytes ?? (isError ? 'failed' : 'loading');
}
