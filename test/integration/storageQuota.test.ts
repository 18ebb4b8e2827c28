import { authorizeUploadContract, createId, DAY_MS, MAX_MEDIA_SIZE_BYTES, type Scope } from '@cuemark/domain';
import { grantPlan, seedNote } from '../../dev/demo/serverSeeds';
import { runSweeps } from '../../dev/runSweeps';
import { getUsageReference } from '../../functions/src/data/ledgers/usageStore';
import { resolveRemoteUrl } from '../../functions/src/data/media/mediaRecords';
import { authorizeUpload, uploadGrantSweep } from '../../functions/src/data/media/uploadGrants';
import { confirmUpload } from '../../functions/src/features/media/confirmUpload';
import { joinOrganization } from '../../functions/src/features/organizations/enrollment';
import { moveNote } from '../../functions/src/features/organizations/moveNote';
import { removeRecords } from '../../functions/src/features/sync/removeRecords';
import { createTusMediaStore } from '../../src/api/tusMediaStore';
import { runTusUpload } from '../../src/api/tusUpload';
import { getServerContext } from '../support/emulatorAdmin';
import { connectTestUser } from '../support/emulatorClient';
import { MemoryFileStore } from '../support/MemoryFileStore';
import { createSeedUser, seedOrganization } from '../support/organizationSeeds';
import { linkOrganization } from '../support/processingSeeds';
import { SAMPLE_AUDIO } from '../support/sampleRecords';

jest.mock('firebase-functions/logger');

const GIGABYTE = 1024 ** 3;
const context = getServerContext();
const { firestore, mediaServer } = context;
const readUsage = async (scope: Scope) => (await getUsageReference(firestore, scope).get()).data();

afterEach(() => jest.restoreAllMocks());

const files = new MemoryFileStore();
beforeAll(() => files.writeFile('file', 'bytes'));

async function createOwner() {
  const user = await connectTestUser();
  const { userId, server } = user;
  return {
    ...user,
    store: createTusMediaStore(server, files),
    readStoredBytes: async (orgId = null) => (await readUsage({ userId, orgId }))?.storedBytes ?? 0,
    async addNote(sizeBytes = SAMPLE_AUDIO.sizeBytes, orgId = null) {
      const note = await seedNote(userId, { orgId, audio: { ...SAMPLE_AUDIO, sizeBytes } });
      const target = { collection: 'notes' as const, recordId: note.id };
      return {
        ...note,
        target,
        reference: firestore.doc(`users/${userId}/notes/${note.id}`),
        authorizeUpload: (destinationOrgId = null) =>
          authorizeUpload(context, userId, target, { destinationOrgId }),
        removeNote: () => removeRecords(context, userId, { collection: 'notes', orgId, records: [note] }),
      };
    },
  };
}

/** Reserves all of a free quota but `remainingBytes`. */
async function fillQuota(
  owner: Awaited<ReturnType<typeof createOwner>>,
  remainingBytes: number,
  orgId = null,
) {
  const lastSizeBytes = GIGABYTE - 2 * MAX_MEDIA_SIZE_BYTES - remainingBytes;
  for (const sizeBytes of [MAX_MEDIA_SIZE_BYTES, MAX_MEDIA_SIZE_BYTES, lastSizeBytes])
    await (await owner.addNote(sizeBytes, orgId)).authorizeUpload();
}

test('a free account stores 1 GB; a refused file uploads after a removal or with a plan', async () => {
  const owner = await createOwner();
  const [first, second, third] = [await owner.addNote(), await owner.addNote(), await owner.addNote()];
  await fillQuota(owner, SAMPLE_AUDIO.sizeBytes);
  await owner.store.upload('file', first.target);
  await expect(owner.store.upload('file', second.target)).rejects.toMatchObject({
    code: 'storage_quota_exceeded',
    userMessage: expect.stringContaining('Your cloud storage is full, so this file stays on your phone.'),
  });
  expect(await owner.readStoredBytes()).toBe(GIGABYTE);

  await first.removeNote();
  await owner.store.upload('file', second.target);
  await grantPlan(owner.userId);
  const remoteUrl = await owner.store.upload('file', third.target);

  // Above the quota after the plan has ended, files stay readable.
  await firestore.doc(`users/${owner.userId}/entitlements/ai_basic`).update({ expiresAt: 1 });
  await expect((await owner.addNote()).authorizeUpload()).rejects.toMatchObject({
    code: 'storage_quota_exceeded',
  });
  await owner.store.download(remoteUrl, 'copy');
  expect(await files.readBytes('copy')).toEqual(await files.readBytes('file'));
});

test('a token stores only the declared size, and a smaller declaration frees no quota', async () => {
  const owner = await createOwner();
  const note = await owner.addNote(4);
  await expect(owner.store.upload('file', note.target)).rejects.toMatchObject({
    code: 'media_transfer_failed',
  });
  expect(await mediaServer.getSize(resolveRemoteUrl(await note.reference.get()))).toBeNull();
  await note.reference.update({ 'audio.sizeBytes': 1 });
  await note.authorizeUpload();
  expect(await owner.readStoredBytes()).toBe(4);
});

test('a removal frees the quota and revokes the upload token', async () => {
  const owner = await createOwner();
  const note = await owner.addNote();
  const grant = await owner.server.functions.call(authorizeUploadContract, note.target);
  await note.removeNote();
  expect(await owner.readStoredBytes()).toBe(0);
  await expect(runTusUpload({ files, localPath: 'file', sizeBytes: 5, grant })).rejects.toMatchObject({
    code: 'media_token_expired',
  });
});

test('an unconfirmed file expires after 7 days, and can then be uploaded again', async () => {
  const owner = await createOwner();
  const note = await owner.addNote();
  const remoteUrl = resolveRemoteUrl(await note.reference.get());
  await runTusUpload({ files, localPath: 'file', sizeBytes: 5, grant: await note.authorizeUpload() });
  const { docs } = await firestore.collection('uploadGrants').where('remoteUrl', '==', remoteUrl).get();
  async function runSweepAfter(dayCount: number) {
    await docs[0].ref.update({ grantedAt: Date.now() - dayCount * DAY_MS });
    await runSweeps(context, [uploadGrantSweep]);
    return [await mediaServer.getSize(remoteUrl), await owner.readStoredBytes()];
  }
  expect(await runSweepAfter(6)).toEqual([5, 5]);

  // The file expires between a confirmation's size check and its commit.
  jest.spyOn(mediaServer, 'getSize').mockImplementationOnce(async () => {
    expect(await runSweepAfter(8)).toEqual([null, 0]);
    return 5;
  });
  await expect(confirmUpload(context, owner.userId, note.target)).rejects.toMatchObject({
    code: 'media_transfer_failed',
  });
  expect(await mediaServer.getSize(await owner.store.upload('file', note.target))).toBe(5);
});

test("an organisation has 1 GB plus its members' plans, and a refused note stays private", async () => {
  const owner = await createOwner();
  const organization = await seedOrganization(owner);
  const { orgId } = organization;
  const note = await owner.addNote();
  await owner.store.upload('file', note.target);
  await fillQuota(owner, 0, orgId);
  const shareNote = () => moveNote(context, owner.userId, { orgId, noteId: note.id });
  await expect(shareNote()).rejects.toMatchObject({
    code: 'organization_quota_exceeded',
    userMessage: expect.stringContaining("Your organisation's cloud storage is full."),
  });
  await expect((await owner.addNote()).authorizeUpload(orgId)).rejects.toMatchObject({
    code: 'organization_quota_exceeded',
  });
  expect((await note.reference.get()).data()).toMatchObject({
    workspace: 'private',
    remoteUrl: expect.any(String),
  });

  await grantPlan((await organization.addMember(createSeedUser(), 'Mia')).userId);
  await shareNote();
  expect(await owner.readStoredBytes()).toBe(0);
  expect(await readUsage({ userId: owner.userId, orgId })).toMatchObject({
    storedBytes: GIGABYTE + 5,
    storageLimit: { sizeBytes: 21 * GIGABYTE },
  });
});

test('a member with a full private quota shares a note; uploads that are never moved stop at 1,000 MB', async () => {
  const owner = await createOwner();
  const { orgId } = await seedOrganization(owner);
  await fillQuota(owner, 0);
  const note = await owner.addNote();
  await expect(note.authorizeUpload(createId())).rejects.toMatchObject({ code: 'permission_denied' });
  await owner.store.upload('file', note.target, { destinationOrgId: orgId });
  await moveNote(context, owner.userId, { orgId, noteId: note.id });
  expect([await owner.readStoredBytes(), await owner.readStoredBytes(orgId)]).toEqual([GIGABYTE, 5]);

  for (let fileIndex = 0; fileIndex < 2; fileIndex++)
    await (await owner.addNote(MAX_MEDIA_SIZE_BYTES)).authorizeUpload(orgId);
  await expect((await owner.addNote()).authorizeUpload(orgId)).rejects.toMatchObject({
    code: 'storage_quota_exceeded',
  });
});

test('a user creates or joins at most 10 organisations', async () => {
  const user = createSeedUser();
  const inviteCode = await (await seedOrganization(createSeedUser())).readInviteCode();
  await Promise.all(Array.from({ length: 9 }, () => linkOrganization(user.userId, createId())));
  await seedOrganization(user);
  const refusal = { userMessage: 'You can be in at most 10 organisations. Leave one first.' };
  await expect(seedOrganization(user)).rejects.toMatchObject(refusal);
  await expect(joinOrganization(context, user, { inviteCode, displayName: 'Ana' })).rejects.toMatchObject(
    refusal,
  );
});
