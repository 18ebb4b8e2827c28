import { startTransition, useEffect, useState } from 'react';

/** True until the component has been painted. The render that follows is interruptible. */
export function useIsFirstFrame(): boolean {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsFirstFrame(false)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isFirstFrame;
}

/** `items`, of which the first frame gets only `initialCount`: enough to fill a screen. */
export function useProgressiveItems<Item>(items: readonly Item[], initialCount: number): readonly Item[] {
  return useIsFirstFrame() && items.length > initialCount ? items.slice(0, initialCount) : items;
}
