import { createAnalyzer } from '../../../functions/src/engines/analysis';
import { createInput, SEGMENT_MS } from '../../support/transcripts';

test('the mind map names the subject of each decision, although it was said only once', async () => {
  const input = createInput(
    'meeting',
    `
    Ana: Right, so, um, the office. We've got a few bits to sort out before the move.
    Ben: Yeah so the office is, like, really noisy and people keep complaining about the office.
    Ana: Okay. So we decided to buy a dishwasher.
    Ben: Yep, fine by me.
    Ana: And, uh, we agreed to cancel the newsletter.`,
  );
  const { outputs } = await createAnalyzer({ languageModel: null }).analyzeTranscript(input);
  expect(outputs.mindmap.content.root.children).toMatchObject([
    { text: 'Office' },
    { text: 'Dishwasher', startMs: 2 * SEGMENT_MS },
    { text: 'Newsletter', startMs: 4 * SEGMENT_MS },
  ]);
});

test.each([
  ['So, um, we agreed to scrap the raffle.', 'Raffle'],
  ['We decided to bin our brochure.', 'Brochure'],
  ['We decided to move to Leeds the year after.', 'Leeds'],
  ['We decided to switch to diesel this year.', 'Diesel'],
])('the keyword of "%s" is "%s"', async (decision, expectedKeyword) => {
  const input = createInput('meeting', `Ana: Right, okay.\nBen: ${decision}\nAna: Agreed.`);
  const { outputs } = await createAnalyzer({ languageModel: null }).analyzeTranscript(input);
  expect(outputs.mindmap.content.root.children).toMatchObject([{ text: expectedKeyword }]);
});
