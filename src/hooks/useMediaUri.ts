import type { MediaTarget } from '@cuemark/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { keepRecordData } from '../utils/queryOptions';
import { useRecord } from './useRecords';
import { useServices } from './useServices';

/** The URI of a record's file, downloaded on demand. Both `uri` and `error` are null while it loads. */
export function useMediaUri(target: MediaTarget | null) {
  const { mediaTransfers, files } = useServices();
  const { collection = 'attachments', recordId } = target ?? {};
  const remoteUrl = useRecord(collection, recordId)?.remoteUrl;
  const {
    data: uri = null,
    error,
    refetch,
  } = useQuery<string>({
    queryKey: ['mediaUri', recordId, collection, remoteUrl],
    queryFn: target ? async () => files.getUri(await mediaTransfers.ensureLocalFile(target)) : skipToken,
    // An upload sets `remoteUrl` while the file is on screen.
    placeholderData: keepRecordData(recordId),
    staleTime: Infinity,
    refetchOnReconnect: true,
  });
  return { uri, error, retry: () => void refetch() };
}
