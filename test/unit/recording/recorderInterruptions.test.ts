import { MINUTE_MS } from '@cuemark/domain';
import { keepAwake, notifications } from '../../support/audioModuleDoubles';
import { cleanUpRecordings, startRecording } from './recordingFixture';

afterEach(cleanUpRecordings);

describe('interruptions', () => {
  it.each([
    { isForeground: true, resumes: false, overwritesFile: false, format: 'adts' },
    { isForeground: false, resumes: true, overwritesFile: false, format: 'adts' },
    { isForeground: false, resumes: true, overwritesFile: true, format: 'adts' },
    { isForeground: false, resumes: true, overwritesFile: true, format: 'wav' },
  ] as const)(
    'keeps both parts of a recording around an iOS call: %j',
    async ({ isForeground, format, ...callEnd }) => {
      const { app, phone, expectOneCompleteNote, expectInterruptionNear } = await startRecording('ios', {
        format,
      });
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
    const { app, phone, expectOneCompleteNote, expectInterruptionNear } = await startRecording('android');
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
    const { app, phone, expectOneCompleteNote, expectInterruptionNear } = await startRecording('ios');
    await app.advanceTime(2500);
    phone.resetMediaServices();
    await app.advanceTime(3000);
    await app.recorder.stop();
    await expectOneCompleteNote();
    expect(phone.capturedMs).toBeGreaterThan(4500);
    expectInterruptionNear(2500);
  });
});

describe('iOS background', () => {
  async function recordInBackground(phoneSettings = {}, foregroundMs = 5000) {
    const fixture = await startRecording('ios', phoneSettings);
    await fixture.app.advanceTime(foregroundMs);
    fixture.phone.setForeground(false);
    return fixture;
  }

  it("records through another app's audio without a notification", async () => {
    const { app, phone, expectOneCompleteNote } = await recordInBackground();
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
    const { app, phone } = await recordInBackground();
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
    const { app, phone } = await recordInBackground();
    await app.advanceTime(1000);
    phone.startCall();
    jest.setSystemTime(Date.now() + 30_000);
    expect(notifications.listDeliveredTitles()).toEqual(['Recording paused']);
    phone.endCall();
    await app.advanceTime(1000);
    expect(notifications.listDeliveredTitles()).toEqual([]);
  });

  it('keeps a buffering AAC recorder and all of its audio, also after a return to the foreground', async () => {
    const { app, phone, expectOneCompleteNote } = await recordInBackground(
      { buffersAacUntilStop: true },
      1000,
    );
    await app.advanceTime(19_000);
    phone.setForeground(true);
    await app.advanceTime(5000);
    expect(app.getState()).toMatchObject({ status: 'recording', warning: null, positionMs: 25_000 });
    await app.recorder.stop();
    await expectOneCompleteNote();
    expect(phone.capturedMs).toBeCloseTo(25_000, -2);
  });

  it('keeps it when the app leaves the foreground while the WAV recorder is prepared', async () => {
    const { app, phone, expectOneCompleteNote } = await startRecording('ios', { buffersAacUntilStop: true });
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
    const { app, phone, expectInterruptionNear } = await startRecording('android');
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
    const { app, phone, expectOneCompleteNote } = await startRecording('android', {
      hasNotificationPermission: false,
    });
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
    const { app, phone, expectOneCompleteNote } = await startRecording('android');
    phone.isForeground = false;
    phone.capture(55_000);
    phone.pressNotificationStop();
    await jest.advanceTimersByTimeAsync(0);
    expect(app.getState()).toMatchObject({ status: 'idle', autoSave: { reason: 'system_stop' } });
    await expectOneCompleteNote();
  });

  it('records in the foreground, with a warning, when notifications are denied', async () => {
    const { app } = await startRecording('android', { hasNotificationPermission: false });
    await app.advanceTime(2000);
    expect(app.getState()).toMatchObject({ status: 'recording', warning: 'foreground_only' });
  });
});
