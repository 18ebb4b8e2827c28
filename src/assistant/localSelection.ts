import { type AssistantSelection, type Attachment, parseSourceId, selectDocuments } from '@cuemark/domain';
import type { DatabaseReader, LocalDatabase } from '../storage';

/** The sources of answers that a device holds for as long as its user can read them. */
const REPLICATED_SOURCE_COLLECTIONS = ['notes', 'attachments', 'clients', 'products'] as const;

/** The attachments that the server would search for `selection`. */
export function getSelectedAttachments(database: LocalDatabase, selection: AssistantSelection): Attachment[] {
  return selectDocuments(selection, {
    userId: database.ownerId,
    notes: database.getTable('notes').getAll(),
    attachments: database.getTable('attachments').getAll(),
    clients: database.getTable('clients').findBy('orgId', selection.orgId),
    products: database.getTable('products').findBy('orgId', selection.orgId),
  }).attachments;
}

/** False while a source is in the Trash, or is deleted and the server's removal of the answer has not arrived. */
export function areSourcesAvailable(database: DatabaseReader, sourceIds: readonly string[]): boolean {
  return sourceIds.map(parseSourceId).every(({ collection, id }) => {
    const name = REPLICATED_SOURCE_COLLECTIONS.find((candidate) => candidate === collection);
    if (name === 'notes') return database.getTable(name).get(id)?.deletedAt === null;
    return name === undefined || database.getTable(name).get(id) !== undefined;
  });
}
