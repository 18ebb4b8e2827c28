import { addCalendarDays, toCalendarDate } from '@cuemark/domain';
import { useMemo } from 'react';
import { type AgendaSection, getAgenda, groupAgenda } from '../clients';
import { useClock } from './useClock';
import { useRecords } from './useRecords';
import { useServices } from './useServices';

/** The user's open items of every workspace, by the device's day. `isDueOnly` leaves Overdue and Today. */
export function useAgenda({ isDueOnly = false } = {}): AgendaSection[] {
  const { now, timeZone } = useClock();
  const userId = useServices().database.ownerId;
  const clients = useRecords('clients');
  const notes = useRecords('notes');
  const todos = useRecords('todos');
  const tasks = useRecords('tasks');
  // A time that was set in another time zone can fall on an earlier day here.
  const lastDate = isDueOnly ? addCalendarDays(toCalendarDate(now, timeZone), 2) : undefined;
  return useMemo(
    () =>
      groupAgenda(getAgenda({ userId, clients, notes, todos, tasks }, lastDate), timeZone, now).filter(
        ({ title }) => !isDueOnly || title === 'Overdue' || title === 'Today',
      ),
    [userId, clients, notes, todos, tasks, lastDate, timeZone, now, isDueOnly],
  );
}
