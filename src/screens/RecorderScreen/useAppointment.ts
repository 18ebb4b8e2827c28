import { MAX_NAME_LENGTH } from '@cuemark/domain';
import { completeItem, createTaskItem } from '../../clients';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import { truncateText } from '../../utils/truncateText';

/** What a recording takes from the appointment `taskId`. Undefined without one. */
export function useAppointment(taskId: string | undefined) {
  const { database, dependencies } = useServices();
  const task = useRecord('tasks', taskId);
  const client = useRecord('clients', task?.clientId);
  const workspace = useWorkspaceById(client?.orgId ?? null);
  return (
    task && {
      clientId: client?.id,
      noteFields: {
        title: truncateText(task.text, MAX_NAME_LENGTH),
        productIds: task.productId ? [task.productId] : [],
      },
      markDone: () =>
        completeItem(database, workspace, createTaskItem(task, undefined, client), dependencies.clock.now()),
    }
  );
}
