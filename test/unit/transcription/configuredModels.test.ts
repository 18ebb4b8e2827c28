import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CLIP_PATH, CLIP_SEGMENTS } from '../../../functions/src/engines/modelCheck/reference';
import {
  createTranscriptionEngine,
  readTranscriptionOptions,
} from '../../../functions/src/engines/transcription';
import { decodeSamples } from '../../../functions/src/engines/transcription/audio/decodeAudio';
import { findModelFiles } from '../../../functions/src/engines/transcription/sherpa/modelFiles';
import { createSherpaRecognizer } from '../../../functions/src/engines/transcription/sherpa/recognizer';
import { loadSherpaOnnx } from '../../../functions/src/engines/transcription/sherpa/sherpaOnnx';
import { createSpeakerModel } from '../../support/generatedModels/speakerModel';
import {
  createScript,
  createSenseVoiceFiles,
  createTransducerFiles,
  createWhisperFiles,
  writeModelFiles,
} from '../../support/generatedModels/speechModels';
import { synthesizeSpeech, transcodeFixture } from '../../support/speechFixtures';

// Every model here is generated, and runs in the real sherpa-onnx.
const { FFMPEG_PATH = 'ffmpeg' } = process.env;
const GREETING = [
  [80, ' Gu', 160],
  [240, 'ten', 80],
  [480, ' ', 80],
  [560, 'Tag', 160],
  [1600, '.', 80],
];
const spellScript = (tokens) => [...tokens].map((token, index) => [600 + 180 * index, token]);
const SENSE_VOICE_FILES = createSenseVoiceFiles({
  zh: spellScript([...'我们明天用', ' i', 'Phone', ...'开会。预算是50元。']),
  ja: spellScript('学校でパンを買う。'),
  ko: spellScript(['훨씬', ' 편', '할', ' 거', '야', '.']),
});

const clip = { filePath: CLIP_PATH };
const rootDirectory = mkdtempSync(path.join(tmpdir(), 'cuemark-models-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));
afterEach(() => jest.restoreAllMocks());

const writeModel = (files) => writeModelFiles(mkdtempSync(path.join(rootDirectory, 'model-')), files);
const createEngine = (environment) =>
  createTranscriptionEngine(readTranscriptionOptions({ FFMPEG_PATH, ...environment }));
const createModelEngine = (files) => createEngine({ SPEECH_MODEL_DIRECTORY: writeModel(files) });
const createRecognizer = async (files) => createSherpaRecognizer(await findModelFiles(writeModel(files)));
const listTexts = (items) => items.map(({ text }) => text);

let samples;
beforeAll(async () => {
  samples = await decodeSamples(FFMPEG_PATH, clip, { startMs: 0, endMs: 5000 });
});

describe('a NeMo transducer', () => {
  it('times words by their tokens, without their punctuation, and reports their mean log probability', async () => {
    const recognizer = await createRecognizer(createTransducerFiles(GREETING));
    expect(await recognizer({ samples, language: 'de' })).toEqual({
      words: [
        { text: 'Guten', startMs: 80, endMs: 320, confidence: expect.closeTo(Math.log(0.9)) },
        { text: 'Tag.', startMs: 560, endMs: 720, confidence: expect.closeTo(Math.log(0.9)) },
      ],
      confidence: expect.closeTo(Math.log(0.9)),
    });
  });

  it('repairs a name that sounds like a term', async () => {
    const script = [...GREETING.slice(0, 4), [800, ' Herr', 160], [1040, ' Okon', 160], [1280, 'quo.', 160]];
    const recognizer = await createRecognizer(createTransducerFiles(script, { tokenProbability: 0.7 }));
    const vocabulary = [{ text: 'Okonkwo', soundsLike: null }];
    const { words } = await recognizer({ samples, language: 'de', vocabulary });
    expect(listTexts(words)).toEqual(['Guten', 'Tag', 'Herr', 'Okonkwo.']);
  });

  it('recognises speech that is 50 dB quieter', async () => {
    const recognizer = await createRecognizer(createTransducerFiles(GREETING));
    const { words } = await recognizer({ samples: samples.map((sample) => sample / 316), language: 'de' });
    expect(listTexts(words)).toEqual(['Guten', 'Tag.']);
  });

  it.each([0, 79, 16_000])('returns no words for %i silent samples', async (sampleCount) => {
    const recognizer = await createRecognizer(createTransducerFiles(GREETING));
    expect((await recognizer({ samples: new Float32Array(sampleCount), language: null })).words).toEqual([]);
  });

  it('rejects on an inference error, and loads again after a failed load', async () => {
    const files = createTransducerFiles(GREETING);
    const directory = writeModel({ ...files, 'joiner.int8.onnx': 'truncated' });
    const recognizer = createSherpaRecognizer(await findModelFiles(directory));
    await expect(recognizer({ samples, language: null })).rejects.toMatchObject({
      message: expect.stringContaining('Failed to create'),
    });

    writeModelFiles(directory, { 'joiner.int8.onnx': createTransducerFiles([[0, 'a']])['joiner.int8.onnx'] });
    await expect(recognizer({ samples, language: null })).rejects.toMatchObject({
      message: expect.stringContaining('Reshape'),
    });
  });

  it('decodes an empty result again without the trailing silence', async () => {
    const engine = createModelEngine(
      createTransducerFiles([[160, ' Agreed.', 240]], { failsOnTrailingSilence: true }),
    );
    const filePath = synthesizeSpeech([{ voice: 'slt', text: 'Yes, I agree.' }]);
    expect(listTexts((await engine.transcribeAudio({ filePath })).segments)).toEqual(['Agreed.']);
  });

  it('loads one copy for all utterances, spans and languages', async () => {
    const createAsync = jest.spyOn(loadSherpaOnnx().OfflineRecognizer, 'createAsync');
    const engine = createModelEngine(createTransducerFiles(GREETING));
    const source = { filePath: transcodeFixture(CLIP_PATH, 'wav', ['-af', 'apad=pad_dur=3,aloop=2:2e6']) };
    const results = await Promise.all(
      ['de', 'fr'].map((language) => engine.transcribeAudio(source, { language })),
    );
    expect(results.flatMap(({ segments }) => listTexts(segments))).toEqual(Array(6).fill('Guten Tag.'));
    expect(createAsync).toHaveBeenCalledTimes(1);
  });

  it("keeps speech below the built-in model's confidence limit, and refuses speech below its own", async () => {
    const transcribeClip = (tokenProbability) =>
      createModelEngine(
        createTransducerFiles(createScript(CLIP_SEGMENTS), { tokenProbability }),
      ).transcribeAudio(clip);
    expect((await transcribeClip(0.45)).segments).toHaveLength(8);
    await expect(transcribeClip(0.25)).rejects.toMatchObject({ code: 'unsupported_language' });
  });
});

describe('SenseVoice', () => {
  it('gives Chinese, Japanese and Korean word times, also when they are decoded at once', async () => {
    const recognizer = await createRecognizer(SENSE_VOICE_FILES);
    const [chinese, japanese, korean] = await Promise.all(
      ['zh', 'ja', 'ko'].map(async (language) => (await recognizer({ samples, language })).words),
    );
    expect(listTexts(chinese).join('|')).toBe('我们|明天|用|iPhone|开会。|预算|是|50|元。');
    expect(chinese[1]).toEqual({ text: '明天', startMs: 960, endMs: 1320 });
    expect(listTexts(japanese).join('|')).toBe('学校|で|パン|を|買う。');
    expect(listTexts(korean).join('|')).toBe('훨씬|편할|거야.');
  });
});

describe('Whisper', () => {
  it('takes the language per utterance, prefers quantised files and interpolates word times', async () => {
    const files = {
      ...createWhisperFiles({ de: ' Guten Tag.', ja: 'パンを買う。' }),
      'small-encoder.onnx': '',
    };
    const recognizer = await createRecognizer(files);
    const [german, japanese] = await Promise.all(
      ['de', 'ja'].map((language) => recognizer({ samples, language })),
    );
    expect(german.words).toEqual([
      { text: 'Guten', startMs: 0, endMs: 2500 },
      { text: 'Tag.', startMs: 3000, endMs: 4500 },
    ]);
    expect(listTexts(japanese.words)).toEqual(['パン', 'を', '買う。']);
  });
});

describe('STANDARD_MODELS', () => {
  it('lists 28 languages without reading a file', async () => {
    const engine = createEngine({ STANDARD_MODELS: 'Parakeet, sense-voice', MODEL_DIRECTORY: '/absent' });
    const languages = await engine.listLanguages();
    expect(languages).toHaveLength(28);
    expect(languages).toEqual(expect.arrayContaining(['en', 'uk', 'zh', 'ja', 'ko']));
  });

  it('names an unknown id', () => {
    expect(() => createEngine({ STANDARD_MODELS: 'parrot' })).toThrow('"parrot" is not one of parakeet');
  });

  it('routes each language to its model, writes sentences in its spacing and labels speakers', async () => {
    const modelDirectory = path.join(rootDirectory, 'standard');
    writeModelFiles(
      path.join(modelDirectory, 'parakeet'),
      createTransducerFiles(createScript(CLIP_SEGMENTS)),
    );
    writeModelFiles(path.join(modelDirectory, 'sense-voice'), SENSE_VOICE_FILES);
    writeModelFiles(path.join(modelDirectory, 'titanet'), {
      'nemo_en_titanet_small.onnx': createSpeakerModel(),
    });
    const engine = createEngine({
      STANDARD_MODELS: 'parakeet,sense-voice,titanet',
      MODEL_DIRECTORY: modelDirectory,
    });
    const transcribeClip = async (language) => (await engine.transcribeAudio(clip, { language })).segments;

    const english = await transcribeClip('en');
    expect(listTexts(english).join(' ')).toBe(listTexts(CLIP_SEGMENTS).join(' '));
    expect(english.map(({ speaker }) => speaker.at(-1)).join('')).toBe('11221122');
    expect(listTexts(await transcribeClip('zh'))).toEqual(['我们明天用iPhone开会。', '预算是50元。']);
    expect(listTexts(await transcribeClip('ja'))).toEqual(['学校でパンを買う。']);
    expect(listTexts(await transcribeClip('ko'))).toEqual(['훨씬 편할 거야.']);
    await expect(transcribeClip('ar')).rejects.toMatchObject({ code: 'unsupported_language' });
  });
});

describe("SPEECH_MODEL_DIRECTORY's languages", () => {
  const createTransducer = (metadata) => createTransducerFiles([], { metadata });
  const listLanguages = (files) => createModelEngine(files).listLanguages();

  it.each([
    ['Parakeet v2', createTransducer({ url: 'nvidia/parakeet-tdt-0.6b-v2' }), 'en'],
    ['a German FastConformer', createTransducer({ url: 'nemo/models/stt_de_fastconformer' }), 'de en'],
    ['GigaAM', createTransducer({ url: 'GigaAM', language: 'Russian' }), 'ru en'],
    ['SenseVoice', SENSE_VOICE_FILES, 'zh en ja ko'],
    ['Whisper', createWhisperFiles({ tr: '', he: '' }), 'tr he en'],
    [
      'a model with languages.txt',
      { ...createTransducer(), 'languages.txt': '\uFEFFfr; DE,\r\n\r\n' },
      'fr de en',
    ],
  ])('are those of %s, with the built-in English', async (_, files, expectedLanguages) => {
    expect((await listLanguages(files)).join(' ')).toBe(expectedLanguages);
  });

  it("are Parakeet v3's 25", async () => {
    expect(await listLanguages(createTransducer())).toHaveLength(25);
  });

  it.each([
    [
      { 'encoder.int8.onnx': createTransducer()['encoder.int8.onnx'].subarray(0, 500) },
      'not a complete sherpa-onnx model',
    ],
    [
      { 'encoder.int8.onnx': 'version https://git-lfs.github.com/spec/v1\n' },
      'not a complete sherpa-onnx model',
    ],
    [{ 'encoder.int8.onnx': '' }, 'not a complete sherpa-onnx model'],
    [{ 'languages.txt': 'English' }, 'ISO 639 codes'],
  ])('name the fault of a bad file (%#)', async (files, expectedMessage) => {
    await expect(listLanguages({ ...createTransducer(), ...files })).rejects.toThrow(expectedMessage);
  });

  it('name a missing file', async () => {
    await expect(listLanguages({ 'encoder.onnx': '', 'tokens.txt': '' })).rejects.toThrow(
      'has no *decoder.onnx file',
    );
  });
});
