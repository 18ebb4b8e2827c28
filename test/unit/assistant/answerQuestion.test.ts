import { recordQuerySchema } from '@cuemark/domain';
import fc from 'fast-check';
import { answerQuestion } from '../../../functions/src/engines/answering/answerQuestion';
import { suggestQuestions } from '../../../src/assistant';
import { askQuestions, createSampleWorkspace } from '../../support/assistantKnowledge';
import { SEGMENT_MS } from '../../support/transcripts';

let selectScope: Awaited<ReturnType<typeof createSampleWorkspace>>;
beforeAll(async () => {
  selectScope = await createSampleWorkspace();
});

const getCitedIds = ({ citations }) =>
  citations.map((citation) => citation.clientId ?? citation.productId ?? citation.noteId);

describe('quotations', () => {
  test('cites the segment that holds the answer', async () => {
    expect(await answerQuestion(selectScope('notes'), 'What did Maria say about parking?')).toMatchObject({
      text: "I found this passage:\nMaria: “I'm worried that the warehouse has only 60 parking spaces.”",
      citations: [{ kind: 'note', noteId: 'festival', startMs: 3 * SEGMENT_MS, lineIndex: 1 }],
      sourceIds: ['users/local/notes/festival'],
    });
  });

  test('cites the page of a document', async () => {
    expect(
      await answerQuestion(selectScope('products'), 'When was the roof of Mill Lane replaced?'),
    ).toMatchObject({
      text: 'I found this passage:\n“The roof was replaced in the summer of 2021.”',
      citations: [{ kind: 'document', attachmentId: 'survey', pageNumber: 2 }],
    });
  });

  test.each([
    ['what did mrs okafor say about the budget', '350,000 and 400,000'],
    ['What did Grace say about the price?', '350,000 and 400,000'],
    ['How much does the warehouse cost?', '4,000 euros'],
    ['What is inflation?', 'sustained rise'],
    ["What's the alarm code?", '4471'],
    ['Who has the spare key?', 'The spare key is with Mr. Ito.'],
    ['What did we decide about the venue?', 'harbour warehouse'],
  ])('%s', async (question, expectedFragment) => {
    const { text } = await answerQuestion(selectScope('notes'), question);
    expect(text.split('\n')[1]).toContain(expectedFragment);
  });

  test.each([
    ['notes', 'What is the wifi password?'],
    ['notes', 'What did Bob say about the warehouse?'],
    ['notes', 'When was the roof replaced?'],
    ['notes', 'What did Tom say about parking?'],
    ['clients', 'Who mentioned a zebra?'],
    ['products', 'How much is 14 Mill Lane?'],
  ] as const)('finds nothing in %s for: %s', async (scope, question) => {
    expect(await answerQuestion(selectScope(scope), question)).toMatchObject({
      text: `I couldn't find that in your ${scope}.`,
      citations: [],
    });
  });
});

describe('records', () => {
  test.each([
    ['clients', 'Who is overdue for a follow-up?', ['novak', 'chen']],
    ['clients', "Which clients aren't overdue?", ['okafor']],
    ['clients', 'Which clients are high risk?', ['novak']],
    ['clients', "Who haven't I contacted in two weeks?", ['chen', 'novak']],
    ['clients', 'Who has a budget over 500k?', ['novak']],
    ['clients', 'Who wants a garden?', ['okafor', 'chen']],
    ['clients', 'Who should I call on Friday?', ['okafor']],
    ['clients', 'Any follow-ups next week?', []],
    ['clients', 'Which properties fit the Chens?', ['mill', 'cottage']],
    ['products', 'Which clients match Riverside Cottage?', ['okafor', 'chen']],
    ['products', 'Which properties are under 400k?', ['mill']],
    ['products', 'Houses in Riverside between 400 and 500 thousand', ['cottage']],
    ['products', 'Which properties are not in Riverside?', ['loft']],
    ['products', 'Anything with at least three bedrooms?', ['mill', 'cottage']],
    ['products', 'Which properties have parking?', ['loft']],
    ['products', "What's the cheapest property?", ['mill']],
    ['notes', 'What does Tom need to do?', ['festival', 'festival']],
    ['notes', 'What did I record yesterday?', ['festival']],
  ] as const)('%s: %s', async (scope, question, expectedIds) => {
    const answer = await answerQuestion(selectScope(scope), question);
    expect(answer).toMatchObject({ query: expect.anything(), unknownPhrases: [] });
    expect(getCitedIds(answer)).toEqual(expectedIds);
  });

  test.each([
    ['Who has to do what?', 'todo'],
    ["who's doing what by when", 'todo'],
    ['Who is responsible for what?', 'todo'],
    ['Who agreed to do what?', 'todo'],
    ['What does everyone need to do?', 'todo'],
    ['Who has action items?', 'todo'],
    ['Who is coming tomorrow?', undefined],
  ])('reads "%s" about a note as a query for the entity %s', async (question, expectedEntity) => {
    const answer = await answerQuestion(selectScope('notes', { kind: 'note', id: 'festival' }), question);
    expect(answer.query?.entity).toBe(expectedEntity);
    expect(answer.text.includes('Sign the rental agreement · Owner: Tom')).toBe(expectedEntity === 'todo');
  });

  test.each([
    ['notes', null],
    ['clients', null],
    ['products', null],
    ['organization', null],
    ['notes', { kind: 'note', id: 'festival' }],
    ['clients', { kind: 'client', id: 'okafor' }],
  ] as const)('answers every suggested question in %s with focus %j', async (scope, focus) => {
    const knowledge = selectScope(scope, focus);
    for (const question of suggestQuestions(knowledge, knowledge)) {
      const { text, citations } = await answerQuestion(knowledge, question);
      expect(`${question} ${text}`).not.toMatch(/couldn't find|understand|passage/);
      expect(citations).not.toEqual([]);
    }
  });
});

test.each([
  [['Who is overdue?', 'Which of them are high risk?', 'What is his budget?'], 'Up to $900,000'],
  [['Who should I call today?', 'And tomorrow?'], 'Grace Okafor'],
  [['Which properties fit the Chens?', 'What about Petr?'], 'Clocktower Loft'],
  [['How much is 12 Mill Lane?', 'How many bedrooms does it have?'], 'Bedrooms: 3'],
  [['Who is overdue?', 'Anyone else?'], "couldn't find anything more"],
])('follows the conversation %j', async (questions, expectedFragment) => {
  expect((await askQuestions(selectScope('clients'), questions.join(' > '))).text).toContain(
    expectedFragment,
  );
});

test('any sequence of questions gives a valid query and citations that refer to a line and a source', async () => {
  const knowledge = selectScope('organization');
  const phrases =
    'who|which properties|what about|did|say|not|under|between|and|400k|0|999 weeks|due|by 99 may|to-dos|Maya|Riverside|fit|it|her|(|[|\\|$&|constructor|预算';
  const questionArbitrary = fc
    .array(fc.oneof({ arbitrary: fc.constantFrom(...phrases.split('|')), weight: 9 }, fc.string()), {
      minLength: 1,
    })
    .map((words) => words.join(' '));
  await fc.assert(
    fc.asyncProperty(questionArbitrary, questionArbitrary, async (firstQuestion, secondQuestion) => {
      const { text, citations, sourceIds, query } = await askQuestions(
        knowledge,
        `${firstQuestion} > ${secondQuestion}`,
      );
      expect(recordQuerySchema.nullable().parse(query)).toEqual(query);
      expect(citations.every(({ lineIndex }) => text.split('\n')[lineIndex])).toBe(true);
      expect(sourceIds.length).toBeGreaterThanOrEqual(Math.sign(citations.length));
    }),
    { seed: 8, numRuns: 200 },
  );
});
