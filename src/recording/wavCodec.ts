import {
  alignToPcmSample,
  CHUNK_FORMATS,
  PCM_BYTES_PER_MS,
  PCM_BYTES_PER_SAMPLE,
  PCM_SAMPLE_RATE,
  sumBy,
} from '@cuemark/domain';
import { strFromU8, strToU8 } from 'fflate';
import type { AudioCodec, Muxer } from './audioCodec';

const RIFF_HEADER_LENGTH = 12;
const SUBCHUNK_HEADER_LENGTH = 8;
const WAV_HEADER_LENGTH = CHUNK_FORMATS.wav.fileHeaderLength;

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
  view.setUint32(28, PCM_SAMPLE_RATE * PCM_BYTES_PER_SAMPLE, true);
  view.setUint16(32, PCM_BYTES_PER_SAMPLE, true);
  view.setUint16(34, PCM_BYTES_PER_SAMPLE * 8, true);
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

function createMuxer(chunkSizes: readonly number[], maxDurationMs: number): Muxer {
  const inputLength = sumBy(chunkSizes, alignToPcmSample);
  const dataLength = Math.min(inputLength, maxDurationMs * PCM_BYTES_PER_MS);
  let remainingLength = dataLength;
  return {
    header: createWavHeader(dataLength),
    addChunk(chunk) {
      const output = chunk.subarray(0, Math.min(alignToPcmSample(chunk.length), remainingLength));
      remainingLength -= output.length;
      return output;
    },
    finish: () => ({ trailer: new Uint8Array(0), durationMs: dataLength / PCM_BYTES_PER_MS }),
  };
}

export const wavCodec: AudioCodec = {
  extension: 'wav',
  mime: 'audio/wav',
  findPayloadOffset,
  measureFrames: CHUNK_FORMATS.wav.measureFrames,
  createMuxer,
};
