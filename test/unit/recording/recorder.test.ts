import { HOUR_MS, MAX_RECORDING_DURATION_MS, MINUTE_MS } from '@cuemark/domain';
import { addMarker } from '../../../src/recording';
import { CODECS } from '../../../src/recording/recordingDraft';
import { keepAwake, notifications } from '../../support/audioModuleDoubles';
import {
  BUILT_IN_INPUT,
  HEADSET_INPUT,
  installPhone,
  type SimulatedPhone,
} from '../../support/expoRecorderDouble';
import { decodeAudio, expectGaplessAudio, launchRecorder, REQUEST, SOURCES } from './recorderHarness';

const MEGABYTE = 1024 * 1024;

let phone: SimulatedPhone;
let app: Awaited<ReturnType<typeof launchRecorder>>;

async function startRecording(
  os: 'ios' | 'android',
  { format = 'adts', sources = SOURCES, ...phoneSettings }: Record<string, any> = {},
) {
  phone = Object.assign(installPhone(os, sources), phoneSettings);
  app = await launchRecorder(phone, { format });
  await app.recorder.start(REQUEST);
}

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

beforeEach(() => void jest.useFakeTimers());
afterEach(async () => {
  await app.recorder.dispose();
  jest.restoreAllMocks();
});

describe.each(['adts', 'wav'] as const)('format %s', (format) => {
  it('writes frame-aligned 10-second chunks that decode without a gap', async () => {
    await startRecording('ios', { format });
    await app.advanceTime(35_000);
    const chunks = await Promise.all(
      app
        .listAudioPaths()
        .filter((path) => path.endsWith('.chunk'))
        .map((path) => phone.files.readBytes(path)),
    );
    const spans = chunks.map((chunk) => CODECS[format].measureFrames(chunk, Infinity));
    expect(spans.map((span) => Math.round(span.durationMs / 100))).toEqual([
      100,
      100,
      100,
      expect.any(Number),
    ]);
    expect(spans.map((span) => span.byteLength)).toEqual(chunks.map((chunk) => chunk.length));

    await app.recorder.stop();
    await expectOneCompleteNote(format);
    expect(app.getNotes()[0].audio).toMatchObject({
      chunkCount: 4,
      sizeBytes: (await app.readAudio()).length,
    });
  });

  it('captures nothing while paused, even when a call ends', async () => {
    await startRecording('ios', { format });
    await app.advanceTime(2500);
    await app.recorder.pause();
    phone.startCall();
    phone.endCall();
    await app.advanceTime(6000);
    expect(app.getState()).toMatchObject({
      status: 'paused',
      warning: null,
      positionMs: expect.closeTo(2500, -2),
    });

    await app.recorder.resume();
    await app.advanceTime(1500);
    await app.recorder.stop();
    await expectOneCompleteNote(format);
    expect(app.getNotes()[0]).toMatchObject({ durationMs: expect.closeTo(4000, -3), markers: [] });
  });
});

it('writes an M4A file that seeks', async () => {
  await startRecording('android');
  phone.capture(30_000);
  await app.recorder.stop();
  expect(decodeAudio(await app.readAudio(), ['-ss', '22']).length / 48).toBeCloseTo(
    phone.capturedMs - 22_000,
    0,
  );
});

it('pauses the player, and releases the audio session at Stop', async () => {
  await startRecording('ios');
  expect(app.pausePlayback).toHaveBeenCalledTimes(1);
  await app.advanceTime(2000);
  expect(app.getState().status).toBe('recording');
  await app.recorder.stop();
  expect(phone).toMatchObject({ isSessionActive: false, audioMode: { allowsRecording: false } });
});

it('ignores repeated starts and stops', async () => {
  await startRecording('ios');
  await Promise.all([app.recorder.start(REQUEST), app.recorder.resume()]);
  await app.advanceTime(1000);
  await Promise.all([app.recorder.stop(), app.recorder.stop(), app.recorder.resume()]);
  await expectOneCompleteNote();
});

it('removes a note with no audio unless it has a marker', async () => {
  await startRecording('ios');
  await app.recorder.stop();
  expect(app.getNotes()).toEqual([]);

  await app.recorder.start(REQUEST);
  await addMarker(app.database, app.getState().noteId!, { kind: 'text', atMs: 400, text: 'Budget' });
  await app.recorder.stop();
  expect(app.getNotes()).toMatchObject([
    { status: 'local', audio: null, markers: [{ atMs: 0, text: 'Budget' }] },
  ]);
  expect(app.listAudioPaths()).toEqual([]);
});

it.each(['ios', 'android'] as const)('reports a denied microphone on %s until it is granted', async (os) => {
  await startRecording(os, { hasMicrophonePermission: false });
  await app.recorder.refreshPermission();
  expect(app.getState()).toMatchObject({ status: 'idle', permission: 'denied' });
  expect(app.getNotes()).toEqual([]);
  phone.hasMicrophonePermission = true;
  await app.recorder.refreshPermission();
  expect(app.getState().permission).toBe('granted');
});

describe('interruptions', () => {
  it.each([
    { isForeground: true, resumes: false, overwritesFile: false, format: 'adts' },
    { isForeground: false, resumes: true, overwritesFile: false, format: 'adts' },
    { isForeground: false, resumes: true, overwritesFile: true, format: 'adts' },
    { isForeground: false, resumes: true, overwritesFile: true, format: 'wav' },
  ] as const)(
    'keeps both parts of a recording around an iOS call: %j',
    async ({ isForeground, format, ...callEnd }) => {
      await startRecording('ios', { format });
      phone.isForeground = isForeground;
      await app.advanceTime(4500);
      phone.startCall();
      await app.advanceTime(8000);
      expect(app.getState()).toMatchObject({ status: 'interrupted', positionMs: expect.closeTo(4500, -2) });

      phone.endCall(callEnd);
      // An overwritten file grows past its former length before JavaScript runs again.
      phone.capture(6000);
      await app.advanceTime(3000);
      expect(app.getState().status).toBe('recording');
      await app.recorder.stop();
      await expectOneCompleteNote(format);
      expect(phone.capturedMs).toBeGreaterThan(6000);
      expectInterruptionNear(4500);
    },
  );

  it('marks the silence that Android records during a call', async () => {
    await startRecording('android');
    await app.advanceTime(3000);
    phone.startCall();
    await app.advanceTime(6000);
    phone.endCall();
    await app.advanceTime(2000);
    expect(app.getState().warning).toBeNull();
    await app.recorder.stop();
    await expectOneCompleteNote();
    expectInterruptionNear(3000);
  });

  it('restarts after a media services reset', async () => {
    await startRecording('ios');
    await app.advanceTime(2500);
    phone.resetMediaServices();
    await app.advanceTime(3000);
    await app.recorder.stop();
    await expectOneCompleteNote();
    expect(phone.capturedMs).toBeGreaterThan(4500);
    expectInterruptionNear(2500);
  });
});

describe('input', () => {
  it('warns of a silent microphone within 5 s, but not of a low input level', async () => {
    await startRecording('android', { levelDb: -65 });
    await app.advanceTime(8500);
    expect(app.getState().warning).toBeNull();
    phone.levelDb = -160;
    await app.advanceTime(5000);
    expect(app.getState().warning).toBe('no_input');
  });

  it('warns within 5 s of a microphone that delivers no frames, and stops the timer', async () => {
    await startRecording('android');
    await app.advanceTime(3100);
    await jest.advanceTimersByTimeAsync(5000);
    expect(app.getState().warning).toBe('no_input');
    expect(app.getState().positionMs).toBeLessThanOrEqual(phone.capturedMs + 1000);
  });

  it('keeps the first seconds, continues in WAV, then starts in WAV, when iOS does not flush AAC', async () => {
    await startRecording('ios', { buffersAacUntilStop: true });
    await app.advanceTime(8000);
    await app.recorder.stop();
    expectGaplessAudio(await app.readAudio(), 'wav', 5000);
    const leadingNote = app.getNotes()[1];
    expect(leadingNote).toMatchObject({ status: 'local', title: 'First seconds of the recording' });
    expectGaplessAudio(await app.readAudio(leadingNote), 'adts', leadingNote.durationMs);

    await app.recorder.start(REQUEST);
    await app.advanceTime(8000);
    await app.recorder.stop();
    expect(app.getNotes().map((note) => note.durationMs)).toEqual([5000, expect.closeTo(3000, -2), 8000]);
    await app.recorder.dispose();
    expect(app.listAudioPaths()).toHaveLength(3);
  });
});

describe('microphone choice', () => {
  it('uses the built-in microphone with a headset connected before or during the recording', async () => {
    await startRecording('ios', { inputs: [BUILT_IN_INPUT, HEADSET_INPUT] });
    expect(phone.activeInput).toBe(BUILT_IN_INPUT);
    for (const inputs of [[BUILT_IN_INPUT], [BUILT_IN_INPUT, HEADSET_INPUT]]) {
      phone.setInputs(inputs);
      await app.advanceTime(1000);
      expect(phone.activeInput).toBe(BUILT_IN_INPUT);
      expect(app.getState().inputs).toHaveLength(inputs.length);
    }
  });

  it.each(['ios', 'android'] as const)('keeps a choice for one recording on %s', async (os) => {
    await startRecording(os, { inputs: [BUILT_IN_INPUT, HEADSET_INPUT] });
    await app.recorder.pause();
    await app.recorder.selectInput(HEADSET_INPUT.uid);
    expect(app.getState().inputId).toBe(HEADSET_INPUT.uid);
    await app.recorder.resume();
    expect(phone.activeInput).toBe(HEADSET_INPUT);

    await app.recorder.stop();
    if (os === 'android') expect(phone.activeInput).toBe(BUILT_IN_INPUT);
    await app.recorder.start(REQUEST);
    expect(phone.activeInput).toBe(BUILT_IN_INPUT);
    await app.recorder.selectInput(HEADSET_INPUT.uid);
    expect(phone.activeInput).toBe(HEADSET_INPUT);
  });
});

describe('iOS background', () => {
  async function recordInBackground(phoneSettings = {}, foregroundMs = 5000) {
    await startRecording('ios', phoneSettings);
    await app.advanceTime(foregroundMs);
    phone.setForeground(false);
  }

  it("records through another app's audio without a notification", async () => {
    await recordInBackground();
    phone.playOtherApp();
    await app.advanceTime(50_000);
    expect(notifications.listDeliveredTitles()).toEqual([]);
    await app.recorder.stop();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(notifications.listDeliveredTitles()).toEqual([]);
    await expectOneCompleteNote();
    expect(app.getNotes()[0]).toMatchObject({ durationMs: expect.closeTo(55_000, -2), markers: [] });
  });

  it('posts "Recording paused" when the system does not resume, and continues in the foreground', async () => {
    await recordInBackground();
    phone.startCall();
    phone.endCall({ resumes: false });
    await app.advanceTime(3000);
    expect(notifications.listDeliveredTitles()).toEqual(['Recording paused']);
    phone.setForeground(true);
    await app.advanceTime(1000);
    expect(app.getState().status).toBe('recording');
    expect(notifications.listDeliveredTitles()).toEqual([]);
  });

  it('posts it when the app is suspended before its next poll, and removes it when the system resumes', async () => {
    await recordInBackground();
    await app.advanceTime(1000);
    phone.startCall();
    jest.setSystemTime(Date.now() + 30_000);
    expect(notifications.listDeliveredTitles()).toEqual(['Recording paused']);
    phone.endCall();
    await app.advanceTime(1000);
    expect(notifications.listDeliveredTitles()).toEqual([]);
  });

  it('keeps a buffering AAC recorder and all of its audio, also after a return to the foreground', async () => {
    await recordInBackground({ buffersAacUntilStop: true }, 1000);
    await app.advanceTime(19_000);
    phone.setForeground(true);
    await app.advanceTime(5000);
    expect(app.getState()).toMatchObject({ status: 'recording', warning: null, positionMs: 25_000 });
    await app.recorder.stop();
    await expectOneCompleteNote();
    expect(phone.capturedMs).toBeCloseTo(25_000, -2);
  });

  it('keeps it when the app leaves the foreground while the WAV recorder is prepared', async () => {
    await startRecording('ios', { buffersAacUntilStop: true });
    const { writeFile } = Object.getPrototypeOf(phone.files);
    jest.spyOn(phone.files, 'writeFile').mockImplementation((path, content) => {
      if (path.endsWith('.wav')) phone.setForeground(false);
      return writeFile.call(phone.files, path, content);
    });
    await app.advanceTime(8000);
    expect(phone.isForeground).toBe(false);
    await app.recorder.stop();
    await expectOneCompleteNote();
    expect(phone.capturedMs).toBeCloseTo(8000, -2);
  });
});

describe('Android background', () => {
  it('marks a call once, without timers, when the app returns during it', async () => {
    await startRecording('android');
    await app.advanceTime(2000);
    phone.setForeground(false);
    phone.capture(8000);
    phone.startCall();
    await jest.advanceTimersByTimeAsync(0);
    phone.capture(10_000);
    phone.setForeground(true);
    await app.advanceTime(5000);
    phone.endCall();
    await app.advanceTime(1000);
    await app.recorder.stop();
    expectInterruptionNear(10_000);
  });

  it('keeps the screen awake and marks each gap when notifications are denied', async () => {
    await startRecording('android', { hasNotificationPermission: false });
    for (let gapIndex = 0; gapIndex < 2; gapIndex++) {
      await app.advanceTime(4000);
      expect(keepAwake.isWindowFlagSet).toBe(true);
      phone.setForeground(false);
      await jest.advanceTimersByTimeAsync(0);
      phone.capture(9000);
      // A recreated activity has a new window.
      keepAwake.isWindowFlagSet = false;
      phone.setForeground(true);
    }
    await app.advanceTime(1000);
    await app.recorder.stop();
    await expectOneCompleteNote();
    expect(app.getNotes()[0].markers.map(({ atMs }) => Math.round(atMs / 1000))).toEqual([4, 8]);
    expect(keepAwake.isWindowFlagSet).toBe(false);
  });

  it("saves without timers when the notification's Stop button is pressed", async () => {
    await startRecording('android');
    phone.isForeground = false;
    phone.capture(55_000);
    phone.pressNotificationStop();
    await jest.advanceTimersByTimeAsync(0);
    expect(app.getState()).toMatchObject({ status: 'idle', autoSave: { reason: 'system_stop' } });
    await expectOneCompleteNote();
  });

  it('records in the foreground, with a warning, when notifications are denied', async () => {
    await startRecording('android', { hasNotificationPermission: false });
    await app.advanceTime(2000);
    expect(app.getState()).toMatchObject({ status: 'recording', warning: 'foreground_only' });
  });
});

describe('limits', () => {
  it('warns before 4 hours, then saves no more than 4 hours', async () => {
    // One-byte frames at 8 kHz keep five hours near 1 MB.
    const frame = Buffer.from([0xff, 0xf1, 0x6c, 0x40, 0x01, 0x1f, 0xfc, 0x00]);
    await startRecording('android', {
      sources: { aac: Buffer.alloc(((5 * HOUR_MS) / 128) * frame.length, frame) },
    });
    phone.capture(MAX_RECORDING_DURATION_MS - 4 * MINUTE_MS);
    await app.advanceTime(1000);
    expect(app.getState().warning).toBe('duration_limit');

    await app.recorder.pause();
    await app.recorder.resume();
    phone.capture(HOUR_MS);
    await jest.advanceTimersByTimeAsync(0);
    expect(app.getState().autoSave?.reason).toBe('duration_limit');
    expect(app.getNotes()).toMatchObject([{ status: 'local', durationMs: MAX_RECORDING_DURATION_MS }]);
  });

  it('warns of a nearly full disk, then saves and refuses to start', async () => {
    await startRecording('ios');
    phone.files.availableBytes = 100 * MEGABYTE;
    await app.advanceTime(2000);
    expect(app.getState()).toMatchObject({ status: 'recording', warning: 'low_storage' });
    phone.files.availableBytes = 40 * MEGABYTE;
    await app.advanceTime(1000);
    expect(app.getState().autoSave?.reason).toBe('low_storage');
    await expect(app.recorder.start(REQUEST)).rejects.toMatchObject({ code: 'storage_full' });
    await expectOneCompleteNote();
  });

  it('stops while there is still room to assemble the earlier segments', async () => {
    await startRecording('ios', { format: 'wav' });
    phone.capture(40_000);
    await app.recorder.pause();
    await app.recorder.resume();
    phone.files.availableBytes = 51 * MEGABYTE;
    await app.advanceTime(1000);
    expect(app.getState().autoSave?.reason).toBe('low_storage');
    await expectOneCompleteNote('wav');
  });

  it('loses nothing when a chunk write is partial', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await startRecording('ios');
    await app.advanceTime(2000);
    phone.capture(1000);
    jest.spyOn(phone.files, 'appendFile').mockImplementationOnce(async (path, content) => {
      await phone.files.appendFile(path, content.slice(0, 1001));
      throw new Error('ENOSPC');
    });
    await jest.advanceTimersByTimeAsync(1000);
    await app.advanceTime(2000);
    await app.recorder.stop();
    await expectOneCompleteNote();
  });

  it('keeps the chunks of a failed save for a retry', async () => {
    await startRecording('ios');
    await app.advanceTime(3000);
    jest.spyOn(phone.files, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(app.recorder.stop()).rejects.toMatchObject({ code: 'recording_not_saved' });
    expect(app.getState()).toMatchObject({ status: 'idle', hasUnsavedRecording: true });
    await app.recorder.recoverRecordings();
    expect(app.getState().hasUnsavedRecording).toBe(false);
    await expectOneCompleteNote();
  });
});
