import { clientValueSchema, type FieldSpec, TEMPLATES } from '@cuemark/domain';
import { findClientValues } from '@cuemark/domain/src/suggestions/findClientValues';
import fc from 'fast-check';
import { TEST_NOW } from '../../support/clientRecords';

const LOAN_FIELD: FieldSpec = {
  key: 'loan',
  label: 'Loan approved',
  type: 'select',
  options: ['Yes', 'No'],
  required: false,
};

/** A `|` separates segments, which start 5 seconds apart and alternate between two speakers. `~` marks a doubtful one. */
function extractFromText(transcript: string, productPrices: number[] = []) {
  return findClientValues({
    recordedAt: TEST_NOW,
    timeZone: 'UTC',
    segments: transcript.split('|').map((text, index) => ({
      speaker: `Speaker ${(index % 2) + 1}`,
      startMs: index * 5000,
      text,
      ...(text.startsWith('~') && { isDoubtful: true as const }),
    })),
    productPrices,
    fields: [...TEMPLATES.real_estate.fields.client, LOAN_FIELD],
    knownAreas: ['Riverside', 'Hillcrest', 'Old Town'],
  });
}

async function extractValues(transcript: string, fieldKey: string) {
  return (await extractFromText(transcript))
    .filter((suggestion) => suggestion.fieldKey === fieldKey)
    .flatMap(({ value }) => value);
}

test.each([
  ['Our budget is up to four hundred thousand dollars.', '..400000'],
  ['What is your budget?|About $400,000.', '..400000'],
  ['We can spend between three hundred and four hundred thousand.', '300000..400000'],
  ['Our budget is three to four hundred thousand.', '300000..400000'],
  ['Our price range is $800,000 to $1.2 million.', '800000..1200000'],
  ['We would spend at least 250k and no more than 300k.', '250000..300000'],
  ["We can't go above 450 thousand.", '..450000'],
  ['Our budget is 400,000, sorry, I mean 420,000.', '..420000'],
  ['Our budget is 400,000.|Actually, make that four twenty.', '..420000'],
  ['Our budget is 400,000. Sorry. 380,000.', '..380000'],
  ['The budget is 380,000, not 400,000.', '..380000'],
  ["We can't afford 500,000, but we can spend 430,000.", '..430000'],
  ['It is listed at 500,000 and our budget is 450,000 for 3 bedrooms in 2027.', '..450000'],
  ['Our budget is 400,000 with a 40,000 deposit.', '..400000'],
  ['Is your budget 500,000?|Yes.', '..500000'],
  ['We can pay forty dollars an hour.', '..40'],
  ['And the budget.|Five hundred thousand, no weight, five hundred and fifty thousand.', '..550000'],
  ['How much were you thinking of spending?|Around 350,000, maybe 380 at a push.', '..380000'],
  ["The asking price is 460,000.|We can't go over four twenty. Well, four thirty at a push.", '..430000'],
  ['The asking price is 460,000.|We can pay 900 a month.', '..900'],
  ["We've got three hundred grand to play with.", '..300000'],
  ["We're looking in the three to four hundred thousand range.", '300000..400000'],
  ["What's your budget?|Um, good question. Around 1.2 mil.", '..1200000'],
  ['Our budget is two and a half thousand a month.', '..2500'],
  ['Our budget has gone up from 400,000 to 450,000.', '..450000'],
  ['Our budget is 400,000.|Sorry, the flat on 42 Elm Road is gone.', '..400000'],
  ['The most we can do is 375,000.', '..375000'],
  ['What figure did you have in mind?|Around 380,000.', '..380000'],
  ["Last time our budget was 300,000. Now it's 380,000.", '..380000'],
  ['Our budget is 400,000.|The other buyers can go up to 450,000.', '..400000'],
  ['Our budget is 400,000. We could spend ten thousand on furniture.', '..400000'],
  ['Our budget is 400,000. We can pay 900 a month.', '..400000'],
  ['Our budget is 400,000. We could go up to four twenty for the right house.', '..420000'],
  [
    "What's your budget?|Around four hundred thousand, and we're paying fifteen hundred in rent now.",
    '..400000',
  ],
  ['Our budget is 500,000.|Good.|We can pay 100,000 up front.', '..500000'],
  ['What are you comfortable with?|Six hundred, seven at a push.', '..700'],
  ["I don't want to go past 450,000.", '..450000'],
  ["I shouldn't spend more than 300,000.", '..300000'],
  ["What's your budget?|I dunno, 340,000 tops?|Bedrooms?", '..340000'],
  ['How much have you got to play with?|Between 200 and 250 thousand.', '200000..250000'],
  ['~Our budget is 400,000.', null],
  ['We can pay 100,000 up front.', null],
  ['Our budget is between 315,350,000 dollars.', null],
  ['What is your budget?|About 315,350,000 dollars.', null],
  ['How much do you pay at the moment?|About fifteen hundred.', null],
  ['My friend has a budget of 500,000.', null],
  ['Our budget used to be 500,000.', null],
  ['I wish we could afford 600,000.', null],
  ['500,000 is over our budget.', null],
  ["What is your budget?|I'm not sure, my number is 07700 900412.", null],
  ['We spend 200 pounds a month on the train.', null],
  ['We want buyers between fifteen and thirty five.', null],
  ['Is your budget 500,000?|No.', null],
  ['The house next door sold for 400,000.', null],
  ['We spend 45 minutes in traffic.', null],
])('finds the budget of "%s"', async (transcript, expectedBudget) => {
  expect(await extractValues(transcript, 'budget')).toEqual(expectedBudget ? [expectedBudget] : []);
});

test.each([
  ['We would like Hillcrest, not Riverside.', ['Hillcrest'], ['Riverside']],
  ['We like river side or old town.', ['Riverside', 'Old Town'], []],
  ["We don't want Riverside or Old Town, but we love Hillcrest.", ['Hillcrest'], ['Riverside', 'Old Town']],
  ['Anywhere except Hillcrest, riverside is our first choice,', ['Riverside'], ['Hillcrest']],
  ['Anywhere but Riverside.', [], ['Riverside']],
  ["We wouldn't mind Riverside.", ['Riverside'], []],
  ['We like Riverside.|On second thought Riverside is too noisy.', [], ['Riverside']],
  ['We prefer Riverside, sorry, Hillcrest.', ['Hillcrest'], []],
  ['We prefer Riverside, sorry, I mean Hillcrest.', ['Hillcrest'], []],
  ['Which areas do you like?|Old Town.', ['Old Town'], []],
  ['Would you consider Riverside?|No, not really.', [], ['Riverside']],
  ['We live in Riverside and we want a change.', [], []],
  ['We want to live in Maple Grove or Hillcrest.', ['Maple Grove', 'Hillcrest'], []],
  ['We want to buy in March.', [], []],
  ['We like Riverside, not so much Hillcrest.', ['Riverside'], ['Hillcrest']],
  ['We used to like Riverside, but now we prefer Old Town.', ['Old Town'], []],
  ['What about Hillcrest?|Too far.', [], ['Hillcrest']],
  ['How about Hillcrest?|Oh, we love it there.', ['Hillcrest'], []],
  ["We can't wait to move to Riverside.", ['Riverside'], []],
  ["Where would you like to live?|I don't know, probably Riverside.", ['Riverside'], []],
  ["I don't know, probably Riverside.", [], []],
  ["We don't want to move to Riverside.", [], ['Riverside']],
  ["We're renting an apartment in Hillcrest, and it's too small.", [], []],
  ['Where do you live?|Hillcrest.', [], []],
  ["We're quite happy in Hillcrest.", [], []],
  ["We'd be very happy in Hillcrest.", ['Hillcrest'], []],
  ["Hillcrest we'd love, yeah. Riverside I don't really like.", ['Hillcrest'], ['Riverside']],
  ['Would you like Hillcrest?|I would, yes.', ['Hillcrest'], []],
  ["Would you like Hillcrest?|I'd have to ask my wife.", [], []],
  ["Would you like Hillcrest?|I'd prefer Riverside.", ['Riverside'], []],
  ['My sister loves Hillcrest.', [], []],
  ['I have a flat in Hillcrest you might like.', [], []],
])('finds the areas of "%s"', async (transcript, expectedAreas, expectedExclusions) => {
  expect([
    await extractValues(transcript, 'preferredAreas'),
    await extractValues(transcript, 'excludedArea'),
  ]).toEqual([expectedAreas, expectedExclusions]);
});

test.each([
  ['We need a garden and a garage.', 'needs', ['garden', 'garage']],
  ["We're looking for a quiet street close to a school.", 'needs', ['quiet street', 'close to a school']],
  [
    'Anything you cannot live without.|Parking, and a second bathroom.',
    'needs',
    ['parking', 'second bathroom'],
  ],
  ['We sold our house, so we are cash buyers.', 'customFields.propertyTypes', []],
  ['A home office is a must.', 'needs', ['home office']],
  [
    'We need two bedrooms, sorry, three bedrooms, with the baby coming. And a garden.',
    'needs',
    ['3 bedrooms', 'garden'],
  ],
  ["A balcony would be nice. We can't live without a dishwasher.", 'needs', ['balcony', 'dishwasher']],
  ['The owner wants a quick sale. It needs new wiring.', 'needs', []],
  [
    "Thanks for coming. I'd recommend a survey. I need a quick decision.|We need a garden.",
    'needs',
    ['garden'],
  ],
  ["I'll email you tonight and call you next Tuesday.", 'nextFollowUpAt', ['2027-01-12']],
  ["I'll call you on Friday.|Friday's no good. Monday?|Monday it is.", 'nextFollowUpAt', ['2027-01-11']],
  ['I have to call the bank tomorrow.', 'nextFollowUpAt', []],
  ['My son needs help with algebra.', 'needs', ['algebra']],
  ["We need a garage.|Actually we don't need a garage.", 'needs', []],
  ['We need to think about it and call the bank.', 'needs', []],
  ['We are looking to buy, not rent.', 'customFields.intent', ['Buy']],
  ['We want a house or a bungalow, but no apartments.', 'customFields.propertyTypes', ['House', 'Bungalow']],
  ['We need at least three bedrooms.', 'customFields.minimumBedrooms', ['3']],
  ['Our mortgage has been approved.', 'customFields.financing', ['Mortgage approved']],
  ['The loan was approved last week.', 'customFields.loan', ['Yes']],
  ['Has your loan been approved?|Not yet.', 'customFields.loan', ['No']],
  ['We will move once the loan is approved.', 'customFields.loan', []],
  ['I will call you next Tuesday.', 'nextFollowUpAt', ['2027-01-12']],
  ["Let's meet on Monday, sorry, I mean Wednesday.", 'nextFollowUpAt', ['2027-01-13']],
  ['Call me in two weeks, not tomorrow.', 'nextFollowUpAt', ['2027-01-21']],
  ['When should I call you?|Tomorrow.', 'nextFollowUpAt', ['2027-01-08']],
  ['I called the bank on Monday.', 'nextFollowUpAt', []],
  ['It was nice to meet you today.', 'nextFollowUpAt', []],
  ["I'll call you later today.", 'nextFollowUpAt', ['2027-01-07']],
  ['Do you need parking?|Yes, definitely.', 'needs', ['parking']],
  ['Do you need parking?|No.', 'needs', []],
  ['We want to buy a house. We need to sell our apartment first.', 'customFields.intent', ['Buy']],
  ['We want to buy a house. We need to sell our apartment first.', 'customFields.propertyTypes', ['House']],
  [
    "What are you looking for?|We're renting an apartment in Hillcrest, and it's too small.",
    'customFields.propertyTypes',
    [],
  ],
  [
    "What are you looking for?|We're renting an apartment in Hillcrest, and it's too small.",
    'customFields.intent',
    [],
  ],
  [
    'How many bedrooms do you need?|Four. We only have two bedrooms now.',
    'customFields.minimumBedrooms',
    ['4'],
  ],
  [
    "It's his bungalow, in Hillcrest, three bedrooms, and we want it sold.",
    'customFields.minimumBedrooms',
    [],
  ],
  ['How many bedrooms do you need?|At least three.', 'customFields.minimumBedrooms', ['3']],
  ['We need three bedrooms.|How many children do you have?|Two.', 'customFields.minimumBedrooms', ['3']],
  [
    "I'll call you on Tuesday.|I'm away on Tuesday, can we do Wednesday?|Of course.",
    'nextFollowUpAt',
    ['2027-01-13'],
  ],
  ["I'll call you on Tuesday.|I'm away on Tuesday.", 'nextFollowUpAt', []],
  ["I'll ring you Wednesday. Sorry, no, I'm off, Friday.|Fine.", 'nextFollowUpAt', []],
  ["I'll ring you Wednesday. Sorry, I have to run.", 'nextFollowUpAt', ['2027-01-13']],
  [
    "Bedrooms?|We've got two now and it's a nightmare, so three, really.",
    'customFields.minimumBedrooms',
    ['3'],
  ],
  ["If we had a dog we would need a garden. I'd love a cup of tea.", 'needs', []],
])('finds in "%s" the %s %j', async (transcript, fieldKey, expectedValues) => {
  expect(await extractValues(transcript, fieldKey)).toEqual(expectedValues);
});

test.each([
  'Whereabouts?',
  'Any thoughts on where?',
  'Which side of town?',
  'Where do you see yourselves?',
  'Riverside or Hillcrest?',
  'Which do you prefer?',
  'Are you still keen on the same area?',
  'And location-wise?',
])('takes a hesitant answer to "%s" as the area', async (question) => {
  const values = await extractFromText(`${question}|I don't know, probably Riverside.`);
  expect(values).toMatchObject([{ fieldKey: 'preferredAreas', value: 'Riverside' }]);
});

test.each([
  ['', ['4']],
  ['And bedrooms?', ['4']],
  ['How many beds?', ['4']],
  ['How big a place are you after?', ['4']],
  ['How many do you need?', ['4']],
  ['How many bedrooms are we talking?', ['4']],
  ['Three bedrooms or four?', ['4']],
  ['How many kids?', []],
  ['How old is your daughter?', []],
  ['How big is the family?', []],
  ['So you have children.', []],
])('reads a bare count after "%s" as the bedrooms %j', async (question, expectedValues) => {
  const transcript = `${question}|Four. We only have two bedrooms now.`;
  expect(await extractValues(transcript, 'customFields.minimumBedrooms')).toEqual(expectedValues);
});

test.each([
  [[350_000], '..450000'],
  [[600, 350_000], '..450'],
  [[], '..450'],
])('scales "four fifty" by the product prices %j', async (productPrices, expectedBudget) => {
  const [suggestion] = await extractFromText('Our budget is about four fifty.', productPrices);
  expect(suggestion.value).toBe(expectedBudget);
});

test.each([
  ['We need a new logo. Shoppers would spend 80 euros.', []],
  ['We need a new logo. Our budget is 5,000 euros.', ['..5000']],
  ['What are you looking for?|We need a balcony.|I can book a viewing.', ['balcony']],
])('in a long recording, "%s" suggests %j', async (transcript, expectedValues) => {
  const suggestions = await extractFromText('That took a while.|'.repeat(100) + transcript);
  expect(suggestions.flatMap(({ value }) => value)).toEqual(expectedValues);
});

test('quotes the sentence and takes the time from its segment', async () => {
  expect((await extractFromText('Hello.|Well then. Our budget is $400,000.'))[0]).toMatchObject({
    quote: 'Our budget is $400,000.',
    startMs: 5000,
  });
});

test('returns distinct, storable values for any word sequence', async () => {
  const words =
    'our budget is we need want a house garden Riverside not and to point hundred million billion zero nine 0 0.00001 999999999999999 bedrooms sorry call tomorrow . ? , |'.split(
      ' ',
    );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...words), { maxLength: 40, size: 'max' }),
      async (sequence) => {
        const suggestions = await extractFromText(sequence.join(' '));
        for (const suggestion of suggestions) clientValueSchema.parse(suggestion);
        expect(new Set(suggestions.map(({ fieldKey, value }) => `${fieldKey}=${value}`)).size).toBe(
          suggestions.length,
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

// Work that grew faster than the text would take minutes on these inputs and exceed the test's timeout.
test('bounds its work and output for a long, repetitive correction', async () => {
  const unit = fc.constantFrom(
    '.',
    ',',
    ' ',
    '1',
    'a',
    '?',
    'um ',
    'not ',
    'we need ',
    'Riverside or ',
    'call on Friday ',
    'budget 400k ',
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, minLength: 1, maxLength: 3 }), async (period) => {
      const values = await extractFromText(
        `We like Old Town, sorry${period.repeat(20_000 / period.length)}|We prefer Hillcrest.`,
      );
      expect(values).toContainEqual(expect.objectContaining({ value: 'Hillcrest' }));
      expect(JSON.stringify(values).length).toBeLessThan(10_000);
    }),
    { seed: 1, numRuns: 25, examples: [['.'], ['. '], ['Riverside or '], ['1, ']] },
  );
}, 60_000);
