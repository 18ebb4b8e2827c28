import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { measureStorageUsage, type StorageUsage } from '../storageUsage';
import { logError } from '../utils/logError';
import { useServices } from './useServices';

type StorageUsageResult = { status: 'loading' | 'failed' } | { status: 'ready'; usage: StorageUsage };

/** Measures the account's files each time the screen gains focus. */
export function useStorageUsage() {
  const { files, database } = useServices();
  const [result, setResult] = useState<StorageUsageResult>({ status: 'loading' });
  const latestRequestIdRef = useRef(0);

  const refreshUsage = useCallback(() => {
    const requestId = ++latestRequestIdRef.current;
    const applyResult = (nextResult: StorageUsageResult) => {
      if (requestId === latestRequestIdRef.current) setResult(nextResult);
    };
    measureStorageUsage({ files, database }).then(
      (usage) => applyResult({ status: 'ready', usage }),
      (error: unknown) => {
        logError('Storage measurement', error);
        applyResult({ status: 'failed' });
      },
    );
  }, [files, database]);

  useFocusEffect(refreshUsage);
  return { result, refreshUsage };
}
