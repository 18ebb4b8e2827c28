import {
  clientSchema,
  completeStages,
  computeRisk,
  createFigureContext,
  createRiskContext,
  figureClientSchema,
  FigureTally,
  getDaysUntilRelease,
  getOrganizationPath,
  getPoolIndexFields,
  type Membership,
  membershipSchema,
  type Organization,
  organizationSchema,
  POOL_SEARCH_FIELD,
  type RiskContext,
  splitIntoBatches,
} from '@cuemark/domain';
import type { z } from 'zod';
import type { ServerContext } from '../../data/common/context';
import { logFailure } from '../../data/common/logFailure';
import { addSyncStamp, parseRecord, parseRecords, readPages } from '../../data/common/records';
import { ANSWER_CHECKS, type AnswerCheck, runAnswerCheck } from './answerChecks';
import { readClients, readSupervisors, stageReassignment } from './assignments';
import { type Handover, HANDOVERS, runHandover } from './handover';
import { refreshUnitPaths } from './members';
import { saveMemberSummaries } from './memberSummaries';
import { getOrganizationCollection } from '../../data/organizations/membership';
import { type OrganizationSession, runAsServer } from './session';

export const DISPATCH_PAGE_SIZE = 50;
const SCAN_PAGE_SIZE = 2000;
/** A release also writes an access change per supervisor, and a commit holds at most 10 MiB. */
const TRANSACTION_SIZE = 200;

const scannedClientSchema = clientSchema
  .pick({
    id: true,
    status: true,
    inPool: true,
    assigneeId: true,
    unitPath: true,
    createdAt: true,
    reassignedAt: true,
    lastFollowUpAt: true,
    nextFollowUpAt: true,
    noReplyCount: true,
    riskScore: true,
    priority: true,
  })
  .extend(figureClientSchema.shape);

function planRefresh(
  client: z.infer<typeof scannedClientSchema>,
  organization: Organization,
  riskContext: RiskContext,
) {
  const { riskScore, priority } = computeRisk(client, riskContext);
  return {
    priority,
    isReleased: getDaysUntilRelease(client, organization, riskContext.now) === 0,
    changedRisk:
      riskScore === client.riskScore && priority === client.priority ? null : { riskScore, priority },
  };
}

/** Decides again on the locked documents, so that a follow-up or claim since the scan prevents the release. */
async function refreshClients(
  session: OrganizationSession,
  clientIds: string[],
  unindexedIds: ReadonlySet<string>,
): Promise<void> {
  const { organization } = session;
  const riskContext = createRiskContext(organization, session.now);
  const [clients, supervisors] = await Promise.all([
    readClients(session, clientIds),
    readSupervisors(session),
  ]);
  for (const client of clients) {
    const { isReleased, changedRisk } = planRefresh(client, organization, riskContext);
    if (changedRisk)
      session.transaction.update(session.getCollection('clients').doc(client.id), addSyncStamp(changedRisk));
    if (isReleased)
      stageReassignment(
        session,
        { ...client, ...changedRisk },
        { assignee: null, supervisors, kind: 'expired', actorId: null },
      );
    else if (client.inPool && unindexedIds.has(client.id))
      session.transaction.update(
        session.getCollection('clients').doc(client.id),
        getPoolIndexFields(client, true),
      );
  }
}

/**
 * Releases idle clients, refreshes risk, counts each member's figures and completes interrupted changes. It
 * writes only the clients that change, so a second run writes none.
 */
export async function refreshOrganization(context: ServerContext, orgId: string): Promise<void> {
  const organization = parseRecord(
    organizationSchema,
    await context.firestore.doc(getOrganizationPath(orgId)).get(),
  );
  // The organisation was deleted after its task was enqueued.
  if (!organization) return;
  const riskContext = createRiskContext(organization, context.now());
  const getCollection = (name: string) => getOrganizationCollection(context.firestore, orgId, name);
  const members = parseRecords(membershipSchema, await getCollection('memberships').get());
  const memberById = new Map<string | null, Membership>(members.map((member) => [member.userId, member]));
  const tallyByMember = new Map(members.map((member) => [member, new FigureTally()]));
  const stages = completeStages(organization.stages);
  const figureContext = createFigureContext({ ...organization, stages }, riskContext.today);
  const movedMembers = new Set<Membership>();
  const query = getCollection('clients').select(
    ...Object.keys(scannedClientSchema.shape),
    'isTombstone',
    POOL_SEARCH_FIELD,
  );
  for await (const page of readPages(query, SCAN_PAGE_SIZE)) {
    const clients = page.flatMap((snapshot) => parseRecord(scannedClientSchema, snapshot) ?? []);
    // Version 1.0 pooled clients without search prefixes.
    const unindexedIds = new Set(
      page
        .filter((snapshot) => snapshot.get('inPool') && !snapshot.get(POOL_SEARCH_FIELD))
        .map(({ id }) => id),
    );
    const staleIds: string[] = [];
    for (const client of clients) {
      const { priority, isReleased, changedRisk } = planRefresh(client, organization, riskContext);
      if (isReleased || changedRisk !== null || unindexedIds.has(client.id)) staleIds.push(client.id);
      const member = memberById.get(client.assigneeId);
      if (!member) continue;
      if (client.unitPath.at(-1) !== member.unitId) movedMembers.add(member);
      if (!isReleased) tallyByMember.get(member)?.addClient(client, priority, figureContext);
    }
    for (const clientIds of splitIntoBatches(staleIds, TRANSACTION_SIZE)) {
      await runAsServer(context, orgId, (session) => refreshClients(session, clientIds, unindexedIds));
    }
  }
  for (const member of movedMembers) await refreshUnitPaths(context, member);
  const answerChecks = context.firestore.collection(ANSWER_CHECKS).where('orgId', '==', orgId);
  for await (const page of readPages(answerChecks)) {
    for (const snapshot of page) await runAnswerCheck(snapshot.ref, snapshot.data() as AnswerCheck);
  }
  await saveMemberSummaries(context, orgId, tallyByMember);
}

/**
 * Completes interrupted handovers, then calls `dispatchRefresh` for each organisation. One organisation's failure
 * does not stop the others; the job rejects at the end, so that it is retried.
 */
export async function refreshOrganizations(
  context: ServerContext,
  dispatchRefresh = (orgId: string) => refreshOrganization(context, orgId),
): Promise<void> {
  for await (const page of readPages(context.firestore.collection(HANDOVERS))) {
    for (const snapshot of page) await runHandover(context, snapshot.data() as Handover);
  }
  const failedOrgIds: string[] = [];
  for await (const page of readPages(
    context.firestore.collection('organizations').select(),
    DISPATCH_PAGE_SIZE,
  )) {
    await Promise.all(
      page.map(({ id: orgId }) =>
        dispatchRefresh(orgId).catch((error: unknown) => {
          logFailure('dispatchRefresh', error, { orgId });
          failedOrgIds.push(orgId);
        }),
      ),
    );
  }
  if (failedOrgIds.length > 0)
    throw new Error(`dispatchRefresh failed for orgIds ${failedOrgIds.join(', ')}`);
}
