import { createNote, MAX_NAME_LENGTH, MAX_NOTE_BODY_LENGTH, type Note } from '@cuemark/domain';
import { getMediaPath } from '../storage';
import type { FileStore, PickedFile } from '../types';
import { truncateText } from '../utils/truncateText';
import { createAttachment } from './addAttachments';
import { splitFileName } from './fileFormats';
import { type ImportContext, type StoredMedia, storePickedFile } from './storePickedFile';

/** UTF-8 prose that fits also becomes the body, so it can be read, edited and searched in the app. */
async function readBody(files: FileStore, { recordId, kind, file }: StoredMedia): Promise<string> {
  if (kind !== 'text' || file.extension === 'csv' || file.sizeBytes > MAX_NOTE_BODY_LENGTH) return '';
  const text = new TextDecoder().decode(await files.readBytes(getMediaPath(recordId, file)));
  return text.includes('\ufffd') ? '' : text.replace(/\r\n?/g, '\n');
}

/** Creates a private note that has `pickedFile` as its audio or as its attachment. */
export function importNote(
  { files, database, dependencies: { clock } }: ImportContext,
  pickedFile: PickedFile,
): Promise<Note> {
  return storePickedFile(files, pickedFile, async (media) => {
    const note = createNote({
      ownerId: database.ownerId,
      title: truncateText(splitFileName(media.fileName).baseName.trim(), MAX_NAME_LENGTH),
      body: await readBody(files, media),
      scenario: 'imported',
      source: 'import',
      createdAt: clock.now(),
      timeZone: clock.getTimeZone(),
      ...(media.kind === 'audio' && {
        id: media.recordId,
        durationMs: media.durationMs,
        audio: { ...media.file, chunkCount: 1 },
      }),
    });
    await database.runTransaction((transaction) => {
      transaction.create('notes', note);
      if (note.audio) return;
      const parent = { noteId: note.id, scope: { userId: note.ownerId, orgId: null } };
      transaction.create('attachments', createAttachment(media, parent, note.createdAt));
    });
    return note;
  });
}
