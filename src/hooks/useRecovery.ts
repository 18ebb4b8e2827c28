import { useQuery } from '@tanstack/react-query';
import { listPossibleLosses, measureDamagedFiles, RECOVERED_NOTES, summarizeRecovery } from '../recovery';
import { DAMAGE_REPORTS } from '../storage';
import { useDatabaseReader } from './useDatabaseReader';
import { useLocalRows } from './useRecords';
import { useServices } from './useServices';

/** What recovery has done since the user last reviewed it. */
export function useRecovery() {
  const reports = useLocalRows(DAMAGE_REPORTS);
  const notes = useDatabaseReader().getTable('notes');
  const recoveredRows = useLocalRows(RECOVERED_NOTES);
  const recoveredNotes = recoveredRows
    .flatMap(({ id }) => notes.get(id) ?? [])
    .filter(({ deletedAt }) => deletedAt === null);
  return {
    summary: summarizeRecovery(reports, recoveredNotes.length),
    possibleLosses: listPossibleLosses(reports),
    recoveredNotes,
  };
}

export function useDamagedFiles() {
  const { files } = useServices();
  return useQuery({ queryKey: ['damagedFiles'], queryFn: () => measureDamagedFiles(files) });
}
