import { getServerTime, SERVER_TIME } from '../sync';
import { useLocalRows } from './useRecords';
import { useServices } from './useServices';

/** `getServerTime`, with a render after each report of the server. */
export function useServerTime(): number {
  // Each render reads the clock, so that a purchase never starts in the future.
  'use no memo';
  const { database, dependencies } = useServices();
  useLocalRows(SERVER_TIME);
  return getServerTime(database, dependencies.clock);
}
