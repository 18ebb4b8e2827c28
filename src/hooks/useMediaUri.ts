import type { MediaTarget } from '@cuemark/domain';
import { useCallback, useEffect, useState } from 'react';
import { useIsOnline } from './useIsOnline';
import { useRecord } from './useRecords';
import { useServices } from './useServices';

interface MediaUriResult {
  recordId: string;
  uri: string | null;
  error: unknown;
}

/** The URI of a record's file, downloaded on demand. Both `uri` and `error` are null while it loads. */
export function useMediaUri(target: MediaTarget | null) {
  const { mediaTransfers, files } = useServices();
  const { collection = 'attachments', recordId } = target ?? {};
  const remoteUrl = useRecord(collection, recordId)?.remoteUrl;
  const isOnline = useIsOnline();
  const [result, setResult] = useState<MediaUriResult | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!recordId) return;
    let isCurrent = true;
    mediaTransfers
      .ensureLocalFile({ collection, recordId })
      .then((localPath) => files.getUri(localPath))
      .then(
        (uri) => isCurrent && setResult({ recordId, uri, error: null }),
        (error: unknown) => isCurrent && setResult({ recordId, uri: null, error }),
      );
    return () => {
      isCurrent = false;
    };
  }, [mediaTransfers, files, collection, recordId, remoteUrl, isOnline, attemptCount]);

  const retry = useCallback(() => {
    setResult(null);
    setAttemptCount((count) => count + 1);
  }, []);
  const { uri = null, error = null } = result?.recordId === recordId ? (result ?? {}) : {};
  return { uri, error, retry };
}
