import {
  assertFollowUpNotInFuture,
  type Client,
  createCommonError,
  createWorkspaceRecord,
  type FollowUp,
  type FollowUpActivity,
  getFollowUpActivity,
  getNextFollowUpDate,
  getRestoredFollowUpDate,
  NO_REPLY_LIMIT,
} from '@cuemark/domain';
import type { LocalDatabase, WriteTransaction } from '../storage';
import type { Workspace } from '../workspaces';
import { canAddFollowUp, canEditRecord } from './permissions';

export type FollowUpDraft = Pick<
  FollowUp,
  'id' | 'clientId' | 'noteId' | 'kind' | 'outcome' | 'summary' | 'at' | 'nextAt'
>;

/**
 * Extends the stored activity with the follow-ups that it does not include: all of a private client's,
 * and the unsynced ones of an organisation's client.
 */
export function getClientActivity(client: Client, followUps: readonly FollowUp[]): FollowUpActivity {
  const laterFollowUps = followUps.filter(({ at }) => at > (client.lastFollowUpAt ?? -1));
  const { lastFollowUpAt, noReplyCount } = getFollowUpActivity(laterFollowUps);
  const previousNoReplyCount = noReplyCount === laterFollowUps.length ? client.noReplyCount : 0;
  return {
    lastFollowUpAt: lastFollowUpAt ?? client.lastFollowUpAt,
    noReplyCount: Math.min(NO_REPLY_LIMIT, noReplyCount + previousNoReplyCount),
  };
}

export function getStoredClient(database: LocalDatabase, clientId: string): Client {
  const client = database.getTable('clients').get(clientId);
  if (!client) throw createCommonError('not_found', `clients/${clientId} does not exist`);
  return client;
}

/** For a manager's follow-up the server sets the client's next date, as only the owner writes the client. */
export function stageFollowUp(
  transaction: WriteTransaction,
  database: LocalDatabase,
  workspace: Workspace,
  draft: FollowUpDraft,
  now: number,
): void {
  assertFollowUpNotInFuture(draft, now);
  const createFollowUp = (replacedDate: FollowUp['replacedDate']) =>
    transaction.create('followUps', {
      ...createWorkspaceRecord(draft.id, workspace, now),
      ...draft,
      authorId: workspace.userId,
      replacedDate,
      // An organisation's follow-up must not reveal a private note.
      noteId:
        draft.noteId && database.getTable('notes').get(draft.noteId)?.orgId === workspace.orgId
          ? draft.noteId
          : null,
    });
  // The client changed hands while the form was open. The server accepts the follow-up as late.
  if (workspace.orgId !== null && !database.getTable('clients').get(draft.clientId))
    return createFollowUp(null);

  const client = getStoredClient(database, draft.clientId);
  if (!canAddFollowUp(workspace, client)) {
    throw createCommonError(
      'permission_denied',
      `${workspace.userId} cannot add a follow-up to ${client.id}`,
    );
  }
  const activity = getClientActivity(client, database.getTable('followUps').findBy('clientId', client.id));
  const nextFollowUpAt = getNextFollowUpDate(
    { ...client, ...activity },
    { ...draft, createdAt: now },
    workspace.timeZone,
  );
  createFollowUp(nextFollowUpAt === client.nextFollowUpAt ? null : client.nextFollowUpAt);
  if (canEditRecord(workspace, client)) transaction.update('clients', client.id, { nextFollowUpAt });
}

export function addFollowUp(
  database: LocalDatabase,
  workspace: Workspace,
  draft: FollowUpDraft,
  now: number,
): Promise<void> {
  return database.runTransaction((transaction) =>
    stageFollowUp(transaction, database, workspace, draft, now),
  );
}

export function removeFollowUp(database: LocalDatabase, followUp: FollowUp): Promise<void> {
  return database.runTransaction((transaction) => {
    transaction.remove('followUps', followUp.id);
    const client = database.getTable('clients').get(followUp.clientId);
    if (client?.ownerId !== database.ownerId) return;
    const followUps = database.getTable('followUps').findBy('clientId', client.id);
    transaction.update('clients', client.id, {
      nextFollowUpAt: getRestoredFollowUpDate(client, followUp, followUps),
    });
  });
}
