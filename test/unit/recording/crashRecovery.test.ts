import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { CODECS } from '../../../src/recording/recordingDraft';
import type { FileStore } from '../../../src/types';
import { storePulledRecords } from '../../support/createTestDatabase';
import { installPhone, type SimulatedPhone } from '../../support/expoRecorderDouble';
import { FILE_DAMAGE } from '../../support/fileDamage';
import { limitDiskSpace } from '../../support/limitDiskSpace';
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

/** Also verifies the recovered audio, which removes its sources. */
async function launchAndRecover(phone: SimulatedPhone) {
  const app = await launchRecorder(phone);
  await app.recorder.recoverRecordings();
  await app.recorder.dispose();
  return app;
}

async function expectRecovery(phone: SimulatedPhone, format: 'adts' | 'wav') {
  const app = await launchAndRecover(phone);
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

/** Duration of the audio that only `path` holds: a chunk without its capture file, or a capture file's uncopied end. */
function measureUniqueAudioMs(contentByPath: Map<string, Uint8Array>, path: string, format: 'adts' | 'wav') {
  const paths = [...contentByPath.keys()];
  const measureDurationMs = (bytes: Uint8Array) => CODECS[format].measureFrames(bytes, Infinity).durationMs;
  const isCapturePath = (candidate: string) => candidate.startsWith('ExpoAudio/');
  const isInCaptureFile = (chunkPath: string) =>
    paths
      .filter(isCapturePath)
      .some((capturePath) =>
        Buffer.from(contentByPath.get(capturePath)).includes(contentByPath.get(chunkPath)),
      );
  if (paths.some((candidate) => candidate.startsWith('media/'))) return 0;
  if (path.endsWith('.chunk')) return isInCaptureFile(path) ? 0 : measureDurationMs(contentByPath.get(path));
  if (!isCapturePath(path)) return 0;
  const copiedChunks = paths
    .filter((candidate) => candidate.endsWith('.chunk'))
    .map((chunkPath) => contentByPath.get(chunkPath))
    .filter((chunk) => Buffer.from(contentByPath.get(path)).includes(chunk));
  return measureDurationMs(contentByPath.get(path)) - measureDurationMs(Buffer.concat(copiedChunks));
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  jest.spyOn(console, 'warn').mockImplementation();
});

describe.each(['adts', 'wav'] as const)('format %s', (format) => {
  it('recovers one playable note after a kill at any file operation of record, stop and verification', () =>
    assertForEveryKillPoint(format, (phone, scenario, killIndex) =>
      runUntilKilled(phone, { ...scenario, format, killIndex }, (app) => [
        ...createRecordingSteps(phone, app, scenario),
        () => app.recorder.stop(),
        () => app.recorder.dispose(),
      ]),
    ));

  it('recovers one playable note after a full disk at any write, and leaves no partial output', () =>
    assertForEveryKillPoint(format, async (phone, scenario, writeIndex) => {
      const { files, disk } = limitDiskSpace(phone.files, writeIndex, scenario.completedPercent / 100);
      const app = await launchRecorder(phone, { files, format });
      for (const step of [...createRecordingSteps(phone, app, scenario), () => app.recorder.stop()])
        await Promise.allSettled([step()]);
      jest.clearAllTimers();
      expect(app.listAudioPaths().filter((path) => path.includes('output'))).toEqual([]);
      return disk.capacityBytes < Infinity;
    }));

  it(
    'loses only what a zeroed or truncated file alone held, after a power cut at any file operation',
    () =>
      assertForEveryKillPoint(format, async (phone, scenario, killIndex) => {
        const isKilled = await runUntilKilled(phone, { ...scenario, format, killIndex }, (app) => [
          ...createRecordingSteps(phone, app, scenario),
          () => app.recorder.stop(),
        ]);
        const intactContent = new Map(phone.files.contentByPath);
        for (const [pathIndex, [path, content]] of [...intactContent].entries()) {
          const damageBytes = Object.values(FILE_DAMAGE)[(killIndex + pathIndex) % 2];
          await phone.files.writeFile(
            path,
            damageBytes(content, killIndex % 3 ? scenario.completedPercent / 101 : 0),
          );
          const uniqueMs = measureUniqueAudioMs(intactContent, path, format);
          if (uniqueMs < 1) await expectRecovery(phone, format);
          else {
            const lostMs =
              phone.capturedMs - ((await launchAndRecover(phone)).getNotes()[0]?.durationMs ?? 0);
            expect(lostMs).toBeLessThanOrEqual(uniqueMs + MAX_LOSS_MS);
            expect(lostMs).toBeGreaterThan(-MAX_LOSS_MS);
          }
          phone.files.contentByPath = new Map(intactContent);
        }
        return isKilled;
      }),
    120_000,
  );

  it('keeps the audio when the journal lines that Stop wrote are zeroed after the chunks were removed', async () => {
    const phone = installPhone('ios', SOURCES);
    const app = await launchRecorder(phone, { format });
    await app.recorder.start(REQUEST);
    phone.capture(25_000);
    const journalPath = 'database/changes.1.journal';
    const intactLength = await phone.files.getSize(journalPath);
    await app.recorder.dispose();
    expect(app.listAudioPaths()).toHaveLength(1);
    await phone.files.writeFile(
      journalPath,
      (await phone.files.readBytes(journalPath)).fill(0, intactLength),
    );
    await expectRecovery(phone, format);
  });

  it('completes a note whose audio is assembled but whose draft is lost', async () => {
    const phone = installPhone('ios', SOURCES);
    const app = await launchRecorder(phone, { format });
    await app.recorder.start(REQUEST);
    const recordingNotes = app.getNotes();
    phone.capture(5000);
    await app.recorder.dispose();
    await storePulledRecords(app.database, 'notes', recordingNotes);
    await expectRecovery(phone, format);
  });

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
        () => app.recorder.dispose(),
      ]);
    }));
});
