import { clientSchema, createId, createProfile, DAY_MS, type OrganizationChange } from '@cuemark/domain';
import { seedNote } from '../../dev/demo/serverSeeds';
import { changeOrganization } from '../../functions/src/features/organizations/changeOrganization';
import { createClientRemovalHook } from '../../functions/src/features/organizations/clientActivity';
import {
  deletePooledClients,
  listDeletedClients,
  restoreClients,
} from '../../functions/src/features/organizations/deletedClients';
import { createOrganization, joinOrganization } from '../../functions/src/features/organizations/enrollment';
import { getInviteCode } from '../../functions/src/features/organizations/invitations';
import { countFollowUps } from '../../functions/src/features/organizations/memberActivity';
import { assignClients, claimClient } from '../../functions/src/features/organizations/pool';
import { saveOrganizationFollowUps } from '../../functions/src/features/organizations/saveFollowUps';
import { removeRecords } from '../../functions/src/features/sync/removeRecords';
import { createTestFollowUp } from '../support/clientRecords';
import { getServerContext } from '../support/emulatorAdmin';
import { createSeedUser, type SeededTeam, seedTeam } from '../support/organizationSeeds';
import { createSampleRecord } from '../support/sampleRecords';

const context = getServerContext();
let team: SeededTeam;
let orgId: string;

beforeEach(async () => {
  team = await seedTeam();
  orgId = team.orgId;
});

const getPastTime = (dayCount: number) => Date.now() - dayCount * DAY_MS;
const applyChange = ({ userId }, change: OrganizationChange, id = orgId) =>
  changeOrganization(context, userId, { orgId: id, change });
const removeMember = (member, successor) =>
  applyChange(team.admin, { kind: 'remove_member', memberId: member.userId, successorId: successor.userId });
const deleteClients = ({ userId }, records) =>
  removeRecords(context, userId, { collection: 'clients', orgId, records }, [
    createClientRemovalHook(context),
  ]);
const readClients = (clients) => Promise.all(clients.map(({ id }) => team.readRecord('clients', id)));
const listDeletedIds = async ({ userId }, serverContext = context) =>
  (await listDeletedClients(serverContext, userId, team)).clients.map(({ id }) => id);

async function addFollowUp({ userId }, clientId: string) {
  const followUp = createTestFollowUp({ clientId, at: Date.now(), summary: 'Called' });
  await saveOrganizationFollowUps(context, userId, { orgId, records: [followUp] });
  return followUp.id;
}

describe('deleting clients', () => {
  test('a member deletes only a client that nobody else created or worked on, and releases the others', async () => {
    const { member, manager } = team;
    const [claimed] = await team.addClients(null);
    await claimClient(context, member.userId, { orgId, clientId: claimed.id });
    const [own, followedUp, recorded] = await team.addClients(member, 3);
    await addFollowUp(member, own.id);
    const followUpId = await addFollowUp(manager, followedUp.id);
    await seedNote(manager.userId, { orgId, clientId: recorded.id });
    const clients = [own, claimed, followedUp, recorded];
    await deleteClients(member, clients);

    expect(await readClients(clients)).toMatchObject([
      { isTombstone: true },
      ...Array(3).fill({ inPool: true, workspace: 'org' }),
    ]);
    expect(await team.readRecord('followUps', followUpId)).toMatchObject({ summary: 'Called' });
  });

  test('a manager restores a client with its follow-ups and note links, for 30 days', async () => {
    const { member, manager } = team;
    const [client] = await team.addClients(member, [{ name: 'Maya Chen', phone: '555 0100' }]);
    const followUpId = await addFollowUp(member, client.id);
    const note = await seedNote(member.userId, { orgId, clientId: client.id });
    await deleteClients(member, [client]);
    expect(await team.readRecord('notes', note.id)).toMatchObject({ clientId: null });

    const batch = { orgId, clientIds: [client.id] };
    const [day29, day31] = [29, 31].map((dayCount) => ({ ...context, now: () => getPastTime(-dayCount) }));
    expect([
      await listDeletedIds(manager, day29),
      await listDeletedIds(manager, day31),
      await listDeletedIds(team.otherManager),
    ]).toEqual([[client.id], [], []]);
    expect(await restoreClients(day31, manager.userId, batch)).toEqual({ changedCount: 0 });
    expect(await restoreClients(context, manager.userId, batch)).toEqual({ changedCount: 1 });

    expect(await readClients([client])).toMatchObject([
      { phone: '555 0100', inPool: true, searchPrefixes: expect.arrayContaining(['che']) },
    ]);
    expect(await team.readRecord('followUps', followUpId)).toMatchObject({ summary: 'Called' });
    expect(await team.readRecord('notes', note.id)).toMatchObject({ clientId: client.id });
    expect((await countFollowUps(context, manager.userId, team)).countByMemberId).toEqual({
      [member.userId]: 1,
    });
    expect(await listDeletedIds(manager)).toEqual([]);
  });

  test('a bulk deletion from the pool skips a client that was claimed meanwhile', async () => {
    const clientIds = (await team.addClients(null, 12)).map(({ id }) => id);
    await claimClient(context, team.member.userId, { orgId, clientId: clientIds[0] });
    expect(await deletePooledClients(context, team.manager.userId, { orgId, clientIds })).toEqual({
      changedCount: 11,
    });
    expect([await team.countClients(null), await team.countClients(team.member)]).toEqual([0, 1]);
    expect(await restoreClients(context, team.manager.userId, { orgId, clientIds })).toEqual({
      changedCount: 11,
    });
  });
});

describe('malformed owner-written fields', () => {
  const MALFORMED_FIELDS = [
    { nextFollowUpAt: '2027-02-31' },
    { customFields: { loan: 'Approved', rooms: { nested: true } } },
    { preferredAreas: ['Harbour', ''] },
    { budgetMax: 'plenty', updatedAt: 2 ** 60 },
  ];
  const EXPECTED_FIELDS = [
    { nextFollowUpAt: null },
    { customFields: { loan: 'Approved' } },
    { preferredAreas: ['Harbour'] },
    { budgetMax: null },
  ];

  test.each([
    ['the daily job', () => team.runDailyJob()],
    ['a handover', () => removeMember(team.member, team.manager)],
  ])('do not stop %s', async (_name, runJob) => {
    const clients = await team.addClients(
      team.member,
      MALFORMED_FIELDS.map(() => ({ createdAt: getPastTime(31) })),
    );
    await Promise.all(
      clients.map(({ id }, index) => team.getCollection('clients').doc(id).update(MALFORMED_FIELDS[index])),
    );
    await runJob();
    expect(await team.countClients(team.member)).toBe(0);
    expect(clientSchema.array().parse(await readClients(clients))).toMatchObject(EXPECTED_FIELDS);
  });
});

describe('reassignment', () => {
  test('a stale selection does not take a client from the member who has just claimed it', async () => {
    const clients = await team.addClients(null, [{ name: 'Maya Chen' }, {}]);
    await claimClient(context, team.member.userId, { orgId, clientId: clients[0].id });
    await expect(
      assignClients(context, team.admin.userId, {
        orgId,
        clientIds: clients.map(({ id }) => id),
        assigneeId: team.otherMember.userId,
        expectedAssigneeIds: Object.fromEntries(clients.map(({ id }) => [id, null])),
      }),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining('Maya Chen has just gone to Noah North'),
    });
    expect([await team.countClients(team.member), await team.countClients(null)]).toEqual([1, 1]);
  });

  test('a handover gives the successor overdue and open clients before won and lost ones', async () => {
    const { member, otherMember: successor } = team;
    await team.addClients(successor, 18);
    const clients = await team.addClients(member, [
      { id: 'a', status: 'lost', nextFollowUpAt: '2020-01-01' },
      { id: 'b', status: 'won' },
      { id: 'c', status: 'active' },
      { id: 'd', status: 'lead', nextFollowUpAt: '2020-01-01' },
      { id: 'e', status: 'lead', nextFollowUpAt: '2020-01-01' },
    ]);
    await removeMember(member, successor);
    expect((await readClients(clients)).map(({ inPool }) => inPool)).toEqual([
      true,
      true,
      true,
      false,
      false,
    ]);
  });

  test("a note in a leaver's Trash is removed, and reaches nobody else's", async () => {
    const scope = { userId: team.member.userId, orgId };
    await team.addRecords('notes', [createSampleRecord('notes', scope, { id: 'note', deletedAt: 5 })]);
    await team.addRecords('todos', [createSampleRecord('todos', scope, { id: 'todo' })]);
    await applyChange(team.member, { kind: 'leave' });
    expect([await team.readRecord('notes', 'note'), await team.readRecord('todos', 'todo')]).toMatchObject(
      Array(2).fill({ isTombstone: true }),
    );
  });

  test('releasing a client and taking it back continues its idle period; a colleague starts a new one', async () => {
    const { userId } = team.manager;
    const createdAt = getPastTime(31);
    const clients = await team.addClients(team.manager, Array(3).fill({ createdAt }));
    const clientIds = clients.map(({ id }) => id);
    await assignClients(context, userId, { orgId, clientIds, assigneeId: null });
    await claimClient(context, userId, { orgId, clientId: clientIds[0] });
    await assignClients(context, userId, { orgId, clientIds: [clientIds[1]], assigneeId: userId });
    await claimClient(context, team.member.userId, { orgId, clientId: clientIds[2] });
    await team.runDailyJob();
    expect((await readClients(clients)).map(({ inPool }) => inPool)).toEqual([true, true, false]);
  });
});

describe('names', () => {
  test('the root unit follows the organisation until it has a name of its own', async () => {
    async function renameOrganization(name: string) {
      await applyChange(team.admin, { kind: 'update_settings', settings: { name } });
      return (await team.readRecord('units', team.rootUnitId)).name;
    }
    expect(await renameOrganization('Quay Homes')).toBe('Quay Homes');
    await applyChange(team.admin, { kind: 'rename_unit', unitId: team.rootUnitId, name: 'Head office' });
    expect(await renameOrganization('Bay Homes')).toBe('Head office');
  });

  test('each organisation keeps the name that was entered for it, until the profile is renamed', async () => {
    const { admin } = team;
    const setProfileName = (displayName: string) =>
      context.firestore.doc(`users/${admin.userId}`).set({ ...createProfile(admin.userId, 0), displayName });
    await setProfileName('Ada Admin');
    const { orgId: secondOrgId } = await createOrganization(context, admin, {
      requestId: createId(),
      name: 'Tutors',
      displayName: 'Dr Ada',
      templateId: 'general',
      currency: 'USD',
      timeZone: 'UTC',
    });
    const refreshNames = () =>
      Promise.all(
        [orgId, secondOrgId].map(async (id) => {
          await applyChange(admin, { kind: 'refresh_display_name' }, id);
          return (await context.firestore.doc(`organizations/${id}/memberships/${admin.userId}`).get()).get(
            'displayName',
          );
        }),
      );
    expect(await refreshNames()).toEqual(['Ada Admin', 'Dr Ada']);
    await setProfileName('Ada Lovelace');
    expect(await refreshNames()).toEqual(['Ada Lovelace', 'Ada Lovelace']);
  });
});

describe("a unit's invite code", () => {
  const readCode = async () =>
    (await getInviteCode(context, team.manager.userId, { orgId, unitId: team.northId })).inviteCode;
  const joinWithCode = (inviteCode: string) =>
    joinOrganization(context, createSeedUser(), { inviteCode, displayName: 'Jo' });

  test("adds a member to that unit, and outlasts a rotation of the root's code", async () => {
    const inviteCode = await readCode();
    await applyChange(team.admin, { kind: 'rotate_invite_code' });
    expect(await readCode()).toBe(inviteCode);
    expect((await joinWithCode(inviteCode)).link).toMatchObject({ unitId: team.northId, role: 'member' });
  });

  test.each([
    ['its rotation', () => applyChange(team.manager, { kind: 'rotate_invite_code', unitId: team.northId })],
    ["a member's removal", () => removeMember(team.member, team.manager)],
    [
      "the unit's deletion",
      () =>
        applyChange(team.admin, { kind: 'delete_unit', unitId: team.northId, targetUnitId: team.southId }),
    ],
  ])('ends with %s', async (_name, revokeCode) => {
    const inviteCode = await readCode();
    await revokeCode();
    await expect(joinWithCode(inviteCode)).rejects.toMatchObject({ code: 'invite_code_unknown' });
  });
});
