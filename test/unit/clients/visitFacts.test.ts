import { findVisitFacts } from '@cuemark/domain/src/suggestions/findVisitFacts';
import { TEST_NOW } from '../../support/clientRecords';

/** Turns are separated by `|`, and start with the agent's. */
const readConversation = (turns: string) =>
  findVisitFacts(
    turns
      .split('|')
      .map((text, index) => ({ text, speaker: `Speaker ${(index % 2) + 1}`, startMs: index * 1000 })),
    { recordedAt: TEST_NOW, timeZone: 'UTC' },
  );

test.each([
  ['Saturday at 10:30.', ['01-09 10:30']],
  ['So, um, how about Saturday at ten thirty?|Yeah, yeah, that works.', ['01-09 10:30']],
  ['Could you do Monday?|Monday is fine, what time?|Say half past two.|Lovely.', ['01-11 14:30']],
  ["Saturday at ten?|No, I've got football. Could we do Sunday at three?|Sure.", ['01-10 15:00']],
  ['Tomorrow at ten, sorry, make that eleven.|Okay.', ['01-08 11:00']],
  ["I'll see you at quarter to one on the fifteenth of January.", ['01-15 12:45']],
  [
    'Tuesday evening at eight then.|And the other flat on Wednesday at 9 a.m.',
    ['01-12 20:00', '01-13 09:00'],
  ],
  ["Can you do Saturday at ten?|Ah, I can't make that.", []],
  ['We were there last Saturday at 10:30.', []],
  ["I'm at the dentist on Monday at nine.", []],
  ['See you Saturday. How many bedrooms was it?|Three.', []],
  ['It goes on the market on Monday at 450.', []],
  ['It sold on Monday at about 5 percent over.', []],
])('finds the appointments of "%s"', async (turns, expectedTimes) => {
  const { appointments } = await readConversation(turns);
  expect(appointments.map(({ date, time }) => `${date.slice(5)} ${time}`)).toEqual(expectedTimes);
});

test.each([
  ['Oh, we really love the kitchen, but the, um, second bedroom is too small.', ['liked', 'objected']],
  ["The garden's lovely, isn't it?", ['liked']],
  ["I'm not keen on the road, to be honest.", ['objected']],
  ["It's a bit dark in here.", ['objected']],
  ["We don't like the bathroom.", ['objected']],
  ["I'm not worried about the stairs.", []],
  ["We'd like the keys by June.", []],
  ["It's not too bad.", []],
  ['Our current flat is too small.', []],
  ['Is the street noisy?', []],
  ["Great, that's a good idea.", []],
])('finds the opinions of "%s", and none of the agent', async (reply, expectedSentiments) => {
  const { opinions, clientSpeakers } = await readConversation(
    `Thanks for coming. The view is lovely. Let me show you round.|${reply}`,
  );
  expect(opinions.map(({ sentiment }) => sentiment)).toEqual(expectedSentiments);
  expect(clientSpeakers).toEqual(['Speaker 2']);
});
