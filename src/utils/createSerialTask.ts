import { logError } from './logError';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

interface SerialTask {
  /** Runs the task soon. Requests made during a run coalesce into one more run. */
  schedule(): void;
  /** Cancels later runs. */
  stop(): void;
}

/** Background work that never overlaps itself and retries a failure with exponential backoff. */
export function createSerialTask(name: string, runTask: () => Promise<void>): SerialTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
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

  return {
    schedule() {
      if (!isRunning && !isRequested) startTimer(0);
      isRequested = true;
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
