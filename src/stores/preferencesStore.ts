import { BUILT_IN_CAPABILITIES, DEFAULT_PROCESSING_OPTIONS } from '@cuemark/domain';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage, Preferences } from '../types';

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  hasCompletedFirstRun: false,
  uploadsOnWifiOnly: false,
  isBackupEnabled: null,
  backsUpOnCellular: false,
  signInDraft: null,
  endedSessionEmail: null,
  scenario: 'meeting',
  isLiveTranscriptEnabled: false,
  automaticScenarios: [],
  selectedOrgId: null,
  serverCapabilities: BUILT_IN_CAPABILITIES,
  spokenLanguage: DEFAULT_PROCESSING_OPTIONS.language,
  notesLanguage: null,
};

export async function loadPreferencesStore(storage: KeyValueStorage): Promise<StoreApi<Preferences>> {
  const store = createStore(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'cuemark.preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
