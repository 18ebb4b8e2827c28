import type { Client, Match } from '@cuemark/domain';
import { getAgenda, groupAgenda } from '../clients';
import { listLibraryNotes } from '../notes';
import { createBrief } from '../visits';
import { useClock } from './useClock';
import { useDatabaseReader } from './useDatabaseReader';
import { useRecordsBy } from './useRecords';
import { useVisits } from './useVisits';

/** Opinions come from this many of the latest transcripts. An older one is read only for its open promises. */
const MAX_VISIT_COUNT = 5;

export function useClientBrief(client: Client, matches: readonly Match[]) {
  const database = useDatabaseReader();
  const { now, timeZone } = useClock();
  const notes = listLibraryNotes(useRecordsBy('notes', 'clientId', client.id), client.orgId);
  const tasks = useRecordsBy('tasks', 'clientId', client.id);
  const hasOpenTodo = (noteId: string) =>
    database
      .getTable('todos')
      .findBy('noteId', noteId)
      .some(({ done }) => !done);
  const { visits, isLoading } = useVisits(
    notes
      .filter(({ transcriptVersion }) => transcriptVersion > 0)
      .filter(({ id }, index) => index < MAX_VISIT_COUNT || hasOpenTodo(id)),
  );
  // A manager also sees the next follow-up of a teammate's client.
  const agenda = getAgenda({ userId: client.ownerId, clients: [client], notes, todos: [], tasks });
  return {
    ...createBrief(database, { client, notes, visits, matches }),
    notes,
    nextSteps: groupAgenda(agenda, timeZone, now).flatMap(({ items }) => items),
    isLoading,
  };
}

export type ClientBrief = ReturnType<typeof useClientBrief>;
