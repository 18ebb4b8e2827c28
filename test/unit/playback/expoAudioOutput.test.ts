import { setImmediate as flushTasks } from 'node:timers/promises';
import { createAudioPlayer } from 'expo-audio';
import { expoAudioOutput } from '../../../src/platform/expoAudioOutput';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const METHOD_NAMES = [
  'pause',
  'seekTo',
  'setActiveForLockScreen',
  'clearLockScreenControls',
  'remove',
  'release',
];

async function startLoading() {
  const listeners = new Set();
  const nativePlayer = {
    ...Object.fromEntries(METHOD_NAMES.map((name) => [name, jest.fn()])),
    playing: false,
    addListener: (_name, listener) => (listeners.add(listener), { remove: () => listeners.delete(listener) }),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  const events = [];
  const pendingTrack = expoAudioOutput.loadTrack({ uri: 'file:///a.m4a', title: 'Visit' }, (event) =>
    events.push(event),
  );
  await flushTasks();
  const emitStatus = (status) => listeners.forEach((listener) => listener(status));
  return { nativePlayer, events, pendingTrack, emitStatus };
}

test('takes the lock screen, seeks exactly and leaves the audio session active', async () => {
  const { nativePlayer, pendingTrack, emitStatus } = await startLoading();
  emitStatus({ isLoaded: true });
  await (await pendingTrack).seekTo(1500);

  expect(createAudioPlayer.mock.lastCall[1]).toMatchObject({ keepAudioSessionActive: true });
  expect(nativePlayer.setActiveForLockScreen.mock.lastCall).toMatchObject([true, { title: 'Visit' }, {}]);
  expect(nativePlayer.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
});

test('reports buffering as playing, pauses at the end, and is silent after release', async () => {
  const { nativePlayer, events, pendingTrack, emitStatus } = await startLoading();
  emitStatus({ isLoaded: true });
  emitStatus({ currentTime: 2, playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' });
  emitStatus({ didJustFinish: true });
  (await pendingTrack).release();
  emitStatus({ error: 'late' });

  expect(events).toEqual([{ kind: 'progress', positionMs: 2000, isPlaying: true }, { kind: 'ended' }]);
  expect(nativePlayer.pause).toHaveBeenCalled();
});

test('rejects and frees the player when the file cannot be decoded', async () => {
  const { nativePlayer, pendingTrack, emitStatus } = await startLoading();
  emitStatus({ error: 'Cannot Open' });

  await expect(pendingTrack).rejects.toThrow('Cannot Open');
  expect(nativePlayer.release).toHaveBeenCalled();
});
