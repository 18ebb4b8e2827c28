import {
  type Client,
  CLIENT_SERVER_FIELDS,
  clientSchema,
  computeRisk,
  createCommonError,
  type createOrganizationClientsContract,
  createRiskContext,
} from '@cuemark/domain';
import type { z } from 'zod';
import type { ServerContext } from '../../data/common/context';
import { addSyncStamp, parseRecord } from '../../data/common/records';
import { type Assignee, getAssignmentFields, readAssignee, stageHistoryEntry } from './assignments';
import { createRefusal, readSubmissions } from './submissions';
import { type OrganizationSession, readUnits, runAsMember } from './session';

type Contract = typeof createOrganizationClientsContract;
type Result = z.infer<Contract['output']>['results'][number];

function stageClient(
  session: OrganizationSession,
  record: Client,
  creatorId: string,
  assignee: Assignee | null,
): Client {
  const { organization, now } = session;
  const fields: Client = {
    ...record,
    ...CLIENT_SERVER_FIELDS,
    ...getAssignmentFields(record, assignee),
    workspace: 'org',
    orgId: organization.id,
    createdAt: now,
  };
  const { riskScore, priority } = computeRisk(fields, createRiskContext(organization, now));
  const client = { ...fields, riskScore, priority };
  session.transaction.set(session.getCollection('clients').doc(client.id), addSyncStamp(client));
  stageHistoryEntry(session, {
    clientId: client.id,
    kind: 'created',
    actorId: creatorId,
    previousAssigneeId: creatorId,
    assigneeId: client.assigneeId,
  });
  return client;
}

/** Assigns each new client to its creator, or to the pool once the creator is at the claim limit. */
export function createOrganizationClients(
  context: ServerContext,
  userId: string,
  { orgId, records }: z.infer<Contract['input']>,
): Promise<{ results: Result[] }> {
  return runAsMember(context, { orgId, userId }, 'member', async (session, actor) => {
    const creator = await readAssignee(session, actor, await readUnits(session));
    let { remainingCapacity } = creator;
    const results = (await readSubmissions(session, 'clients', records)).map(
      ({ record, snapshot }): Result => {
        const { id } = record;
        let client = parseRecord(clientSchema, snapshot);
        if (!client) {
          if (snapshot.exists && snapshot.get('ownerId') !== userId) {
            return createRefusal(
              id,
              createCommonError('not_found', `clientId ${id} was removed by another member`),
            );
          }
          client = stageClient(session, record, userId, remainingCapacity > 0 ? creator : null);
          remainingCapacity -= 1;
        }
        return client.assigneeId === userId
          ? { id, outcome: 'saved', record: client }
          : { id, outcome: 'pooled' };
      },
    );
    return { results };
  });
}
