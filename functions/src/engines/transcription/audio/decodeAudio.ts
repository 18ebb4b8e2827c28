import { TranscriptionError } from '../transcriptionError';
import { type AudioSource, listAudioTracks, mixAudioTracks, runFfmpeg } from './ffmpeg';
import { mixChannels } from './mixChannels';
import { getDurationMs, SAMPLE_RATE, SAMPLES_PER_MS, type TimeRange } from './samples';

// Fills timestamp gaps with silence; AMR otherwise loses its silent frames.
const GAP_FILLING = 'async=1:first_pts=0';
/** Bounds the memory and the recognition time. Further channels are added to these, in rotation. */
const MAX_CHANNEL_COUNT = 8;
/** Byte offsets in the header of Sun AU, which precedes raw big-endian samples. */
const AU_OFFSETS = { headerLength: 4, channelCount: 20, annotation: 24 };

/** Decodes every track whole, because a header's duration can be absent, estimated or forged. */
export async function measureAudioDurationMs(
  ffmpegPath: string,
  source: AudioSource,
  maxDurationMs?: number,
): Promise<number> {
  const limitOptions = maxDurationMs === undefined ? [] : ['-t', `${maxDurationMs + 1000}ms`];
  let durationMs = 0;
  await mixAudioTracks(ffmpegPath, source, {
    inputOptions: [],
    // One byte per millisecond.
    trackFilter: `aresample=1000:filter_size=1:${GAP_FILLING},pan=mono|c0=c0`,
    outputOptions: [...limitOptions, '-f', 'u8', '-flush_packets', '0'],
    onData: (chunk) => (durationMs += chunk.length),
  });
  if (durationMs === 0) throw new TranscriptionError('empty_file', 'The file holds no audio samples');
  return durationMs;
}

/** The reader adds an AU stream's chunk to the channels from `allocateChannel`, and returns its sample count. */
function createSampleReader(allocateChannel: () => Float32Array): (chunk: Buffer) => number {
  let channels: Float32Array[] | undefined;
  let remainder = Buffer.alloc(0);
  let sampleIndex = 0;
  return (chunk) => {
    remainder = Buffer.concat([remainder, chunk]);
    if (!channels) {
      if (remainder.length < AU_OFFSETS.annotation) return 0;
      const headerLength = remainder.readUInt32BE(AU_OFFSETS.headerLength);
      if (remainder.length < headerLength) return 0;
      channels = Array.from({ length: remainder.readUInt32BE(AU_OFFSETS.channelCount) }, allocateChannel);
      remainder = remainder.subarray(headerLength);
    }
    const stride = 2 * channels.length;
    const sampleCount = Math.floor(remainder.length / stride);
    const view = new DataView(remainder.buffer, remainder.byteOffset);
    channels.forEach((channel, channelIndex) => {
      const samples = channel.subarray(sampleIndex, sampleIndex + sampleCount);
      for (let index = 0; index < samples.length; index++)
        samples[index]! += view.getInt16(index * stride + 2 * channelIndex) / 32_768;
    });
    sampleIndex += sampleCount;
    remainder = remainder.subarray(sampleCount * stride);
    return sampleCount;
  };
}

/** Returns the 16 kHz samples of each channel of each track, of exactly the length of `range`. */
export async function decodeChannels(
  ffmpegPath: string,
  source: AudioSource,
  range: TimeRange,
): Promise<Float32Array[]> {
  const channels: Float32Array[] = [];
  let channelCount = 0;
  const allocateChannel = () =>
    (channels[channelCount++ % MAX_CHANNEL_COUNT] ??= new Float32Array(
      getDurationMs(range) * SAMPLES_PER_MS,
    ));
  let hasSamples = false;
  for (const trackIndex of await listAudioTracks(ffmpegPath, source)) {
    const readSamples = createSampleReader(allocateChannel);
    await runFfmpeg(ffmpegPath, source, {
      inputOptions: range.startMs > 0 ? ['-ss', `${range.startMs}ms`] : [],
      outputOptions: [
        ['-map', `0:a:${trackIndex}`, '-af', `aresample=${SAMPLE_RATE}:${GAP_FILLING}`],
        // Integer output clips the infinite and NaN values that a float WAV can hold.
        ['-t', `${getDurationMs(range)}ms`, '-c:a', 'pcm_s16be', '-f', 'au', '-flush_packets', '0'],
      ].flat(),
      onData: (chunk) => (hasSamples = readSamples(chunk) > 0 || hasSamples),
    });
  }
  if (!hasSamples) {
    throw new TranscriptionError(
      'corrupt_audio',
      `The audio is corrupt: no samples at startMs ${range.startMs}`,
    );
  }
  return channels;
}

/** Returns 16 kHz mono samples of exactly the length of `range`. */
export async function decodeSamples(
  ffmpegPath: string,
  source: AudioSource,
  range: TimeRange,
): Promise<Float32Array> {
  return mixChannels(await decodeChannels(ffmpegPath, source, range));
}
