import { FakeAudioCapture } from '../../../dev/FakeAudioCapture';
import { createExpoAudioCapture } from '../../../src/platform/expoAudioCapture';
import { EXPECTED_CAPTURE_BEHAVIOR, observeAudioCapture } from '../../support/audioCaptureContract';
import { installPhone } from '../../support/expoRecorderDouble';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { SOURCES } from './recorderHarness';

jest.mock('expo-audio', () => jest.requireActual('../../support/expoRecorderDouble'));
jest.mock('react-native', () => jest.requireActual('../../support/expoRecorderDouble'));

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

it('FakeAudioCapture meets the contract', async () => {
  const capture = new FakeAudioCapture(
    new MemoryFileStore(),
    `data:audio/aac;base64,${SOURCES.aac.toString('base64', 0, 3000)}`,
  );
  const behavior = await observeAudioCapture(capture, 'adts', () => jest.advanceTimersByTimeAsync(100));
  expect(behavior).toEqual(EXPECTED_CAPTURE_BEHAVIOR);
});
