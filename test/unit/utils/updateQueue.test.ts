import { UpdateQueue } from '../../../src/utils/UpdateQueue';

const DELAY_MS = 600;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createDeferringQueue() {
  const queue = new UpdateQueue(DELAY_MS);
  queue.setDeferring(true);
  return queue;
}

test('calls a listener at once unless it is deferring', () => {
  const listener = jest.fn();
  new UpdateQueue(DELAY_MS).notifyListener(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('coalesces deferred calls, and later ones do not delay the first', () => {
  const queue = createDeferringQueue();
  const listener = jest.fn();
  queue.notifyListener(listener);
  jest.advanceTimersByTime(DELAY_MS - 1);
  queue.notifyListener(listener);
  expect(listener).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(listener).toHaveBeenCalledTimes(1);

  queue.notifyListener(listener);
  jest.advanceTimersByTime(DELAY_MS);
  expect(listener).toHaveBeenCalledTimes(2);
});

test('calls the remaining listeners as soon as deferring ends', () => {
  const queue = createDeferringQueue();
  const [listener, removedListener] = [jest.fn(), jest.fn()];
  queue.notifyListener(listener);
  queue.notifyListener(removedListener);
  queue.removeListener(removedListener);
  queue.setDeferring(false);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(removedListener).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
