import { answerQuestion } from '../../../functions/src/engines/answering/answerQuestion';
import { createTranscriptKnowledge } from '../../../functions/src/engines/answering/createStandaloneKnowledge';
import { createLanguageModel, estimateTokenCount } from '../../../functions/src/engines/languageModel';
import { askQuestions, createSampleWorkspace } from '../../support/assistantKnowledge';
import {
  startLanguageModelServer,
  type StubRequest,
  type StubResponse,
} from '../../support/languageModelServer';
import { createInput, meeting, SEGMENT_MS } from '../../support/transcripts';

const COST_QUESTION = 'How much does the warehouse cost?';

let selectScope: Awaited<ReturnType<typeof createSampleWorkspace>>;
beforeAll(async () => {
  selectScope = await createSampleWorkspace();
});

const selectFestival = () => selectScope('notes', { kind: 'note', id: 'festival' });
const findMarker = ({ data }: StubRequest, text: string) =>
  new RegExp(String.raw`(\[\d+\])[^[]*${text}`).exec(JSON.stringify(data.sources))?.[1];
/** Omits the headers, whose random port can match a figure. */
const serializeBodies = (requests: StubRequest[]) => JSON.stringify(requests.map(({ body }) => body));

async function askModel(
  knowledge,
  questions: string,
  {
    plan = {},
    createReply = (_: StubRequest): StubResponse => ({ content: 'NOT_FOUND' }),
    contextTokenCount = 8192,
  },
) {
  const server = await startLanguageModelServer(
    (request) =>
      request.replyKeys.length > 0
        ? { content: { query: null, searchTerms: [], ...plan } }
        : createReply(request),
    { contextTokenCount },
  );
  const partialTexts: string[] = [];
  const writer = {
    languageModel: createLanguageModel(server.configuration),
    onText: (text: string) => partialTexts.push(text),
  };
  const answer = await askQuestions(knowledge, questions, { writer, onModelError: jest.fn() }).finally(
    server.close,
  );
  return { ...answer, partialTexts, requests: server.requests };
}

describe('a question about notes', () => {
  test('sends a whole note and the history, although no word of the question occurs in it', async () => {
    const { text, citations, requests } = await askModel(selectFestival(), 'Is it pricey? > Any snags?', {
      createReply: (request) => ({ content: `Parking is short ${findMarker(request, 'parking spaces')}.` }),
    });
    expect([text, citations]).toMatchObject([
      'Parking is short.',
      [{ noteId: 'festival', startMs: 3 * SEGMENT_MS }],
    ]);
    expect(requests.map(({ data }) => data.history)).toEqual([
      [],
      [{ question: 'Is it pricey?', answer: text }],
    ]);
    expect(findMarker(requests[1], meeting.segments.at(-1).text)).toBeDefined();
  });

  test.each([
    ['Labrador', 'Our Labrador.'],
    ['has-been', 'Oh, that old has been.'],
  ])(
    "sends the summary and what the model's term %j finds when the note does not fit",
    async (searchTerm, reply) => {
      const filler = Array.from(
        { length: 300 },
        (_, index) => `Ana: Invoice ${index} went to the accountant on the usual day.`,
      );
      filler.splice(200, 0, 'Ana: And who is Biscuit?', `Raj: ${reply}`);
      const knowledge = await createTranscriptKnowledge(createInput('meeting', filler.join('\n')));
      const { citations, requests } = await askModel(knowledge, 'Any animals?', {
        plan: { searchTerms: ['dog', searchTerm] },
        createReply: (request) => ({ content: `A dog ${findMarker(request, 'Biscuit')}` }),
        contextTokenCount: 4096,
      });
      const { body, data } = requests[1];
      expect(citations).toMatchObject([{ startMs: 200 * SEGMENT_MS }]);
      expect(data.sources[0].text).toContainEqual(expect.stringMatching(/^Summary: /));
      expect(
        estimateTokenCount(body.messages.map(({ content }) => content).join()) + body.max_tokens,
      ).toBeLessThan(4096);
    },
  );

  test('streams the text without its markers', async () => {
    const { partialTexts } = await askModel(selectFestival(), COST_QUESTION, {
      createReply: () => ({ fragments: ['It costs', ' 4,000 euros [', '2].'] }),
    });
    expect(partialTexts).toEqual(['It costs', 'It costs 4,000 euros', 'It costs 4,000 euros.']);
  });

  test.each([
    ['a wrong number', 'It costs 4,000 euros [2].\nIt has a pool [999].', 'It costs 4,000 euros.'],
    [
      'repetition and a cut',
      'It costs €4,000 [2].\nIt costs €4,000 [2].\nIt has a pool [1',
      'It costs €4,000.',
    ],
    ['Markdown and a late marker', '- **4,000 euros**\n[2, 3]', '4,000 euros'],
    ['an invented figure', 'It costs 7,500 euros [2].', 'It costs 7,500 euros. (Check this figure.)'],
  ])('repairs a reply with %s', async (_, content, text) => {
    expect(
      await askModel(selectFestival(), COST_QUESTION, { createReply: () => ({ content }) }),
    ).toMatchObject({ text, citations: [{ startMs: SEGMENT_MS }] });
  });

  test('reports a refusal as not found', async () => {
    const answer = await askModel(selectFestival(), COST_QUESTION, {
      createReply: () => ({ fragments: ['NOT_', 'FOUND'] }),
    });
    expect(answer).toMatchObject({ text: "I couldn't find that in this note.", partialTexts: [] });
  });

  test.each([{ status: 500, message: 'Unavailable' }, { content: 'It is free.' }])(
    'quotes passages after %j',
    async (response) => {
      const { text } = await askModel(selectFestival(), COST_QUESTION, { createReply: () => response });
      expect(text).toMatch(
        /^I found .*\nTom: “The harbour warehouse[^]*\nA written answer isn't available right now\.$/,
      );
    },
  );

  test('sends only the sources of a named client', async () => {
    const { requests } = await askModel(selectScope('notes'), 'What put Grace off?', {});
    expect(requests[1].data.sources.map(({ title }) => title)).toEqual(['First visit, Grace Okafor']);
  });

  test('sends no earlier answer whose source is out of reach', async () => {
    const knowledge = selectScope('notes');
    const history = [{ question: COST_QUESTION, answer: await answerQuestion(knowledge, COST_QUESTION) }];
    const server = await startLanguageModelServer(({ replyKeys }) => ({
      content: replyKeys.length > 0 ? { query: null, searchTerms: [] } : 'NOT_FOUND',
    }));
    const sources = knowledge.sources.filter(({ noteId }) => noteId !== 'festival');
    await answerQuestion({ ...knowledge, sources }, 'Why so dear?', {
      history,
      writer: { languageModel: createLanguageModel(server.configuration) },
    });
    await server.close();
    expect(server.requests).toHaveLength(2);
    expect(serializeBodies(server.requests)).not.toContain('warehouse');
  });
});

describe('a question about records', () => {
  const askWithQuery = (fields: object) =>
    askModel(selectScope('clients'), "Who's got the deepest pockets down by the river?", {
      plan: {
        query: {
          entity: 'client',
          conditions: [],
          sort: null,
          aggregate: null,
          select: [],
          unknownPhrases: [],
          ...fields,
        },
      },
    });
  const createAreaCondition = (area: string) => ({
    field: 'Preferred areas',
    operator: 'is',
    values: [area],
    isNegated: false,
  });

  test("runs the model's query, which it writes without reading any record or note", async () => {
    const { citations, query, requests } = await askWithQuery({
      conditions: [createAreaCondition('riverside')],
      sort: { field: 'Budget', isDescending: true, limit: 1 },
    });
    expect(citations).toMatchObject([{ clientId: 'okafor' }]);
    expect(query).toMatchObject({
      conditions: [{ field: 'preferredAreas', values: ['Riverside'] }],
      sort: { field: 'budget' },
    });
    expect(serializeBodies(requests)).not.toMatch(/Okafor|flooding|450/);
  });

  test.each([{ conditions: [createAreaCondition('the river')] }, { unknownPhrases: ['the river'] }])(
    'does not run a query with %j',
    async (fields) => {
      expect(await askWithQuery(fields)).toMatchObject({ unknownPhrases: ['the river'], citations: [] });
    },
  );

  test('needs no model when every word is typed', async () => {
    expect(await askModel(selectScope('clients'), 'Who is high risk?', {})).toMatchObject({
      citations: [{ clientId: 'novak' }],
      requests: [],
    });
  });
});
