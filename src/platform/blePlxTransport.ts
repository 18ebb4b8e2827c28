import { fromByteArray, toByteArray } from 'base64-js';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import { BleManager, type Device, type State } from 'react-native-ble-plx';
import type {
  BluetoothConnection,
  BluetoothConnectOptions,
  BluetoothState,
  BluetoothTransport,
} from '../types';
import { runInBackground } from '../utils/logError';

const ANDROID_12_API_LEVEL = 31;
const ATT_HEADER_LENGTH = 3;
const REQUESTED_MTU = 512;
const CONNECT_TIMEOUT_MS = 10_000;

const STATES: Record<`${State}`, BluetoothState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'off',
  PoweredOn: 'on',
};

function getRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

/** On Android the adapter's state does not reflect the app's permissions. */
async function getState(manager: BleManager): Promise<BluetoothState> {
  const grants = await Promise.all(getRuntimePermissions().map((name) => PermissionsAndroid.check(name)));
  return grants.every(Boolean) ? STATES[await manager.state()] : 'denied';
}

function createConnection(device: Device, options: BluetoothConnectOptions): BluetoothConnection {
  const { serviceUuid, characteristicUuid, onPacket, onDisconnect } = options;
  let isClosed = false;

  async function disconnect(): Promise<void> {
    if (isClosed) return;
    isClosed = true;
    subscriptions.forEach((subscription) => subscription.remove());
    if (await device.isConnected()) await device.cancelConnection();
  }

  function handleLinkLoss(): void {
    if (isClosed) return;
    runInBackground(`Closing the link to ${device.id}`, disconnect());
    onDisconnect();
  }

  const subscriptions = [
    device.onDisconnected(handleLinkLoss),
    device.monitorCharacteristicForService(serviceUuid, characteristicUuid, (error, characteristic) => {
      if (error) handleLinkLoss();
      else if (characteristic?.value) onPacket(toByteArray(characteristic.value));
    }),
  ];

  return {
    maxPacketLength: device.mtu - ATT_HEADER_LENGTH,
    async writePacket(packet) {
      await device.writeCharacteristicWithoutResponseForService(
        serviceUuid,
        characteristicUuid,
        fromByteArray(packet),
      );
    },
    readCharacteristic: async (uuid) =>
      toByteArray((await device.readCharacteristicForService(serviceUuid, uuid)).value ?? ''),
    disconnect,
  };
}

export function createBlePlxTransport(): BluetoothTransport {
  const stateReporters = new Set<() => Promise<void>>();
  // Created on first use, because iOS then shows its permission prompt.
  let manager: BleManager | undefined;
  const getManager = () => (manager ??= new BleManager());

  return {
    async requestPermission() {
      const permissions = getRuntimePermissions();
      if (permissions.length > 0) await PermissionsAndroid.requestMultiple(permissions);
      await Promise.all([...stateReporters].map((reportState) => reportState()));
    },
    subscribeToState(listener) {
      const reportState = async () => {
        const state = await getState(getManager());
        if (stateReporters.has(reportState)) listener(state);
      };
      stateReporters.add(reportState);
      const subscription = getManager().onStateChange(
        () => runInBackground('Reading the Bluetooth state', reportState()),
        true,
      );
      return () => {
        stateReporters.delete(reportState);
        subscription.remove();
      };
    },
    scanPeripherals(serviceUuid, onPeripheral, onError) {
      getManager()
        .startDeviceScan([serviceUuid], null, (error, device) => {
          if (device) onPeripheral({ id: device.id, name: device.localName ?? device.name });
          else onError(error);
        })
        .catch(onError);
      return () => runInBackground('Stopping the Bluetooth scan', getManager().stopDeviceScan());
    },
    async connect(peripheralId, options) {
      const device = await getManager().connectToDevice(peripheralId, {
        requestMTU: REQUESTED_MTU,
        timeout: CONNECT_TIMEOUT_MS,
      });
      try {
        return createConnection(await device.discoverAllServicesAndCharacteristics(), options);
      } catch (error) {
        runInBackground(`Closing the link to ${peripheralId}`, device.cancelConnection());
        throw error;
      }
    },
  };
}
