import { readFileSync } from 'node:fs';
import { type CaptureFormat, CHUNK_DURATION_MS, MAX_RECORDING_DURATION_MS } from '@cuemark/domain';
import { CODECS } from '../../src/recording/recordingDraft';
import { transcodeFixture } from './speechFixtures';

export const AAC_CAPTURE_OPTIONS = ['-ar', '24000', '-ac', '1', '-b:a', '32k'];

/** Cuts a capture file as the recorder does. */
export function splitCaptureFile(format: CaptureFormat, filePath: string): Buffer[] {
  const { findPayloadOffset, measureFrames } = CODECS[format];
  const content = readFileSync(filePath);
  const chunks: Buffer[] = [];
  for (let offset = findPayloadOffset(content); offset < content.length; offset += chunks.at(-1).length) {
    const { byteLength } = measureFrames(content.subarray(offset), CHUNK_DURATION_MS);
    chunks.push(content.subarray(offset, offset + byteLength));
  }
  return chunks;
}

/** The chunks of a recording of the 16 kHz mono WAV file `fixturePath`. */
export function createChunks(format: CaptureFormat, fixturePath: string): Buffer[] {
  return splitCaptureFile(
    format,
    format === 'wav' ? fixturePath : transcodeFixture(fixturePath, 'aac', AAC_CAPTURE_OPTIONS),
  );
}

/** The file that the recorder assembles at Stop, and the note's fields that describe it. */
export function assembleChunks(format: CaptureFormat, chunks: Buffer[]) {
  const { extension, mime, createMuxer } = CODECS[format];
  const muxer = createMuxer(
    chunks.map(({ length }) => length),
    MAX_RECORDING_DURATION_MS,
  );
  const parts = chunks.map((chunk) => muxer.addChunk(chunk));
  const { trailer, durationMs } = muxer.finish();
  const content = Buffer.concat([muxer.header, ...parts, trailer]);
  const audio = { extension, mime, sizeBytes: content.length, chunkCount: chunks.length };
  return { content, noteFields: { audio, durationMs: Math.round(durationMs) } };
}

/** The request for `chunks` from `startIndex` up to `endIndex`, of a caller that has the earlier lines. */
export function createLiveRequest(
  { noteId, format, chunks }: { noteId: string; format: CaptureFormat; chunks: Buffer[] },
  startIndex: number,
  endIndex = startIndex + 1,
) {
  return {
    noteId,
    clientId: null,
    orgId: null,
    format,
    language: 'en',
    firstChunkIndex: startIndex,
    chunksBase64: chunks.slice(startIndex, endIndex).map((chunk) => chunk.toString('base64')),
    isFinal: endIndex === chunks.length,
    firstSpanIndex: startIndex,
  };
}
