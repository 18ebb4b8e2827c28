import { concatBytes } from '../utils/concatBytes';
import { createBluetoothError } from './bluetoothErrors';

const INACTIVITY_TIMEOUT_MS = 15_000;

/** Joins notifications into a byte stream: a response can span packets, and a packet can hold several. */
export class ResponseBuffer {
  private packets: Uint8Array[] = [];
  private bufferedLength = 0;
  private isClosed = false;
  private notifyReader: (() => void) | null = null;

  appendPacket(packet: Uint8Array): void {
    this.packets.push(packet);
    this.bufferedLength += packet.length;
    this.notifyReader?.();
  }

  close(): void {
    this.isClosed = true;
    this.notifyReader?.();
  }

  /** Supports one pending call at a time. */
  async readBytes(length: number): Promise<Uint8Array> {
    while (this.bufferedLength < length) {
      if (this.isClosed) {
        throw createBluetoothError(
          'device_unreachable',
          `Link closed or timed out after ${this.bufferedLength} of ${length} bytes`,
        );
      }
      const timer = setTimeout(() => this.close(), INACTIVITY_TIMEOUT_MS);
      await new Promise<void>((resolve) => (this.notifyReader = resolve));
      clearTimeout(timer);
    }
    const bytes = concatBytes(this.packets);
    this.packets = [bytes.subarray(length)];
    this.bufferedLength -= length;
    return bytes.slice(0, length);
  }
}
