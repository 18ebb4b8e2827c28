import {
  type CollectionName,
  getNoteTitle,
  type Note,
  type OwnerWrittenName,
  type SyncRecord,
} from '@cuemark/domain';
import type { DatabaseReader, QueueEntry } from '../storage';
import { truncateText } from '../utils/truncateText';

const MAX_TITLE_LENGTH = 60;
const RECORD_LABELS: Partial<Record<CollectionName, string>> & Record<OwnerWrittenName, string> = {
  profiles: 'Profile',
  notes: 'Note',
  attachments: 'Attachment',
  todos: 'To-do',
  tasks: 'Agenda item',
  corrections: 'Transcript correction',
  outputEdits: 'Line of AI notes',
  clients: 'Client',
  followUps: 'Follow-up',
  clientComments: 'Comment',
  noteComments: 'Comment',
  unreadComments: 'Unread mark',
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
  const title =
    collection === 'notes'
      ? getNoteTitle(record as Note)
      : TITLE_FIELDS.map((field) => record[field]).find(Boolean);
  if (typeof title !== 'string') return getRecordLabel(collection);
  return title.length > MAX_TITLE_LENGTH ? `${truncateText(title, MAX_TITLE_LENGTH)}…` : title;
}

/** The whole text of a record that consists of one, such as a follow-up or a comment. */
export function getTypedText({ text, summary }: SyncRecord): string | undefined {
  return [text, summary].find((value) => typeof value === 'string');
}

/** A queued change in the user's words. */
export function describeChange(database: DatabaseReader, { collection, recordId, base, sent }: QueueEntry) {
  const record: SyncRecord | undefined = database.getTable(collection).get(recordId);
  const knownRecord = record ?? base ?? sent?.record;
  const action = record ? (base ? 'edited' : 'added') : 'deleted';
  return {
    title: knownRecord ? getRecordTitle(collection, knownRecord) : getRecordLabel(collection),
    text: record && getTypedText(record),
    summary:
      record?.status === 'recording'
        ? 'Syncs when the recording stops'
        : `${getRecordLabel(collection)} ${action}`,
  };
}
