import { getCustomFields } from '@cuemark/domain';
import fc from 'fast-check';
import { unparse } from 'papaparse';
import { createFieldDef } from '../../../src/clients';
import { countPooledRows } from '../../../src/recordFiles';
import { createTestClient, createTestFollowUp } from '../../support/clientRecords';
import { storePulledRecords } from '../../support/createTestDatabase';
import { createImportHarness } from '../../support/importHarness';
import { createSampleRecord } from '../../support/sampleRecords';

let database, workspace, importer, planFile, importFile;
beforeEach(async () => {
  ({ database, workspace, importer, planFile, importFile } = await createImportHarness());
});

const getClients = () => database.getTable('clients').getAll();
const getNames = (rows) => rows.map(({ record }) => record.name);

test('keeps people who share a switchboard or an e-mail address apart, and combines one person', async () => {
  const plan = await planFile(
    'Name,Phone,Email\nAna Li,555-0100,\nBo Li,555-0100,li@x.org\nCy Li,,li@x.org\n"LI, Ana",5550100,ana@x.org',
  );
  expect(plan.records).toMatchObject([
    { name: 'Ana Li', email: 'ana@x.org' },
    { name: 'Bo Li' },
    { name: 'Cy Li' },
  ]);
  expect(plan.duplicateRows).toMatchObject([{ rowNumber: 5, reason: expect.stringContaining('row 2') }]);
});

test("updates properties from next week's sheet, and undoes it", async () => {
  await importFile(
    'Address,Price,Status,Days listed,Beds\n3 Dock Rd,300000,Available,4,2\n9 Elm St,200000,Available,8,\n1 High St,5,,,',
    'product',
  );
  const initialProducts = database.getTable('products').getAll();
  const plan = await planFile(
    'Address,Price,Status,Days listed\n3 Dock Rd,280000,Available,11\n9 Elm St,,Sold,\n1 High St,5,,\n2 New Rd,7,,',
    'product',
  );
  expect([plan.newRows, plan.updatedRows, plan.unchangedRows].map(getNames)).toEqual([
    ['2 New Rd'],
    ['3 Dock Rd', '9 Elm St'],
    ['1 High St'],
  ]);
  expect(await plan.applyPlan()).toEqual({ addedCount: 1, updatedCount: 2 });
  expect(initialProducts.slice(0, 2).map(({ id }) => database.getTable('products').get(id))).toMatchObject([
    { price: '280000', notes: 'Days listed: 11', attributes: { bedrooms: '2' } },
    { price: '200000', availability: 'sold' },
  ]);

  expect(await importer.undoImport()).toBe(0);
  expect(database.getTable('products').getAll()).toEqual(
    initialProducts.map((product) => ({ ...product, updatedAt: expect.any(Number) })),
  );
});

test('imports a matching row anyway, and skips a row', async () => {
  await importFile('Name\nAna');
  await importFile('Name\nAna\nBo', 'client', { rowActions: { 2: 'add', 3: 'skip' } });
  expect(getClients()).toMatchObject([{ name: 'Ana' }, { name: 'Ana' }]);
});

test('neither an import nor its undo overwrites later work', async () => {
  await importFile('Name,Needs\nAna,a\nBo,b\nCy,c');
  const [ana, bo] = getClients();
  const plan = await planFile('Name,Needs\nAna,from the file');
  await database.runTransaction((transaction) => {
    transaction.update('clients', ana.id, { needs: 'typed' });
    transaction.create('followUps', createTestFollowUp({ clientId: bo.id }));
  });
  expect(await plan.applyPlan()).toEqual({ addedCount: 0, updatedCount: 0 });
  expect(await importer.undoImport()).toBe(2);
  expect(getClients()).toMatchObject([{ needs: 'typed' }, { name: 'Bo' }]);
});

test.each([
  ['client', 'notes', (id) => ({ clientId: id })],
  ['client', 'tasks', (id) => ({ clientId: id })],
  ['product', 'notes', (id) => ({ productIds: [id] })],
  ['product', 'tasks', (id) => ({ productId: id })],
  ['product', 'clients', (id) => ({ productStates: { [id]: { state: 'sent', at: 1 } } })],
])('undo keeps a %s that one of the %s links to', async (scope, collection, createLink) => {
  const plan = await planFile('Name\nLinked\nUnused', scope);
  await plan.applyPlan();
  await storePulledRecords(database, collection, [
    createSampleRecord(collection, workspace, createLink(plan.records[0].id)),
  ]);
  expect(await importer.undoImport()).toBe(1);
  expect(database.getTable(`${scope}s`).getAll()).toMatchObject([{ name: 'Linked' }]);
});

test('adds a custom field for a column, names the other columns, and removes the field on undo', async () => {
  const getFields = () => getCustomFields(database.getTable('fieldDefs').getAll(), workspace, 'client');
  const plan = await planFile('Name,Score,Pet,Id,Blank\nAna,1.5k,Cat,7,', 'client', {
    mapping: ['name', 'new:number', 'notes', null, null],
  });
  expect(plan).toMatchObject({ noteHeadings: ['Pet'], omittedHeadings: ['Id'] });
  await plan.applyPlan();
  expect(getFields()).toMatchObject([{ label: 'Score', type: 'number' }]);
  expect(getClients()[0].customFields).toEqual({ [getFields()[0].key]: '1500' });
  await importer.undoImport();
  expect([getFields(), getClients()]).toEqual([[], []]);
});

test('a required field rejects only a new record', async () => {
  await importFile('Name\nAna');
  const fieldDef = createFieldDef(
    workspace,
    'client',
    { label: 'Loan', type: 'text', options: [], required: true },
    [],
    0,
  );
  await database.runTransaction((transaction) => transaction.create('fieldDefs', fieldDef));
  expect(await planFile('Name,Needs\nAna,a\nBo,b')).toMatchObject({
    updatedRows: [{ rowNumber: 2 }],
    rejectedRows: [{ rowNumber: 3, reason: 'Loan is required.' }],
  });
});

test('an import that fails halfway adds only the rest the next time', async () => {
  const content = ['Name', ...Array.from({ length: 300 }, (_, index) => `Client ${index}`)].join('\n');
  const runTransaction = database.runTransaction.bind(database);
  jest
    .spyOn(database, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(importFile(content)).rejects.toThrow('ENOSPC');
  expect(importer.store.getState().receipt.changes).toHaveLength(250);
  expect(await importFile(content)).toEqual({ addedCount: 50, updatedCount: 0 });
});

test("in an organisation, knows the pool, writes only the user's clients and counts those for the pool", async () => {
  const team = await createImportHarness({ userId: 'me', orgId: 'org', role: 'manager' });
  const createMember = (name, ownerId) =>
    createTestClient({ name, ownerId, assigneeId: ownerId }, team.workspace);
  team.pooledClients.push(createMember('Pooled', null));
  await storePulledRecords(team.database, 'clients', [
    createMember('Mine', 'me'),
    createMember('Theirs', 'colleague'),
  ]);
  await storePulledRecords(team.database, 'organizations', [{ id: 'org', poolClaimLimit: 2 }]);
  const plan = await team.planFile('Name,Needs\nPooled,a\nMine,a\nTheirs,a\nA,\nB,\nC,');
  expect([plan.updatedRows, plan.duplicateRows].map(getNames)).toEqual([['Mine'], ['Pooled', 'Theirs']]);
  expect(countPooledRows(team.database, await team.importer.readTarget(team.workspace, 'client'), plan)).toBe(
    2,
  );
});

test.each([
  [
    'client',
    [
      'Phone',
      'Mobile',
      'Email',
      'Company',
      'Status',
      'Budget',
      'Min budget',
      'Areas',
      'Follow up',
      'Bedrooms',
      'Property types',
      'Notes',
      'Other',
    ],
  ],
  [
    'product',
    ['Address', 'Price', 'Status', 'Location', 'Beds', 'Features', 'Available from', 'Category', 'Other'],
  ],
])('any optional cells give a stored %s, which a second import leaves unchanged', async (scope, headings) => {
  const cell = fc.oneof(
    fc.constantFrom(
      '',
      'TBD',
      'Hot',
      '0/0/00',
      '46421',
      '1.234',
      '9k',
      '5-1',
      'a ::: b',
      'a@x.org',
      '555-0100',
      'House, Lift',
      'x'.repeat(2500),
    ),
    fc.string({ unit: fc.constantFrom(...'a1-/,;: \n"é') }),
  );
  const rowsArbitrary = fc.array(fc.tuple(...headings.map(() => cell)), { minLength: 1, maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(rowsArbitrary, async (rows) => {
      const harness = await createImportHarness();
      const content = unparse([
        ['Name', ...headings],
        ...rows.map((cells, index) => [`Record ${index}`, ...cells]),
      ]);
      expect(await harness.importFile(content, scope)).toEqual({ addedCount: rows.length, updatedCount: 0 });
      expect((await harness.planFile(content, scope)).unchangedRows).toHaveLength(rows.length);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test.each([
  [
    'client',
    ['Phone', 'Email', 'Company', 'Budget'],
    [
      ['', '555-0100', '555-0101'],
      ['', 'a@x.org'],
      ['', 'Acme', 'Bolt'],
      ['', '1', '2'],
    ],
  ],
  [
    'product',
    ['Ref', 'Address', 'Price', 'Beds'],
    [
      ['', 'R1', 'R2'],
      ['', '3 Dock Rd'],
      ['', '1', '2'],
      ['', '1', '2'],
    ],
  ],
])('a second import of namesakes adds no %s', async (scope, headings, valuesByColumn) => {
  const rowArbitrary = fc.tuple(
    fc.constant('Same'),
    ...valuesByColumn.map((values) => fc.constantFrom(...values)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1, maxLength: 5 }), async (rows) => {
      const harness = await createImportHarness();
      const content = unparse([['Name', ...headings], ...rows]);
      await harness.importFile(content, scope);
      expect((await harness.planFile(content, scope)).newRows).toEqual([]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
