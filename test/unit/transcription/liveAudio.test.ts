import { CHUNK_FORMATS } from '@cuemark/domain';
import { decodeSamples } from '../../../functions/src/engines/transcription/audio/decodeAudio';
import { createLiveAudioDecoder } from '../../../functions/src/engines/transcription/live/decodeLiveAudio';
import { findSpanEndFrame } from '../../../functions/src/engines/transcription/live/liveSpans';
import { readTranscriptionOptions } from '../../../functions/src/engines/transcription/options';
import { AAC_CAPTURE_OPTIONS, splitCaptureFile } from '../../support/liveChunks';
import { synthesizeSignal, transcodeFixture } from '../../support/speechFixtures';

const { ffmpegPath } = readTranscriptionOptions();
// A sweep never repeats, and a shift by one millisecond exceeds the tolerance.
const sweepPath = synthesizeSignal('aevalsrc=0.5*sin(2*PI*(40+2*t)*t)', 35_000);

test.each(['adts', 'wav'] as const)(
  'successive %s spans have the samples of the whole file',
  async (format) => {
    const filePath = format === 'wav' ? sweepPath : transcodeFixture(sweepPath, 'aac', AAC_CAPTURE_OPTIONS);
    const chunks = splitCaptureFile(format, filePath);
    const { durationMs: chunkMs } = CHUNK_FORMATS[format].measureFrames(chunks[0], Infinity);
    const expectedSamples = await decodeSamples(ffmpegPath, { filePath }, { startMs: 0, endMs: 35_000 });
    const decodeLiveAudio = createLiveAudioDecoder(ffmpegPath);
    for (const [index, startMs] of [7001, 19_300, 20_100].entries()) {
      const frames = Buffer.concat(chunks.slice(index, index + 2));
      const audio = { recordingKey: 'recording', format, frames, startMs: index * chunkMs, isFinal: false };
      const samples = await decodeLiveAudio(audio, { startMs, endMs: startMs + 10_000 });
      const errors = samples.map((sample, offset) =>
        Math.abs(sample - expectedSamples[startMs * 16 + offset]),
      );
      expect(errors.reduce((maxError, error) => Math.max(maxError, error))).toBeLessThan(0.15);
    }
  },
);

test('a decoder that cannot start rejects', async () => {
  const frame = Buffer.from(`fff1584002bffc${'ff'.repeat(14)}`, 'hex');
  const audio = {
    recordingKey: 'recording',
    format: 'adts',
    frames: frame,
    startMs: 0,
    isFinal: true,
  } as const;
  await expect(
    createLiveAudioDecoder('/nonexistent/ffmpeg')(audio, { startMs: 0, endMs: 40 }),
  ).rejects.toThrow();
});

test('a span ends in the last distinct pause, and not in a shorter gap after it', () => {
  const probabilities = new Float32Array(320).fill(1).fill(0, 200, 220).fill(0, 260, 280).fill(0, 300, 303);
  expect(findSpanEndFrame(probabilities)).toBeGreaterThan(265);
  expect(findSpanEndFrame(probabilities)).toBeLessThan(275);
});
