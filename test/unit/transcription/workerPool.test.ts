import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { decodeSamples } from '../../../functions/src/engines/transcription/audio/decodeAudio';
import { readTranscriptionOptions } from '../../../functions/src/engines/transcription/options';
import { createTaskRunner } from '../../../functions/src/engines/transcription/workerPool';
import { createSpeakerModel } from '../../support/generatedModels/speakerModel';
import { synthesizeSpeech } from '../../support/speechFixtures';
import { waitUntil } from '../../support/waitUntil';

const directory = mkdtempSync(path.join(tmpdir(), 'cuemark-pool-'));
afterAll(() => rmSync(directory, { recursive: true }));

it('runs a sherpa-onnx model again after the idle threads have exited', async () => {
  const speakerModelPath = path.join(directory, 'speaker.onnx');
  writeFileSync(speakerModelPath, createSpeakerModel());
  const options = readTranscriptionOptions({
    FFMPEG_PATH: process.env.FFMPEG_PATH,
    SPEAKER_MODEL_PATH: speakerModelPath,
  });
  const filePath = synthesizeSpeech([{ voice: 'slt', text: 'Good morning everyone.' }]);
  const samples = await decodeSamples(options.ffmpegPath, { filePath }, { startMs: 0, endMs: 2000 });
  const input = { samples, startMs: 0, language: 'en' };
  const terminateWorker = jest.spyOn(Worker.prototype, 'terminate');
  const runTask = createTaskRunner(options, 0);

  const phrases = await runTask('transcribeUtterance', input);
  await waitUntil(() => terminateWorker.mock.results.length > 0);
  await Promise.all(terminateWorker.mock.results.map(({ value }) => value));

  expect(phrases).not.toEqual([]);
  expect(await runTask('transcribeUtterance', input)).toEqual(phrases);
});
