import { createBrowserReminders } from '../../../dev/browser/browserReminders';
import { createExpoReminders } from '../../../src/platform/expoReminders';
import type { Reminder } from '../../../src/types';

/** The notifications that either platform double has displayed. */
const mockDisplayed: { title: string; onclick?: () => void }[] = [];

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => {
  const timerById = new Map();
  const listeners = new Set<(response: unknown) => void>();
  let lastResponse: unknown = null;
  let hasChannel = false;
  let isGranted = false;
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: () => undefined,
    setNotificationChannelAsync: async () => (hasChannel = true),
    getPermissionsAsync: async () => ({ granted: isGranted, canAskAgain: true }),
    requestPermissionsAsync: async () => ({ granted: (isGranted = hasChannel), canAskAgain: true }),
    getAllScheduledNotificationsAsync: async () =>
      [...timerById.keys()].map((identifier) => ({ identifier })),
    async cancelScheduledNotificationAsync(identifier) {
      clearTimeout(timerById.get(identifier));
      timerById.delete(identifier);
    },
    async scheduleNotificationAsync({ identifier, content, trigger }) {
      function onclick() {
        lastResponse = { notification: { request: { content } } };
        for (const listener of listeners) listener(lastResponse);
      }
      timerById.set(
        identifier,
        setTimeout(
          () => mockDisplayed.push({ title: content.title, onclick }),
          trigger.date ? trigger.date - Date.now() : 0,
        ),
      );
    },
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
});

class FakeNotification {
  static permission = 'default';
  static requestPermission = async () => (FakeNotification.permission = 'granted');
  close = jest.fn();
  constructor(readonly title: string) {
    mockDisplayed.push(this);
  }
}
Object.assign(globalThis, { Notification: FakeNotification });
jest.useFakeTimers();

const createReminder = (name: string): Reminder => ({
  id: name,
  target: name === 'b' ? { noteId: name } : { clientId: name },
  title: name,
  body: '',
  triggerAt: Date.now() + 1000,
});

describe.each([
  ['expo-notifications', createExpoReminders],
  ['the browser', createBrowserReminders],
])('Reminders on %s', (_, createReminders) => {
  test('reports the permission before and after the request', async () => {
    const reminders = createReminders();
    expect([
      await reminders.getPermission(),
      await reminders.requestPermission(),
      await reminders.getPermission(),
    ]).toEqual(['undetermined', 'granted', 'granted']);
  });

  test('displays a notification at once', async () => {
    mockDisplayed.length = 0;
    await createReminders().showNow(createReminder('now'));
    jest.advanceTimersByTime(0);
    expect(mockDisplayed).toMatchObject([{ title: 'now' }]);
  });

  test('displays each reminder of the latest set once, and reports a tap once', async () => {
    mockDisplayed.length = 0;
    const reminders = createReminders();
    await reminders.replaceAll(['a', 'b'].map(createReminder));
    await reminders.replaceAll(['b', 'c'].map(createReminder));
    jest.runAllTimers();
    expect(mockDisplayed.map(({ title }) => title)).toEqual(['b', 'c']);

    const listener = jest.fn();
    const unsubscribe = reminders.subscribeToTaps(listener);
    for (const notification of mockDisplayed) notification.onclick?.();
    unsubscribe();
    reminders.subscribeToTaps(listener)();
    expect(listener.mock.calls).toEqual([[{ noteId: 'b' }], [{ clientId: 'c' }]]);
  });
});
