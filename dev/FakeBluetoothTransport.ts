import type {
  BluetoothConnection,
  BluetoothConnectOptions,
  BluetoothPeripheral,
  BluetoothState,
  BluetoothTransport,
  Unsubscribe,
} from '../src/types';
import { type FakeBluetoothPeripheral, SERVICE_UUID } from './FakeBluetoothPeripheral';

/** In `out_of_range` Bluetooth is on, but no peripheral answers. */
export type FakeBluetoothMode = 'on' | 'out_of_range' | 'off' | 'denied';

const POLL_INTERVAL_MS = 200;

export class FakeBluetoothTransport implements BluetoothTransport {
  private peripherals: FakeBluetoothPeripheral[] | null = null;

  constructor(
    private readonly getMode: () => FakeBluetoothMode,
    private readonly loadPeripherals: () => Promise<FakeBluetoothPeripheral[]>,
  ) {}

  /** The mode decides the permission, so there is no prompt. */
  async requestPermission(): Promise<void> {}

  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe {
    let reportedState: BluetoothState | undefined;
    const reportState = () => {
      const mode = this.getMode();
      if (mode !== 'on') this.peripherals?.forEach((peripheral) => peripheral.dropConnection());
      const state = mode === 'out_of_range' ? 'on' : mode;
      if (state === reportedState) return;
      reportedState = state;
      listener(state);
    };
    reportState();
    const timer = setInterval(reportState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  scanPeripherals(
    serviceUuid: string,
    onPeripheral: (peripheral: BluetoothPeripheral) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe {
    const advertisePeripherals = async () => {
      if (serviceUuid !== SERVICE_UUID) return;
      for (const { id, name } of await this.getReachablePeripherals()) onPeripheral({ id, name });
    };
    const timer = setInterval(() => void advertisePeripherals().catch(onError), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  async connect(peripheralId: string, options: BluetoothConnectOptions): Promise<BluetoothConnection> {
    const peripheral = (await this.getReachablePeripherals()).find(({ id }) => id === peripheralId);
    if (!peripheral) throw new Error(`Peripheral ${peripheralId} is unreachable in mode ${this.getMode()}`);
    return peripheral.acceptConnection(options);
  }

  private async getReachablePeripherals(): Promise<FakeBluetoothPeripheral[]> {
    if (!this.peripherals) {
      const peripherals = await this.loadPeripherals();
      this.peripherals ??= peripherals;
    }
    return this.getMode() === 'on' ? this.peripherals : [];
  }
}
