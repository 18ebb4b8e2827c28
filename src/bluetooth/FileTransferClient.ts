import { strFromU8, strToU8 } from 'fflate';
import type { BluetoothConnection, BluetoothTransport } from '../types';
import { concatBytes } from '../utils/concatBytes';
import { runInBackground } from '../utils/logError';
import { createBluetoothError } from './bluetoothErrors';
import { ResponseBuffer } from './ResponseBuffer';

export const FILE_TRANSFER_SERVICE_UUID = '0000febb-0000-1000-8000-00805f9b34fb';
const VERSION_CHARACTERISTIC_UUID = 'adaf0100-4669-6c65-5472-616e73666572';
const TRANSFER_CHARACTERISTIC_UUID = 'adaf0200-4669-6c65-5472-616e73666572';

const MIN_PROTOCOL_VERSION = 4;
const READ_CHUNK_LENGTH = 8192;
/** Every other status is an error; InfiniTime sends negative LittleFS codes. */
const STATUS_OK = 0x01;
const DIRECTORY_FLAG = 0x01;

const COMMANDS = { read: 0x10, continueRead: 0x12, delete: 0x30, list: 0x50 };
const RESPONSES = {
  readData: { command: 0x11, headerLength: 16 },
  deleteStatus: { command: 0x31, headerLength: 2 },
  listEntry: { command: 0x51, headerLength: 28 },
};

function encodeReadRange(offset: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(8));
  view.setUint32(0, offset, true);
  view.setUint32(4, READ_CHUNK_LENGTH, true);
  return new Uint8Array(view.buffer);
}

function encodePathCommand(command: number, path: string, fields: ArrayLike<number> = []): Uint8Array {
  const pathBytes = strToU8(path);
  return concatBytes([[command, 0, pathBytes.length & 0xff, pathBytes.length >> 8], fields, pathBytes]);
}

function throwUnreachable(cause: unknown): never {
  throw createBluetoothError('device_unreachable', 'Bluetooth operation failed', { cause });
}

/** The list, read and delete commands of Adafruit's BLE File Transfer protocol, one at a time. */
export class FileTransferClient {
  private constructor(
    private readonly connection: BluetoothConnection,
    private readonly responses: ResponseBuffer,
  ) {}

  static async connect(transport: BluetoothTransport, peripheralId: string, onDisconnect?: () => void) {
    const responses = new ResponseBuffer();
    const connection = await transport
      .connect(peripheralId, {
        serviceUuid: FILE_TRANSFER_SERVICE_UUID,
        characteristicUuid: TRANSFER_CHARACTERISTIC_UUID,
        onPacket: (packet) => responses.appendPacket(packet),
        onDisconnect() {
          responses.close();
          onDisconnect?.();
        },
      })
      .catch(throwUnreachable);
    const client = new FileTransferClient(connection, responses);
    try {
      // The low byte suffices, whether the value has Adafruit's 32 bits or InfiniTime's 16.
      const [version = 0] = await connection
        .readCharacteristic(VERSION_CHARACTERISTIC_UUID)
        .catch(throwUnreachable);
      if (version >= MIN_PROTOCOL_VERSION) return client;
      throw createBluetoothError(
        'device_incompatible',
        `Protocol version ${version} is below ${MIN_PROTOCOL_VERSION}`,
      );
    } catch (error) {
      client.disconnect();
      throw error;
    }
  }

  /** The size of each file by name. Empty when `directory` does not exist. */
  async listFiles(directory: string): Promise<Map<string, number>> {
    await this.sendCommand(encodePathCommand(COMMANDS.list, directory));
    const sizeByName = new Map<string, number>();
    for (;;) {
      const header = await this.receiveHeader(RESPONSES.listEntry);
      if (header.getUint8(1) !== STATUS_OK) return sizeByName;
      const name = strFromU8(await this.responses.readBytes(header.getUint16(2, true)));
      const entryIndex = header.getUint32(4, true);
      const entryCount = header.getUint32(8, true);
      if (entryIndex >= entryCount) return sizeByName;
      if (!(header.getUint32(12, true) & DIRECTORY_FLAG)) sizeByName.set(name, header.getUint32(24, true));
    }
  }

  /** Any rejection but `device_file_unreadable` leaves the device in mid-command until it disconnects. */
  async readFile(
    { path, sizeBytes }: { path: string; sizeBytes: number },
    startOffset: number,
    onChunk: (chunk: Uint8Array) => unknown,
  ): Promise<void> {
    for (let offset = startOffset; offset < sizeBytes;) {
      await this.sendCommand(
        offset === startOffset
          ? encodePathCommand(COMMANDS.read, path, encodeReadRange(offset))
          : concatBytes([[COMMANDS.continueRead, STATUS_OK, 0, 0], encodeReadRange(offset)]),
      );
      const header = await this.receiveHeader(RESPONSES.readData);
      const status = header.getUint8(1);
      if (status !== STATUS_OK) {
        throw createBluetoothError(
          'device_file_unreadable',
          `Reading ${path} at offset ${offset} returned status ${status}`,
        );
      }
      const chunkOffset = header.getUint32(4, true);
      const totalLength = header.getUint32(8, true);
      const chunkLength = header.getUint32(12, true);
      const isLengthValid = chunkLength > 0 && chunkLength <= Math.min(READ_CHUNK_LENGTH, sizeBytes - offset);
      if (chunkOffset !== offset || totalLength !== sizeBytes || !isLengthValid) {
        const fields = JSON.stringify({ chunkOffset, totalLength, chunkLength });
        throw createBluetoothError(
          'device_incompatible',
          `Reading ${path} at offset ${offset} returned ${fields}`,
        );
      }
      await onChunk(await this.responses.readBytes(chunkLength));
      offset += chunkLength;
    }
  }

  /** False when the device refuses, as it does while its file system is read-only. */
  async deleteFile(path: string): Promise<boolean> {
    await this.sendCommand(encodePathCommand(COMMANDS.delete, path));
    return (await this.receiveHeader(RESPONSES.deleteStatus)).getUint8(1) === STATUS_OK;
  }

  disconnect(): void {
    this.responses.close();
    runInBackground('Disconnecting a Bluetooth device', this.connection.disconnect());
  }

  /** Every header fits the smallest packet of 20 bytes, so only a path is ever split. */
  private async sendCommand(command: Uint8Array): Promise<void> {
    const { maxPacketLength } = this.connection;
    for (let offset = 0; offset < command.length; offset += maxPacketLength) {
      await this.connection
        .writePacket(command.subarray(offset, offset + maxPacketLength))
        .catch(throwUnreachable);
    }
  }

  private async receiveHeader(expected: { command: number; headerLength: number }): Promise<DataView> {
    const header = await this.responses.readBytes(expected.headerLength);
    if (header[0] !== expected.command) {
      throw createBluetoothError(
        'device_incompatible',
        `Expected response ${expected.command}, received ${header[0]}`,
      );
    }
    return new DataView(header.buffer);
  }
}
