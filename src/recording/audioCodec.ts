import type { ChunkFormat } from '@cuemark/domain';

/** Produces a playable file front to back: `header`, each chunk's output, then the trailer. */
export interface Muxer {
  header: Uint8Array;
  /** Ignores a truncated last frame, and audio past the muxer's `maxDurationMs`. */
  addChunk(chunk: Uint8Array): Uint8Array;
  finish(): { trailer: Uint8Array; durationMs: number };
}

/** What chunking and assembly need to know about a capture format. */
export interface AudioCodec extends Pick<ChunkFormat, 'measureFrames'> {
  extension: string;
  mime: string;
  /** Offset of the first frame in a capture file; null while `fileStart` lacks part of the header. */
  findPayloadOffset(fileStart: Uint8Array): number | null;
  createMuxer(chunkSizes: readonly number[], maxDurationMs: number): Muxer;
}
