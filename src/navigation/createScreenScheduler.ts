/** Long enough for the visible screen to show the change first. */
export const HIDDEN_SCREEN_DELAY_MS = 500;

/** Calls the listeners of a focused screen at once, and those of a hidden screen later, in one batch. */
export function createScreenScheduler() {
  const pendingListeners = new Set<() => void>();
  let isFocused = true;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function flushListeners() {
    clearTimeout(timeout);
    timeout = undefined;
    const listeners = [...pendingListeners];
    pendingListeners.clear();
    for (const listener of listeners) listener();
  }

  return {
    scheduleNotification(listener: () => void) {
      if (isFocused) return listener();
      pendingListeners.add(listener);
      timeout ??= setTimeout(flushListeners, HIDDEN_SCREEN_DELAY_MS);
    },
    setIsFocused(value: boolean) {
      isFocused = value;
      if (isFocused) flushListeners();
    },
  };
}
