import type { Observable } from '../types';
import { useSubscription } from './useSubscription';

/** `select` must return a primitive or a value that keeps its identity while the state does. */
export function useObservable<State, Selection>(
  observable: Observable<State>,
  selectValue: (state: State) => Selection,
): Selection {
  return useSubscription(observable, () => selectValue(observable.getState()));
}
