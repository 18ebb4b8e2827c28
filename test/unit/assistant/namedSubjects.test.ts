import { createNote, DAY_MS, LOCAL_OWNER_ID } from '@cuemark/domain';
import { createStandaloneKnowledge } from '../../../functions/src/engines/answering/createStandaloneKnowledge';
import { createNotePassages } from '../../../functions/src/engines/answering/retrieval/passages';
import { askQuestions } from '../../support/assistantKnowledge';
import { createTestClient, TEST_NOW, TEST_WORKSPACE } from '../../support/clientRecords';
import { createInput } from '../../support/transcripts';

/** The last line of `script` is the note's decision. */
function createEntry(fields, ageDays: number, script: string) {
  const note = createNote({
    ownerId: LOCAL_OWNER_ID,
    source: 'mic',
    timeZone: 'UTC',
    createdAt: TEST_NOW - ageDays * DAY_MS,
    ...fields,
  });
  const { segments } = createInput(note.scenario, script);
  return [
    note,
    createNotePassages(note, segments, [
      { kind: 'decisions', items: [{ ...segments.at(-1), segmentIds: [] }] },
    ]),
  ] as const;
}

const createKnowledge = (meetingTitle: string) =>
  createStandaloneKnowledge(
    { ...TEST_WORKSPACE, now: TEST_NOW, clients: [createTestClient({ id: 'chen' })] },
    new Map([
      createEntry(
        { id: 'visit', title: 'Viewings', scenario: 'visit', clientId: 'chen' },
        1,
        `Speaker 1: So the house on Mill Lane, that costs, uh, 350,000.
        Speaker 2: And the boiler, is that, like, ancient?
        Speaker 1: No, no, it's from 2022.
        Speaker 2: We've got the dog, so, you know, a garden matters.
        Speaker 1: There's also Birch Street. The roof there is new. But Mill Lane has the bigger kitchen.
        Speaker 1: The office is open 9:30 a.m.
        Speaker 1: to 5:00 p.m. on weekdays.
        Speaker 2: Okay, let's go for a second viewing.`,
      ),
      createEntry(
        { id: 'meeting', title: meetingTitle, scenario: 'meeting' },
        2,
        `Ana: My cat was at the vet, sorry. Um, the adverts cost 900 a month.
        Raj: And the boiler in the office is broken again.
        Ana: Right, we decided to stop the adverts.`,
      ),
    ]),
  );

test.each([
  ['How much does the house on Mill Lane cost?', '350,000', 'visit'],
  ['what about the roof on birch street', 'The roof there is new.”', 'visit'],
  ['What did Raj say about the boiler?', 'broken again', 'meeting'],
  ['What did Mrs Chen say about the boiler?', 'ancient', 'visit'],
  ['What was said about the boiler in the team meeting?', 'broken again', 'meeting'],
  ["What was said about the boiler at yesterday's visit?", 'ancient', 'visit'],
  ['When is the office open?', '9:30 a.m. to 5:00 p.m. on weekdays', 'visit'],
  [
    'What did Maya say about the garden? > What did they decide about the adverts?',
    'stop the adverts',
    'meeting',
  ],
  ['What did Maya say about the garden? > Do they have pets?', 'the dog', 'visit'],
  ['What did Raj say about the office? > What did he say about the boiler?', 'broken again', 'meeting'],
  ['What did Raj say about the boiler? > What about Maya?', 'ancient', 'visit'],
])('%s', async (questions, expectedFragment, expectedNoteId) => {
  const { text, citations } = await askQuestions(createKnowledge('Team meeting'), questions);
  expect(text.split('\n').slice(0, 2)).toEqual([
    expect.stringMatching(/^I found th\w+ passages?:$/),
    expect.stringContaining(expectedFragment),
  ]);
  expect(new Set(citations.map(({ noteId }) => noteId))).toEqual(new Set([expectedNoteId]));
});

test.each([
  'How much does the house on Oak Road cost?',
  'how much does the house on oak road cost',
  'How much does the house on Mill Road cost?',
  'How much does the house on Birch Street cost?',
  'How big is the kitchen in Birch Street?',
  'Is the roof on Mill Lane new?',
  'What did Ana say about the boiler?',
  'What did Maya say about the adverts?',
  'What was said about the garden in the team meeting?',
  'What did we decide in the board meeting?',
])('quotes nothing about another subject for: %s', async (question) => {
  expect((await askQuestions(createKnowledge('Team meeting'), question)).text).toBe(
    "I couldn't find that in your notes.",
  );
});

test.each(['Team meeting', 'Weekly catch-up'])(
  "the team meeting's decisions exclude a visit's when it is titled %s",
  async (title) => {
    const { text } = await askQuestions(createKnowledge(title), 'What did we decide in the team meeting?');
    expect(text).toBe('Right, we decided to stop the adverts.');
  },
);
