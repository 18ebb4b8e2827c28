export type Unsubscribe = () => void;

export type SystemPermission = 'granted' | 'denied' | 'undetermined';

export interface Clock {
  /** Milliseconds since the Unix epoch. A device's clock can be wrong. */
  now(): number;
  getTimeZone(): string;
}

/** The phone's regional settings. */
export interface Region {
  /** ISO 4217; null when the platform does not tell. */
  currency: string | null;
  isMonthFirst: boolean;
  uses24HourClock: boolean;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A readable state; zustand stores have this shape. */
export interface Observable<State> {
  getState(): State;
  subscribe(listener: (state: State) => void): Unsubscribe;
}

export interface NetworkState {
  isOnline: boolean;
  isCellular: boolean;
}
export type NetworkMonitor = Observable<NetworkState>;

export type AppLifecycle = Observable<{ isForeground: boolean }>;

export interface SystemActions {
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** A link that opens `path` in this app. */
  createAppLink(path: string): string;
}
