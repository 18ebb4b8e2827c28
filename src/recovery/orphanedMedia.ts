import { createId, createNote, idSchema, type Note } from '@cuemark/domain';
import { createAttachment } from '../importing/addAttachments';
import { FILE_FORMATS, type FileFormat, splitFileName } from '../importing/fileFormats';
import { measureStoredAudio } from '../importing/measureStoredAudio';
import {
  DAMAGE_REPORTS,
  getQueueEntryId,
  getTeammateMarkerPath,
  isRecordLost,
  type LocalDatabase,
  type LocalTableDefinition,
  MEDIA_DIRECTORY,
  quarantineFile,
  SYNC_QUEUE,
  type WriteTransaction,
} from '../storage';
import type { Clock, FileStore } from '../types';

/** Notes that recovery created, until the user has reviewed them. */
export const RECOVERED_NOTES: LocalTableDefinition<{ id: string }> = { name: 'recoveredNotes' };

const RECORDING_TITLE = 'Recovered recording';
const FILES_TITLE = 'Recovered files';

interface RecoveryContext {
  database: LocalDatabase;
  files: FileStore;
  clock: Clock;
}

interface OrphanedFile {
  recordId: string;
  path: string;
  format: FileFormat;
  sizeBytes: number;
}

function createRecoveredNote(
  { database, clock }: RecoveryContext,
  transaction: WriteTransaction,
  fields: Partial<Note>,
): void {
  const note = createNote({
    ownerId: database.ownerId,
    scenario: 'imported',
    source: 'import',
    createdAt: clock.now(),
    timeZone: clock.getTimeZone(),
    ...fields,
  });
  transaction.create('notes', note);
  transaction.setLocal(RECOVERED_NOTES, { id: note.id });
}

async function adoptAudio(
  context: RecoveryContext,
  { recordId: id, path, sizeBytes }: OrphanedFile,
): Promise<void> {
  const { database, files, clock } = context;
  const fields = await measureStoredAudio({ files, path, sizeBytes });
  if (!fields) return quarantineFile(files, path);
  const createdAt = ((await files.getModifiedAt(path)) ?? clock.now()) - fields.durationMs;
  await database.runTransaction((transaction) => {
    if (isRecordLost(database, id))
      createRecoveredNote(context, transaction, {
        ...fields,
        id,
        title: RECORDING_TITLE,
        createdAt: Math.max(0, createdAt),
      });
  });
}

function adoptAttachments(
  context: RecoveryContext,
  transaction: WriteTransaction,
  orphans: readonly OrphanedFile[],
): void {
  const { database, clock } = context;
  const lostFiles = orphans.filter(({ recordId }) => isRecordLost(database, recordId));
  if (lostFiles.length === 0) return;
  const parent = { noteId: createId(), scope: { userId: database.ownerId, orgId: null } };
  createRecoveredNote(context, transaction, { id: parent.noteId, title: FILES_TITLE });
  for (const [index, { recordId, format, sizeBytes }] of lostFiles.entries()) {
    const { kind, ...file } = format;
    const media = {
      recordId,
      kind,
      file: { ...file, sizeBytes },
      fileName: `File ${index + 1}`,
      durationMs: 0,
    };
    transaction.create('attachments', createAttachment(media, parent, clock.now()));
  }
}

/** Without their note, its attachments could not be opened. */
function restoreParentNotes(context: RecoveryContext, transaction: WriteTransaction): void {
  const { database } = context;
  const noteIds = new Set(
    database
      .getTable('attachments')
      .findBy('orgId', null)
      .map(({ noteId }) => noteId),
  );
  for (const id of noteIds) {
    if (!id || !isRecordLost(database, id)) continue;
    const isRemovalQueued = database.getLocalTable(SYNC_QUEUE).get(getQueueEntryId('notes', id));
    if (!isRemovalQueued) createRecoveredNote(context, transaction, { id, title: FILES_TITLE });
  }
}

/** Media files whose record is neither present nor known to be removed. Call it before any import starts. */
export async function findOrphanedMedia({ database, files }: RecoveryContext): Promise<OrphanedFile[]> {
  return (await files.listDirectory(MEDIA_DIRECTORY)).flatMap(({ name, sizeBytes }) => {
    const { baseName: recordId, extension } = splitFileName(name);
    const format = FILE_FORMATS.get(extension);
    const isOrphaned = format && isRecordLost(database, recordId) && idSchema.safeParse(recordId).success;
    return isOrphaned ? { recordId, path: `${MEDIA_DIRECTORY}/${name}`, format, sizeBytes } : [];
  });
}

/** Gives each recording among `orphans` a private note, and the other files one together. Removes a teammate's. */
export async function adoptOrphanedMedia(
  context: RecoveryContext,
  orphans: readonly OrphanedFile[],
): Promise<void> {
  const { database, files } = context;
  const attachmentFiles: OrphanedFile[] = [];
  for (const orphan of orphans) {
    // A download can have restored or removed the record since.
    if (!isRecordLost(database, orphan.recordId) || (await files.getSize(orphan.path)) === null) continue;
    const markerPath = getTeammateMarkerPath(orphan.recordId);
    if ((await files.getSize(markerPath)) !== null) {
      for (const path of [orphan.path, markerPath]) await files.removePath(path);
    } else if (orphan.format.kind === 'audio') await adoptAudio(context, orphan);
    else attachmentFiles.push(orphan);
  }
  const isDamaged = database.getLocalTable(DAMAGE_REPORTS).getAll().length > 0;
  if (attachmentFiles.length === 0 && !isDamaged) return;
  await database.runTransaction((transaction) => {
    adoptAttachments(context, transaction, attachmentFiles);
    if (isDamaged) restoreParentNotes(context, transaction);
  });
}
