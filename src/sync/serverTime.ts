import { clampValue, HOUR_MS } from '@cuemark/domain';
import type { LocalDatabase, LocalTableDefinition } from '../storage';
import type { Clock } from '../types';

/** The lifetime of an ID token, whose issue is what reports the server's time. */
const REPORT_INTERVAL_MS = HOUR_MS;

export const SERVER_TIME: LocalTableDefinition<{ id: 'latest'; reportedAt: number }> = { name: 'serverTime' };

export function saveServerTime(database: LocalDatabase, reportedAt: number): Promise<void> {
  return database.runTransaction((transaction) =>
    transaction.setLocal(SERVER_TIME, { id: 'latest', reportedAt }),
  );
}

/**
 * The time to compare with the server's deadlines: the device's, within the hour after the server's latest
 * report. A wrong clock therefore expires nothing, and neither does time spent offline.
 */
export function getServerTime(database: LocalDatabase, clock: Pick<Clock, 'now'>): number {
  const report = database.getLocalTable(SERVER_TIME).get('latest');
  return report
    ? clampValue(clock.now(), report.reportedAt, report.reportedAt + REPORT_INTERVAL_MS)
    : clock.now();
}
