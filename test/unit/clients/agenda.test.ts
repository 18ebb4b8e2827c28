import { createSchedule, DAY_MS, getScheduleInput, LOCAL_OWNER_ID } from '@cuemark/domain';
import {
  completeItem,
  createEmailUrl,
  createSmsUrl,
  getAgenda,
  groupAgenda,
  rescheduleItem,
} from '../../../src/clients';
import { planReminders } from '../../../src/reminders';
import { createTestClient, TEST_NOW, TEST_WORKSPACE } from '../../support/clientRecords';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { createSampleRecord } from '../../support/sampleRecords';

const createRecord = (name, id: string, fields = {}) =>
  createSampleRecord(name, TEST_WORKSPACE, { id, dueTime: null, ...fields });
const createAppointment = (id: string, date: string, time: string, timeZone = 'UTC') =>
  createRecord('tasks', id, createSchedule({ date, time, reminderMinutes: 30 }, timeZone));
const createSources = (fields: object) => ({
  userId: LOCAL_OWNER_ID,
  clients: [],
  notes: [],
  todos: [],
  tasks: [],
  ...fields,
});
const listSections = (sources: object, timeZone = 'UTC') =>
  Object.fromEntries(
    groupAgenda(getAgenda(createSources(sources)), timeZone, TEST_NOW).map(({ title, items }) => [
      title,
      items.map(({ id }) => id),
    ]),
  );

test("groups the user's open items by day, with times first", () => {
  const sections = listSections({
    clients: [
      createTestClient({ id: 'overdue', nextFollowUpAt: '2027-01-01' }),
      createTestClient({ id: 'due', nextFollowUpAt: '2027-01-07' }),
      createTestClient({ id: 'teammate', nextFollowUpAt: '2027-01-07', ownerId: 'teammate' }),
    ],
    notes: [createRecord('notes', 'note'), createRecord('notes', 'trashed', { deletedAt: 1 })],
    todos: [
      createRecord('todos', 'undated'),
      createRecord('todos', 'tomorrow', { dueDate: '2027-01-08' }),
      createRecord('todos', 'done', { done: true }),
      createRecord('todos', 'inTrash', { noteId: 'trashed' }),
    ],
    tasks: [
      createAppointment('afternoon', '2027-01-07', '15:00'),
      createAppointment('morning', '2027-01-07', '09:30'),
      createRecord('tasks', 'march', { dueDate: '2027-03-01' }),
      createAppointment('saturday', '2027-01-09', '00:00'),
    ],
  });
  expect(sections).toEqual({
    Overdue: ['overdue'],
    Today: ['morning', 'afternoon', 'due'],
    Tomorrow: ['tomorrow'],
    Upcoming: ['saturday', 'march'],
    'No date': ['undated'],
  });
});

test('a time keeps its instant in another time zone, and a date keeps its day', () => {
  const call = createAppointment('call', '2027-01-07', '20:00', 'America/New_York');
  const tasks = [call, createRecord('tasks', 'dated', { dueDate: '2027-01-07' })];
  expect(getScheduleInput(call, 'Europe/Berlin')).toMatchObject({ date: '2027-01-08', time: '02:00' });
  expect(listSections({ tasks }, 'Europe/Berlin')).toEqual({ Today: ['dated'], Tomorrow: ['call'] });
});

test('moving an appointment across daylight saving keeps its clock time and its reminder', () => {
  const viewing = createAppointment('viewing', '2027-03-27', '10:30', 'Europe/London');
  const schedule = createSchedule(
    { ...getScheduleInput(viewing, 'Europe/London'), date: '2027-03-28' },
    'Europe/London',
  );
  const reminders = planReminders(
    createSources({ tasks: [viewing, { ...viewing, ...schedule }] }),
    'Asia/Tokyo',
    TEST_NOW,
  );
  expect(reminders.map(({ triggerAt }) => triggerAt)).toEqual([
    Date.UTC(2027, 2, 27, 10),
    Date.UTC(2027, 2, 28, 9),
  ]);
  expect(reminders[0].target).toEqual({ taskId: 'viewing' });
});

test('a writer that changes only the date removes the time', () => {
  const task = { ...createAppointment('task', '2027-01-07', '15:00'), dueDate: '2027-01-08' };
  expect(listSections({ tasks: [task] })).toEqual({ Tomorrow: ['task'] });
  expect(getScheduleInput(task, 'UTC').time).toBeNull();
});

test('completes, reverts and reschedules each kind of item', async () => {
  const database = await createTestDatabase({ ownerId: LOCAL_OWNER_ID });
  const records = {
    clients: [createTestClient({ id: 'client', nextFollowUpAt: '2027-01-20' })],
    notes: [createSampleRecord('notes', TEST_WORKSPACE, { id: 'note' })],
    todos: [createRecord('todos', 'todo')],
    tasks: [createRecord('tasks', 'viewing', { productId: 'house' })],
  };
  for (const [name, rows] of Object.entries(records)) await storePulledRecords(database, name, rows);
  const readAgenda = () =>
    getAgenda(
      createSources(
        Object.fromEntries(Object.keys(records).map((name) => [name, database.getTable(name).getAll()])),
      ),
    );
  const readEffects = () => [
    database.getTable('followUps').getAll().length,
    database.getTable('clients').get('client').productStates.house?.state,
  ];

  const reversals = [];
  for (const item of readAgenda())
    reversals.push(await completeItem(database, TEST_WORKSPACE, item, TEST_NOW - DAY_MS));
  expect([readAgenda(), readEffects()]).toEqual([[], [1, 'viewed']]);
  for (const revertCompletion of reversals) await revertCompletion();
  expect(readEffects()).toEqual([0, undefined]);

  const schedule = createSchedule({ date: '2027-02-01', time: '08:15', reminderMinutes: null }, 'UTC');
  for (const item of readAgenda()) await rescheduleItem(database, item, schedule);
  expect(readAgenda()).toMatchObject([schedule, schedule, schedule]);
});

test('a message stays text in an e-mail or SMS link', () => {
  const body = 'A&cc=x@y.z\n50% #1';
  expect(createEmailUrl('a@b.co', { subject: 'Hi?', body })).toBe(
    'mailto:a@b.co?subject=Hi%3F&body=A%26cc%3Dx%40y.z%0D%0A50%25%20%231',
  );
  expect(['ios', 'android'].map((platform) => createSmsUrl('+44 7700 900123', 'a&b', platform))).toEqual([
    'sms:+447700900123&body=a%26b',
    'sms:+447700900123?body=a%26b',
  ]);
});
