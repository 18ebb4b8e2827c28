import type { Note } from '@cuemark/domain';
import { stageProductProgress } from '../clients';
import type { LocalDatabase } from '../storage';

/** A newly linked product counts as viewed by the note's client, unless that would reveal a private note. */
export function linkProducts(database: LocalDatabase, note: Note, productIds: string[]): Promise<void> {
  return database.runTransaction((transaction) => {
    transaction.update('notes', note.id, { productIds });
    const client = database.getTable('clients').get(note.clientId ?? '');
    const addedIds = productIds.filter((id) => !note.productIds.includes(id));
    if (client?.orgId === note.orgId)
      stageProductProgress(transaction, database, client.id, addedIds, 'viewed', note.createdAt);
  });
}
