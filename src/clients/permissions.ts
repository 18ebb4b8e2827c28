import type { Client } from '@cuemark/domain';
import type { Workspace } from '../workspaces';

export function canEditRecord({ userId }: Workspace, { ownerId }: { ownerId: string | null }): boolean {
  return ownerId === userId;
}

export function canAddFollowUp(workspace: Workspace, client: Client): boolean {
  const isManager = workspace.role === 'manager' || workspace.role === 'admin';
  return canEditRecord(workspace, client) || (isManager && !client.inPool);
}
