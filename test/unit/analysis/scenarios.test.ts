import type { Scenario } from '@cuemark/domain';
import { extractiveAnalyzer } from '../../../functions/src/engines/analysis/extractive/extractiveAnalyzer';
import { createInput } from '../../support/transcripts';

function analyzeLines(scenario: Scenario, lines: string[]) {
  return extractiveAnalyzer.analyzeTranscript(createInput(scenario, lines.join('\n')));
}

it.each<[string | null, Scenario, string[]]>([
  ['Remind me to call the dentist tomorrow', 'memo', ['A: Remind me to call the dentist tomorrow.']],
  [null, 'meeting', ['A: How can I help you?', "B: I'd like to renew my permit."]],
  [
    'Loft conversion',
    'meeting',
    ['A: I wanted to follow up on the loft conversion.', 'B: The budget is tight. The budget is fixed.'],
  ],
  [
    'Garden shed',
    'memo',
    ['A: The garden shed leaks.', 'A: The builder checked the garden shed.', 'A: The garden shed is old.'],
  ],
  ['Enzymes', 'lecture', ['A: Today is all about enzymes.', 'A: The substrate binds to the active site.']],
  [
    null,
    'meeting',
    [
      'A: How can I help you today?',
      'B: Hi, my name is Jennifer Williams, and I need a new checkbook.',
      'A: What is the zip code?',
      'B: The zip code is 70023.',
    ],
  ],
  [
    null,
    'meeting',
    [
      'A: Priya, go ahead.',
      "B: Today I'm going to look at the flaky checkout test.",
      'A: The release is on Tuesday. Nothing blocks the release. The release needs notes.',
    ],
  ],
])('gives the title "%s" to a %s', async (expectedTitle, scenario, lines) => {
  expect((await analyzeLines(scenario, lines)).title).toBe(expectedTitle);
});

it.each<[Scenario, string, string]>([
  ['memo', 'Milk, eggs, two loaves of bread and some coffee.', 'Key points'],
  ['visit', "He's struggling with algebra, especially quadratic equations.", 'Needs'],
  ['visit', "We can't afford more than two hundred a month.", 'Budget and timing'],
  ['lecture', 'The taille was a direct land tax that the nobility did not pay.', 'Key concepts'],
])('in a %s, lists "%s" under %s', async (scenario, text, heading) => {
  const { outputs } = await analyzeLines(scenario, [
    'A: The weather has been dreadful all winter.',
    `A: ${text}`,
  ]);
  const section = outputs.summary.content.sections.find((candidate) => candidate.heading === heading);
  expect(section?.items).toContainEqual(
    expect.objectContaining({ text: expect.stringContaining(text), speaker: 'A' }),
  );
});

it('keeps a to-do that a later one refers to, and an addition in the next segment', async () => {
  const { outputs } = await analyzeLines('meeting', [
    "A: I'll send over the proposal this afternoon.",
    'B: I need to run it past our accountant.',
    "B: I'll order the paper.",
    'B: And batteries for the smoke alarm.',
  ]);
  expect(outputs.todos.items.map(({ text }) => text)).toEqual([
    'Send over the proposal this afternoon.',
    'Run it past our accountant (proposal).',
    'Order the paper, and batteries for the smoke alarm.',
  ]);
});

it('does not join a sentence that ends in "to" with the next one', async () => {
  const { outputs } = await analyzeLines('meeting', [
    "A: I don't think we need to.",
    "A: The export isn't in this release.",
  ]);
  expect(outputs.summary.items).toMatchObject([{ text: "The export isn't in this release." }]);
});

it("does not report other people's agreement as the speaker's", async () => {
  const { outputs } = await analyzeLines('lecture', ['A: The deputies agreed to abolish feudal privileges.']);
  expect(outputs.speakers.content.speakers).toMatchObject([{ agreements: [] }]);
});

it('numbers the chapters whose subject nobody named', async () => {
  const input = createInput(
    'lecture',
    `A: The harvest of 1788 was destroyed by hail.
    A: The price of bread almost doubled in Paris.
    A: You need to read chapter four of Doyle by Friday.
    A: Your essays are due on the twentieth of March.`,
  );
  // Over four minutes, a recording has at least two chapters.
  const segments = input.segments.map((segment) => ({
    ...segment,
    startMs: segment.startMs * 10,
    endMs: segment.endMs * 10,
  }));
  const { outputs } = await extractiveAnalyzer.analyzeTranscript({ ...input, segments });
  expect(outputs.chapters.items.map(({ text }) => text)).toEqual(['Part 1', 'Part 2']);
});
