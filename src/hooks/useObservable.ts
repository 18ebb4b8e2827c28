import type { Observable } from '../types';
import { useSubscription } from './useSubscription';

/** `select` must return a primitive or a value that keeps its identity while the state does. */
export function useObservable<State, Selection>(
  observable: Observable<State>,
  select: (state: State) => Selection,
): Selection {
  return useSubscription(observable, () => select(observable.getState()));
}
