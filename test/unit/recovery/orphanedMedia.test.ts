import { readFileSync } from 'node:fs';
import { startFileCleanup } from '../../../src/media';
import { adoptOrphanedMedia, findOrphanedMedia } from '../../../src/recovery';
import { DAMAGE_REPORTS, QUARANTINE_DIRECTORY } from '../../../src/storage';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { storeNote, TEST_CLOCK } from '../../support/noteFixtures';
import { createSampleRecord } from '../../support/sampleRecords';
import { synthesizeSignal } from '../../support/speechFixtures';
import { waitUntil } from '../../support/waitUntil';
import { createFixture, OWNER_ID } from '../media/mediaFixture';

const AUDIO = readFileSync(synthesizeSignal('anoisesrc', 2000));

async function launchApp(files = new MemoryFileStore()) {
  const database = await createTestDatabase({ files });
  const context = { database, files, clock: TEST_CLOCK };
  await adoptOrphanedMedia(context, await findOrphanedMedia(context));
  return { ...context, getNotes: () => database.getTable('notes').getAll() };
}

test('adopts each file that no record names, once', async () => {
  const { files, database } = await launchApp();
  await storeNote(database, { id: 'named' });
  for (const name of ['named.wav', 'lost.wav', 'photo.jpg', 'lost.wav.partial'])
    await files.writeFile(`media/${name}`, AUDIO);

  await launchApp(files);
  const app = await launchApp(files);
  expect(app.getNotes()).toMatchObject([
    { id: 'named' },
    {
      id: 'lost',
      title: 'Recovered recording',
      durationMs: 2000,
      audio: { extension: 'wav', sizeBytes: AUDIO.length },
    },
    { title: 'Recovered files' },
  ]);
  expect(app.database.getTable('attachments').getAll()).toMatchObject([
    { id: 'photo', noteId: app.getNotes()[2].id },
  ]);
});

test.each([
  { ownerId: 'teammate', expectedCount: 0 },
  { ownerId: OWNER_ID, expectedCount: 1 },
])(
  'keeps $expectedCount downloads of ownerId $ownerId after their record is lost',
  async ({ ownerId, expectedCount }) => {
    const { files, mediaStore, transfers, addNote } = await createFixture();
    const audio = { extension: 'wav', mime: 'audio/wav', sizeBytes: AUDIO.length, chunkCount: 1 };
    const { localPath, target } = await addNote({ ownerId, audio, remoteUrl: 'media://shared' });
    await files.removePath(localPath);
    jest.spyOn(mediaStore, 'download').mockImplementation((_url, path) => files.writeFile(path, AUDIO));
    await transfers.ensureLocalFile(target);

    expect((await launchApp(files)).getNotes()).toHaveLength(expectedCount);
    expect(await files.listDirectory('media')).toHaveLength(expectedCount);
  },
);

test('sets aside audio that cannot be played', async () => {
  const files = new MemoryFileStore();
  await files.writeFile('media/lost.m4a', new Uint8Array(100));
  expect((await launchApp(files)).getNotes()).toEqual([]);
  expect(await files.listDirectory(QUARANTINE_DIRECTORY)).toMatchObject([{ sizeBytes: 100 }]);
});

test('gives the attachments of a lost note that note again', async () => {
  const { files, database } = await launchApp();
  await storePulledRecords(database, 'attachments', [
    createSampleRecord('attachments', { userId: database.ownerId, orgId: null }, { noteId: 'lost' }),
  ]);
  await database.runTransaction((transaction) => transaction.setLocal(DAMAGE_REPORTS, { id: 'report' }));
  expect((await launchApp(files)).getNotes()).toMatchObject([{ id: 'lost' }]);
});

test('finishes removing the files of a note that was deleted just before a crash', async () => {
  const { files, database } = await launchApp();
  await storeNote(database, { id: 'deleted' });
  for (const path of ['media/deleted.wav', 'recordings/deleted/0-0.chunk'])
    await files.writeFile(path, AUDIO);
  await database.runTransaction((transaction) => transaction.remove('notes', 'deleted'));

  const app = await launchApp(files);
  expect(app.getNotes()).toEqual([]);
  const stopCleanup = startFileCleanup(app.database, files);
  await waitUntil(async () => (await files.listDirectory('')).length === 1);
  stopCleanup();
});
