import { SECOND_MS } from '@cuemark/domain';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, startTransition, useEffect, useState } from 'react';

/** Leaves time for `warmCaches`, which prepares the tabs' lists. */
const PRELOAD_DELAY_MS = 4 * SECOND_MS;
const PRELOAD_INTERVAL_MS = 400;

/** Mounts `children` at the first focus, or earlier at low priority, one tab after another. */
export function PreloadedTab({ tabIndex, children }: PropsWithChildren<{ tabIndex: number }>) {
  const [isMounted, setIsMounted] = useState(false);
  if (useIsFocused() && !isMounted) setIsMounted(true);

  useEffect(() => {
    const timeout = setTimeout(
      () => startTransition(() => setIsMounted(true)),
      PRELOAD_DELAY_MS + tabIndex * PRELOAD_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [tabIndex]);

  return isMounted ? children : null;
}
