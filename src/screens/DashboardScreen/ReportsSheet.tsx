import { ACTIVITY_PERIOD_DAYS, addCalendarDays, createRiskContext, toTimestamp } from '@cuemark/domain';
import Activity from 'lucide-react-native/icons/activity';
import FileText from 'lucide-react-native/icons/file-text';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps } from 'react';
import { Banner, BottomSheet, SettingsItem, useAsyncAction, usePdfSharing } from '../../components';
import type { DashboardState } from '../../hooks/useDashboard';
import { useReportContext } from '../../hooks/useReportContext';
import { useServices } from '../../hooks/useServices';
import {
  createWeekReport,
  formatActivityReport,
  formatClientReport,
  getRecordingsSince,
} from '../../reports';

const CSV_FILE_TYPE = { extension: 'csv', mime: 'text/csv' };

interface ReportsSheetProps {
  visible: boolean;
  orgId: string;
  teamName: string;
  state: DashboardState;
  onClose: () => void;
}

function ReportItem({
  onShare,
  ...itemProps
}: ComponentProps<typeof SettingsItem> & { onShare: () => Promise<void> }) {
  const [startSharing, isBusy] = useAsyncAction(onShare);
  return <SettingsItem {...itemProps} chevron={false} busy={isBusy} onPress={startSharing} />;
}

export function ReportsSheet({ orgId, teamName, state, ...sheetProps }: ReportsSheetProps) {
  const { dashboard, pipeline, isDownloading } = state;
  const { workspace, figureContext } = pipeline;
  const { database, dependencies, documentSharing, organizationApi } = useServices();
  const sharePdf = usePdfSharing();
  const context = useReportContext(workspace);
  const clientTable = database.getTable('clients');
  const includesPool = workspace.role === 'admin';
  const shareCsv = (title: string, content: string) =>
    documentSharing.shareContent(`${title} ${figureContext.today}`, CSV_FILE_TYPE, content);

  async function shareWeek() {
    const followUps = await organizationApi.listTeamFollowUps(orgId, null, figureContext.weekStartAt);
    await sharePdf(createWeekReport(context, { title: teamName, ...dashboard, ...pipeline, followUps }));
  }

  async function shareClients() {
    const pooledClients = includesPool ? await organizationApi.readWholePool(orgId) : [];
    const clients = [
      ...clientTable.findBy('orgId', orgId),
      ...pooledClients.filter(({ id }) => !clientTable.get(id)),
    ];
    const followUps = database.getTable('followUps').findBy('orgId', orgId);
    const riskContext = createRiskContext(workspace, dependencies.clock.now());
    await shareCsv('Clients', await formatClientReport(context, clients, followUps, riskContext));
  }

  async function shareActivity() {
    const firstDate = addCalendarDays(figureContext.today, 1 - ACTIVITY_PERIOD_DAYS);
    const since = toTimestamp(firstDate, '00:00', workspace.timeZone);
    const followUps = await organizationApi.listTeamFollowUps(orgId, null, since);
    const recordings = dashboard.workloads
      .flatMap((workload) => getRecordingsSince(workload, since))
      .map((note) => ({ ...note, clientName: clientTable.get(note.clientId ?? '')?.name }));
    await shareCsv('Activity', await formatActivityReport(context, followUps, recordings));
  }

  return (
    <BottomSheet {...sheetProps} title="Reports" padded={isDownloading}>
      {isDownloading ? (
        <Banner
          inset={false}
          title="Your clients are still downloading"
          message="Reports are ready once this phone has them all."
        />
      ) : (
        <>
          <ReportItem
            icon={FileText}
            title="The week as a PDF"
            description="Pipeline, wins, losses and each member's activity"
            onShare={shareWeek}
          />
          <ReportItem
            icon={Users}
            title="Clients as CSV"
            description={`Assignee, stage, value, risk and last contact, ${includesPool ? 'with' : 'without'} the pool`}
            onShare={shareClients}
          />
          <ReportItem
            icon={Activity}
            title="Activity as CSV"
            description={`Follow-ups and shared recordings of the last ${ACTIVITY_PERIOD_DAYS} days`}
            onShare={shareActivity}
          />
        </>
      )}
    </BottomSheet>
  );
}
