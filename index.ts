import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { createFirebaseBackend, createFirebaseClients } from './src/api/firebaseBackend';
import { createTusMediaStore } from './src/api/tusMediaStore';
import { StoreBilling } from './src/billing';
import { createPhoneAdapters } from './src/platform/createPhoneAdapters';
import { nativeStoreClient } from './src/platform/nativeStoreClient';
import { readServerConfig } from './src/platform/readServerConfig';
import type { AppDependencies } from './src/types';
import { runInBackground } from './src/utils/logError';

// `App` hides it once the fonts and the database are loaded.
runInBackground('Keeping the splash screen', preventAutoHideAsync());

const { authPersistence, ...adapters } = createPhoneAdapters();
const serverConfig = readServerConfig();

const dependencies: AppDependencies = {
  ...adapters,
  backend: serverConfig && createFirebaseBackend(createFirebaseClients(serverConfig, authPersistence)),
  createBilling: (account) => new StoreBilling(nativeStoreClient, account),
  createMediaStore: createTusMediaStore,
};

registerRootComponent(() => createElement(App, { dependencies }));
