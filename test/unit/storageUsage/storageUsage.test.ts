import { measureNonMediaBytes, measureStorageUsage, removeUploadedAudio } from '../../../src/storageUsage';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';

const createNoteRecord = (id: string, sizeBytes: number, remoteUrl: string | null) => ({
  id,
  title: id,
  deletedAt: null,
  remoteUrl,
  audio: { extension: 'm4a', sizeBytes },
});

let context;

beforeEach(async () => {
  // The database has its own file store, so its journal does not count towards the totals.
  context = { files: new MemoryFileStore(), database: await createTestDatabase() };
  await storePulledRecords(context.database, 'notes', [
    createNoteRecord('uploaded', 300, 'media:notes/uploaded/key'),
    createNoteRecord('localOnly', 200, null),
    createNoteRecord('remoteOnly', 900, 'media:notes/remoteOnly/key'),
  ]);
  await storePulledRecords(context.database, 'products', [{ id: 'product', name: 'Riverside flat' }]);
  await storePulledRecords(context.database, 'attachments', [
    { id: 'photo', extension: 'jpg', noteId: 'localOnly', productId: null },
    { id: 'brochure', extension: 'pdf', noteId: null, productId: 'product' },
  ]);
  const sizeByPath = {
    'media/uploaded.m4a': 300,
    'media/localOnly.m4a': 200,
    'media/photo.jpg': 150,
    'media/brochure.pdf': 40,
    'results/uploaded/transcript.json': 7,
    'cache/search/v2/0.json': 5,
  };
  for (const [path, sizeBytes] of Object.entries(sizeByPath))
    await context.files.writeFile(path, new Uint8Array(sizeBytes));
});

test('usage counts only files on disk and lists items largest first', async () => {
  expect(await measureStorageUsage(context)).toMatchObject({
    mediaBytes: 690,
    audioBytes: 500,
    attachmentBytes: 190,
    items: [
      { id: 'localOnly', totalBytes: 350, isAudioRemovable: false },
      { id: 'uploaded', totalBytes: 300, isAudioRemovable: true },
      { id: 'product', title: 'Riverside flat', totalBytes: 40, isAudioRemovable: false },
    ],
  });
});

test('the other files are measured separately, and an aborted measurement has no result', async () => {
  const controller = new AbortController();
  expect(await measureNonMediaBytes(context.files, controller.signal)).toBe(12);

  const measurement = measureNonMediaBytes(context.files, controller.signal);
  controller.abort();
  expect(await measurement).toBeNull();
});

test('only audio with a verified upload is removed', async () => {
  expect(await removeUploadedAudio(context, ['uploaded', 'localOnly', 'remoteOnly', 'unknown'])).toBe(300);
  const fileNames = (await context.files.listDirectory('media')).map(({ name }) => name);
  expect(fileNames.sort()).toEqual(['brochure.pdf', 'localOnly.m4a', 'photo.jpg']);
});

test('a local file whose size differs from the uploaded size is kept', async () => {
  await context.files.appendFile('media/uploaded.m4a', new Uint8Array(1));
  expect(await removeUploadedAudio(context, ['uploaded'])).toBe(0);
  expect(await context.files.getSize('media/uploaded.m4a')).toBe(301);
});
