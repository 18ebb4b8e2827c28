import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readModelDirectory } from '../../../functions/src/engines/transcription/sherpa/modelDirectory';
import { createSherpaRecognizer } from '../../../functions/src/engines/transcription/sherpa/recognizer';
import { labelSpeakers } from '../../../functions/src/engines/transcription/speakers/labelSpeakers';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'cuemark-models-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

function readModel(fileNames, languages = 'en de') {
  const directory = mkdtempSync(path.join(rootDirectory, 'model-'));
  for (const fileName of fileNames) writeFileSync(path.join(directory, fileName), '');
  writeFileSync(path.join(directory, 'languages.txt'), languages);
  return readModelDirectory(directory);
}

async function recognizeWithResult(model, result) {
  const setConfig = jest.fn();
  const OfflineRecognizer = jest.fn(() => ({
    createStream: () => ({ acceptWaveform() {} }),
    decode() {},
    getResult: () => result,
    setConfig,
  }));
  const { words } = await createSherpaRecognizer({ OfflineRecognizer }, model)(
    new Float32Array(16_000),
    'de',
  );
  return { words, modelConfig: (setConfig.mock.lastCall ?? OfflineRecognizer.mock.lastCall)[0].modelConfig };
}

describe('SPEECH_MODEL_DIRECTORY', () => {
  it("groups a transducer's timed tokens into words", async () => {
    const model = await readModel(
      ['encoder.int8.onnx', 'decoder.int8.onnx', 'joiner.int8.onnx', 'tokens.txt'],
      '\uFEFFen, DE\r\n',
    );
    const { words, modelConfig } = await recognizeWithResult(model, {
      text: 'Guten Tag',
      tokens: [' Gu', 'ten', ' Tag'],
      timestamps: [0.08, 0.24, 0.48],
    });
    expect(model.languages).toEqual(['en', 'de']);
    expect(modelConfig.modelType).toBe('nemo_transducer');
    expect(words).toEqual([
      { text: 'Guten', startMs: 80, endMs: 480 },
      { text: 'Tag', startMs: 480, endMs: 800 },
    ]);
  });

  it('gives Whisper the language and its quantised files, and interpolates word times', async () => {
    const model = await readModel([
      'small-encoder.onnx',
      'small-encoder.int8.onnx',
      'small-decoder.onnx',
      'small-tokens.txt',
    ]);
    const { words, modelConfig } = await recognizeWithResult(model, {
      text: ' Guten Tag.',
      tokens: [' Guten', ' Tag', '.'],
      timestamps: [],
    });
    expect(modelConfig.whisper).toMatchObject({ language: 'de', encoder: expect.stringContaining('int8') });
    expect(words).toEqual([
      { text: 'Guten', startMs: 0, endMs: 500 },
      { text: 'Tag.', startMs: 600, endMs: 1000 },
    ]);
  });

  it('names a missing file and an invalid language list', async () => {
    await expect(readModel(['encoder.onnx'])).rejects.toThrow('has no *decoder.onnx file');
    await expect(readModel([], 'English')).rejects.toThrow('ISO 639 codes');
  });
});

describe('SPEAKER_MODEL_PATH', () => {
  it.each([1, 3])('counts %i speakers in synthetic embeddings that are half noise', async (speakerCount) => {
    const expectedLabels = Array.from({ length: 60 }, (_, index) => Math.floor(index / 4) % speakerCount);
    const phrases = expectedLabels.map((label, index) => ({
      words: [{ text: 'Yes.', startMs: index * 2000, endMs: index * 2000 + 1500 }],
      speakerFeatures: Buffer.from(
        new Int8Array(192).map(
          (_, dimension) => 50 * (Math.sin(dimension * (label + 1)) + Math.sin(dimension ** 2 * (index + 1))),
        ).buffer,
      ).toString('base64'),
    }));
    expect(await labelSpeakers({ phrases, featureKind: 'embedding', speakerCount: null })).toEqual(
      expectedLabels,
    );
  });
});
