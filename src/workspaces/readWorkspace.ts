import { createProfile, PROFILE_ID } from '@cuemark/domain';
import type { DatabaseReader } from '../storage';
import { getOrganizationWorkspace, getPrivateWorkspace, type Workspace } from './workspace';

/** The private workspace when the user is not a member of `orgId`. */
export function readWorkspace(
  database: DatabaseReader,
  orgId: string | null,
  deviceTimeZone: string,
): Workspace {
  const { ownerId } = database;
  const organization = orgId && database.getTable('organizations').get(orgId);
  const link = orgId && database.getTable('organizationLinks').get(orgId);
  if (organization && link) return getOrganizationWorkspace(ownerId, organization, link);
  const profile = database.getTable('profiles').get(PROFILE_ID) ?? createProfile(ownerId, 0);
  return getPrivateWorkspace(ownerId, profile, deviceTimeZone);
}
