import { createContext, useContext, useId, useLayoutEffect, type Dispatch, type SetStateAction } from 'react';

/** Identifiers of the open overlays, topmost last, with their state setter. */
export const OverlayStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>] | null>(null);

/** Registers an overlay while `isOpen` is true and returns whether it is the topmost one. */
export function useIsTopmostOverlay(isOpen: boolean): boolean {
  const stack = useContext(OverlayStackContext);
  if (!stack) throw new Error('Overlay requires an OverlayProvider ancestor');
  const [overlayIds, setOverlayIds] = stack;
  const overlayId = useId();

  useLayoutEffect(() => {
    if (!isOpen) return;
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [isOpen, overlayId, setOverlayIds]);

  return overlayIds.at(-1) === overlayId;
}
