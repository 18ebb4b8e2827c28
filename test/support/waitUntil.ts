import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

export async function waitUntil(condition: () => unknown, timeoutMs = 40_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline)
      throw new Error(`condition ${condition} is still false after timeoutMs ${timeoutMs}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
