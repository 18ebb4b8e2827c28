import { getCalendars, getLocales } from 'expo-localization';
import type { Region } from '../types';

/** 22 November, whose day and month cannot be confused. */
const SAMPLE_DATE = new Date(2000, 10, 22);

export function readRegion(): Region {
  const [{ languageCode, regionCode, currencyCode }] = getLocales();
  // The language tag's own region can differ from the one in the phone's settings.
  const locale = [languageCode ?? 'en', regionCode].filter(Boolean).join('-');
  const sampleText = new Intl.DateTimeFormat(locale, { month: 'numeric', day: 'numeric' }).format(
    SAMPLE_DATE,
  );
  return {
    currency: currencyCode,
    isMonthFirst: /11.*22/.test(sampleText),
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}
