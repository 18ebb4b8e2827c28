import type { Preferences } from '../types';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useObservable(useServices().preferences, (preferences) => preferences[key]);
}
