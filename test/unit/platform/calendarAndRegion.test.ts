import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { expoCalendar } from '../../../src/platform/expoCalendar';
import { readRegion } from '../../../src/platform/readRegion';
import { formatDateTime, setRegionFormats } from '../../../src/utils/format';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = { title: 'Viewing', notes: '', location: '', startAt: 1000, endAt: 2000, isAllDay: false };

/** Like CalendarModule.swift, the form fails without the permission only before iOS 17. */
function simulateCalendar(platform: { OS: string; Version: string | number }, grantsPermission: boolean) {
  const state = { promptCount: 0, events: [] };
  Object.assign(Platform, platform);
  jest.mocked(requestCalendarPermissionsAsync).mockImplementation(async () => {
    state.promptCount++;
    return { granted: grantsPermission };
  });
  jest.mocked(createEventInCalendarAsync).mockImplementation(async (event) => {
    if (platform.Version === '16.4' && !(grantsPermission && state.promptCount > 0))
      throw new Error('CALENDAR permission is required');
    state.events.push(event);
  });
  return state;
}

test.each([
  ['android', 34, 0],
  ['ios', '17.2', 0],
  ['ios', '16.4', 1],
])('opens the event form on %s %s after %d prompts', async (OS, Version, promptCount) => {
  const state = simulateCalendar({ OS, Version }, true);
  await expoCalendar.addEvent(EVENT);
  expect(state).toMatchObject({
    promptCount,
    events: [{ title: 'Viewing', startDate: new Date(1000), allDay: false }],
  });
});

test('reports a denied calendar permission', async () => {
  simulateCalendar({ OS: 'ios', Version: '16.4' }, false);
  await expect(expoCalendar.addEvent(EVENT)).rejects.toMatchObject({ code: 'calendar_denied' });
});

test.each([
  ['US', false, 'Jan 9, 2027, 2:30 PM'],
  ['DE', true, '9 Jan 2027, 14:30'],
])('formats dates for an English phone in %s', (regionCode, uses24hourClock, expectedText) => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'en', regionCode }]);
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }]);
  setRegionFormats(readRegion());
  expect(formatDateTime(new Date(2027, 0, 9, 14, 30).getTime(), 0)).toBe(expectedText);
});
