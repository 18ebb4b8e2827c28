import { createStore } from 'zustand/vanilla';
import { createTusMediaStore } from '../src/api/tusMediaStore';
import type { AppDependencies, AudioCapture, FileStore, NetworkMonitor } from '../src/types';
import { runInBackground } from '../src/utils/logError';
import { createFakePeripherals } from './createFakePeripherals';
import { DEV_API_URL } from './devApiClient';
import { devSettings } from './devSettings';
import { FakeAudioCapture } from './FakeAudioCapture';
import { FakeBilling } from './FakeBilling';
import { FakeBluetoothTransport } from './FakeBluetoothTransport';
import { FakeMediaStore } from './FakeMediaStore';

const SPEECH_URL = `${DEV_API_URL}/speech.aac`;

function createSwitchableNetwork(network: NetworkMonitor): NetworkMonitor {
  const readState = () => ({
    ...network.getState(),
    isCellular: devSettings.getState().connection === 'cellular',
  });
  const store = createStore(readState);
  for (const source of [network, devSettings]) source.subscribe(() => store.setState(readState()));
  return store;
}

function createSwitchableCapture(deviceCapture: AudioCapture, files: FileStore): AudioCapture {
  const fakeCapture = new FakeAudioCapture(files, SPEECH_URL, () => devSettings.getState().microphone);
  runInBackground('Loading the sample speech', fakeCapture.loadSource());
  const getCapture = (): AudioCapture =>
    devSettings.getState().capture === 'adts' ? fakeCapture : deviceCapture;
  return {
    files,
    pauseNotification: deviceCapture.pauseNotification,
    get formats() {
      return getCapture().formats;
    },
    getPermission: () => getCapture().getPermission(),
    requestPermission: () => getCapture().requestPermission(),
    prepareSegment: (...parameters) => getCapture().prepareSegment(...parameters),
  };
}

/** The dependencies that replace or wrap a platform's adapters, each following `devSettings`. */
export function createStandIns({
  network,
  audioCapture,
  files,
}: Pick<AppDependencies, 'network' | 'audioCapture' | 'files'>) {
  return {
    network: createSwitchableNetwork(network),
    audioCapture: createSwitchableCapture(audioCapture, files),
    bluetooth: new FakeBluetoothTransport(
      () => devSettings.getState().bluetooth,
      () => createFakePeripherals(SPEECH_URL),
    ),
    createBilling: (account) =>
      new FakeBilling(account, () => devSettings.getState().billing, devSettings.subscribe),
    createMediaStore: (server, accountFiles) =>
      new FakeMediaStore(createTusMediaStore(server, accountFiles), () => devSettings.getState().mediaStore),
  } satisfies Partial<AppDependencies>;
}
