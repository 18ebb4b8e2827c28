import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createCommonError } from '@cuemark/domain';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readCorrectedTranscript } from '../../../src/notes';
import { startRestoredResultUploads } from '../../../src/processing';
import { restoreExport } from '../../../src/restore';
import { SYNC_QUEUE } from '../../../src/storage';
import { createVersion } from '../../../src/sync/remoteVersion';
import { Replica } from '../../../src/sync/Replica';
import { storePulledRecords } from '../../support/createTestDatabase';
import { createDevice, createFullDevice, NOW, readMedia, SEGMENT } from '../../support/exportDevices';
import { MemorySyncServer } from '../../support/MemorySyncServer';
import { loadReleaseAccount, RELEASE_USER_ID } from '../../support/releases';
import { createSampleRecord } from '../../support/sampleRecords';
import { SyncDevice } from '../../support/SyncDevice';
import { waitUntil } from '../../support/waitUntil';

/** Release 1.0's export of its `loadReleaseAccount`. */
const FORMAT_1_EXPORT = new Uint8Array(
  readFileSync(join(__dirname, '../../fixtures/releases/1.0/export.zip')),
);

function rewriteExport(mapEntry: (name: string, bytes: Uint8Array) => [string, Uint8Array][]) {
  return zipSync(
    Object.fromEntries(Object.entries(unzipSync(FORMAT_1_EXPORT)).flatMap((entry) => mapEntry(...entry))),
  );
}

test('every collection, file and transcript reaches another account once, in chunks, queued for sync', async () => {
  const [source, target] = [await createFullDevice(), await createDevice('ben')];
  const archive = await source.exportArchive();
  expect(Object.keys(unzipSync(archive))).toEqual(
    expect.arrayContaining(['trash/1970-01-01 Old.old/note.md', 'products/Flat 2 3.product/plan agenda.txt']),
  );
  const readSpy = jest.spyOn(target.files, 'readBytes');
  const recordCount = source.getRecords().length;
  expect(await target.restoreParts(archive)).toEqual({ addedCount: recordCount + 4, omissions: [] });
  const archiveReads = readSpy.mock.calls.filter(([path]) => path.endsWith('import.zip'));
  expect(Math.max(...archiveReads.map(([, range]) => range.length))).toBe(1024 * 1024);

  expect(await target.restoreParts(archive)).toEqual({ addedCount: 0, omissions: [] });
  expect(target.getRecords()).toEqual(
    JSON.parse(JSON.stringify(source.getRecords()).replaceAll('"ana"', '"ben"')),
  );
  expect(target.database.getLocalTable(SYNC_QUEUE).getAll()).toHaveLength(recordCount);
  expect((await readMedia(target)) === (await readMedia(source))).toBe(true);
  expect(await target.noteResults.readTranscript('note')).toEqual([SEGMENT]);
  expect(await target.files.listDirectory('cache/export')).toEqual([]);
});

test("an organisation's member can restore once the first download is complete", async () => {
  const server = new MemorySyncServer();
  server.setDocument('users/ben/organizationLinks/acme', { id: 'acme', role: 'member', unitId: 'root' });
  const { files, database, engine } = await SyncDevice.start('ben', server.connect('ben'));
  const restoreEmptyExport = () =>
    restoreExport({ files, database, sync: engine, automaticUploads: { retryUploads: jest.fn() } }, []);
  await expect(restoreEmptyExport()).rejects.toMatchObject({ code: 'restore_needs_download' });
  await waitUntil(() => engine.store.getState().pullStatus === 'current');
  engine.stop();
  expect(await restoreEmptyExport()).toEqual({ addedCount: 0, omissions: [] });
});

test.each([
  ['as written', [FORMAT_1_EXPORT]],
  [
    'compressed again by a file manager, with its JSON saved by an editor',
    [
      rewriteExport((name, bytes) => [
        [
          `Export/${name}`,
          name.endsWith('.json') ? strToU8(`\uFEFF${strFromU8(bytes)}\n`.replaceAll('\n', '\r\n')) : bytes,
        ],
        [`__MACOSX/Export/${name.replace(/[^/]+$/, '._$&')}`, strToU8('attributes')],
      ]),
    ],
  ],
  [
    'in two parts',
    [true, false].map((isFirst) =>
      rewriteExport((name, bytes) => (name.startsWith('data/') === isFirst ? [[name, bytes]] : [])),
    ),
  ],
])("restores release 1.0's export %s", async (_description, parts) => {
  const [source, target] = [
    await createDevice(RELEASE_USER_ID, loadReleaseAccount('1.0')),
    await createDevice('local'),
  ];
  expect((await target.restoreParts(...parts)).omissions).toEqual([]);
  expect(await target.restoreParts(...parts)).toEqual({ addedCount: 0, omissions: [] });
  expect(target.getRecords()).toMatchObject(
    source.getRecords().map(({ createdAt }) => ({ createdAt, ownerId: 'local', orgId: null })),
  );
  expect(await readMedia(target)).toBe(await readMedia(source));
  expect(target.findNote('Old draft').deletedAt).toBe(NOW);

  const [expectedResults, results] = await Promise.all(
    [source, target].map(async ({ database, noteResults, findNote }) => {
      const note = findNote('Festival planning');
      return {
        status: note.status,
        segments: await readCorrectedTranscript(database, noteResults, note),
        labels: (await noteResults.readTranscript(note.id)).map(({ speaker }) => speaker),
        contents: (await noteResults.readOutputs(note.id)).map(({ content }) => content),
        todoCount: database.getTable('todos').findBy('noteId', note.id).length,
      };
    }),
  );
  expect(results).toEqual({ ...expectedResults, status: 'processed', todoCount: 5 });
  expect(target.findNote('Festival planning').id).not.toBe('sharedNote');
});

test("the user's own comments are exported, and a restore names those that it cannot add", async () => {
  const [source, target] = [await createDevice('ana'), await createDevice('local')];
  const scope = { userId: 'ana', orgId: 'acme' };
  await storePulledRecords(source.database, 'notes', [createSampleRecord('notes', scope, { id: 'note' })]);
  await storePulledRecords(source.database, 'noteComments', [
    createSampleRecord('noteComments', scope, { text: 'Mine' }),
    createSampleRecord('noteComments', { ...scope, userId: 'ben' }),
  ]);
  const archive = await source.exportArchive();

  expect(JSON.parse(strFromU8(unzipSync(archive)['data/noteComments.json']))).toMatchObject([
    { text: 'Mine' },
  ]);
  expect(await source.restoreParts(archive)).toEqual({ addedCount: 0, omissions: [] });
  expect(await target.restoreParts(archive)).toEqual({
    addedCount: 1,
    omissions: [{ title: 'Comment “Mine”', reason: 'It belongs to an organisation.' }],
  });
});

test("in the same account it adds what was deleted, keeps later edits and copies no team's client", async () => {
  const { database, restoreParts } = await createDevice(RELEASE_USER_ID, loadReleaseAccount('1.0'));
  await database.runReplicaTransaction((transaction) => {
    transaction.remove('notes', 'textNote');
    transaction.update('clients', 'privateClient', { name: 'Renamed' });
    transaction.setRecord('clients', 'teamClient', null);
  });
  expect(await restoreParts(FORMAT_1_EXPORT)).toMatchObject({
    addedCount: 1,
    omissions: [{ reason: 'It belongs to an organisation.' }],
  });
  expect(database.getTable('notes').get('textNote').deletedAt).toBeNull();
  expect(database.getTable('clients').getAll()).toMatchObject([{ name: 'Renamed' }]);
});

test('a note that was shared and deleted after the export returns under an id that does not follow the move', async () => {
  const { database, exportArchive, findNote, restoreParts } = await createFullDevice();
  const archive = await exportArchive();
  const tombstone = createVersion({ collection: 'notes', recordId: 'note', orgId: 'acme' }, null);
  await new Replica(database).applyVersions([{ ...tombstone, orgId: null, movedTo: 'acme' }, tombstone]);
  expect(findNote('Visit')).toBeUndefined();

  await restoreParts(archive);
  expect(findNote('Visit')).toMatchObject({ orgId: null, status: 'processed' });
  expect(findNote('Visit').id).not.toBe('note');
  expect((await restoreParts(archive)).addedCount).toBe(0);
});

test("a client's product history follows the private copy of an organisation's product", async () => {
  const [source, target] = [await createDevice('ana'), await createDevice('local')];
  const history = { state: 'viewed', at: 1 };
  const fieldsByName = { products: { id: 'flat' }, clients: { productStates: { flat: history } } };
  for (const [name, fields] of Object.entries(fieldsByName))
    await storePulledRecords(source.database, name, [
      createSampleRecord(name, { userId: 'ana', orgId: 'acme' }, fields),
    ]);
  await target.restoreParts(await source.exportArchive());
  const [{ id: productId }] = target.database.getTable('products').getAll();
  expect(target.database.getTable('clients').getAll()[0].productStates).toEqual({ [productId]: history });
});

test('restored results reach the server once, after their note, also after a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const device = await createDevice('ben');
  await device.restoreParts(FORMAT_1_EXPORT);
  const events: string[] = [];
  const call = jest.fn(async (_contract, { outputs }) => events.push(`${outputs.length} outputs`));
  call.mockRejectedValueOnce(createCommonError('network_unavailable', 'Offline'));
  const stopUploads = startRestoredResultUploads({
    ...device,
    functions: { call },
    flushNote: async () => events.push('note'),
  });
  await waitUntil(() => call.mock.calls.length === 1);
  device.network.setState({ isOnline: true });
  await waitUntil(() => device.database.getLocalTable({ name: 'restoredResults' }).getAll().length === 0);
  stopUploads();
  expect(events).toEqual(['note', 'note', '7 outputs', 'note', '9 outputs']);
});

test('results that the server refuses stay readable, and a notice names their note', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const device = await createDevice('ben');
  await device.restoreParts(FORMAT_1_EXPORT);
  const getRows = (name: string) => device.database.getLocalTable({ name }).getAll();
  const call = jest.fn(async (_contract, { noteId }) => {
    if (noteId === device.findNote('Festival planning').id)
      throw createCommonError('invalid_input', 'totalBytes 5000000 is over its limit');
  });
  const stopUploads = startRestoredResultUploads({ ...device, functions: { call }, flushNote: jest.fn() });
  await waitUntil(() => getRows('restoredResults').length === 0);
  stopUploads();
  expect(getRows('syncNotices')).toMatchObject([
    { kind: 'results_too_large', recordTitle: 'Festival planning' },
  ]);
  expect(await device.noteResults.readTranscript(device.findNote('Festival planning').id)).not.toBeNull();
});

test('names each missing, damaged or unknown item, and restores the rest', async () => {
  const device = await createDevice('ben');
  const archive = rewriteExport((name, bytes) => {
    if (name.endsWith('a354b885/audio.m4a')) return [['data/future.json', strToU8('[]')]];
    if (name.endsWith('sharedNo/note.json')) return [[name, bytes.slice(0, 9000)]];
    return [[name, name === 'data/skills.json' ? strToU8('[{"name":"Risks"}]') : bytes]];
  });
  expect((await device.restoreParts(archive)).omissions.map(({ title }) => title)).toEqual([
    'Skill “Risks”',
    'data/future.json',
    'Transcript and AI notes of “Festival planning”',
    'Recording of “Memo”',
  ]);
  expect(await device.restoreParts(FORMAT_1_EXPORT)).toEqual({ addedCount: 3, omissions: [] });
});

test('an import that fails at any write is completed by the next', async () => {
  const expected = await createDevice('ben');
  await expected.restoreParts(FORMAT_1_EXPORT);
  await fc.assert(
    fc.asyncProperty(fc.nat(15), async (failingIndex) => {
      const device = await createDevice('ben');
      const appendFile = device.files.appendFile.bind(device.files);
      let appendIndex = 0;
      device.files.appendFile = (path, content) =>
        appendIndex++ === failingIndex
          ? Promise.reject(new Error('Write failed'))
          : appendFile(path, content);
      await Promise.allSettled([device.restoreParts(FORMAT_1_EXPORT)]);
      await device.restoreParts(FORMAT_1_EXPORT);
      expect(device.getRecords()).toEqual(expected.getRecords());
      expect(await readMedia(device)).toBe(await readMedia(expected));
    }),
    { seed: 1, numRuns: 10 },
  );
});

function setFirstEntrySize(sizeBytes: number) {
  const archive = Buffer.from(FORMAT_1_EXPORT);
  archive.writeUInt32LE(sizeBytes, archive.readUInt32LE(archive.length - 6) + 24);
  return archive;
}

test.each([
  ['a truncated archive', 'archive_damaged', FORMAT_1_EXPORT.slice(0, -100)],
  [
    'truncated records',
    'archive_damaged',
    rewriteExport((name, bytes) => [[name, name === 'data/skills.json' ? bytes.slice(0, -1) : bytes]]),
  ],
  [
    'a million invalid records',
    'archive_damaged',
    zipSync({ 'data/notes.json': strToU8(`[${'0,'.repeat(1e6)}0]`) }),
  ],
  ['another archive', 'restore_not_export', zipSync({ 'word/document.xml': strToU8('') })],
  ['1 GB of records', 'restore_too_large', setFirstEntrySize(1024 ** 3)],
])('refuses %s with %s and changes nothing', async (_description, code, archive) => {
  const device = await createDevice('ben');
  await expect(device.restoreParts(archive)).rejects.toMatchObject({ code });
  expect([device.getRecords(), await device.files.listDirectory('cache/export')]).toEqual([[], []]);
});

test('refuses an oversized file, a full disk and an incomplete download before it copies the file', async () => {
  const device = await createDevice('ben');
  const restoreFile = (sizeBytes: number) =>
    restoreExport(device, [{ uri: 'absent', fileName: 'a.zip', sizeBytes }]);
  await expect(restoreFile(5 * 1024 ** 3)).rejects.toMatchObject({ code: 'restore_too_large' });
  device.files.availableBytes = 199;
  await expect(restoreFile(100)).rejects.toMatchObject({ code: 'restore_needs_space' });
  device.sync.isFirstDownloadPending.mockReturnValue(true);
  await expect(restoreFile(1)).rejects.toMatchObject({ code: 'restore_needs_download' });
});
