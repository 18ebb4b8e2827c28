import { trimAction } from '../../../functions/src/engines/analysis/text/clauses';
import { buildSentences } from '../../../functions/src/engines/analysis/text/sentences';
import { createInput } from '../../support/transcripts';

const buildFromLines = (...lines: string[]) =>
  buildSentences(createInput('meeting', lines.map((line) => `A: ${line}`).join('\n')).segments);

it.each([
  'The roof leaks above the kitchen.',
  'If the permit comes through, demolition starts on Monday.',
  'What worries me is the timeline.',
  "Let's repaint the hall in June.",
  'We need a van that can carry six ladders.',
  "To save money we're switching to annual billing.",
  'The choir sings in Latin, Welsh and German.',
])('parses as one complete statement: %s', (text) => {
  expect(buildFromLines(text)).toMatchObject([{ text, syntax: 'complete' }]);
});

it.each([
  'A bigger sign, especially for the side entrance.',
  'Garden design.',
  'If the permit comes through.',
  'Which is why the ferry was late.',
  'The caterer needs.',
  'We have to the whole garden gets watered.',
  "I don't think a wooden fence looks.",
  'Having checked the old invoices from the garage.',
  'What colours the hall needs to have.',
])('does not parse: %s', (text) => {
  expect(buildFromLines(text).map(({ syntax }) => syntax)).not.toContain('complete');
});

it.each([
  [
    "We decided to close the pool, the pump is broken, I'll tell the members today.",
    ['We decided to close the pool.', 'The pump is broken.', "I'll tell the members today."],
  ],
  [
    'the van failed its inspection i need to call the garage tomorrow oh and the insurance expires in june',
    [
      'The van failed its inspection.',
      'I need to call the garage tomorrow.',
      'The insurance expires in june.',
    ],
  ],
  [
    'We need a second oven, because it is it was the with all of the orders.',
    ['We need a second oven.', 'Because it is it was the with all of the orders.'],
  ],
])('splits: %s', (text, expectedTexts) => {
  expect(buildFromLines(text).map((sentence) => sentence.text)).toEqual(expectedTexts);
});

it.each([
  "If the grant arrives, we'll hire a gardener and we'll replace the fence.",
  "Failing that, we'll cancel the concert.",
  'The landlord said the boiler is fine, we can use the showers.',
  "We'll open in May, we hope.",
  'We can rent a tent, or we can move the party indoors.',
])('does not separate a clause from what qualifies it: %s', (text) => {
  expect(buildFromLines(text)).toMatchObject([{ text }]);
});

it('does not split unpunctuated text after a reporting verb', () => {
  expect(buildFromLines('i never agreed we would pay the deposit')).toHaveLength(1);
});

it('gives a clause the time of the segment in which it begins', () => {
  expect(
    buildFromLines('The pump is leaking into the', 'cellar, we decided to close the pool.'),
  ).toMatchObject([
    { text: 'The pump is leaking into the cellar.', startMs: 0 },
    { text: 'We decided to close the pool.', startMs: 8000, segmentIds: ['s1'] },
  ]);
});

it.each([
  ['order the gravel, the one that we the other', 'order the gravel'],
  ['order the gravel and the sand', 'order the gravel and the sand'],
  ['order the for the gravel', undefined],
  ['order the gravel, but only if the if it', undefined],
])('trims the action "%s" to "%s"', (action, expectedText) => {
  expect(trimAction(action)?.text).toBe(expectedText);
});
