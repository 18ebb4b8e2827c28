import { findMentionedIds, insertMention, suggestMentions } from '../../../src/organizations/comments';

const MEMBERS = ['Ann', 'Ann Lee', 'Søren (Sales)'].map((name) => ({
  userId: name,
  displayName: name,
  email: '',
}));

test.each([
  ['@Ann Lee, please call', ['Ann Lee']],
  ['Ask @ann and (@Søren (Sales))', ['Ann', 'Søren (Sales)']],
  ['Over to @soren (sales)', ['Søren (Sales)']],
  ['@Annabel wrote to me@Ann.example', []],
])('finds the mentions in %j', (text, expectedIds) => {
  expect(findMentionedIds(text, MEMBERS)).toEqual(expectedIds);
});

test.each([
  ['', '@Søren (Sales) '],
  ['Ask @sor', 'Ask @Søren (Sales) '],
  ['@Ann please tell', '@Ann please tell @Søren (Sales) '],
])('inserts a mention into %j', (text, expectedText) => {
  expect(insertMention(text, MEMBERS[2])).toBe(expectedText);
});

test('suggests the members who match an unfinished mention and are not mentioned yet', () => {
  expect(suggestMentions('@Ann Lee and @a', MEMBERS)).toContain(MEMBERS[0]);
  expect(suggestMentions('@Ann Lee and @so', MEMBERS)).toEqual([MEMBERS[2]]);
  expect(suggestMentions('@Ann Lee please', MEMBERS)).toEqual([MEMBERS[0], MEMBERS[2]]);
});
