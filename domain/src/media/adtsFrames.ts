import { SECOND_MS } from '../common';

export const AAC_SAMPLES_PER_FRAME = 1024;

const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];
const HEADER_LENGTH = 7;
const CRC_LENGTH = 2;

export interface AdtsFrame {
  start: number;
  payloadStart: number;
  end: number;
  sampleRate: number;
}

export const toDataView = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Null unless a frame header begins at `start`. The frame can end beyond `view`. */
export function readAdtsHeader(view: DataView, start: number): AdtsFrame | null {
  const syncWord = view.getUint16(start);
  if ((syncWord & 0xfff6) !== 0xfff0) return null;
  const fields = view.getUint32(start + 2);
  const sampleRate = SAMPLE_RATES[(fields >>> 26) & 0xf];
  const payloadStart = start + HEADER_LENGTH + (syncWord & 1 ? 0 : CRC_LENGTH);
  const end = start + ((fields >>> 5) & 0x1fff);
  return sampleRate === undefined || end <= payloadStart ? null : { start, payloadStart, end, sampleRate };
}

/** The first complete frame at or after `offset`. Bytes that start no frame header are skipped. */
export function findAdtsFrame(view: DataView, offset: number): AdtsFrame | null {
  for (let start = offset; start + HEADER_LENGTH <= view.byteLength; start++) {
    const frame = readAdtsHeader(view, start);
    if (frame) return frame.end <= view.byteLength ? frame : null;
  }
  return null;
}

export function getAacDurationMs(frameCount: number, sampleRate: number): number {
  return (frameCount * AAC_SAMPLES_PER_FRAME * SECOND_MS) / sampleRate;
}
