import { z } from 'zod';
import { SECOND_MS } from '../common';
import { findAdtsFrame, getAacDurationMs, toDataView } from './adtsFrames';

/** Both survive truncation: `adts` is AAC-LC in ADTS frames, `wav` is 16 kHz mono 16-bit PCM. */
export const captureFormatSchema = z.enum(['adts', 'wav']);
export type CaptureFormat = z.infer<typeof captureFormatSchema>;

export const CHUNK_DURATION_MS = 10 * SECOND_MS;
export const PCM_SAMPLE_RATE = 16_000;
export const PCM_BYTES_PER_SAMPLE = 2;
export const PCM_BYTES_PER_MS = (PCM_SAMPLE_RATE * PCM_BYTES_PER_SAMPLE) / SECOND_MS;

interface AudioSpan {
  byteLength: number;
  durationMs: number;
}

export interface ChunkFormat {
  /** Length of what precedes the audio in the note's stored file. */
  fileHeaderLength: number;
  /** The whole frames at the start of `payload`, up to the first that reaches `targetDurationMs`. */
  measureFrames(payload: Uint8Array, targetDurationMs: number): AudioSpan;
  /** The bytes that `chunk` contributes to the note's stored file. */
  extractStoredBytes(chunk: Uint8Array): Uint8Array;
}

export const alignToPcmSample = (byteLength: number) => byteLength - (byteLength % PCM_BYTES_PER_SAMPLE);

export const CHUNK_FORMATS: Record<CaptureFormat, ChunkFormat> = {
  adts: {
    fileHeaderLength: 36,
    measureFrames(payload, targetDurationMs) {
      const view = toDataView(payload);
      const span = { byteLength: 0, durationMs: 0 };
      while (span.durationMs < targetDurationMs) {
        const frame = findAdtsFrame(view, span.byteLength);
        if (!frame) break;
        span.byteLength = frame.end;
        span.durationMs += getAacDurationMs(1, frame.sampleRate);
      }
      return span;
    },
    extractStoredBytes(chunk) {
      const view = toDataView(chunk);
      const output = new Uint8Array(chunk);
      let outputLength = 0;
      for (let frame = findAdtsFrame(view, 0); frame; frame = findAdtsFrame(view, frame.end)) {
        output.copyWithin(outputLength, frame.payloadStart, frame.end);
        outputLength += frame.end - frame.payloadStart;
      }
      return output.subarray(0, outputLength);
    },
  },
  wav: {
    fileHeaderLength: 44,
    measureFrames(payload, targetDurationMs) {
      const byteLength = alignToPcmSample(Math.min(payload.length, targetDurationMs * PCM_BYTES_PER_MS));
      return { byteLength, durationMs: byteLength / PCM_BYTES_PER_MS };
    },
    extractStoredBytes: (chunk) => chunk.subarray(0, alignToPcmSample(chunk.length)),
  },
};
