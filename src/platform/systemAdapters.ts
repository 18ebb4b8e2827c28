import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
  NetInfoStateType,
} from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type {
  AppDependencies,
  AppLifecycle,
  Clock,
  NetworkMonitor,
  NetworkState,
  SystemActions,
} from '../types';
import { expoAudioOutput } from './expoAudioOutput';
import { expoFilePicker } from './expoFilePicker';
import { readRegion } from './readRegion';

function createNetworkMonitor(): NetworkMonitor {
  const store = createStore<NetworkState>(() => ({ isOnline: false, isCellular: false }));
  // The reachability probe would contact a third party; requests report their own failures.
  configureNetInfo({ reachabilityShouldRun: () => false });
  addNetworkListener(({ isConnected, type }) =>
    store.setState({ isOnline: isConnected !== false, isCellular: type === NetInfoStateType.cellular }),
  );
  return store;
}

function createLifecycle(): AppLifecycle {
  const store = createStore(() => ({ isForeground: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', (state) => store.setState({ isForeground: state !== 'background' }));
  return store;
}

/** Constructing a `DateTimeFormat` is slow, so the time zone is reread only when the app's state changes. */
function createClock(lifecycle: AppLifecycle): Clock {
  let timeZone: string | undefined;
  lifecycle.subscribe(() => (timeZone = undefined));
  return {
    now: () => Date.now(),
    getTimeZone: () => (timeZone ??= Intl.DateTimeFormat().resolvedOptions().timeZone),
  };
}

const systemActions: SystemActions = {
  openSettings: () => Linking.openSettings(),
  openUrl: async (url) => void (await Linking.openURL(url)),
  copyText: async (text) => void (await setStringAsync(text)),
  createAppLink: (path) => Linking.createURL(path),
};

/** The adapters whose modules work on every Expo platform. */
export function createSystemAdapters() {
  const lifecycle = createLifecycle();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    clock: createClock(lifecycle),
    region: readRegion(),
    keyValueStorage: AsyncStorage,
    network: createNetworkMonitor(),
    lifecycle,
    system: systemActions,
    filePicker: expoFilePicker,
    audioOutput: expoAudioOutput,
  } satisfies Partial<AppDependencies>;
}
