import { useMemo } from 'react';
import { readWorkspace, type Workspace } from '../workspaces';
import { useDatabaseReader } from './useDatabaseReader';
import { usePreference } from './usePreference';
import { useServices } from './useServices';
import { useSubscription } from './useSubscription';

/** The workspace of a record with this `orgId`; the private one when the user is not a member. */
export function useWorkspaceById(orgId: string | null): Workspace {
  const { clock, lifecycle } = useServices().dependencies;
  const database = useDatabaseReader();
  // The time zone can change while the app is in the background.
  const timeZone = useSubscription(lifecycle, () => clock.getTimeZone());
  return useMemo(() => readWorkspace(database, orgId, timeZone), [database, orgId, timeZone]);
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
