import { COLLECTION_NAMES, COLLECTION_SCHEMAS, getRecordPath } from '@cuemark/domain';
import { openAccountDatabase } from '../../../src/account';
import { NoteResults } from '../../../src/processing';
import { getMediaPath, SYNC_QUEUE } from '../../../src/storage';
import releasedSchemas from '../../fixtures/format1/schemas.json';
import { CrashingFileStore } from '../../support/CrashingFileStore';
import {
  DOCUMENT_SCHEMAS,
  FORMAT_1_USER_ID,
  loadFormat1Account,
  loadFormat1Documents,
} from '../../support/format1';
import { MemorySyncServer } from '../../support/MemorySyncServer';
import { SyncDevice } from '../../support/SyncDevice';

/** Fields for sync and for the pool's search, which are in no schema. */
const METADATA_FIELDS = ['syncedAt', 'lastWrites', 'normalizedName'];
const userId = FORMAT_1_USER_ID;
const documentByPath = loadFormat1Documents();

async function openAccount() {
  const files = loadFormat1Account();
  return { files, database: await openAccountDatabase({ files, ownerId: userId, clock: Date }) };
}

function getLiveDocuments(name: string) {
  return Object.entries(documentByPath)
    .filter(
      ([path, data]) =>
        path.split('/').at(-2) === (name === 'profiles' ? 'users' : name) && !data.isTombstone,
    )
    .map(([, data]) =>
      Object.fromEntries(Object.entries(data).filter(([field]) => !METADATA_FIELDS.includes(field))),
    );
}

test.each(Object.keys(releasedSchemas.documents))('the documents of %s parse whole', (name) => {
  const documents = getLiveDocuments(name);
  expect(documents).not.toEqual([]);
  expect(documents.map((fields) => DOCUMENT_SCHEMAS[name].parse(fields))).toMatchObject(documents);
});

test('every stored record is complete, and has the values of its document', async () => {
  const { database } = await openAccount();
  const changedIds = [
    'pooledClient',
    ...database
      .getLocalTable(SYNC_QUEUE)
      .getAll()
      .map(({ recordId }) => recordId),
  ];
  for (const name of COLLECTION_NAMES) {
    const table = database.getTable(name);
    for (const record of table.getAll()) expect(record).toEqual(COLLECTION_SCHEMAS[name].parse(record));
    for (const fields of getLiveDocuments(name).filter(({ id }) => !changedIds.includes(id)))
      expect(table.get(fields.id)).toMatchObject(fields);
  }
});

test('audio, transcripts and AI outputs open offline', async () => {
  const { database, files } = await openAccount();
  const recordings = database
    .getTable('notes')
    .getAll()
    .filter(({ audio }) => audio);
  expect(
    await Promise.all(recordings.map(({ id, audio }) => files.getSize(getMediaPath(id, audio)))),
  ).toEqual([36_785, 10_917]);
  const noteResults = new NoteResults({ database, files, network: null, documents: null });
  const [{ segments }] = getLiveDocuments('transcripts').filter(({ noteId }) => noteId === 'sharedNote');
  expect(await noteResults.readTranscript('sharedNote')).toMatchObject(segments);
  expect(await noteResults.readOutputs('sharedNote')).toHaveLength(9);
});

test('the queued changes reach the server', async () => {
  jest.useFakeTimers();
  const server = new MemorySyncServer();
  for (const [path, data] of Object.entries(documentByPath)) server.dataByPath.set(path, data);
  server.syncedAt = 2e15;
  const { files } = await openAccount();
  const device = await SyncDevice.start(
    userId,
    server.connect(userId),
    new CrashingFileStore(files.contentByPath),
  );
  await jest.advanceTimersByTimeAsync(20_000);

  const getDocument = (name, id) => server.dataByPath.get(getRecordPath({ userId, orgId: null }, name, id));
  expect(getDocument('clients', 'privateClient')).toMatchObject({ name: 'Zoë O’Brien', phone: '555-0199' });
  expect(getDocument('skills', 'removedOffline')).toMatchObject({ isTombstone: true });
  expect(getDocument('todos', 'offlineTodo')).toMatchObject({ noteId: 'textNote' });
  expect(device.engine.store.getState()).toMatchObject({ refusedCount: 0, pullStatus: 'current' });
});
