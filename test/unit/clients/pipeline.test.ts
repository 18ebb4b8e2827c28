import {
  addCalendarDays,
  clientSchema,
  completeStages,
  createFigureContext,
  createRiskContext,
  DAY_MS,
  deriveDealFields,
  getClientStage,
  getStageFields,
  mergeRecords,
} from '@cuemark/domain';
import fc from 'fast-check';
import { createStandaloneKnowledge } from '../../../functions/src/engines/answering/createStandaloneKnowledge';
import {
  getClosingRows,
  getOpenRow,
  getReasonRows,
  getWeekRows,
  summarizeClients,
  tallyClients,
  tallyDeals,
} from '../../../src/clients';
import { formatPlainText } from '../../../src/documents/formatPlainText';
import { formatCsv, getRecordTarget } from '../../../src/recordFiles';
import { createWeekReport } from '../../../src/reports';
import { askQuestions } from '../../support/assistantKnowledge';
import { createTestClient, TEST_NOW, TEST_WORKSPACE } from '../../support/clientRecords';
import { createImportHarness } from '../../support/importHarness';

const TODAY = '2027-01-07';
const stages = completeStages([
  { id: 'viewing', name: 'Viewing', status: 'active' },
  { id: 'offer', name: 'Negotiation', status: 'active' },
]);
const workspace = { ...TEST_WORKSPACE, stages };
const figureContext = createFigureContext(workspace, TODAY);

const createDeal = (fields = {}) => createTestClient({ createdAt: TEST_NOW - 60 * DAY_MS, ...fields });
const createSummaries = (clients) => summarizeClients(clients, [], createRiskContext(workspace, TEST_NOW));
const createTally = (clients) => tallyClients(createSummaries(clients), figureContext);
const listRows = (rows) => rows.map(({ label, count, value }) => `${label} ${count} ${value}`);

function editDeal(client, changes, date = TODAY) {
  return { ...client, ...changes, ...deriveDealFields(client, { ...client, ...changes }, date) };
}

const deals = [
  editDeal(createDeal({ name: 'Ada Stone', dealValue: '500000', expectedCloseDate: '2027-01-20' }), {
    status: 'active',
    stageId: 'offer',
  }),
  createDeal({ name: 'Bo Ferris', dealValue: '0.1', expectedCloseDate: '2026-12-30' }),
  createDeal({ name: 'Cy Marlow', dealValue: '0.2', createdAt: TEST_NOW, expectedCloseDate: '2027-03-01' }),
  editDeal(createDeal({ name: 'Di Orwell', dealValue: '70' }), { status: 'lost', closeReason: 'Price' }),
  createDeal({
    name: 'Ed Pryce',
    status: 'lost',
    dealValue: '30',
    closedOn: '2026-12-31',
    closeReason: 'price',
  }),
  createDeal({ name: 'Flo Quinn', status: 'lost', closedOn: '2026-12-09' }),
  createDeal({ name: 'Gus Reed', status: 'won', dealValue: '9', closedOn: '2026-12-08' }),
];

test.each([
  ['active', 'offer', 'Negotiation'],
  ['active', null, 'Viewing'],
  ['active', 'deleted', 'Viewing'],
  ['won', 'offer', 'Won'],
])('status %s with stageId %s is the stage %s', (status, stageId, expectedName) => {
  expect(getClientStage({ status, stageId }, stages).name).toBe(expectedName);
});

test('the figures are exact sums, each within its period', () => {
  const tally = createTally(deals);
  const { value, change } = getOpenRow(tally, 'open', '');
  expect([value, change.toFixed()]).toEqual(['500000.3', '-69.8']);
  expect(listRows(getWeekRows(tally))).toEqual([
    'New 1 0.2',
    'Changed stage 1 500000',
    'Won 0 0',
    'Lost 1 70',
  ]);
  expect(listRows(getClosingRows(tally))).toEqual(['In the next 30 days 1 500000', 'Past their date 1 0.1']);
  expect(listRows(getReasonRows(tally, 'lost'))).toEqual(['Price 2 100', 'No reason given 1 0']);
  expect(getReasonRows(tally, 'won')).toEqual([]);
});

test('reopening a deal takes back its loss', () => {
  const client = editDeal(deals[3], { status: 'lead' });
  expect(client).toMatchObject({ closedOn: null, closeReason: null });
  expect(getWeekRows(createTally([client])).map(({ count }) => count)).toEqual([0, 0, 0, 0]);
});

test('after any edits, the history is valid and gives the open value of a week ago', () => {
  const editArbitrary = fc.record({
    ageDays: fc.nat(20),
    stage: fc.constantFrom(...stages),
    value: fc.nat(99),
  });
  const property = fc.property(fc.array(editArbitrary, { maxLength: 40, size: 'max' }), (edits) => {
    let client = createDeal({ dealValue: '7' });
    let expectedValue = '7';
    for (const { ageDays, stage, value } of edits.toSorted((left, right) => right.ageDays - left.ageDays)) {
      client = editDeal(
        client,
        { ...getStageFields(stage), dealValue: String(value) },
        addCalendarDays(TODAY, -ageDays),
      );
      if (ageDays >= 7) expectedValue = ['won', 'lost'].includes(stage.status) ? '0' : String(value);
    }
    expect(createTally([clientSchema.parse(client)]).getFigure('previous:open').value).toBe(expectedValue);
  });
  fc.assert(property, { seed: 1 });
});

test('two devices that choose different stages have one conflict', () => {
  const base = createDeal();
  const onConflict = jest.fn();
  const local = editDeal(base, { status: 'active', stageId: 'offer' });
  const merged = mergeRecords('clients', base, local, editDeal(base, { status: 'won' }), onConflict);
  expect(merged).toMatchObject({ status: 'won', stageId: null, closedOn: TODAY });
  expect(onConflict.mock.calls).toEqual([
    [{ kind: 'fields', local: { status: 'active', stageId: 'offer', closedOn: null, closeReason: null } }],
  ]);
});

test("the week's report names each loss with its reason", () => {
  const week = { title: 'North', figureContext, tally: createTally(deals), clients: createSummaries(deals) };
  const text = formatPlainText(
    createWeekReport({ workspace, getMemberName: () => 'Noah' }, { ...week, workloads: [], followUps: [] }),
  );
  expect(text).toMatch(/Down \$69\.80.*Di Orwell.*Noah.*Price.*\$70/s);
  expect(text).not.toContain('Ed Pryce');
});

test("a CRM's deals import, export unchanged, and close through a later import", async () => {
  const harness = await createImportHarness({ stages });
  const getTarget = () => getRecordTarget(harness.database, harness.workspace, 'client');
  await harness.importFile(
    'Name,Deal Stage,Amount,Close Date\nAda Stone,negotiation,"$12,500",2027-02-01\nBo Ferris,Closed Won,40,\n',
  );
  expect(getTarget().records).toMatchObject([
    { status: 'active', stageId: 'offer', dealValue: '12500', expectedCloseDate: '2027-02-01' },
    { status: 'won', stageId: null, closedOn: null },
  ]);
  expect((await harness.planFile(await formatCsv(getTarget()))).unchangedRows).toHaveLength(2);
  await harness.importFile('Name,Stage,Lost reason\nAda Stone,Lost,Timing\n');
  expect(getTarget().records.find(({ name }) => name === 'Ada Stone')).toMatchObject({
    status: 'lost',
    closedOn: TODAY,
    closeReason: 'Timing',
  });
});

test.each([
  ['Who is in negotiation?', 'Ada'],
  ['Which deals are worth over 100k?', 'Ada'],
  ["What's my biggest deal?", 'Ada'],
  ['Which deals are expected to close this month?', 'Ada'],
  ['Which clients did we lose this week?', 'Di'],
  ['Which deals were won last month?', 'Gus'],
  ['Which clients are marked won?', 'Gus'],
])('the Assistant answers "%s"', async (question, expectedName) => {
  const knowledge = createStandaloneKnowledge({
    ...workspace,
    now: TEST_NOW,
    scope: 'clients',
    clients: deals,
  });
  const { unknownPhrases, citations } = await askQuestions(knowledge, question);
  expect([unknownPhrases, citations.map(({ label }) => label.split(' ')[0])]).toEqual([[], [expectedName]]);
});

test('tallyDeals sums exactly beyond the safe integers, and leaves out only the figures by priority', () => {
  const dealValues = [...new Array(11).fill('999999999999999'), '0.1', '0.2'];
  const clients = dealValues.map((dealValue) => createTestClient({ dealValue }));
  const tally = tallyDeals(createSummaries(clients), figureContext);
  expect(tally.getFigure('open').value).toBe('10999999999999989.3');
  expect(tally.listFigures()).toEqual(
    createTally(clients)
      .listFigures()
      .filter(({ key }) => !key.startsWith('risk:')),
  );
});

test('tallyDeals follows each edit and removal, and leaves its earlier results unchanged', () => {
  const listTotals = (tally) =>
    tally
      .listFigures()
      .map(({ key, count, value }) => `${key} ${count} ${value}`)
      .sort();
  const versions = deals.flatMap((deal, index) => [
    deals.with(index, editDeal(deal, { status: 'won', dealValue: '12.5' })),
    deals.toSpliced(index, 1),
  ]);
  const tallies = versions.map((clients) => tallyDeals(createSummaries(clients), figureContext));

  expect(tallies.map(listTotals)).toEqual(
    versions.map((clients) => listTotals(tallyDeals(createSummaries(clients), { ...figureContext }))),
  );
});
