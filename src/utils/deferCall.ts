const DEFAULT_DELAY_MS = 200;
const IDLE_TIMEOUT_MS = 1000;

/** Calls `callback` after the frames that a launch or a change renders. The result cancels the call. */
export function deferCall(callback: () => void, delayMs = DEFAULT_DELAY_MS): () => void {
  let isCancelled = false;
  const runCallback = () => void (isCancelled || callback());
  const timer = setTimeout(() => {
    if (typeof requestIdleCallback === 'function')
      requestIdleCallback(runCallback, { timeout: IDLE_TIMEOUT_MS });
    else runCallback();
  }, delayMs);
  return () => {
    isCancelled = true;
    clearTimeout(timer);
  };
}
