import type { LocalDatabase, LocalTableDefinition } from '../storage';
import type {
  AppLifecycle,
  BluetoothPeripheral,
  BluetoothState,
  BluetoothTransport,
  Clock,
  FileStore,
} from '../types';

export type DeviceKind = 'card' | 'watch';

export const DEVICE_KIND_LABELS: Record<DeviceKind, string> = { card: 'Recorder card', watch: 'Watch' };

export interface PairedDevice {
  /** The peripheral's id, which is specific to this phone. */
  id: string;
  name: string;
  kind: DeviceKind;
  lastTransfer: { noteId: string; at: number } | null;
}

export const PAIRED_DEVICES: LocalTableDefinition<PairedDevice> = { name: 'pairedDevices' };

export interface TransferProgress {
  fileIndex: number;
  fileCount: number;
  /** Share of the current file, from 0 to 1. */
  fraction: number;
}

/** A recording that stays on the device because it could not be imported. */
export interface TransferFailure {
  fileName: string;
  error: unknown;
}

export interface DeviceLink {
  isConnected: boolean;
  progress: TransferProgress | null;
  failures: readonly TransferFailure[];
  /** The cause of the last failed check, unless that was only a lost link. */
  error: unknown;
}

export const DISCONNECTED_LINK: DeviceLink = {
  isConnected: false,
  progress: null,
  failures: [],
  error: null,
};

export interface DevicesState {
  bluetooth: BluetoothState;
  discovered: readonly BluetoothPeripheral[];
  hasScanFailed: boolean;
  linkByDeviceId: Readonly<Record<string, DeviceLink>>;
}

export interface DeviceDependencies {
  transport: BluetoothTransport;
  database: LocalDatabase;
  files: FileStore;
  clock: Clock;
  lifecycle: AppLifecycle;
}
