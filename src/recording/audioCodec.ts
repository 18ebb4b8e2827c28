export interface AudioSpan {
  byteLength: number;
  durationMs: number;
}

/** Produces a playable file front to back: `header`, each chunk's output, then the trailer. */
export interface Muxer {
  header: Uint8Array;
  /** Ignores a truncated last frame, and audio past the muxer's `maxDurationMs`. */
  addChunk(chunk: Uint8Array): Uint8Array;
  finish(): { trailer: Uint8Array; durationMs: number };
}

/** What chunking and assembly need to know about a capture format. */
export interface AudioCodec {
  extension: string;
  mime: string;
  /** Offset of the first frame in a capture file; null while `fileStart` lacks part of the header. */
  findPayloadOffset(fileStart: Uint8Array): number | null;
  /** The whole frames at the start of `payload`, up to the first that reaches `targetDurationMs`. */
  measureFrames(payload: Uint8Array, targetDurationMs: number): AudioSpan;
  createMuxer(chunkSizes: readonly number[], maxDurationMs: number): Muxer;
}
