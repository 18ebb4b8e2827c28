import { useMemo } from 'react';
import { getOrganizationWorkspace, getPrivateWorkspace, type Workspace } from '../workspaces';
import { usePreference } from './usePreference';
import { useProfile } from './useProfile';
import { useRecord } from './useRecords';
import { useServices } from './useServices';
import { useSubscription } from './useSubscription';

/** The workspace of a record with this `orgId`; the private one when the user is not a member. */
export function useWorkspaceById(orgId: string | null): Workspace {
  const { database, dependencies } = useServices();
  const profile = useProfile();
  const organization = useRecord('organizations', orgId);
  const link = useRecord('organizationLinks', orgId);
  // The time zone can change while the app is in the background.
  const timeZone = useSubscription(dependencies.lifecycle, () => dependencies.clock.getTimeZone());
  return useMemo(
    () =>
      organization && link
        ? getOrganizationWorkspace(database.ownerId, organization, link)
        : getPrivateWorkspace(database.ownerId, profile, timeZone),
    [database, timeZone, profile, organization, link],
  );
}

/** The selected workspace. */
export function useWorkspace(): Workspace {
  return useWorkspaceById(usePreference('selectedOrgId'));
}

/** Where a note's clients and products are: its organisation or, for a private note, the selected workspace. */
export function useNoteWorkspace(note: { orgId: string | null }): Workspace {
  const selectedOrgId = usePreference('selectedOrgId');
  return useWorkspaceById(note.orgId ?? selectedOrgId);
}
