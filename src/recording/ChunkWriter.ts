import { CHUNK_DURATION_MS } from '@cuemark/domain';
import { containsData } from './containsData';
import {
  CODECS,
  getChunkPath,
  listChunks,
  type RecordingDraft,
  type RecordingStorage,
  storeDraft,
} from './recordingDraft';

const READ_LENGTH = 256 * 1024;
const MAX_FILE_HEADER_LENGTH = 16 * 1024;
const OVERLAP_LENGTH = 256;

interface Cursor {
  /** Payload bytes of the current segment that are in chunks. */
  copiedLength: number;
  /** The last of those bytes. */
  overlap: Uint8Array;
  chunkOffset: number;
  chunkDurationMs: number;
}

const copyOverlap = (frames: Uint8Array) => frames.slice(-OVERLAP_LENGTH);
const startsWith = (bytes: Uint8Array, prefix: Uint8Array) =>
  prefix.every((byte, index) => byte === bytes[index]);

/**
 * Copies whole frames from the growing capture file into 10-second chunks. Its position follows from the
 * chunk files alone, so recording, retry after a failed write and crash recovery share one code path.
 */
export class ChunkWriter {
  /** Duration of the audio that this instance has copied. */
  durationMs = 0;
  /** Size of the part of it that the capture file does not hold. */
  earlierSegmentBytes = 0;
  /** Chunks that this instance has started. All but the last are closed. */
  chunkCount = 0;
  private sizeBytes = 0;
  private cursor: Cursor | null = null;
  private headerLength: number | null = null;

  constructor(
    private readonly storage: RecordingStorage,
    public draft: RecordingDraft,
  ) {}

  /** `overwritten`: iOS restarted the capture file after a call, and its new content became a new segment. */
  async flushFrames(): Promise<'continuous' | 'overwritten'> {
    const result = await this.copyFrames();
    if (result === 'overwritten') {
      await this.saveNextSegment(this.draft.capturePath);
      await this.copyFrames();
    }
    return result;
  }

  /** Continues with another capture file. The current one must be closed. */
  async switchCaptureFile(capturePath: string): Promise<void> {
    await this.flushFrames();
    await this.storage.captureFiles.removePath(this.draft.capturePath);
    await this.saveNextSegment(capturePath);
  }

  /** Copies again each chunk that a power cut truncated or zeroed, where the capture file still has its audio. */
  async repairChunks(): Promise<void> {
    const { files, captureFiles } = this.storage;
    const headerLength = await this.readHeaderLength();
    if (headerLength === null) return;
    const { capturePath, segmentIndex } = this.draft;
    const chunks = (await listChunks(files, this.draft)).filter(
      (chunk) => chunk.segmentIndex === segmentIndex,
    );
    for (const [index, { path, sizeBytes, payloadOffset }] of chunks.entries()) {
      const length = (chunks[index + 1]?.payloadOffset ?? payloadOffset + sizeBytes) - payloadOffset;
      const original = await captureFiles.readBytes(capturePath, {
        offset: headerLength + payloadOffset,
        length,
      });
      const copy = await files.readBytes(path, { offset: 0, length });
      if (!containsData(copy, original) && containsData(original, copy))
        await files.writeFile(path, original);
    }
  }

  private async saveNextSegment(capturePath: string): Promise<void> {
    const draft = { ...this.draft, segmentIndex: this.draft.segmentIndex + 1, capturePath };
    await storeDraft(this.storage, draft);
    this.earlierSegmentBytes = this.sizeBytes;
    this.draft = draft;
    this.cursor = null;
    this.headerLength = null;
  }

  /** Null while the capture file is absent or its header is incomplete. */
  private async readHeaderLength(): Promise<number | null> {
    const { captureFiles } = this.storage;
    const { capturePath, format } = this.draft;
    if (!(await captureFiles.getSize(capturePath))) return null;
    return (this.headerLength ??= CODECS[format].findPayloadOffset(
      await captureFiles.readBytes(capturePath, { offset: 0, length: MAX_FILE_HEADER_LENGTH }),
    ));
  }

  private async copyFrames(): Promise<'continuous' | 'overwritten'> {
    const { captureFiles } = this.storage;
    const { capturePath } = this.draft;
    const headerLength = await this.readHeaderLength();
    if (headerLength === null) return 'continuous';

    const cursor = this.cursor ?? (await this.restoreCursor());
    // A failed append can leave part of a frame; the next call then restores the cursor from disk.
    this.cursor = null;
    for (;;) {
      const { copiedLength, overlap } = cursor;
      const offset = headerLength + copiedLength - overlap.length;
      const block = await captureFiles.readBytes(capturePath, { offset, length: READ_LENGTH });
      if (!startsWith(block, overlap) && (await this.isOverwritten(headerLength))) return 'overwritten';
      await this.appendFrames(cursor, block.subarray(overlap.length));
      if (block.length < READ_LENGTH || cursor.copiedLength === copiedLength) break;
    }
    this.cursor = cursor;
    return 'continuous';
  }

  /** A capture file that a power cut damaged has nothing that differs from its first chunk. */
  private async isOverwritten(headerLength: number): Promise<boolean> {
    const { files, captureFiles } = this.storage;
    const firstChunk = await files.readBytes(getChunkPath(this.draft, 0));
    const range = { offset: headerLength, length: firstChunk.length };
    return !containsData(firstChunk, await captureFiles.readBytes(this.draft.capturePath, range));
  }

  private async appendFrames(cursor: Cursor, payload: Uint8Array): Promise<void> {
    const codec = CODECS[this.draft.format];
    let remainder = payload;
    for (;;) {
      if (cursor.chunkDurationMs >= CHUNK_DURATION_MS) {
        cursor.chunkOffset = cursor.copiedLength;
        cursor.chunkDurationMs = 0;
      }
      const span = codec.measureFrames(remainder, CHUNK_DURATION_MS - cursor.chunkDurationMs);
      if (span.byteLength === 0) return;
      const frames = remainder.subarray(0, span.byteLength);
      await this.storage.files.appendFile(getChunkPath(this.draft, cursor.chunkOffset), frames);
      if (cursor.chunkDurationMs === 0) this.chunkCount++;
      cursor.copiedLength += span.byteLength;
      cursor.chunkDurationMs += span.durationMs;
      cursor.overlap = copyOverlap(frames);
      this.durationMs += span.durationMs;
      this.sizeBytes += span.byteLength;
      remainder = remainder.subarray(span.byteLength);
    }
  }

  /** Resumes after the last whole frame: in a new chunk if the last one ends in a truncated frame. */
  private async restoreCursor(): Promise<Cursor> {
    const { files } = this.storage;
    for (const chunk of (await listChunks(files, this.draft)).reverse()) {
      if (chunk.segmentIndex !== this.draft.segmentIndex) break;
      const content = await files.readBytes(chunk.path);
      const { byteLength, durationMs } = CODECS[this.draft.format].measureFrames(content, Infinity);
      if (byteLength > 0) {
        const copiedLength = chunk.payloadOffset + byteLength;
        const overlap = copyOverlap(content.subarray(0, byteLength));
        return byteLength === content.length
          ? { copiedLength, overlap, chunkOffset: chunk.payloadOffset, chunkDurationMs: durationMs }
          : { copiedLength, overlap, chunkOffset: copiedLength, chunkDurationMs: 0 };
      }
      await files.removePath(chunk.path);
    }
    return { copiedLength: 0, overlap: new Uint8Array(0), chunkOffset: 0, chunkDurationMs: 0 };
  }
}
