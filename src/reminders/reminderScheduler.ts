import { createStore } from 'zustand/vanilla';
import type { LocalDatabase } from '../storage';
import type { AppLifecycle, Clock, Observable, Reminders, SystemPermission } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import { planReminders } from './planReminders';

/** Coalesces bursts of writes, and keeps the table loads out of start-up. */
const REFRESH_DELAY_MS = 1400;

interface ReminderState {
  /** Null until it has been read. */
  permission: SystemPermission | null;
  plannedCount: number;
}

export interface ReminderScheduler {
  store: Observable<ReminderState>;
  requestPermission(): Promise<void>;
  stop(): void;
}

interface SchedulerDependencies {
  database: LocalDatabase;
  reminders: Reminders;
  lifecycle: AppLifecycle;
  clock: Clock;
}

/** Keeps the pending notifications equal to this account's agenda, which also removes a previous account's. */
export function startReminderScheduler({
  database,
  reminders,
  lifecycle,
  clock,
}: SchedulerDependencies): ReminderScheduler {
  const store = createStore<ReminderState>(() => ({ permission: null, plannedCount: 0 }));
  const clients = database.getTable('clients');
  const notes = database.getTable('notes');
  const todos = database.getTable('todos');
  const tasks = database.getTable('tasks');

  async function refreshReminders(): Promise<void> {
    const permission = await reminders.getPermission();
    await clients.preload();
    await todos.preload();
    const sources = {
      userId: database.ownerId,
      clients: clients.getAll(),
      notes: notes.getAll(),
      todos: todos.getAll(),
      tasks: tasks.getAll(),
    };
    const plannedReminders = planReminders(sources, clock.getTimeZone(), clock.now());
    await reminders.replaceAll(permission === 'granted' ? plannedReminders : []);
    store.setState({ permission, plannedCount: plannedReminders.length });
  }

  const refreshTask = createSerialTask('Scheduling reminders', refreshReminders, REFRESH_DELAY_MS);
  const scheduleRefresh = () => refreshTask.scheduleDeferred();
  const subscriptions = [
    ...[clients, notes, todos, tasks].map((table) => table.subscribe(scheduleRefresh)),
    // Without the delay, as the system is about to suspend an app that leaves the foreground.
    lifecycle.subscribe(() => refreshTask.schedule()),
  ];
  scheduleRefresh();

  return {
    store,
    async requestPermission() {
      store.setState({ permission: await reminders.requestPermission() });
      refreshTask.schedule();
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      refreshTask.stop();
    },
  };
}
