import fc from 'fast-check';
import {
  areFiguresSupported,
  createQuotationLocator,
  createTranscriptLines,
  formatLine,
} from '../../../functions/src/engines/languageModel';
import { createInput, meeting } from '../../support/transcripts';

const createLines = (script: string) => createTranscriptLines(createInput('meeting', script).segments).lines;

describe('transcript lines', () => {
  it("join a turn across a listener's sounds, and keep consent and an answer", () => {
    const lines = createLines(`Ana: So, um, I I think we we could take the the van
Ben: Yeah.
Ana: on the twenty twenty route.
Ben: Mm-hmm.
Ben: Okay.
Ben: But if we
Ana: Shall we?
Ben: Mm-hmm.`);
    expect(lines.map(formatLine)).toEqual([
      '1 S1: So, I think we could take the van on the twenty twenty route. (S2: Okay.) Shall we?',
      '2 S2: Mm-hmm.',
    ]);
  });

  it('keep words that are hesitations only in English, and avoid a speaker code that is spoken', () => {
    const text = 'Er kümmert sich um die Daten im S3 Speicher.';
    expect(createLines(`Ana: ${text}`).map(formatLine)).toEqual([`1 SPK1: ${text}`]);
  });
});

describe('a quotation', () => {
  const locateQuotation = createQuotationLocator(
    createLines(`Ana: Right, the gutters. Can you get somebody round?
Ben: Yes.
Ana: And the rent, uh, that stays where it is.
Ana: We're not putting it up until the the damp's been sorted.
Ben: Fine by me. Do we tell them now?
Ana: Yes.`),
  );

  it.each([
    ['exact', [3], "We're not putting it up", 's3'],
    ['in another case and punctuation', [3], 'WE’RE NOT PUTTING IT UP!', 's3'],
    ['inexact', [3], 'We are not putting it up until the damp is sorted', 's3'],
    ['with an ellipsis', [3], "We're not... the damp's been sorted", 's3'],
    ['across segments', [3], "stays where it is. We're not putting", 's2'],
    ['with its line prefix', [4], '4 S2: Fine by me', 's4'],
    ['with a wrong line', [900], 'get somebody round', 's0'],
    ['short and repeated', [5], 'Yes', 's5'],
    ['short and far from its line', [900], 'Yes', undefined],
    ['invented', [3], 'The rent goes up in January', undefined],
    ['empty', [3], '...', undefined],
  ])('%s: %j %j is in segment %s', (_, lines, quote, expectedId) => {
    expect(locateQuotation({ lines, quote })?.segment.id).toBe(expectedId);
  });

  it('is found in Chinese with other punctuation', () => {
    const lines = createLines('甲: 仓库那边怎么说？\n乙: 先租半年吧，租金每月两万，就这样。');
    expect(createQuotationLocator(lines)({ lines: [1], quote: '先租半年吧,租金每月两万' }).segment.id).toBe(
      's1',
    );
  });

  it('of any words in a cited line is found in that line', () => {
    const { lines } = createTranscriptLines(meeting.segments);
    const locateInMeeting = createQuotationLocator(lines);
    const property = fc.property(fc.constantFrom(...lines), fc.nat(), fc.nat(8), (line, offset, length) => {
      const words = line.parts.flatMap(({ text }) => text.split(' '));
      const quote = words
        .slice(offset % words.length)
        .slice(0, length + 1)
        .join(' ');
      expect(locateInMeeting({ lines: [line.number], quote }).line).toBe(line);
    });
    fc.assert(property, { seed: 1 });
  });
});

test.each([
  ['The limit is £420,000.', "I don't want to be over four twenty", true],
  ['The limit is £420k.', "I don't want to be over 420", true],
  ['The limit is £440,000.', "I don't want to be over four twenty", false],
  ['The deposit is £40,000.', 'it cost us four thousand quid', false],
  ['It costs £12,000–£15,000.', 'Twelve to fifteen, probably', true],
  ['A coffee is £3.30, up 10%.', "up to three thirty, that's ten percent", true],
  ['About 0.1, against 2.5.', "that's about point one, not two point five", true],
  ['S2 returns on 22 March at 11:30.', 'the twenty-second of March, half eleven', true],
  ['Due on the 23rd.', 'the twenty-second of March', false],
  ['The lease ends in 2028.', 'it runs to twenty twenty-eight', true],
  ['The price is $1.2 million.', 'they want one point two', true],
  ['It costs at most 12.50 euros.', 'the cost will be twelve Euro fifty max', true],
  ['Postage is $7.05.', 'that comes to seven dollars and five cents', true],
  ['The door is 1.80 m high.', "it's only one metre eighty", true],
  ['It costs 12.15 euros.', 'twelve to fifteen euros', false],
  ['An offer in the £420,000s would do.', 'something starting with a four-two', true],
  ['They refused £405,000.', 'they said no to four oh five', true],
  ['They refused £450,000.', 'they said no to four oh five', false],
  ['Order 40 chairs.', 'order some chairs', false],
])('the figures of %j are supported by %j: %s', (text, evidence, isSupported) => {
  expect(areFiguresSupported(text, evidence, true)).toBe(isSupported);
});

test.each([
  ['预算为30万元，22号上线。', '一共就三十万，推到二十二号', true],
  ['每件12.5元。', '一件十二块五', true],
  ['The budget is 200,000.', '一共就三十万', false],
  ['Der Stand kostet 18.000 Euro.', 'Der Stand kostet achtzehntausend', true],
  ['Der Stand kostet 18.000 Euro.', 'Der Stand kostet 18000', true],
  ['Der Stand kostet 18.000 Euro.', 'Der Stand kostet 11.000', false],
])('outside English, the figures of %j are supported by %j: %s', (text, evidence, isSupported) => {
  expect(areFiguresSupported(text, evidence, false)).toBe(isSupported);
});
