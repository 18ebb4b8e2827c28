import { AI_OUTPUT_COLLECTIONS, COLLECTION_NAMES, COLLECTION_SCHEMAS, getRecordPath } from '@cuemark/domain';
import { openAccountDatabase } from '../../../src/account';
import { NoteResults } from '../../../src/processing';
import { getMediaPath, SYNC_QUEUE } from '../../../src/storage';
import { resolveConflict, SYNC_CONFLICTS } from '../../../src/sync';
import { CrashingFileStore } from '../../support/CrashingFileStore';
import { MemorySyncServer } from '../../support/MemorySyncServer';
import {
  DOCUMENT_SCHEMAS,
  loadReleaseAccount,
  loadReleaseDocuments,
  loadReleaseSchemas,
  RELEASE_USER_ID,
  RELEASES,
} from '../../support/releases';
import { SyncDevice } from '../../support/SyncDevice';

/** Fields for sync, the pool's search and unread comments, which are in no schema. */
const METADATA_FIELDS = ['syncedAt', 'lastWrites', 'normalizedName', 'searchPrefixes', 'recipientIds'];
const userId = RELEASE_USER_ID;

async function openAccount(release: string) {
  const files = loadReleaseAccount(release);
  return { files, database: await openAccountDatabase({ files, ownerId: userId, clock: Date }) };
}

function getLiveDocuments(release: string, name: string) {
  return Object.entries(loadReleaseDocuments(release))
    .filter(
      ([path, data]) =>
        path.split('/').at(-2) === (name === 'profiles' ? 'users' : name) && !data.isTombstone,
    )
    .map(([, data]) =>
      Object.fromEntries(Object.entries(data).filter(([field]) => !METADATA_FIELDS.includes(field))),
    );
}

afterEach(() => jest.useRealTimers());

const releasedNames = new Set(
  RELEASES.flatMap((release) => Object.keys(loadReleaseSchemas(release).documents)),
);

test.each([...releasedNames, 'extendedAiOutputs'])("every release's documents of %s parse whole", (name) => {
  const documents = RELEASES.flatMap((release) => getLiveDocuments(release, name));
  expect(documents).not.toEqual([]);
  expect(documents.map((fields) => DOCUMENT_SCHEMAS[name].parse(fields))).toMatchObject(documents);
});

describe.each(RELEASES)('the account of release %s', (release) => {
  test('every stored record is complete, and has the values of its document', async () => {
    const { database } = await openAccount(release);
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
      for (const fields of getLiveDocuments(release, name).filter(({ id }) => !changedIds.includes(id)))
        expect(table.get(fields.id)).toMatchObject(fields);
    }
  });

  test('audio, transcripts and AI outputs open offline', async () => {
    const { database, files } = await openAccount(release);
    const recordings = database
      .getTable('notes')
      .getAll()
      .filter(({ audio }) => audio);
    expect(recordings).not.toEqual([]);
    for (const { id, audio } of recordings)
      expect(await files.getSize(getMediaPath(id, audio))).toBe(audio.sizeBytes);
    const noteResults = new NoteResults({ database, files, network: null, documents: null });
    const getResults = (name: string) =>
      getLiveDocuments(release, name).filter(({ noteId }) => noteId === 'sharedNote');
    expect(await noteResults.readTranscript('sharedNote')).toMatchObject(
      getResults('transcripts')[0].segments,
    );
    expect(await noteResults.readOutputs('sharedNote')).toHaveLength(
      AI_OUTPUT_COLLECTIONS.flatMap(getResults).length,
    );
  });

  test('the queued changes reach the server', async () => {
    jest.useFakeTimers();
    const server = new MemorySyncServer();
    for (const [path, data] of Object.entries(loadReleaseDocuments(release)))
      server.dataByPath.set(path, data);
    server.syncedAt = 2e15;
    const { files } = await openAccount(release);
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
});

test('a conflict that release 1.1 stored can be resolved', async () => {
  const { database } = await openAccount('1.1');
  await resolveConflict(database, database.getLocalTable(SYNC_CONFLICTS).getAll()[0], 'local');
  expect(database.getTable('clients').get('privateClient').company).toBe('O’Brien Design');
});
