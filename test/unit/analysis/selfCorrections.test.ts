import { resolveSelfCorrections } from '../../../functions/src/engines/analysis/text/selfCorrections';

it.each([
  ['Send it by Friday, sorry, Monday.', 'Send it by Monday.'],
  ['It fell on the fourth of July, sorry, the fourteenth of July.', 'It fell on the fourteenth of July.'],
  ['It is eighteen pounds a head, sorry, twenty eight pounds a head.', 'It is twenty eight pounds a head.'],
  ['The limit is $400,000. Sorry, I mean $420,000.', 'The limit is $420,000.'],
  ['Meet on Monday at three, no wait, at four.', 'Meet on Monday at four.'],
])('applies the correction in: %s', (text, expectedText) => {
  expect(resolveSelfCorrections(text)).toBe(expectedText);
});

it.each([
  "I'll call on Friday. Sorry, Monday is a holiday.",
  'We start at nine. Sorry, one second.',
  'We sold 40. I mean, 10 of them came back.',
  'It is due on the fourth of July, sorry, the fifth.',
  'We can spend four hundred thousand, sorry, four twenty.',
])('leaves unchanged: %s', (text) => {
  expect(resolveSelfCorrections(text)).toBe(text);
});
