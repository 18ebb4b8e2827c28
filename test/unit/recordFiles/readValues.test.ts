import { createImportHarness } from '../../support/importHarness';

const planFile = async (content, scope?, choices?, workspace?) =>
  (await createImportHarness(workspace)).planFile(content, scope, choices);
const readRecords = async (content, scope?, workspace?) =>
  (await planFile(content, scope, {}, workspace)).records;

test.each([
  ['commas', 'Name,Phone,Budget\nZoë Li,07700 900123,350000\n'],
  ['semicolons and a decimal comma', 'Name;Phone;Budget\r\nZoë Li;07700 900123;350.000,00'],
  ['a byte order mark and a separator line', '\ufeffsep=;\nName;Phone;Budget\nZoë Li;07700 900123;350k'],
  [
    'a title, blank rows and a repeated header',
    'Clients, January\n\nName\tPhone\tBudget\n\t\t\nZoë Li\t07700 900123\t350k\nName\tPhone\tBudget',
  ],
  ['other headings', 'First name,Last name,MOBILE,Max. budget (USD)\rZoë,Li,="07700 900123","$350,000"'],
])('reads a file with %s', async (_, content) => {
  expect(await planFile(content)).toMatchObject({
    records: [{ name: 'Zoë Li', phone: '07700 900123', budgetMax: '350000' }],
    rejectedRows: [],
  });
});

test.each([
  ['300-400,000', '300000', '400000'],
  ['300 to 400 thousand', '300000', '400000'],
  ['1,2-1,5m', '1200000', '1500000'],
  ['800-1.2m', '800000', '1200000'],
  ['500-2k', '500', '2000'],
  ['500-1,000', '500', '1000'],
  ['between $300k and $400k', '300000', '400000'],
  ['350k+', '350000', null],
  ['<400k', null, '400000'],
  ['up to 400k', null, '400000'],
])('reads the budget "%s"', async (cell, budgetMin, budgetMax) => {
  expect((await planFile(`Name;Budget\nZoë;${cell}`)).records).toMatchObject([{ budgetMin, budgetMax }]);
});

test('reads a date in words', async () => {
  const { records } = await planFile('Name;Next follow-up\nZoë;5th of May 2027');
  expect(records).toMatchObject([{ nextFollowUpAt: '2027-05-05' }]);
});

test('splits a budget range, and applies a user-selected mapping', async () => {
  const { records } = await planFile('Kunde,Rahmen\nZoë,300-400k', 'client', {
    mapping: ['name', 'budget'],
  });
  expect(records).toMatchObject([{ name: 'Zoë', budgetMin: '300000', budgetMax: '400000' }]);
});

describe('the header row', () => {
  test.each([
    ['a record of known words', 'Wer,Typ,Art\nZoë,Neu,Privat\nLi,Customer,Business', ['Zoë', 'Li']],
    ['a record that starts with a known word', 'Wer\nZoë\nCustomer', ['Zoë', 'Customer']],
    ['labelled titles', 'Company:,Acme\nPrinted:,2027-01-05\nName,Typ,Art\nZoë,a,b', ['Zoë']],
    ['a title of known words', 'Company,Contact\nName,Phone,Email,Art\nZoë,,,', ['Zoë']],
    ['no headings', 'Zoë,zoe@example.com\nLi,li@example.com', ['Zoë', 'Li']],
  ])('is found despite %s', async (_, content, expectedNames) => {
    const { records } = await planFile(content, 'client', { mapping: ['name'] });
    expect(records.map(({ name }) => name)).toEqual(expectedNames);
  });

  test('can be chosen', async () => {
    const { records } = await planFile('Name,Phone\nCompany,Client\nAcme,Zoë', 'client', { headerIndex: 1 });
    expect(records).toMatchObject([{ name: 'Zoë', company: 'Acme' }]);
  });
});

test.each([
  ['Name,First Name,Last Name', 'Zoë Li,Zoë,Li', { name: 'Zoë Li', notes: '' }],
  ['Last Name,First Name', 'Li,Zoë', { name: 'Zoë Li' }],
  [
    'First Name,Last Name,Customer,Contact',
    'Zoë,Li,Yes,555-0100',
    { name: 'Zoë Li', phone: '555-0100', notes: 'Customer: Yes' },
  ],
  ['Name,Surname', 'Lisa,Li', { name: 'Lisa Li' }],
  ['First Name,Email', ',zoe@example.com\nA,', { name: 'zoe@example.com' }],
  [
    'Name,Home Phone,Business Fax,Mobile Phone',
    'Z,555-0100,555-0102,555-0101',
    { phone: '555-0101', otherPhones: ['555-0100'], notes: 'Business Fax: 555-0102' },
  ],
  [
    'Name,Phone 1 - Value,Phone 2 - Value',
    'Z,+44 7700 900123 ::: 555-0101,07700 900123',
    { phone: '+44 7700 900123', otherPhones: ['555-0101'] },
  ],
  ['Name,Phone', 'Z,555-0100 / 555-0101', { phone: '555-0100', otherPhones: ['555-0101'] }],
  ['Name,Phone', 'Z,030 / 1234567', { phone: '030 / 1234567' }],
  ['Name,Phone', 'Z,4.47701E+11', { phone: null, notes: 'Phone: 4.47701E+11' }],
  [
    'Name,E-mail Address,E-mail 2 Address,E-mail Type',
    'Z,a@x.org ::: b@x.org,A@x.org,SMTP',
    { email: 'a@x.org', otherEmails: ['b@x.org'], notes: 'E-mail Type: SMTP' },
  ],
  [
    'Person - Name,Organization - Name,Person - Phone - Mobile',
    'Z,Acme,555-0100',
    { name: 'Z', company: 'Acme', phone: '555-0100' },
  ],
  [
    'Name,Lead Status,Lifecycle Stage',
    'Z,New,Customer',
    { status: 'won', notes: 'Lifecycle Stage: Customer\nLead Status: New' },
  ],
  ['Name,Status', 'Z,Hot', { status: 'active', notes: 'Status: Hot' }],
  ['Name,Status', 'Z,Closed - Not Converted', { status: 'lost' }],
  ['Name,Status', 'Z,Open - Not Contacted', { status: 'lead' }],
  ['Name,Areas', 'Z,Riverside / Maple Grove', { preferredAreas: ['Riverside', 'Maple Grove'] }],
  ['Name,Area (sq ft)', 'Z,900', { preferredAreas: [], notes: 'Area (sq ft): 900' }],
  ['Name,Budget ($k)', 'Z,300-350', { budgetMin: '300000', budgetMax: '350000' }],
  ['Name,Budget ($k)', 'Z,1.2m', { budgetMax: '1200000' }],
  ['Name,Budget in millions', 'Z,1.5', { budgetMax: '1500000' }],
  ['Name,Budget ($k)', 'Z,350000', { budgetMax: null, notes: 'Budget ($k): 350000' }],
  ['Name,Budget (£k)', 'Z,350', { budgetMax: null, notes: 'Budget (£k): 350' }],
  ['Name,Budget', 'Z,TBD', { budgetMax: null, notes: 'Budget: TBD' }],
  ['Name,Min budget,Max budget', 'Z,5,2', { budgetMin: null, notes: 'Budget: 5 to 2' }],
  ['Name,Follow up', 'Z,15-Jan', { nextFollowUpAt: null, notes: 'Follow up: 15-Jan' }],
  ['Name,Follow up', 'Z,0/0/00', { nextFollowUpAt: null, notes: '' }],
  ['Name,Follow up', 'Z,46421', { nextFollowUpAt: '2027-02-03' }],
  ['Name,Notes,Shoe size', 'Z,Call late,38', { notes: 'Call late\nShoe size: 38' }],
])('reads the client %s: %s', async (headings, row, expectedFields) => {
  expect((await readRecords(`${headings}\n${row}`))[0]).toMatchObject(expectedFields);
});

test.each([
  [
    'Name,Area (sq ft),Price (per sq ft)',
    'A,900,410',
    { area: null, price: null, attributes: { floorArea: '900' } },
  ],
  ['Name,Area', 'A,85 m²', { area: null, attributes: { floorArea: '85' } }],
  [
    'Name,$/Square feet,Price',
    'A,410,33.333333',
    { price: '33.33', notes: 'Price: 33.333333\n$/Square feet: 410' },
  ],
  ['Name,Fee,Price', 'A,250,', { price: null, notes: 'Fee: 250' }],
  ['Name,Rent,Price', 'A,900,\nB,,5', { price: null, notes: 'Rent: 900' }],
  [
    'Name,Price,Status',
    'A,POA,Under offer',
    { price: null, availability: 'withdrawn', notes: 'Price: POA\nStatus: Under offer' },
  ],
  [
    'CITY,ADDRESS,LOCATION,BEDS,PROPERTY TYPE,MLS#',
    'Hull,3 Dock Rd,Marina,2,Condo,77',
    {
      name: '3 Dock Rd',
      area: 'Marina',
      attributes: { bedrooms: '2', propertyType: 'Apartment', reference: '77' },
    },
  ],
])('reads the property %s: %s', async (headings, row, expectedFields) => {
  expect((await readRecords(`${headings}\n${row}`, 'product'))[0]).toMatchObject(expectedFields);
});

test("applies a heading's unit in its own currency", async () => {
  expect(await readRecords('Name,Budget (£k)\nZ,350', 'client', { currency: 'GBP' })).toMatchObject([
    { budgetMax: '350000' },
  ]);
});

test.each([
  ['Dr', {}],
  ['Buyer', { jobTitle: 'Buyer' }],
])('tells the title %s from a job', async (cell, expectedValues) => {
  expect(
    (await readRecords(`Name,Title\nZ,${cell}`, 'client', { templateId: 'general' }))[0].customFields,
  ).toEqual(expectedValues);
});

test("gives each of a shop's variants its product's columns", async () => {
  const content =
    'Handle,Title,Body (HTML),Option1 Value,Variant SKU,Variant Price\nmug,Mug,<p>Tea &amp; coffee</p><p>Blue</p>,Small,M-1,8\nmug,,,Large,M-2,9.50';
  expect(await readRecords(content, 'product', { templateId: 'retail' })).toMatchObject([
    { name: 'Mug', price: '8', attributes: { sku: 'M-1', variants: 'Small' } },
    {
      name: 'Mug',
      price: '9.5',
      description: 'Tea & coffee\nBlue',
      attributes: { sku: 'M-2', variants: 'Large' },
    },
  ]);
});

test('applies the choice for a value to all its rows', async () => {
  const content = 'Name,Status\nA,Gold\nB,gold';
  const { optionValues } = await planFile(content);
  expect(optionValues).toMatchObject([{ text: 'Gold', value: null, rowCount: 2 }]);
  const { records } = await planFile(content, 'client', { options: { [optionValues[0].id]: 'won' } });
  expect(records).toMatchObject([{ status: 'won', notes: 'Status: Gold' }, { status: 'won' }]);
});

test('gives each rejected row and each unread cell its number and reason', async () => {
  const plan = await planFile('Name,Status,Budget\n,Lead,\n\nB,,lots\nC,,350,000\nD,won,n/a\nTotal,,9');
  expect(plan.records).toMatchObject([{ name: 'B' }, { name: 'D', status: 'won', budgetMax: null }]);
  expect(
    [...plan.rejectedRows, ...plan.cellNotices].map(({ rowNumber, reason }) => `${rowNumber} ${reason}`),
  ).toEqual([
    '2 This row has no name.',
    expect.stringContaining('5 This row has more cells'),
    '7 This looks like a row of totals.',
    expect.stringContaining('4 Budget "lots"'),
  ]);
});

test.each([
  ['Budget', '350.000', '1.200,50', { decimalSeparator: ',' }, { budgetMax: '350000' }],
  [
    'Next follow-up',
    '01/02/2027',
    '31/01/2027',
    { dateOrder: 'day_first' },
    { nextFollowUpAt: '2027-02-01' },
  ],
])(
  'resolves an ambiguous %s only from another row or a choice',
  async (heading, cell, evidence, formats, expectedFields) => {
    const content = `Name;${heading}\nA;${cell}`;
    const { ambiguousFormats, records } = await planFile(content);
    expect([...ambiguousFormats.keys()]).toEqual(Object.keys(formats));
    expect(records).toMatchObject([{ budgetMax: null, nextFollowUpAt: null, notes: `${heading}: ${cell}` }]);
    expect((await planFile(content, 'client', { formats })).records[0]).toMatchObject(expectedFields);
    expect((await planFile(`${content}\nB;${evidence}`)).records[0]).toMatchObject(expectedFields);
  },
);

test('refuses 50,001 rows', async () => {
  await expect(planFile(`Name\n${'A\n'.repeat(50_001)}`)).rejects.toMatchObject({ code: 'table_too_large' });
});
