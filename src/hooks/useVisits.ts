import type { Note } from '@cuemark/domain';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { RESULT_VERSIONS } from '../storage';
import { getObjectId } from '../utils/getObjectId';
import { readVisit, type Visit } from '../visits';
import { useDatabaseReader } from './useDatabaseReader';
import { useServices } from './useServices';

const combineResults = (results: UseQueryResult<Visit>[]) => ({
  visits: results.flatMap(({ data }) => data ?? []),
  isLoading: results.some(({ isLoading }) => isLoading),
});

/** What was said in those of `notes` whose transcript is on this device, in their order. */
export function useVisits(notes: readonly Note[]) {
  const { database, noteResults } = useServices();
  const reader = useDatabaseReader();
  return useQueries({
    queries: notes.flatMap((note) => {
      const version = reader.getLocalTable(RESULT_VERSIONS).get(note.id)?.transcriptVersion;
      if (!version) return [];
      const corrections = reader.getTable('corrections').findBy('noteId', note.id);
      return {
        queryKey: ['visit', note.id, version, getObjectId(corrections), note.speakerNames],
        queryFn: () => readVisit(database, noteResults, note),
        staleTime: Infinity,
      };
    }),
    combine: combineResults,
  });
}
