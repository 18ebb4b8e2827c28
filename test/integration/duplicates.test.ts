import { DAY_MS, getPrivateScope, getRecordPath } from '@cuemark/domain';
import { seedNote } from '../../dev/demo/serverSeeds';
import { WorkspaceCache } from '../../functions/src/data/assistant/WorkspaceCache';
import { addComments } from '../../functions/src/features/organizations/comments';
import { restoreClients } from '../../functions/src/features/organizations/deletedClients';
import { findDuplicateHolders, mergeClients } from '../../functions/src/features/organizations/duplicates';
import { assignClients } from '../../functions/src/features/organizations/pool';
import { saveOrganizationFollowUps } from '../../functions/src/features/organizations/saveFollowUps';
import { createTestClient, createTestFollowUp } from '../support/clientRecords';
import { getServerContext } from '../support/emulatorAdmin';
import { type SeededTeam, seedTeam } from '../support/organizationSeeds';
import { createSampleRecord } from '../support/sampleRecords';

const context = getServerContext();
let team: SeededTeam;

beforeAll(async () => {
  team = await seedTeam();
});

function saveFollowUp(userId: string, clientId: string, at = Date.now()) {
  const records = [createTestFollowUp({ clientId, at })];
  return saveOrganizationFollowUps(context, userId, { orgId: team.orgId, records });
}

function addComment(userId: string, clientId: string) {
  const { orgId } = team;
  const records = [createSampleRecord('clientComments', { userId, orgId }, { clientId })];
  return addComments(context, userId, 'clientComments', { orgId, records });
}

test('a lookup reveals only who holds a match, and follows direct edits', async () => {
  const { orgId, member, otherMember } = team;
  const [foreignClient] = await team.addClients(otherMember, [
    { name: 'Robert Hale', phone: '202 555 0142' },
  ]);
  const [ownClient] = await team.addClients(member, [{ name: 'Bob Hale' }]);
  await team.addClients(null, [{ name: 'Hale, Bob' }, { name: 'Ann Hale' }]);
  const lookupContext = { ...context, cache: new WorkspaceCache(context.firestore) };
  const client = createTestClient({ name: 'Bob Hale', phone: '+1 (202) 555-0142' });
  const findHolders = () =>
    findDuplicateHolders(lookupContext, member.userId, { orgId, client, excludedIds: [ownClient.id] });

  expect(new Set((await findHolders()).assigneeIds)).toEqual(new Set([otherMember.userId, null]));
  await team.addRecords('clients', [{ ...foreignClient, phone: null }]);
  expect(await findHolders()).toEqual({ assigneeIds: [null] });
});

test("a merge follows an assignment, and moves colleagues' work and private links, also late work", async () => {
  const { orgId, admin, member, otherMember } = team;
  const [client] = await team.addClients(member);
  const [duplicate] = await team.addClients(otherMember);
  const contactedAt = Date.now() - DAY_MS;
  await saveFollowUp(member.userId, client.id, contactedAt - DAY_MS);
  await saveFollowUp(otherMember.userId, duplicate.id, contactedAt);
  await addComment(admin.userId, duplicate.id);
  await seedNote(otherMember.userId, { orgId, clientId: duplicate.id });
  const taskScope = getPrivateScope(otherMember.userId);
  const task = createSampleRecord('tasks', taskScope, { clientId: duplicate.id });
  const taskReference = context.firestore.doc(getRecordPath(taskScope, 'tasks', task.id));
  await taskReference.set(task);

  const input = { orgId, client: { ...client, needs: 'Both', ownerId: admin.userId }, duplicate };
  await expect(mergeClients(context, member.userId, input)).rejects.toMatchObject({
    code: 'permission_denied',
  });
  await assignClients(context, admin.userId, { orgId, clientIds: [duplicate.id], assigneeId: member.userId });
  await mergeClients(context, member.userId, input);
  await mergeClients(context, member.userId, input);
  expect(await team.readRecord('clients', client.id)).toMatchObject({
    needs: 'Both',
    ownerId: member.userId,
    lastFollowUpAt: contactedAt,
  });
  expect(await team.readRecord('clients', duplicate.id)).toMatchObject({ isTombstone: true });
  expect((await taskReference.get()).get('clientId')).toBe(client.id);

  await saveFollowUp(otherMember.userId, duplicate.id);
  await addComment(otherMember.userId, duplicate.id);
  const countRecords = async (name: string) =>
    (await team.getCollection(name).where('clientId', '==', client.id).get()).size;
  expect(
    await Promise.all(['followUps', 'clientComments', 'notes', 'assignments'].map(countRecords)),
  ).toEqual([3, 2, 1, 1]);
});

test('merging into a new client restarts no idle period, and a manager can restore the other', async () => {
  const { orgId, manager, member } = team;
  const reassignedAt = Date.now() - 29 * DAY_MS;
  const [client, duplicate] = await team.addClients(member, [
    {},
    { name: 'Old lead', createdAt: 1, reassignedAt },
  ]);
  await mergeClients(context, member.userId, { orgId, client, duplicate });
  expect(await team.readRecord('clients', client.id)).toMatchObject({ createdAt: 1, reassignedAt });
  await restoreClients(context, manager.userId, { orgId, clientIds: [duplicate.id] });
  expect(await team.readRecord('clients', duplicate.id)).toMatchObject({ name: 'Old lead', inPool: true });
});

test('a merge of an outdated version, or of a client with itself, is refused', async () => {
  const { orgId, member } = team;
  const [client, duplicate] = await team.addClients(member, 2);
  for (const [code, input] of [
    ['merge_outdated', { client, duplicate: { ...duplicate, updatedAt: 1 } }],
    ['merge_outdated', { client: { ...client, updatedAt: 1 }, duplicate }],
    ['invalid_input', { client, duplicate: client }],
  ] as const) {
    await expect(mergeClients(context, member.userId, { orgId, ...input })).rejects.toMatchObject({ code });
  }
});
