import { mentionsPhrase } from '@cuemark/domain';

test.each([
  ['Large gardens near the school', 'garden', true],
  ['No stairs, small garden', 'garden', true],
  ['Garden not overlooked', 'garden', true],
  ['No chain and a large garden', 'garden', true],
  ['Double garage', 'parking', true],
  ['Has a garden but no parking', 'no parking', true],
  ['Has a garden but no parking', 'parking', false],
  ['No garden, garage or parking', 'garage', false],
  ['Pets are not allowed.', 'pets allowed', false],
  ['Parking: no', 'parking', false],
  ["Doesn't want a pool", 'pool', false],
  ['Leather-free', 'leather', false],
  ['Large kitchen. Small garden.', 'large garden', false],
  ['Street parking', 'garage', false],
])('"%s" mentions "%s": %s', (text, phrase, expected) => {
  expect(mentionsPhrase(text, phrase)).toBe(expected);
});
