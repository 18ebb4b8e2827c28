import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { MINUTE_MS } from './time';

/** `1 minute`, `3 hours` or `12 days`, rounded up. */
export function formatDelay(delayMs: number): string {
  return formatDistanceStrict(0, Math.max(MINUTE_MS, delayMs), { roundingMethod: 'ceil' });
}
