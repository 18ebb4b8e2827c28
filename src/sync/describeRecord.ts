import { type CollectionName, getNoteTitle, type Note, type SyncRecord } from '@cuemark/domain';

const RECORD_LABELS: Partial<Record<CollectionName, string>> = {
  profiles: 'Profile',
  notes: 'Note',
  attachments: 'Attachment',
  todos: 'To-do',
  corrections: 'Transcript correction',
  clients: 'Client',
  followUps: 'Follow-up',
  suggestionDecisions: 'Suggestion',
  products: 'Product',
  fieldDefs: 'Custom field',
  skills: 'Skill',
};
const TITLE_FIELDS = ['name', 'fileName', 'label', 'text', 'summary', 'quote'];

export function getRecordLabel(collection: CollectionName): string {
  return RECORD_LABELS[collection] ?? 'Item';
}

export function getRecordTitle(collection: CollectionName, record: SyncRecord): string {
  if (collection === 'notes') return getNoteTitle(record as Note);
  const title = TITLE_FIELDS.map((field) => record[field]).find(Boolean);
  return typeof title === 'string' ? title : getRecordLabel(collection);
}
