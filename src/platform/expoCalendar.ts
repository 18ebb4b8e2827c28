import { defineErrors } from '@cuemark/domain';
// The current API opens this form only from a calendar object, which takes access to the user's calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { Calendar } from '../types';

/** From this version on, the event form needs no permission. */
const MIN_PERMISSIONLESS_IOS_VERSION = 17;

const createCalendarError = defineErrors({
  calendar_denied: 'Calendar access is off. Turn it on in Settings, then try again.',
});

export const expoCalendar: Calendar = {
  async addEvent({ startAt, endAt, isAllDay, ...texts }) {
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < MIN_PERMISSIONLESS_IOS_VERSION) {
      const { granted, status } = await requestCalendarPermissionsAsync();
      if (!granted) throw createCalendarError('calendar_denied', `Calendar permission status is ${status}`);
    }
    await createEventInCalendarAsync({
      ...texts,
      startDate: new Date(startAt),
      endDate: new Date(endAt),
      allDay: isAllDay,
    });
  },
};
