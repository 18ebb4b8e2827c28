import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { PLAYABLE_PART_DURATION_MS } from '@cuemark/domain';
import { encodePlayablePart } from '../../../functions/src/engines/transcription/audio/encodePlayablePart';
import { createClipRangeSchema } from '../../../src/exporting';
import { cutClip } from '../../../src/exporting/cutClip';
import { createPlayableCopies } from '../../../src/playback';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { synthesizeSignal, transcodeFixture } from '../../support/speechFixtures';

const SAMPLES_PER_MS = 8;
const TOLERANCE_MS = 200;

/** Silence, then a tone for 3 seconds. */
const encodeTone = (extension: string, onsetMs: number) =>
  transcodeFixture(synthesizeSignal(`sine=440,adelay=${onsetMs}`, onsetMs + 3000), extension, []);

async function expectClipAroundOnset(files: MemoryFileStore, path: string, onsetMs: number) {
  const clip = await cutClip(files, path, { startMs: onsetMs - 1000, endMs: onsetMs + 1000 });
  const input = ['-i', 'pipe:0', '-ar', `${SAMPLES_PER_MS * 1000}`, '-f', 's8', 'pipe:1'];
  const samples = new Int8Array(execFileSync('ffmpeg', ['-v', 'fatal', ...input], { input: clip.content }));
  const clipOnsetMs = samples.findIndex((sample) => Math.abs(sample) > 6) / SAMPLES_PER_MS;
  expect(Math.abs(clipOnsetMs - 1000)).toBeLessThan(TOLERANCE_MS);
  expect(Math.abs(samples.length / SAMPLES_PER_MS - clipOnsetMs - 1000)).toBeLessThan(TOLERANCE_MS);
  return clip;
}

test.each([
  ['m4a', 'm4a'],
  ['aac', 'm4a'],
  ['wav', 'wav'],
  ['mp3', 'mp3'],
  ['flac', 'flac'],
  ['opus', 'ogg'],
  ['webm', 'ogg'],
])('cuts the requested range of %s into %s', async (extension, expectedExtension) => {
  const files = new MemoryFileStore();
  await files.writeFile('audio', new Uint8Array(readFileSync(encodeTone(extension, 4000))));
  expect((await expectClipAroundOnset(files, 'audio', 4000)).extension).toBe(expectedExtension);
});

test('the playable copy of a WMA keeps its times across parts, and is downloaded once', async () => {
  const onsetMs = PLAYABLE_PART_DURATION_MS + 500;
  const filePath = encodeTone('wma', onsetMs);
  const files = new MemoryFileStore();
  await files.writeFile('audio', new Uint8Array(readFileSync(filePath)));
  const note = { id: 'note', durationMs: onsetMs + 3000, remoteUrl: 'uploaded' };
  const call = jest.fn(async (_contract, { partIndex }) => ({
    adtsBase64: (await encodePlayablePart('ffmpeg', { filePath }, partIndex)).toString('base64'),
  }));
  const copies = createPlayableCopies({
    database: { getTable: () => new Map([[note.id, note]]) },
    files,
    functions: { call },
  });

  expect(await cutClip(files, 'audio', { startMs: 0, endMs: 1000 })).toBeNull();
  await expectClipAroundOnset(files, await copies.getCopyPath(note.id), onsetMs);
  await copies.getCopyPath(note.id);
  expect(call).toHaveBeenCalledTimes(2);
});

test.each([
  ['1:30', '1.45', { startMs: 90_000, endMs: 105_000 }],
  ['59:59', '1:00:01', { startMs: 3_599_000, endMs: 3_601_000 }],
  ['1:75', '2:00', 'Enter a time such as 1:30'],
  ['0:30', '30', 'Enter a time after the start'],
  ['0', '10:01', 'A clip can be up to 10 minutes long'],
  ['59:00', '1:00:02', 'The recording ends at 1:00:00'],
])('reads the clip range from %s to %s', (startMs, endMs, expected) => {
  const { data, error } = createClipRangeSchema(3_600_500).safeParse({ startMs, endMs });
  expect(data ?? error.issues[0].message).toEqual(expected);
});
