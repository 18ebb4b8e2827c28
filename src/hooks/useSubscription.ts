import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../types';
import { UpdateQueue } from '../utils/UpdateQueue';

/** The queue of the enclosing screen. The default one never defers. */
export const UpdateQueueContext = createContext(new UpdateQueue(0));

/** Like `useSyncExternalStore`, but a hidden screen renders a change later than the visible one. */
export function useSubscription<Snapshot>(
  source: { subscribe(listener: () => void): Unsubscribe },
  getSnapshot: () => Snapshot,
): Snapshot {
  const queue = useContext(UpdateQueueContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribe = source.subscribe(() => queue.notifyListener(listener));
      return () => {
        unsubscribe();
        queue.removeListener(listener);
      };
    },
    [source, queue],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}
