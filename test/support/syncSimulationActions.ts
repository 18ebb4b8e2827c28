import { type Client, isBudgetOrdered, type Note } from '@cuemark/domain';
import { deleteClient } from '../../src/clients/clientChanges';
import { mergeClients, planMerge } from '../../src/duplicates';
import { removeTrashedNotes } from '../../src/notes/trash';
import { findChildren } from '../../src/storage';
import { resolveConflict } from '../../src/sync';
import { TEST_WORKSPACE } from './clientRecords';
import type { SyncDevice } from './SyncDevice';

/** Returns an integer from 0 to `bound - 1`. */
export type GetRandom = (bound: number) => number;

interface Step {
  device: SyncDevice;
  /** Unique in the run. */
  token: string;
  getRandom: GetRandom;
  /** The saved tokens that no user has deleted. */
  expectedTokens: Set<string>;
  moveNote?(noteId: string): unknown;
}
type Action<Row> = (step: Step, record: Row) => unknown;

export const findTokens = (value: unknown): string[] => JSON.stringify(value).match(/w\d+/g) ?? [];

/** For what the user deletes or overwrites knowingly. */
function excludeTokens({ expectedTokens }: Step, value: unknown): void {
  for (const token of findTokens(value)) expectedTokens.delete(token);
}

async function updateRecord({ device, token, expectedTokens }: Step, name, id: string, changes: object) {
  await device.updateRecord(name, id, changes);
  expectedTokens.add(token);
}

export async function createRecord({ device, token, expectedTokens }: Step, name, fields: object) {
  await device.createRecord(name, { id: token.replace('w', 'id'), ...fields });
  expectedTokens.add(token);
}

const insertToken: Action<Note> = (step, { id, body }) => {
  const getSeparator = () => [' ', '\n'][step.getRandom(2)];
  const words = body.match(/\s*\S+/g) ?? [];
  words.splice(step.getRandom(words.length + 1), 0, `${getSeparator()}${step.token}${getSeparator()}`);
  return updateRecord(step, 'notes', id, { body: words.join('') });
};

const findConflicts = ({ device }: Step, id: string) =>
  device.getConflicts().filter(({ recordId }) => recordId === id);

/** Adds, edits and removes the children of collection `name`, which hold their token in `textField`. */
function createChildActions(name, parentField: string, textField: string): Action<{ id: string }>[] {
  function pickChild({ device, getRandom }: Step, parentId: string) {
    const children = device.getRecords(name).filter((child) => child[parentField] === parentId);
    return children[getRandom(children.length)];
  }
  return [
    (step, { id }) => createRecord(step, name, { [parentField]: id, [textField]: step.token }),
    (step, { id }) => {
      const child = pickChild(step, id);
      return (
        child && updateRecord(step, name, child.id, { [textField]: `${child[textField]} ${step.token}` })
      );
    },
    (step, { id }) => {
      const child = pickChild(step, id);
      excludeTokens(step, child ?? '');
      return child && step.device.removeRecord(name, child.id);
    },
  ];
}

export const NOTE_ACTIONS: Action<Note>[] = [
  insertToken,
  insertToken,
  (step, { id, body }) => updateRecord(step, 'notes', id, { body: `${body} ${step.token}` }),
  (step, { id, title }) => {
    excludeTokens(step, title);
    return updateRecord(step, 'notes', id, { title: step.token });
  },
  (step, { id, body }) => {
    const tokens = findTokens(body);
    const replacedToken = tokens[step.getRandom(tokens.length)];
    excludeTokens(step, replacedToken);
    return updateRecord(step, 'notes', id, {
      body: body.replace(new RegExp(`${replacedToken}(?!\\d)`), step.token),
    });
  },
  ...createChildActions('todos', 'noteId', 'text'),
  ({ device }, { id }) => device.updateRecord('notes', id, { deletedAt: null }),
  ({ moveNote }, { id }) => moveNote?.(id),
  async (step, note) => {
    const { device } = step;
    await device.updateRecord('notes', note.id, { deletedAt: note.deletedAt ?? note.updatedAt });
    if (note.deletedAt === null && step.getRandom(2) === 0) return;
    excludeTokens(step, [
      device.getRecord('notes', note.id),
      findChildren(device.database, 'notes', note.id),
    ]);
    await removeTrashedNotes(device.database, [note.id]);
  },
];

const changePhone: Action<Client> = (step, { id, phone }) => {
  excludeTokens(step, [phone, findConflicts(step, id)]);
  return updateRecord(step, 'clients', id, { phone: step.token });
};

export const CLIENT_ACTIONS: Action<Client>[] = [
  changePhone,
  changePhone,
  ...['budgetMin', 'budgetMax'].map((field): Action<Client> => ({ device, getRandom }, client) => {
    const changes = { [field]: String(getRandom(100)) };
    return isBudgetOrdered({ ...client, ...changes }) && device.updateRecord('clients', client.id, changes);
  }),
  ...createChildActions('followUps', 'clientId', 'summary'),
  (step, client) => {
    const { device } = step;
    const other = device.getRecords('clients').find(({ id }) => id !== client.id);
    if (!other) return createRecord(step, 'clients', { phone: step.token });
    const [kept, duplicate] = step.getRandom(2) === 0 ? [client, other] : [other, client];
    return mergeClients(device, planMerge(device.database, TEST_WORKSPACE, kept, duplicate));
  },
  (step, { id, phone }) => {
    const [conflict] = findConflicts(step, id);
    if (!conflict) return undefined;
    excludeTokens(step, [phone, findConflicts(step, id).slice(1)]);
    return resolveConflict(step.device.database, conflict, 'local');
  },
  (step, client) => {
    const { database } = step.device;
    excludeTokens(step, [
      client,
      findConflicts(step, client.id),
      findChildren(database, 'clients', client.id),
    ]);
    return deleteClient(database, client.id);
  },
];
