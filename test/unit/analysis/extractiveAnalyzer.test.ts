import { aiOutputSchema, HOUR_MS, MAX_COMIC_BUBBLE_LENGTH, MINUTE_MS, scenarioSchema } from '@cuemark/domain';
import fc from 'fast-check';
import {
  createAnalyzer,
  type AnalysisInput,
  type AnalysisResult,
} from '../../../functions/src/engines/analysis';
import { call, createInput, lecture, meeting, memo, SEGMENT_MS, visit } from '../../support/transcripts';

const analyzer = createAnalyzer({ languageModel: null });
const getTexts = (items: { text: string }[]) => items.map(({ text }) => text);

async function analyzeInput(input: AnalysisInput) {
  const { title, outputs } = await analyzer.analyzeTranscript(input);
  return {
    title,
    outputs,
    sections: Object.fromEntries(
      outputs.summary.content.sections.map(({ heading, items }) => [heading, getTexts(items)]),
    ),
    decisions: getTexts(outputs.decisions.items),
    todos: outputs.todos.content.todos.map(({ text, owner, dueDate }) => [text, owner, dueDate]),
  };
}

function expectStorableOutputs({ outputs }: AnalysisResult, { segments }: AnalysisInput) {
  for (const draft of Object.values(outputs)) {
    const output = { id: 'output', noteId: 'note', skillId: null, createdAt: 0, ...draft };
    expect(aiOutputSchema.parse(JSON.parse(JSON.stringify(output)))).toStrictEqual(output);
    expect(Buffer.byteLength(JSON.stringify(output))).toBeLessThan(512 * 1024);
    for (const { text, startMs, segmentIds } of draft.items) {
      expect(text).not.toBe('');
      expect(
        segments.filter(({ id }) => segmentIds.includes(id)).map((segment) => segment.startMs),
      ).toContain(startMs);
    }
  }
}

test.each([
  ['its own', meeting],
  ['another', call],
])('preparing %s transcript does not change the notes', async (_name, { segments }) => {
  const expectedResult = await analyzer.analyzeTranscript(meeting);
  const preparedAnalysis = await analyzer.prepareAnalysis(
    segments.map((segment) => ({ ...segment, speaker: 'Speaker 1' })),
  );
  expect(preparedAnalysis.taggedSentences.size).toBeGreaterThan(0);
  expect(await analyzer.analyzeTranscript({ ...meeting, ...preparedAnalysis })).toEqual(expectedResult);
});

describe('a meeting', () => {
  it('gets a title, chapters, decisions and to-dos', async () => {
    const { title, outputs, decisions, todos } = await analyzeInput(meeting);
    expect(title).toBe('Spring food festival');
    expect(outputs.chapters.content.chapters).toMatchObject([
      { text: 'Venue', startMs: 0, endMs: 9 * SEGMENT_MS },
      { text: 'Ticket prices', startMs: 9 * SEGMENT_MS },
      { text: 'Volunteers', startMs: 17 * SEGMENT_MS, summary: expect.stringContaining('22 volunteers') },
    ]);
    expect(decisions).toEqual([
      "Let's go with the harbour warehouse.",
      'Agreed to raise the adult ticket to 14 euros and keep children free.',
    ]);
    expect(todos).toEqual([
      ['Sign the rental agreement.', 'Tom', '2026-03-06'],
      ['Maria will update the ticket shop by March 12th.', 'Maria', '2026-03-12'],
      ['Email the catering school tomorrow.', 'Priya', '2026-03-04'],
      ['Tom will draft the shift plan by the end of the month.', 'Tom', '2026-03-31'],
      ['Fix it today (the volunteer form on the website is broken).', 'Maria', '2026-03-03'],
    ]);
  });

  it('gets a recap, a mind map and viewpoints, none with the withdrawn proposal', async () => {
    const { outputs } = await analyzeInput(meeting);
    expect(outputs.recap.content.headline).toBe(
      'Spring food festival: 2 decisions, 5 to-dos and 1 open point.',
    );
    expect(getTexts(outputs.mindmap.content.root.children)).toEqual(['Venue', 'Ticket prices', 'Volunteers']);
    const { speakers } = outputs.speakers.content;
    expect(speakers.find(({ speaker }) => speaker === 'Maria')).toMatchObject({
      talkShare: 7 / 25,
      agreements: [{ text: "Agreed with “Let's go with the harbour warehouse.”" }],
      concerns: [
        { text: expect.stringContaining('parking') },
        { text: expect.stringContaining('evening shifts') },
      ],
    });
    expect(JSON.stringify(outputs)).not.toContain('Sunday free');
  });

  it('repeats no sentence of the summary in the recap or the mind map', async () => {
    const { summary, recap, mindmap } = (await analyzeInput(meeting)).outputs;
    const summaryText = getTexts(summary.items).join(' ');
    expect(recap.items.length).toBeGreaterThan(0);
    expect(getTexts(recap.items).filter((text) => summaryText.includes(text))).toEqual([]);
    expect(getTexts(mindmap.content.root.children[0].children)).toContain('Harbour warehouse');
    expect(Math.max(...getTexts(mindmap.items).map((text) => text.split(' ').length))).toBeLessThan(4);
  });

  it("quotes the moments that the user marked and ignores the recorder's interruption markers", async () => {
    const markers = [
      { kind: 'text', atMs: 5 * SEGMENT_MS + 2000, text: 'check tram times' },
      { kind: 'interruption', atMs: 2 * SEGMENT_MS, text: 'Phone call' },
    ] satisfies AnalysisInput['markers'];
    expect((await analyzeInput({ ...meeting, markers })).sections['Moments you marked']).toEqual([
      'Check tram times: “The tram stops right outside, and last year most visitors came by public transport.”',
    ]);
  });
});

it('gives a lecture key concepts and assignments, and no decisions', async () => {
  const { title, outputs, sections, decisions, todos } = await analyzeInput(lecture);
  expect(title).toBe('Inflation and monetary policy');
  expect(getTexts(outputs.chapters.items).slice(1)).toEqual(['Causes of inflation', 'Central banks']);
  expect(sections['Key concepts']).toHaveLength(5);
  expect(sections['Key concepts'][0]).toBe(
    'Inflation is a sustained rise in the general level of prices. It reduces what each unit of money can buy.',
  );
  expect(sections['For the exam']).toEqual([expect.stringContaining('real and nominal')]);
  expect(decisions).toEqual([]);
  expect(todos).toEqual([
    ['Read chapter 12 by next Monday.', null, '2026-03-09'],
    ['The problem set is due on Friday.', null, '2026-03-06'],
  ]);
});

it('gives a visit needs, budget, concerns and next steps', async () => {
  const { title, sections, todos } = await analyzeInput({
    ...visit,
    client: { name: 'Ada Okafor', company: '' },
  });
  expect(title).toBe('Visit with Ada Okafor');
  expect(sections.Needs).toContain("We're looking for a three-bedroom house in Riverside.");
  expect(sections['Budget and timing']).toEqual([
    'Our budget is between 350,000 and 400,000.',
    "We'd like to move before September.",
  ]);
  expect(sections.Concerns).toContain('My husband is concerned about flooding near the river.');
  expect(todos).toEqual([
    ['Send the flood report tomorrow.', 'Agent', '2026-03-04'],
    ['Email the mortgage offer by Friday.', 'Mrs Okafor', '2026-03-06'],
  ]);
});

it('omits the greetings and in-call requests of a call', async () => {
  const { title, outputs, todos } = await analyzeInput(call);
  expect(title).toBe('Internet connection');
  expect(JSON.stringify(outputs)).not.toMatch(/my name is|postcode|Let me check|anything else/);
  expect(todos).toEqual([
    ['Book an engineer for Thursday morning.', 'Speaker 1', '2026-03-05'],
    ['Refund 20 dollars on your next bill.', 'Speaker 1', null],
  ]);
});

it('splits a memo into separate to-dos', async () => {
  const { title, decisions, todos } = await analyzeInput(memo);
  expect(title).toBe('Kitchen renovation');
  expect(decisions).toEqual(["I've decided to go with the oak worktop."]);
  expect(todos.map(([text, , dueDate]) => [text, dueDate])).toEqual([
    ['Call the electrician tomorrow.', '2026-03-04'],
    ['Order the tiles by Friday.', '2026-03-06'],
    ["Pay the plumber's invoice.", null],
    ['Pick up the paint samples on Saturday.', '2026-03-07'],
  ]);
});

it.each([
  'Er kommt um acht Uhr zur Baustelle und bringt die Pläne mit.',
  '我们决定三月份发布新产品，预算是五十万元。',
])('quotes another language unchanged: %s', async (text) => {
  expect((await analyzeInput(createInput('memo', `A: ${text}`))).sections).toEqual({ 'Key points': [text] });
});

describe.each(Object.entries({ meeting, call, visit, lecture, memo }))('the %s transcript', (_, input) => {
  it('gives storable outputs without fillers or repeated items', async () => {
    const result = await analyzer.analyzeTranscript(input);
    expectStorableOutputs(result, input);
    for (const { items } of Object.values(result.outputs)) {
      expect(new Set(getTexts(items)).size).toBe(items.length);
      expect(getTexts(items).join(' ')).not.toMatch(/\b(?:um|uh|you know|I mean)\b/i);
    }
  });

  it('gives a comic in which each speaker says their own line', async () => {
    const { panels } = (await analyzer.writeComic(input))!.content;
    expect([4, 5, 6]).toContain(panels.length);
    for (const { text, speaker, startMs, segmentIds } of panels) {
      expect(text.length).toBeLessThanOrEqual(MAX_COMIC_BUBBLE_LENGTH);
      expect(input.segments.find(({ id }) => id === segmentIds[0])).toMatchObject({ speaker, startMs });
    }
  });
});

it('writes no comic for a single statement', async () => {
  expect(await analyzer.writeComic(createInput('memo', 'A: Buy milk.'))).toBeNull();
});

it('covers four hours to the last minute', async () => {
  const segments = Array.from({ length: 12 }, () => lecture.segments)
    .flat()
    .concat(meeting.segments);
  const input = {
    ...meeting,
    segments: segments.map((segment, index) => {
      const startMs = Math.floor((index * 4 * HOUR_MS) / segments.length);
      return { ...segment, id: `s${index}`, startMs, endMs: startMs + 65_000 };
    }),
  };
  const result = await analyzer.analyzeTranscript(input);
  expectStorableOutputs(result, input);
  expect(result.outputs.chapters.items.length).toBeGreaterThanOrEqual(12);
  expect(result.outputs.todos.items.at(-1)!.startMs).toBeGreaterThan(4 * HOUR_MS - 3 * MINUTE_MS);
});

it('gives storable outputs for arbitrary text', async () => {
  const words = meeting.segments.flatMap(({ text }) => text.split(' '));
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.array(fc.constantFrom(...words)).map((parts) => parts.join(' ')),
  );
  const segment = fc.record({
    speaker: fc.constantFrom('A', 'B'),
    text,
    startMs: fc.nat(60_000),
    endMs: fc.nat(60_000),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...scenarioSchema.options),
      fc.array(segment, { minLength: 1 }),
      async (scenario, segments) => {
        const input = {
          ...meeting,
          scenario,
          segments: segments.map((fields, index) => ({ ...fields, id: `s${index}` })),
        };
        expectStorableOutputs(await analyzer.analyzeTranscript(input), input);
      },
    ),
    { seed: 5, numRuns: 50 },
  );
});
