import {
  ATTACHMENT_SERVER_FIELDS,
  createCommonError,
  createWorkspaceRecord,
  type Note,
} from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import { createDirectoryMediaStore } from '../../../dev/FakeMediaStore';
import { MediaTransfers, startAutomaticUploads, startFileCleanup } from '../../../src/media';
import { getMediaPath } from '../../../src/storage';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { buildNote } from '../../support/noteFixtures';

const OWNER_ID = 'owner';
const AUDIO = { extension: 'm4a', mime: 'audio/mp4', sizeBytes: 5, chunkCount: 1 };

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function createFixture() {
  const files = new MemoryFileStore();
  const database = await createTestDatabase({ ownerId: OWNER_ID });
  const network = createStore(() => ({ isOnline: true, isCellular: false }));
  const preferences = createStore(() => ({ uploadsOnWifiOnly: true }));
  const mediaStore = createDirectoryMediaStore(files);
  const transfers = new MediaTransfers({
    database,
    files,
    mediaStore,
    network,
    preferences,
    flushRecord: async () => undefined,
  });

  async function addNote(fields: Partial<Note> = {}) {
    const note = buildNote({ ownerId: OWNER_ID, scenario: 'memo', createdAt: 1, audio: AUDIO, ...fields });
    const localPath = getMediaPath(note.id, AUDIO);
    await files.writeFile(localPath, 'audio');
    await storePulledRecords(database, 'notes', [note]);
    return { note, localPath, target: { collection: 'notes' as const, recordId: note.id } };
  }
  return {
    files,
    database,
    network,
    preferences,
    transfers,
    addNote,
    uploadSpy: jest.spyOn(mediaStore, 'upload'),
  };
}

test('concurrent uploads of one record share one transfer', async () => {
  const { transfers, addNote, uploadSpy } = await createFixture();
  const { target } = await addNote();
  await Promise.all([transfers.upload(target), transfers.upload(target)]);
  expect(uploadSpy).toHaveBeenCalledTimes(1);
  expect(transfers.store.getState().progressByRecordId).toEqual({});
});

test('with uploadsOnWifiOnly, a change to cellular aborts an upload and refuses the next', async () => {
  const { transfers, addNote, uploadSpy, network, preferences } = await createFixture();
  const { target } = await addNote();
  uploadSpy.mockImplementationOnce(
    (_localPath, _target, { signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(createCommonError('network_unavailable', 'aborted')));
        network.setState({ isCellular: true });
      }),
  );
  await expect(transfers.upload(target)).rejects.toThrow('aborted');
  await expect(transfers.upload(target)).rejects.toThrow('canUpload is false');

  preferences.setState({ uploadsOnWifiOnly: false });
  await expect(transfers.upload(target)).resolves.toMatch(/^media:notes\//);
});

test('ensureLocalFile downloads a missing file, and names why it cannot', async () => {
  const { transfers, addNote, files, database, network } = await createFixture();
  const { note, target, localPath } = await addNote();
  const remoteUrl = await transfers.upload(target);
  await files.removePath(localPath);
  await expect(transfers.ensureLocalFile(target)).rejects.toMatchObject({ code: 'media_not_uploaded' });

  await storePulledRecords(database, 'notes', [{ ...note, remoteUrl }]);
  network.setState({ isOnline: false });
  await expect(transfers.ensureLocalFile(target)).rejects.toMatchObject({ code: 'network_unavailable' });

  network.setState({ isOnline: true });
  expect(await files.readText(await transfers.ensureLocalFile(target))).toBe('audio');
});

test('only organisation media and attachments of uploaded notes upload automatically, with retries', async () => {
  const { transfers, addNote, database, uploadSpy } = await createFixture();
  const privateNote = await addNote();
  const uploadedNote = await addNote({ remoteUrl: 'media:uploaded' });
  const organizationNote = await addNote({ workspace: 'org', orgId: 'agency' });
  await addNote({ workspace: 'org', orgId: 'agency', ownerId: 'teammate' });
  const attachments = [privateNote, uploadedNote].map(({ note }) => ({
    ...createWorkspaceRecord(`photo-${note.id}`, { userId: OWNER_ID, orgId: null }, 1),
    ...ATTACHMENT_SERVER_FIELDS,
    ...{ extension: 'jpg', mime: 'image/jpeg', sizeBytes: 1, fileName: 'Photo.jpg' },
    ...{ kind: 'image' as const, noteId: note.id, productId: null, atMs: null },
  }));
  await storePulledRecords(database, 'attachments', attachments);
  jest.spyOn(transfers, 'hasLocalFile').mockResolvedValue(true);
  jest.spyOn(console, 'warn').mockImplementation();
  uploadSpy.mockResolvedValue('media:uploaded').mockRejectedValueOnce(new Error('first upload fails'));

  const stopUploads = startAutomaticUploads(database, transfers);
  await jest.runAllTimersAsync();
  stopUploads();

  const expectedIds = [organizationNote.note.id, attachments[1].id];
  expect(uploadSpy.mock.calls.map(([, target]) => target.recordId)).toEqual([...expectedIds, ...expectedIds]);
});

test('removing a record removes its file and no other', async () => {
  const { addNote, database, files } = await createFixture();
  const [removed, edited] = [await addNote(), await addNote()];
  startFileCleanup(database, files);
  await database.runTransaction((transaction) => {
    transaction.remove('notes', removed.note.id);
    transaction.update('notes', edited.note.id, { deletedAt: 1 });
  });
  await jest.runAllTimersAsync();
  expect([...files.contentByPath.keys()]).toEqual([edited.localPath]);
});
