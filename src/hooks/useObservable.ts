import { useCallback, useSyncExternalStore } from 'react';
import type { Observable } from '../types';

/** `select` must return a primitive or a value that keeps its identity while the state does. */
export function useObservable<State, Selection>(
  observable: Observable<State>,
  select: (state: State) => Selection,
): Selection {
  const subscribe = useCallback((listener: () => void) => observable.subscribe(listener), [observable]);
  return useSyncExternalStore(subscribe, () => select(observable.getState()));
}
