import { SECOND_MS, sumValues } from '@cuemark/domain';
import { concatBytes } from '../utils/concatBytes';
import type { AudioCodec, AudioSpan, Muxer } from './audioCodec';
import {
  type AacConfig,
  createM4aHeader,
  createMovieBox,
  type Mp4Chunk,
  SAMPLES_PER_FRAME,
} from './mp4Boxes';

const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];
const HEADER_LENGTH = 7;
const CRC_LENGTH = 2;

interface AdtsFrame {
  start: number;
  payloadStart: number;
  end: number;
  sampleRate: number;
}

const toDataView = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Null unless a frame header begins at `start`. The frame can end beyond `view`. */
export function readFrameHeader(view: DataView, start: number): AdtsFrame | null {
  const syncWord = view.getUint16(start);
  if ((syncWord & 0xfff6) !== 0xfff0) return null;
  const fields = view.getUint32(start + 2);
  const sampleRate = SAMPLE_RATES[(fields >>> 26) & 0xf];
  const payloadStart = start + HEADER_LENGTH + (syncWord & 1 ? 0 : CRC_LENGTH);
  const end = start + ((fields >>> 5) & 0x1fff);
  return sampleRate === undefined || end <= payloadStart ? null : { start, payloadStart, end, sampleRate };
}

/** The first complete frame at or after `offset`. Bytes that start no frame header are skipped. */
function findFrame(view: DataView, offset: number): AdtsFrame | null {
  for (let start = offset; start + HEADER_LENGTH <= view.byteLength; start++) {
    const frame = readFrameHeader(view, start);
    if (frame) return frame.end <= view.byteLength ? frame : null;
  }
  return null;
}

/** Whether `bytes` begin with two adjacent frames, which PCM samples do not by chance. */
export function isAdtsStream(bytes: Uint8Array): boolean {
  const view = toDataView(bytes);
  const frame = findFrame(view, 0);
  return frame?.start === 0 && findFrame(view, frame.end)?.start === frame.end;
}

function readConfig(view: DataView, { start, sampleRate }: AdtsFrame): AacConfig {
  const fields = view.getUint16(start + 2);
  return {
    objectType: (fields >> 14) + 1,
    sampleRateIndex: (fields >> 10) & 0xf,
    channelCount: (fields >> 6) & 0x7,
    sampleRate,
  };
}

export function getDurationMs(frameCount: number, sampleRate: number): number {
  return (frameCount * SAMPLES_PER_FRAME * SECOND_MS) / sampleRate;
}

function measureFrames(payload: Uint8Array, targetDurationMs: number): AudioSpan {
  const view = toDataView(payload);
  const span = { byteLength: 0, durationMs: 0 };
  while (span.durationMs < targetDurationMs) {
    const frame = findFrame(view, span.byteLength);
    if (!frame) break;
    span.byteLength = frame.end;
    span.durationMs += getDurationMs(1, frame.sampleRate);
  }
  return span;
}

/**
 * Remuxes in one append-only pass. The media box is declared as large as the input, and the space that the
 * removed ADTS headers leave (about 4%) is padded; an exact size would require reading every chunk twice.
 */
function createMuxer(chunkSizes: readonly number[], maxDurationMs: number): Muxer {
  const mediaLength = sumValues(chunkSizes);
  const header = createM4aHeader(mediaLength);
  const chunks: Mp4Chunk[] = [];
  const frameSizes: number[] = [];
  let config: AacConfig | null = null;
  let writtenLength = 0;

  return {
    header,
    addChunk(chunk) {
      const view = toDataView(chunk);
      const output = new Uint8Array(chunk);
      const firstFrameIndex = frameSizes.length;
      let outputLength = 0;
      for (let frame = findFrame(view, 0); frame; frame = findFrame(view, frame.end)) {
        config ??= readConfig(view, frame);
        if (getDurationMs(frameSizes.length + 1, config.sampleRate) > maxDurationMs) break;
        output.copyWithin(outputLength, frame.payloadStart, frame.end);
        outputLength += frame.end - frame.payloadStart;
        frameSizes.push(frame.end - frame.payloadStart);
      }
      const frameCount = frameSizes.length - firstFrameIndex;
      if (frameCount > 0) chunks.push({ fileOffset: header.length + writtenLength, frameCount });
      writtenLength += outputLength;
      return output.subarray(0, outputLength);
    },
    finish() {
      const padding = new Uint8Array(mediaLength - writtenLength);
      if (!config) return { trailer: padding, durationMs: 0 };
      return {
        trailer: concatBytes([padding, createMovieBox(config, frameSizes, chunks)]),
        durationMs: getDurationMs(frameSizes.length, config.sampleRate),
      };
    },
  };
}

/** ADTS has no duration and cannot seek on Android, so it is stored as M4A. */
export const adtsCodec: AudioCodec = {
  extension: 'm4a',
  mime: 'audio/mp4',
  findPayloadOffset: () => 0,
  measureFrames,
  createMuxer,
};
