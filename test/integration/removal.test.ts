import {
  createCommonError,
  createId,
  DAY_MS,
  deleteAccountContract,
  removeRecordsContract,
} from '@cuemark/domain';
import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { seedNote } from '../../dev/demo/serverSeeds';
import { runSweeps } from '../../dev/runSweeps';
import { accountDeletionSweep, deleteAccount } from '../../functions/src/features/account/deleteAccount';
import { addSyncStamp, createMoveTombstone, isLiveRecord } from '../../functions/src/data/common/records';
import { confirmUpload } from '../../functions/src/features/media/confirmUpload';
import { resolveRemoteUrl } from '../../functions/src/data/media/mediaRecords';
import { PURGE_SWEEPS } from '../../functions/src/features/sync/purge';
import { removeRecords } from '../../functions/src/features/sync/removeRecords';
import { createTusMediaStore } from '../../src/api/tusMediaStore';
import { getServerContext } from '../support/emulatorAdmin';
import { connectTestUser } from '../support/emulatorClient';
import { MemoryFileStore } from '../support/MemoryFileStore';
import { createSampleRecord, SAMPLE_AUDIO } from '../support/sampleRecords';

jest.mock('firebase-functions/logger');

const context = getServerContext();
const { firestore, mediaServer } = context;
const NOTE_COLLECTIONS = [
  'aiOutputs',
  'attachmentTexts',
  'attachments',
  'corrections',
  'notes',
  'todos',
  'transcripts',
];
const COMPLETE_NOTE_DATA = { collections: NOTE_COLLECTIONS, fileSizes: [5, 5] };
const EMPTY_NOTE_DATA = { collections: [], fileSizes: [null, null] };

/** A user with one note that has uploaded audio, an uploaded attachment and every kind of child. */
async function createUserWithNote() {
  const { userId, server } = await connectTestUser();
  const scope = { userId, orgId: null };
  const user = firestore.doc(`users/${userId}`);
  const note = user.collection('notes').doc('note');
  await note.set(addSyncStamp(createSampleRecord('notes', scope, { id: 'note', audio: SAMPLE_AUDIO })));
  for (const name of NOTE_COLLECTIONS.filter((candidate) => candidate !== 'notes')) {
    await user
      .collection(name)
      .doc('child')
      .set(addSyncStamp(createSampleRecord('attachments', scope, { id: 'child' })));
  }
  const files = new MemoryFileStore();
  await files.writeFile('file', 'bytes');
  const store = createTusMediaStore(server, files);
  const remoteUrls = [
    await store.upload('file', { collection: 'notes', recordId: 'note' }),
    await store.upload('file', { collection: 'attachments', recordId: 'child' }),
  ];

  async function getRemainingData() {
    const snapshots = await Promise.all(NOTE_COLLECTIONS.map((name) => user.collection(name).get()));
    return {
      collections: NOTE_COLLECTIONS.filter((_, index) => snapshots[index].docs.some(isLiveRecord)),
      fileSizes: await Promise.all(remoteUrls.map((remoteUrl) => mediaServer.getSize(remoteUrl))),
    };
  }
  return { userId, server, note, getRemainingData };
}

afterEach(() => jest.restoreAllMocks());

test("the purge removes a note with its children and media after 30 days by the server's clock", async () => {
  const { note, getRemainingData } = await createUserWithNote();
  const purgeAfter = async (dayCount: number, deletedAt: number | null) => {
    await note.update({ deletedAt, syncedAt: Timestamp.fromMillis(Date.now() - dayCount * DAY_MS) });
    await runSweeps(context, PURGE_SWEEPS);
    return getRemainingData();
  };
  expect(await purgeAfter(31, null)).toEqual(COMPLETE_NOTE_DATA);
  expect(await purgeAfter(29, 0)).toEqual(COMPLETE_NOTE_DATA);
  expect(await purgeAfter(31, Date.now() + 400 * DAY_MS)).toEqual(EMPTY_NOTE_DATA);
});

test('removing an attachment removes its file and its text only', async () => {
  const { server, getRemainingData } = await createUserWithNote();
  await server.functions.call(removeRecordsContract, {
    collection: 'attachments',
    orgId: null,
    records: [{ id: 'child', updatedAt: 1000 }],
  });
  expect(await getRemainingData()).toEqual({
    collections: NOTE_COLLECTIONS.filter((name) => !name.startsWith('attachment')),
    fileSizes: [5, null],
  });
});

test('the purge finishes a removal that a media server outage interrupted', async () => {
  const { userId, getRemainingData } = await createUserWithNote();
  const remove = jest.spyOn(mediaServer, 'removeFile').mockRejectedValueOnce(new Error('Outage'));
  await removeRecords(context, userId, {
    collection: 'notes',
    orgId: null,
    records: [{ id: 'note', updatedAt: 1000 }],
  });
  expect(remove).toHaveBeenCalledTimes(1);
  await runSweeps(context, PURGE_SWEEPS);
  expect(await getRemainingData()).toEqual(EMPTY_NOTE_DATA);
});

describe("another device's write between a removal and its cleanup", () => {
  async function removeNoteDuring(writeDocument: (note: DocumentReference) => Promise<unknown>) {
    const user = await createUserWithNote();
    const removeFile = mediaServer.removeFile.bind(mediaServer);
    jest.spyOn(mediaServer, 'removeFile').mockImplementationOnce(async (...parameters) => {
      await writeDocument(user.note);
      return removeFile(...parameters);
    });
    const records = [{ id: 'note', updatedAt: 1000 }];
    await removeRecords(context, user.userId, { collection: 'notes', orgId: null, records });
    await runSweeps(context, PURGE_SWEEPS);
    return user;
  }

  test("keeps an edited child and its file until the note's tombstone expires", async () => {
    const { note, getRemainingData } = await removeNoteDuring(({ parent }) =>
      parent.parent
        .collection('attachments')
        .doc('child')
        .update(addSyncStamp({ name: 'Floor plan' })),
    );
    expect(await getRemainingData()).toEqual({ collections: ['attachments'], fileSizes: [null, 5] });
    await note.delete();
    await runSweeps(context, PURGE_SWEEPS);
    expect(await getRemainingData()).toEqual(EMPTY_NOTE_DATA);
  });

  test('keeps the children of a restored note', async () => {
    const { getRemainingData } = await removeNoteDuring((note) => note.set(addSyncStamp({ id: 'note' })));
    expect(await getRemainingData()).toEqual({ collections: NOTE_COLLECTIONS, fileSizes: [null, 5] });
  });
});

test('a repeated confirmUpload that overlaps a move keeps the audio', async () => {
  const { userId, note, getRemainingData } = await createUserWithNote();
  await note.update({ remoteUrl: null });
  jest.spyOn(mediaServer, 'getSize').mockImplementationOnce(async () => {
    await note.set(createMoveTombstone({ id: 'note' }, 'agency'));
    return SAMPLE_AUDIO.sizeBytes;
  });
  await confirmUpload(context, userId, { collection: 'notes', recordId: 'note' });
  expect((await getRemainingData()).fileSizes).toEqual(COMPLETE_NOTE_DATA.fileSizes);
});

describe('expired upload grants', () => {
  async function purgeAfterExpiry(recordPath: string) {
    const grants = firestore.collection('uploadGrants').where('recordPath', '==', recordPath);
    const { docs } = await grants.get();
    expect(docs).toHaveLength(1);
    await docs[0].ref.update({ grantedAt: Date.now() - DAY_MS });
    await runSweeps(context, PURGE_SWEEPS);
    expect((await grants.get()).size).toBe(0);
  }

  test('the purge removes a file whose upload started after its record was removed', async () => {
    const { userId, server } = await connectTestUser();
    const { id, updatedAt } = await seedNote(userId, { audio: SAMPLE_AUDIO });
    const note = firestore.doc(`users/${userId}/notes/${id}`);
    const remoteUrl = resolveRemoteUrl(await note.get());
    const functions = {
      async call(contract, input) {
        const grant = await server.functions.call(contract, input);
        // A media server that has restarted since the removal accepts the token.
        jest.spyOn(mediaServer, 'removeFile').mockResolvedValueOnce();
        await removeRecords(context, userId, {
          collection: 'notes',
          orgId: null,
          records: [{ id, updatedAt }],
        });
        return grant;
      },
    };
    const files = new MemoryFileStore();
    await files.writeFile('file', 'bytes');
    await expect(
      createTusMediaStore({ ...server, functions }, files).upload('file', {
        collection: 'notes',
        recordId: id,
      }),
    ).rejects.toMatchObject({ code: 'not_found' });
    expect(await mediaServer.getSize(remoteUrl)).toBe(5);

    await purgeAfterExpiry(note.path);
    expect(await mediaServer.getSize(remoteUrl)).toBeNull();
  });

  test.each([
    ['a private note', false, false],
    ['a moved note', true, false],
    ['a moved note whose author has deleted their account', true, true],
  ])('the purge keeps the audio of %s', async (_name, isMoved, isAccountDeleted) => {
    const { userId, note, getRemainingData } = await createUserWithNote();
    if (isMoved) {
      const orgId = createId();
      await firestore.doc(`organizations/${orgId}/notes/note`).set((await note.get()).data());
      await note.set(createMoveTombstone({ id: 'note' }, orgId));
    }
    if (isAccountDeleted) await deleteAccount(context, userId, []);
    await purgeAfterExpiry(note.path);
    expect((await getRemainingData()).fileSizes[0]).toBe(SAMPLE_AUDIO.sizeBytes);
  });
});

test('only a member who owns a record and has seen its latest version removes it', async () => {
  const orgId = createId();
  const getReference = (path: string) => firestore.doc(`organizations/${orgId}/${path}`);
  const addMember = (userId: string, role: string) =>
    getReference(`memberships/${userId}`).set({
      id: userId,
      userId,
      orgId,
      unitId: 'root',
      role,
      displayName: userId,
      email: '',
    });
  await addMember('admin', 'admin');
  await getReference('clients/client').set(createSampleRecord('clients', { userId: 'owner', orgId }));
  for (const path of ['followUps/call', 'notes/visit'])
    await getReference(path).set({ clientId: 'client', ownerId: 'admin' });
  const removeClient = async (userId: string, updatedAt = 1000) =>
    (
      await removeRecords(context, userId, {
        collection: 'clients',
        orgId,
        records: [{ id: 'client', updatedAt }],
      })
    ).results[0].outcome;

  await expect(removeClient('owner')).rejects.toMatchObject({ code: 'permission_denied' });
  await addMember('owner', 'member');
  expect([await removeClient('admin'), await removeClient('owner', 999)]).toEqual(['refused', 'edited']);
  expect([await removeClient('owner'), await removeClient('owner')]).toEqual(['removed', 'removed']);
  expect(isLiveRecord(await getReference('followUps/call').get())).toBe(false);
  expect((await getReference('notes/visit').get()).get('clientId')).toBeNull();
});

test.each(['entitlements', 'creditLedger', 'organizationLinks', 'profiles'] as const)(
  'nobody removes their own %s',
  async (collection) => {
    await expect(
      removeRecords(context, 'owner', { collection, orgId: null, records: [{ id: 'id', updatedAt: 0 }] }),
    ).rejects.toMatchObject({ code: 'permission_denied' });
  },
);

test('Delete account runs its hooks, then removes the user, the data, the media and late writes', async () => {
  const { userId, server, note, getRemainingData } = await createUserWithNote();
  const refuseDeletion = () => Promise.reject(createCommonError('permission_denied', 'Last admin'));
  await expect(deleteAccount(context, userId, [refuseDeletion])).rejects.toThrow('Last admin');
  expect(await getRemainingData()).toEqual(COMPLETE_NOTE_DATA);

  await server.functions.call(deleteAccountContract, null);
  expect(await getRemainingData()).toEqual(EMPTY_NOTE_DATA);
  await expect(context.auth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  await expect(
    server.functions.call(removeRecordsContract, {
      collection: 'notes',
      orgId: null,
      records: [{ id: 'note', updatedAt: 0 }],
    }),
  ).rejects.toMatchObject({ code: 'unauthenticated', message: expect.stringContaining('is deleted') });
  await expect(server.functions.call(deleteAccountContract, null)).resolves.toBeNull();

  await note.set({ body: 'Pushed by another device' });
  await firestore.doc(`accountDeletions/${userId}`).update({ requestedAt: Date.now() - DAY_MS });
  await runSweeps(context, [accountDeletionSweep]);
  expect(await firestore.doc(`users/${userId}`).listCollections()).toEqual([]);
});
