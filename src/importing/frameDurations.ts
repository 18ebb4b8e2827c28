// Durations of headerless frame streams, which music-metadata does not read (AMR), only estimates (MP3) or
// reads with several promises per frame (ADTS).
import { getAacDurationMs, readAdtsHeader, SECOND_MS } from '@cuemark/domain';
import { readAscii, scanRecords, type StoredFile } from './storedFile';

const AMR_FRAME_DURATION_MS = 20;
/** Frame sizes by frame type, including the header byte (RFC 4867). Other types have no payload. */
const AMR_NARROWBAND = { signature: '#!AMR\n', frameSizes: [13, 14, 16, 18, 20, 21, 27, 32, 6] };
const AMR_WIDEBAND = { signature: '#!AMR-WB\n', frameSizes: [18, 24, 33, 37, 41, 47, 51, 59, 61, 6] };

const MPEG1_BITRATES_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_BITRATES_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
/** Layer III parameters by the header's version bits. */
const MPEG_VERSIONS = [
  { sampleRates: [11025, 12000, 8000], bitrates: MPEG2_BITRATES_KBPS, sampleCount: 576 },
  null,
  { sampleRates: [22050, 24000, 16000], bitrates: MPEG2_BITRATES_KBPS, sampleCount: 576 },
  { sampleRates: [44100, 48000, 32000], bitrates: MPEG1_BITRATES_KBPS, sampleCount: 1152 },
];
const LAYER_3_SYNC = { mask: 0xffe6, value: 0xffe2 };
const XING_SEARCH_LENGTH = 40;
const XING_DELAY_OFFSET = 141;
const ID3_SIGNATURE = 0x494433;
const ID3_HEADER_SIZE_BYTES = 10;

export async function measureAmrDurationMs(file: StoredFile): Promise<number> {
  let codec: typeof AMR_NARROWBAND | undefined;
  let frameCount = 0;
  await scanRecords(file, 0, (view, index) => {
    if (!codec) {
      const isWideband = readAscii(view, index, AMR_WIDEBAND.signature.length) === AMR_WIDEBAND.signature;
      codec = isWideband ? AMR_WIDEBAND : AMR_NARROWBAND;
      return codec.signature.length;
    }
    frameCount++;
    return codec.frameSizes[(view.getUint8(index) >> 3) & 0xf] ?? 1;
  });
  return frameCount * AMR_FRAME_DURATION_MS;
}

function getId3TagSize(view: DataView, index: number): number {
  return (
    ID3_HEADER_SIZE_BYTES +
    [6, 7, 8, 9].reduce((size, offset) => size * 128 + view.getUint8(index + offset), 0)
  );
}

export async function measureAdtsDurationMs(file: StoredFile): Promise<number> {
  let durationMs = 0;
  await scanRecords(file, 0, (view, index) => {
    const frame = readAdtsHeader(view, index);
    if (!frame) return view.getUint32(index) >>> 8 === ID3_SIGNATURE ? getId3TagSize(view, index) : 1;
    durationMs += getAacDurationMs(1, frame.sampleRate);
    return frame.end - index;
  });
  return durationMs;
}

/** A Xing or Info frame has no audio, and subtracts the delay and padding that the encoder added. */
function getFirstFrameSampleCount(view: DataView, index: number, frameSampleCount: number): number {
  const tagIndex = readAscii(view, index, XING_SEARCH_LENGTH).search(/Xing|Info/);
  if (tagIndex < 0) return frameSampleCount;
  const delayAndPadding = view.getUint32(index + tagIndex + XING_DELAY_OFFSET) >>> 8;
  return -((delayAndPadding >>> 12) + (delayAndPadding & 0xfff));
}

export async function measureMp3DurationMs(file: StoredFile): Promise<number> {
  let isFirstFrame = true;
  let durationMs = 0;
  await scanRecords(file, 0, (view, index) => {
    const header = view.getUint32(index);
    if (header >>> 8 === ID3_SIGNATURE) return getId3TagSize(view, index);
    if (((header >>> 16) & LAYER_3_SYNC.mask) !== LAYER_3_SYNC.value) return 1;
    const version = MPEG_VERSIONS[(header >>> 19) & 3];
    const bitrateKbps = version?.bitrates[(header >>> 12) & 0xf];
    const sampleRate = version?.sampleRates[(header >>> 10) & 3];
    if (!version || !bitrateKbps || !sampleRate) return 1;
    const sampleCount = isFirstFrame
      ? getFirstFrameSampleCount(view, index, version.sampleCount)
      : version.sampleCount;
    isFirstFrame = false;
    durationMs += (sampleCount * SECOND_MS) / sampleRate;
    const paddingBytes = (header >>> 9) & 1;
    return Math.floor((version.sampleCount * bitrateKbps * 1000) / 8 / sampleRate) + paddingBytes;
  });
  return durationMs;
}
