import { convertSpokenNumbers, findAmounts, parseMoneyRange } from '@cuemark/domain';

test.each([
  ['Four hundred thousand', '400000'],
  ['$400,000', '$400000'],
  ['400 thousand', '400000'],
  ['400k', '400000'],
  ['400, 000', '400000'],
  ['1 250 000', '1250000'],
  ['three hundred and seventy-five thousand five hundred', '375500'],
  ['one point two five million', '1250000'],
  ['1.1m', '1100000'],
  ['a million and a half', '1500000'],
  ['two and a half grand', '2500'],
  ['half a million', '500000'],
  ['three quarters of a million', '750000'],
  ['twelve hundred', '1200'],
  ['four fifty thousand', '450000'],
  ['three hundred and four hundred thousand', '300 and 400000'],
  ['two hundred and three fifty', '200 and 350'],
  ['fifty thousand and sixty thousand', '50000 and 60000'],
  ['a three-bedroom flat', 'a 3-bedroom flat'],
  ['预算四十五万，最多350万', '预算450000，最多3500000'],
  ['3億5000万円、一万五', '350000000円、15000'],
])('converts "%s" to "%s"', (text, expectedText) => {
  expect(convertSpokenNumbers(text)).toBe(expectedText);
});

test.each([
  'someone often',
  'which one',
  'the twenty-first',
  '202 555 0102',
  '9:30 on the 3rd',
  '1.250',
  '4 50',
  '一起',
])('leaves "%s" unchanged', (text) => expect(convertSpokenNumbers(text)).toBe(text));

test.each([
  ['under 400k', 'under', null, '400000'],
  ['under four hundred thousand', 'under', null, '400000'],
  ['no more than about £1.2m', 'up_to', null, '1200000'],
  ['450 tops', 'up_to', null, '450'],
  ['three or more', 'at_least', null, '3'],
  ['around half a million dollars', 'around', null, '500000'],
  ['three to four hundred thousand', 'between', '300000', '400000'],
  ['between three fifty and four hundred thousand', 'between', '350000', '400000'],
  ['twelve or fifteen hundred', 'between', '1200', '1500'],
  ['from $800 to $1.2 million', 'between', '800000', '1200000'],
  ['3-400k', 'between', '300000', '400000'],
  ['500-1,500', 'between', '500', '1500'],
  ['300到400万元', 'between', '3000000', '4000000'],
  ['5000万円以内', 'up_to', null, '50000000'],
])('parses the amount "%s"', (text, relation, lowerValue, value) => {
  expect(findAmounts(`Say ${text}.`)).toMatchObject([{ text, relation, lowerValue, value }]);
});

test('a descending pair is not a range', () => {
  expect(findAmounts('down from 400,000 to 350,000').map(({ value }) => value)).toEqual(['400000', '350000']);
});

test.each([
  ['350000', { value: { minimum: null, maximum: '350000' } }],
  ['350k+', { value: { minimum: '350000', maximum: null } }],
  ['Up to USD 400 000', { value: { minimum: null, maximum: '400000' } }],
  ['$300 – $400,000', { value: { minimum: '300000', maximum: '400000' } }],
  ['800-1.2m', { value: { minimum: '800000', maximum: '1200000' } }],
  ['1000-2000', { value: { minimum: '1000', maximum: '2000' } }],
  ['300.000 - 400.000', { kind: 'ambiguous' }],
  ['€300-400k', { message: 'This amount is in €, but the workspace uses USD.' }],
  ['300k or a swap', { kind: 'invalid' }],
])('parses the typed range "%s"', (text, expectedResult) => {
  expect(parseMoneyRange(text, 'USD')).toMatchObject(expectedResult);
});
