import { createScreenScheduler, HIDDEN_SCREEN_DELAY_MS } from '../../../src/navigation/createScreenScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a focused screen is notified at once', () => {
  const listener = jest.fn();
  createScreenScheduler().scheduleNotification(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a hidden screen is notified once per delay, however often its data changes', () => {
  const { scheduleNotification, setIsFocused } = createScreenScheduler();
  const listener = jest.fn();
  setIsFocused(false);
  for (let changeIndex = 0; changeIndex < 20; changeIndex++) {
    scheduleNotification(listener);
    jest.advanceTimersByTime(HIDDEN_SCREEN_DELAY_MS / 10);
  }
  expect(listener).toHaveBeenCalledTimes(2);
});

test('a screen that gains the focus receives its pending notifications at once', () => {
  const { scheduleNotification, setIsFocused } = createScreenScheduler();
  const listener = jest.fn();
  setIsFocused(false);
  scheduleNotification(listener);
  expect(listener).not.toHaveBeenCalled();
  setIsFocused(true);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
