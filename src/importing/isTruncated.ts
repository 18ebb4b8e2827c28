// Streams of self-contained frames (MP3, AAC, AMR, Ogg, WAV, fragmented MP4) have no check: what remains of a
// cut-off one plays, and its measured duration is true.
import { strFromU8 } from 'fflate';
import { getVarintLength, readInt64, readMp4BoxSize, readUnsigned } from './containerDurations';
import { readAscii, scanRecords, type StoredFile } from './storedFile';

const TAIL_SIZE_BYTES = 64 * 1024;
const FLAC_TAG_ALLOWANCE_BYTES = 4096;
const JPEG_MARKERS = { startOfScan: 0xda, endOfImage: 0xd9 };
const PNG_SIGNATURE_SIZE_BYTES = 8;
const PNG_CHUNK_OVERHEAD_BYTES = 12;
const ASF_DATA_OBJECT_PREFIX = 0x3626b275;
const EBML_SEGMENT_ID = 0x18538067;

type Check = (file: StoredFile) => Promise<boolean>;

async function readHeader({ files, path }: StoredFile): Promise<DataView> {
  const header = new Uint8Array(64);
  header.set(await files.readBytes(path, { offset: 0, length: header.length }));
  return new DataView(header.buffer);
}

function readTail({ files, path, sizeBytes }: StoredFile, length = TAIL_SIZE_BYTES): Promise<Uint8Array> {
  return files.readBytes(path, { offset: Math.max(0, sizeBytes - length), length });
}

/** `contentPattern` tells the format's content from the padding that some writers append after `trailer`. */
function createTrailerCheck(trailer: string, contentPattern: RegExp): Check {
  return async (file) => {
    const tail = strFromU8(await readTail(file), true);
    const index = tail.lastIndexOf(trailer);
    return index < 0 || contentPattern.test(tail.slice(index + trailer.length));
  };
}

function createSizeCheck(readDeclaredSize: (header: DataView) => number): Check {
  return async (file) => readDeclaredSize(await readHeader(file)) > file.sizeBytes;
}

/** Passes once the file holds all of the record that `readRecord` marks as the last that it needs. */
function createRecordCheck(
  startOffset: number,
  readRecord: (
    view: DataView,
    index: number,
    remainingBytes: number,
  ) => { sizeBytes: number; isLast: boolean },
): Check {
  return async (file) => {
    let isComplete = false;
    await scanRecords(file, startOffset, (view, index, remainingBytes) => {
      const { sizeBytes, isLast } = readRecord(view, index, remainingBytes);
      isComplete = isLast && sizeBytes <= remainingBytes;
      return isLast ? remainingBytes : sizeBytes;
    });
    return !isComplete;
  };
}

const isMp4Truncated = createRecordCheck(0, (view, index, remainingBytes) => {
  const boxType = readAscii(view, index + 4, 4);
  const sizeBytes = readMp4BoxSize(view, index, remainingBytes);
  return { sizeBytes, isLast: boxType === 'mdat' || boxType === 'moof' || sizeBytes === remainingBytes };
});

/** Skips segments, whose thumbnails have end markers of their own, and then searches the compressed data. */
const lacksJpegEnd = createRecordCheck(2, (view, index) => {
  const marker = view.getUint8(index) === 0xff ? view.getUint8(index + 1) : 0;
  if (marker === JPEG_MARKERS.endOfImage) return { sizeBytes: 2, isLast: true };
  const hasLength =
    (marker >= 0xc0 && marker < 0xd0) || (marker >= JPEG_MARKERS.startOfScan && marker < 0xff);
  if (hasLength) return { sizeBytes: 2 + view.getUint16(index + 2), isLast: false };
  const nextIndex = new Uint8Array(view.buffer).indexOf(0xff, index + 1);
  return { sizeBytes: (nextIndex < 0 ? view.byteLength : nextIndex) - index, isLast: false };
});

/** A frame's number is coded like a UTF-8 character (RFC 9639). */
function readFlacFrameNumber(bytes: Uint8Array): number {
  const [firstByte = 0] = bytes;
  const length = Math.clz32(~firstByte << 24);
  return bytes
    .subarray(1, length)
    .reduce((value, byte) => value * 64 + (byte & 0x3f), firstByte & (0x7f >> length));
}

/** Looks for the last frame that STREAMINFO implies. That needs a known length and a fixed block size. */
async function isFlacTruncated(file: StoredFile): Promise<boolean> {
  const header = await readHeader(file);
  const blockSize = header.getUint16(8);
  const sampleCount = readUnsigned(header, 21, 5, 0x0f);
  if (readAscii(header, 0, 4) !== 'fLaC' || blockSize !== header.getUint16(10) || sampleCount === 0)
    return false;
  const lastFrameNumber = Math.ceil(sampleCount / blockSize) - 1;
  const maxFrameSizeBytes = readUnsigned(header, 15, 3) || TAIL_SIZE_BYTES;
  const tail = await readTail(file, maxFrameSizeBytes + FLAC_TAG_ALLOWANCE_BYTES);
  return !tail.some(
    (byte, index) =>
      byte === 0xff &&
      tail[index + 1] === 0xf8 &&
      readFlacFrameNumber(tail.subarray(index + 4, index + 11)) === lastFrameNumber,
  );
}

const CHECKS: Record<string, Check> = {
  ...Object.fromEntries(
    ['3gp', 'avif', 'heic', 'm4a', 'mov', 'mp4'].map((extension) => [extension, isMp4Truncated]),
  ),
  // Some writers count a final padding byte, or the chunk's own header, without writing it.
  aiff: createSizeCheck((header) => header.getUint32(4)),
  bmp: createSizeCheck((header) => header.getUint32(2, true)),
  caf: createRecordCheck(8, (view, index) => ({
    sizeBytes: 12 + readInt64(view, index + 4),
    isLast: readAscii(view, index, 4) === 'data',
  })),
  flac: isFlacTruncated,
  gif: createTrailerCheck('\0;', /[\x80-\xff]/),
  // A motion photo continues after its end marker.
  jpg: async (file) => strFromU8(await readTail(file, 2), true) !== '\xff\xd9' && lacksJpegEnd(file),
  pdf: createTrailerCheck('%%EOF', /\d obj\b/),
  png: createRecordCheck(PNG_SIGNATURE_SIZE_BYTES, (view, index) => ({
    sizeBytes: PNG_CHUNK_OVERHEAD_BYTES + view.getUint32(index),
    isLast: readAscii(view, index + 4, 4) === 'IEND',
  })),
  rtf: createTrailerCheck('}', /\w/),
  webm: createRecordCheck(0, (view, index) => {
    const sizeLength = getVarintLength(view, index + 4);
    const bodySize = readUnsigned(view, index + 4, sizeLength, 0xff >> sizeLength);
    // A live stream declares an unknown size, with every bit set.
    const isSizeKnown = bodySize < 2 ** (7 * sizeLength) - 1;
    return {
      sizeBytes: 4 + sizeLength + (isSizeKnown ? bodySize : 0),
      isLast: view.getUint32(index) === EBML_SEGMENT_ID,
    };
  }),
  webp: createSizeCheck((header) => header.getUint32(4, true)),
  wma: createRecordCheck(0, (view, index) => ({
    sizeBytes: view.getUint32(index + 16, true),
    isLast: view.getUint32(index) === ASF_DATA_OBJECT_PREFIX,
  })),
};

/** Whether `file` ends before the end that its format declares. */
export async function isTruncated(file: StoredFile, extension: string): Promise<boolean> {
  return (await CHECKS[extension]?.(file)) ?? false;
}
