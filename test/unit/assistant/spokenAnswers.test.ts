import { answerQuestion } from '../../../functions/src/engines/answering/answerQuestion';
import { correctSpelling } from '../../../functions/src/engines/answering/correctSpelling';
import { createTranscriptKnowledge } from '../../../functions/src/engines/answering/createStandaloneKnowledge';
import { createInput } from '../../support/transcripts';

let knowledge;
beforeAll(async () => {
  knowledge = await createTranscriptKnowledge(
    createInput(
      'visit',
      `
      Dana: Tell me why you're relocating.
      Elena: We've got twins on the way and the flat is too small.
      Dana: What sort of figure did you have in mind?
      Marcus: We said around 380,000. We could go up to 410 for the right house.
      Dana: And how much are you putting down?
      Marcus: Sixty thousand. Our lease runs out on August 15th.
      Dana: The house on Alder Close needs a new roof, and the boiler was replaced in 2022.
      Elena: My only hesitation is the stream at the bottom of the garden.
      Dana: The owners are also rewiring the kitchen and the hallway this spring.
      Marcus: How long will that take?
      Dana: About three weeks.
      Dana: They have already booked the surveyor for the whole building.
      Dana: That's on June 3rd.
      Elena: You can text me on 07700 900412.`,
    ),
  );
});

const askQuestion = async (question: string) => (await answerQuestion(knowledge, question)).text.split('\n');

test.each([
  ['How much can they spend?', 'around 380,000. We could go up to 410'],
  ['How big is the deposit?', 'Sixty thousand'],
  ['Do they have children?', 'twins'],
  ['What is Elena worried about?', 'the stream'],
  ["What's Elena's phone number?", '07700 900412'],
])('answers "%s" from a paraphrase', async (question, expectedFragment) => {
  expect(await askQuestion(question)).toEqual([
    'I found this passage:',
    expect.stringContaining(expectedFragment),
  ]);
});

test.each([
  ['Why are they relocating?', 'too small'],
  ['How long is the rewiring?', 'three weeks'],
  ['When is the surveyor coming?', 'June 3rd'],
  ['How old is the boiler?', '2022'],
  ['when was the bolier replaced', '2022'],
])('answers "%s" with one passage', async (question, expectedFragment) => {
  expect(await askQuestion(question)).toEqual([
    'I found this passage:',
    expect.stringContaining(expectedFragment),
  ]);
});

test.each([
  ['When was the boiler installed?', 'installed', '2022'],
  ['What was said about the roof and the chimney?', 'chimney', 'new roof'],
])('answers "%s" and names the missing word', async (question, missingWord, expectedFragment) => {
  expect(await askQuestion(question)).toEqual([
    expect.stringContaining(`without “${missingWord}”`),
    expect.stringContaining(expectedFragment),
  ]);
});

test.each([
  'When were the windows replaced?',
  'How much does the conservatory cost?',
  "What's Elena's email?",
  'Is there a garden shed?',
])('finds no answer to "%s"', async (question) => {
  expect(await askQuestion(question)).toEqual(["I couldn't find that in this note."]);
});

test.each([
  ['whats the budjet', "what's the budget"],
  ['Who is overdeu?', 'Who is overdue?'],
  ['Is there a broiler?', 'Is there a broiler?'],
  ['Who is Gardin?', 'Who is Gardin?'],
  ['what did gardin say', 'what did gardin say'],
  ['is elena coming', 'is elena coming'],
])('spells "%s" as "%s"', (question, expectedQuestion) => {
  expect(correctSpelling(knowledge, question)).toBe(expectedQuestion);
});

test('neither finds nor quotes a doubtful segment, and takes no later line for the reply', async () => {
  const input = createInput(
    'visit',
    `Dana: How old is the boiler?
     Marcus: Ninety penguins.
     Dana: The roof is twelve years old.`,
  );
  input.segments[1].isDoubtful = true;
  const doubtfulKnowledge = await createTranscriptKnowledge(input);
  const { text } = await answerQuestion(doubtfulKnowledge, 'How old is the boiler?');
  expect(text).toMatch(/\[unclear\]/i);
  expect(text).not.toMatch(/penguins|twelve/);
  expect((await answerQuestion(doubtfulKnowledge, 'What about the penguins?')).citations).toEqual([]);
});
