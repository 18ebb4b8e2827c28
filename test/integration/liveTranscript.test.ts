import {
  createId,
  createTerm,
  getOrganizationPath,
  MAX_CHUNKS_PER_REQUEST,
  SECOND_MS,
} from '@cuemark/domain';
import { grantPlan } from '../../dev/demo/serverSeeds';
import {
  discardLiveSession,
  getLiveCheckpoints,
  getLiveChunks,
  getLiveSessionReference,
} from '../../functions/src/data/media/liveSessions';
import { TranscriptionError } from '../../functions/src/engines/transcription/transcriptionError';
import { preparePurchase } from '../../functions/src/features/billing/applyPurchase';
import { moveNote } from '../../functions/src/features/organizations/moveNote';
import { MAX_UNCOMMITTED_RUN_COUNT } from '../../functions/src/features/processing/storeLiveChunks';
import { transcribeLiveChunks } from '../../functions/src/features/processing/transcribeLiveChunks';
import { createTusMediaStore } from '../../src/api/tusMediaStore';
import { getServerContext } from '../support/emulatorAdmin';
import { connectTestUser } from '../support/emulatorClient';
import { createJobFixture } from '../support/jobFixture';
import { assembleChunks, createChunks, createLiveRequest } from '../support/liveChunks';
import { MemoryFileStore } from '../support/MemoryFileStore';
import { createSeedUser, seedOrganization } from '../support/organizationSeeds';
import { chargeMinutes, readLedger } from '../support/processingSeeds';
import { synthesizeSignal } from '../support/speechFixtures';

const DEFERRED_MS = 500;
const noisePath = synthesizeSignal('anoisesrc=seed=1', 75 * SECOND_MS);

/** A recording of 75 s in 8 chunks. The scripted engine hears one word per span. */
async function createLiveFixture({ format = 'adts' as 'adts' | 'wav', ...noteFields } = {}) {
  const chunks = createChunks(format, noisePath);
  const file = assembleChunks(format, chunks);
  const fixture = await createJobFixture({ ...file.noteFields, remoteUrl: null, ...noteFields });
  const { context, userId, note } = fixture;
  const transcribeLiveSpan = jest.fn(async ({ isFinal }, span) => ({
    span: { ...span, endMs: span.endMs - (isFinal ? 0 : DEFERRED_MS) },
    speechModelKind: 'moonshine',
    speakerFeatureKind: 'cepstra',
    phrases: [{ words: [{ ...span, text: `span${span.index}` }], confidence: 0, speakerFeatures: '' }],
  }));
  Object.assign(fixture.engine, { transcribeLiveSpan });
  fixture.engine.probeAudio.mockResolvedValue({ durationMs: note.durationMs });
  const sendChunks = (startIndex: number, endIndex?: number, changes = {}) =>
    transcribeLiveChunks(context, userId, {
      ...createLiveRequest({ noteId: note.id, format, chunks }, startIndex, endIndex),
      ...changes,
    });
  return {
    ...fixture,
    file,
    transcribeLiveSpan,
    sendChunks,
    sessionReference: getLiveSessionReference(context.firestore, userId, note.id),
    async sendAllChunks() {
      await sendChunks(0, MAX_CHUNKS_PER_REQUEST);
      await sendChunks(MAX_CHUNKS_PER_REQUEST, chunks.length);
    },
    async runJob(request?: object) {
      expect(await fixture.startJob(request)).toEqual({ outcome: 'started' });
      await fixture.drainQueue();
      return fixture.readJob();
    },
    markUploaded: () => fixture.noteReference.update({ remoteUrl: `media:notes/note/${createId()}` }),
    readCharges: async () => (await readLedger(userId)).filter((entry) => !entry.startsWith('purchase')),
  };
}

test('the job of a complete live transcript needs no upload, transcribes nothing, and leaves one charge', async () => {
  const fixture = await createLiveFixture();
  expect(await fixture.sendChunks(0)).toEqual({
    chunkCount: 1,
    spanCount: 1,
    chargedMinutes: 1,
    lines: [{ startMs: 0, text: 'span0' }],
  });
  await fixture.sendAllChunks();

  expect(await fixture.runJob()).toMatchObject({ status: 'processed', durationMs: fixture.note.durationMs });
  expect(fixture.engine.probeAudio).not.toHaveBeenCalled();
  expect(fixture.engine.transcribeSpan).not.toHaveBeenCalled();
  const [[[checkpoint]]] = fixture.engine.mergeCheckpoints.mock.calls;
  expect(checkpoint.phrases.map(({ words }) => words[0].text)).toEqual(['span0', 'span1', 'span2']);
  expect(await fixture.readCharges()).toEqual(['charge -2']);
  expect((await getLiveCheckpoints(fixture.sessionReference).get()).size).toBe(0);
  await expect(fixture.sendChunks(0)).rejects.toMatchObject({ code: 'live_transcript_stopped' });
});

test('a span after a pause receives the earlier chunks as its context', async () => {
  const fixture = await createLiveFixture({ format: 'wav' });
  await fixture.sendChunks(0, 3, { isFinal: true });
  await fixture.sendChunks(3);
  expect(fixture.transcribeLiveSpan.mock.lastCall.slice(0, 2).map(({ startMs }) => startMs)).toEqual([
    10_000, 30_000,
  ]);
});

test('a repeated or an empty request returns the lost reply, and chunks after a gap are ignored', async () => {
  const fixture = await createLiveFixture();
  const reply = await fixture.sendChunks(0);
  expect(await fixture.sendChunks(0)).toEqual(reply);
  expect(await fixture.sendChunks(0, 0)).toEqual(reply);
  expect(await fixture.sendChunks(2)).toMatchObject({ chunkCount: 1, lines: [] });
  expect(fixture.transcribeLiveSpan).toHaveBeenCalledTimes(1);
  expect(await fixture.readCharges()).toEqual(['charge -1']);
});

test('the job transcribes and charges only what the live transcript lacks', async () => {
  const fixture = await createLiveFixture();
  await fixture.sendChunks(0, 2);
  expect(await fixture.startJob()).toEqual({ outcome: 'upload_required' });
  await fixture.markUploaded();

  expect(await fixture.runJob()).toMatchObject({ status: 'processed' });
  const { endMs: liveEndMs } = (await fixture.transcribeLiveSpan.mock.results[0].value).span;
  expect(fixture.engine.mergeCheckpoints.mock.calls[0][0].map(({ span }) => span)).toEqual([
    { index: 0, startMs: 0, endMs: liveEndMs },
    { index: 1, startMs: liveEndMs, endMs: fixture.note.durationMs },
  ]);
  expect(await fixture.readCharges()).toEqual(['charge -2']);
});

test('a job in another language transcribes the file, without a second charge', async () => {
  const fixture = await createLiveFixture();
  fixture.engine.listLanguages = async () => ['en', 'es'];
  await fixture.sendAllChunks();
  await fixture.markUploaded();
  await fixture.runJob({ options: { language: 'es', speakerCount: null } });
  expect(fixture.engine.mergeCheckpoints.mock.calls[0][0]).toMatchObject([
    { span: { startMs: 0 }, phrases: [] },
  ]);
  expect(await fixture.readCharges()).toEqual(['charge -2']);
});

test('without minutes the text stops, and it continues from the stored chunks after a purchase', async () => {
  const fixture = await createLiveFixture();
  await chargeMinutes(fixture.userId, 599);
  await fixture.sendChunks(0, 5);
  await expect(fixture.sendChunks(5)).rejects.toMatchObject({ code: 'insufficient_minutes' });
  await expect(fixture.sendChunks(6)).rejects.toMatchObject({ code: 'insufficient_minutes' });
  expect(fixture.transcribeLiveSpan).toHaveBeenCalledTimes(1);

  await grantPlan(fixture.userId, 'minutes_120');
  expect(await fixture.sendChunks(1, 1)).toMatchObject({ chunkCount: 6, lines: [{ text: 'span1' }] });
  expect(await fixture.readCharges()).toEqual(['charge -2', 'charge -599']);
});

test('a user without a plan, and a chunk without frames, store nothing', async () => {
  const unentitled = await createLiveFixture({ ownerId: createId() });
  await expect(unentitled.sendChunks(0)).rejects.toMatchObject({ code: 'entitlement_required' });
  const fixture = await createLiveFixture();
  await expect(fixture.sendChunks(0, 1, { chunksBase64: ['AAAA'] })).rejects.toMatchObject({
    code: 'invalid_input',
  });
  for (const { sessionReference } of [unentitled, fixture])
    expect((await sessionReference.get()).exists).toBe(false);
});

test('a span that keeps failing stops the live transcript', async () => {
  const fixture = await createLiveFixture();
  fixture.transcribeLiveSpan.mockRejectedValue(new Error('decoding failed'));
  for (let runIndex = 0; runIndex < MAX_UNCOMMITTED_RUN_COUNT; runIndex++)
    await expect(fixture.sendChunks(0)).rejects.toThrow('decoding failed');
  await expect(fixture.sendChunks(0)).rejects.toMatchObject({ code: 'live_transcript_stopped' });
});

test('deleting or discarding a live note removes its audio and text, and refunds nothing', async () => {
  const fixture = await createLiveFixture();
  await fixture.sendAllChunks();
  await fixture.startJob();
  await fixture.noteReference.update({ deletedAt: 1 });
  await fixture.drainQueue();
  expect(await fixture.readJob()).toMatchObject({ failure: { code: 'note_deleted' }, prepaidMinutes: 2 });

  await discardLiveSession(fixture.sessionReference);
  expect(await fixture.sessionReference.listCollections()).toEqual([]);
  expect(await fixture.readCharges()).toEqual(['charge -2']);
});

test('a silent live recording is refunded, as a batch one is', async () => {
  const fixture = await createLiveFixture();
  fixture.transcribeLiveSpan.mockImplementation(fixture.engine.transcribeSpan);
  fixture.engine.mergeCheckpoints.mockRejectedValue(new TranscriptionError('no_speech', 'No speech found'));
  await fixture.sendAllChunks();
  expect(await fixture.runJob()).toMatchObject({ failure: { code: 'no_speech' }, prepaidMinutes: 0 });
  expect(await fixture.readCharges()).toEqual(['charge -2', 'refund 2']);
});

describe('shared minutes', () => {
  /** A member without a plan, of an organisation with 120 minutes and one term. */
  async function createMemberFixture() {
    const organization = await seedOrganization(createSeedUser());
    const { orgId } = organization;
    await preparePurchase(getServerContext(), { userId: organization.admin.userId, orgId });
    await grantPlan(organization.admin.userId, 'minutes_120', orgId);
    const { userId } = await organization.addMember(createSeedUser(), 'Noah New');
    const fixture = await createLiveFixture({ ownerId: userId });
    const organizationReference = fixture.context.firestore.doc(getOrganizationPath(orgId));
    await organizationReference.update({ vocabulary: [{ id: 'term', ...createTerm('Lumora') }] });
    async function readSharedCharges() {
      const { docs } = await organization.getCollection('creditLedger').where('memberId', '==', userId).get();
      return docs.map((entry) => entry.get('minutes'));
    }
    return { ...fixture, orgId, organizationReference, readSharedCharges };
  }

  test('pay once, and count only after the note has moved to the organisation', async () => {
    const { orgId, ...fixture } = await createMemberFixture();
    await expect(fixture.sendChunks(0)).rejects.toMatchObject({ code: 'entitlement_required' });
    await fixture.sendChunks(0, 4, { orgId });
    await fixture.sendChunks(4, 8, { orgId });
    await expect(fixture.startJob()).rejects.toMatchObject({ code: 'entitlement_required' });

    await fixture.markUploaded();
    await moveNote(fixture.context, fixture.userId, { orgId, noteId: fixture.note.id });
    expect(await fixture.runJob()).toMatchObject({ status: 'processed' });
    expect(fixture.engine.transcribeSpan).not.toHaveBeenCalled();
    expect(await fixture.readSharedCharges()).toEqual([-2]);
    expect(await fixture.readCharges()).toEqual([]);
  });

  test("stop at the member's cap, after which the member's own pack pays", async () => {
    const { orgId, userId, ...fixture } = await createMemberFixture();
    await fixture.organizationReference.update({ minuteCapByUserId: { [userId]: 1 } });
    await fixture.sendChunks(0, 4, { orgId });
    await expect(fixture.sendChunks(4, 8, { orgId })).rejects.toMatchObject({ code: 'minute_cap_exceeded' });
    await grantPlan(userId, 'minutes_120');
    expect(await fixture.sendChunks(4, 8, { orgId })).toMatchObject({ spanCount: 2, chargedMinutes: 2 });
    expect(await fixture.readSharedCharges()).toEqual([-1]);
    expect(await fixture.readCharges()).toEqual(['charge -1']);
  });

  test("and the organisation's vocabulary serve only its members, and a closed session keeps no terms", async () => {
    const { orgId, ...member } = await createMemberFixture();
    const nonMember = await createLiveFixture();
    const readTerms = async ({ sessionReference }) => (await sessionReference.get()).get('vocabulary');
    for (const { sendChunks } of [member, nonMember]) await sendChunks(0, 1, { orgId });
    expect(await readTerms(member)).toContainEqual(createTerm('Lumora'));
    expect(await readTerms(nonMember)).toEqual([]);
    expect(await nonMember.readCharges()).toEqual(['charge -1']);

    await discardLiveSession(member.sessionReference);
    expect(await readTerms(member)).toEqual([]);
  });
});

async function createUploadFixture(format: 'adts' | 'wav') {
  const { userId, server } = await connectTestUser();
  await grantPlan(userId);
  const fixture = await createLiveFixture({ format, ownerId: userId });
  const files = new MemoryFileStore();
  await files.writeFile('audio', fixture.file.content);
  const store = createTusMediaStore(server, files);
  /** Resolves to the stored file, and to the fraction of it that the server had before the transfer. */
  async function uploadFile() {
    const onProgress = jest.fn();
    const target = { collection: 'notes', recordId: fixture.note.id } as const;
    await store.download(await store.upload('audio', target, { onProgress }), 'copy');
    return { content: await files.readBytes('copy'), startFraction: onProgress.mock.calls[0][0] };
  }
  return { ...fixture, uploadFile };
}

test.each([
  ['adts', 8, 0.9],
  ['adts', 4, 0.48],
  ['wav', 8, 1],
] as const)(
  'the upload of a %s file resumes after its %i live chunks',
  async (format, chunkCount, minFraction) => {
    const fixture = await createUploadFixture(format);
    await fixture.sendChunks(0, 4);
    await fixture.sendChunks(4, chunkCount);
    const { content, startFraction } = await fixture.uploadFile();
    expect(fixture.file.content.equals(content)).toBe(true);
    expect(startFraction).toBeGreaterThanOrEqual(minFraction);
    expect(startFraction).toBeLessThan(minFraction + 0.08);
    expect((await getLiveChunks(fixture.sessionReference).get()).size).toBe(0);
  },
);

test("live chunks that differ from the device's file fail its checksum, and the next upload is whole", async () => {
  const fixture = await createUploadFixture('adts');
  await fixture.sendChunks(1, 2, { firstChunkIndex: 0 });
  await expect(fixture.uploadFile()).rejects.toMatchObject({ code: 'media_transfer_failed' });
  expect(fixture.file.content.equals((await fixture.uploadFile()).content)).toBe(true);
});
