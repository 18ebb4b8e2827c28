import {
  type Client,
  createCommonError,
  type FollowUp,
  followUpSchema,
  getFollowUpActivity,
  getNextFollowUpDate,
  isResponsibleForClient,
  type Membership,
  NO_REPLY_LIMIT,
  type saveOrganizationFollowUpsContract,
} from '@cuemark/domain';
import type { z } from 'zod';
import type { ServerContext } from '../../data/common/context';
import { addSyncStamp, isLiveRecord, parseRecord } from '../../data/common/records';
import { readClients } from './assignments';
import { readLatestFollowUps, stageClientActivity } from './clientActivity';
import { canContributeToClient } from './clientContributors';
import { redirectMergedClients } from './duplicates';
import { addFollowUpCount, readFollowUpCounts, stageFollowUpCounts } from './memberActivity';
import { assertPermitted } from '../../data/organizations/membership';
import { type OrganizationSession, runAsMember } from './session';
import { readSubmissions, stageSubmissions, type Submission, type SubmittedRecord } from './submissions';

type Contract = typeof saveOrganizationFollowUpsContract;
type Result = z.infer<Contract['output']>['results'][number];

/** A client as it changes while a batch is applied. */
interface ClientState {
  client: Client;
  followUpById: Map<string, FollowUp>;
  isPermitted: boolean;
  isChanged: boolean;
}

async function readClientStates(
  session: OrganizationSession,
  author: Membership,
  records: readonly SubmittedRecord<'followUps'>[],
) {
  const clients = await readClients(
    session,
    records.map(({ clientId }) => clientId),
  );
  return Promise.all(
    clients.map(async (client): Promise<ClientState> => {
      // Each submitted record can back-date one of the latest follow-ups.
      const count = NO_REPLY_LIMIT + records.filter(({ clientId }) => clientId === client.id).length;
      const followUps = await readLatestFollowUps(session, client.id, count);
      return {
        client,
        followUpById: new Map(followUps.map((followUp) => [followUp.id, followUp])),
        isPermitted: await canContributeToClient(session, author, client),
        isChanged: false,
      };
    }),
  );
}

async function readOrganizationNoteIds(
  session: OrganizationSession,
  records: readonly SubmittedRecord<'followUps'>[],
): Promise<string[]> {
  const noteIds = new Set(records.flatMap(({ noteId }) => noteId ?? []));
  if (noteIds.size === 0) return [];
  const references = [...noteIds].map((id) => session.getCollection('notes').doc(id));
  const notes = await session.transaction.getAll(...references, { fieldMask: ['isTombstone'] });
  return notes.filter(isLiveRecord).map(({ id }) => id);
}

function assertAcceptable(
  { record, snapshot }: Submission<FollowUp>,
  state: ClientState,
  author: Membership,
): void {
  assertPermitted(
    !snapshot.exists ||
      (snapshot.get('ownerId') === author.userId && snapshot.get('clientId') === record.clientId),
    author,
    `replace followUpId ${record.id}`,
  );
  assertPermitted(state.isPermitted, author, `add a follow-up to clientId ${record.clientId}`);
}

function applyFollowUp(state: ClientState, followUp: FollowUp, isNew: boolean, timeZone: string): void {
  const { client, followUpById } = state;
  // The assignee's device writes the next date itself.
  if (isNew && client.assigneeId !== followUp.authorId) {
    const activity = getFollowUpActivity([...followUpById.values()]);
    client.nextFollowUpAt = getNextFollowUpDate({ ...client, ...activity }, followUp, timeZone);
  }
  followUpById.set(followUp.id, followUp);
  state.isChanged = true;
}

export function saveOrganizationFollowUps(
  context: ServerContext,
  userId: string,
  { orgId, records: submittedRecords }: z.infer<Contract['input']>,
): Promise<{ results: Result[] }> {
  return runAsMember(context, { orgId, userId }, 'member', async (session, author) => {
    // A device whose clock is ahead dates them in the future.
    const records = (await redirectMergedClients(session, submittedRecords)).map((record) => ({
      ...record,
      at: Math.min(record.at, session.now),
      createdAt: Math.min(record.createdAt, session.now),
    }));
    const [submissions, states, noteIds, counts] = await Promise.all([
      readSubmissions(session, 'followUps', records),
      readClientStates(session, author, records),
      readOrganizationNoteIds(session, records),
      readFollowUpCounts(session, userId),
    ]);

    function stageFollowUp(submission: Submission<FollowUp>): FollowUp {
      const { record, snapshot } = submission;
      const state = states.find(({ client }) => client.id === record.clientId);
      if (!state) throw createCommonError('not_found', `clientId ${record.clientId} does not exist`);
      assertAcceptable(submission, state, author);
      const stored = parseRecord(followUpSchema, snapshot);
      const followUp: FollowUp = {
        ...record,
        ownerId: userId,
        authorId: userId,
        workspace: 'org',
        orgId,
        createdAt: stored?.createdAt ?? record.createdAt,
        // The id of a private note must not reach the organisation.
        noteId: noteIds.find((id) => id === record.noteId) ?? null,
      };
      if (stored ? stored.isLate : !isResponsibleForClient(author, state.client)) followUp.isLate = true;
      else delete followUp.isLate;
      session.transaction.set(snapshot.ref, addSyncStamp(followUp));
      applyFollowUp(state, followUp, stored === null, session.organization.timeZone);
      if (stored) addFollowUpCount(counts, stored.at, -1);
      addFollowUpCount(counts, followUp.at, 1);
      return followUp;
    }

    const results = stageSubmissions(submissions, stageFollowUp);
    for (const { client, followUpById } of states.filter(({ isChanged }) => isChanged)) {
      stageClientActivity(session, client, [...followUpById.values()]);
    }
    stageFollowUpCounts(session, userId, counts);
    return { results };
  });
}
