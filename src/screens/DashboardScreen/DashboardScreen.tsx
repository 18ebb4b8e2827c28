import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import pluralize from 'pluralize';
import { useEffect, useState } from 'react';
import { Header, ManagerGuard, Screen, useAsyncAction, VirtualList } from '../../components';
import type { OrganizationView } from '../../hooks/useOrganization';
import { useOrganizationQuery } from '../../hooks/useOrganizationQueries';
import { useServices } from '../../hooks/useServices';
import { formatUnitPath, getMemberName, type MemberWorkload } from '../../organizations';
import { DashboardCharts } from './DashboardCharts';
import { useStyles } from './DashboardScreen.styles';
import { type DrillDown, DrillDownSheet } from './DrillDownSheet';
import { useDashboard } from './useDashboard';
import { WorkloadRow } from './WorkloadRow';

const TITLE = 'Manager dashboard';
const FOLLOW_UP_QUERY_KEY = 'followUpCounts';

function ManagerDashboard({ view }: { view: OrganizationView }) {
  const { organization, actor, units } = view;
  const styles = useStyles();
  const navigation = useNavigation();
  const { organizationApi } = useServices();
  const queryClient = useQueryClient();
  const { dashboard, clients, today } = useDashboard(view);
  const followUpQuery = useOrganizationQuery([FOLLOW_UP_QUERY_KEY, organization.id], (api) =>
    api.countFollowUps(organization.id),
  );
  const { data: followUpCounts } = followUpQuery;
  // The counts are not replicated, but a new follow-up also changes its client.
  const latestFollowUpAt = clients.reduce(
    (latest, { client }) => Math.max(latest, client.lastFollowUpAt ?? 0),
    0,
  );
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: [FOLLOW_UP_QUERY_KEY] });
  }, [queryClient, latestFollowUpAt]);
  const [drillDown, setDrillDown] = useState<DrillDown | null>(null);
  const [openContactedClients] = useAsyncAction(async (title: string, memberId: string) =>
    setDrillDown({
      title,
      clientIds: await organizationApi.listContactedClientIds(organization.id, memberId),
    }),
  );
  const scopeName = actor.role === 'admin' ? organization.name : formatUnitPath(units, actor.unitId);

  function renderWorkload(workload: MemberWorkload) {
    const { member } = workload;
    const name = getMemberName(member);
    return (
      <WorkloadRow
        workload={workload}
        unitName={formatUnitPath(units, member.unitId)}
        followUpCount={followUpCounts ? (followUpCounts[member.userId] ?? 0) : null}
        onOpenClients={() =>
          setDrillDown({
            title: `Assigned to ${name}`,
            clientIds: workload.clients.map(({ client }) => client.id),
          })
        }
        onOpenFollowUps={() => openContactedClients(`Followed up by ${name}`, member.userId)}
        onOpenRecordings={() =>
          setDrillDown({ title: `Recorded by ${name}`, clientIds: workload.recordedClientIds })
        }
      />
    );
  }

  return (
    <Screen
      header={
        <Header
          title={TITLE}
          caption={`${scopeName} · ${pluralize('client', clients.length, true)}`}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <VirtualList
        data={dashboard.workloads}
        keyExtractor={({ member }) => member.id}
        renderItem={({ item }) => renderWorkload(item)}
        ListHeaderComponent={
          <DashboardCharts
            dashboard={dashboard}
            today={today}
            followUpQuery={followUpQuery}
            onOpen={setDrillDown}
          />
        }
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <DrillDownSheet
        drillDown={drillDown}
        clients={clients}
        today={today}
        onClose={() => setDrillDown(null)}
      />
    </Screen>
  );
}

export function DashboardScreen() {
  return <ManagerGuard title={TITLE} screen={ManagerDashboard} />;
}
