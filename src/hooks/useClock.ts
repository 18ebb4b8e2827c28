import { MINUTE_MS } from '@cuemark/domain';
import { useEffect, useState } from 'react';
import type { Clock } from '../types';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

const readClock = (clock: Clock) => ({ now: clock.now(), timeZone: clock.getTimeZone() });

/** The device's time for a render. It is refreshed, because a screen can stay mounted overnight. */
export function useClock(): { now: number; timeZone: string } {
  const { clock, lifecycle } = useServices().dependencies;
  const [snapshot, setSnapshot] = useState(() => readClock(clock));
  useEffect(() => {
    const refreshSnapshot = () => setSnapshot(readClock(clock));
    const timer = setInterval(refreshSnapshot, REFRESH_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(refreshSnapshot);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle]);
  return snapshot;
}
