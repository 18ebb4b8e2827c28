import { type FieldSpec, TEMPLATES } from '@cuemark/domain';
import { createLanguageModel } from '../../../functions/src/engines/languageModel';
import { generateClientFields } from '../../../functions/src/engines/suggestions/generateClientFields';
import { resolveClientValues } from '../../../src/suggestions';
import { TEST_NOW } from '../../support/clientRecords';
import { startLanguageModelServer } from '../../support/languageModelServer';

const PETS_FIELD: FieldSpec = {
  key: 'k1',
  label: '宠物',
  type: 'multiselect',
  options: ['Dog', 'Cat'],
  required: false,
};
const FIELDS = [...TEMPLATES.real_estate.fields.client, PETS_FIELD];
const VISIT = [
  'And money-wise, where are we, roughly?',
  "Um, the bank'll go to four forty, but honestly I don't want to be over four twenty.",
  'Okay. And is it just the two of you?',
  "Plus the Labrador, so river side would be handy. Hillcrest we've sort of gone off.",
  "I've got Saturday at ten, I'll pop it in the diary.",
];

/** `~` marks a doubtful segment. */
const createSegments = (texts: string[]) =>
  texts.map((text, index) => ({
    id: `s${index}`,
    speaker: `Speaker ${(index % 2) + 1}`,
    startMs: index * 5000,
    endMs: index * 5000 + 4000,
    text,
    ...(text.startsWith('~') && { isDoubtful: true as const }),
  }));
const createEntry = (field: string, line: number, quote: string, value: unknown) => ({
  field,
  lines: [line],
  quote,
  value,
});
const formatValues = ({ values }) => values.map(({ fieldKey, value }) => `${fieldKey}=${value}`);

const ENTRIES = [
  createEntry('budget', 2, "I don't want to be over four twenty", { min: 0, max: 420000 }),
  createEntry('field_7', 4, 'Plus the Labrador', 'Dog'),
  createEntry('preferred_area', 9, 'riverside would be handy', 'river side'),
  createEntry('excluded_area', 4, "Hillcrest we've sort of gone off", 'Hillcrest'),
  createEntry('next_follow_up', 5, "I've got Saturday at ten", '2027-01-09'),
];

async function generateOutput(texts: string[], createResponse, options = {}) {
  const server = await startLanguageModelServer(createResponse, options);
  try {
    const input = {
      segments: createSegments(texts),
      fields: FIELDS,
      usesAreas: true,
      recordedAt: TEST_NOW,
      timeZone: 'UTC',
    };
    return {
      ...(await generateClientFields(createLanguageModel(server.configuration), input)),
      requests: server.requests,
    };
  } finally {
    await server.close();
  }
}

const generateFromEntries = (values: unknown[], texts = VISIT) =>
  generateOutput(texts, () => ({ content: { values } }));

test("fills the template's and the custom fields, each with the transcript's words and time", async () => {
  const { content, requests } = await generateFromEntries(ENTRIES);
  expect(formatValues(content)).toEqual([
    'budget=..420000',
    'preferredAreas=river side',
    'excludedArea=Hillcrest',
    'customFields.k1=Dog',
    'nextFollowUpAt=2027-01-09',
  ]);
  expect(content.values[0]).toMatchObject({ quote: `${VISIT[0]} ${VISIT[1]}`, startMs: 5000 });
  expect(requests[0].data.fields).toContainEqual({
    name: 'field_7',
    meaning: '宠物 (can be several)',
    format: { oneOf: ['Dog', 'Cat'] },
  });
  expect(requests[0].body.messages[0].content).not.toMatch(/宠物|Labrador/);
});

test.each([
  ['an invented quotation', createEntry('looking_to', 2, 'we are definitely looking to buy', 'Buy')],
  [
    'a figure that was not said',
    createEntry('budget', 2, 'want to be over four twenty', { min: null, max: 450000 }),
  ],
  ['a count that was not said', createEntry('bedrooms', 4, 'Plus the Labrador', 5)],
  ['an area that was not said', createEntry('preferred_area', 4, 'Plus the Labrador', 'Old Town')],
  ['a date on another weekday', createEntry('next_follow_up', 5, "I've got Saturday at ten", '2027-01-10')],
  [
    'a follow-up before the recording',
    createEntry('next_follow_up', 5, "I've got Saturday at ten", '2027-01-02'),
  ],
  ['an impossible date', createEntry('move_in_date', 5, "I've got Saturday at ten", '2027-02-30')],
  ['an unknown option', createEntry('field_7', 4, 'Plus the Labrador', 'Labrador')],
  ['an unknown field', createEntry('status', 4, 'Plus the Labrador', 'won')],
])('drops %s and keeps the other values', async (_, entry) => {
  const { content } = await generateFromEntries([ENTRIES[3], entry]);
  expect(formatValues(content)).toEqual(['excludedArea=Hillcrest']);
});

test.each([
  ['We thought that it would be three to four hundred thousand.', 300000, 400000],
  ['我们的预算大概三百到三百五十万。', 3000000, 3500000],
  ['Wir dachten an 300.000 bis 350.000 Euro.', 300000, 350000],
])('verifies the range in "%s" by value', async (text, min, max) => {
  const { content } = await generateFromEntries([createEntry('budget', 1, text, { min, max })], [text]);
  expect(formatValues(content)).toEqual([`budget=${min}..${max}`]);
});

test('the last part of a long recording overrides the first', async () => {
  const texts = [
    'We can go up to 400,000 and we like Hillcrest.',
    ...Array(300).fill('The hall was painted last year.'),
    'Make it 430,000, and forget about Hillcrest.',
  ];
  const values = [
    createEntry('budget', 302, 'Make it 430,000, and forget', { min: null, max: 430000 }),
    createEntry('excluded_area', 302, 'and forget about Hillcrest', 'Hillcrest'),
    createEntry('budget', 1, 'We can go up to 400,000', { min: null, max: 400000 }),
    createEntry('preferred_area', 1, '400,000 and we like Hillcrest', 'Hillcrest'),
  ];
  const { content, requests } = await generateOutput(texts, () => ({ content: { values } }), {
    contextTokenCount: 4096,
  });
  expect(requests.length).toBeGreaterThan(1);
  expect(requests[0].data.fields).toHaveLength(FIELDS.length + 5);
  expect(formatValues(content)).toEqual(['budget=..430000', 'excludedArea=Hillcrest']);
});

describe('on the device', () => {
  const resolveValues = async (texts: string[], fields = FIELDS) =>
    resolveClientValues(
      {
        segments: createSegments(texts),
        fields,
        knownAreas: ['Riverside'],
        productPrices: [],
        recordedAt: TEST_NOW,
        timeZone: 'UTC',
      },
      await generateFromEntries(ENTRIES.slice(0, 3)),
    );

  test("current values replace the built-in ones, in the workspace's spelling", async () => {
    const result = await resolveValues(VISIT);
    expect(result.isModelCurrent).toBe(true);
    expect(formatValues(result)).toEqual([
      'budget=..420000',
      'preferredAreas=Riverside',
      'customFields.k1=Dog',
    ]);
  });

  test('a corrected quotation and a removed field lose their values', async () => {
    const result = await resolveValues(VISIT.with(1, 'Our budget is 380,000.'), FIELDS.slice(0, -1));
    expect(result.isModelCurrent).toBe(false);
    expect(formatValues(result)).toEqual(['budget=..380000', 'preferredAreas=Riverside']);
  });
});

test('sends the model no doubtful text, and keeps no value that quotes it', async () => {
  const { content, requests } = await generateFromEntries([ENTRIES[0]], [VISIT[0], `~${VISIT[1]}`]);
  expect(JSON.stringify(requests[0].body)).toContain('[unclear]');
  expect(JSON.stringify(requests[0].body)).not.toContain('four forty');
  expect(content.values).toEqual([]);
});
