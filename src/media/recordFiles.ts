import type { Attachment, MediaTarget, Note } from '@cuemark/domain';
import { type DatabaseReader, getMediaPath, type LocalDatabase } from '../storage';

/** A note's audio or an attachment's file. */
export interface RecordFile {
  target: MediaTarget;
  record: Note | Attachment;
  /** The note that has the audio or the attachment. */
  note: Note | undefined;
  localPath: string;
  extension: string;
  sizeBytes: number;
}

export function toRecordFiles(
  database: DatabaseReader,
  records: readonly (Note | Attachment)[],
): RecordFile[] {
  return records.flatMap((record) => {
    const isNote = 'audio' in record;
    const file = isNote ? record.audio : record;
    if (!file) return [];
    return {
      target: { collection: isNote ? 'notes' : 'attachments', recordId: record.id },
      record,
      note: isNote ? record : database.getTable('notes').get(record.noteId ?? ''),
      localPath: getMediaPath(record.id, file),
      extension: file.extension,
      sizeBytes: file.sizeBytes,
    };
  });
}

export function listNoteFiles(database: LocalDatabase, note: Note): RecordFile[] {
  return toRecordFiles(database, [note, ...database.getTable('attachments').findBy('noteId', note.id)]);
}

export function listOwnFiles(database: LocalDatabase): RecordFile[] {
  return toRecordFiles(database, [
    ...database.getTable('notes').findBy('ownerId', database.ownerId),
    ...database.getTable('attachments').findBy('ownerId', database.ownerId),
  ]);
}

/** The user's own files that the server lacks, newest first, apart from those in Trash or of a running recording. */
export function listUnsentFiles(database: LocalDatabase): RecordFile[] {
  const records = [
    ...database
      .getTable('notes')
      .findBy('remoteUrl', null)
      .filter(({ audio }) => audio),
    ...database.getTable('attachments').findBy('remoteUrl', null),
  ].filter(({ ownerId }) => ownerId === database.ownerId);
  return toRecordFiles(database, records)
    .filter(({ note }) => !note || (note.deletedAt === null && note.status !== 'recording'))
    .sort((left, right) => right.record.createdAt - left.record.createdAt);
}

/** A `required` file uploads even without backup: a team needs it, or its note was processed with AI. */
export function getUploadPolicy({ record, note }: RecordFile): 'required' | 'backup' | 'excluded' {
  if (record.orgId !== null) return 'required';
  if (note?.isExcludedFromBackup) return 'excluded';
  return note?.remoteUrl && note.status !== 'local' ? 'required' : 'backup';
}
