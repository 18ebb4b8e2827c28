import type { AddressBook } from './addressBook';
import type { AudioCapture } from './audioCapture';
import type { AudioOutput } from './audioOutput';
import type { Backend, ServerConnection } from './backend';
import type { Billing, BillingAccount } from './billing';
import type { BluetoothTransport } from './bluetooth';
import type { Calendar } from './calendar';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { MediaStore } from './mediaStore';
import type { Reminders } from './reminders';
import type { Sharing } from './sharing';
import type { AppLifecycle, Clock, KeyValueStorage, NetworkMonitor, Region, SystemActions } from './system';
import type { UiAdapters } from './uiAdapters';

/** Everything that an entry point hands to the app. */
export interface AppDependencies {
  appVersion: string;
  clock: Clock;
  region: Region;
  files: FileStore;
  keyValueStorage: KeyValueStorage;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  system: SystemActions;
  filePicker: FilePicker;
  addressBook: AddressBook;
  sharing: Sharing;
  reminders: Reminders;
  calendar: Calendar;
  audioCapture: AudioCapture;
  audioOutput: AudioOutput;
  bluetooth: BluetoothTransport;
  ui: UiAdapters;
  /** Null when no server is configured: the app then runs local-only. */
  backend: Backend | null;
  /** Removes the copies that pickers, sharing and image views leave outside `files`. */
  removeTemporaryFiles(): Promise<void>;
  /** The file of a font in `fontAssets` or `fallbackFontAssets`. */
  readFont(fontFamily: string): Promise<Uint8Array>;
  createBilling(account: BillingAccount | null): Billing;
  createMediaStore(server: ServerConnection, accountFiles: FileStore): MediaStore;
}
