import { signInWithCustomToken } from 'firebase/auth';
import { Platform } from 'react-native';
import { navigationRef } from '../src/navigation';
import type { AppDependencies } from '../src/types';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { detachHiddenScreens } from './browser/detachHiddenScreens';
import { connectEmulators } from './connectEmulators';
import { createEmulatorBackend } from './createEmulatorBackend';
import { createStandIns } from './createStandIns';
import type { EmulatorPorts } from './devApi';
import { fetchDevApi } from './devApiClient';
import { devSettings } from './devSettings';

/** What the dev panel, the browser's console and end-to-end tests can reach. */
interface DevControls {
  settings: typeof devSettings;
  dependencies: AppDependencies;
  navigation: typeof navigationRef;
  signInWithToken(customToken: string): Promise<void>;
}

declare global {
  var cuemarkDev: DevControls;
}

async function createPlatformAdapters() {
  if (Platform.OS === 'web') {
    detachHiddenScreens();
    return createBrowserAdapters();
  }
  // Imported on demand: native modules throw when a browser evaluates them.
  const { createPhoneAdapters } = await import('../src/platform/createPhoneAdapters');
  return createPhoneAdapters();
}

export async function createDevDependencies(): Promise<AppDependencies> {
  const [{ authPersistence, ...adapters }, emulatorPorts] = await Promise.all([
    createPlatformAdapters(),
    fetchDevApi<EmulatorPorts>('/emulators'),
  ]);
  const firebaseClients = connectEmulators(emulatorPorts, authPersistence);

  const dependencies: AppDependencies = {
    ...adapters,
    ...createStandIns(adapters),
    backend: createEmulatorBackend(firebaseClients),
  };
  globalThis.cuemarkDev = {
    settings: devSettings,
    dependencies,
    navigation: navigationRef,
    signInWithToken: async (customToken) =>
      void (await signInWithCustomToken(firebaseClients.auth, customToken)),
  };
  return dependencies;
}
