import { MAX_RECORDING_DURATION_MS, type Note } from '@cuemark/domain';
import { measureStoredAudio } from '../importing/measureStoredAudio';
import { getMediaPath, quarantineFile } from '../storage';
import type { FileStore } from '../types';
import { containsData } from './containsData';
import { CODECS, getDraftDirectory, listChunks, type RecordingDraft } from './recordingDraft';

const WRITE_BUFFER_LENGTH = 2 * 1024 * 1024;

export interface AssembledAudio {
  audio: NonNullable<Note['audio']>;
  durationMs: number;
}

/** Batches appends, each of which opens and closes the file. */
function createBufferedWriter(files: FileStore, path: string) {
  const buffer = new Uint8Array(WRITE_BUFFER_LENGTH);
  let bufferedLength = 0;

  async function flushBuffer(): Promise<void> {
    await files.appendFile(path, buffer.subarray(0, bufferedLength));
    bufferedLength = 0;
  }

  async function writeBytes(bytes: Uint8Array): Promise<void> {
    if (bufferedLength + bytes.length > buffer.length) await flushBuffer();
    if (bytes.length > buffer.length) return files.appendFile(path, bytes);
    buffer.set(bytes, bufferedLength);
    bufferedLength += bytes.length;
  }

  return { writeBytes, flushBuffer };
}

/** Passes the bytes of the playable file to `consumeBytes`, front to back. */
async function muxChunks(
  files: FileStore,
  draft: RecordingDraft,
  consumeBytes: (bytes: Uint8Array, offset: number) => Promise<void>,
): Promise<AssembledAudio> {
  const { extension, mime, createMuxer } = CODECS[draft.format];
  const chunks = await listChunks(files, draft);
  const muxer = createMuxer(
    chunks.map((chunk) => chunk.sizeBytes),
    MAX_RECORDING_DURATION_MS,
  );
  let sizeBytes = 0;
  async function emitBytes(bytes: Uint8Array) {
    await consumeBytes(bytes, sizeBytes);
    sizeBytes += bytes.length;
  }

  await emitBytes(muxer.header);
  for (const chunk of chunks) await emitBytes(muxer.addChunk(await files.readBytes(chunk.path)));
  const { trailer, durationMs } = muxer.finish();
  await emitBytes(trailer);
  return {
    audio: { extension, mime, sizeBytes, chunkCount: chunks.length },
    durationMs: Math.round(durationMs),
  };
}

/** Describes the note's audio file, provided that it exists and lacks nothing that the chunks hold. */
export async function verifyAssembledAudio(
  files: FileStore,
  draft: RecordingDraft,
): Promise<AssembledAudio | null> {
  const path = getMediaPath(draft.id, CODECS[draft.format]);
  const sizeBytes = await files.getSize(path);
  if (!sizeBytes) return null;
  let isMatching = true;
  const expected = await muxChunks(files, draft, async (bytes, offset) => {
    isMatching &&= containsData(await files.readBytes(path, { offset, length: bytes.length }), bytes);
  });
  // Some chunks are damaged or already removed.
  if (sizeBytes > expected.audio.sizeBytes) return measureStoredAudio({ files, path, sizeBytes });
  return isMatching ? expected : null;
}

/** Writes the note's audio file from the chunks. Null when they hold no audio. A failure leaves no partial file. */
export async function assembleAudio(files: FileStore, draft: RecordingDraft): Promise<AssembledAudio | null> {
  const codec = CODECS[draft.format];
  const temporaryPath = `${getDraftDirectory(draft)}/output.${codec.extension}`;
  const mediaPath = getMediaPath(draft.id, codec);
  try {
    await files.writeFile(temporaryPath, '');
    const output = createBufferedWriter(files, temporaryPath);
    const assembled = await muxChunks(files, draft, output.writeBytes);
    await output.flushBuffer();
    // A larger file failed verification, but it holds audio that the chunks lack.
    if (((await files.getSize(mediaPath)) ?? 0) > assembled.audio.sizeBytes)
      await quarantineFile(files, mediaPath);
    else await files.removePath(mediaPath);
    if (assembled.durationMs === 0) return null;
    await files.moveFile(temporaryPath, mediaPath);
    return assembled;
  } finally {
    await files.removePath(temporaryPath);
  }
}
