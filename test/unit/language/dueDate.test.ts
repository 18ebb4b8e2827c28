import { resolveDueDate } from '@cuemark/domain/src/language/dueDate';

const tuesday = { recordedAt: Date.UTC(2026, 2, 3, 9), timeZone: 'Europe/Berlin' };

it.each([
  ['send it today', '2026-03-03'],
  ['send it this afternoon', '2026-03-03'],
  ['send it by 5 pm', '2026-03-03'],
  ['send it by Friday', '2026-03-06'],
  ['send it on Monday', '2026-03-09'],
  ['send it in two weeks', '2026-03-17'],
  ['send it by the end of the week', '2026-03-06'],
  ['send it by the end of next week', '2026-03-13'],
  ['send it by the end of April', '2026-04-30'],
  ['send it by the 2nd', '2026-04-02'],
  ['send it by the twenty first', '2026-03-21'],
  ['send it a week on Friday', '2026-03-13'],
  ['send it in a fortnight', '2026-03-17'],
  ['put it on the list', null],
  ['send it by the fifteenth of January', '2027-01-15'],
  ["send Monday's notes by Thursday", '2026-03-05'],
  ['send the notes from Monday', null],
  ['send the March figures', null],
  ["send yesterday's figures", null],
  ['rent a van for two days', null],
  ['file the minutes from this meeting', null],
  ['order sun cream', null],
])('resolves "%s" to %s', (text, expectedDate) => {
  expect(resolveDueDate(text, tuesday)).toBe(expectedDate);
});

it.each([
  ['Pacific/Auckland', '2026-03-05'],
  ['America/Los_Angeles', '2026-03-04'],
])('counts from the calendar date in %s', (timeZone, expectedDate) => {
  expect(resolveDueDate('tomorrow', { recordedAt: Date.UTC(2026, 2, 3, 23), timeZone })).toBe(expectedDate);
});
