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
  ['Right, so shall we say Saturday, ten thirty-ish?|Yeah go on then.', ['01-09 10:30']],
  ["I've got a slot on Tuesday at two if that's any good.|Yeah, no, that's fine.", ['01-12 14:00']],
  ["okay so saturday at 10:30 i'll meet you outside", ['01-09 10:30']],
  ["Why don't we meet tomorrow at 4 with Sarah?|Sure.", ['01-08 16:00']],
  ['Could you come by the office Monday at twenty past three?|Yep.', ['01-11 15:20']],
  ["What are you doing Monday?|I finish work at five.|Six o'clock then?|Six is good.", ['01-11 18:00']],
  ["The open house is Sunday from ten to four.|We'll be there.", ['01-10 10:00']],
  ["I can do Saturday at ten or Sunday at two.|Saturday's better for us.", ['01-09 10:00']],
  ['I can do Saturday at ten or Sunday at two.|Two, please.', ['01-10 14:00']],
  ["What's your Wednesday like?|Wednesday's clear.|Eleven?|Eleven, yeah.", ['01-13 11:00']],
  ["I'll get that set up for Tuesday at 1 PM.|Appreciate it.", ['01-12 13:00']],
  ["We can't do the morning but Saturday at three would be great.", ['01-09 15:00']],
  ['Monday at ten?|Could we do Tuesday instead?|Sure.', ['01-12 10:00']],
  ["Saturday at ten then.|Great.|Oh hang on, no, sorry, I can't do Saturday.", []],
  ["Can you do Saturday at 10?|Oh, we're away this weekend.", []],
  ['My son has football on Saturday at ten.', []],
  ["Monday's good. The rent is about twelve fifty.|Okay.", []],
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
  ['Lovely big windows.', ['liked']],
  ['I, I really, really like the, the layout.', ['liked']],
  ["It's not, I mean the hall's, like, really nice.", ['liked']],
  ["I like the kitchen and the bathroom's too small.", ['liked', 'objected']],
  ["If I'm honest, it's a bit on the small side.", ['objected']],
  ["There's no parking, which is a problem for us.", ['objected']],
  ["There's not much storage, is there?", ['objected']],
  ["That's more than we wanted to spend.", ['objected']],
  ["I don't hate it. It's not a deal breaker.", []],
  ["We don't want anything too big. We want a garden too actually.", []],
  ['Sorry to bother you. The traffic was terrible getting here.', []],
  ['Lovely, thanks. Nice to meet you.', []],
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
