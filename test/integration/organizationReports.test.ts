import { DAY_MS, MEMBER_SUMMARIES } from '@cuemark/domain';
import { changeOrganization } from '../../functions/src/features/organizations/changeOrganization';
import {
  listTeamFollowUps,
  TEAM_FOLLOW_UP_PAGE_SIZE,
} from '../../functions/src/features/organizations/teamFollowUps';
import { createTestFollowUp } from '../support/clientRecords';
import { getServerContext } from '../support/emulatorAdmin';
import { seedTeam } from '../support/organizationSeeds';

const context = getServerContext();

test("the daily job counts the clients that a member keeps, despite a malformed history, and drops a former member's summary", async () => {
  const team = await seedTeam();
  const { orgId, member, otherMember } = team;
  await team.addClients(member, [
    { dealValue: '0.1' },
    { dealValue: '0.2', dealHistory: [{ date: '2027-02-31' }] },
    { dealValue: '500', createdAt: Date.now() - 40 * DAY_MS },
  ]);
  await team.runDailyJob();
  expect(await team.readRecord(MEMBER_SUMMARIES, member.userId)).toMatchObject({
    unitPath: member.unitPath,
    figures: expect.arrayContaining([{ key: 'open', label: null, count: 2, value: '0.3' }]),
  });
  expect(await team.readRecord(MEMBER_SUMMARIES, otherMember.userId)).toMatchObject({ figures: [] });

  await changeOrganization(context, otherMember.userId, { orgId, change: { kind: 'leave' } });
  await team.runDailyJob();
  expect(await team.readRecord(MEMBER_SUMMARIES, otherMember.userId)).toBeUndefined();
});

test('a manager pages through the follow-ups of the clients that they can read', async () => {
  const team = await seedTeam();
  const { orgId, manager, member, otherMember } = team;
  const [[own], [transferred], [pooled]] = await Promise.all(
    [member, otherMember, null].map((assignee) => team.addClients(assignee)),
  );
  const createFollowUp = (author, { id }, summary: string, at = 20) =>
    createTestFollowUp({ clientId: id, summary, at }, team.getWorkspace(author));
  await team.addRecords('followUps', [
    createFollowUp(member, own, 'too early', 9),
    createFollowUp(member, own, 'own', 10),
    ...Array.from({ length: TEAM_FOLLOW_UP_PAGE_SIZE }, () =>
      createFollowUp(member, transferred, 'unreadable'),
    ),
    createFollowUp(member, pooled, 'pooled', 30),
    createFollowUp(otherMember, pooled, 'by another unit'),
  ]);

  const query = { orgId, memberId: null, since: 10 };
  const firstPage = await listTeamFollowUps(context, manager.userId, { ...query, cursor: null });
  const lastPage = await listTeamFollowUps(context, manager.userId, {
    ...query,
    cursor: firstPage.nextCursor,
  });
  expect(firstPage.followUps).toMatchObject([{ summary: 'own', clientName: own.name }]);
  expect(lastPage).toMatchObject({ followUps: [{ summary: 'pooled' }], nextCursor: null });
});
