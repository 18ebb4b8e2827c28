import '../../support/audioModuleDoubles';
import { FakeAudioCapture } from '../../../dev/FakeAudioCapture';
import { createExpoAudioCapture } from '../../../src/platform/expoAudioCapture';
import { EXPECTED_CAPTURE_BEHAVIOR, observeAudioCapture } from '../../support/audioCaptureContract';
import { installPhone } from '../../support/expoRecorderDouble';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { SOURCES } from './recorderHarness';

beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

it.each([
  ['ios', 'adts'],
  ['ios', 'wav'],
  ['android', 'adts'],
] as const)('the expo-audio adapter meets the contract on %s in %s', async (os, format) => {
  const phone = installPhone(os, SOURCES);
  const behavior = await observeAudioCapture(createExpoAudioCapture(phone.files), format, async () =>
    phone.capture(100),
  );
  expect(behavior).toEqual(EXPECTED_CAPTURE_BEHAVIOR);
});

it('the expo-audio adapter requests no Android permission that is already granted', async () => {
  const phone = installPhone('android', SOURCES);
  const capture = createExpoAudioCapture(phone.files);
  expect(await capture.requestPermission()).toBe('granted');
  const segment = await capture.prepareSegment('adts', jest.fn());
  await segment.stop();
  expect(segment.runsInBackground).toBe(true);
  expect(phone.permissionRequestCount).toBe(0);
});

it('FakeAudioCapture meets the contract', async () => {
  const capture = new FakeAudioCapture(
    new MemoryFileStore(),
    `data:audio/aac;base64,${SOURCES.aac.toString('base64', 0, 3000)}`,
  );
  const behavior = await observeAudioCapture(capture, 'adts', () => jest.advanceTimersByTimeAsync(100));
  expect(behavior).toEqual(EXPECTED_CAPTURE_BEHAVIOR);
});
