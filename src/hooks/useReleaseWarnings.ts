import { useMemo } from 'react';
import { getReleaseWarnings, type ReleaseWarning } from '../organizations';
import type { Workspace } from '../workspaces';
import { useRecord, useRecordsBy } from './useRecords';
import { useRiskContext } from './useRiskContext';

/** The clients of `assigneeId` that are about to return to the pool. Empty in the private workspace. */
export function useReleaseWarnings(workspace: Workspace, assigneeId: string | null): ReleaseWarning[] {
  const organization = useRecord('organizations', workspace.orgId);
  const clients = useRecordsBy('clients', 'assigneeId', assigneeId);
  const followUps = useRecordsBy('followUps', 'orgId', workspace.orgId);
  const { now } = useRiskContext(workspace);
  return useMemo(() => {
    if (!organization) return [];
    return getReleaseWarnings(
      clients.filter(({ orgId }) => orgId === organization.id),
      followUps,
      organization,
      now,
    );
  }, [organization, clients, followUps, now]);
}
