import type { Unsubscribe } from './system';

export type BluetoothState = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

export interface BluetoothPeripheral {
  id: string;
  name: string | null;
}

/** A link to one characteristic, written without response and read through notifications. */
export interface BluetoothConnection {
  /** The negotiated MTU less the ATT header: the longest packet that `writePacket` accepts. */
  readonly maxPacketLength: number;
  writePacket(packet: Uint8Array): Promise<void>;
  /** Reads another characteristic of the same service. */
  readCharacteristic(characteristicUuid: string): Promise<Uint8Array>;
  disconnect(): Promise<void>;
}

export interface BluetoothConnectOptions {
  serviceUuid: string;
  characteristicUuid: string;
  onPacket: (packet: Uint8Array) => void;
  /** Reports a lost link. Not called after `disconnect`. */
  onDisconnect: () => void;
}

export interface BluetoothTransport {
  /** Shows the system's prompt where the user has not answered it; subscribers receive the outcome. */
  requestPermission(): Promise<void>;
  /** Reports the current state, then each change. On iOS the first call shows the permission prompt. */
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** One scan runs at a time. A peripheral can be reported more than once. */
  scanPeripherals(
    serviceUuid: string,
    onPeripheral: (peripheral: BluetoothPeripheral) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
  connect(peripheralId: string, options: BluetoothConnectOptions): Promise<BluetoothConnection>;
}
