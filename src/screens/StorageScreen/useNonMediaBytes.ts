import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { measureNonMediaBytes } from '../../storageUsage';
import { logError } from '../../utils/logError';

type NonMediaBytes = number | 'loading' | 'failed';

/** Measures each time the screen gains focus, and stops when it loses focus. */
export function useNonMediaBytes(): NonMediaBytes {
  const { files } = useServices();
  const [result, setResult] = useState<NonMediaBytes>('loading');

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      measureNonMediaBytes(files, controller.signal).then(
        (sizeBytes) => sizeBytes !== null && setResult(sizeBytes),
        (error: unknown) => {
          logError('Measuring non-media files', error);
          setResult('failed');
        },
      );
      return () => controller.abort();
    }, [files]),
  );
  return result;
}
