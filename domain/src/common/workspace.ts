import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

/** `ownerId` of records created without an account; sign-in replaces it with the user's id. */
export const LOCAL_OWNER_ID = 'local';

const workspaceKindSchema = z.enum(['private', 'org']);
export type WorkspaceKind = z.infer<typeof workspaceKindSchema>;

/** Fields of every record stored in a private or an organisation workspace. */
export const workspaceRecordSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  workspace: workspaceKindSchema,
  orgId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
type WorkspaceRecord = z.infer<typeof workspaceRecordSchema>;

/** The private workspace of `userId` when `orgId` is null, otherwise that organisation's. */
export interface Scope {
  userId: string;
  orgId: string | null;
}

export function getPrivateScope(userId: string): Scope {
  return { userId, orgId: null };
}

export function getUserPath(userId: string): string {
  return `users/${userId}`;
}

export function getOrganizationPath(orgId: string): string {
  return `organizations/${orgId}`;
}

export function getScopePath({ userId, orgId }: Scope): string {
  return orgId === null ? getUserPath(userId) : getOrganizationPath(orgId);
}

export function createWorkspaceRecord(id: string, { userId, orgId }: Scope, now: number): WorkspaceRecord {
  return {
    id,
    ownerId: userId,
    workspace: orgId === null ? 'private' : 'org',
    orgId,
    createdAt: now,
    updatedAt: now,
  };
}
