import { useMemo } from 'react';
import { buildDashboard, tallyByAssignee, tallySummaries } from '../organizations';
import { useIsDownloading } from './useIsDownloading';
import type { OrganizationView } from './useOrganization';
import { useOrganizationQuery } from './useOrganizationQueries';
import { usePipelineClients } from './usePipelineClients';
import { useRecords } from './useRecords';
import { useWorkspaceById } from './useWorkspace';

/**
 * The device replicates exactly the clients of the manager's subtree, so this needs no connection. Until its
 * first download is complete, the figures are those that the daily job counted at `countedAt`.
 */
export function useDashboard({ organization, actor, managedMembers: members }: OrganizationView) {
  const { id: orgId } = organization;
  const pipeline = usePipelineClients(useWorkspaceById(orgId));
  const notes = useRecords('notes');
  const isDownloading = useIsDownloading('clients');
  const { data, isLoading } = useOrganizationQuery(
    ['memberSummaries', orgId, actor],
    isDownloading ? (api) => api.readMemberSummaries(orgId, actor) : null,
  );
  const source = isDownloading && data?.length ? data : pipeline;
  const tallyByMemberId = useMemo(
    () =>
      Array.isArray(source) ? tallySummaries(source) : tallyByAssignee(source.clients, source.figureContext),
    [source],
  );
  const dashboard = useMemo(
    () => buildDashboard({ orgId, members, tallyByMemberId, notes, rules: organization }),
    [orgId, members, tallyByMemberId, notes, organization],
  );
  const countedAt = Array.isArray(source) ? source[0]?.countedAt : undefined;
  return { dashboard, pipeline, isDownloading, isLoading: isDownloading && isLoading, countedAt };
}

export type DashboardState = ReturnType<typeof useDashboard>;
