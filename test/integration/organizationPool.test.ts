import { DAY_MS, type FollowUp, HOUR_MS } from '@cuemark/domain';
import { seedNote } from '../../dev/demo/serverSeeds';
import { enqueueRefresh } from '../../functions/src/features/organizations/dailyFunctions';
import { refreshOrganizations } from '../../functions/src/features/organizations/dailyJob';
import { createClientRemovalHook } from '../../functions/src/features/organizations/clientActivity';
import { changeOrganization } from '../../functions/src/features/organizations/changeOrganization';
import { createOrganizationClients } from '../../functions/src/features/organizations/createClients';
import { deletePooledClients } from '../../functions/src/features/organizations/deletedClients';
import {
  countFollowUps,
  listContactedClients,
} from '../../functions/src/features/organizations/memberActivity';
import { assignClients, claimClient } from '../../functions/src/features/organizations/pool';
import { saveOrganizationFollowUps } from '../../functions/src/features/organizations/saveFollowUps';
import { removeRecords } from '../../functions/src/features/sync/removeRecords';
import { createTestClient, createTestFollowUp } from '../support/clientRecords';
import { getServerContext } from '../support/emulatorAdmin';
import { createSeedUser, type SeededTeam, seedOrganization, seedTeam } from '../support/organizationSeeds';
import { waitUntil } from '../support/waitUntil';

jest.mock('firebase-functions/logger');

const context = getServerContext();
let team: SeededTeam;
let orgId: string;

beforeEach(async () => {
  team = await seedTeam();
  orgId = team.orgId;
});

const getPastTime = (dayCount: number) => Date.now() - dayCount * DAY_MS;
const getClaimOutcome = ({ userId }, clientId: string) =>
  claimClient(context, userId, { orgId, clientId }).then(
    () => 'Claimed',
    (error) => error.userMessage ?? error.message,
  );
const readHistory = async (clientId: string) =>
  (await team.getCollection('assignments').where('clientId', '==', clientId).get()).docs.map((entry) =>
    entry.data(),
  );

async function saveFollowUps({ userId }, ...fieldSets: Partial<FollowUp>[]) {
  const records = fieldSets.map((fields) => createTestFollowUp({ at: Date.now(), ...fields }));
  return (await saveOrganizationFollowUps(context, userId, { orgId, records })).results;
}

describe('claims', () => {
  test('exactly one of 20 concurrent claims on one client succeeds', async () => {
    const members = await Promise.all(
      Array.from({ length: 20 }, () => team.addMember(createSeedUser(), 'Claimant')),
    );
    const [client] = await team.addClients(null);
    const outcomes = await Promise.all(members.map((member) => getClaimOutcome(member, client.id)));

    expect(outcomes.toSorted()).toEqual([...Array(19).fill('Already claimed'), 'Claimed']);
    const { userId } = members[outcomes.indexOf('Claimed')];
    expect(await team.readRecord('clients', client.id)).toMatchObject({
      assigneeId: userId,
      ownerId: userId,
      inPool: false,
    });
    expect(await readHistory(client.id)).toMatchObject([{ kind: 'claimed', assigneeId: userId }]);
  });

  test('a member at 19 who claims 5 clients at once ends at 20', async () => {
    await team.addClients(team.member, 19);
    const clients = await team.addClients(null, 5);
    const outcomes = await Promise.all(clients.map(({ id }) => getClaimOutcome(team.member, id)));

    expect(outcomes.toSorted()).toEqual([...Array(4).fill('Claim limit reached'), 'Claimed']);
    expect(await team.countClients(team.member)).toBe(20);
    expect(await getClaimOutcome(team.member, clients[outcomes.indexOf('Claimed')].id)).toBe('Claimed');
  });

  test('a deleted client does not count towards the limit', async () => {
    const [deletedClient] = await team.addClients(team.member, 20);
    await removeRecords(context, team.member.userId, {
      collection: 'clients',
      orgId,
      records: [deletedClient],
    });
    expect(await getClaimOutcome(team.member, (await team.addClients(null))[0].id)).toBe('Claimed');
  });

  test('an assignment beyond the limit changes no client', async () => {
    await team.addClients(team.member, 18);
    const clientIds = (await team.addClients(null, 3)).map(({ id }) => id);
    await expect(
      assignClients(context, team.manager.userId, { orgId, clientIds, assigneeId: team.member.userId }),
    ).rejects.toMatchObject({ userMessage: 'Claim limit reached' });
    expect(await team.countClients(null)).toBe(3);
  });

  test("creation pools the clients beyond the limit, and never returns or replaces a teammate's", async () => {
    await team.addClients(team.member, 19);
    const [foreignClient] = await team.addClients(team.otherMember);
    const records = [
      createTestClient({ riskScore: 99, assigneeId: team.admin.userId }),
      createTestClient(),
      createTestClient({ id: foreignClient.id }),
    ];
    const expectedResults = [
      {
        outcome: 'saved',
        record: { assigneeId: team.member.userId, unitPath: team.member.unitPath, riskScore: 0, orgId },
      },
      { outcome: 'pooled' },
      { outcome: 'pooled' },
    ];
    for (let callIndex = 0; callIndex < 2; callIndex++) {
      expect(await createOrganizationClients(context, team.member.userId, { orgId, records })).toMatchObject({
        results: expectedResults,
      });
    }
    expect(await team.countClients(null)).toBe(1);
    expect(await team.readRecord('clients', foreignClient.id)).toMatchObject(foreignClient);
  });
});

describe('the daily job', () => {
  test("refreshes an organisation in a task of its own, although another one's dispatch fails", async () => {
    const otherTeam = await seedOrganization(createSeedUser());
    await team.addClients(team.member, [{ createdAt: getPastTime(31) }]);
    // The emulator also holds the organisations of concurrent tests.
    const dispatchRefresh = async (id: string) => {
      if (id === otherTeam.orgId) throw new Error('Outage');
      if (id === orgId) await enqueueRefresh(id);
    };
    await expect(refreshOrganizations(context, dispatchRefresh)).rejects.toThrow(otherTeam.orgId);
    await waitUntil(() => team.countClients(null));
    expect(await team.countClients(team.member)).toBe(0);
  });

  test('releases idle clients and refreshes risk, and a second run writes nothing', async () => {
    const createdAt = getPastTime(90);
    const [idle, active, reassigned] = await team.addClients(team.member, [
      { createdAt, lastFollowUpAt: getPastTime(31) },
      { createdAt, lastFollowUpAt: getPastTime(15), nextFollowUpAt: '2020-01-01' },
      { createdAt, reassignedAt: getPastTime(1) },
    ]);
    const readUpdateTimes = async () =>
      (await team.getCollection('clients').get()).docs.map(({ updateTime }) => updateTime);
    await team.runDailyJob();
    const updateTimes = await readUpdateTimes();
    await team.runDailyJob();

    expect(await readUpdateTimes()).toEqual(updateTimes);
    expect(await team.readRecord('clients', idle.id)).toMatchObject({
      inPool: true,
      assigneeId: null,
      ownerId: null,
      unitPath: [],
      riskScore: 40,
    });
    expect(await team.readRecord('clients', active.id)).toMatchObject({
      inPool: false,
      riskScore: 50,
      priority: 'medium',
    });
    expect(await team.readRecord('clients', reassigned.id)).toMatchObject({ inPool: false });
    expect(await readHistory(idle.id)).toMatchObject([
      { kind: 'expired', previousAssigneeId: team.member.userId },
    ]);
    const accessChanges = await context.firestore.getAll(
      ...[team.member, team.manager, team.admin, team.otherManager].map(({ userId }) =>
        context.firestore.doc(`users/${userId}/accessChanges/${orgId}_${idle.id}`),
      ),
    );
    expect(accessChanges.map(({ exists }) => exists)).toEqual([true, true, true, false]);
  });

  test('covers more clients than one transaction, and keeps won clients when the rule is on', async () => {
    const rules = { poolReleaseDays: 7, poolClaimLimit: 500, keepWonClients: true };
    await changeOrganization(context, team.admin.userId, {
      orgId,
      change: { kind: 'update_pool_rules', rules },
    });
    const createdAt = getPastTime(8);
    await team.addClients(team.admin, [...Array(201).fill({ createdAt }), { createdAt, status: 'won' }]);
    await team.runDailyJob();
    expect([await team.countClients(null), await team.countClients(team.admin)]).toEqual([201, 1]);
  });
});

describe('follow-ups', () => {
  test("a former assignee's joins the history as late, without undoing the release", async () => {
    const [{ id: clientId }] = await team.addClients(team.member, [{ createdAt: getPastTime(40) }]);
    const [timelyResult] = await saveFollowUps(team.member, { clientId, at: getPastTime(31), isLate: true });
    await team.runDailyJob();
    const at = Date.now();
    const results = await saveFollowUps(
      team.member,
      { clientId, at: at - HOUR_MS },
      { clientId, at, nextAt: '2099-01-01' },
      timelyResult.record,
    );

    expect(results.map(({ record }) => record.isLate)).toEqual([true, true, undefined]);
    expect(await team.readRecord('clients', clientId)).toMatchObject({
      inPool: true,
      lastFollowUpAt: at,
      nextFollowUpAt: '2099-01-01',
    });
  });

  test("one that the former assignee's manager or an admin wrote before a release is kept", async () => {
    const [{ id: clientId }] = await team.addClients(team.member, [{ createdAt: getPastTime(31) }]);
    await team.runDailyJob();
    const outcomes = [];
    for (const author of [team.manager, team.admin, team.otherManager, team.otherMember])
      outcomes.push((await saveFollowUps(author, { clientId, at: getPastTime(1) }))[0].outcome);
    expect(outcomes).toEqual(['saved', 'saved', 'refused', 'refused']);
  });

  test("the dashboard's count drops the follow-ups of a deleted client, for every author", async () => {
    const { member, manager } = team;
    const [client, otherClient] = await team.addClients(member, 2);
    await saveFollowUps(member, { clientId: client.id }, { clientId: otherClient.id });
    await saveFollowUps(manager, { clientId: client.id });
    await assignClients(context, member.userId, { orgId, clientIds: [client.id], assigneeId: null });
    await deletePooledClients(context, manager.userId, { orgId, clientIds: [client.id] });
    expect((await countFollowUps(context, manager.userId, team)).countByMemberId).toEqual({
      [member.userId]: 1,
      [manager.userId]: 0,
    });
  });

  test("a private note's id is dropped, and a future date or another author's id is refused", async () => {
    const [{ id: clientId }] = await team.addClients(team.member);
    const [privateNote, sharedNote] = await Promise.all([
      seedNote(team.member.userId),
      seedNote(team.member.userId, { orgId }),
    ]);
    const results = await saveFollowUps(
      team.member,
      { clientId, noteId: privateNote.id, authorId: team.admin.userId },
      { clientId, noteId: sharedNote.id },
      { clientId, at: Date.now() + DAY_MS },
      { clientId: 'missing' },
    );
    expect(results).toMatchObject([
      { record: { noteId: null, authorId: team.member.userId } },
      { record: { noteId: sharedNote.id } },
      { outcome: 'saved' },
      { code: 'not_found' },
    ]);
    expect(results[2].record.at).toBeLessThanOrEqual(Date.now());
    expect(await saveFollowUps(team.manager, { clientId, id: results[0].id })).toMatchObject([
      { code: 'permission_denied' },
    ]);
  });

  test("risk and the dashboard's count follow a save, its repetition, an edit and a removal", async () => {
    const { userId } = team.member;
    const [{ id: clientId }] = await team.addClients(team.member);
    const records = [0, 1, 29, 31].map((dayCount) =>
      createTestFollowUp({ clientId, outcome: 'no_reply', at: getPastTime(dayCount) }),
    );
    const readCounts = async (manager = team.manager) =>
      (await countFollowUps(context, manager.userId, team)).countByMemberId;

    await saveFollowUps(team.member, ...records);
    await saveFollowUps(team.member, ...records);
    expect(await team.readRecord('clients', clientId)).toMatchObject({ noReplyCount: 3, riskScore: 30 });
    expect([await readCounts(), await readCounts(team.otherManager)]).toEqual([{ [userId]: 3 }, {}]);
    expect(await listContactedClients(context, team.manager.userId, { orgId, memberId: userId })).toEqual({
      clientIds: [clientId],
    });

    await saveFollowUps(team.member, { ...records[0], at: getPastTime(40) });
    expect(await readCounts()).toEqual({ [userId]: 2 });

    await removeRecords(context, userId, { collection: 'followUps', orgId, records: [records[1]] }, [
      createClientRemovalHook(context),
    ]);
    expect(await readCounts()).toEqual({ [userId]: 1 });
    expect(await team.readRecord('clients', clientId)).toMatchObject({ lastFollowUpAt: records[2].at });
  });
});
