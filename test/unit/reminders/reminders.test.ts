import {
  createWorkspaceRecord,
  DAY_MS,
  HOUR_MS,
  LOCAL_OWNER_ID,
  type Note,
  toCalendarDate,
  type Todo,
} from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import { planReminders, startReminderScheduler } from '../../../src/reminders';
import type { Reminder, SystemPermission } from '../../../src/types';
import { createTestClient, TEST_NOW, TEST_WORKSPACE } from '../../support/clientRecords';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { buildNote, TEST_CLOCK } from '../../support/noteFixtures';

const createLinkedNote = (fields: Partial<Note>) =>
  buildNote({ scenario: 'visit', clientId: 'today', ...fields });

function createTodo(id: string, fields: Partial<Todo> = {}): Todo {
  return {
    ...createWorkspaceRecord(id, TEST_WORKSPACE, TEST_NOW),
    noteId: 'note',
    text: id,
    startMs: 0,
    done: false,
    dueDate: null,
    assignee: null,
    origin: 'ai',
    ...fields,
  };
}

const sources = {
  userId: LOCAL_OWNER_ID,
  clients: [
    createTestClient({ id: 'today', nextFollowUpAt: '2027-01-07' }),
    createTestClient({ id: 'overdue', nextFollowUpAt: '2027-01-01' }),
    createTestClient({ id: 'later', nextFollowUpAt: '2027-01-09' }),
    createTestClient({ id: 'teammate', nextFollowUpAt: '2027-01-07', ownerId: 'teammate' }),
  ],
  notes: [
    createLinkedNote({ id: 'note' }),
    createLinkedNote({ id: 'trashed', deletedAt: TEST_NOW }),
    createLinkedNote({ id: 'unlinked', clientId: null }),
  ],
  tasks: [],
  todos: [
    createTodo('undated'),
    createTodo('done', { done: true }),
    createTodo('inTrash', { noteId: 'trashed' }),
    createTodo('noClient', { noteId: 'unlinked' }),
  ],
};

test('plans one reminder per item at 09:00 local time, and none in the past', () => {
  const getTriggerTimes = (now: number) =>
    planReminders(sources, 'America/New_York', now).map(({ triggerAt }) =>
      new Date(triggerAt).toISOString().slice(0, 16),
    );
  expect(getTriggerTimes(TEST_NOW)).toEqual(['2027-01-07T14:00', '2027-01-08T14:00', '2027-01-09T14:00']);
  expect(getTriggerTimes(TEST_NOW + 27 * HOUR_MS)).toEqual(['2027-01-09T14:00']);
});

test('a dated to-do has one reminder, which opens its client or else its note', () => {
  const todos = sources.todos.map((todo) => ({ ...todo, dueDate: '2027-01-20' }));
  const reminders = planReminders({ ...sources, todos }, 'UTC', TEST_NOW + 5 * DAY_MS);
  expect(reminders.map(({ target }) => target)).toEqual([{ clientId: 'today' }, { noteId: 'unlinked' }]);
});

test('plans only the 64 earliest reminders', () => {
  const clients = Array.from({ length: 100 }, (_, index) =>
    createTestClient({
      id: `day${100 - index}`,
      nextFollowUpAt: toCalendarDate(TEST_NOW + (100 - index) * DAY_MS, 'UTC'),
    }),
  );
  const reminders = planReminders(
    { userId: LOCAL_OWNER_ID, clients, notes: [], todos: [], tasks: [] },
    'UTC',
    TEST_NOW,
  );
  expect([reminders.length, reminders[0].target, reminders[63].target]).toEqual([
    64,
    { clientId: 'day1' },
    { clientId: 'day64' },
  ]);
});

test('the scheduler follows the permission and the records', async () => {
  const database = await createTestDatabase();
  await storePulledRecords(database, 'clients', [
    createTestClient({ id: 'client', nextFollowUpAt: '2027-01-09' }),
  ]);
  let permission: SystemPermission = 'undetermined';
  let pendingReminders: readonly Reminder[] = [];
  jest.useFakeTimers();
  const scheduler = startReminderScheduler({
    database,
    clock: TEST_CLOCK,
    lifecycle: createStore(() => ({ isForeground: true })),
    reminders: {
      getPermission: async () => permission,
      requestPermission: async () => (permission = 'granted'),
      replaceAll: async (reminders) => void (pendingReminders = reminders),
      subscribeToTaps: () => () => undefined,
    },
  });
  await jest.runAllTimersAsync();
  expect([scheduler.store.getState().plannedCount, pendingReminders]).toEqual([1, []]);

  await scheduler.requestPermission();
  await jest.runAllTimersAsync();
  expect(pendingReminders).toMatchObject([{ target: { clientId: 'client' } }]);

  await database.runTransaction((transaction) => transaction.remove('clients', 'client'));
  await jest.runAllTimersAsync();
  expect(pendingReminders).toEqual([]);
  scheduler.stop();
  jest.useRealTimers();
});
