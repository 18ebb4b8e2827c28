import { seedNote } from '../../dev/demo/serverSeeds';
import { addComments, createCommentRemovalHook } from '../../functions/src/features/organizations/comments';
import { assignClients } from '../../functions/src/features/organizations/pool';
import { removeRecords } from '../../functions/src/features/sync/removeRecords';
import { getServerContext } from '../support/emulatorAdmin';
import { type SeededTeam, seedTeam } from '../support/organizationSeeds';
import { createSampleRecord } from '../support/sampleRecords';

const MEMBER_NAMES = ['admin', 'manager', 'member', 'otherManager', 'otherMember'];
const context = getServerContext();
let team: SeededTeam;
let orgId: string;

beforeAll(async () => {
  team = await seedTeam();
  orgId = team.orgId;
});

async function addComment({ userId }, fields) {
  const collection = fields.noteId ? 'noteComments' : 'clientComments';
  const records = [createSampleRecord(collection, { userId, orgId }, fields)];
  return (await addComments(context, userId, collection, { orgId, records })).results[0];
}

async function findRecipients({ id }) {
  const snapshots = await context.firestore.getAll(
    ...MEMBER_NAMES.map((name) => context.firestore.doc(`users/${team[name].userId}/unreadComments/${id}`)),
  );
  return MEMBER_NAMES.filter((_, index) => snapshots[index].get('subjectId'));
}

test('a comment on a client changes nothing of the client, and reaches only those who can open it', async () => {
  const [{ id: clientId }] = await team.addClients(team.member, [{ riskScore: 67 }]);
  const client = await team.readRecord('clients', clientId);
  const comment = await addComment(team.manager, {
    clientId,
    mentionedIds: [team.admin.userId, team.otherMember.userId],
  });
  expect(await findRecipients(comment)).toEqual(['admin', 'member']);
  expect(await findRecipients(await addComment(team.member, { clientId }))).toEqual(['manager']);
  expect(await team.readRecord('clients', clientId)).toEqual({ ...client, syncedAt: expect.anything() });
});

test("a former assignee's comment reaches the new one", async () => {
  const [{ id: clientId }] = await team.addClients(team.member);
  await assignClients(context, team.admin.userId, {
    orgId,
    clientIds: [clientId],
    assigneeId: team.otherMember.userId,
  });
  expect(await findRecipients(await addComment(team.member, { clientId }))).toEqual(['otherMember']);
});

test('a private note takes no comment', async () => {
  const note = await seedNote(team.member.userId);
  expect(await addComment(team.admin, { noteId: note.id })).toMatchObject({ code: 'not_found' });
});

test('a comment keeps its author and text, and only its author removes it', async () => {
  const { id: noteId } = await seedNote(team.member.userId, { orgId });
  const { record } = await addComment(team.manager, {
    noteId,
    authorId: team.admin.userId,
    mentionedIds: [team.otherMember.userId],
  });
  const removeComment = ({ userId }) =>
    removeRecords(context, userId, { collection: 'noteComments', orgId, records: [record] }, [
      createCommentRemovalHook(context),
    ]);

  expect(await addComment(team.manager, { ...record, text: 'Changed' })).toMatchObject({
    record: { authorId: team.manager.userId, text: record.text },
  });
  expect(await addComment(team.admin, record)).toMatchObject({ code: 'permission_denied' });
  expect(await removeComment(team.admin)).toMatchObject({ results: [{ outcome: 'refused' }] });
  expect(await findRecipients(record)).toEqual(['member', 'otherMember']);
  await removeComment(team.manager);
  expect(await findRecipients(record)).toEqual([]);
});
