import { TranscriptionError } from '../transcriptionError';
import { type AudioSource, runFfmpeg } from './ffmpeg';
import { getDurationMs, SAMPLE_RATE, SAMPLES_PER_MS, type TimeRange } from './samples';

// Fills timestamp gaps with silence; AMR otherwise loses its silent frames.
const GAP_FILLING = 'async=1:first_pts=0';

/** Decodes the whole stream, because a header's duration can be absent, estimated or forged. */
export async function measureAudioDurationMs(
  ffmpegPath: string,
  source: AudioSource,
  maxDurationMs?: number,
): Promise<number> {
  const limitOptions = maxDurationMs === undefined ? [] : ['-t', `${maxDurationMs + 1000}ms`];
  let durationMs = 0;
  await runFfmpeg(ffmpegPath, source, {
    inputOptions: [],
    // One byte per millisecond.
    outputOptions: ['-af', `aresample=1000:filter_size=1:${GAP_FILLING}`, ...limitOptions, '-f', 'u8'],
    onData: (chunk) => (durationMs += chunk.length),
  });
  if (durationMs === 0) throw new TranscriptionError('empty_file', 'The file holds no audio samples');
  return durationMs;
}

/** Returns 16 kHz mono samples of exactly the length of `range`. */
export async function decodeSamples(
  ffmpegPath: string,
  source: AudioSource,
  range: TimeRange,
): Promise<Float32Array> {
  // Integer output clips the infinite and NaN values that a float WAV can hold.
  const pcm = new Int16Array(getDurationMs(range) * SAMPLES_PER_MS);
  const pcmBytes = Buffer.from(pcm.buffer);
  let byteCount = 0;
  await runFfmpeg(ffmpegPath, source, {
    inputOptions: range.startMs > 0 ? ['-ss', `${range.startMs}ms`] : [],
    outputOptions: [
      '-af',
      `aresample=${SAMPLE_RATE}:${GAP_FILLING}`,
      '-t',
      `${getDurationMs(range)}ms`,
      '-f',
      's16le',
      '-flush_packets',
      '0',
    ],
    onData: (chunk) => (byteCount += chunk.copy(pcmBytes, byteCount)),
  });
  if (byteCount === 0) {
    throw new TranscriptionError(
      'corrupt_audio',
      `The audio is corrupt: no samples at startMs ${range.startMs}`,
    );
  }
  const samples = new Float32Array(pcm.length);
  for (let index = 0; index < pcm.length; index++) samples[index] = pcm[index]! / 32_768;
  return samples;
}
