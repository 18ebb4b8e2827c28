import { ACTIVITY_PERIOD_DAYS, type CalendarDate } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ClientSummary, formatDueDate } from '../../clients';
import { QueryStatusItem, SettingsGroup, SettingsItem, Stack } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMemberName } from '../../hooks/useMemberName';
import type { Dashboard } from '../../organizations';
import { capitalize } from '../../utils/capitalize';
import { useStyles } from './DashboardScreen.styles';
import type { DrillDown } from './DrillDownSheet';
import { PriorityChart } from './PriorityChart';

const OVERDUE_PREVIEW_COUNT = 3;
const OVERDUE_TITLE = 'Overdue follow-ups';

interface DashboardChartsProps {
  dashboard: Dashboard;
  today: CalendarDate;
  followUpQuery: UseQueryResult;
  onOpen: (drillDown: DrillDown) => void;
}

function OverdueRow({ client, risk, today }: ClientSummary & { today: CalendarDate }) {
  const navigation = useNavigation();
  const assigneeName = useMemberName(client.orgId, client.assigneeId) ?? 'You';
  return (
    <SettingsItem
      title={client.name}
      description={`${assigneeName} · ${formatDueDate(client.nextFollowUpAt ?? today, today)}`}
      value={capitalize(risk.priority)}
      onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
    />
  );
}

/** Everything above the members' rows. */
export function DashboardCharts({ dashboard, today, followUpQuery, onOpen }: DashboardChartsProps) {
  const { clientsByRisk, overdueClients, overdueByPriority } = dashboard;
  const styles = useStyles();
  const followUpNote = useIsOnline()
    ? `Follow-ups cover the last ${ACTIVITY_PERIOD_DAYS} days.`
    : "Follow-ups are counted when you're online.";
  return (
    <Stack style={styles.charts}>
      <PriorityChart
        title="Clients by risk"
        noun="risk"
        groups={clientsByRisk}
        onOpen={(title, clientIds) => onOpen({ title, clientIds })}
      />
      {overdueClients.length === 0 ? (
        <SettingsGroup title={OVERDUE_TITLE}>
          <SettingsItem icon={CircleCheck} title="Nothing is overdue" />
        </SettingsGroup>
      ) : (
        <>
          <PriorityChart
            title={OVERDUE_TITLE}
            noun="priority"
            groups={overdueByPriority}
            onOpen={(label, clientIds) => onOpen({ title: `Overdue · ${label}`, clientIds })}
          />
          <SettingsGroup title="Most urgent">
            {overdueClients.slice(0, OVERDUE_PREVIEW_COUNT).map((summary) => (
              <OverdueRow key={summary.client.id} {...summary} today={today} />
            ))}
            {overdueClients.length > OVERDUE_PREVIEW_COUNT && (
              <SettingsItem
                title={`Show all ${overdueClients.length}`}
                onPress={() =>
                  onOpen({ title: OVERDUE_TITLE, clientIds: overdueClients.map(({ client }) => client.id) })
                }
              />
            )}
          </SettingsGroup>
        </>
      )}
      <SettingsGroup
        title="Members"
        footnote={`Use is a share of the claim limit. ${followUpNote} Minutes never include private notes.`}
      >
        {followUpQuery.isError && <QueryStatusItem query={followUpQuery} />}
      </SettingsGroup>
    </Stack>
  );
}
