/**
 * Lets input and rendering run between the slices of a long computation. Android stops timers in the
 * background but still runs idle callbacks; the timer covers a thread that is never idle.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, 0);
    if (typeof requestIdleCallback !== 'function') return;
    requestIdleCallback(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
