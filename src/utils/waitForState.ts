import type { Observable } from '../types';

export function waitForState<State>(
  store: Observable<State>,
  isExpected: (state: State) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (!isExpected(store.getState())) return;
      unsubscribe();
      resolve();
    }
    checkState();
  });
}
