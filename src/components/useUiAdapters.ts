import { createContext, useContext } from 'react';
import type { UiAdapters } from '../types';

export const UiAdaptersContext = createContext<UiAdapters | null>(null);

export function useUiAdapters(): UiAdapters {
  const uiAdapters = useContext(UiAdaptersContext);
  if (!uiAdapters) throw new Error('useUiAdapters requires an OverlayProvider ancestor');
  return uiAdapters;
}
