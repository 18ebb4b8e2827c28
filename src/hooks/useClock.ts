import { MINUTE_MS } from '@cuemark/domain';
import { useEffect, useState } from 'react';
import type { Clock } from '../types';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

const readClock = (clock: Clock) => ({ now: clock.now(), timeZone: clock.getTimeZone() });

/** The device's time for a render. It is refreshed, because a screen can stay mounted overnight. */
export function useClock(): { now: number; timeZone: string } {
  const { clock, lifecycle } = useServices().dependencies;
  const [reading, setReading] = useState(() => readClock(clock));
  useEffect(() => {
    const refreshReading = () => setReading(readClock(clock));
    const timer = setInterval(refreshReading, REFRESH_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(refreshReading);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle]);
  return reading;
}
