import { diagnosticLog } from './diagnosticLog';

/** Records a failure of background work, which has no screen to report to. `operation` must hold no user content. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
  diagnosticLog.addEntry(operation, error);
}

export function runInBackground(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logError(operation, error));
}
