import { type Client, hasMinimumRole } from '@cuemark/domain';
import type { Workspace } from '../workspaces';

export function canEditRecord({ userId }: Workspace, { ownerId }: { ownerId: string | null }): boolean {
  return ownerId === userId;
}

export function canAddFollowUp(workspace: Workspace, client: Client): boolean {
  return canEditRecord(workspace, client) || (hasMinimumRole(workspace, 'manager') && !client.inPool);
}
