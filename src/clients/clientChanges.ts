import {
  type CalendarDate,
  type Client,
  type ClientFormValues,
  createClient,
  createId,
  deriveDealFields,
  isBudgetOrdered,
  mergeFieldValues,
} from '@cuemark/domain';
import { stageNoteClient } from '../notes/noteChanges';
import type { LocalDatabase, WriteTransaction } from '../storage';
import { getChangedValues } from '../utils/getChangedValues';
import type { Workspace } from '../workspaces';

/** Returns the client's id. `noteId` links that note in the same write. */
export async function addClient(
  database: LocalDatabase,
  workspace: Workspace,
  values: ClientFormValues,
  now: number,
  noteId?: string,
): Promise<string> {
  const client = createClient(createId(), workspace, values, now);
  await database.runTransaction((transaction) => {
    transaction.create('clients', client);
    if (noteId && database.getTable('notes').get(noteId)) {
      stageNoteClient(transaction, database, noteId, client.id);
    }
  });
  return client.id;
}

/**
 * `initialClient` is the record as it was when the form opened. `stageLateEdit` receives the edited record of an
 * organisation's client that has left the device since.
 */
export function updateClient(
  database: LocalDatabase,
  initialClient: Client,
  { customFields = {}, ...values }: Partial<ClientFormValues>,
  today: CalendarDate,
  stageLateEdit?: (transaction: WriteTransaction, editedClient: Client) => void,
): Promise<void> {
  return database.runTransaction((transaction) => {
    const storedClient = database.getTable('clients').get(initialClient.id) ?? initialClient;
    const changes = getChangedValues(initialClient, values);
    const { budgetMin, budgetMax, status, stageId } = { ...initialClient, ...values };
    if ('status' in changes || 'stageId' in changes) Object.assign(changes, { status, stageId });
    const fields = {
      ...changes,
      ...deriveDealFields(storedClient, { ...storedClient, ...changes }, today),
      // Sync can have changed the other bound while the form was open.
      ...(!isBudgetOrdered({ ...storedClient, ...changes }) && { budgetMin, budgetMax }),
      customFields: mergeFieldValues(
        storedClient.customFields,
        getChangedValues(initialClient.customFields, customFields),
      ),
    };
    if (stageLateEdit && initialClient.orgId !== null && !database.getTable('clients').get(initialClient.id))
      stageLateEdit(transaction, { ...initialClient, ...fields });
    else transaction.update('clients', initialClient.id, fields);
  });
}

/** Notes are unlinked and kept. The server archives and removes an organisation's follow-ups and links. */
export function deleteClient(database: LocalDatabase, clientId: string): Promise<void> {
  return database.runTransaction((transaction) => {
    const orgId = database.getTable('clients').get(clientId)?.orgId;
    for (const note of database.getTable('notes').findBy('clientId', clientId)) {
      if (note.ownerId === database.ownerId && (orgId === null || note.orgId !== orgId))
        transaction.update('notes', note.id, { clientId: null });
    }
    for (const name of ['followUps', 'suggestionDecisions'] as const) {
      for (const record of database.getTable(name).findBy('clientId', clientId)) {
        if (record.orgId === null) transaction.remove(name, record.id);
      }
    }
    transaction.remove('clients', clientId);
  });
}
