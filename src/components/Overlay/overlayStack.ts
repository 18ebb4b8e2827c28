import { useId, useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';

/** Identifiers of the open overlays, topmost last. */
const overlayStack = createStore<{ ids: string[] }>(() => ({ ids: [] }));

export function useHasOverlay(): boolean {
  return useStore(overlayStack, ({ ids }) => ids.length > 0);
}

/** Registers an overlay while `isOpen` is true and returns whether it is the topmost one. */
export function useIsTopmostOverlay(isOpen: boolean): boolean {
  const overlayId = useId();

  useLayoutEffect(() => {
    if (!isOpen) return;
    overlayStack.setState(({ ids }) => ({ ids: [...ids, overlayId] }));
    return () => overlayStack.setState(({ ids }) => ({ ids: ids.filter((id) => id !== overlayId) }));
  }, [isOpen, overlayId]);

  return useStore(overlayStack, ({ ids }) => ids.at(-1) === overlayId);
}
