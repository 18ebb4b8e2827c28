import { SECOND_MS } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import type { PauseNotification } from '../types';
import { runInBackground } from '../utils/logError';
import type { RecorderStatus } from './recorderState';

const WATCHDOG_TIMEOUT_MS = 30 * SECOND_MS;
const WATCHDOG_RESET_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Tells the user when capture stops in the background, where it cannot be restarted. The system can suspend the
 * app before its next poll, so the notification is also scheduled ahead and postponed while capture runs.
 */
export class PauseNotifier {
  private readonly mutex = new Mutex();
  private request: { delayMs: number; requestedAt: number } | null = null;

  constructor(private readonly notification: PauseNotification) {}

  requestPermission(): void {
    runInBackground('Requesting the notification permission', this.notification.requestPermission());
  }

  updateStatus(status: RecorderStatus, isForeground: boolean, now: number): void {
    const previous = this.request;
    if (isForeground || (status !== 'recording' && status !== 'interrupted')) {
      this.request = null;
      if (previous) this.enqueueCall(() => this.notification.cancelDelivery());
      return;
    }
    const delayMs = status === 'recording' ? WATCHDOG_TIMEOUT_MS : 0;
    if (previous?.delayMs === delayMs) {
      if (delayMs === 0 || Math.abs(now - previous.requestedAt) < WATCHDOG_RESET_INTERVAL_MS) return;
    }
    this.request = { delayMs, requestedAt: now };
    this.enqueueCall(async () => {
      const isDelivered = previous !== null && now - previous.requestedAt >= previous.delayMs;
      if (isDelivered) await this.notification.cancelDelivery();
      await this.notification.scheduleDelivery(delayMs);
    });
  }

  private enqueueCall(callNotification: () => Promise<void>): void {
    runInBackground('Updating the pause notification', this.mutex.runExclusive(callNotification));
  }
}
