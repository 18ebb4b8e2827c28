import type { SystemPermission, Unsubscribe } from './system';

/** The record that a tap opens. */
export type ReminderTarget = { clientId: string } | { noteId: string } | { taskId: string };

export interface Reminder {
  /** Changes whenever another property does. */
  id: string;
  target: ReminderTarget;
  title: string;
  body: string;
  triggerAt: number;
}

/** Local notifications. They involve no server. */
export interface Reminders {
  getPermission(): Promise<SystemPermission>;
  requestPermission(): Promise<SystemPermission>;
  /** Afterwards exactly `reminders` are pending. */
  replaceAll(reminders: readonly Reminder[]): Promise<void>;
  showNow(notification: Omit<Reminder, 'triggerAt'>): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps(listener: (target: ReminderTarget) => void): Unsubscribe;
}
