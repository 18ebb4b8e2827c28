import type { RecorderState } from '../recording';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

export function useRecorderState<Selection>(selectValue: (state: RecorderState) => Selection): Selection {
  return useObservable(useServices().recorder.store, selectValue);
}
