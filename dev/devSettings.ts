import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** The values of each setting; the first is its default. */
export const DEV_SETTING_OPTIONS = {
  billing: ['unentitled', 'entitled', 'cancelled', 'pending', 'failing'],
  mediaStore: ['normal', 'slow', 'failing'],
  capture: ['device', 'adts'],
  microphone: ['working', 'denied', 'call', 'silent', 'headset'],
  bluetooth: ['on', 'out_of_range', 'off', 'denied'],
  connection: ['wifi', 'cellular'],
} as const;

export type DevSettingName = keyof typeof DEV_SETTING_OPTIONS;
export type DevSettings = { [Name in DevSettingName]: (typeof DEV_SETTING_OPTIONS)[Name][number] } & {
  isPanelVisible: boolean;
};

const DEFAULT_SETTINGS = {
  ...Object.fromEntries(
    Object.entries(DEV_SETTING_OPTIONS).map(([name, [defaultValue]]) => [name, defaultValue]),
  ),
  isPanelVisible: true,
} as DevSettings;

/** The stand-ins' modes, changed by the dev panel and by end-to-end tests. */
export const devSettings = createStore(
  persist(() => DEFAULT_SETTINGS, {
    name: 'cuemark.devSettings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
