import { useCallback, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../types';

export function useSubscription<Snapshot>(
  source: { subscribe(listener: () => void): Unsubscribe },
  getSnapshot: () => Snapshot,
): Snapshot {
  const subscribe = useCallback((listener: () => void) => source.subscribe(listener), [source]);
  return useSyncExternalStore(subscribe, getSnapshot);
}
