import type { AppLifecycle } from '../types';
import { deferCall } from './deferCall';
import { logError } from './logError';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

interface SerialTask {
  /** Runs the task soon. Requests made during a run coalesce into one more run. */
  schedule(): void;
  /**
   * Like `schedule`, but after the frames that a launch or a change renders. There is no delay while `lifecycle`
   * is in the background, where the system suspends timers.
   */
  scheduleDeferred(lifecycle?: AppLifecycle): void;
  /** Cancels later runs. */
  stop(): void;
}

/**
 * Background work that never overlaps itself and retries a failure with exponential backoff. `deferralMs` replaces
 * the default delay of `scheduleDeferred`.
 */
export function createSerialTask(
  name: string,
  runTask: () => Promise<void>,
  deferralMs?: number,
): SerialTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let cancelDeferral: (() => void) | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;

  function startTimer(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void executeTask(), delayMs);
  }

  async function executeTask(): Promise<void> {
    isRunning = true;
    isRequested = false;
    try {
      await runTask();
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } catch (error) {
      if (!isStopped) logError(name, error);
      startTimer(retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    isRunning = false;
    if (isRequested) startTimer(0);
  }

  function schedule(): void {
    cancelDeferral?.();
    cancelDeferral = undefined;
    if (!isRunning && !isRequested) startTimer(0);
    isRequested = true;
  }

  return {
    schedule,
    scheduleDeferred(lifecycle) {
      if (lifecycle?.getState().isForeground === false) schedule();
      else if (!isRequested && !isStopped) cancelDeferral ??= deferCall(schedule, deferralMs);
    },
    stop() {
      isStopped = true;
      cancelDeferral?.();
      clearTimeout(timer);
    },
  };
}
