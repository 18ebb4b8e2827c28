import { BUILT_IN_CAPABILITIES, createBillingError, createCommonError } from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import { launchRecorder, REQUEST, SOURCES } from '../recording/recorderHarness';
import {
  getPrepaidMinutes,
  LIVE_SESSIONS,
  LiveTranscriber,
  startAutomaticProcessing,
  startLiveSessionCleanup,
  startLiveTranscription,
} from '../../../src/processing';
import { installPhone, type SimulatedPhone } from '../../support/expoRecorderDouble';
import { assembleChunks } from '../../support/liveChunks';

let phone: SimulatedPhone;
/** Every chunk that reached the server, a repeated one included. */
let receivedChunks: Buffer[];

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  phone = installPhone('android', SOURCES);
  receivedChunks = [];
});
afterEach(() => jest.clearAllTimers());

async function receiveChunks(_contract, { chunksBase64 = [], firstSpanIndex }) {
  receivedChunks.push(...chunksBase64.map((chunk) => Buffer.from(chunk, 'base64')));
  const lines = receivedChunks.map((_, index) => ({ startMs: index, text: `line${index}` }));
  const { length } = lines;
  return {
    chunkCount: length,
    spanCount: length,
    chargedMinutes: 1,
    lines: lines.slice(firstSpanIndex ?? length),
  };
}

async function launchApp({ isEntitled = true, ...preferenceValues } = {}) {
  const app = await launchRecorder(phone);
  const network = createStore(() => ({ isOnline: true }));
  const preferences = createStore(() => ({
    isLiveTranscriptEnabled: true,
    automaticScenarios: [],
    serverCapabilities: BUILT_IN_CAPABILITIES,
    spokenLanguage: 'en',
    notesLanguage: null,
    ...preferenceValues,
  }));
  const sharingConsent = createStore(() => ({ orgId: null }));
  const call = jest.fn(receiveChunks);
  const canUpload = () => network.getState().isOnline;
  const liveTranscriber = new LiveTranscriber({ ...app, files: phone.files, functions: { call }, canUpload });
  const requestProcessing = jest.fn((noteId: string) => liveTranscriber.sendLastChunks(noteId));
  const dependencies = {
    database: app.database,
    recorder: app.recorder.store,
    preferences,
    liveTranscriber,
    sharingConsent,
    functions: { call },
    processing: { requestProcessing },
    mediaTransfers: {
      canUpload,
      subscribeToUploadConditions: network.subscribe,
      abortAutomaticUpload: jest.fn(),
    },
    isEntitled: () => isEntitled,
  };
  for (const startService of [startLiveTranscription, startAutomaticProcessing, startLiveSessionCleanup])
    startService(dependencies);
  return {
    ...app,
    network,
    preferences,
    call,
    liveTranscriber,
    sharingConsent,
    requestProcessing,
    getTexts: () => liveTranscriber.store.getState().lines.map(({ text }) => text),
    async recordAudio(durationMs: number, request: object = REQUEST) {
      await app.recorder.start(request);
      await app.advanceTime(durationMs);
    },
    async stopRecording() {
      await app.recorder.stop();
      await jest.advanceTimersByTimeAsync(100);
    },
    async expectEachChunkOnce() {
      expect(assembleChunks('adts', receivedChunks).content.equals(await app.readAudio())).toBe(true);
    },
  };
}

test('each chunk is sent once: when it closes, at a pause, after an outage and after a lost reply', async () => {
  const app = await launchApp();
  await app.recordAudio(12_000);
  expect(app.getTexts()).toEqual(['line0']);
  await app.recorder.pause();
  await app.advanceTime(100);
  expect(app.call.mock.lastCall[1]).toMatchObject({ firstChunkIndex: 1, isFinal: true });
  await app.recorder.resume();

  app.network.setState({ isOnline: false });
  await app.advanceTime(22_000);
  expect(receivedChunks).toHaveLength(2);
  app.call.mockImplementationOnce(async (contract, request) => {
    await receiveChunks(contract, request);
    throw createCommonError('network_unavailable', 'The reply was lost');
  });
  app.network.setState({ isOnline: true });
  await app.advanceTime(3000);
  expect(app.getTexts()).toEqual(['line0', 'line1', 'line2', 'line3']);

  await app.stopRecording();
  expect(app.requestProcessing).toHaveBeenCalledTimes(1);
  await app.expectEachChunkOnce();
});

test('a refusal leaves the recording running, and no audio is sent until it ends', async () => {
  const app = await launchApp();
  app.call.mockRejectedValue(createBillingError('insufficient_minutes', 'availableMinutes is 0'));
  await app.recordAudio(22_000);
  expect(app.getState().status).toBe('recording');
  expect(app.liveTranscriber.store.getState().errorCode).toBe('insufficient_minutes');
  expect(app.call.mock.calls.flatMap(([, { chunksBase64 }]) => chunksBase64)).toEqual([]);

  app.call.mockImplementation(receiveChunks);
  await app.advanceTime(10_000);
  expect(app.liveTranscriber.store.getState()).toMatchObject({ errorCode: null, lines: { length: 3 } });
});

test.each(['Stop', 'a refusal'])('the paid text survives a restart after %s', async (event) => {
  const app = await launchApp();
  await app.recordAudio(12_000);
  app.call.mockRejectedValue(createBillingError('insufficient_minutes', 'availableMinutes is 0'));
  await (event === 'Stop' ? app.stopRecording() : app.advanceTime(10_000));
  jest.clearAllTimers();
  const { database } = await launchApp();
  expect(database.getLocalTable(LIVE_SESSIONS).getAll()).toMatchObject([{ lines: [{ text: 'line0' }] }]);
});

test('the text catches up with audio that was captured while JavaScript was suspended', async () => {
  const app = await launchApp();
  await app.recordAudio(1000);
  phone.capture(40_000);
  await app.advanceTime(1500);
  expect(app.getTexts()).toHaveLength(4);
});

test('after a crash the remaining chunks are sent and the note is processed', async () => {
  await (await launchApp()).recordAudio(15_000);
  jest.clearAllTimers();
  const app = await launchApp();
  await app.recorder.recoverRecordings();
  await jest.advanceTimersByTimeAsync(100);
  expect(app.requestProcessing).toHaveBeenCalledTimes(1);
  await app.expectEachChunkOnce();
});

test.each([{ isLiveTranscriptEnabled: false }, { isEntitled: false, automaticScenarios: ['meeting'] }])(
  'nothing is sent or requested with %j',
  async (settings) => {
    const app = await launchApp(settings);
    await app.recordAudio(12_000);
    await app.stopRecording();
    expect(app.call).not.toHaveBeenCalled();
    expect(app.requestProcessing).not.toHaveBeenCalled();
  },
);

test('switching off stops the sending, and a note kept on this phone has its chunks discarded', async () => {
  const app = await launchApp();
  await app.recordAudio(12_000);
  app.preferences.setState({ isLiveTranscriptEnabled: false });
  await app.advanceTime(10_000);
  await app.stopRecording();
  const [{ id: noteId }] = app.getNotes();
  await app.liveTranscriber.sendLastChunks(noteId);
  expect(receivedChunks).toHaveLength(1);
  expect(app.requestProcessing).not.toHaveBeenCalled();

  await app.database.runTransaction((transaction) =>
    transaction.update('notes', noteId, { isExcludedFromBackup: true }),
  );
  await jest.advanceTimersByTimeAsync(100);
  expect(app.call.mock.lastCall).toMatchObject([{ name: 'discardLiveSession' }, { noteId }]);
});

describe('a consent to share', () => {
  const getDestinations = ({ requestProcessing }) =>
    requestProcessing.mock.calls.map(([, , { destinationOrgId }]) => destinationOrgId);

  test('gives a user without a plan a live transcript, and survives a crash', async () => {
    const firstRun = await launchApp({ isEntitled: false });
    firstRun.sharingConsent.setState({ orgId: 'org' });
    await firstRun.recordAudio(12_000);
    expect(firstRun.call.mock.lastCall[1]).toMatchObject({ orgId: 'org' });
    jest.clearAllTimers();
    const app = await launchApp({ isEntitled: false });
    await app.recorder.recoverRecordings();
    await jest.advanceTimersByTimeAsync(100);
    expect(getDestinations(app)).toEqual(['org']);
  });

  test('applies to the running recording, and not to the next one', async () => {
    const app = await launchApp();
    await app.recordAudio(2000);
    app.sharingConsent.setState({ orgId: 'org' });
    await app.advanceTime(100);
    await app.stopRecording();
    await app.recordAudio(2000);
    await app.stopRecording();
    expect(getDestinations(app)).toEqual(['org', null]);
  });

  test('ends when the live transcript is switched off, and its minutes count only if the note is shared later', async () => {
    const app = await launchApp({ automaticScenarios: [REQUEST.scenario] });
    app.sharingConsent.setState({ orgId: 'org' });
    await app.recordAudio(2000);
    app.preferences.setState({ isLiveTranscriptEnabled: false });
    await app.stopRecording();
    expect(getDestinations(app)).toEqual([null]);
    const [session] = app.database.getLocalTable(LIVE_SESSIONS).getAll();
    expect([null, 'org'].map((orgId) => getPrepaidMinutes(session, orgId))).toEqual([0, 1]);
  });
});

test('only recordings of the selected scenarios are processed automatically', async () => {
  const app = await launchApp({ isLiveTranscriptEnabled: false, automaticScenarios: ['lecture'] });
  for (const scenario of ['memo', 'lecture']) {
    await app.recordAudio(2000, { ...REQUEST, scenario });
    await app.stopRecording();
  }
  const lecture = app.getNotes().find(({ scenario }) => scenario === 'lecture');
  expect(app.requestProcessing.mock.calls).toEqual([
    [lecture.id, { language: 'en', speakerCount: null }, { isAutomatic: true, destinationOrgId: null }],
  ]);
});
