import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { CODECS } from '../../../src/recording/recordingDraft';
import type { FileStore } from '../../../src/types';
import { installPhone, type SimulatedPhone } from '../../support/expoRecorderDouble';
import { expectGaplessAudio, launchRecorder, REQUEST, SOURCES } from './recorderHarness';

/** Only the frame that the native recorder had partly written can be missing. */
const MAX_LOSS_MS = 50;
// A kill during a read leaves the same files as a kill after the preceding mutation.
const MUTATIONS = ['writeFile', 'appendFile', 'moveFile', 'removePath'];

type App = Awaited<ReturnType<typeof launchRecorder>>;

const scenarioArbitrary = fc.record({
  foregroundMs: fc.integer({ min: 1000, max: 3000 }),
  backgroundMs: fc.integer({ min: 9000, max: 22_000 }),
  resumedMs: fc.integer({ min: 100, max: 2000 }),
  tailMs: fc.integer({ min: 0, max: 12_000 }),
  /** How much of the interrupted operation reaches the disk. */
  completedPercent: fc.integer({ min: 0, max: 100 }),
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs `script` until its mutation at `killIndex`. Returns false when the script finishes first. */
async function runUntilKilled(
  phone: SimulatedPhone,
  { format, killIndex, completedPercent }: { format: string; killIndex: number; completedPercent: number },
  script: (app: App) => (() => unknown)[],
): Promise<boolean> {
  let mutationCount = 0;
  let isKilled = false;
  let reportKill = () => {};
  const kill = new Promise<void>((resolve) => (reportKill = resolve));
  const takeCompleted = (items: any) => items.slice(0, Math.round((items.length * completedPercent) / 100));

  async function applyPartially(name: string, path: string, argument: any) {
    if (name === 'writeFile' || name === 'appendFile')
      return phone.files[name](path, takeCompleted(argument));
    if (name === 'moveFile') return completedPercent >= 50 && phone.files.moveFile(path, argument);
    const paths = [...phone.files.contentByPath.keys()].filter((candidate) =>
      `${candidate}/`.startsWith(`${path}/`),
    );
    for (const removedPath of takeCompleted(paths)) await phone.files.removePath(removedPath);
  }

  const files = new Proxy(phone.files as any, {
    get: (target, name: string) => async (path: string, argument: unknown) => {
      if (!isKilled && MUTATIONS.includes(name) && mutationCount++ === killIndex) {
        isKilled = true;
        phone.recorders.clear();
        await applyPartially(name, path, argument);
        reportKill();
      }
      // No error handler runs in a killed process.
      return isKilled ? new Promise(() => {}) : target[name](path, argument);
    },
  }) as FileStore;

  for (const step of script(await launchRecorder(phone, { files, format }))) {
    if (!isKilled) await Promise.race([step(), kill]);
  }
  jest.clearAllTimers();
  phone.recorders.clear();
  return isKilled;
}

function createRecordingSteps(phone: SimulatedPhone, { recorder }: App, scenario: Scenario) {
  const createPollSteps = (durationMs: number) =>
    Array.from({ length: Math.ceil(durationMs / 1000) }, (_, index) => () => {
      phone.capture(Math.min(1000, durationMs - index * 1000));
      jest.advanceTimersByTime(1000);
      return new Promise(setImmediate);
    });
  return [
    () => recorder.start(REQUEST),
    ...createPollSteps(scenario.foregroundMs),
    () => phone.capture(scenario.backgroundMs),
    () => recorder.pause(),
    () => recorder.resume(),
    ...createPollSteps(scenario.resumedMs),
    () => phone.capture(scenario.tailMs),
  ];
}

const decodedDigests = new Set<string>();

async function expectRecovery(phone: SimulatedPhone, format: 'adts' | 'wav') {
  const app = await launchRecorder(phone);
  await app.recorder.recoverRecordings();
  if (phone.capturedMs === 0) return expect(app.getNotes()).toEqual([]);

  expect(app.getNotes()).toMatchObject([{ status: 'local' }]);
  const [{ durationMs }] = app.getNotes();
  expect(phone.capturedMs - durationMs).toBeLessThanOrEqual(MAX_LOSS_MS);
  // A kill between preparing a segment and storing its path leaves a capture file that holds no audio.
  const isEmptyCaptureFile = (path: string) => {
    const content = phone.files.contentByPath.get(path)!;
    return path.startsWith('ExpoAudio/') && CODECS[format].findPayloadOffset(content) === content.length;
  };
  expect(app.listAudioPaths().filter((path) => !isEmptyCaptureFile(path))).toEqual([
    expect.stringMatching(/^media\//),
  ]);
  const audio = await app.readAudio();
  // Most kill points give the same file, which ffmpeg then decodes once.
  const digest = createHash('sha1').update(audio).update(String(durationMs)).digest('hex');
  if (!decodedDigests.has(digest)) expectGaplessAudio(audio, format, durationMs);
  decodedDigests.add(digest);
}

/** Calls `run` with every kill index, until a run finishes without being killed. */
function assertForEveryKillPoint(
  format: 'adts' | 'wav',
  run: (phone: SimulatedPhone, scenario: Scenario, killIndex: number) => Promise<boolean>,
) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    let killIndex = 0;
    for (let isKilled = true; isKilled; killIndex++) {
      const phone = installPhone('ios', SOURCES);
      isKilled = await run(phone, scenario, killIndex);
      await expectRecovery(phone, format);
    }
    expect(killIndex).toBeGreaterThan(8);
  });
  return fc.assert(property, {
    seed: 20270107,
    numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 2),
    unbiased: true,
    endOnFailure: true,
  });
}

beforeEach(() => void jest.useFakeTimers({ doNotFake: ['setImmediate'] }));

describe.each(['adts', 'wav'] as const)('format %s', (format) => {
  it('recovers one playable note after a kill at any file operation of record and stop', () =>
    assertForEveryKillPoint(format, (phone, scenario, killIndex) =>
      runUntilKilled(phone, { ...scenario, format, killIndex }, (app) => [
        ...createRecordingSteps(phone, app, scenario),
        () => app.recorder.stop(),
      ]),
    ));

  it('does not repeat audio when a power cut leaves the capture file shorter than its chunks', async () => {
    const phone = installPhone('ios', SOURCES);
    const app = await launchRecorder(phone, { format });
    await app.recorder.start(REQUEST);
    await app.advanceTime(12_000);
    jest.clearAllTimers();
    const capturePath = app.listAudioPaths().find((path) => path.startsWith('ExpoAudio/'))!;
    await phone.files.writeFile(capturePath, (await phone.files.readBytes(capturePath)).slice(0, -5000));
    await expectRecovery(phone, format);
  });

  it('recovers one playable note after a kill at any file operation of recovery', () =>
    assertForEveryKillPoint(format, async (phone, scenario, killIndex) => {
      await runUntilKilled(phone, { ...scenario, format, killIndex: Infinity }, (app) =>
        createRecordingSteps(phone, app, scenario),
      );
      return runUntilKilled(phone, { ...scenario, format, killIndex }, (app) => [
        () => app.recorder.recoverRecordings(),
      ]);
    }));
});
