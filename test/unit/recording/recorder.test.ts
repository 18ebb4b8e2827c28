import { addMarker } from '../../../src/recording';
import { CODECS } from '../../../src/recording/recordingDraft';
import { BUILT_IN_INPUT, HEADSET_INPUT } from '../../support/expoRecorderDouble';
import { decodeAudio, expectGaplessAudio, REQUEST } from './recorderHarness';
import { cleanUpRecordings, startRecording } from './recordingFixture';

afterEach(cleanUpRecordings);

describe.each(['adts', 'wav'] as const)('format %s', (format) => {
  it('writes frame-aligned 10-second chunks that decode without a gap', async () => {
    const { app, phone, expectOneCompleteNote } = await startRecording('ios', { format });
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
    const { app, phone, expectOneCompleteNote } = await startRecording('ios', { format });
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
  const { app, phone } = await startRecording('android');
  phone.capture(30_000);
  await app.recorder.stop();
  expect(decodeAudio(await app.readAudio(), ['-ss', '22']).length / 48).toBeCloseTo(
    phone.capturedMs - 22_000,
    0,
  );
});

it('pauses the player, and releases the audio session at Stop', async () => {
  const { app, phone } = await startRecording('ios');
  expect(app.pausePlayback).toHaveBeenCalledTimes(1);
  await app.advanceTime(2000);
  expect(app.getState().status).toBe('recording');
  await app.recorder.stop();
  expect(phone).toMatchObject({ isSessionActive: false, audioMode: { allowsRecording: false } });
});

it('ignores repeated starts and stops', async () => {
  const { app, expectOneCompleteNote } = await startRecording('ios');
  await Promise.all([app.recorder.start(REQUEST), app.recorder.resume()]);
  await app.advanceTime(1000);
  await Promise.all([app.recorder.stop(), app.recorder.stop(), app.recorder.resume()]);
  await expectOneCompleteNote();
});

it('removes a note with no audio unless it has a marker', async () => {
  const { app } = await startRecording('ios');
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
  const { app, phone } = await startRecording(os, { hasMicrophonePermission: false });
  await app.recorder.refreshPermission();
  expect(app.getState()).toMatchObject({ status: 'idle', permission: 'denied' });
  expect(app.getNotes()).toEqual([]);
  phone.hasMicrophonePermission = true;
  await app.recorder.refreshPermission();
  expect(app.getState().permission).toBe('granted');
});

describe('input', () => {
  it('warns of a silent microphone within 5 s, but not of a low input level', async () => {
    const { app, phone } = await startRecording('android', { levelDb: -65 });
    await app.advanceTime(8500);
    expect(app.getState().warning).toBeNull();
    phone.levelDb = -160;
    await app.advanceTime(5000);
    expect(app.getState().warning).toBe('no_input');
  });

  it('warns within 5 s of a microphone that delivers no frames, and stops the timer', async () => {
    const { app, phone } = await startRecording('android');
    await app.advanceTime(3100);
    await jest.advanceTimersByTimeAsync(5000);
    expect(app.getState().warning).toBe('no_input');
    expect(app.getState().positionMs).toBeLessThanOrEqual(phone.capturedMs + 1000);
  });

  it('keeps the first seconds, continues in WAV, then starts in WAV, when iOS does not flush AAC', async () => {
    const { app } = await startRecording('ios', { buffersAacUntilStop: true });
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
    const { app, phone } = await startRecording('ios', { inputs: [BUILT_IN_INPUT, HEADSET_INPUT] });
    expect(phone.activeInput).toBe(BUILT_IN_INPUT);
    for (const inputs of [[BUILT_IN_INPUT], [BUILT_IN_INPUT, HEADSET_INPUT]]) {
      phone.setInputs(inputs);
      await app.advanceTime(1000);
      expect(phone.activeInput).toBe(BUILT_IN_INPUT);
      expect(app.getState().inputs).toHaveLength(inputs.length);
    }
  });

  it.each(['ios', 'android'] as const)('keeps a choice for one recording on %s', async (os) => {
    const { app, phone } = await startRecording(os, { inputs: [BUILT_IN_INPUT, HEADSET_INPUT] });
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
