import {
  canReadClient,
  clientSchema,
  isResponsibleForClient,
  type TeamFollowUpPage,
  type TeamFollowUpQuery,
  teamFollowUpSchema,
} from '@cuemark/domain';
import { FieldPath } from 'firebase-admin/firestore';
import type { ServerContext } from '../../data/common/context';
import { parseRecord, parseRecords } from '../../data/common/records';
import { getOrganizationCollection } from '../../data/organizations/membership';
import { readManagedMembers } from './memberActivity';

export const TEAM_FOLLOW_UP_PAGE_SIZE = 500;

const storedFollowUpSchema = teamFollowUpSchema.omit({ clientName: true });
const namedClientSchema = clientSchema.pick({ name: true, assigneeId: true, unitPath: true, inPool: true });

async function readNamedClients({ firestore }: ServerContext, orgId: string, clientIds: readonly string[]) {
  const clients = getOrganizationCollection(firestore, orgId, 'clients');
  const references = [...new Set(clientIds)].map((id) => clients.doc(id));
  const fieldMask = [...Object.keys(namedClientSchema.shape), 'isTombstone'];
  const snapshots = references.length > 0 ? await firestore.getAll(...references, { fieldMask }) : [];
  return new Map(snapshots.map((snapshot) => [snapshot.id, parseRecord(namedClientSchema, snapshot)]));
}

/** Omits the follow-ups of clients that the caller can no longer read, as the rules do. */
export async function listTeamFollowUps(
  context: ServerContext,
  userId: string,
  { orgId, memberId, since, cursor }: TeamFollowUpQuery,
): Promise<TeamFollowUpPage> {
  const { actor, memberIds } = await readManagedMembers(context, { orgId, userId }, memberId);
  let query = getOrganizationCollection(context.firestore, orgId, 'followUps').where('at', '>=', since);
  if (memberId) query = query.where('authorId', '==', memberId);
  query = query.orderBy('at').orderBy(FieldPath.documentId()).limit(TEAM_FOLLOW_UP_PAGE_SIZE);
  if (cursor) query = query.startAfter(cursor.at, cursor.id);
  const page = parseRecords(storedFollowUpSchema, await query.get());
  const clientById = await readNamedClients(
    context,
    orgId,
    page.map(({ clientId }) => clientId),
  );
  const followUps = page.flatMap((followUp) => {
    const client = clientById.get(followUp.clientId);
    const isVisible = memberIds.has(followUp.authorId) ? canReadClient : isResponsibleForClient;
    return client && isVisible(actor, client) ? { ...followUp, clientName: client.name } : [];
  });
  const lastFollowUp = page[TEAM_FOLLOW_UP_PAGE_SIZE - 1];
  return { followUps, nextCursor: lastFollowUp ? { at: lastFollowUp.at, id: lastFollowUp.id } : null };
}
