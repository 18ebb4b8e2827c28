import { WEEK_DAY_COUNT } from '@cuemark/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import {
  DashboardGuard,
  type DrillDown,
  DrillDownSheet,
  FigureScrollView,
  Header,
  ManagerGuard,
  MinorEmptyState,
  PipelineFigures,
  Screen,
  useAsyncAction,
  usePdfSharing,
} from '../../components';
import { useDashboard } from '../../hooks/useDashboard';
import type { OrganizationView } from '../../hooks/useOrganization';
import { useReportContext } from '../../hooks/useReportContext';
import { useServices } from '../../hooks/useServices';
import { getMemberName } from '../../organizations';
import { createWeekReport, formatWeekRange } from '../../reports';
import type { ScreenProps } from '../../types';
import { WeekActivity } from './WeekActivity';

const TITLE = "A member's week";

function MemberWeek({ view }: { view: OrganizationView }) {
  const { memberId } = useRoute<ScreenProps<'MemberWeek'>['route']>().params;
  const navigation = useNavigation();
  const { organizationApi } = useServices();
  const state = useDashboard(view);
  const { workspace, figureContext, clients } = state.pipeline;
  const reportContext = useReportContext(workspace);
  const sharePdf = usePdfSharing();
  const [drillDown, setDrillDown] = useState<DrillDown | null>(null);
  const workload = state.dashboard.workloads.find(({ member }) => member.userId === memberId);
  const title = workload ? getMemberName(workload.member) : TITLE;

  const [shareWeek, isSharing] = useAsyncAction(async () => {
    if (!workload) return;
    const week = {
      title,
      figureContext,
      tally: workload.tally,
      workloads: [workload],
      clients: clients.filter(({ client }) => client.assigneeId === memberId),
      followUps: await organizationApi.listTeamFollowUps(
        view.organization.id,
        memberId,
        figureContext.weekStartAt,
      ),
    };
    await sharePdf(createWeekReport(reportContext, week));
  });
  const isSharingDisabled = !workload || state.isDownloading || isSharing;

  return (
    <Screen
      header={
        <Header
          title={title}
          caption={`Last ${WEEK_DAY_COUNT} days · ${formatWeekRange(figureContext)}`}
          onBack={() => navigation.goBack()}
          actions={[
            { icon: Share, label: 'Share as a PDF', disabled: isSharingDisabled, onPress: shareWeek },
          ]}
        />
      }
    >
      <DashboardGuard state={state}>
        {workload ? (
          <FigureScrollView>
            <PipelineFigures
              tally={workload.tally}
              workspace={workspace}
              onOpen={(selection) => setDrillDown({ ...selection, assigneeId: memberId })}
            >
              <WeekActivity workload={workload} pipeline={state.pipeline} />
            </PipelineFigures>
          </FigureScrollView>
        ) : (
          <MinorEmptyState icon={UserRound} message="This person isn't in your team." />
        )}
      </DashboardGuard>
      <DrillDownSheet drillDown={drillDown} pipeline={state.pipeline} onClose={() => setDrillDown(null)} />
    </Screen>
  );
}

export function MemberWeekScreen() {
  return <ManagerGuard title={TITLE} screen={MemberWeek} />;
}
