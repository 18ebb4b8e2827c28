import { type Note, sumBy } from '@cuemark/domain';
import { type LocalDatabase, NEW_RECORDINGS } from '../storage';
import { assembleAudio, type AssembledAudio, verifyAssembledAudio } from './assembleAudio';
import { ChunkWriter } from './ChunkWriter';
import {
  getDraftDirectory,
  listChunks,
  RECORDING_DRAFTS,
  type RecordingDraft,
  type RecordingStorage,
} from './recordingDraft';
import { MIN_AVAILABLE_BYTES } from './recordingLimits';

function hasUserContent(database: LocalDatabase, note: Note): boolean {
  return (
    note.title !== '' ||
    note.body !== '' ||
    note.markers.some((marker) => marker.kind === 'text') ||
    database.getTable('attachments').findBy('noteId', note.id).length > 0
  );
}

function completeNote(database: LocalDatabase, noteId: string, assembled: AssembledAudio | null) {
  return database.runTransaction((transaction) => {
    const note = database.getTable('notes').get(noteId);
    if (note?.status !== 'recording') {
      if (note && assembled && note.audio?.sizeBytes !== assembled.audio.sizeBytes)
        transaction.update('notes', noteId, assembled);
      return;
    }
    if (!assembled && !hasUserContent(database, note)) return transaction.remove('notes', noteId);
    const markers = note.markers.map((marker) => ({
      ...marker,
      atMs: Math.min(marker.atMs, assembled?.durationMs ?? 0),
    }));
    transaction.update('notes', noteId, { status: 'local', ...assembled, markers });
    if (assembled) transaction.setLocal(NEW_RECORDINGS, { id: noteId });
  });
}

/** On a nearly full disk the capture file, which the chunks duplicate, makes room for the output. */
async function reserveAssemblySpace({ files, captureFiles }: RecordingStorage, draft: RecordingDraft) {
  const outputBytes = sumBy(await listChunks(files, draft), ({ sizeBytes }) => sizeBytes);
  if ((await files.getAvailableBytes()) < outputBytes + MIN_AVAILABLE_BYTES)
    await captureFiles.removePath(draft.capturePath);
}

/**
 * Turns a draft into a playable `local` note, at Stop and after a crash; a note with no content at all is removed.
 * A power cut can still damage a file that was just written, so the call that assembles the audio keeps the draft
 * with its chunks and capture file. A later call verifies the audio against them, and removes them.
 */
export async function finalizeRecording(storage: RecordingStorage, draft: RecordingDraft): Promise<void> {
  const { database, files, captureFiles } = storage;
  if (database.getTable('notes').get(draft.id)) {
    await new ChunkWriter(storage, draft).flushFrames();
    const verified = await verifyAssembledAudio(files, draft);
    if (!verified) await reserveAssemblySpace(storage, draft);
    const assembled = verified ?? (await assembleAudio(files, draft));
    await completeNote(database, draft.id, assembled);
    if (assembled !== verified) return;
  }
  await captureFiles.removePath(draft.capturePath);
  await files.removePath(getDraftDirectory(draft));
  await database.runTransaction((transaction) => transaction.removeLocal(RECORDING_DRAFTS, draft.id));
}
