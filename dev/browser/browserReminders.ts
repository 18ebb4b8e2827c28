import type { Reminder, Reminders, ReminderTarget, SystemPermission } from '../../src/types';

/** A longer `setTimeout` delay overflows and fires immediately. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

function toPermission(permission: NotificationPermission): SystemPermission {
  return permission === 'default' ? 'undetermined' : permission;
}

/** Browsers cannot schedule notifications, so these fire only while the page is open. */
export function createBrowserReminders(): Reminders {
  const listeners = new Set<(target: ReminderTarget) => void>();
  let timers: ReturnType<typeof setTimeout>[] = [];

  function showNotification({ id, target, title, body }: Omit<Reminder, 'triggerAt'>) {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      notification.close();
      for (const listener of listeners) listener(target);
    };
  }

  return {
    getPermission: async () => toPermission(Notification.permission),
    requestPermission: async () => toPermission(await Notification.requestPermission()),
    async replaceAll(reminders) {
      for (const timer of timers) clearTimeout(timer);
      timers = reminders
        .filter(({ triggerAt }) => triggerAt - Date.now() <= MAX_TIMER_DELAY_MS)
        .map((reminder) => setTimeout(() => showNotification(reminder), reminder.triggerAt - Date.now()));
    },
    showNow: async (notification) => showNotification(notification),
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
