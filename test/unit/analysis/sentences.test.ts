import { buildSentences } from '../../../functions/src/engines/analysis/text/sentences';
import { createInput } from '../../support/transcripts';

const buildTexts = (script: string) =>
  buildSentences(createInput('meeting', script).segments)
    .map(({ text }) => text)
    .filter(Boolean);

it.each([
  ["Okay, so, um, we're gonna, uh, ship the the update.", "We're going to ship the update."],
  ['The price is, you know, kind of high.', 'The price is high.'],
  ["We sold the flat basically, we're in Leeds.", "We sold the flat, we're in Leeds."],
  ['We need a si simple form.', 'We need a simple form.'],
])('cleans: %s', (text, expectedText) => {
  expect(buildTexts(`A: ${text}`)).toEqual([expectedText]);
});

it.each(['Mm-hm.', 'Mm-hmm,', 'Mmhmm.', 'Hm-hm,', 'Uh-huh.', 'Aha,'])(
  'drops the backchannel %s',
  (backchannel) => {
    expect(buildTexts(`A: ${backchannel} The boiler is twenty years old.`)).toEqual([
      'The boiler is twenty years old.',
    ]);
  },
);

it.each([
  'The gap is 5 mm wide.',
  'The code is five five two.',
  'She works in the ER with Dr. Jones.',
  "I'll let you know on Monday.",
  'What kind of roof is it?',
  'We like the design.',
  'So far the rate is 2.5 percent.',
  'The plan B budget is smaller.',
  'We can ship Monday or we can wait.',
])('preserves: %s', (text) => {
  expect(buildTexts(`A: ${text}`)).toEqual([text]);
});

it.each([
  'A: Maria will send the\nA: contract by Friday.',
  'A: Maria will send the.\nA: contract by Friday.',
  'A: Maria will send the contract.\nA: By Friday.',
])('joins a sentence that spans segments: %j', (script) => {
  expect(buildSentences(createInput('meeting', script).segments)).toMatchObject([
    { text: 'Maria will send the contract by Friday.', startMs: 0, segmentIds: ['s0', 's1'] },
  ]);
});

it('bounds the length of a sentence without punctuation', () => {
  const texts = buildTexts(`A: ${'the quick fox jumps over a lazy dog '.repeat(60)}${'x'.repeat(1000)}`);
  expect(Math.max(...texts.map(({ length }) => length))).toBeLessThanOrEqual(401);
});
