import { type FakeBluetoothPeripheral, SERVICE_UUID, TRANSFER_UUID } from '../../dev/FakeBluetoothPeripheral';
import type { FakeBluetoothMode } from '../../dev/FakeBluetoothTransport';

// The parts of react-native-ble-plx 3.5 and React Native that the adapter uses, on simulated peripherals.

export const radio = {
  mode: 'on' as FakeBluetoothMode,
  peripherals: [] as FakeBluetoothPeripheral[],
  managerCount: 0,
};

export const Platform = { OS: 'ios', Version: 34 };

export const PermissionsAndroid = {
  check: async () => radio.mode !== 'denied',
  requestMultiple: jest.fn(async () => ({})),
};

const getReachablePeripherals = () => (radio.mode === 'on' ? radio.peripherals : []);
const toCharacteristic = (bytes: Uint8Array) => ({ value: Buffer.from(bytes).toString('base64') });

function connectDevice(peripheral: FakeBluetoothPeripheral) {
  const listeners: Record<string, ((...parameters: unknown[]) => void) | undefined> = {};
  let isConnected = true;
  let isDiscovered = false;

  function reportDisconnection() {
    isConnected = false;
    listeners.monitor?.(new Error('DeviceDisconnected'), null);
    listeners.disconnection?.(null, device);
  }
  function assertService(serviceUuid: string) {
    if (!isDiscovered || serviceUuid !== SERVICE_UUID) throw new Error(`ServiceNotFound: ${serviceUuid}`);
  }
  const connection = peripheral.acceptConnection({
    serviceUuid: SERVICE_UUID,
    characteristicUuid: TRANSFER_UUID,
    onPacket: (packet) => listeners.monitor?.(null, toCharacteristic(packet)),
    onDisconnect: reportDisconnection,
  });

  const device = {
    id: peripheral.id,
    mtu: peripheral.mtu,
    isConnected: async () => isConnected,
    async discoverAllServicesAndCharacteristics() {
      isDiscovered = true;
      return device;
    },
    onDisconnected(listener: () => void) {
      listeners.disconnection = listener;
      return { remove: () => delete listeners.disconnection };
    },
    monitorCharacteristicForService(
      serviceUuid: string,
      _uuid: string,
      listener: (...parameters: unknown[]) => void,
    ) {
      assertService(serviceUuid);
      listeners.monitor = listener;
      return {
        // Removal cancels the transaction, which the library reports to the listener as an error.
        remove() {
          delete listeners.monitor;
          listener(new Error('OperationCancelled'), null);
        },
      };
    },
    async writeCharacteristicWithoutResponseForService(serviceUuid: string, _uuid: string, value: string) {
      assertService(serviceUuid);
      await connection.writePacket(Buffer.from(value, 'base64'));
    },
    async readCharacteristicForService(serviceUuid: string, uuid: string) {
      assertService(serviceUuid);
      return toCharacteristic(await connection.readCharacteristic(uuid));
    },
    async cancelConnection() {
      if (!isConnected) throw new Error('DeviceNotConnected');
      await connection.disconnect();
      reportDisconnection();
    },
  };
  return device;
}

export class BleManager {
  constructor() {
    radio.managerCount++;
  }

  async state() {
    if (radio.mode === 'denied' && Platform.OS === 'ios') return 'Unauthorized';
    return radio.mode === 'off' ? 'PoweredOff' : 'PoweredOn';
  }

  onStateChange(listener: (state: string) => void, emitsCurrentState: boolean) {
    if (emitsCurrentState) void this.state().then(listener);
    return { remove() {} };
  }

  async startDeviceScan(
    serviceUuids: string[],
    _options: null,
    listener: (error: null, device: object) => void,
  ) {
    if (!serviceUuids.includes(SERVICE_UUID)) return;
    for (const { id, name } of getReachablePeripherals()) listener(null, { id, name: null, localName: name });
  }

  async stopDeviceScan() {}

  async connectToDevice(deviceId: string) {
    const peripheral = getReachablePeripherals().find(({ id }) => id === deviceId);
    if (!peripheral) throw new Error('OperationTimedOut');
    return connectDevice(peripheral);
  }
}
