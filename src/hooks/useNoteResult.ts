import type { Note } from '@cuemark/domain';
import { useEffect, useState } from 'react';
import { type NoteResults, RESULT_VERSIONS } from '../processing';
import { runInBackground } from '../utils/logError';
import { useIsOnline } from './useIsOnline';
import { useLocalRow } from './useRecords';
import { useServices } from './useServices';

export interface NoteResultState {
  isLoading: boolean;
  /** The result exists on the server, but this device is offline and has no copy. */
  isUnavailable: boolean;
}

/** Reads one of a note's result files. The previous version stays visible while a newer one downloads. */
export function useNoteResult<Value>(
  { id, orgId, transcriptVersion, outputsVersion }: Note,
  versionField: 'transcriptVersion' | 'outputsVersion',
  readResult: (noteResults: NoteResults, noteId: string) => Promise<Value | null>,
): NoteResultState & { value: Value | null } {
  const { noteResults } = useServices();
  const isOnline = useIsOnline();
  const localVersion = useLocalRow(RESULT_VERSIONS, id)?.[versionField] ?? 0;
  const remoteVersion = { transcriptVersion, outputsVersion }[versionField];
  const [result, setResult] = useState<{ noteId: string; value: Value | null }>();

  const shouldFetch = isOnline && remoteVersion > localVersion;
  useEffect(() => {
    if (shouldFetch)
      runInBackground(
        'Result download',
        noteResults.fetchResults({ id, orgId, transcriptVersion, outputsVersion }),
      );
  }, [shouldFetch, noteResults, id, orgId, transcriptVersion, outputsVersion]);

  useEffect(() => {
    if (localVersion === 0) return;
    let isCurrent = true;
    runInBackground(
      'Result read',
      readResult(noteResults, id).then((value) => {
        if (isCurrent) setResult({ noteId: id, value });
      }),
    );
    return () => {
      isCurrent = false;
    };
  }, [noteResults, id, localVersion, readResult]);

  const value = result?.noteId === id ? result.value : null;
  const isMissing = value === null && remoteVersion > 0;
  const isUnavailable = isMissing && localVersion === 0 && !isOnline;
  return { value, isLoading: isMissing && !isUnavailable, isUnavailable };
}
