import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createId,
  DEFAULT_PROCESSING_OPTIONS,
  getServerCapabilitiesContract,
  MINUTE_MS,
  startProcessingContract,
} from '@cuemark/domain';
import { grantPlan, seedNote } from '../../dev/demo/serverSeeds';
import { startStandardModels } from '../../dev/scripts/standardModels';
import { getNoteCollection } from '../../functions/src/data/notes/noteRecords';
import { CLIP_PATH, CLIP_SEGMENTS } from '../../functions/src/engines/modelCheck/reference';
import { getServerContext } from '../support/emulatorAdmin';
import { connectTestUser, createEmulatorClient } from '../support/emulatorClient';
import { createStandardModelFiles } from '../support/generatedModels/standardModels';
import { startModelMirror } from '../support/modelMirror';
import { readNoteChildren, readNoteSegments } from '../support/processingSeeds';
import { startSeparateBackend } from '../support/separateBackend';
import { waitUntil } from '../support/waitUntil';

// The models are generated and scripted: these tests cover the path, and not the quality of trained weights.
const { LLAMA_SERVER_PATH, FFMPEG_PATH } = process.env;
const TEST_TIMEOUT_MS = 5 * MINUTE_MS;
jest.setTimeout(TEST_TIMEOUT_MS);

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'cuemark-standard-'));
const cleanups: (() => unknown)[] = [() => rmSync(rootDirectory, { recursive: true })];
const addCleanup = (cleanup) => cleanups.unshift(cleanup);
afterAll(async () => {
  for (const cleanup of cleanups) await cleanup();
});

/** Returns what `npm run dev -- --standard-models` runs first, on a new machine with a mirror of `filesById`. */
async function createFixture(filesById, llamaServerPath = LLAMA_SERVER_PATH) {
  const mirror = await startModelMirror(filesById);
  addCleanup(mirror.stop);
  const dataDirectory = mkdtempSync(path.join(rootDirectory, 'data-'));
  const environment = {
    FFMPEG_PATH,
    LLAMA_SERVER_PATH: llamaServerPath,
    LLAMA_ARG_THREADS: '1',
    MODEL_DIRECTORY: path.join(dataDirectory, 'models'),
    MODEL_MIRROR_URL: mirror.url,
  };
  async function startModels() {
    let log = '';
    const output = { isTTY: false, write: (text) => (log += text) };
    const settings = await startStandardModels(mirror.manifest, {
      environment,
      dataDirectory,
      output,
      addCleanup,
    });
    return { settings, log };
  }
  return { mirror, startModels };
}

async function processClip(language: string) {
  const { firestore } = getServerContext();
  const { userId, server } = await connectTestUser();
  await grantPlan(userId);
  const seededNote = await seedNote(userId, { audioPath: CLIP_PATH, durationMs: 17_000 });
  const options = { ...DEFAULT_PROCESSING_OPTIONS, language };
  await server.functions.call(startProcessingContract, {
    noteId: seededNote.id,
    requestId: createId(),
    options,
  });
  const reference = getNoteCollection(firestore, seededNote, 'notes').doc(seededNote.id);
  // The emulator loses a commit that lands while it adds a listener.
  await waitUntil(async () => (await reference.get()).get('status') !== 'processing', TEST_TIMEOUT_MS);
  const note = (await reference.get()).data();
  expect(note.status).toBe('processed');
  return { note, segments: await readNoteSegments(note) };
}

(LLAMA_SERVER_PATH ? describe : describe.skip)('from download to notes', () => {
  let fixture, firstStart;
  beforeAll(async () => {
    fixture = await createFixture(createStandardModelFiles());
    firstStart = await fixture.startModels();
    const backend = await startSeparateBackend(firstStart.settings);
    addCleanup(backend.stop);
    Object.assign(process.env, backend.environment);
  });

  it('downloads, checks and adopts every model', () => {
    expect(firstStart.log).toMatch(/^100%, /m);
    expect(firstStart.log).toMatch(/parakeet \(speech\) passed: 100% of words right, [\d.]+x real time/);
    expect(firstStart.log).toMatch(/Qwen3.* \(writing\) passed: 50% of decisions and to-dos right/);
    expect(firstStart.settings.STANDARD_MODELS).toBe('parakeet,sense-voice,titanet,qwen3');
  });

  it('reports 28 languages and writing, without an account', async () => {
    const report = await createEmulatorClient().backend.publicFunctions.call(
      getServerCapabilitiesContract,
      null,
    );
    expect([report.languages.length, report.canWrite]).toEqual([28, true]);
  });

  it('turns a recording into written notes that cite their moments', async () => {
    const { note, segments } = await processClip('en');
    const findSegment = (text) => segments.find((segment) => segment.text.startsWith(text));
    expect(segments.map(({ text }) => text).join(' ')).toBe(CLIP_SEGMENTS.map(({ text }) => text).join(' '));
    expect(note.suggestedTitle).toBe('Office move postponed');

    const outputs = await readNoteChildren(note, 'aiOutputs');
    expect(outputs.find(({ kind }) => kind === 'decisions').items).toMatchObject([
      { text: 'Keep the current building until spring.', startMs: findSegment('We stay').startMs },
    ]);
    expect(await readNoteChildren(note, 'todos')).toMatchObject([
      {
        text: 'Send the landlord the letter.',
        assignee: 'Speaker 2',
        isDoubtful: false,
        startMs: findSegment('I will send').startMs,
      },
    ]);
  });

  it('transcribes Chinese with SenseVoice', async () => {
    const { segments } = await processClip('zh');
    expect(segments.map(({ text }) => text)).toEqual(['房租太高了。', '我们决定春天再搬。']);
  });

  it('starts again without the mirror and without another check', async () => {
    fixture.mirror.stop();
    const { settings, log } = await fixture.startModels();
    expect(settings.STANDARD_MODELS).toBe(firstStart.settings.STANDARD_MODELS);
    expect(log).not.toContain('Checking');
  });

  it('adopts no model that fails, and says why', async () => {
    const { startModels } = await createFixture({
      parakeet: { ...createStandardModelFiles().parakeet, 'joiner.int8.onnx': Buffer.from('not a model') },
      qwen3: { 'Qwen3-4B-Instruct-2507-Q4_K_M.gguf': Buffer.from('not a model') },
    });
    const { settings, log } = await startModels();
    expect(settings).toEqual({ MODEL_DIRECTORY: expect.any(String), STANDARD_MODELS: '' });
    expect(log).toMatch(/joiner.int8.onnx failed:Protobuf parsing failed.\nContinuing without parakeet/);
    expect(log).toMatch(/llama-server did not start: it ended with exit code 1 .*Continuing without qwen3/s);
  });
});

it('quotes the log of a llama-server that does not start', async () => {
  const { startModels } = await createFixture({ qwen3: createStandardModelFiles().qwen3 }, process.execPath);
  expect((await startModels()).log).toMatch(
    /llama-server.log ends:.*bad option: --.*Continuing without qwen3/s,
  );
});

it('downloads no language model without llama-server, and names the prerequisite', async () => {
  const { mirror, startModels } = await createFixture(
    { qwen3: createStandardModelFiles().qwen3 },
    '/absent/llama-server',
  );
  const sendFile = jest.spyOn(mirror, 'sendFile');
  expect((await startModels()).log).toContain("Skipping qwen3: it needs llama.cpp's llama-server");
  expect(sendFile).not.toHaveBeenCalled();
});
