import { useObservable } from './useObservable';
import { useServices } from './useServices';

export function useIsOnline(): boolean {
  return useObservable(useServices().dependencies.network, (state) => state.isOnline);
}
