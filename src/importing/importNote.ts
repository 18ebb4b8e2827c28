import {
  createNote,
  MAX_NAME_LENGTH,
  MAX_NOTE_BODY_LENGTH,
  type Note,
  type TranscriptSegment,
} from '@cuemark/domain';
import { type NoteResults, storeRestoredResults } from '../processing';
import { getMediaPath, NEW_RECORDINGS } from '../storage';
import type { FileStore, PickedFile } from '../types';
import { decodeText } from '../utils/decodeText';
import { truncateText } from '../utils/truncateText';
import { createAttachment } from './addAttachments';
import { splitFileName } from './fileFormats';
import { createImportError } from './importErrors';
import { isSubtitleText, parseSubtitles } from './parseSubtitles';
import { type ImportContext, type StoredMedia, storePickedFile } from './storePickedFile';

const MAX_DECODED_SIZE_BYTES = 2 * 1024 * 1024;

export type NoteImportContext = ImportContext & { noteResults: NoteResults };

/** Subtitles become the transcript. Prose that fits becomes the body, so it can be read, edited and searched. */
async function readContent(
  files: FileStore,
  { recordId, kind, file }: StoredMedia,
): Promise<{ body?: string; segments?: TranscriptSegment[] }> {
  const hasSubtitleName = file.extension === 'srt' || file.extension === 'vtt';
  if (kind !== 'text' || file.sizeBytes > MAX_DECODED_SIZE_BYTES) {
    if (!hasSubtitleName) return {};
    throw createImportError(
      'import_subtitles_too_long',
      `sizeBytes ${file.sizeBytes} exceeds ${MAX_DECODED_SIZE_BYTES}`,
    );
  }
  const text = decodeText(await files.readBytes(getMediaPath(recordId, file))).replace(/\r\n?/g, '\n');
  if (hasSubtitleName || isSubtitleText(text)) return { segments: parseSubtitles(text) };
  return file.extension === 'csv' || text.length > MAX_NOTE_BODY_LENGTH ? {} : { body: text };
}

/** Creates a private note that has `pickedFile` as its audio or as its attachment. */
export async function importNote(
  { files, database, noteResults, dependencies: { clock } }: NoteImportContext,
  pickedFile: PickedFile,
): Promise<Note> {
  const { note, segments } = await storePickedFile(files, pickedFile, async (media) => {
    const { body = '', segments = [] } = await readContent(files, media);
    const note = createNote({
      ownerId: database.ownerId,
      title: truncateText(splitFileName(media.fileName).baseName.trim(), MAX_NAME_LENGTH),
      body,
      scenario: 'imported',
      source: 'import',
      createdAt: clock.now(),
      timeZone: clock.getTimeZone(),
      durationMs: segments.reduce((maxMs, { endMs }) => Math.max(maxMs, endMs), media.durationMs),
      ...(media.kind === 'audio' && { id: media.recordId, audio: { ...media.file, chunkCount: 1 } }),
    });
    await database.runTransaction((transaction) => {
      transaction.create('notes', note);
      if (note.audio) return transaction.setLocal(NEW_RECORDINGS, { id: note.id });
      const parent = { noteId: note.id, scope: { userId: note.ownerId, orgId: null } };
      transaction.create('attachments', createAttachment(media, parent, note.createdAt));
    });
    return { note, segments };
  });
  if (segments.length > 0)
    await storeRestoredResults(noteResults, { noteId: note.id, suggestedTitle: null, segments, outputs: [] });
  return note;
}
