import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import { FakeBluetoothPeripheral } from '../../../dev/FakeBluetoothPeripheral';
import { type FakeBluetoothMode, FakeBluetoothTransport } from '../../../dev/FakeBluetoothTransport';
import { DeviceManager, PAIRED_DEVICES } from '../../../src/bluetooth';
import { getMediaPath } from '../../../src/storage';
import { createTestDatabase } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';

const AUDIO_PATH = '/recordings/REC0001.M4A';
const RECORDING = {
  fileName: 'REC0001.M4A',
  startedAt: Date.UTC(2027, 0, 5, 9),
  durationMs: 61_000,
  content: Uint8Array.from({ length: 30_000 }, (_, index) => index % 251),
};

function createCard(settings: Partial<FakeBluetoothPeripheral> = {}) {
  const card = Object.assign(new FakeBluetoothPeripheral('card', 'Card'), { responseDelayMs: 10 }, settings);
  card.addRecording(RECORDING);
  return card;
}

const getAudioReadOffsets = (card: FakeBluetoothPeripheral) =>
  card.readRequests.filter(({ path }) => path === AUDIO_PATH).map(({ offset }) => offset);

async function launchApp(card: FakeBluetoothPeripheral, files = new MemoryFileStore()) {
  const radio = { mode: 'on' as FakeBluetoothMode };
  const database = await createTestDatabase({ files });
  const lifecycle = createStore(() => ({ isForeground: true }));
  const transport = new FakeBluetoothTransport(
    () => radio.mode,
    async () => [card],
  );
  const clock = { now: () => Date.now(), getTimeZone: () => 'UTC' };
  const devices = new DeviceManager({ database, files, lifecycle, transport, clock });
  const getNotes = () => database.getTable('notes').getAll();
  return {
    radio,
    database,
    files,
    lifecycle,
    devices,
    getNotes,
    getLink: () => devices.store.getState().linkByDeviceId.card,
    async expectOneIntactNote() {
      const [note, ...otherNotes] = getNotes();
      expect(otherNotes).toEqual([]);
      expect(
        Buffer.compare(await files.readBytes(getMediaPath(note.id, note.audio!)), RECORDING.content),
      ).toBe(0);
    },
  };
}

async function pairCard(card: FakeBluetoothPeripheral, elapsedMs = 10_000, files?: MemoryFileStore) {
  const app = await launchApp(card, files);
  await app.devices.startDiscovery();
  await app.devices.pairDevice(card, 'card');
  app.devices.stopDiscovery();
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return app;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

it.each(['card', 'watch'] as const)('discovers, pairs and copies from a %s', async (kind) => {
  const card = createCard();
  const app = await launchApp(card);
  expect(app.devices.store.getState().bluetooth).toBe('unknown');
  await app.devices.startDiscovery();
  await jest.advanceTimersByTimeAsync(1000);
  expect(app.devices.store.getState().discovered).toEqual([{ id: 'card', name: 'Card' }]);

  await app.devices.pairDevice(card, kind);
  await jest.advanceTimersByTimeAsync(1000);
  expect(app.getNotes()).toMatchObject([
    {
      source: kind,
      deviceName: expect.stringMatching(/\w/),
      status: 'local',
      createdAt: RECORDING.startedAt,
      durationMs: 61_000,
      audio: { extension: 'm4a' },
    },
  ]);
  await app.expectOneIntactNote();
  expect(card.contentByPath.size).toBe(0);
  expect(app.getLink()).toEqual({ isConnected: true, progress: null, failures: [], error: null });
});

it('resumes at its offset for any MTU and point of disconnection', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 23, max: 512 }),
      fc.integer({ min: 9000, max: 30_600 }),
      async (mtu, maxBytesPerConnection) => {
        const card = createCard({ mtu, maxBytesPerConnection });
        const app = await pairCard(card, 5000);
        await app.devices.dispose();
        await app.expectOneIntactNote();
        const offsets = getAudioReadOffsets(card);
        expect(new Set(offsets).size).toBe(offsets.length);
        expect(card.contentByPath.size).toBe(0);
      },
    ),
    { seed: 1, numRuns: 25 },
  ));

it('remembers the device and resumes after a restart', async () => {
  const card = createCard({ maxBytesPerConnection: 20_000 });
  const firstLaunch = await pairCard(card, 500);
  expect(firstLaunch.getLink()).toMatchObject({
    isConnected: false,
    progress: { fraction: 16_384 / 30_000 },
  });
  await firstLaunch.devices.dispose();

  const app = await launchApp(card, firstLaunch.files);
  await jest.advanceTimersByTimeAsync(1000);
  await app.expectOneIntactNote();
  expect(getAudioReadOffsets(card)).toEqual([0, 16_384]);
});

it.each(['out_of_range', 'off', 'denied'] as const)(
  'copies automatically once the mode %s ends',
  async (mode) => {
    const card = createCard();
    const app = await pairCard(card, 1000);
    app.radio.mode = mode;
    card.addRecording({ ...RECORDING, startedAt: RECORDING.startedAt + 1 });
    await jest.advanceTimersByTimeAsync(8000);
    expect([app.getLink().isConnected, app.getNotes().length]).toEqual([false, 1]);
    app.radio.mode = 'on';
    await jest.advanceTimersByTimeAsync(6000);
    expect([app.getLink().isConnected, app.getNotes().length]).toEqual([true, 2]);
  },
);

it('finishes a transfer in the background, then disconnects until the app returns', async () => {
  const app = await pairCard(createCard(), 25);
  app.lifecycle.setState({ isForeground: false });
  await jest.advanceTimersByTimeAsync(1000);
  await app.expectOneIntactNote();
  expect(app.getLink().isConnected).toBe(false);
  app.lifecycle.setState({ isForeground: true });
  await jest.advanceTimersByTimeAsync(100);
  expect(app.getLink().isConnected).toBe(true);
});

it('makes one note of a file that is listed under two names', async () => {
  const card = createCard();
  card.addRecording({ ...RECORDING, fileName: 'copy of 会议.m4a' });
  await (await pairCard(card)).expectOneIntactNote();
  expect(card.contentByPath.size).toBe(0);
});

it('does not reimport a deleted note from a read-only device', async () => {
  const card = createCard({ isReadOnly: true });
  const app = await pairCard(card);
  await app.database.runTransaction((transaction) => transaction.remove('notes', app.getNotes()[0].id));
  await jest.advanceTimersByTimeAsync(30_000);
  expect([app.getNotes(), getAudioReadOffsets(card), card.contentByPath.size]).toEqual([[], [0], 2]);
});

it('leaves a damaged file on the device, and downloads it again only on request', async () => {
  const card = createCard();
  card.contentByPath.set(AUDIO_PATH, RECORDING.content.slice().fill(7, 100, 101));
  const app = await pairCard(card, 30_000);
  expect([app.getNotes(), getAudioReadOffsets(card), card.contentByPath.size]).toEqual([[], [0], 2]);
  expect(app.getLink().failures).toMatchObject([
    { fileName: 'REC0001.M4A', error: { code: 'device_checksum_mismatch' } },
  ]);

  card.contentByPath.set(AUDIO_PATH, RECORDING.content);
  await Promise.all([app.devices.retryTransfers('card'), jest.advanceTimersByTimeAsync(1000)]);
  await app.expectOneIntactNote();
  expect(app.getLink().failures).toEqual([]);
});

it('deletes nothing from the device until the note is stored', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const card = createCard();
  const app = await pairCard(card, 0);
  jest.spyOn(app.database, 'runTransaction').mockRejectedValueOnce(new Error('ENOSPC'));
  await jest.advanceTimersByTimeAsync(1000);
  expect([app.getNotes(), card.contentByPath.size]).toEqual([[], 2]);
  expect(app.getLink().error).toMatchObject({ message: 'ENOSPC' });
  await jest.advanceTimersByTimeAsync(30_000);
  await app.expectOneIntactNote();
});

it('reports unusable files without blocking the others, and skips a recording in progress', async () => {
  const card = createCard();
  card.contentByPath.set('/recordings/broken.json', Buffer.from('{"fileName":'));
  card.contentByPath.set('/recordings/REC0002.M4A', RECORDING.content);
  card.addRecording({ ...RECORDING, fileName: 'firmware.bin', startedAt: 1 });
  const app = await pairCard(card);
  await app.expectOneIntactNote();
  expect(app.getLink().failures).toMatchObject([
    { fileName: 'broken.json', error: { code: 'device_metadata_invalid' } },
    { fileName: 'firmware.bin', error: { code: 'device_format_unsupported' } },
  ]);
  expect(card.contentByPath.size).toBe(4);
});

it.each([
  ['file_too_large', 500 * 1024 * 1024 + 1],
  ['device_storage_full', 90 * 1024 * 1024],
])('refuses with %s before reading', async (expectedCode, length) => {
  const card = createCard();
  card.contentByPath.set(AUDIO_PATH, { length } as Uint8Array);
  const app = await pairCard(
    card,
    1000,
    Object.assign(new MemoryFileStore(), { availableBytes: 100 * 1024 * 1024 }),
  );
  expect(app.getLink().failures).toMatchObject([{ error: { code: expectedCode } }]);
  expect(getAudioReadOffsets(card)).toEqual([]);
});

it('does not pair a device with an older protocol version', async () => {
  const card = createCard({ protocolVersion: 2 });
  const app = await launchApp(card);
  await expect(app.devices.pairDevice(card, 'card')).rejects.toMatchObject({ code: 'device_incompatible' });
  expect(app.database.getLocalTable(PAIRED_DEVICES).getAll()).toEqual([]);
});

it('stops copying from an unpaired device and removes its partial file', async () => {
  const card = createCard();
  const app = await pairCard(card, 35);
  await app.devices.unpairDevice('card');
  await jest.advanceTimersByTimeAsync(30_000);
  expect([
    app.getNotes(),
    app.database.getLocalTable(PAIRED_DEVICES).getAll(),
    card.contentByPath.size,
  ]).toEqual([[], [], 2]);
  expect(await app.files.listDirectory('transfers')).toEqual([]);
});
