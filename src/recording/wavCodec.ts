import { SECOND_MS, sumBy } from '@cuemark/domain';
import { strFromU8, strToU8 } from 'fflate';
import type { AudioCodec, AudioSpan, Muxer } from './audioCodec';

export const PCM_SAMPLE_RATE = 16_000;

const BYTES_PER_SAMPLE = 2;
const BYTES_PER_MS = (PCM_SAMPLE_RATE * BYTES_PER_SAMPLE) / SECOND_MS;
const RIFF_HEADER_LENGTH = 12;
const SUBCHUNK_HEADER_LENGTH = 8;
const WAV_HEADER_LENGTH = 44;

const alignToSample = (byteLength: number) => byteLength - (byteLength % BYTES_PER_SAMPLE);

export function createWavHeader(dataLength: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_LENGTH);
  const view = new DataView(header.buffer);
  header.set(strToU8('RIFF'));
  view.setUint32(4, WAV_HEADER_LENGTH - SUBCHUNK_HEADER_LENGTH + dataLength, true);
  header.set(strToU8('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Format subchunk length
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, PCM_SAMPLE_RATE, true);
  view.setUint32(28, PCM_SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  header.set(strToU8('data'), 36);
  view.setUint32(40, dataLength, true);
  return header;
}

/** iOS puts filler subchunks before `data`, whose declared length is wrong until the file is closed. */
function findPayloadOffset(fileStart: Uint8Array): number | null {
  const view = new DataView(fileStart.buffer, fileStart.byteOffset, fileStart.length);
  let offset = RIFF_HEADER_LENGTH;
  while (offset + SUBCHUNK_HEADER_LENGTH <= fileStart.length) {
    const subchunkId = strFromU8(fileStart.subarray(offset, offset + 4), true);
    const length = view.getUint32(offset + 4, true);
    offset += SUBCHUNK_HEADER_LENGTH;
    if (subchunkId === 'data') return offset;
    offset += length + (length % 2);
  }
  return null;
}

function measureFrames(payload: Uint8Array, targetDurationMs: number): AudioSpan {
  const byteLength = alignToSample(Math.min(payload.length, targetDurationMs * BYTES_PER_MS));
  return { byteLength, durationMs: byteLength / BYTES_PER_MS };
}

function createMuxer(chunkSizes: readonly number[], maxDurationMs: number): Muxer {
  const inputLength = sumBy(chunkSizes, alignToSample);
  const dataLength = Math.min(inputLength, maxDurationMs * BYTES_PER_MS);
  let remainingLength = dataLength;
  return {
    header: createWavHeader(dataLength),
    addChunk(chunk) {
      const output = chunk.subarray(0, Math.min(alignToSample(chunk.length), remainingLength));
      remainingLength -= output.length;
      return output;
    },
    finish: () => ({ trailer: new Uint8Array(0), durationMs: dataLength / BYTES_PER_MS }),
  };
}

export const wavCodec: AudioCodec = {
  extension: 'wav',
  mime: 'audio/wav',
  findPayloadOffset,
  measureFrames,
  createMuxer,
};
