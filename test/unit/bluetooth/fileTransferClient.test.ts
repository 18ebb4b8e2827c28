import fc from 'fast-check';
import { parseMetadata } from '../../../src/bluetooth/deviceRecordings';
import { FileTransferClient } from '../../../src/bluetooth/FileTransferClient';
import type { BluetoothTransport } from '../../../src/types';

// The hexadecimal packets are written by hand from the protocol's README, one group per field.

const removeSpaces = (hex: string) => hex.replace(/\s/g, '');

async function connectToScript(responses: string[], { packetLength = 20, version = [4, 0, 0, 0] } = {}) {
  const requests: string[] = [];
  const connect: BluetoothTransport['connect'] = async (_peripheralId, { onPacket }) => ({
    maxPacketLength: 20,
    readCharacteristic: async () => Uint8Array.from(version),
    disconnect: async () => {},
    async writePacket(packet) {
      const response = Buffer.from(removeSpaces(responses[requests.length] ?? ''), 'hex');
      requests.push(Buffer.from(packet).toString('hex'));
      for (let offset = 0; offset < response.length; offset += packetLength) {
        await onPacket(response.subarray(offset, offset + packetLength));
      }
    },
  });
  return { client: await FileTransferClient.connect({ connect } as BluetoothTransport, 'card'), requests };
}

it('lists files, not directories, however the entries are split into packets', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 100 }), async (packetLength) => {
      const entries = `51 01 0200 00000000 02000000 00000000 0102030405060708 39300000 c3a9
        51 01 0100 01000000 02000000 01000000 0000000000000000 00000000 64
        51 01 0000 02000000 02000000 00000000 0000000000000000 00000000`;
      const { client, requests } = await connectToScript([entries], { packetLength });
      expect(await client.listFiles('/r')).toEqual(new Map([['é', 12345]]));
      expect(requests).toEqual([removeSpaces('50 00 0200 2f72')]);
    }),
    { seed: 1, numRuns: 30 },
  ));

it('reads from an offset, and continues after a chunk that is shorter than requested', async () => {
  const { client, requests } = await connectToScript([
    '11 01 0000 02000000 05000000 02000000 aabb',
    '11 01 0000 04000000 05000000 01000000 cc',
  ]);
  const bytes: number[] = [];
  await client.readFile({ path: '/a', sizeBytes: 5 }, 2, (chunk) => bytes.push(...chunk));
  expect(bytes).toEqual([0xaa, 0xbb, 0xcc]);
  expect(requests).toEqual(
    ['10 00 0200 02000000 00200000 2f61', '12 01 0000 04000000 00200000'].map(removeSpaces),
  );
});

it.each([
  ['another offset', '11 01 0000 01000000 05000000 01000000 aa'],
  ['another total length', '11 01 0000 00000000 06000000 01000000 aa'],
  ['an empty chunk', '11 01 0000 00000000 05000000 00000000'],
  ['a chunk past the end', '11 01 0000 00000000 05000000 ffffffff'],
  ['another command', '21 01 0000 00000000 05000000 01000000 aa'],
])('rejects a read response with %s', async (_description, response) => {
  const { client } = await connectToScript([response]);
  await expect(client.readFile({ path: '/a', sizeBytes: 5 }, 0, jest.fn())).rejects.toMatchObject({
    code: 'device_incompatible',
  });
});

it('stays usable after the device fails to read a file', async () => {
  const { client } = await connectToScript(['11 02 0000 00000000 00000000 00000000', '31 01']);
  await expect(client.readFile({ path: '/a', sizeBytes: 5 }, 0, jest.fn())).rejects.toMatchObject({
    code: 'device_file_unreadable',
  });
  expect(await client.deleteFile('/b')).toBe(true);
});

it("accepts InfiniTime's 16-bit version and negative status codes", async () => {
  const { client, requests } = await connectToScript(['31 01', '31 fe'], { version: [4, 0] });
  expect([await client.deleteFile('/a'), await client.deleteFile('/a')]).toEqual([true, false]);
  expect(requests[0]).toBe(removeSpaces('30 00 0200 2f61'));
});

it('times out when the device stops responding', async () => {
  jest.useFakeTimers();
  const { client } = await connectToScript(['51 01']);
  const assertion = expect(client.listFiles('/r')).rejects.toMatchObject({ code: 'device_unreachable' });
  await jest.advanceTimersByTimeAsync(15_000);
  await assertion;
  jest.useRealTimers();
});

describe('parseMetadata', () => {
  const metadata = { fileName: 'a.m4a', startedAt: 1799312400000, durationMs: 1000, crc32: 'CBF43926' };

  it('accepts a byte order mark, CRLF, extra fields and an ISO 8601 time', () => {
    const json = JSON.stringify(
      { ...metadata, startedAt: '2027-01-07T10:00:00+01:00', battery: 80 },
      null,
      2,
    );
    expect(parseMetadata(Buffer.from(`\ufeff${json.replace(/\n/g, '\r\n')}`))).toEqual({
      ...metadata,
      crc32: 0xcbf43926,
    });
  });

  it.each([{ fileName: '../boot.m4a' }, { crc32: undefined }, { durationMs: -1 }, { startedAt: 9e15 }])(
    'rejects %j',
    (changes) => {
      expect(() => parseMetadata(Buffer.from(JSON.stringify({ ...metadata, ...changes })))).toThrow(
        'documented schema',
      );
    },
  );
});
