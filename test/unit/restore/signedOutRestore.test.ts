import { getRecordPath, MINUTE_MS } from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import { adoptLocalData } from '../../../src/account';
import { createAccountFileStore, getAccountDirectory, getMediaPath, SYNC_QUEUE } from '../../../src/storage';
import { SYNC_CONFLICTS, SyncEngine } from '../../../src/sync';
import { createDevice, createFullDevice, SEGMENT } from '../../support/exportDevices';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { MemorySyncServer } from '../../support/MemorySyncServer';

const runSync = () => jest.advanceTimersByTimeAsync(MINUTE_MS);
const getSharedDocuments = (server: MemorySyncServer) =>
  [...server.dataByPath].filter(([path]) => path.startsWith('organizations/'));
let engine: SyncEngine;

/** The note's attachment and output edit are absent from the server, as if deleted before the move. */
function createServerWithSharedNote({ database }) {
  const server = new MemorySyncServer();
  server.setDocument('users/ana/organizationLinks/acme', { id: 'acme', role: 'member', unitId: 'root' });
  for (const name of ['notes', 'todos', 'corrections'])
    for (const record of database.getTable(name).getAll())
      server.setDocument(getRecordPath({ userId: 'ana', orgId: null }, name, record.id), record);
  server.updateDocument('users/ana/notes/note', { title: 'Shared' });
  server.moveNote('ana', 'note', 'acme');
  return server;
}

async function restoreAndSignIn(archive: Uint8Array) {
  const localDevice = await createDevice('local');
  await localDevice.restoreParts(archive);
  const rootFiles = new MemoryFileStore();
  for (const [path, content] of localDevice.files.contentByPath)
    await rootFiles.writeFile(`${getAccountDirectory('local')}/${path}`, content);
  const device = await createDevice('ana', createAccountFileStore(rootFiles, 'ana'));
  await adoptLocalData(rootFiles, device.database, device.dependencies.clock);
  return device;
}

afterEach(() => {
  engine?.stop();
  jest.useRealTimers();
});

test.each([
  { isDeleted: true, isForeground: true },
  { isDeleted: true, isForeground: false },
  { isDeleted: false, isForeground: true },
  { isDeleted: false, isForeground: false },
])(
  'a note that was shared after the export stays private at sign-in: %j',
  async ({ isDeleted, isForeground }) => {
    const source = await createFullDevice();
    const server = createServerWithSharedNote(source);
    if (isDeleted)
      for (const [path, { id }] of getSharedDocuments(server))
        server.setDocument(path, { id, isTombstone: true });
    const expectedDocuments = getSharedDocuments(server);
    const { database, files, network, noteResults, findNote } = await restoreAndSignIn(
      await source.exportArchive(),
    );

    jest.useFakeTimers();
    const lifecycle = createStore(() => ({ isForeground }));
    engine = new SyncEngine({ database, files, network, lifecycle, server: server.connect('ana') });
    engine.start();
    await runSync();
    lifecycle.setState({ isForeground: true });
    await runSync();

    expect(getSharedDocuments(server)).toEqual(expectedDocuments);
    expect(findNote('Shared')?.orgId).toBe(isDeleted ? undefined : 'acme');
    expect(database.getTable('todos').findBy('orgId', 'acme')).toHaveLength(isDeleted ? 0 : 1);
    expect([SYNC_QUEUE, SYNC_CONFLICTS].flatMap((table) => database.getLocalTable(table).getAll())).toEqual(
      [],
    );

    const note = findNote('Visit');
    expect(server.dataByPath.get(`users/ana/notes/${note.id}`)).toMatchObject({
      title: 'Visit',
      orgId: null,
    });
    for (const name of ['attachments', 'todos', 'corrections', 'outputEdits']) {
      const children = database
        .getTable(name)
        .findBy('orgId', null)
        .filter(({ noteId }) => noteId);
      expect(children).toMatchObject([{ noteId: note.id }]);
    }
    const [attachment] = database.getTable('attachments').findBy('noteId', note.id);
    expect(await files.getSize(getMediaPath(note.id, note.audio))).toBe(note.audio.sizeBytes);
    expect(await files.getSize(getMediaPath(attachment.id, attachment))).toBe(attachment.sizeBytes);
    expect(await noteResults.readTranscript(note.id)).toEqual([SEGMENT]);
    expect(database.getLocalTable({ name: 'restoredResults' }).getAll()).toEqual([
      { id: note.id, suggestedTitle: 'Roof' },
    ]);
  },
);
