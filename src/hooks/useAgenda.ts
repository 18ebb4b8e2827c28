import { useDeferredValue, useMemo } from 'react';
import { type AgendaSection, getAgenda, groupAgenda } from '../clients';
import { useRecords } from './useRecords';
import { useRiskContext } from './useRiskContext';
import { useServices } from './useServices';
import { useWorkspaceById } from './useWorkspace';

/** The user's open items of every workspace, by the device's day. */
export function useAgenda(): AgendaSection[] {
  const timeZone = useServices().dependencies.clock.getTimeZone();
  const workspace = useWorkspaceById(null);
  const { userId } = workspace;
  const { now } = useRiskContext(workspace);
  const clients = useDeferredValue(useRecords('clients'));
  const notes = useDeferredValue(useRecords('notes'));
  const todos = useDeferredValue(useRecords('todos'));
  const tasks = useDeferredValue(useRecords('tasks'));
  return useMemo(
    () => groupAgenda(getAgenda({ userId, clients, notes, todos, tasks }), timeZone, now),
    [userId, clients, notes, todos, tasks, timeZone, now],
  );
}
