import { getNoteTitle, type Note } from '@cuemark/domain';
import type { RecordFile } from '../media';
import type { LocalDatabase } from '../storage';

/** Something that an export or an import left out, in the user's words. */
export interface Omission {
  title: string;
  reason: string;
}

export function describeFile(database: LocalDatabase, { record, note }: RecordFile): string {
  if ('audio' in record) return `Recording of “${getNoteTitle(record)}”`;
  const parentTitle = note
    ? getNoteTitle(note)
    : database.getTable('products').get(record.productId ?? '')?.name;
  return parentTitle ? `${record.fileName} of “${parentTitle}”` : 'Business card photo';
}

export function describeResults(note: Note): string {
  return `Transcript and AI notes of “${getNoteTitle(note)}”`;
}
