import { buf as computeCrc32 } from 'crc-32';
import type { BluetoothConnection, BluetoothConnectOptions } from '../src/types';
import { concatBytes } from '../src/utils/concatBytes';

// Transcribed from the protocol's README, not imported from the client, so that the two check each other.
export const SERVICE_UUID = '0000febb-0000-1000-8000-00805f9b34fb';
export const VERSION_UUID = 'adaf0100-4669-6c65-5472-616e73666572';
export const TRANSFER_UUID = 'adaf0200-4669-6c65-5472-616e73666572';

const STATUS = { ok: 0x01, error: 0x02, readOnly: 0x05 };
const HEADER_LENGTHS: Record<number, number> = { 0x10: 12, 0x12: 12, 0x30: 4, 0x50: 4 };
const ATT_HEADER_LENGTH = 3;

interface FakeRecording {
  fileName: string;
  startedAt: number;
  durationMs: number;
  content: Uint8Array;
}

const encodeUint16 = (value: number) => [value & 0xff, (value >>> 8) & 0xff];
const encodeUint32s = (...values: number[]) =>
  values.flatMap((value) => [...encodeUint16(value), ...encodeUint16(value >>> 16)]);

/** A recorder card or watch: the list, read and delete commands of a BLE File Transfer server. */
export class FakeBluetoothPeripheral {
  readonly contentByPath = new Map<string, Uint8Array>();
  /** The start of each read command, for tests of resumption. */
  readonly readRequests: { path: string; offset: number }[] = [];
  mtu = 23;
  protocolVersion = 4;
  responseDelayMs = 0;
  /** Each connection drops after it has sent this many bytes. */
  maxBytesPerConnection = Infinity;
  isReadOnly = false;
  private link: BluetoothConnectOptions | null = null;
  private openFilePath: string | null = null;

  constructor(
    readonly id: string,
    readonly name: string,
  ) {}

  addRecording({ content, ...metadata }: FakeRecording): void {
    const crc32 = (computeCrc32(content) >>> 0).toString(16).padStart(8, '0');
    const path = `/recordings/${metadata.fileName}`;
    this.contentByPath.set(path, content);
    this.contentByPath.set(`${path}.json`, new TextEncoder().encode(JSON.stringify({ ...metadata, crc32 })));
  }

  dropConnection(): void {
    const { link } = this;
    this.link = null;
    link?.onDisconnect();
  }

  acceptConnection(link: BluetoothConnectOptions): BluetoothConnection {
    if (this.link) throw new Error(`Peripheral ${this.id} is already connected`);
    if (link.serviceUuid !== SERVICE_UUID || link.characteristicUuid !== TRANSFER_UUID) {
      throw new Error(`Unknown characteristic ${link.serviceUuid}/${link.characteristicUuid}`);
    }
    this.link = link;
    this.openFilePath = null;
    const maxPacketLength = this.mtu - ATT_HEADER_LENGTH;
    let request: Uint8Array = new Uint8Array(0);
    let sentLength = 0;

    const assertConnected = () => {
      if (this.link !== link) throw new Error(`Peripheral ${this.id} is not connected`);
    };
    const sendResponse = (response: Uint8Array) => {
      for (let offset = 0; offset < response.length && this.link === link; offset += maxPacketLength) {
        const packet = response.slice(offset, offset + maxPacketLength);
        sentLength += packet.length;
        if (sentLength > this.maxBytesPerConnection) this.dropConnection();
        else link.onPacket(packet);
      }
    };

    return {
      maxPacketLength,
      writePacket: async (packet) => {
        assertConnected();
        if (packet.length > maxPacketLength)
          throw new Error(`Packet length ${packet.length} exceeds ${maxPacketLength}`);
        request = concatBytes([request, packet]);
        const response = this.executeCommand(request);
        if (!response) return;
        request = new Uint8Array(0);
        setTimeout(() => sendResponse(response), this.responseDelayMs);
      },
      readCharacteristic: async (characteristicUuid) => {
        assertConnected();
        if (characteristicUuid !== VERSION_UUID)
          throw new Error(`Characteristic ${characteristicUuid} is not readable`);
        return Uint8Array.from(encodeUint32s(this.protocolVersion));
      },
      disconnect: async () => {
        if (this.link === link) this.link = null;
      },
    };
  }

  /** Returns null while the path is incomplete. */
  private executeCommand(request: Uint8Array): Uint8Array | null {
    const view = new DataView(request.buffer);
    const command = view.getUint8(0);
    const headerLength = HEADER_LENGTHS[command];
    if (headerLength === undefined || request.length < headerLength) {
      throw new Error(`Command ${command} is unknown, or its header was split`);
    }
    if (command === 0x12) return this.readChunk(view.getUint32(4, true), view.getUint32(8, true));
    if (request.length < headerLength + view.getUint16(2, true)) return null;

    const path = new TextDecoder().decode(request.subarray(headerLength));
    if (command === 0x50) return this.listDirectory(path);
    if (command === 0x30) return Uint8Array.of(0x31, this.deleteFile(path));
    this.openFilePath = path;
    this.readRequests.push({ path, offset: view.getUint32(4, true) });
    return this.readChunk(view.getUint32(4, true), view.getUint32(8, true));
  }

  private readChunk(offset: number, maxLength: number): Uint8Array {
    const content = this.contentByPath.get(this.openFilePath ?? '');
    if (!content) return Uint8Array.of(0x11, STATUS.error, 0, 0, ...encodeUint32s(0, 0, 0));
    const chunk = content.subarray(offset, offset + maxLength);
    return concatBytes([[0x11, STATUS.ok, 0, 0], encodeUint32s(offset, content.length, chunk.length), chunk]);
  }

  private deleteFile(path: string): number {
    if (this.isReadOnly) return STATUS.readOnly;
    return this.contentByPath.delete(path) ? STATUS.ok : STATUS.error;
  }

  private listDirectory(directory: string): Uint8Array {
    const files = [...this.contentByPath].filter(([path]) => path.startsWith(`${directory}/`));
    const status = files.length > 0 ? STATUS.ok : STATUS.error;
    const encodeEntry = (entryIndex: number, name: string, sizeBytes: number) => {
      const nameBytes = new TextEncoder().encode(name);
      const flagsAndModificationTime = [0, 0, 0];
      const fields = encodeUint32s(entryIndex, files.length, ...flagsAndModificationTime, sizeBytes);
      return concatBytes([[0x51, status], encodeUint16(nameBytes.length), fields, nameBytes]);
    };
    return concatBytes([
      ...files.map(([path, content], index) =>
        encodeEntry(index, path.slice(directory.length + 1), content.length),
      ),
      encodeEntry(files.length, '', 0),
    ]);
  }
}
