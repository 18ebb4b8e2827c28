/** Records a failure of background work, which has no screen to report to. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}

export function runInBackground(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logError(operation, error));
}
