import {
  computeRisk,
  createRiskContext,
  DAY_MS,
  getFollowUpActivity,
  getFollowUpTimestamp,
  getNextFollowUpDate,
  sumBy,
  toCalendarDate,
} from '@cuemark/domain';
import fc from 'fast-check';
import { getClientActivity } from '../../../src/clients';
import { createTestClient, createTestFollowUp, TEST_NOW, TEST_WORKSPACE } from '../../support/clientRecords';

const context = createRiskContext(TEST_WORKSPACE, TEST_NOW);
const subtractDays = (dayCount: number) => TEST_NOW - dayCount * DAY_MS;

describe('computeRisk', () => {
  test.each([
    [{}, 0, 'low'],
    [{ createdAt: subtractDays(15) }, 20, 'low'],
    [{ createdAt: subtractDays(90), lastFollowUpAt: subtractDays(22) }, 29, 'low'],
    [{ lastFollowUpAt: subtractDays(400) }, 40, 'medium'],
    [{ nextFollowUpAt: '2027-01-07' }, 0, 'low'],
    [{ nextFollowUpAt: '2027-01-06' }, 30, 'medium'],
    [{ nextFollowUpAt: '2027-01-06', lastFollowUpAt: subtractDays(22) }, 59, 'medium'],
    [{ noReplyCount: 2 }, 0, 'low'],
    [{ nextFollowUpAt: '2027-01-06', noReplyCount: 3 }, 60, 'high'],
    [{ nextFollowUpAt: '2027-01-06', noReplyCount: 3, lastFollowUpAt: subtractDays(30) }, 100, 'high'],
    [{ createdAt: TEST_NOW + DAY_MS }, 0, 'low'],
  ])('scores %j as %d (%s)', (fields, riskScore, priority) => {
    const risk = computeRisk(createTestClient(fields), context);
    expect(risk).toMatchObject({ riskScore, priority });
    expect(sumBy(risk.reasons, ({ points }) => points)).toBe(riskScore);
  });

  test("decides overdue in the workspace's time zone", () => {
    const client = createTestClient({ nextFollowUpAt: '2027-01-07' });
    const getScore = (timeZone: string) =>
      computeRisk(client, createRiskContext({ timeZone, poolReleaseDays: 30 }, TEST_NOW)).riskScore;
    expect([getScore('America/Los_Angeles'), getScore('Pacific/Auckland')]).toEqual([0, 30]);
  });
});

describe('follow-up activity', () => {
  const followUpsArbitrary = fc
    .uniqueArray(fc.record({ at: fc.nat(), outcome: fc.constantFrom('replied', 'no_reply') }), {
      selector: ({ at }) => at,
    })
    .map((items) => items.map((item) => createTestFollowUp(item)));

  test('is independent of the order of entry', () => {
    fc.assert(
      fc.property(followUpsArbitrary, (followUps) => {
        const activity = getFollowUpActivity(followUps);
        expect(activity).toEqual(getFollowUpActivity([...followUps].reverse()));
        expect(activity.lastFollowUpAt ?? -Infinity).toBe(Math.max(...followUps.map(({ at }) => at)));
      }),
      { seed: 1 },
    );
  });

  test('is the same whichever prefix the server has already counted', () => {
    fc.assert(
      fc.property(followUpsArbitrary, fc.nat(), (followUps, syncedUntil) => {
        const client = createTestClient(getFollowUpActivity(followUps.filter(({ at }) => at <= syncedUntil)));
        expect(getClientActivity(client, followUps)).toEqual(getFollowUpActivity(followUps));
      }),
      { seed: 2 },
    );
  });

  test.each([
    ['sets the new date', '2027-01-05', TEST_NOW, '2027-01-14', '2027-01-14'],
    ['completes a due date', '2027-01-07', TEST_NOW, null, null],
    ['keeps a later date', '2027-01-20', TEST_NOW, null, '2027-01-20'],
    ['keeps the date when back-dated', '2027-01-20', subtractDays(9), '2027-01-10', '2027-01-20'],
    ['ignores a superseded date when back-dated', null, subtractDays(9), '2027-01-02', null],
  ])('a follow-up %s', (_, nextFollowUpAt, at, nextAt, expectedDate) => {
    expect(
      getNextFollowUpDate(
        { nextFollowUpAt, lastFollowUpAt: subtractDays(2) },
        createTestFollowUp({ at, nextAt }),
        'UTC',
      ),
    ).toBe(expectedDate);
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kolkata'])(
    'keeps its calendar date in %s',
    (timeZone) => {
      expect(toCalendarDate(getFollowUpTimestamp('2026-12-24', timeZone, TEST_NOW), timeZone)).toBe(
        '2026-12-24',
      );
    },
  );
});
