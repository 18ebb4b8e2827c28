import { estimateTokenCount } from '../../../functions/src/engines/languageModel';
import { createClaim, createNotesResponse, getNotesStage } from '../../support/notesReplies';
import { analyzeWith, createLongMeeting, listTexts, startAnalyzer } from './analyzerHarness';

describe('a long meeting', () => {
  const SPOKEN_BY_TEXT = {
    'The depot moves in May.': [10, 'decisions', "Fine, I'm Noor by the way, we move the depot in May."],
    'Who pays for the move?': [21, 'questions', "Who's paying for all that, though?"],
    'Call the landlord.': [30, 'todos', "I'll ring the landlord by Friday.", { owner: 'S1', due: 'Friday' }],
    'The depot moves in July.': [800, 'decisions', 'Scrap May, the depot goes in July.'],
    'Head office pays for the move.': [811, 'decisions', "Head office is paying, that's settled."],
    'Call the landlord about July.': [
      820,
      'todos',
      "So I'm ringing the landlord about July.",
      { owner: 'S1', due: null },
    ],
  } as const;
  const input = createLongMeeting(
    Object.fromEntries(Object.values(SPOKEN_BY_TEXT).map(([index, , line]) => [index, line])),
  );

  function extractChunk({ transcript }) {
    const reply = {
      names: transcript[0].startsWith('1 ') ? [{ speaker: 'S1', name: 'Noor' }] : [],
      topics: [
        {
          line: parseInt(transcript[0]),
          title: `From ${transcript[0].slice(0, 6)}`,
          summary: 'Vans were late.',
        },
      ],
    };
    for (const [text, [index, listName, quote, fields]] of Object.entries(SPOKEN_BY_TEXT))
      if (transcript.join().includes(quote))
        (reply[listName] ??= []).push(createClaim(index + 1, quote, text, fields));
    return reply;
  }

  it('is reconciled across its chunks: names, a reversal, a duplicate, a settled question and a topic', async () => {
    const replaced = [
      { id: 1, by: 4, reason: 'reversed' },
      { id: 2, by: 5, reason: 'settled' },
      { id: 3, by: 6, reason: 'duplicate' },
    ];
    const { outputs, requests } = await analyzeWith(input, {
      extraction: extractChunk,
      reconciliation: { replaced },
      outline: { continued: [2] },
    });
    expect(outputs.recap.content.sections.map(({ heading }) => heading)).toEqual(['How it went']);
    expect([outputs.decisions, outputs.todos].flatMap(listTexts)).toEqual([
      'The depot moves in July.',
      'Head office pays for the move.',
      'Call the landlord about July.',
    ]);
    expect(outputs.todos.content.todos).toMatchObject([{ owner: 'Noor', dueDate: '2026-03-06' }]);
    const stages = requests.map(getNotesStage);
    expect(stages.slice(-4)).toEqual(['extraction', 'verification', 'reconciliation', 'outline']);
    expect(outputs.chapters.items).toHaveLength(stages.indexOf('verification') - 1);
  });

  it('gives a confirmed to-do no deadline from its doubtful duplicate', async () => {
    const { outputs } = await analyzeWith(input, {
      extraction: extractChunk,
      verification: { 2: 'wrong_detail' },
      reconciliation: { replaced: [{ id: 3, by: 6, reason: 'duplicate' }] },
    });
    expect(outputs.todos.content.todos).toMatchObject([
      { text: 'Call the landlord about July.', dueDate: null },
    ]);
  });

  it('verifies a to-do with the distant lines that state its owner and its deadline', async () => {
    const lineByIndex = {
      2: 'Whatever comes up now is for the night shift.',
      20: 'Somebody has to hose down the yard.',
      37: 'And I want all of that before the inspection.',
    };
    const fields = { owner: 'Night shift', due: 'the inspection' };
    const { requests } = await analyzeWith(createLongMeeting(lineByIndex, 40), {
      extraction: { todos: [createClaim(21, 'hose down the yard', 'Clean the yard.', fields)] },
    });
    expect(requests[1].data.transcript.map((line) => parseInt(line))).toEqual([
      3, 18, 19, 20, 21, 22, 23, 24, 25, 38,
    ]);
  });

  it('loses no decision to an implausible reconciliation', async () => {
    const replaced = [
      { id: 4, by: 1, reason: 'reversed' },
      { id: 5, by: 5, reason: 'duplicate' },
      { id: 5, by: 99, reason: 'reversed' },
      { id: 1, by: 3, reason: 'reversed' },
      { id: 3, by: 6, reason: 'duplicate' },
      { id: 6, by: 3, reason: 'duplicate' },
    ];
    const { outputs } = await analyzeWith(input, { extraction: extractChunk, reconciliation: { replaced } });
    expect(listTexts(outputs.decisions)).toEqual([
      'The depot moves in May. (check)',
      'The depot moves in July.',
      'Head office pays for the move.',
    ]);
    expect(outputs.todos.items).toHaveLength(1);
  });

  const decisions = Array.from({ length: 8 }, (_, index) =>
    createClaim(index + 1, `van ${index} was late out of the depot`, `Sell van ${index}.`),
  );

  it.each([
    { minor: [2, 8, 99], expectedIndexes: [1, 7] },
    { minor: [1, 2, 3, 4, 5, 6, 7, 8], expectedIndexes: [2, 3, 4, 5, 6] },
  ])('lists decisions $minor as details, as far as that is plausible', async ({ minor, expectedIndexes }) => {
    const { outputs } = await analyzeWith(createLongMeeting({}, 8), {
      extraction: { decisions },
      reconciliation: { minor, ranking: [8] },
    });
    const expectedDetails = expectedIndexes.map((index) => decisions[index].text);
    expect(outputs.recap.content.sections).toMatchObject([{ heading: 'Details agreed' }]);
    expect(listTexts(outputs.recap)).toEqual(expectedDetails);
    expect(listTexts(outputs.decisions)).toEqual(
      decisions.map(({ text }) => text).filter((text) => !expectedDetails.includes(text)),
    );
  });

  it('is summarised by its most important decisions', async () => {
    const { outputs } = await analyzeWith(createLongMeeting({}, 8), {
      extraction: { decisions },
      reconciliation: { ranking: [7, 6, 5, 4, 2] },
    });
    expect(listTexts(outputs.summary)).toEqual([1, 3, 4, 5, 6].map((index) => `Sell van ${index}.`));
    expect(outputs.decisions.items).toHaveLength(8);
  });

  it("is sent once, in requests that fit the server's window", async () => {
    const { requests } = await analyzeWith(input, { extraction: extractChunk }, 4096);
    const sentLines = requests
      .filter((request) => getNotesStage(request) === 'extraction')
      .flatMap(({ data }) => data.transcript);
    expect(sentLines.map((line) => line.split(': ')[1])).toEqual(input.segments.map(({ text }) => text));
    for (const { body } of requests)
      expect(
        estimateTokenCount(body.messages.map(({ content }) => content).join()) + body.max_tokens,
      ).toBeLessThan(4096);
  });

  it('is sent again in halves when the server cuts a prompt silently', async () => {
    const { analyzer } = await startAnalyzer(
      (request) =>
        estimateTokenCount(request.data) > 3500
          ? { ...createNotesResponse(request, {}), promptTokenCount: 2050 }
          : createNotesResponse(request, { extraction: extractChunk }),
      { product: 'other' },
    );
    expect((await analyzer.analyzeTranscript(input)).outputs.decisions.items).toHaveLength(3);
  });
});
