import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { formatCount, getOpenRow } from '../../clients';
import {
  DashboardGuard,
  type DrillDown,
  DrillDownSheet,
  FigureScrollView,
  Header,
  ManagerGuard,
  PipelineFigures,
  Screen,
  ScrollableTabs,
  ValueChart,
} from '../../components';
import { useDashboard } from '../../hooks/useDashboard';
import type { OrganizationView } from '../../hooks/useOrganization';
import {
  formatUnitPath,
  getMemberName,
  type MemberWorkload,
  sortWorkloadsByValue,
} from '../../organizations';
import { ReportsSheet } from './ReportsSheet';
import { RiskCharts } from './RiskCharts';
import { WorkloadList } from './WorkloadList';

const TITLE = 'Manager dashboard';
const TABS = [
  { value: 'pipeline', label: 'Pipeline' },
  { value: 'risk', label: 'Risk' },
  { value: 'members', label: 'Members' },
] as const;

function MemberChart({ workloads, currency }: { workloads: readonly MemberWorkload[]; currency: string }) {
  const navigation = useNavigation();
  return (
    <ValueChart
      title="Value by member"
      footnote="Tap a member to see their week."
      rows={sortWorkloadsByValue(workloads).map(({ member, tally }) => ({
        ...getOpenRow(tally, 'open', getMemberName(member)),
        key: member.userId,
      }))}
      currency={currency}
      onOpen={({ key }) => navigation.navigate('MemberWeek', { memberId: key })}
    />
  );
}

function ManagerDashboard({ view }: { view: OrganizationView }) {
  const { organization, actor, units } = view;
  const navigation = useNavigation();
  const state = useDashboard(view);
  const { pipeline } = state;
  const { tally, workloads } = state.dashboard;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('pipeline');
  const [drillDown, setDrillDown] = useState<DrillDown | null>(null);
  const [areReportsVisible, setAreReportsVisible] = useState(false);
  const teamName = actor.role === 'admin' ? organization.name : formatUnitPath(units, actor.unitId);

  return (
    <Screen
      header={
        <Header
          title={TITLE}
          caption={`${teamName} · ${formatCount(tally.getFigure('all').count, 'client')}`}
          onBack={() => navigation.goBack()}
          actions={[{ icon: Share, label: 'Reports', onPress: () => setAreReportsVisible(true) }]}
        />
      }
    >
      <ScrollableTabs tabs={TABS} value={tab} onChange={setTab} />
      <DashboardGuard state={state}>
        {tab === 'members' ? (
          <WorkloadList view={view} state={state} onOpen={setDrillDown} />
        ) : (
          <FigureScrollView key={tab}>
            {tab === 'risk' ? (
              <RiskCharts tally={tally} pipeline={pipeline} onOpen={setDrillDown} />
            ) : (
              <PipelineFigures tally={tally} workspace={pipeline.workspace} onOpen={setDrillDown}>
                <MemberChart workloads={workloads} currency={organization.currency} />
              </PipelineFigures>
            )}
          </FigureScrollView>
        )}
      </DashboardGuard>
      <DrillDownSheet drillDown={drillDown} pipeline={pipeline} onClose={() => setDrillDown(null)} />
      <ReportsSheet
        visible={areReportsVisible}
        orgId={organization.id}
        teamName={teamName}
        state={state}
        onClose={() => setAreReportsVisible(false)}
      />
    </Screen>
  );
}

export function DashboardScreen() {
  return <ManagerGuard title={TITLE} screen={ManagerDashboard} />;
}
