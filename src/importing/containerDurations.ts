// Durations that music-metadata omits (CAF, WebM written as a live stream) or undercounts (fragmented MP4).
import { SECOND_MS } from '@cuemark/domain';
import { readAscii, scanRecords, type StoredFile } from './storedFile';

const CAF_FILE_HEADER_SIZE_BYTES = 8;
const CAF_CHUNK_HEADER_SIZE_BYTES = 12;

const MP4_BOX_HEADER_SIZE_BYTES = 8;
const MP4_PARENT_TYPES = new Set(['moov', 'trak', 'mdia', 'moof', 'traf']);

const NANOSECONDS_PER_MS = 1_000_000;
const EBML_IDS = { timestampScale: 0x2ad7b1, clusterTimestamp: 0xe7, simpleBlock: 0xa3, block: 0xa1 };
/** Segment, Info, Cluster and BlockGroup. Their size can be unknown, so the scan enters them. */
const EBML_PARENT_IDS = new Set([0x18538067, 0x1549a966, 0x1f43b675, 0xa0]);

export const readInt64 = (view: DataView, index: number) =>
  view.getInt32(index) * 2 ** 32 + view.getUint32(index + 4);

/** Meaningful only for an AIFF-C file. */
export async function readAiffCompressionType(file: StoredFile): Promise<string> {
  let compressionType = '';
  await scanRecords(file, 12, (view, index) => {
    if (readAscii(view, index, 4) === 'COMM') compressionType = readAscii(view, index + 26, 4);
    return 8 + 2 * Math.ceil(view.getUint32(index + 4) / 2);
  });
  return compressionType;
}

export async function measureCafDurationMs(file: StoredFile): Promise<number> {
  let sampleRate = 0;
  let framesPerByte = 0;
  let dataSizeBytes = 0;
  let packetTableFrameCount = 0;
  await scanRecords(file, CAF_FILE_HEADER_SIZE_BYTES, (view, index, remainingBytes) => {
    const chunkType = readAscii(view, index, 4);
    const declaredSize = readInt64(view, index + 4);
    // An unfinished recording declares a size of -1.
    const bodySize = Math.min(
      declaredSize < 0 ? Infinity : declaredSize,
      remainingBytes - CAF_CHUNK_HEADER_SIZE_BYTES,
    );
    const bodyIndex = index + CAF_CHUNK_HEADER_SIZE_BYTES;
    if (chunkType === 'desc') {
      sampleRate = view.getFloat64(bodyIndex);
      framesPerByte = view.getUint32(bodyIndex + 20) / view.getUint32(bodyIndex + 16);
    } else if (chunkType === 'pakt') packetTableFrameCount = readInt64(view, bodyIndex + 8);
    else if (chunkType === 'data') dataSizeBytes = bodySize - 4;
    return CAF_CHUNK_HEADER_SIZE_BYTES + bodySize;
  });
  return ((packetTableFrameCount || dataSizeBytes * framesPerByte) / sampleRate) * SECOND_MS;
}

/** An EBML variable-size integer has one byte more than its leading zero bits. */
export const getVarintLength = (view: DataView, index: number) => Math.clz32(view.getUint8(index)) - 23;

export function readUnsigned(view: DataView, index: number, length: number, firstByteMask = 0xff): number {
  let value = 0;
  for (let offset = 0; offset < Math.min(length, 8); offset++) {
    value = value * 256 + (view.getUint8(index + offset) & (offset === 0 ? firstByteMask : 0xff));
  }
  return value;
}

export async function measureWebmDurationMs(file: StoredFile): Promise<number> {
  let timestampScale = NANOSECONDS_PER_MS;
  let clusterTimestamp = 0;
  let lastBlockTimestamp = 0;
  let blockCount = 0;
  await scanRecords(file, 0, (view, index) => {
    const idLength = getVarintLength(view, index);
    const id = readUnsigned(view, index, idLength);
    const sizeLength = getVarintLength(view, index + idLength);
    if (EBML_PARENT_IDS.has(id)) return idLength + sizeLength;

    const bodySize = readUnsigned(view, index + idLength, sizeLength, 0xff >> sizeLength);
    const bodyIndex = index + idLength + sizeLength;
    if (id === EBML_IDS.timestampScale) timestampScale = readUnsigned(view, bodyIndex, bodySize);
    else if (id === EBML_IDS.clusterTimestamp) clusterTimestamp = readUnsigned(view, bodyIndex, bodySize);
    else if (id === EBML_IDS.simpleBlock || id === EBML_IDS.block) {
      lastBlockTimestamp = clusterTimestamp + view.getInt16(bodyIndex + getVarintLength(view, bodyIndex));
      blockCount++;
    }
    return idLength + sizeLength + bodySize;
  });
  const meanBlockDuration = lastBlockTimestamp / Math.max(1, blockCount - 1);
  return ((lastBlockTimestamp + meanBlockDuration) * timestampScale) / NANOSECONDS_PER_MS;
}

export function readMp4BoxSize(view: DataView, index: number, remainingBytes: number): number {
  const size = view.getUint32(index);
  return size === 1 ? readInt64(view, index + 8) : size || remainingBytes;
}

/** Total duration of the fragments of a single-track MP4 file; 0 when it has none. */
export async function measureMp4FragmentsMs(file: StoredFile): Promise<number> {
  let timescale = 1;
  let defaultSampleDuration = 0;
  let totalDuration = 0;
  let runEntries = { remainingCount: 0, sizeBytes: 0 };
  await scanRecords(file, 0, (view, index, remainingBytes) => {
    const readWord = (offset: number) => view.getUint32(index + offset);
    if (runEntries.remainingCount > 0) {
      runEntries.remainingCount--;
      totalDuration += readWord(0);
      return runEntries.sizeBytes;
    }
    const boxType = readAscii(view, index + 4, 4);
    if (MP4_PARENT_TYPES.has(boxType)) return MP4_BOX_HEADER_SIZE_BYTES;
    // Each optional field is one 4-byte word, present when its flag is set (ISO/IEC 14496-12).
    const getFieldsSize = (...flags: number[]) => 4 * flags.filter((flag) => readWord(8) & flag).length;
    if (boxType === 'mdhd') timescale = readWord(view.getUint8(index + 8) === 1 ? 28 : 20);
    else if (boxType === 'tfhd' && getFieldsSize(0x8)) {
      defaultSampleDuration = readWord(16 + 2 * getFieldsSize(0x1) + getFieldsSize(0x2));
    } else if (boxType === 'trun' && getFieldsSize(0x100)) {
      runEntries = { remainingCount: readWord(12), sizeBytes: getFieldsSize(0x100, 0x200, 0x400, 0x800) };
      return 16 + getFieldsSize(0x1, 0x4);
    } else if (boxType === 'trun') totalDuration += readWord(12) * defaultSampleDuration;
    return readMp4BoxSize(view, index, remainingBytes);
  });
  return (totalDuration / Math.max(1, timescale)) * SECOND_MS;
}
