import { randomBytes } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import { exportEverything, type ExportServices } from '../../../src/account';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { createSampleRecord, SAMPLE_AUDIO } from '../../support/sampleRecords';

const scope = { userId: 'ana', orgId: null };
const audioBytes = randomBytes(2.5 * 1024 * 1024);

async function createServices() {
  const files = new MemoryFileStore();
  const database = await createTestDatabase({ files, ownerId: 'ana' });
  await storePulledRecords(database, 'notes', [
    createSampleRecord('notes', scope, {
      id: 'note',
      title: '../会议: Q3',
      body: 'Typed text',
      audio: SAMPLE_AUDIO,
    }),
    createSampleRecord('notes', { userId: 'ben', orgId: 'acme' }),
  ]);
  await storePulledRecords(database, 'attachments', [
    createSampleRecord('attachments', scope, { noteId: 'note', fileName: 'Roof.jpg' }),
  ]);
  await files.writeFile('media/note.m4a', audioBytes);
  return {
    files,
    database,
    dependencies: {
      clock: { now: () => 0, getTimeZone: () => 'UTC' },
      sharing: { shareFile: jest.fn(), shareText: jest.fn(), openFile: jest.fn() },
    },
    noteResults: {
      readTranscript: async () => [
        { id: 's', speaker: 'Speaker 1', startMs: 0, endMs: 1, text: 'Spoken text' },
      ],
      readOutputs: async () => [],
      fetchResults: jest.fn(async () => undefined),
    },
    mediaTransfers: {
      hasLocalFile: async ({ collection }) => collection === 'notes',
      ensureLocalFile: async ({ collection }) =>
        collection === 'notes' ? 'media/note.m4a' : Promise.reject(new Error('Offline')),
    },
  } satisfies ExportServices;
}

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());

test("shares the user's own Markdown, JSON and media, and names unavailable files", async () => {
  const services = await createServices();
  const append = jest.spyOn(services.files, 'appendFile');
  const title = 'Roof.jpg of “../会议: Q3”';
  expect(await exportEverything(services)).toMatchObject([{ title }]);

  const [[{ uri, fileName }]] = services.dependencies.sharing.shareFile.mock.calls;
  const entries = unzipSync(await services.files.readBytes(uri.replace('memory:', '')));
  const directory = 'notes/1970-01-01 .. 会议 Q3.note';
  expect(fileName).toBe('Cuemark export 1970-01-01.zip');
  expect(JSON.parse(strFromU8(entries['data/notes.json']))).toMatchObject([{ id: 'note' }]);
  expect(strFromU8(entries[`${directory}/note.md`])).toMatch(/Typed text[^]*Spoken text/);
  expect(strFromU8(entries['Left out.txt'])).toContain(title);
  expect(audioBytes.equals(entries[`${directory}/audio.m4a`])).toBe(true);
  expect(Math.max(...append.mock.calls.map(([, content]) => content.length))).toBeLessThan(
    audioBytes.length / 2,
  );
});

test('names a transcript that cannot be downloaded', async () => {
  const services = await createServices();
  services.noteResults.fetchResults.mockRejectedValue(new Error('Offline'));
  expect((await exportEverything(services))[0].title).toBe('Transcript and AI notes of “../会议: Q3”');
});

test('starts another archive for a file that would exceed the size limit', async () => {
  const services = await createServices();
  const note = services.database.getTable('notes').get('note');
  await storePulledRecords(services.database, 'notes', [
    { ...note, audio: { ...SAMPLE_AUDIO, sizeBytes: 3.5 * 1024 ** 3 } },
  ]);
  await exportEverything(services);

  const sharedFiles = services.dependencies.sharing.shareFile.mock.calls.map(([file]) => file);
  expect(sharedFiles.map(({ fileName }) => fileName)).toEqual([
    'Cuemark export 1970-01-01 (1 of 2).zip',
    'Cuemark export 1970-01-01 (2 of 2).zip',
  ]);
  const [firstEntries, secondEntries] = await Promise.all(
    sharedFiles.map(async ({ uri }) => unzipSync(await services.files.readBytes(uri.replace('memory:', '')))),
  );
  expect(Object.keys(firstEntries)).toContain('data/notes.json');
  expect(audioBytes.equals(Object.values(secondEntries)[0])).toBe(true);
});

test('refuses an export whose archive and downloads together do not fit on the device', async () => {
  const services = await createServices();
  const [attachment] = services.database.getTable('attachments').getAll();
  services.files.availableBytes = SAMPLE_AUDIO.sizeBytes + 2 * attachment.sizeBytes - 1;
  await expect(exportEverything(services)).rejects.toMatchObject({ code: 'export_needs_space' });
});
