import { createCommonError, DAY_MS, hasErrorCode, type Note } from '@cuemark/domain';
import { dequal } from 'dequal';
import fc from 'fast-check';
import type { RemoteDocument, ServerConnection } from '../../src/types';
import { SyncDevice } from './SyncDevice';

const STEP_COUNT = 60;
const RANDOM_VALUE_COUNT = 997;
const CLOCK_OFFSETS_MS = [0, -400 * DAY_MS, 400 * DAY_MS];

/** Returns an integer from 0 to `bound - 1`. */
type GetRandom = (bound: number) => number;

interface SimulationOptions {
  seed: number;
  userId: string;
  /** One per device. */
  connections: ServerConnection[];
  advanceTime(durationMs: number): Promise<unknown>;
}

const getTokens = ({ title, body }: Note) => `${title} ${body}`.match(/w\d+/g) ?? [];

/** Delays and drops requests, loses replies after the commit, and delivers old snapshots again. */
function addFaults(
  { documents, functions }: ServerConnection,
  getRandom: GetRandom,
  isFaulty: () => boolean,
): ServerConnection {
  const hasFault = () => isFaulty() && getRandom(6) === 0;
  async function simulateTransmission() {
    if (hasFault()) await new Promise((resolve) => setTimeout(resolve, getRandom(60)));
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
        return documents.watchQuery(query, {
          onError,
          onDocuments(snapshot) {
            snapshots.push(snapshot);
            onDocuments(snapshot);
            if (hasFault()) onDocuments(snapshots[getRandom(snapshots.length)]);
          },
        });
      },
    },
  };
}

/**
 * Three devices type unique tokens while they disconnect and crash. Asserts that they converge, and that
 * every saved token survives unless a user who could see it deleted it.
 */
export async function runSyncSimulation({ seed, userId, connections, advanceTime }: SimulationOptions) {
  const randomValues = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: RANDOM_VALUE_COUNT });
  let randomIndex = 0;
  const getRandom: GetRandom = (bound) => randomValues[randomIndex++ % RANDOM_VALUE_COUNT] % bound;
  const pickItem = <Item>(items: Item[]) => items[getRandom(items.length)];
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

  async function saveToken(token: string, write: Promise<unknown>) {
    await write;
    expectedTokens.add(token);
  }

  function insertToken(device: SyncDevice, note: Note, token: string) {
    const words = note.body.match(/\s*\S+/g) ?? [];
    words.splice(getRandom(words.length + 1), 0, `${pickItem([' ', '\n'])}${token}${pickItem([' ', '\n'])}`);
    return saveToken(token, device.updateRecord('notes', note.id, { body: words.join('') }));
  }

  const noteActions: ((device: SyncDevice, note: Note, token: string) => Promise<unknown>)[] = [
    insertToken,
    insertToken,
    (device, { id, body }, token) =>
      saveToken(token, device.updateRecord('notes', id, { body: `${body} ${token}` })),
    (device, { id, title }, token) => {
      for (const replacedToken of title.match(/w\d+/g) ?? []) expectedTokens.delete(replacedToken);
      return saveToken(token, device.updateRecord('notes', id, { title: token }));
    },
    (device, { id, body }, token) => {
      const replacedToken = pickItem(body.match(/w\d+/g));
      expectedTokens.delete(replacedToken);
      return saveToken(
        token,
        device.updateRecord('notes', id, {
          body: body.replace(new RegExp(`${replacedToken}(?!\\d)`), token),
        }),
      );
    },
    (device, note) => {
      if (note.deletedAt === null)
        return device.updateRecord('notes', note.id, { deletedAt: note.updatedAt });
      for (const token of getTokens(note)) expectedTokens.delete(token);
      return device.removeRecord('notes', note.id);
    },
  ];

  async function runStep(device: SyncDevice, token: string) {
    const note = pickItem(device.getRecords('notes'));
    const choice = getRandom(20);
    if (choice < 3) device.setOnline(!device.network.getState().isOnline);
    else if (choice === 3) await device.restart();
    else if (choice === 4)
      Object.assign(device.files, { remainingChangeCount: getRandom(3), writtenFraction: getRandom(3) / 2 });
    else if (choice === 5 || !note)
      await saveToken(token, device.createRecord('notes', { id: token, body: token }));
    else await pickItem(noteActions)(device, note, token);
  }

  try {
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const device = pickItem(devices);
      if (device.files.hasCrashed) await device.restart();
      // Lets pulls that are being saved become visible, as the step edits what the device shows.
      await device.database.runTransaction(() => undefined);
      await runStep(device, `w${stepIndex}`).catch((error) => {
        if (!hasErrorCode(error, 'save_failed')) throw error;
      });
      if (getRandom(2) === 0) await advanceTime(getRandom(40));
    }

    isFaulty = false;
    for (const device of devices) {
      await device.restart();
      device.setOnline(true);
    }
    const hasConverged = () =>
      devices.every(
        (device) => device.isSynced && dequal(device.getRecords('notes'), devices[0].getRecords('notes')),
      );
    for (let pollCount = 0; pollCount < 400 && !hasConverged(); pollCount++) await advanceTime(100);

    const notes = devices[0].getRecords('notes');
    const actualTokens = new Set(notes.flatMap(getTokens));
    expect({
      seed,
      notes: devices.map((device) => device.getRecords('notes')),
      queue: devices.flatMap((device) => device.getQueue()),
      missingTokens: [...expectedTokens].filter((token) => !actualTokens.has(token)),
    }).toEqual({ seed, notes: devices.map(() => notes), queue: [], missingTokens: [] });
  } finally {
    for (const device of devices) device.engine.stop();
  }
}
