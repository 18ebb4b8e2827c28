import type { PropsWithChildren } from 'react';
import { useIsFirstFrame } from '../../hooks/useFirstFrame';

/** Mounts `children` after the first frame. It belongs at the end of a scroll view, where it moves nothing. */
export function Deferred({ children }: PropsWithChildren) {
  return useIsFirstFrame() ? null : children;
}
