import { type Client, type ClientFormValues, toCalendarDate } from '@cuemark/domain';
import { updateClient } from '../clients';
import { stageEditAsComment } from '../sync';
import type { Workspace } from '../workspaces';
import { useServices } from './useServices';

/** Returns a function that saves a form's values. The edit of a client that has changed hands becomes a comment. */
export function useClientUpdate({ timeZone }: Workspace) {
  const { database, dependencies } = useServices();
  return (client: Client, values: Partial<ClientFormValues>) => {
    const now = dependencies.clock.now();
    return updateClient(database, client, values, toCalendarDate(now, timeZone), (transaction, record) =>
      stageEditAsComment(database, transaction, { base: client, record: { ...record, updatedAt: now } }),
    );
  };
}
