import { CHUNK_DURATION_MS } from '@cuemark/domain';
import {
  createTranscriptionEngine,
  readTranscriptionOptions,
} from '../../../functions/src/engines/transcription';
import { createLiveLines } from '../../../functions/src/engines/transcription/live/liveSpans';
import { createChunks } from '../../support/liveChunks';
import { combineFixtures, synthesizeSpeech } from '../../support/speechFixtures';

const engine = createTranscriptionEngine(readTranscriptionOptions({ FFMPEG_PATH: process.env.FFMPEG_PATH }));

test("an utterance with a pause near a chunk's end is recognised whole, as in the file", async () => {
  const speechPath = synthesizeSpeech([
    { voice: 'slt', text: 'I will send', pauseMs: 400 },
    { voice: 'slt', text: 'the contract to the customer tomorrow morning.' },
  ]);
  const filePath = combineFixtures([speechPath], 'adelay=17500');
  const { durationMs } = await engine.probeAudio({ filePath });
  const chunks = createChunks('wav', filePath);
  const checkpoints = [];
  for (const index of chunks.keys()) {
    const endMs = Math.min(durationMs, (index + 1) * CHUNK_DURATION_MS);
    const frames = Buffer.concat(chunks.slice(0, index + 1));
    checkpoints.push(
      await engine.transcribeLiveSpan(
        { recordingKey: 'recording', format: 'wav', frames, startMs: 0, isFinal: endMs === durationMs },
        { index, startMs: checkpoints.at(-1)?.span.endMs ?? 0, endMs },
      ),
    );
  }
  const expectedLines = createLiveLines([
    await engine.transcribeSpan({ filePath }, { index: 0, startMs: 0, endMs: durationMs }),
  ]);
  expect(expectedLines).toMatchObject([{ text: expect.stringMatching(/^I will send.* morning/) }]);
  expect(createLiveLines(checkpoints)).toEqual([
    { text: expectedLines[0].text, startMs: expect.closeTo(expectedLines[0].startMs, -2) },
  ]);
});
