import { del, get, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/types';

/** AsyncStorage's web build uses localStorage, which loses its last writes when the browser is killed. */
export const indexedDbStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
};
