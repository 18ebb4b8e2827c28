import { createId, getPrivateScope, HOUR_MS, MINUTE_MS } from '@cuemark/domain';
import { createAnalyzer } from '../../functions/src/engines/analysis';
import { readBackground } from '../../functions/src/data/notes/readBackground';
import { generateOutputs } from '../../functions/src/features/processing/generateOutputs';
import { recoverAttempts } from '../../functions/src/features/processing/recoverAttempts';
import { getServerContext } from '../support/emulatorAdmin';
import { createJobFixture } from '../support/jobFixture';
import { startLanguageModelServer, type StubResponse } from '../support/languageModelServer';
import { createClaim, createNotesResponse, getNotesStage, type NotesStage } from '../support/notesReplies';
import { createSeedUser, seedOrganization } from '../support/organizationSeeds';
import { readLedger, readNoteChildren, readNoteSegments } from '../support/processingSeeds';
import { createSampleRecord } from '../support/sampleRecords';
import { meeting } from '../support/transcripts';

jest.mock('firebase-functions/logger');

const STAGES = ['extraction', 'verification', 'reconciliation', 'outline'];
const CHARGED_LEDGER = ['charge -11', 'purchase 600'];
const OUTAGE = { status: 503, message: 'Loading model' };
const REPLIES = {
  extraction: {
    questions: [createClaim(1, 'whether to pay the evening volunteers', 'Are volunteers paid?')],
    todos: [
      createClaim(1, "I won't order the T-shirts yet", 'Order the T-shirts.', { owner: 'S1', due: null }),
    ],
  },
  verification: { 1: 'contradicted' },
};

let server: Awaited<ReturnType<typeof startLanguageModelServer>> | undefined;
afterEach(async () => {
  await server?.close();
  server = undefined;
});

/** `interceptRequest` runs before each reply, and can replace it. */
async function createModelJob(
  interceptRequest: (stage: NotesStage, data: any) => StubResponse | void | Promise<StubResponse | void>,
  noteFields = {},
) {
  server = await startLanguageModelServer(
    async (request) =>
      (await interceptRequest(getNotesStage(request), request.data)) || createNotesResponse(request, REPLIES),
  );
  const job = await createJobFixture(noteFields);
  job.context.getAnalyzer = (checkpoints) =>
    createAnalyzer({ languageModel: server.configuration, checkpoints });
  return {
    ...job,
    runJob: () => job.startJob().then(job.drainQueue),
    generateOutput: (request) =>
      generateOutputs(job.context, job.userId, { noteId: job.note.id, ...request }),
    readSummary: async () =>
      (await readNoteChildren(job.note, 'aiOutputs')).find(({ kind }) => kind === 'summary')?.content,
  };
}

test("the transcript is stored before the first request, which has the note's background", async () => {
  let storedSegments;
  const job = await createModelJob(async () => void (storedSegments ??= await readNoteSegments(job.note)), {
    clientId: 'client',
    body: 'Ask about parking',
    notesLanguage: 'fr',
  });
  const user = job.context.firestore.doc(`users/${job.userId}`);
  await user
    .collection('clients')
    .doc('client')
    .set(
      createSampleRecord('clients', getPrivateScope(job.userId), {
        id: 'client',
        name: 'Ines Roth',
        company: null,
      }),
    );
  await user
    .collection('attachmentTexts')
    .add({ id: 'slide', noteId: job.note.id, productId: null, pages: ['Site plan'] });
  await job.runJob();

  expect(storedSegments).toEqual(meeting.segments);
  expect(server.requests[0].data).toMatchObject({
    client: 'Ines Roth',
    typedNotes: ['Ask about parking'],
    slides: ['Site plan'],
  });
  expect(server.requests[0].body.messages[0].content).toContain('Write in French');
  expect(await readNoteChildren(job.note, 'extendedAiOutputs')).toMatchObject([{ kind: 'clientFields' }]);
  expect(await readNoteChildren(job.note, 'todos')).toMatchObject([{ assignee: 'Priya', isDoubtful: true }]);
  expect(await readNoteChildren(job.note, 'modelCheckpoints')).toEqual([]);
});

test('a model failure gives labelled built-in notes, and Regenerate resumes from the checkpoints', async () => {
  let isDown = true;
  const job = await createModelJob((stage) => (isDown && stage !== 'extraction' ? OUTAGE : undefined));
  await job.runJob();
  expect(await job.readNote()).toMatchObject({ status: 'processed' });
  expect(await readLedger(job.userId)).toEqual(CHARGED_LEDGER);
  await expect(job.generateOutput({ kind: 'analysis' })).rejects.toMatchObject({
    code: 'language_model_unavailable',
  });
  expect(await job.readSummary()).toMatchObject({ analyzer: 'extractive', isFallback: true });

  isDown = false;
  await job.generateOutput({ kind: 'analysis' });
  expect(await job.readSummary()).toEqual({
    analyzer: 'languageModel',
    overview: '',
    sections: [expect.anything()],
  });
  expect(server.requests.filter((request) => getNotesStage(request) === 'extraction')).toHaveLength(1);
  expect(await readNoteChildren(job.note, 'modelCheckpoints')).toEqual([]);
});

test('a slow model continues in further tasks, without a timeout or a repeated request', async () => {
  let elapsedMs = 0;
  const deadlineMarginsMs: number[] = [];
  const job = await createModelJob(async () => {
    elapsedMs += 25 * MINUTE_MS;
    const { docs } = await job.context.firestore
      .collection('processingAttempts')
      .where('noteId', '==', job.note.id)
      .get();
    deadlineMarginsMs.push(docs[0].get('deadlineAt') - job.context.now());
  });
  job.context.now = () => Date.now() + elapsedMs;
  await job.runJob();
  expect(server.requests.map(getNotesStage)).toEqual(STAGES);
  expect(job.context.enqueueTask.mock.calls.flatMap(([task]) => task.roundIndex ?? [])).toEqual([1, 2, 3]);
  expect(Math.min(...deadlineMarginsMs)).toBeGreaterThan(0);
  expect(await job.readSummary()).toMatchObject({ analyzer: 'languageModel' });
});

test.each(['a timeout', 'the trash'])(
  'after %s during the analysis, the transcript and its charge stay',
  async (cause) => {
    const job = await createModelJob(async () => {
      if (cause === 'the trash') await job.noteReference.update({ deletedAt: 1 });
      else
        await recoverAttempts({
          ...job.context,
          now: () => Date.now() + 2 * HOUR_MS,
          enqueueTask: jest.fn(async () => {}),
        });
    });
    await job.runJob();
    expect(server.requests).toHaveLength(1);
    expect(await job.readNote()).toMatchObject({ status: 'processed', outputsVersion: 0 });
    expect(await readNoteSegments(job.note)).toEqual(meeting.segments);
    expect(await readLedger(job.userId)).toEqual(CHARGED_LEDGER);
  },
);

test('a translation larger than a document is stored in pages, which the next one replaces', async () => {
  let lineLength = 4000;
  const job = await createModelJob((stage, data) =>
    stage
      ? undefined
      : { content: Object.fromEntries(Object.keys(data).map((number) => [number, 'x'.repeat(lineLength)])) },
  );
  job.engine.mergeCheckpoints.mockResolvedValue(
    Array.from({ length: 300 }, (_, index) => ({ ...meeting.segments[21], id: `s${index}` })),
  );
  await job.runJob();
  const translateInto = async (language: string) => {
    await job.generateOutput({ kind: 'translation', language });
    return (await readNoteChildren(job.note, 'extendedAiOutputs')).map(({ content }) => content.language);
  };
  expect(await translateInto('th')).toEqual(['th', 'th', 'th']);
  lineLength = 10;
  expect(await translateInto('de')).toEqual(['de']);
});

test("the background omits a client that the owner, or the note's other readers, may not see", async () => {
  const { firestore } = getServerContext();
  const [admin, member] = [createSeedUser(), createSeedUser()];
  const organization = await seedOrganization(admin);
  await organization.addMember(member, 'Member', 'member');
  const { orgId } = organization;
  const [teamClientId, privateClientId] = [createId(), createId()];
  await firestore
    .doc(`organizations/${orgId}/clients/${teamClientId}`)
    .set(
      createSampleRecord(
        'clients',
        { userId: admin.userId, orgId },
        { id: teamClientId, assigneeId: admin.userId },
      ),
    );
  await firestore
    .doc(`users/${admin.userId}/clients/${privateClientId}`)
    .set(createSampleRecord('clients', getPrivateScope(admin.userId), { id: privateClientId }));
  const readClientId = async ({ userId }, noteOrgId: string | null, clientId: string) =>
    (await readBackground(firestore, { id: 'note', ownerId: userId, orgId: noteOrgId, clientId })).client?.id;
  expect(await readClientId(admin, null, teamClientId)).toBe(teamClientId);
  expect(await readClientId(member, null, teamClientId)).toBeUndefined();
  expect(await readClientId(admin, orgId, privateClientId)).toBeUndefined();
});
