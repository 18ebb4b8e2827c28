import { defineErrors, getNoteTitle, type Note, type ResolvedNote } from '@cuemark/domain';
import type { DocumentSharing, FileType } from '../documents';
import type { NoteResultReader } from '../notes';
import type { LocalDatabase } from '../storage';
import type { FileStore } from '../types';
import { type ClipRange, formatClipRange } from './clipRange';
import { formatNoteMarkdown } from './noteMarkdown';
import { readNoteDocument } from './readNoteDocument';
import { formatTranscriptSrt, formatTranscriptVtt } from './subtitleFormats';

const MARKDOWN_TYPE = { extension: 'md', mime: 'text/markdown' };
const SUBTITLE_FORMATS = {
  srt: { mime: 'application/x-subrip', formatTranscript: formatTranscriptSrt },
  vtt: { mime: 'text/vtt', formatTranscript: formatTranscriptVtt },
};

const createExportError = defineErrors({
  clip_unsupported:
    "A clip can't be cut from this audio format yet. Process the recording with AI, then try again.",
});

interface NoteSharingDependencies {
  database: LocalDatabase;
  files: FileStore;
  documentSharing: DocumentSharing;
  noteResults: NoteResultReader;
  /** Downloads the audio when it is not on this device. */
  getAudioPath(noteId: string): Promise<string>;
  /** Null when the server does not have the audio. */
  getPlayableCopyPath(noteId: string): Promise<string | null>;
}

export type NoteSharing = ReturnType<typeof createNoteSharing>;

export function createNoteSharing({
  database,
  files,
  documentSharing,
  noteResults,
  getAudioPath,
  getPlayableCopyPath,
}: NoteSharingDependencies) {
  async function createClip(note: Note, range: ClipRange) {
    // The demuxers are evaluated on first use, not at start-up.
    const { cutClip } = await import('./cutClip');
    for (const getPath of [getAudioPath, getPlayableCopyPath]) {
      const path = await getPath(note.id);
      const clip = path && (await cutClip(files, path, range));
      if (clip) return clip;
    }
    throw createExportError('clip_unsupported', `mime ${note.audio?.mime} has no demuxer`);
  }

  return {
    async shareMarkdown(note: Note) {
      const content = formatNoteMarkdown(await readNoteDocument(database, noteResults, note));
      await documentSharing.shareContent(getNoteTitle(note), MARKDOWN_TYPE, content);
    },
    async shareSubtitles(
      { note, segments }: Pick<ResolvedNote, 'note' | 'segments'>,
      extension: keyof typeof SUBTITLE_FORMATS,
    ) {
      const { mime, formatTranscript } = SUBTITLE_FORMATS[extension];
      await documentSharing.shareContent(getNoteTitle(note), { extension, mime }, formatTranscript(segments));
    },
    async shareAudio(note: Note, audio: FileType) {
      await documentSharing.shareFile(getNoteTitle(note), audio, await getAudioPath(note.id));
    },
    async shareClip(note: Note, range: ClipRange) {
      const clip = await createClip(note, range);
      const rangeLabel = Object.values(formatClipRange(range)).join('–').replace(/:/g, '.');
      await documentSharing.shareContent(`${getNoteTitle(note)} (${rangeLabel})`, clip, clip.content);
    },
  };
}
