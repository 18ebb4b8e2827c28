import { addCalendarDays } from '@cuemark/domain';
import { useDeferredValue, useMemo } from 'react';
import { type AgendaSection, getAgenda, groupAgenda } from '../clients';
import { useClock } from './useClock';
import { useRecords } from './useRecords';
import { useRiskContext } from './useRiskContext';
import { useWorkspaceById } from './useWorkspace';

/** The user's open items of every workspace, by the device's day. `isDueOnly` leaves Overdue and Today. */
export function useAgenda({ isDueOnly = false } = {}): AgendaSection[] {
  const { timeZone } = useClock();
  const workspace = useWorkspaceById(null);
  const { userId } = workspace;
  const { now, today } = useRiskContext(workspace);
  const clients = useDeferredValue(useRecords('clients'));
  const notes = useDeferredValue(useRecords('notes'));
  const todos = useDeferredValue(useRecords('todos'));
  const tasks = useDeferredValue(useRecords('tasks'));
  return useMemo(() => {
    // A time that was set in another time zone can fall on an earlier day here.
    const lastDate = isDueOnly ? addCalendarDays(today, 2) : undefined;
    const sections = groupAgenda(
      getAgenda({ userId, clients, notes, todos, tasks }, lastDate),
      timeZone,
      now,
    );
    return sections.filter(({ title }) => !isDueOnly || title === 'Overdue' || title === 'Today');
  }, [userId, clients, notes, todos, tasks, timeZone, now, today, isDueOnly]);
}
