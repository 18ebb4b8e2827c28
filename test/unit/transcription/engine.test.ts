import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createTranscriptionEngine,
  readTranscriptionOptions,
  spanCheckpointSchema,
  TranscriptionError,
} from '../../../functions/src/engines/transcription';
import { synthesizeSignal, synthesizeSpeech, transcodeFixture } from '../../support/speechFixtures';

const SENTENCES = [
  'Good morning everyone, let us review the budget for the new office.',
  'We decided to move the delivery to Friday because the tests are late.',
  'I will send the contract to the customer tomorrow morning.',
  'That sounds good, but I am worried about the price of the materials.',
];
const engine = createTranscriptionEngine(readTranscriptionOptions({ FFMPEG_PATH: process.env.FFMPEG_PATH }));
const dialogue = {
  filePath: synthesizeSpeech(SENTENCES.map((text, index) => ({ voice: index % 2 ? 'rms' : 'slt', text }))),
};
const m4aBytes = readFileSync(transcodeFixture(dialogue.filePath, 'm4a'));
const directory = mkdtempSync(path.join(tmpdir(), 'cuemark-engine-'));

const joinWords = (texts) =>
  texts
    .join(' ')
    .toLowerCase()
    .match(/[a-z]+/g)
    .join(' ');
const listTexts = (segments) => segments.map(({ text }) => text);

afterAll(() => rmSync(directory, { recursive: true }));

describe('transcription', () => {
  it('gives each sentence of a dialogue its words, speaker and time', async () => {
    const { durationMs, segments } = await engine.transcribeAudio(dialogue);
    const firstTurn = await engine.probeAudio({
      filePath: synthesizeSpeech([{ voice: 'slt', text: SENTENCES[0] }]),
    });
    const findSegment = (word) => segments.find(({ text }) => text.includes(word));

    expect(joinWords(listTexts(segments))).toContain(joinWords(SENTENCES.slice(1, 3)));
    expect(['budget', 'decided', 'contract', 'worried'].map((word) => findSegment(word).speaker)).toEqual([
      'Speaker 1',
      'Speaker 2',
      'Speaker 1',
      'Speaker 2',
    ]);
    expect(Math.abs(findSegment('decided').startMs - firstTurn.durationMs)).toBeLessThan(300);
    expect(segments.at(-1).endMs).toBeLessThanOrEqual(durationMs);
  });

  it('finds one speaker in one voice', async () => {
    const { segments } = await engine.transcribeAudio({
      filePath: synthesizeSpeech(SENTENCES.map((text) => ({ voice: 'slt', text }))),
    });
    expect([...new Set(segments.map(({ speaker }) => speaker))]).toEqual(['Speaker 1']);
  });

  it('merges stored spans that divide a sentence, and follows the speaker hint', async () => {
    const { durationMs } = await engine.probeAudio(dialogue);
    const spans = [
      { index: 1, startMs: 7000, endMs: durationMs },
      { index: 0, startMs: 0, endMs: 7000 },
    ];
    const results = await Promise.all(spans.map((span) => engine.transcribeSpan(dialogue, span)));
    const checkpoints = results.map((result) =>
      spanCheckpointSchema.parse(JSON.parse(JSON.stringify(result))),
    );
    const countSpeakers = (segments) => new Set(segments.map(({ speaker }) => speaker)).size;

    const onUnlabelledSegments = jest.fn();
    const segments = await engine.mergeCheckpoints(checkpoints, { onUnlabelledSegments });
    expect(joinWords(listTexts(onUnlabelledSegments.mock.calls[0][0]))).toBe(joinWords(listTexts(segments)));
    expect(joinWords(listTexts(segments))).toContain(joinWords(SENTENCES.slice(1, 3)));
    expect(countSpeakers(segments)).toBe(2);
    expect(countSpeakers(await engine.mergeCheckpoints(checkpoints, { speakerCount: 1 }))).toBe(1);
    expect(JSON.stringify(await engine.transcribeSpan(dialogue, spans[1]))).toBe(JSON.stringify(results[1]));
  });

  it.each(['anullsrc', 'anoisesrc=seed=1', 'sine=440:beep_factor=3'])(
    'finds no speech in %s',
    async (filter) => {
      await expect(
        engine.transcribeAudio({ filePath: synthesizeSignal(filter, 3000) }),
      ).rejects.toMatchObject({ code: 'no_speech' });
    },
  );

  it('refuses a language that the model lacks', async () => {
    await expect(engine.transcribeAudio(dialogue, { language: 'es' })).rejects.toMatchObject({
      code: 'unsupported_language',
    });
  });
});

describe('probeAudio', () => {
  it.each([
    ['empty.m4a', '', 'empty_file'],
    ['truncated.m4a', m4aBytes.subarray(0, 5000), 'corrupt_audio'],
    ['photo.heic', '\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'not_audio'],
    ['text.wav', 'Minutes of the meeting', 'not_audio'],
    ['playlist.wav', 'ffconcat version 1.0\nfile other.wav\n', 'not_audio'],
  ])('names the fault of %s', async (fileName, content, code) => {
    copyFileSync(dialogue.filePath, path.join(directory, 'other.wav'));
    const filePath = path.join(directory, fileName);
    writeFileSync(filePath, content);
    await expect(engine.probeAudio({ filePath })).rejects.toMatchObject({ code });
  });

  it('measures a file with no duration header and a wrong extension', async () => {
    const filePath = path.join(directory, 'adts.mp3');
    copyFileSync(transcodeFixture(synthesizeSignal('anoisesrc=seed=1', 3000), 'aac'), filePath);
    expect(Math.abs((await engine.probeAudio({ filePath })).durationMs - 3000)).toBeLessThan(130);
  });

  it('stops just past maxDurationMs', async () => {
    expect(await engine.probeAudio(dialogue, { maxDurationMs: 2000 })).toEqual({ durationMs: 3000 });
  });

  it('reads a URL by ranges, and reports a transport failure as retryable without the token', async () => {
    // A keepAliveTimeout can close the connection that `fetch` is about to reuse.
    const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
      if (request.url.startsWith('/missing')) return response.writeHead(404).end();
      const isInterrupted = request.url.startsWith('/interrupted');
      const bytes = isInterrupted ? readFileSync(dialogue.filePath) : m4aBytes;
      const start = Number(/\d+/.exec(request.headers.range ?? '0')[0]);
      response.writeHead(206, {
        'Content-Range': `bytes ${start}-${bytes.length - 1}/${bytes.length}`,
        'Content-Length': bytes.length - start,
      });
      if (isInterrupted) return response.write(bytes.subarray(start, 400_000), () => response.socket?.end());
      response.end(bytes.subarray(start));
    });
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    const probeUrl = (name) =>
      engine.probeAudio({ url: `http://127.0.0.1:${server.address().port}/${name}?token=secret` });
    try {
      expect((await probeUrl('audio')).durationMs).toBeGreaterThan(15_000);
      for (const name of ['missing', 'interrupted']) {
        const error = await probeUrl(name).catch((failure) => failure);
        expect(error).not.toBeInstanceOf(TranscriptionError);
        expect(error.message).toMatch(/HTTP 404|Reading the audio failed/);
        expect(error.message).not.toContain('secret');
      }
    } finally {
      server.close().closeAllConnections();
    }
  });
});
