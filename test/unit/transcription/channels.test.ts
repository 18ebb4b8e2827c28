import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createTranscriptionEngine,
  readTranscriptionOptions,
  spanCheckpointSchema,
} from '../../../functions/src/engines/transcription';
import { decodeChannels } from '../../../functions/src/engines/transcription/audio/decodeAudio';
import { encodePlayablePart } from '../../../functions/src/engines/transcription/audio/encodePlayablePart';
import { separateChannels } from '../../../functions/src/engines/transcription/audio/separateChannels';
import { combineFixtures, synthesizeSpeech } from '../../support/speechFixtures';

const options = readTranscriptionOptions({ FFMPEG_PATH: process.env.FFMPEG_PATH });
const engine = createTranscriptionEngine(options);
const directory = mkdtempSync(path.join(tmpdir(), 'cuemark-channels-'));

const FIRST_TEXT = 'i will send the contract to the customer tomorrow morning';
const SECOND_TEXT = 'we decided to move the delivery to friday because the tests are late';
const EXPECTED_LINES = [`Speaker 1: ${FIRST_TEXT}`, `Speaker 2: ${SECOND_TEXT}`];
const turns = [
  synthesizeSpeech([{ voice: 'slt', text: FIRST_TEXT }]),
  synthesizeSpeech([{ voice: 'rms', text: SECOND_TEXT }]),
];

const createSource = (filterGraph, extension?) => ({
  filePath: combineFixtures(turns, filterGraph, extension),
});
/** The first voice is in `c0`, and the second starts in `c1` after `delayMs`. */
const createStereoGraph = (delayMs = 3600) =>
  `[0]apad[first];[1]adelay=${delayMs}[second];[first][second]join=map=0.0-FL|1.0-FR`;
const formatLines = (segments) =>
  segments.map(({ speaker, text }) => `${speaker}: ${text.toLowerCase().replace(/[.,]/g, '')}`);
const transcribeLines = async (source, hints?) =>
  formatLines((await engine.transcribeAudio(source, hints)).segments);

function writeSource(fileName, bytes) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, bytes);
  return { filePath };
}

afterAll(() => rmSync(directory, { recursive: true }));

it.each([
  ['opposite polarity', 'pan=stereo|c0=c0+c1|c1=-1*c0-1*c1'],
  ['a silent first channel', 'pan=stereo|c1=c0+c1'],
  ['speech in the centre of six channels', 'pan=5.1|c2=c0+c1'],
  ['speech in the last of sixteen channels', 'pan=hexadecagonal|c15=c0+c1'],
  ['microphones that hear each other', 'pan=stereo|c0=c0+0.1*c1|c1=c1+0.1*c0'],
  ['a delayed echo of one side', 'pan=3c|c0=c0|c1=c1|c2=c1,adelay=0|0|180,pan=stereo|c0=c0+0.3*c2|c1=c1'],
  ['a mix beside its sources', 'pan=3c|c0=c0+c1|c1=c0|c2=c1'],
  ['a second speaker 34 dB quieter', 'pan=mono|c0=c0+0.02*c1'],
  ['a first speaker 40 dB quieter', 'pan=mono|c0=0.01*c0+c1'],
])('transcribes each speaker once with %s', async (_, filter) => {
  expect(
    await transcribeLines(createSource(`${createStereoGraph()},${filter}`), { speakerCount: 2 }),
  ).toEqual(EXPECTED_LINES);
});

it('mixes the channels of a stereo microphone', async () => {
  const source = createSource(`${createStereoGraph()},pan=stereo|c0=c0+0.5*c1|c1=c1+0.5*c0,adelay=0|5S`);
  const channels = await decodeChannels(options.ffmpegPath, source, { startMs: 0, endMs: 8000 });
  expect(separateChannels(channels).map(({ channel }) => channel)).toEqual([undefined]);
});

it('keeps the words, speakers and times of overlapping channels across stored spans', async () => {
  const source = createSource(createStereoGraph(1000), 'm4a');
  const spans = [
    { index: 0, startMs: 0, endMs: 2000 },
    { index: 1, startMs: 2000, endMs: 6000 },
  ];
  const results = await Promise.all(spans.map((span) => engine.transcribeSpan(source, span)));
  const checkpoints = results.map((result) => spanCheckpointSchema.parse(JSON.parse(JSON.stringify(result))));

  const segments = await engine.mergeCheckpoints(checkpoints);
  expect(formatLines(segments)).toEqual(EXPECTED_LINES);
  expect(Math.abs(segments[1].startMs - 1000)).toBeLessThan(300);
  expect(segments[0].endMs).toBeGreaterThan(3000);
  expect(await engine.mergeCheckpoints(checkpoints, { speakerCount: 1 })).toMatchObject([
    { speaker: 'Speaker 1' },
    { speaker: 'Speaker 1' },
  ]);
});

describe('several tracks', () => {
  const tracksGraph = '[0]aresample=44100,pan=stereo|c0=c0|c1=-1*c0;[1]adelay=9000';

  it.each([
    ['m4a', tracksGraph],
    ['mka', '[0]anull;[1]asetpts=PTS+9/TB'],
  ])('in %s are measured and transcribed after the first has ended', async (extension, filterGraph) => {
    const source = createSource(filterGraph, extension);
    const { durationMs } = await engine.probeAudio(source);
    const checkpoints = await Promise.all([
      engine.transcribeSpan(source, { index: 0, startMs: 0, endMs: 10_000 }),
      engine.transcribeSpan(source, { index: 1, startMs: 10_000, endMs: durationMs }),
    ]);
    const segments = await engine.mergeCheckpoints(checkpoints);
    expect(formatLines(segments)).toEqual(EXPECTED_LINES);
    expect(Math.abs(segments[1].startMs - 9000)).toBeLessThan(300);
  });

  it('are all audible in the playable copy', async () => {
    const part = await encodePlayablePart(options.ffmpegPath, createSource(tracksGraph, 'm4a'), 0);
    expect(await transcribeLines(writeSource('copy.aac', part), { speakerCount: 2 })).toEqual(EXPECTED_LINES);
  });

  it('omit a track whose codec ffmpeg lacks', async () => {
    const bytes = readFileSync(createSource(tracksGraph, 'm4a').filePath);
    bytes.write('zzzz', bytes.lastIndexOf('mp4a'));
    bytes.write('free', bytes.lastIndexOf('esds'));
    expect(await transcribeLines(writeSource('spatial.m4a', bytes))).toEqual(EXPECTED_LINES.slice(0, 1));
  });

  it('are refused beyond the limit', async () => {
    await expect(engine.probeAudio(createSource('[0]atrim=0:0.1,asplit=17', 'm4a'))).rejects.toThrow(
      'The file has 17 supported audio tracks, expected 1 to 16',
    );
  });
});
