import { applyCorrections, type Scenario } from '@cuemark/domain';
import { extractiveAnalyzer } from '../../../functions/src/engines/analysis/extractive/extractiveAnalyzer';
import { createInput, meeting } from '../../support/transcripts';

async function getSections(scenario: Scenario, script: string) {
  const { outputs } = await extractiveAnalyzer.analyzeTranscript(createInput(scenario, script));
  return Object.fromEntries(
    outputs.summary.content.sections.map(({ heading, items }) => [
      heading,
      items.map(({ speaker, text }) => (speaker ? `${speaker}: ${text}` : text)),
    ]),
  );
}

it.each([
  'Because my mother lives there, we do not want to live in the city centre.',
  "If the grant arrives, we'll hire a gardener and we'll replace the fence.",
  'The landlord said the boiler is fine, we can use the showers.',
  'We want a large garden. But only if the rent stays low.',
  'The cooperative has a spare chiller. It costs six hundred euros a month.',
])('quotes the whole passage with its speaker: %s', async (text) => {
  expect(Object.values(await getSections('visit', `Ana: ${text}`)).flat()).toEqual([`Ana: ${text}`]);
});

it('lists the figures that answer a question about money as the budget, and no past cost', async () => {
  const sections = await getSections(
    'visit',
    `Agent: And what sort of money are we talking?
     Ana: We can get to 310, but I'd hate to be over 290. Not with the wedding.
     Agent: Understood.
     Ana: We got burnt on the last boiler, it cost us two thousand pounds.`,
  );
  expect(sections['Budget and timing']).toEqual([
    "Ana: “What sort of money are we talking?” — We can get to 310, but I'd hate to be over 290. Not with the wedding.",
  ]);
});

it('quotes an answer without a verb with its question, and omits an interruption', async () => {
  const sections = await getSections(
    'visit',
    `Ana: And council tax?
     Agent: Band C, so about nineteen hundred a year.
     Ana: Hang on, that's the school ringing.`,
  );
  expect(Object.values(sections).flat()).toEqual([
    'Agent: “Council tax?” — Band C, so about nineteen hundred a year.',
  ]);
});

it('lists homework that is set in a run-on sentence', async () => {
  const text =
    "For next week read chapter two, and the lab sheet, parts one to four, that's in by ten on Thursday.";
  expect((await getSections('lecture', `A: ${text}`)).Assignments).toEqual([text]);
});

it('lists every figure of a short meeting, and the names', async () => {
  const { summary } = (await extractiveAnalyzer.analyzeTranscript(meeting)).outputs;
  const text = summary.items.map((item) => item.text).join(' ');
  for (const figure of ['900', '4,000', '60', '10 euros', '14 euros', '22', 'March 12th'])
    expect(text).toContain(figure);
  const { Names } = await getSections('memo', 'A: So I met Rosa Klein at Mill Lane, Yeah, on Tuesday.');
  expect(Names).toEqual(['Rosa Klein', 'Mill Lane']);
});

it('uses a doubtful segment in no output, title, Skill or comic until it is corrected', async () => {
  const pattern = /festival|warehouse/i;
  const segments = meeting.segments.map((segment) => ({
    ...segment,
    ...(pattern.test(segment.text) && { isDoubtful: true as const }),
  }));
  const input = { ...meeting, segments };
  const results = await Promise.all([
    extractiveAnalyzer.analyzeTranscript(input),
    extractiveAnalyzer.writeComic(input),
    extractiveAnalyzer.runSkill(input, { name: 'Test', prompt: 'List the figures', outputFormat: 'list' }),
  ]);
  // "4,000 euros" continues a doubtful segment's sentence.
  expect(JSON.stringify(results)).not.toMatch(/festival|warehouse|4,000/i);

  const corrections = [{ segmentId: 's0', speaker: null, text: 'This meeting is about the ticket sale.' }];
  const { title } = await extractiveAnalyzer.analyzeTranscript({
    ...meeting,
    segments: applyCorrections(segments, corrections, {}),
  });
  expect(title).toBe('Ticket sale');
});
