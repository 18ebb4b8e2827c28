import { createContext, type PropsWithChildren, useContext, useId, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { Tone } from '../../theme';

const PRIORITY_BY_TONE: Record<Tone, number> = { error: 2, warning: 1, accent: 0, success: 0, neutral: 0 };

/** The first entry is the banner that is shown. */
const createQueue = () =>
  createStore<{ entries: { id: string; priority: number }[] }>(() => ({ entries: [] }));
const NO_QUEUE = createQueue();
const QueueContext = createContext(NO_QUEUE);

/** Shows one of the inset banners in `children` at a time: the most urgent, and of those the newest. */
export function BannerQueue({ children }: PropsWithChildren) {
  const [queue] = useState(createQueue);
  return <QueueContext value={queue}>{children}</QueueContext>;
}

export function useIsFirstInQueue(tone: Tone, isInset: boolean): boolean {
  const queue = useContext(QueueContext);
  const id = useId();
  const isQueued = isInset && queue !== NO_QUEUE;
  const priority = PRIORITY_BY_TONE[tone];
  useLayoutEffect(() => {
    if (!isQueued) return;
    queue.setState(({ entries }) => ({
      entries: [{ id, priority }, ...entries].sort((left, right) => right.priority - left.priority),
    }));
    return () => queue.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) }));
  }, [queue, id, priority, isQueued]);
  return useStore(queue, ({ entries }) => !isQueued || entries[0]?.id === id);
}
