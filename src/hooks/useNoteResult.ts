import type { Note } from '@cuemark/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { NoteResults } from '../processing';
import { RESULT_VERSIONS } from '../storage';
import { runInBackground } from '../utils/logError';
import { keepRecordData } from '../utils/queryOptions';
import { useIsOnline } from './useIsOnline';
import { useLocalRow } from './useRecords';
import { useServices } from './useServices';

export interface NoteResultState {
  isLoading: boolean;
  /** The result exists on the server, but this device is offline and has no copy. */
  isUnavailable: boolean;
}

/** Reads one of a note's result files. The previous version stays visible while a newer one downloads. */
export function useNoteResult<Item>(
  { id, orgId, transcriptVersion, outputsVersion }: Note,
  versionField: 'transcriptVersion' | 'outputsVersion',
  readResult: (noteResults: NoteResults, noteId: string) => Promise<Item[] | null>,
): NoteResultState & { value: Item[] | null } {
  const { noteResults } = useServices();
  const isOnline = useIsOnline();
  const localVersion = useLocalRow(RESULT_VERSIONS, id)?.[versionField] ?? 0;
  const remoteVersion = { transcriptVersion, outputsVersion }[versionField];

  const shouldFetch = isOnline && remoteVersion > localVersion;
  useEffect(() => {
    if (shouldFetch)
      runInBackground(
        'Result download',
        noteResults.fetchResults({ id, orgId, transcriptVersion, outputsVersion }),
      );
  }, [shouldFetch, noteResults, id, orgId, transcriptVersion, outputsVersion]);

  const { data: value = null } = useQuery<Item[] | null>({
    queryKey: ['noteResult', id, versionField, localVersion],
    queryFn: () => readResult(noteResults, id),
    enabled: localVersion > 0,
    placeholderData: keepRecordData(id),
    // A version never changes, but an unreadable file reads as empty until it is downloaded again.
    staleTime: ({ state }) => (state.data?.length ? Infinity : 0),
  });
  const isMissing = value === null && remoteVersion > 0;
  const isUnavailable = isMissing && localVersion === 0 && !isOnline;
  return { value, isLoading: isMissing && !isUnavailable, isUnavailable };
}
