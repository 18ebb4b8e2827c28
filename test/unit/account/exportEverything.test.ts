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
  await storePulledRecords(database, 'attachments', [createSampleRecord('attachments', scope)]);
  await files.write('media/note.m4a', audioBytes);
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
    },
    mediaTransfers: {
      ensureLocalFile: async ({ collection }) =>
        collection === 'notes' ? 'media/note.m4a' : Promise.reject(new Error('Offline')),
    },
  } satisfies ExportServices;
}

test("shares the user's own Markdown, JSON and media, and counts unavailable files", async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await createServices();
  const append = jest.spyOn(services.files, 'append');
  expect(await exportEverything(services)).toEqual({ missingFileCount: 1 });

  const [[{ uri, fileName }]] = services.dependencies.sharing.shareFile.mock.calls;
  const entries = unzipSync(await services.files.read(uri.replace('memory:', '')));
  const directory = 'notes/1970-01-01 .. 会议 Q3.note';
  expect(fileName).toBe('Cuemark export 1970-01-01.zip');
  expect(JSON.parse(strFromU8(entries['data/notes.json']))).toMatchObject([{ id: 'note' }]);
  expect(strFromU8(entries[`${directory}/note.md`])).toMatch(/Typed text[^]*Spoken text/);
  expect(audioBytes.equals(entries[`${directory}/audio.m4a`])).toBe(true);
  expect(Math.max(...append.mock.calls.map(([, content]) => content.length))).toBeLessThan(
    audioBytes.length / 2,
  );
});

test('refuses an export that does not fit on the device', async () => {
  const services = await createServices();
  services.files.availableBytes = 1;
  await expect(exportEverything(services)).rejects.toMatchObject({ code: 'export_needs_space' });
});
