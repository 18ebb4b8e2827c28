import type { Attachment, Note } from '../notes';
import type { AssistantSelection } from './assistantMessage';

interface ReadableRecords<NoteRecord, AttachmentRecord> {
  userId: string;
  /** Of every workspace. */
  notes: readonly NoteRecord[];
  attachments: readonly AttachmentRecord[];
  /** Of the selection's workspace. */
  clients: readonly { id: string }[];
  products: readonly { id: string }[];
}

export function includesProducts({ scope, focus }: AssistantSelection): boolean {
  return focus === null && (scope === 'products' || scope === 'organization');
}

export function includesClients({ scope, focus }: AssistantSelection): boolean {
  return focus ? focus.kind === 'client' : scope === 'clients' || scope === 'organization';
}

/** The notes and attachments that a question searches. */
export function selectDocuments<NoteRecord extends Note, AttachmentRecord extends Attachment>(
  selection: AssistantSelection,
  records: ReadableRecords<NoteRecord, AttachmentRecord>,
): { notes: NoteRecord[]; attachments: AttachmentRecord[] } {
  const { scope, orgId, focus } = selection;
  const clientIds = new Set<string | null>(records.clients.map(({ id }) => id));
  const productIds = new Set<string | null>(
    includesProducts(selection) ? records.products.map(({ id }) => id) : [],
  );

  function isSelected(note: Note): boolean {
    if (note.deletedAt !== null || (scope === 'organization' && note.orgId !== orgId)) return false;
    if (focus) return focus.id === (focus.kind === 'note' ? note.id : note.clientId);
    if (scope === 'notes') return note.ownerId === records.userId;
    return scope === 'organization' || (scope === 'clients' && clientIds.has(note.clientId));
  }

  const notes = records.notes.filter(isSelected);
  const orgIdByNoteId = new Map(notes.map((note) => [note.id, note.orgId]));
  const attachments = records.attachments.filter((attachment) =>
    attachment.noteId === null
      ? attachment.orgId === orgId && productIds.has(attachment.productId)
      : attachment.orgId === orgIdByNoteId.get(attachment.noteId),
  );
  return { notes, attachments };
}
