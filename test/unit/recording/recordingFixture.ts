import { MINUTE_MS } from '@cuemark/domain';
import { installPhone, type SimulatedPhone } from '../../support/expoRecorderDouble';
import { expectGaplessAudio, launchRecorder, REQUEST, SOURCES } from './recorderHarness';

const startedRecorders: { dispose(): Promise<void> }[] = [];

export async function startRecording(
  os: 'ios' | 'android',
  { format = 'adts', sources = SOURCES, ...phoneSettings }: Record<string, any> = {},
) {
  jest.useFakeTimers();
  const phone: SimulatedPhone = Object.assign(installPhone(os, sources), phoneSettings);
  const app = await launchRecorder(phone, { format });
  startedRecorders.push(app.recorder);
  await app.recorder.start(REQUEST);

  async function expectOneCompleteNote(format: 'adts' | 'wav' = 'adts') {
    expect(app.getNotes()).toMatchObject([
      { status: 'local', source: 'mic', durationMs: Math.round(phone.capturedMs) },
    ]);
    expectGaplessAudio(await app.readAudio(), format, phone.capturedMs);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(app.listAudioPaths()).toEqual([expect.stringMatching(/^media\//)]);
    expect(phone.recorders.size).toBe(0);
  }

  function expectInterruptionNear(expectedMs: number) {
    const { markers } = app.getNotes()[0];
    expect(markers).toMatchObject([{ kind: 'interruption' }]);
    expect(Math.abs(markers[0].atMs - expectedMs)).toBeLessThan(300);
  }

  return { app, phone, expectOneCompleteNote, expectInterruptionNear };
}

export async function cleanUpRecordings() {
  for (const recorder of startedRecorders.splice(0)) await recorder.dispose();
  jest.restoreAllMocks();
}
