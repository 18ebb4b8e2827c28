import { createCommonError, DAY_MS, hasErrorCode, isBudgetOrdered } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import { dequal } from 'dequal';
import fc from 'fast-check';
import type { RemoteDocument, ServerConnection } from '../../src/types';
import { SyncDevice } from './SyncDevice';
import {
  CLIENT_ACTIONS,
  createRecord,
  findTokens,
  type GetRandom,
  NOTE_ACTIONS,
} from './syncSimulationActions';

const STEP_COUNT = 80;
const COLLECTION_NAMES = ['notes', 'todos', 'clients', 'followUps'] as const;
const RANDOM_VALUE_COUNT = 1999;
const MAX_LATENCY_MS = 100;
/** By seed: edits come faster than pushes, or slower. */
const MAX_STEP_INTERVALS_MS = [40, 150, 400];
const CLOCK_OFFSETS_MS = [0, -400 * DAY_MS, 400 * DAY_MS];

interface SimulationOptions {
  seed: number;
  userId: string;
  /** One per device. */
  connections: ServerConnection[];
  advanceTime(durationMs: number): Promise<unknown>;
  /** Moves a note to an organisation on the server. */
  moveNote?(noteId: string): unknown;
}

/** Delays requests and snapshots, drops requests, loses replies after the commit, and repeats old snapshots. */
function addFaults(
  { documents, functions }: ServerConnection,
  getRandom: GetRandom,
  isFaulty: () => boolean,
): ServerConnection {
  const hasFault = () => isFaulty() && getRandom(6) === 0;
  const simulateLatency = () => new Promise((resolve) => setTimeout(resolve, getRandom(MAX_LATENCY_MS)));
  async function simulateTransmission() {
    await simulateLatency();
    if (hasFault()) throw createCommonError('network_unavailable', 'Simulated loss');
  }
  async function sendRequest<Result>(request: () => Promise<Result>) {
    await simulateTransmission();
    const result = await request();
    await simulateTransmission();
    return result;
  }
  return {
    functions: { call: (contract, input) => sendRequest(() => functions.call(contract, input)) },
    documents: {
      ...documents,
      getDocument: (path) => sendRequest(() => documents.getDocument(path)),
      queryDocuments: (query) => sendRequest(() => documents.queryDocuments(query)),
      runTransaction: (paths, plan) => sendRequest(() => documents.runTransaction(paths, plan)),
      watchQuery(query, { onDocuments, onError }) {
        const snapshots: RemoteDocument[][] = [];
        const mutex = new Mutex();
        let isSubscribed = true;
        async function deliverSnapshot(snapshot: RemoteDocument[]) {
          if (snapshot.length > 0) await simulateLatency();
          if (!isSubscribed) return;
          snapshots.push(snapshot);
          onDocuments(snapshot);
          if (hasFault()) onDocuments(snapshots[getRandom(snapshots.length)]);
        }
        const unsubscribe = documents.watchQuery(query, {
          onError,
          onDocuments: (snapshot) => void mutex.runExclusive(() => deliverSnapshot(snapshot)),
        });
        return () => {
          isSubscribed = false;
          unsubscribe();
        };
      },
    },
  };
}

/**
 * Three devices type unique tokens while they disconnect and crash. Asserts that they converge on valid
 * records, and that every saved token survives, in a record or a conflict, unless a user who could see it deleted it.
 */
export async function runSyncSimulation({
  seed,
  userId,
  connections,
  advanceTime,
  moveNote,
}: SimulationOptions) {
  const randomValues = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: RANDOM_VALUE_COUNT });
  let randomIndex = 0;
  const getRandom: GetRandom = (bound) => randomValues[randomIndex++ % RANDOM_VALUE_COUNT] % bound;
  const pickItem = <Item>(items: Item[]) => items[getRandom(items.length)];
  // With an odd seed, all devices compete for one note and one client.
  const pickRecord = <Row>(records: Row[]) => (seed % 2 === 1 ? records[0] : pickItem(records));
  const maxStepIntervalMs = MAX_STEP_INTERVALS_MS[seed % MAX_STEP_INTERVALS_MS.length];
  let isFaulty = true;
  const devices = await Promise.all(
    connections.map((connection) =>
      SyncDevice.start(
        userId,
        addFaults(connection, getRandom, () => isFaulty),
      ),
    ),
  );
  devices.forEach((device, index) => (device.clockOffsetMs = CLOCK_OFFSETS_MS[index]));
  const expectedTokens = new Set<string>();

  async function runStep(device: SyncDevice, token: string) {
    const step = { device, token, getRandom, expectedTokens, moveNote };
    const [note, client] = [pickRecord(device.getRecords('notes')), pickRecord(device.getRecords('clients'))];
    const choice = getRandom(28);
    if (choice < 4) device.setOnline(!device.network.getState().isOnline);
    else if (choice === 4) await device.restart();
    else if (choice === 5)
      Object.assign(device.files, { remainingChangeCount: getRandom(3), writtenFraction: getRandom(3) / 2 });
    else if (choice < 16)
      await (client
        ? pickItem(CLIENT_ACTIONS)(step, client)
        : createRecord(step, 'clients', { phone: token }));
    else if (choice === 16 || !note) await createRecord(step, 'notes', { body: token });
    else await pickItem(NOTE_ACTIONS)(step, note);
  }

  try {
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const device = pickItem(devices);
      if (device.files.hasCrashed) await device.restart();
      // Lets pulls that are being saved become visible, as the step edits what the device shows.
      await device.database.runTransaction(() => undefined);
      await runStep(device, `w${stepIndex}`).catch((error) => {
        if (!hasErrorCode(error, 'save_failed', 'merge_has_conflict', 'merge_outdated')) throw error;
      });
      if (getRandom(2) === 0) await advanceTime(getRandom(maxStepIntervalMs));
    }

    isFaulty = false;
    for (const device of devices) {
      await device.restart();
      device.setOnline(true);
    }
    const getTables = (device: SyncDevice) => COLLECTION_NAMES.map((name) => device.getRecords(name));
    const hasConverged = () =>
      devices.every((device) => device.isSynced && dequal(getTables(device), getTables(devices[0])));
    for (let pollCount = 0; pollCount < 400 && !hasConverged(); pollCount++) await advanceTime(100);

    const [notes, todos, clients, followUps] = getTables(devices[0]);
    const parentIds = [...notes, ...clients].map(({ id }) => id);
    const visibleChildren = [...todos, ...followUps].filter((child) =>
      parentIds.includes(child.noteId ?? child.clientId),
    );
    const actualTokens = findTokens([
      notes,
      clients,
      visibleChildren,
      devices.map((device) => device.getConflicts()),
    ]);
    expect({
      seed,
      tables: devices.map(getTables),
      queue: devices.flatMap((device) => device.getQueue()),
      lostTokens: [...expectedTokens].filter((token) => !actualTokens.includes(token)),
      invalidClients: clients.filter((client) => !isBudgetOrdered(client)),
    }).toEqual({
      seed,
      tables: devices.map(() => getTables(devices[0])),
      queue: [],
      lostTokens: [],
      invalidClients: [],
    });
  } finally {
    for (const device of devices) device.engine.stop();
  }
}
