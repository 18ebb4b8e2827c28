import {
  createBillingError,
  createCommonError,
  createProcessingError,
  DEFAULT_PROCESSING_OPTIONS,
  HOUR_MS,
} from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import {
  LIVE_SESSIONS,
  PROCESSING_REQUESTS,
  ProcessingQueue,
  resolveNoteStatus,
} from '../../../src/processing';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { buildNote } from '../../support/noteFixtures';
import { waitUntil } from '../../support/waitUntil';

const audio = { extension: 'm4a', mime: 'audio/mp4', sizeBytes: 1, chunkCount: 1 };
const note = buildNote({ id: 'note', ownerId: 'user', scenario: 'memo', createdAt: 1, audio });
const stopCallbacks = [];

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => undefined));
afterEach(() => stopCallbacks.splice(0).forEach((stop) => stop()));

/** Passing the `files` of an earlier device restarts it. */
async function startDevice({ isOnline = true, files = new MemoryFileStore() } = {}) {
  stopCallbacks.splice(0).forEach((stop) => stop());
  const database = await createTestDatabase({ ownerId: 'user', files });
  await storePulledRecords(database, 'notes', [note]);
  const network = createStore(() => ({ isOnline }));
  let isUploaded = false;
  const upload = jest.fn(async () => String((isUploaded = true)));
  const abortUpload = jest.fn();
  const replaceDamagedFile = jest.fn(async () => void (isUploaded = true));
  const call = jest.fn(async (_contract, _request) => ({
    outcome: isUploaded ? 'started' : 'upload_required',
  }));
  const sendAttachmentTexts = jest.fn(async () => undefined);
  const prepareNoteMove = jest.fn(async () => void (isUploaded = true));
  const moveNote = jest.fn(async () => undefined);
  const queue = new ProcessingQueue({
    database,
    functions: { call },
    flushNote: async () => undefined,
    prepareNoteMove,
    moveNote,
    sendAttachmentTexts,
    mediaTransfers: {
      upload,
      abortUpload,
      replaceDamagedFile,
      hasLocalFile: async () => true,
      canUpload: () => network.getState().isOnline,
      subscribeToUploadConditions: network.subscribe,
    },
  });
  const requests = database.getLocalTable(PROCESSING_REQUESTS);
  const getRequest = () => requests.get(note.id);
  const getStatus = () => resolveNoteStatus(database.getTable('notes').get(note.id), getRequest());
  const statusHistory = [];
  requests.subscribe(() => statusHistory.push(getStatus()));
  stopCallbacks.push(queue.start());
  return {
    files,
    database,
    network,
    upload,
    abortUpload,
    replaceDamagedFile,
    call,
    sendAttachmentTexts,
    prepareNoteMove,
    moveNote,
    queue,
    statusHistory,
    getRequest,
    getStatus,
    requestProcessing: () => queue.requestProcessing(note.id, DEFAULT_PROCESSING_OPTIONS),
    waitForStatus: (status: string) => waitUntil(() => getStatus() === status),
  };
}

test("a live note's job does not wait for the vocabulary of its attachments", async () => {
  const { database, call, sendAttachmentTexts, requestProcessing, waitForStatus } = await startDevice();
  await database.runTransaction((transaction) =>
    transaction.setLocal(LIVE_SESSIONS, { id: note.id, isEnabled: true }),
  );
  call.mockResolvedValue({ outcome: 'started' });
  await requestProcessing();
  await waitForStatus('processing');
  expect(sendAttachmentTexts.mock.calls).toEqual([[note.id, { isTranscribed: true }]]);
});

test('a note moves to destinationOrgId before its job starts, unless the request is cancelled first', async () => {
  const { queue, call, prepareNoteMove, moveNote, waitForStatus } = await startDevice();
  const requestProcessing = (destinationOrgId: string) =>
    queue.requestProcessing(note.id, DEFAULT_PROCESSING_OPTIONS, { destinationOrgId });
  prepareNoteMove.mockImplementationOnce(() => queue.cancelRequest(note.id));
  await requestProcessing('firstOrg');
  await waitForStatus('local');
  await requestProcessing('secondOrg');
  await waitForStatus('processing');
  expect(moveNote.mock.calls).toEqual([['secondOrg', note.id]]);
  expect(moveNote.mock.invocationCallOrder[0]).toBeLessThan(call.mock.invocationCallOrder[0]);
});

test('an offline request survives a restart and is submitted once the connection returns', async () => {
  const firstRun = await startDevice({ isOnline: false });
  await firstRun.requestProcessing();
  const device = await startDevice({ isOnline: false, files: firstRun.files });
  expect(device.getStatus()).toBe('queued');
  device.network.setState({ isOnline: true });
  await device.waitForStatus('processing');
  await storePulledRecords(device.database, 'notes', [{ ...note, status: 'processed' }]);
  await waitUntil(() => !device.getRequest());
  expect(device.statusHistory).toEqual(['uploading', 'processing', 'processed']);
});

test.each([null, 'media://note'])(
  'with remoteUrl %s, attachment texts precede the job',
  async (remoteUrl) => {
    const { database, call, sendAttachmentTexts, requestProcessing, waitForStatus } = await startDevice();
    await storePulledRecords(database, 'notes', [{ ...note, remoteUrl }]);
    if (remoteUrl) call.mockResolvedValue({ outcome: 'started' });
    await requestProcessing();
    await waitForStatus('processing');
    expect(sendAttachmentTexts.mock.calls).toEqual([[note.id, { isTranscribed: false }]]);
    expect(sendAttachmentTexts.mock.invocationCallOrder[0]).toBe(call.mock.invocationCallOrder.at(-1) - 1);
  },
);

test('a request past the limit of active jobs stays queued until one of them ends', async () => {
  const { database, call, statusHistory, requestProcessing, waitForStatus } = await startDevice();
  const storeJobs = (ids: string, status: string) =>
    storePulledRecords(
      database,
      'jobs',
      [...ids].map((id) => ({ id, status })),
    );
  call.mockImplementationOnce(async () => {
    await storeJobs('12345', 'processing');
    throw createProcessingError('too_many_jobs', 'activeJobCount is 5');
  });
  await requestProcessing();
  await waitForStatus('queued');
  expect(call).toHaveBeenCalledTimes(1);
  await storeJobs('1', 'processed');
  await waitForStatus('processing');
  expect(statusHistory).toEqual(['uploading', 'queued', 'uploading', 'processing']);
});

test('a restart during the upload repeats the request under the same requestId', async () => {
  const firstRun = await startDevice();
  firstRun.upload.mockReturnValue(new Promise(() => undefined));
  await firstRun.requestProcessing();
  await waitUntil(() => firstRun.upload.mock.calls.length > 0);

  const device = await startDevice({ isOnline: false, files: firstRun.files });
  await device.waitForStatus('queued');
  device.network.setState({ isOnline: true });
  await device.waitForStatus('processing');
  expect(device.call.mock.lastCall[1].requestId).toBe(firstRun.getRequest().requestId);
  expect((await startDevice({ files: firstRun.files })).getStatus()).toBe('processing');
});

test('a lost connection returns the note to queued', async () => {
  const device = await startDevice();
  device.upload.mockImplementationOnce(async () => {
    device.network.setState({ isOnline: false });
    throw createCommonError('network_unavailable', 'Connection lost');
  });
  await device.requestProcessing();
  await device.waitForStatus('queued');
  device.network.setState({ isOnline: true });
  await device.waitForStatus('processing');
  expect(device.statusHistory).toEqual(['uploading', 'queued', 'uploading', 'processing']);
});

test('a sign-out during the upload leaves the note queued', async () => {
  const device = await startDevice();
  device.upload.mockRejectedValue(createCommonError('unauthenticated', 'userId user is not signed in'));
  await device.requestProcessing();
  await waitUntil(() => device.statusHistory.length > 1);
  expect(device.statusHistory[1]).toBe('queued');
});

test('a refusal fails the note before any upload, and a retry can succeed', async () => {
  const device = await startDevice();
  device.call.mockRejectedValueOnce(createBillingError('insufficient_minutes', 'availableMinutes is 0'));
  await device.requestProcessing();
  await device.waitForStatus('failed');
  expect(device.getRequest().failure.code).toBe('insufficient_minutes');
  expect(device.upload).not.toHaveBeenCalled();
  await Promise.all([device.requestProcessing(), device.requestProcessing()]);
  await device.waitForStatus('processing');
  expect(device.upload).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancelled', ({ queue }) => queue.cancelRequest(note.id)],
  [
    'deleted',
    ({ database }) =>
      database.runTransaction((transaction) => transaction.update('notes', note.id, { deletedAt: 2 })),
  ],
])('a note that is %s during its upload aborts it and starts no job', async (_name, withdrawRequest) => {
  const device = await startDevice();
  device.upload.mockReturnValue(
    new Promise((_resolve, reject) =>
      device.abortUpload.mockImplementation(() =>
        reject(createCommonError('network_unavailable', 'Aborted')),
      ),
    ),
  );
  await device.requestProcessing();
  await waitUntil(() => device.upload.mock.calls.length > 0);
  await withdrawRequest(device);
  await waitUntil(() => !device.getRequest());
  expect(device.abortUpload).toHaveBeenCalledWith(note.id);
  expect(device.getStatus()).toBe('local');
  expect(device.call).toHaveBeenCalledTimes(1);
});

test('a recording over 4 hours is refused on the device', async () => {
  const device = await startDevice();
  await storePulledRecords(device.database, 'notes', [{ ...note, durationMs: 5 * HOUR_MS }]);
  await expect(device.requestProcessing()).rejects.toMatchObject({ code: 'recording_too_long' });
});

test("a retry after damage on the server sends the device's copy before it starts the job", async () => {
  const device = await startDevice();
  const failedJob = {
    id: note.id,
    requestId: 'earlier',
    options: DEFAULT_PROCESSING_OPTIONS,
    status: 'failed',
    stage: 'measuring',
    durationMs: null,
    spanCount: 0,
    completedSpanIndexes: [],
    retryCount: 0,
    failure: { code: 'damaged_upload', userMessage: '' },
    updatedAt: 1,
  };
  await storePulledRecords(device.database, 'jobs', [failedJob]);
  await device.requestProcessing();
  await device.waitForStatus('processing');
  expect(device.replaceDamagedFile).toHaveBeenCalledTimes(1);
  expect(device.call).toHaveBeenCalledTimes(1);
});

test('an automatic request is withdrawn when its note is kept on this phone only', async () => {
  const device = await startDevice({ isOnline: false });
  await device.queue.requestProcessing(note.id, DEFAULT_PROCESSING_OPTIONS, { isAutomatic: true });
  await storePulledRecords(device.database, 'notes', [{ ...note, isExcludedFromBackup: true }]);
  device.network.setState({ isOnline: true });
  await device.waitForStatus('local');
  expect(device.upload).not.toHaveBeenCalled();
});
