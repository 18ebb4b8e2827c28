import { createCommonError } from '@cuemark/domain';
import { startFileCleanup } from '../../../src/media';
import { storePulledRecords } from '../../support/createTestDatabase';
import { createFixture } from './mediaFixture';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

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
