import { createCommonError, createMediaError, createUsage, FREE_LIMITS, MINUTE_MS } from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import { AutomaticUploads, excludeFromBackup, readBackupStatus } from '../../../src/media';
import { getMediaPath } from '../../../src/storage';
import { storePulledRecords } from '../../support/createTestDatabase';
import { createSampleRecord } from '../../support/sampleRecords';
import { AUDIO, createFixture, OWNER_ID } from './mediaFixture';

const runPendingWork = (durationMs = 500) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(() => jest.useRealTimers());

async function createBackupFixture() {
  const fixture = await createFixture();
  const { database, files, preferences, transfers: mediaTransfers, uploadSpy } = fixture;
  preferences.setState({ uploadsOnWifiOnly: false });
  const lifecycle = createStore(() => ({ isForeground: true }));
  const automaticUploads = new AutomaticUploads({ ...fixture, lifecycle, mediaTransfers, clock: Date });
  return {
    ...fixture,
    lifecycle,
    mediaTransfers,
    automaticUploads,
    async startUploads() {
      automaticUploads.start();
      await runPendingWork();
    },
    async addAttachment(id: string, parentIds = {}) {
      const fields = { id, noteId: null, productId: null, ...parentIds };
      const attachment = createSampleRecord('attachments', { userId: OWNER_ID, orgId: null }, fields);
      await files.writeFile(getMediaPath(id, attachment), 'photo');
      await storePulledRecords(database, 'attachments', [attachment]);
    },
    async setFreeBytes(freeBytes: number) {
      const usage = { ...createUsage(null), storedBytes: FREE_LIMITS.storageBytes - freeBytes };
      await storePulledRecords(database, 'usage', [usage]);
      await runPendingWork();
    },
    stallNextUpload: () =>
      uploadSpy.mockImplementationOnce(
        (_localPath, _target, { signal }) =>
          new Promise((_resolve, reject) =>
            signal.addEventListener('abort', () =>
              reject(createCommonError('network_unavailable', 'aborted')),
            ),
          ),
      ),
    getUploadedIds: () => uploadSpy.mock.calls.map(([, target]) => target.recordId).sort(),
    isFirstUploadAborted: () => uploadSpy.mock.calls[0][2].signal.aborted,
  };
}

const REQUIRED_IDS = ['processed-photo', 'shared'];

test.each([
  [true, [...REQUIRED_IDS, 'backed-up-photo', 'card-photo', 'private', 'product-photo']],
  [false, REQUIRED_IDS],
  [null, REQUIRED_IDS],
])('isBackupEnabled %s uploads each of %j once', async (isBackupEnabled, expectedIds) => {
  const app = await createBackupFixture();
  app.preferences.setState({ isBackupEnabled });
  await app.addNote({ id: 'private' });
  await app.addNote({ id: 'shared', workspace: 'org', orgId: 'agency' });
  await app.addNote({ id: 'foreign', workspace: 'org', orgId: 'agency', ownerId: 'teammate' });
  await app.addNote({ id: 'excluded', isExcludedFromBackup: true });
  await app.addNote({ id: 'trashed', deletedAt: 1 });
  await app.addNote({ id: 'recording', status: 'recording', audio: null });
  await app.addNote({ id: 'processed', status: 'processed', remoteUrl: 'media:processed' });
  await app.addNote({ id: 'backed-up', remoteUrl: 'media:backed-up' });
  for (const noteId of ['excluded', 'trashed', 'recording', 'processed', 'backed-up'])
    await app.addAttachment(`${noteId}-photo`, { noteId });
  await app.addAttachment('product-photo', { productId: 'product' });
  await app.addAttachment('card-photo');

  await app.startUploads();
  await app.setFreeBytes(FREE_LIMITS.storageBytes);
  expect(app.getUploadedIds()).toEqual([...expectedIds].sort());
});

test("an edit of a note's text starts no pass, but its return from Trash does", async () => {
  const app = await createBackupFixture();
  const note = createSampleRecord('notes', { userId: OWNER_ID, orgId: null }, { deletedAt: 1 });
  await storePulledRecords(app.database, 'notes', [note, { ...note, id: 'other' }]);
  await app.addAttachment('photo', { noteId: note.id });
  await app.startUploads();
  const handlePassEnd = jest.fn();
  app.automaticUploads.store.subscribe(handlePassEnd);

  await storePulledRecords(app.database, 'notes', [{ ...note, body: 'edited' }]);
  await runPendingWork();
  expect(handlePassEnd).not.toHaveBeenCalled();

  await storePulledRecords(app.database, 'notes', [{ ...note, deletedAt: null }]);
  await runPendingWork();
  expect(app.getUploadedIds()).toEqual(['photo']);
});

test('an upload starts without a delay when the app leaves the foreground, and in the background', async () => {
  const app = await createBackupFixture();
  await app.startUploads();
  await app.addNote({ id: 'first' });
  app.lifecycle.setState({ isForeground: false });
  await runPendingWork(10);
  expect(app.getUploadedIds()).toEqual(['first']);

  await app.addNote({ id: 'second' });
  await runPendingWork(10);
  expect(app.getUploadedIds()).toEqual(['first', 'second']);
});

test('backup stops on cellular until backsUpOnCellular is set', async () => {
  const app = await createBackupFixture();
  await app.addNote({ id: 'visit' });
  app.stallNextUpload();
  await app.startUploads();
  app.network.setState({ isCellular: true });
  await runPendingWork(MINUTE_MS);
  expect([app.isFirstUploadAborted(), app.getUploadedIds()]).toEqual([true, ['visit']]);
  expect(await readBackupStatus(app)).toMatchObject({ pendingCount: 1, blocker: 'network' });
  expect(app.automaticUploads.store.getState().error).toBeNull();

  app.preferences.setState({ backsUpOnCellular: true });
  await runPendingWork();
  expect(app.getUploadedIds()).toEqual(['visit', 'visit']);
});

test('disabling backup does not abort a transfer that processing shares', async () => {
  const app = await createBackupFixture();
  const { target } = await app.addNote();
  app.stallNextUpload();
  await app.startUploads();
  void app.mediaTransfers.upload(target);
  app.preferences.setState({ isBackupEnabled: false });
  expect(app.isFirstUploadAborted()).toBe(false);
});

test('a file over the quota causes no request and blocks no smaller file, and uploads once it fits', async () => {
  const app = await createBackupFixture();
  await app.addNote({ id: 'large', createdAt: 2, audio: { ...AUDIO, sizeBytes: 100 } });
  await app.addNote({ id: 'small' });
  await app.setFreeBytes(99);
  await app.startUploads();
  await runPendingWork(10 * MINUTE_MS);
  expect(app.getUploadedIds()).toEqual(['small']);
  await app.addNote({ id: 'small', remoteUrl: 'media:small' });
  expect(await readBackupStatus(app)).toMatchObject({ pendingCount: 1, pendingBytes: 100, blocker: 'quota' });

  await app.setFreeBytes(100);
  expect(app.getUploadedIds()).toEqual(['large', 'small']);
});

test.each([
  ['media_transfer_failed', 2],
  ['storage_quota_exceeded', 1],
] as const)('after %s and with a full quota, the request count is %i', async (code, expectedCount) => {
  const app = await createBackupFixture();
  await app.addNote();
  app.uploadSpy.mockRejectedValueOnce(createMediaError(code, 'First request fails'));
  await app.startUploads();
  expect(app.automaticUploads.store.getState().error).toMatchObject({ code });
  await app.setFreeBytes(0);
  await runPendingWork(10 * MINUTE_MS);
  expect(app.uploadSpy).toHaveBeenCalledTimes(expectedCount);
});

test('the status separates pending files, excluded files and those of another device', async () => {
  const app = await createBackupFixture();
  app.preferences.setState({ isBackupEnabled: false });
  await app.addNote();
  await app.addNote({ isExcludedFromBackup: true });
  await app.files.removePath((await app.addNote()).localPath);
  expect(await readBackupStatus(app)).toEqual({
    pendingCount: 1,
    pendingBytes: AUDIO.sizeBytes,
    blocker: 'disabled',
    excludedCount: 1,
    otherDeviceCount: 1,
  });
});

test('excludeFromBackup aborts a running backup', async () => {
  const app = await createBackupFixture();
  const { note } = await app.addNote();
  app.stallNextUpload();
  await app.startUploads();
  await excludeFromBackup(app, note);
  await runPendingWork(MINUTE_MS);
  expect([app.isFirstUploadAborted(), app.getUploadedIds()]).toEqual([true, [note.id]]);
});

test('excludeFromBackup removes a server copy only after verifying a local one', async () => {
  const app = await createBackupFixture();
  const remoteUrl = await app.mediaTransfers.upload((await app.addNote({ id: 'visit' })).target);
  const { note, localPath } = await app.addNote({ id: 'visit', remoteUrl });
  const removeSpy = jest.spyOn(app.mediaStore, 'remove');

  await app.files.writeFile(localPath, 'au');
  await expect(excludeFromBackup(app, note)).rejects.toThrow('localSizeBytes 2 differs from sizeBytes 5');
  await app.files.removePath(localPath);
  app.network.setState({ isOnline: false });
  await expect(excludeFromBackup(app, note)).rejects.toMatchObject({ code: 'network_unavailable' });
  expect(removeSpy).not.toHaveBeenCalled();

  app.network.setState({ isOnline: true });
  await excludeFromBackup(app, note);
  expect([await app.files.readText(localPath), removeSpy.mock.calls]).toEqual(['audio', [[remoteUrl]]]);
});
