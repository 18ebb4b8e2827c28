import type { Calendar } from '../../src/types';
import { formatDate, formatDateTime } from '../../src/utils/format';

/** A browser has no calendar form, so the event is shown instead. */
export const browserCalendar: Calendar = {
  async addEvent({ title, startAt, isAllDay, location, notes }) {
    const startText = isAllDay ? formatDate(startAt) : formatDateTime(startAt);
    window.alert(
      ['On a phone, the calendar opens with:', title, startText, location, notes].filter(Boolean).join('\n'),
    );
  },
};
