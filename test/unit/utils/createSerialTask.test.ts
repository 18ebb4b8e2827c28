import { createSerialTask } from '../../../src/utils/createSerialTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [
    ['scheduleDeferred', 'scheduleDeferred'],
    [0, 1],
  ],
  [
    ['scheduleDeferred', 'schedule'],
    [1, 1],
  ],
  [
    ['schedule', 'scheduleDeferred'],
    [1, 1],
  ],
  [
    ['scheduleDeferred', 'stop'],
    [0, 0],
  ],
])('after %j, the run counts at 100 ms and 1 s are %j', async (methodNames, expectedCounts) => {
  const runTask = jest.fn(async () => undefined);
  const task = createSerialTask('Test', runTask);
  for (const methodName of methodNames) task[methodName]();
  const runCounts = [];
  for (const durationMs of [100, 900]) {
    await jest.advanceTimersByTimeAsync(durationMs);
    runCounts.push(runTask.mock.calls.length);
  }

  expect(runCounts).toEqual(expectedCounts);
});
