import { buildSegments } from '../../../functions/src/engines/transcription/spans/buildSegments';

function listSentences(text) {
  const words = text
    .split(' ')
    .map((word, index) => ({ text: word, startMs: 400 * index, endMs: 400 * index + 350 }));
  return buildSegments([{ words, confidence: 0 }], [0], 60_000).map((segment) => segment.text);
}

it.each([
  [
    'I will send the offer to Nora. Webb at example.com today.',
    'I will send the offer to nora.webb@example.com today.',
  ],
  ['My email is John Dot Smith at mail dot com.', 'My email is john.smith@mail.com.'],
  ['It is Peter underscore Brown at example.org.', 'It is peter_brown@example.org.'],
  [
    'Write to Mary. Jane. Watson@north-wind.co.uk, please.',
    'Write to mary.jane.watson@north-wind.co.uk, please.',
  ],
  ['So, um, Sarah, dot, Jones, at, Example, dot, com?', 'So, um, sarah.jones@example.com?'],
  ['You can reach me at tom.baker7 at example. Com.', 'You can reach me at tom.baker7@example.com.'],
  ['Send it to sales at fern dash way dot net.', 'Send it to sales@fern-way.net.'],
])('joins the address in "%s"', (text, expectedText) => {
  expect(listSentences(text)).toEqual([expectedText]);
});

it.each([
  [['I sent it to Nora.', 'Look at example.com first.']],
  [['I spoke to Nora.', 'Tom at example.com agrees.']],
  [['Thank you.', 'sales@example.com is the address.']],
  [['Write to sales@example.com.', 'Come back later.']],
  [['It is available at example dot com.']],
  [['We meet at 3 p.m. at example.com.']],
  [['Send it to Nora at 3.30 tomorrow.']],
])('leaves %j unchanged', (sentences) => {
  expect(listSentences(sentences.join(' '))).toEqual(sentences);
});
