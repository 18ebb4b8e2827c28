import { createStore } from 'zustand/vanilla';
import type { BluetoothPeripheral, BluetoothState, Unsubscribe } from '../types';
import { logError, runInBackground } from '../utils/logError';
import { DeviceSession } from './DeviceSession';
import {
  DEVICE_KIND_LABELS,
  type DeviceDependencies,
  type DeviceKind,
  type DevicesState,
  DISCONNECTED_LINK,
  PAIRED_DEVICES,
  type PairedDevice,
} from './deviceState';
import { FILE_TRANSFER_SERVICE_UUID } from './FileTransferClient';
import { getTransferDirectory } from './transferRecording';

/** Discovery, pairing, and one session per paired device. Leaves Bluetooth untouched until it is needed. */
export class DeviceManager {
  readonly store = createStore<DevicesState>(() => ({
    bluetooth: 'unknown',
    discovered: [],
    hasScanFailed: false,
    linkByDeviceId: {},
  }));

  private readonly sessionByDeviceId = new Map<string, DeviceSession>();
  private readonly unsubscribeFromLifecycle: Unsubscribe;
  private unsubscribeFromBluetooth: Unsubscribe | null = null;
  private stopScan: Unsubscribe | null = null;
  private isDiscovering = false;

  constructor(private readonly dependencies: DeviceDependencies) {
    if (this.getPairedDevices().length > 0) this.watchBluetooth();
    this.unsubscribeFromLifecycle = dependencies.lifecycle.subscribe(({ isForeground }) => {
      // Subscribing again reads the permission, which the user can have changed in Settings.
      if (isForeground && this.unsubscribeFromBluetooth) this.watchBluetooth();
      else this.updateScan();
    });
  }

  async startDiscovery(): Promise<void> {
    this.stopDiscovery();
    this.isDiscovering = true;
    await this.dependencies.transport.requestPermission();
    if (this.isDiscovering) this.watchBluetooth();
  }

  stopDiscovery(): void {
    this.isDiscovering = false;
    this.updateScan();
  }

  /** Remembers `peripheral` once it has proved to speak the protocol. */
  async pairDevice(peripheral: BluetoothPeripheral, kind: DeviceKind): Promise<void> {
    if (this.sessionByDeviceId.has(peripheral.id)) return;
    const device = {
      id: peripheral.id,
      name: peripheral.name || DEVICE_KIND_LABELS[kind],
      kind,
      lastTransfer: null,
    };
    const session = this.createSession(device);
    try {
      await session.connect();
      await this.dependencies.database.runTransaction((transaction) =>
        transaction.setLocal(PAIRED_DEVICES, device),
      );
    } catch (error) {
      await this.stopSession(device.id);
      throw error;
    }
    void session.checkForRecordings();
  }

  async unpairDevice(deviceId: string): Promise<void> {
    await this.dependencies.database.runTransaction((transaction) =>
      transaction.removeLocal(PAIRED_DEVICES, deviceId),
    );
    await this.stopSession(deviceId);
    await this.dependencies.files.removePath(getTransferDirectory(deviceId));
  }

  async retryTransfers(deviceId: string): Promise<void> {
    await this.sessionByDeviceId.get(deviceId)?.retryTransfers();
  }

  async dispose(): Promise<void> {
    this.unsubscribeFromLifecycle();
    this.unsubscribeFromBluetooth?.();
    this.stopDiscovery();
    await this.stopSessions();
  }

  private getPairedDevices(): readonly PairedDevice[] {
    return this.dependencies.database.getLocalTable(PAIRED_DEVICES).getAll();
  }

  private watchBluetooth(): void {
    this.unsubscribeFromBluetooth?.();
    this.unsubscribeFromBluetooth = this.dependencies.transport.subscribeToState((state) =>
      this.applyBluetoothState(state),
    );
  }

  private applyBluetoothState(bluetooth: BluetoothState): void {
    this.store.setState({ bluetooth });
    this.updateScan();
    if (bluetooth !== 'on') return runInBackground('Stopping device sessions', this.stopSessions());
    for (const device of this.getPairedDevices()) {
      void (this.sessionByDeviceId.get(device.id) ?? this.createSession(device)).checkForRecordings();
    }
  }

  private updateScan(): void {
    const { transport, lifecycle } = this.dependencies;
    if (
      !this.isDiscovering ||
      this.store.getState().bluetooth !== 'on' ||
      !lifecycle.getState().isForeground
    ) {
      this.stopScan?.();
      this.stopScan = null;
      this.store.setState({ discovered: [], hasScanFailed: false });
      return;
    }
    this.stopScan ??= transport.scanPeripherals(
      FILE_TRANSFER_SERVICE_UUID,
      (peripheral) => this.addDiscovered(peripheral),
      (error) => {
        logError('Scanning for devices', error);
        this.store.setState({ hasScanFailed: true });
      },
    );
  }

  /** A peripheral's name can arrive in a later advertisement than its id. */
  private addDiscovered(peripheral: BluetoothPeripheral): void {
    const peripheralById = new Map(this.store.getState().discovered.map((known) => [known.id, known]));
    const known = peripheralById.get(peripheral.id);
    if (known && (known.name || !peripheral.name)) return;
    this.store.setState({ discovered: [...peripheralById.set(peripheral.id, peripheral).values()] });
  }

  private createSession(device: PairedDevice): DeviceSession {
    let link = DISCONNECTED_LINK;
    const session = new DeviceSession(this.dependencies, device, (changes) => {
      link = { ...link, ...changes };
      this.store.setState(({ linkByDeviceId }) => ({
        linkByDeviceId: { ...linkByDeviceId, [device.id]: link },
      }));
    });
    this.sessionByDeviceId.set(device.id, session);
    return session;
  }

  private async stopSession(deviceId: string): Promise<void> {
    const session = this.sessionByDeviceId.get(deviceId);
    this.sessionByDeviceId.delete(deviceId);
    await session?.stop();
  }

  private async stopSessions(): Promise<void> {
    await Promise.all([...this.sessionByDeviceId.keys()].map((deviceId) => this.stopSession(deviceId)));
  }
}
