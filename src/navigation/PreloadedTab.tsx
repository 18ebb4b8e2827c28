import { SECOND_MS } from '@cuemark/domain';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, startTransition, useEffect, useState } from 'react';
import { useObservable } from '../hooks/useObservable';
import { useServices } from '../hooks/useServices';

/** Leaves the first moments after a launch to the visible tab. */
const PRELOAD_DELAY_MS = 3 * SECOND_MS;
const PRELOAD_INTERVAL_MS = 400;

/** Mounts `children` at the first focus, or once the lists are prepared, at low priority and one tab at a time. */
export function PreloadedTab({ tabIndex, children }: PropsWithChildren<{ tabIndex: number }>) {
  const [isMounted, setIsMounted] = useState(false);
  const areListsReady = useObservable(useServices().cacheStatus, (status) => status.areListsReady);
  if (useIsFocused() && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!areListsReady) return;
    const timeout = setTimeout(
      () => startTransition(() => setIsMounted(true)),
      PRELOAD_DELAY_MS + tabIndex * PRELOAD_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [areListsReady, tabIndex]);

  return isMounted ? children : null;
}
