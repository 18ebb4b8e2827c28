import {
  FakeBluetoothPeripheral,
  SERVICE_UUID,
  TRANSFER_UUID,
  VERSION_UUID,
} from '../../../dev/FakeBluetoothPeripheral';
import { FakeBluetoothTransport } from '../../../dev/FakeBluetoothTransport';
import { createBlePlxTransport } from '../../../src/platform/blePlxTransport';
import type { BluetoothTransport } from '../../../src/types';
import { PermissionsAndroid, Platform, radio } from '../../support/blePlxDouble';

jest.mock('react-native-ble-plx', () => jest.requireActual('../../support/blePlxDouble'));
jest.mock('react-native', () => jest.requireActual('../../support/blePlxDouble'));

let card: FakeBluetoothPeripheral;

beforeEach(() => {
  jest.useFakeTimers();
  card = new FakeBluetoothPeripheral('card', 'Card');
  Object.assign(radio, { mode: 'on', peripherals: [card], managerCount: 0 });
});

function createPhoneTransport(OS: string, Version = 34) {
  Object.assign(Platform, { OS, Version });
  return createBlePlxTransport();
}

async function connectToCard(transport: BluetoothTransport) {
  const listeners = { onPacket: jest.fn(), onDisconnect: jest.fn() };
  const options = { serviceUuid: SERVICE_UUID, characteristicUuid: TRANSFER_UUID, ...listeners };
  return { connection: await transport.connect('card', options), ...listeners };
}

describe.each([
  ['ble-plx on iOS', () => createPhoneTransport('ios')],
  ['ble-plx on Android', () => createPhoneTransport('android')],
  [
    'FakeBluetoothTransport',
    () =>
      new FakeBluetoothTransport(
        () => radio.mode,
        async () => radio.peripherals,
      ),
  ],
])('%s', (_name, createTransport) => {
  it.each(['on', 'off', 'denied'] as const)('reports the state %s', async (mode) => {
    radio.mode = mode;
    const listener = jest.fn();
    const unsubscribe = createTransport().subscribeToState(listener);
    await jest.advanceTimersByTimeAsync(500);
    unsubscribe();
    expect(listener.mock.calls).toEqual([[mode]]);
  });

  it('finds the peripherals that advertise a service', async () => {
    const onPeripheral = jest.fn();
    const stopScan = createTransport().scanPeripherals(SERVICE_UUID, onPeripheral, jest.fn());
    await jest.advanceTimersByTimeAsync(500);
    stopScan();
    expect(onPeripheral).toHaveBeenCalledWith({ id: 'card', name: 'Card' });
  });

  it('exchanges packets, and does not report its own disconnection', async () => {
    const transport = createTransport();
    const { connection, onPacket, onDisconnect } = await connectToCard(transport);
    expect(connection.maxPacketLength).toBe(20);
    expect(await connection.readCharacteristic(VERSION_UUID)).toEqual(Uint8Array.of(4, 0, 0, 0));
    await connection.writePacket(Uint8Array.of(0x30, 0, 2, 0, 0x2f, 0x61));
    await jest.advanceTimersByTimeAsync(1);
    expect(onPacket.mock.calls).toEqual([[Uint8Array.of(0x31, 0x02)]]);

    await connection.disconnect();
    expect(onDisconnect).not.toHaveBeenCalled();
    await expect(connectToCard(transport)).resolves.toBeDefined();
  });

  it('reports a lost link once, then rejects writes', async () => {
    const { connection, onDisconnect } = await connectToCard(createTransport());
    card.dropConnection();
    await expect(connection.writePacket(Uint8Array.of(0x50, 0, 1, 0, 0x2f))).rejects.toThrow('not connected');
    await connection.disconnect();
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('rejects a connection to a peripheral that is out of range', async () => {
    radio.mode = 'out_of_range';
    await expect(connectToCard(createTransport())).rejects.toThrow();
  });
});

it('does not create the manager, which prompts on iOS, before first use', () => {
  createPhoneTransport('ios');
  expect(radio.managerCount).toBe(0);
});

it.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('requests the permissions of Android API level %i', async (apiLevel, expectedPermissions) => {
  await createPhoneTransport('android', apiLevel).requestPermission();
  expect(PermissionsAndroid.requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});
