import { createRiskContext, getFollowUpTimestamp, toCalendarDate } from '@cuemark/domain';
import { lightFormat } from 'date-fns/lightFormat';

const NOW = Date.UTC(2027, 0, 7, 20);
const { DateTimeFormat } = Intl;

// Hermes throws for a name that the phone's time zone database does not list.
beforeAll(() => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locales, options) => {
    if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Invalid timeZone');
    return new DateTimeFormat(locales, options);
  });
});

test('a time zone that the runtime knows under another name keeps its offset', () => {
  expect(toCalendarDate(NOW, 'Asia/Kolkata')).toBe('2027-01-08');
  expect(getFollowUpTimestamp('2027-01-05', 'Asia/Kolkata', NOW)).toBe(Date.UTC(2027, 0, 5, 6, 30));
});

test("an unknown time zone falls back to the device's", () => {
  const timeZone = 'Europe/Newtown';
  expect(createRiskContext({ timeZone, poolReleaseDays: 30 }, NOW).today).toBe(
    lightFormat(NOW, 'yyyy-MM-dd'),
  );
  expect(getFollowUpTimestamp('2027-01-05', timeZone, NOW)).toBe(new Date(2027, 0, 5, 12).getTime());
});
