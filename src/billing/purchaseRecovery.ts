import type { AppLifecycle, Billing, NetworkMonitor, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';

/** Redeems renewals, approved pending payments, and purchases that a crash or a lost connection interrupted. */
export function startPurchaseRecovery(
  billing: Billing,
  { network, lifecycle }: { network: NetworkMonitor; lifecycle: AppLifecycle },
): Unsubscribe {
  const task = createSerialTask('Purchase recovery', async () => {
    if (network.getState().isOnline && lifecycle.getState().isForeground)
      await billing.redeemUnfinishedTransactions();
  });
  const unsubscribers = [
    billing.subscribeToTransactions(task.schedule),
    network.subscribe(task.schedule),
    lifecycle.subscribe(task.schedule),
    task.stop,
  ];
  task.schedule();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
