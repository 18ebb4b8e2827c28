import { appendTags, CERTAIN_SEPARATOR } from '../../../src/components/TagField/appendTags';

test.each([
  ['Up to $300,000', ['Up to $300,000']],
  ['$1,250,000, ₹3,00,000,Other', ['$1,250,000', '₹3,00,000', 'Other']],
  ['1,2,3', ['1', '2', '3']],
  ['10115,10117', ['10115', '10117']],
])('splits %s', (text, expectedTags) => {
  expect(appendTags([], text)).toEqual(expectedTags);
});

test('typing a grouped number commits no tag', () => {
  expect(['$300,', '$300,0', '$300,000', 'Yes,', '2, '].map((text) => CERTAIN_SEPARATOR.test(text))).toEqual([
    false,
    false,
    false,
    true,
    true,
  ]);
});
