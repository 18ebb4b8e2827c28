import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../types';

/** Decides when the subscribers below its provider are notified of a change. */
export const NotificationSchedulerContext = createContext((listener: () => void) => listener());

export function useSubscription<Snapshot>(
  source: { subscribe(listener: () => void): Unsubscribe },
  getSnapshot: () => Snapshot,
): Snapshot {
  const scheduleNotification = useContext(NotificationSchedulerContext);
  const subscribe = useCallback(
    (listener: () => void) => source.subscribe(() => scheduleNotification(listener)),
    [source, scheduleNotification],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}
