import pluralize from 'pluralize';

/** `1 minute` or `2,400 minutes`. */
export function formatMinutes(minutes: number): string {
  return `${minutes.toLocaleString('en')} ${pluralize('minute', minutes)}`;
}
