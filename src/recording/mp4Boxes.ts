import { AAC_SAMPLES_PER_FRAME, sumBy } from '@cuemark/domain';
import { strToU8 } from 'fflate';
import { concatBytes } from '../utils/concatBytes';

export interface AacConfig {
  objectType: number;
  sampleRateIndex: number;
  sampleRate: number;
  channelCount: number;
}

/** A run of contiguous frames in the media box. */
export interface Mp4Chunk {
  fileOffset: number;
  frameCount: number;
}

const BOX_HEADER_LENGTH = 8;
const FIXED_POINT_ONE = 0x10000;
const FULL_VOLUME = 0x1000000;
const UNDETERMINED_LANGUAGE = 0x55c40000;
const IDENTITY_MATRIX = [FIXED_POINT_ONE, 0, 0, 0, FIXED_POINT_ONE, 0, 0, 0, 0x40000000];
const TRACK_ID = 1;
const TRACK_ENABLED_IN_MOVIE = 3;

/** Big-endian 32-bit words. */
function encodeWords(values: readonly number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, index) => view.setUint32(index * 4, value));
  return new Uint8Array(view.buffer);
}

/** Returns the box in parts, so that nesting does not copy the sample table at every level. */
function createBox(type: string, ...contents: (Uint8Array | Uint8Array[])[]): Uint8Array[] {
  const parts = contents.flat();
  const length = BOX_HEADER_LENGTH + sumBy(parts, (part) => part.length);
  return [encodeWords([length]), strToU8(type), ...parts];
}

/** ISO/IEC 14496-1 elementary stream descriptor for MPEG-4 audio. */
function createStreamDescriptor({ objectType, sampleRateIndex, channelCount }: AacConfig): Uint8Array {
  const createDescriptor = (tag: number, content: number[]) => [tag, content.length, ...content];
  const audioConfig = (objectType << 11) | (sampleRateIndex << 7) | (channelCount << 3);
  const decoderInfo = createDescriptor(5, [audioConfig >> 8, audioConfig & 0xff]);
  const bufferSizeAndBitRates = new Array<number>(11).fill(0);
  const decoderConfig = createDescriptor(4, [0x40, 0x15, ...bufferSizeAndBitRates, ...decoderInfo]);
  return Uint8Array.from(createDescriptor(3, [0, 0, 0, ...decoderConfig, ...createDescriptor(6, [2])]));
}

function createSampleTable(config: AacConfig, frameSizes: readonly number[], chunks: readonly Mp4Chunk[]) {
  const sampleEntry = createBox(
    'mp4a',
    encodeWords([0, 1, 0, 0, (config.channelCount << 16) | 16, 0, config.sampleRate * FIXED_POINT_ONE]),
    createBox('esds', encodeWords([0]), createStreamDescriptor(config)),
  );
  const chunkEntries = chunks.flatMap(({ frameCount }, index) => [index + 1, frameCount, 1]);
  return createBox(
    'stbl',
    createBox('stsd', encodeWords([0, 1]), sampleEntry),
    createBox('stts', encodeWords([0, 1, frameSizes.length, AAC_SAMPLES_PER_FRAME])),
    createBox('stsc', encodeWords([0, chunks.length, ...chunkEntries])),
    createBox('stsz', encodeWords([0, 0, frameSizes.length]), encodeWords(frameSizes)),
    createBox('stco', encodeWords([0, chunks.length, ...chunks.map((chunk) => chunk.fileOffset)])),
  );
}

/** The file type box and the header of a media box that holds `mediaLength` bytes. */
export function createM4aHeader(mediaLength: number): Uint8Array {
  return concatBytes([
    ...createBox('ftyp', strToU8('M4A '), encodeWords([0]), strToU8('M4A mp42isom')),
    encodeWords([BOX_HEADER_LENGTH + mediaLength]),
    strToU8('mdat'),
  ]);
}

/** The ISO/IEC 14496-12 `moov` box of one AAC track. Each leaf's first word is its version and flags. */
export function createMovieBox(
  config: AacConfig,
  frameSizes: readonly number[],
  chunks: readonly Mp4Chunk[],
): Uint8Array {
  const sampleCount = frameSizes.length * AAC_SAMPLES_PER_FRAME;
  const timing = encodeWords([0, 0, 0, config.sampleRate, sampleCount]);
  const media = createBox(
    'mdia',
    createBox('mdhd', timing, encodeWords([UNDETERMINED_LANGUAGE])),
    createBox('hdlr', encodeWords([0, 0]), strToU8('soun'), new Uint8Array(13)),
    createBox(
      'minf',
      createBox('smhd', encodeWords([0, 0])),
      createBox('dinf', createBox('dref', encodeWords([0, 1]), createBox('url ', encodeWords([1])))),
      createSampleTable(config, frameSizes, chunks),
    ),
  );
  const trackHeader = createBox(
    'tkhd',
    encodeWords([TRACK_ENABLED_IN_MOVIE, 0, 0, TRACK_ID, 0, sampleCount, 0, 0, 0, FULL_VOLUME]),
    encodeWords([...IDENTITY_MATRIX, 0, 0]),
  );
  const movieHeader = createBox(
    'mvhd',
    timing,
    encodeWords([FIXED_POINT_ONE, FULL_VOLUME, 0, 0, ...IDENTITY_MATRIX, 0, 0, 0, 0, 0, 0, TRACK_ID + 1]),
  );
  return concatBytes(createBox('moov', movieHeader, createBox('trak', trackHeader, media)));
}
