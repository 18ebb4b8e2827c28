import { setImmediate } from 'node:timers';
import { createYieldingFileStore } from '../../../src/platform/createYieldingFileStore';
import { expoFileStore } from '../../../src/platform/expoFileStore';
import { EXPECTED_FILE_STORE_OBSERVATIONS, observeFileStore } from '../../support/fileStoreContract';

jest.mock('expo-file-system', () => jest.requireActual('../../support/expoFileSystemDouble'));

test('meets the FileStore contract', async () => {
  expect(await observeFileStore(createYieldingFileStore(expoFileStore))).toEqual(
    EXPECTED_FILE_STORE_OBSERVATIONS,
  );
});

test("divides a loop of synchronous calls into time slices, without the timers that Android's background stops", async () => {
  jest.useFakeTimers();
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  const yieldTimes: number[] = [];
  globalThis.requestIdleCallback = (callback) => (yieldTimes.push(now), setImmediate(callback));

  const files = createYieldingFileStore(expoFileStore);
  for (; now <= 50; now += 5) await files.getSize('audio.aac');
  expect(yieldTimes).toEqual([15, 30, 45]);
});
