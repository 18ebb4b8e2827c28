import {
  type Client,
  createId,
  createWorkspaceRecord,
  getPrivateScope,
  type Schedule,
  type Task,
} from '@cuemark/domain';
import type { LocalDatabase, WriteTransaction } from '../storage';
import type { Workspace } from '../workspaces';
import type { AgendaItem } from './agenda';
import { stageFollowUp } from './followUps';
import { stageProductProgress } from './productStates';

export type TaskValues = Pick<Task, 'kind' | 'text' | 'dueDate' | 'dueTime' | 'clientId' | 'productId'>;

export function addTask(
  database: LocalDatabase,
  values: TaskValues & Partial<Pick<Task, 'id' | 'noteId' | 'startMs'>>,
  now: number,
): Promise<void> {
  return database.runTransaction((transaction) =>
    transaction.create('tasks', {
      ...createWorkspaceRecord(createId(), getPrivateScope(database.ownerId), now),
      noteId: null,
      startMs: 0,
      done: false,
      ...values,
    }),
  );
}

export function rescheduleItem(
  database: LocalDatabase,
  { kind, id }: AgendaItem,
  schedule: Schedule,
): Promise<void> {
  return database.runTransaction((transaction) => {
    if (kind === 'follow_up')
      transaction.update('clients', id, {
        nextFollowUpAt: schedule.dueDate,
        nextFollowUpTime: schedule.dueTime,
      });
    // Regeneration keeps a to-do whose `origin` is `user`.
    else if (kind === 'todo') transaction.update('todos', id, { ...schedule, origin: 'user' });
    else transaction.update('tasks', id, schedule);
  });
}

type StageChanges = (transaction: WriteTransaction) => void;

function planFollowUpCompletion(
  database: LocalDatabase,
  workspace: Workspace,
  { id: clientId, nextFollowUpAt }: Client,
  now: number,
): [StageChanges, StageChanges] {
  const id = createId();
  return [
    (transaction) => {
      const draft = { id, clientId, noteId: null, summary: '', at: now, nextAt: null };
      stageFollowUp(transaction, database, workspace, { ...draft, kind: 'other', outcome: 'replied' }, now);
      transaction.update('followUps', id, { replacedDate: nextFollowUpAt });
      transaction.update('clients', clientId, { nextFollowUpAt: null });
    },
    (transaction) => {
      transaction.remove('followUps', id);
      transaction.update('clients', clientId, { nextFollowUpAt });
    },
  ];
}

function planCompletion(
  database: LocalDatabase,
  workspace: Workspace,
  item: AgendaItem,
  now: number,
): [StageChanges, StageChanges] {
  if (item.kind === 'follow_up') return planFollowUpCompletion(database, workspace, item.record, now);
  const { id, client } = item;
  const collection = item.kind === 'todo' ? 'todos' : 'tasks';
  const productId =
    item.kind === 'appointment' && client?.ownerId === database.ownerId && item.record.productId;
  return [
    (transaction) => {
      transaction.update(collection, id, { done: true });
      if (client && productId)
        stageProductProgress(transaction, database, client.id, [productId], 'viewed', now);
    },
    (transaction) => {
      transaction.update(collection, id, { done: false });
      if (client && productId)
        transaction.update('clients', client.id, { productStates: client.productStates });
    },
  ];
}

/**
 * A follow-up is logged, and an appointment's product becomes Viewed. `workspace` is that of the item's client.
 * Resolves to a function that reverts the change.
 */
export async function completeItem(
  database: LocalDatabase,
  workspace: Workspace,
  item: AgendaItem,
  now: number,
): Promise<() => Promise<void>> {
  const [stageCompletion, stageReversal] = planCompletion(database, workspace, item, now);
  await database.runTransaction(stageCompletion);
  return () => database.runTransaction(stageReversal);
}
