import { defineErrors, getNoteTitle, type MediaFile, type Note } from '@cuemark/domain';
import { type NoteResultReader, readCorrectedTranscript } from '../notes';
import type { LocalDatabase } from '../storage';
import type { FileStore, Sharing } from '../types';
import { createFileName } from '../utils/createFileName';
import { formatNoteMarkdown } from './noteMarkdown';
import { readNoteDocument } from './readNoteDocument';
import { formatTranscriptSrt } from './transcriptSrt';

type FileType = Pick<MediaFile, 'extension' | 'mime'>;

const EXPORT_DIRECTORY = 'cache/sharedNotes';
const MARKDOWN_TYPE = { extension: 'md', mime: 'text/markdown' };
const SRT_TYPE = { extension: 'srt', mime: 'application/x-subrip' };

const createExportError = defineErrors({
  transcript_not_downloaded:
    "The transcript isn't on this device yet. Connect to the internet and try again.",
});

interface NoteSharingDependencies {
  database: LocalDatabase;
  files: FileStore;
  sharing: Sharing;
  noteResults: NoteResultReader;
  getAudioUri(noteId: string): Promise<string>;
}

export type NoteSharing = ReturnType<typeof createNoteSharing>;

export function createNoteSharing({
  database,
  files,
  sharing,
  noteResults,
  getAudioUri,
}: NoteSharingDependencies) {
  const shareUri = (note: Note, uri: string, { extension, mime }: FileType) =>
    sharing.shareFile({ uri, mime, fileName: createFileName(getNoteTitle(note), extension) });

  async function shareContent(note: Note, content: string, fileType: FileType) {
    const path = `${EXPORT_DIRECTORY}/${note.id}.${fileType.extension}`;
    await files.writeFile(path, content);
    await shareUri(note, await files.getUri(path), fileType);
  }

  return {
    async shareMarkdown(note: Note) {
      const noteDocument = await readNoteDocument(database, noteResults, note);
      await shareContent(note, formatNoteMarkdown(noteDocument), MARKDOWN_TYPE);
    },
    async shareSrt(note: Note) {
      const segments = await readCorrectedTranscript(database, noteResults, note);
      if (segments.length === 0)
        throw createExportError('transcript_not_downloaded', `note ${note.id} has no local transcript`);
      await shareContent(note, formatTranscriptSrt(segments), SRT_TYPE);
    },
    async shareAudio(note: Note, audio: FileType) {
      await shareUri(note, await getAudioUri(note.id), audio);
    },
    /** The receiving app can read a file after the share sheet closes, so this runs at the next launch. */
    removeSharedFiles: () => files.removePath(EXPORT_DIRECTORY),
  };
}
