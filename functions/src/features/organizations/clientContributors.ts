import { canManageUnit, type Client, isResponsibleForClient, type Membership } from '@cuemark/domain';
import { readHistory } from './assignments';
import { findMember, type OrganizationSession, readUnits } from './session';

async function isOrManagesUser(
  session: OrganizationSession,
  author: Membership,
  userId: string,
): Promise<boolean> {
  if (author.userId === userId || author.role === 'admin') return true;
  const member = author.role === 'manager' ? await findMember(session, userId) : null;
  return member !== null && canManageUnit(author, member.unitId, await readUnits(session));
}

/**
 * Whether `author` may add follow-ups and comments. Former assignees and their managers may too, because a
 * device that is offline does not know that the client has changed hands.
 */
export async function canContributeToClient(
  session: OrganizationSession,
  author: Membership,
  client: Client,
): Promise<boolean> {
  if (isResponsibleForClient(author, client)) return true;
  const history = await readHistory(session, client.id);
  for (const userId of new Set(history.flatMap(({ previousAssigneeId }) => previousAssigneeId ?? []))) {
    if (await isOrManagesUser(session, author, userId)) return true;
  }
  return false;
}
