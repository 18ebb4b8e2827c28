import { MAX_RECORDING_DURATION_MS, type Note } from '@cuemark/domain';
import { getMediaPath, type LocalDatabase } from '../storage';
import type { FileStore } from '../types';
import { ChunkWriter } from './ChunkWriter';
import {
  CODECS,
  getDraftDirectory,
  listChunks,
  RECORDING_DRAFTS,
  type RecordingDraft,
  type RecordingStorage,
} from './recordingDraft';

const WRITE_BUFFER_LENGTH = 2 * 1024 * 1024;

type AssembledAudio = Pick<Note, 'audio' | 'durationMs'>;

/** Batches appends, each of which opens and closes the file. */
function createBufferedWriter(files: FileStore, path: string) {
  const buffer = new Uint8Array(WRITE_BUFFER_LENGTH);
  let bufferedLength = 0;
  let totalLength = 0;

  async function flushBuffer(): Promise<void> {
    await files.appendFile(path, buffer.subarray(0, bufferedLength));
    bufferedLength = 0;
  }

  async function writeBytes(bytes: Uint8Array): Promise<void> {
    totalLength += bytes.length;
    if (bufferedLength + bytes.length > buffer.length) await flushBuffer();
    if (bytes.length > buffer.length) return files.appendFile(path, bytes);
    buffer.set(bytes, bufferedLength);
    bufferedLength += bytes.length;
  }

  return { writeBytes, flushBuffer, getLength: () => totalLength };
}

async function assembleAudio(files: FileStore, draft: RecordingDraft): Promise<AssembledAudio> {
  const { extension, mime, createMuxer } = CODECS[draft.format];
  const chunks = await listChunks(files, draft);
  const chunkSizes = chunks.map((chunk) => chunk.sizeBytes);
  const muxer = createMuxer(chunkSizes, MAX_RECORDING_DURATION_MS);

  const temporaryPath = `${getDraftDirectory(draft)}/output.${extension}`;
  const mediaPath = getMediaPath(draft.id, { extension });
  // Either file can remain from an attempt that was killed.
  await files.removePath(temporaryPath);
  await files.removePath(mediaPath);

  const output = createBufferedWriter(files, temporaryPath);
  await output.writeBytes(muxer.header);
  for (const chunk of chunks) await output.writeBytes(muxer.addChunk(await files.readBytes(chunk.path)));
  const { trailer, durationMs } = muxer.finish();
  if (durationMs === 0) return { audio: null, durationMs };
  await output.writeBytes(trailer);
  await output.flushBuffer();
  await files.moveFile(temporaryPath, mediaPath);
  return {
    audio: { extension, mime, sizeBytes: output.getLength(), chunkCount: chunks.length },
    durationMs: Math.round(durationMs),
  };
}

function hasUserContent(database: LocalDatabase, note: Note): boolean {
  return (
    note.title !== '' ||
    note.body !== '' ||
    note.markers.some((marker) => marker.kind === 'text') ||
    database.getTable('attachments').findBy('noteId', note.id).length > 0
  );
}

function completeNote(database: LocalDatabase, noteId: string, { audio, durationMs }: AssembledAudio) {
  return database.runTransaction((transaction) => {
    const note = database.getTable('notes').get(noteId);
    if (!note) return;
    if (!audio && !hasUserContent(database, note)) return transaction.remove('notes', noteId);
    const markers = note.markers.map((marker) => ({ ...marker, atMs: Math.min(marker.atMs, durationMs) }));
    transaction.update('notes', noteId, { status: 'local', audio, durationMs, markers });
  });
}

/**
 * Turns a draft into a playable `local` note, at Stop and after a crash; a note with no content at all is
 * removed. Idempotent: the chunks outlive every step that can be interrupted.
 */
export async function finalizeRecording(storage: RecordingStorage, draft: RecordingDraft): Promise<void> {
  const { database, files, captureFiles } = storage;
  const isIncomplete = database.getTable('notes').get(draft.id)?.status === 'recording';
  if (isIncomplete) await new ChunkWriter(storage, draft).flushFrames();
  // Removed before assembly, so that a nearly full disk has room for the output.
  await captureFiles.removePath(draft.capturePath);
  if (isIncomplete) await completeNote(database, draft.id, await assembleAudio(files, draft));
  await files.removePath(getDraftDirectory(draft));
  await database.runTransaction((transaction) => transaction.removeLocal(RECORDING_DRAFTS, draft.id));
}
