import { CHUNK_FORMATS } from '@cuemark/domain';
import { decodeSamples } from '../../../functions/src/engines/transcription/audio/decodeAudio';
import { createLiveAudioDecoder } from '../../../functions/src/engines/transcription/live/decodeLiveAudio';
import {
  addLeftContext,
  findSpanEndFrame,
} from '../../../functions/src/engines/transcription/live/liveSpans';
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

test.each([
  [
    'before an unfinished utterance, and not in its pause',
    [
      [230, 270],
      [290, 320],
    ],
    [218, 218],
  ],
  ['before an utterance whose pause is too short to have ended it', [[230, 290]], [218, 218]],
  ['after an utterance that has ended', [[220, 260]], [268, 320]],
])('a span ends %s', (_title, speechRanges, [minFrame, maxFrame]) => {
  const probabilities = new Float32Array(320).fill(1, 0, 100);
  for (const [startFrame, endFrame] of speechRanges) probabilities.fill(1, startFrame, endFrame);
  expect(findSpanEndFrame(probabilities)).toBeGreaterThanOrEqual(minFrame);
  expect(findSpanEndFrame(probabilities)).toBeLessThanOrEqual(maxFrame);
});

test.each([
  [0, 9984, 0],
  [7001, 19_968, 25],
  [48_000, 59_904, 39_424],
  [48_000, 109_824, 38_144],
])('the span from %i to %i ms is levelled from %i ms on', (startMs, endMs, expectedStartMs) => {
  expect(addLeftContext({ startMs, endMs })).toEqual({ startMs: expectedStartMs, endMs });
});
