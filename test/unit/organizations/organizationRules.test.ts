import {
  canManageMember,
  canReadClient,
  createOrganizationContract,
  DAY_MS,
  getDaysUntilRelease,
  inviteCodeInputSchema,
  isClientReplicated,
  minuteCapFormSchema,
  poolRulesFormSchema,
  roleSchema,
} from '@cuemark/domain';
import { formatUnitPath, sortUnitTree } from '../../../src/organizations';
import { createTestClient, TEST_NOW } from '../../support/clientRecords';

const RULES = { poolReleaseDays: 30, poolClaimLimit: 20, keepWonClients: false };
const UNITS = [
  ['team10', 'north', 'Team 10'],
  ['south', 'root', 'South'],
  ['root', null, 'Agency'],
  ['team2', 'north', 'Team 2'],
  ['north', 'root', 'North'],
].map(([id, parentId, name]) => ({ id, parentId, name }));
const getPastTime = (dayCount: number) => TEST_NOW - dayCount * DAY_MS;

test.each([
  ['31 idle days', { lastFollowUpAt: getPastTime(31) }, 0],
  ['exactly 30 idle days', { lastFollowUpAt: getPastTime(30) }, 0],
  ['1 ms less than 30 idle days', { lastFollowUpAt: getPastTime(30) + 1 }, 1],
  ['no follow-up', { createdAt: getPastTime(27) }, 3],
  ['a claim after the last follow-up', { lastFollowUpAt: getPastTime(90), reassignedAt: getPastTime(2) }, 28],
  ['a follow-up after the claim', { lastFollowUpAt: getPastTime(1), reassignedAt: getPastTime(20) }, 29],
  ['a won client', { status: 'won', createdAt: getPastTime(40) }, 0],
  ['a pooled client', { inPool: true }, null],
])('days until release with %s', (_name, fields, expectedDayCount) => {
  expect(getDaysUntilRelease(createTestClient(fields), RULES, TEST_NOW)).toBe(expectedDayCount);
});

test.each([
  ['member', 'team2', true],
  ['manager', 'north', true],
  ['admin', 'team2', false],
  ['member', 'root', false],
  ['member', 'south', false],
  ['member', 'missing', false],
])('the manager of north manages a %s in %s: %s', (role, unitId, isExpected) => {
  expect(canManageMember({ userId: 'mia', role: 'manager', unitId: 'north' }, { role, unitId }, UNITS)).toBe(
    isExpected,
  );
});

test.each(roleSchema.options)(
  'a %s reads the pool and exactly the clients that their devices replicate',
  (role) => {
    const actor = { userId: 'mia', role, unitId: 'north' };
    expect(canReadClient(actor, { assigneeId: null, unitPath: [], inPool: true })).toBe(true);
    for (const [assigneeId, unitId] of [
      ['mia', 'north'],
      ['noah', 'north'],
      ['sara', 'south'],
    ]) {
      const client = { assigneeId, unitPath: ['root', unitId], inPool: false };
      expect(canReadClient(actor, client)).toBe(isClientReplicated(actor, client));
    }
  },
);

test('units are listed depth-first and named by their path', () => {
  expect(sortUnitTree(UNITS).map(({ id }) => formatUnitPath(UNITS, id))).toEqual([
    'Agency',
    'North',
    'North › Team 2',
    'North › Team 10',
    'South',
  ]);
});

test.each(['ABCD2345', ' abcd-2345\n', 'abcd\u00a02345\u200e', 'Join us: cuemark://join/ABCD2345.'])(
  'invite code input %j',
  (text) => {
    expect(inviteCodeInputSchema.parse(text)).toBe('ABCD2345');
  },
);

test.each(['', 'ABCD234', 'ABCD23456', 'ABCD/234'])('invalid invite code input %j', (text) => {
  expect(inviteCodeInputSchema.safeParse(text).error.issues[0].message).toBe('Enter the 8-character code.');
});

test.each(['', '0', '-1', '1.5', '1e2', '3651'])('invalid poolReleaseDays input %j', (poolReleaseDays) => {
  const { error } = poolRulesFormSchema.safeParse({ ...RULES, poolReleaseDays, poolClaimLimit: ' 20 ' });
  expect(error.issues).toMatchObject([{ message: 'Enter a whole number from 1 to 3650.' }]);
});

test.each([
  [' ', null],
  ['0', 0],
  [' 90 ', 90],
  ['-1', undefined],
  ['1.5', undefined],
])('capMinutes input %j gives %s', (capMinutes, expectedMinutes) => {
  expect(minuteCapFormSchema.safeParse({ capMinutes }).data?.capMinutes).toBe(expectedMinutes);
});

test('an unknown time zone is refused, because the daily job could not compute a date in it', () => {
  const { timeZone } = createOrganizationContract.input.shape;
  expect(['Europe/Berlin', 'Mars/Olympus'].map((name) => timeZone.safeParse(name).success)).toEqual([
    true,
    false,
  ]);
});
