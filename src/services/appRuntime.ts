import { loadPreferencesStore } from '../stores/preferencesStore';
import type { AppDependencies } from '../types';
import { diagnosticLog } from '../utils/diagnosticLog';
import { setRegionFormats } from '../utils/format';
import { createAccountServices } from './createAccountServices';
import { createQueryClient } from './createQueryClient';
import { createSession } from './session';

export type AppRuntime = Awaited<ReturnType<typeof startAppRuntime>>;

const runtimeByDependencies = new WeakMap<AppDependencies, Promise<AppRuntime>>();

async function startAppRuntime(dependencies: AppDependencies) {
  void diagnosticLog.attachStorage(dependencies.keyValueStorage);
  setRegionFormats(dependencies.region);
  const preferences = await loadPreferencesStore(dependencies.keyValueStorage);
  const session = createSession(dependencies, preferences, createAccountServices);
  return { preferences, session, queryClient: createQueryClient(session.store, dependencies.network) };
}

/**
 * Returns what lives as long as the process, across accounts, and starts it on the first call. Android
 * remounts the root component whenever it recreates the activity; a second runtime would open the same
 * database and treat a running recording as a crashed one.
 */
export function getAppRuntime(dependencies: AppDependencies): Promise<AppRuntime> {
  const runtime = runtimeByDependencies.get(dependencies) ?? startAppRuntime(dependencies);
  runtimeByDependencies.set(dependencies, runtime);
  return runtime;
}
