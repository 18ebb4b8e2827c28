import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { formatCount } from '../../clients';
import { type DrillDown, QueryStatusItem, Text, useAsyncAction, VirtualList } from '../../components';
import type { DashboardState } from '../../hooks/useDashboard';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { OrganizationView } from '../../hooks/useOrganization';
import { useOrganizationQuery } from '../../hooks/useOrganizationQueries';
import { useServices } from '../../hooks/useServices';
import { formatUnitPath, getMemberName, type MemberWorkload } from '../../organizations';
import { useStyles } from './DashboardScreen.styles';
import { WorkloadRow } from './WorkloadRow';

const FOLLOW_UP_QUERY_KEY = 'followUpCounts';

interface WorkloadListProps {
  view: OrganizationView;
  state: DashboardState;
  onOpen: (drillDown: DrillDown) => void;
}

export function WorkloadList({ view: { organization, units }, state, onOpen }: WorkloadListProps) {
  const styles = useStyles();
  const { organizationApi } = useServices();
  const queryClient = useQueryClient();
  const offlineNote = useIsOnline() ? '' : " Follow-ups are counted when you're online.";
  const followUpQuery = useOrganizationQuery([FOLLOW_UP_QUERY_KEY, organization.id], (api) =>
    api.countFollowUps(organization.id),
  );
  const { data: followUpCounts } = followUpQuery;
  // The counts are not replicated, but a new follow-up also changes its client.
  const latestFollowUpAt = state.pipeline.clients.reduce(
    (latest, { client }) => Math.max(latest, client.lastFollowUpAt ?? 0),
    0,
  );
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: [FOLLOW_UP_QUERY_KEY] });
  }, [queryClient, latestFollowUpAt]);
  const [openContactedClients] = useAsyncAction(async (title: string, memberId: string) =>
    onOpen({
      title,
      clientIds: new Set(await organizationApi.listContactedClientIds(organization.id, memberId)),
    }),
  );

  function renderWorkload(workload: MemberWorkload) {
    const { member, recordings } = workload;
    const name = getMemberName(member);
    return (
      <WorkloadRow
        workload={workload}
        unitName={formatUnitPath(units, member.unitId)}
        followUpCount={followUpCounts ? (followUpCounts[member.userId] ?? 0) : null}
        onOpenClients={() => onOpen({ title: `Assigned to ${name}`, assigneeId: member.userId })}
        onOpenFollowUps={() => openContactedClients(`Followed up by ${name}`, member.userId)}
        onOpenRecordings={() =>
          onOpen({
            title: `Recorded by ${name}`,
            clientIds: new Set(recordings.map(({ clientId }) => clientId)),
          })
        }
      />
    );
  }

  return (
    <VirtualList
      data={state.dashboard.workloads}
      keyExtractor={({ member }) => member.id}
      renderItem={({ item }) => renderWorkload(item)}
      ListHeaderComponent={followUpQuery.isError ? <QueryStatusItem query={followUpQuery} /> : null}
      ListFooterComponent={
        <Text variant="supporting" color="textTertiary" style={styles.footnote}>
          {`A member can hold ${formatCount(organization.poolClaimLimit, 'client')}. Minutes never include private notes.${offlineNote}`}
        </Text>
      }
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
