import { createFigureContext, createRiskContext, DAY_MS, MINUTE_MS } from '@cuemark/domain';
import { summarizeClients } from '../../../src/clients';
import {
  buildDashboard,
  describeHandover,
  formatReleaseWarning,
  getOverdueClients,
  getReleaseWarnings,
  tallyByAssignee,
} from '../../../src/organizations';
import { createTestClient, createTestFollowUp, TEST_NOW, TEST_WORKSPACE } from '../../support/clientRecords';

const rules = { poolReleaseDays: 30, poolClaimLimit: 20, keepWonClients: false };
const createIdleClient = (name: string, dayCount: number, fields = {}) =>
  createTestClient({ name, createdAt: TEST_NOW - dayCount * DAY_MS, ...fields });
const getNames = (items) => items.map(({ client }) => client.name);

test('the dashboard groups clients, orders overdue ones by priority and counts only organisation recordings', () => {
  const riskContext = createRiskContext(TEST_WORKSPACE, TEST_NOW);
  const clients = [
    createIdleClient('Medium', 0, { assigneeId: 'noah', nextFollowUpAt: '2026-12-01' }),
    createIdleClient('High', 30, { assigneeId: 'noah', nextFollowUpAt: '2027-01-06' }),
    createIdleClient('Low', 0, { assigneeId: 'noah', nextFollowUpAt: riskContext.today }),
  ];
  const notes = [
    { clientId: clients[0].id },
    {},
    { orgId: null },
    { orgId: 'other' },
    { deletedAt: 1 },
    { isHandedOver: true },
  ].map((fields) => ({
    orgId: 'org',
    ownerId: 'noah',
    clientId: null,
    deletedAt: null,
    durationMs: 2.25 * MINUTE_MS,
    ...fields,
  }));
  const summaries = summarizeClients(clients, [], riskContext);
  const dashboard = buildDashboard({
    orgId: 'org',
    members: [{ userId: 'mia' }, { userId: 'noah' }],
    tallyByMemberId: tallyByAssignee(summaries, createFigureContext(TEST_WORKSPACE, riskContext.today)),
    notes,
    rules,
  });

  expect(['high', 'medium', 'low'].map((level) => dashboard.tally.getFigure(`risk:${level}`).count)).toEqual([
    1, 1, 1,
  ]);
  expect(getNames(getOverdueClients(summaries, riskContext.today))).toEqual(['High', 'Medium']);
  expect(dashboard.workloads).toMatchObject([
    {
      member: { userId: 'noah' },
      resourceUsePercent: 15,
      recordingMinutes: 5,
      recordings: [{ clientId: clients[0].id }, { clientId: null }],
    },
    { member: { userId: 'mia' }, resourceUsePercent: 0, recordingMinutes: 0 },
  ]);
});

test('an edit, a reassignment or a removal recounts only the assignees concerned', () => {
  const riskContext = createRiskContext(TEST_WORKSPACE, TEST_NOW);
  const figureContext = createFigureContext(TEST_WORKSPACE, riskContext.today);
  const countClients = (clients) =>
    tallyByAssignee(summarizeClients(clients, [], riskContext), figureContext);
  const [unchanged, edited, reassigned, kept, removed] = ['ada', 'mia', 'noah', 'sara', 'sara'].map(
    (assigneeId) => createTestClient({ assigneeId, dealValue: '10' }),
  );
  const previousTallies = countClients([unchanged, edited, reassigned, kept, removed]);
  const tallies = countClients([
    unchanged,
    { ...edited, dealValue: '25' },
    { ...reassigned, assigneeId: 'omar' },
    kept,
  ]);

  expect(tallies.get('ada')).toBe(previousTallies.get('ada'));
  expect(Object.fromEntries([...tallies].map(([id, tally]) => [id, tally.getFigure('open').value]))).toEqual({
    ada: '10',
    mia: '25',
    omar: '10',
    sara: '10',
  });
});

test('the warning starts 3 days before a release, and an unsynced follow-up ends it', () => {
  const clients = [26, 27, 35, 29].map((dayCount) => createIdleClient(String(dayCount), dayCount));
  const warnings = getReleaseWarnings(
    clients,
    [createTestFollowUp({ clientId: clients[3].id })],
    rules,
    TEST_NOW,
  );
  expect(getNames(warnings)).toEqual(['35', '27']);
  expect(warnings.map(formatReleaseWarning)).toEqual([
    'Due to return to the pool',
    'Returns to the pool in 3 days',
  ]);
});

test.each([
  [null, ['3 clients will go to the pool', '2 properties will go to you', '1 shared note will go to you']],
  [
    { name: 'Sara', clientCount: 18 },
    [
      '2 clients will go to Sara',
      '1 client will go to the pool',
      '2 properties will go to Sara',
      '1 shared note will go to Sara',
    ],
  ],
  [
    { name: 'Sara', clientCount: 25 },
    ['3 clients will go to the pool', '2 properties will go to Sara', '1 shared note will go to Sara'],
  ],
])('the handover preview with successor %j', (successor, expectedLines) => {
  expect(
    describeHandover({
      clientCount: 3,
      productCount: 2,
      noteCount: 1,
      productNoun: 'property',
      successor,
      rules,
    }),
  ).toEqual(expectedLines);
});
