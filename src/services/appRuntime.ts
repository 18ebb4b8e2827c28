import { loadPreferencesStore } from '../stores/preferencesStore';
import type { AppDependencies } from '../types';
import { createAccountServices } from './createAccountServices';
import { createSession } from './session';

export type AppRuntime = Awaited<ReturnType<typeof startAppRuntime>>;

/** Starts what lives as long as the app, across accounts. */
export async function startAppRuntime(dependencies: AppDependencies) {
  const preferences = await loadPreferencesStore(dependencies.keyValueStorage);
  return { preferences, session: createSession(dependencies, preferences, createAccountServices) };
}
