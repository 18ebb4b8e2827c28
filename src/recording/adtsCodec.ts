import {
  type AdtsFrame,
  CHUNK_FORMATS,
  findAdtsFrame,
  getAacDurationMs,
  sumValues,
  toDataView,
} from '@cuemark/domain';
import { concatBytes } from '../utils/concatBytes';
import type { AudioCodec, Muxer } from './audioCodec';
import { type AacConfig, createM4aHeader, createMovieBox, type Mp4Chunk } from './mp4Boxes';

/** Whether `bytes` begin with two adjacent frames, which PCM samples do not by chance. */
export function isAdtsStream(bytes: Uint8Array): boolean {
  const view = toDataView(bytes);
  const frame = findAdtsFrame(view, 0);
  return frame?.start === 0 && findAdtsFrame(view, frame.end)?.start === frame.end;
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
      for (let frame = findAdtsFrame(view, 0); frame; frame = findAdtsFrame(view, frame.end)) {
        config ??= readConfig(view, frame);
        if (getAacDurationMs(frameSizes.length + 1, config.sampleRate) > maxDurationMs) break;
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
        durationMs: getAacDurationMs(frameSizes.length, config.sampleRate),
      };
    },
  };
}

/** ADTS has no duration and cannot seek on Android, so it is stored as M4A. */
export const adtsCodec: AudioCodec = {
  extension: 'm4a',
  mime: 'audio/mp4',
  findPayloadOffset: () => 0,
  measureFrames: CHUNK_FORMATS.adts.measureFrames,
  createMuxer,
};
