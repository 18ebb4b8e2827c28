import { type CalendarDate, type FigureTally, type Priority, prioritySchema } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { type ClientSummary, formatCount, formatDueDate } from '../../clients';
import { type DrillDown, FigureBar, SettingsGroup, SettingsItem } from '../../components';
import { useMemberName } from '../../hooks/useMemberName';
import type { PipelineClients } from '../../hooks/usePipelineClients';
import { getOverdueClients } from '../../organizations';
import type { ColorToken } from '../../theme';
import { capitalize } from '../../utils/capitalize';

const OVERDUE_PREVIEW_COUNT = 3;
const OVERDUE_TITLE = 'Overdue follow-ups';
const BAR_COLORS: Record<Priority, ColorToken> = { high: 'riskHigh', medium: 'riskMedium', low: 'riskLow' };
const CHARTS = {
  risk: { title: 'Clients by risk', noun: 'risk', totalKey: 'open', totalLabel: 'open clients' },
  overdue: { title: OVERDUE_TITLE, noun: 'priority', totalKey: 'overdue', totalLabel: 'those overdue' },
} as const;

interface RiskChartsProps {
  tally: FigureTally;
  pipeline: PipelineClients;
  onOpen: (drillDown: DrillDown) => void;
}

function OverdueRow({ summary: { client, risk }, today }: { summary: ClientSummary; today: CalendarDate }) {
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

export function RiskCharts({ tally, pipeline: { clients, figureContext }, onOpen }: RiskChartsProps) {
  const { today } = figureContext;
  const overdueClients = useMemo(() => getOverdueClients(clients, today), [clients, today]);
  const overdueCount = tally.getFigure('overdue').count;

  function renderChart(kind: keyof typeof CHARTS) {
    const { title, noun, totalKey, totalLabel } = CHARTS[kind];
    return (
      <SettingsGroup title={title}>
        {prioritySchema.options.map((priority) => {
          const { key, count } = tally.getFigure(`${kind}:${priority}`);
          const fraction = count && count / tally.getFigure(totalKey).count;
          const label = `${capitalize(priority)} ${noun}`;
          return (
            <FigureBar
              key={key}
              label={label}
              value={formatCount(count, 'client')}
              description={`${Math.round(100 * fraction)}% of ${totalLabel}`}
              fraction={fraction}
              color={BAR_COLORS[priority]}
              onPress={() =>
                onOpen({ title: kind === 'risk' ? label : `Overdue · ${label}`, figureKey: key })
              }
            />
          );
        })}
      </SettingsGroup>
    );
  }

  return (
    <>
      {renderChart('risk')}
      {overdueCount === 0 ? (
        <SettingsGroup title={OVERDUE_TITLE}>
          <SettingsItem icon={CircleCheck} title="Nothing is overdue" />
        </SettingsGroup>
      ) : (
        renderChart('overdue')
      )}
      {overdueClients.length > 0 && (
        <SettingsGroup title="Most urgent">
          {overdueClients.slice(0, OVERDUE_PREVIEW_COUNT).map((summary) => (
            <OverdueRow key={summary.client.id} summary={summary} today={today} />
          ))}
          {overdueCount > OVERDUE_PREVIEW_COUNT && (
            <SettingsItem
              title={`Show all ${overdueCount}`}
              onPress={() => onOpen({ title: OVERDUE_TITLE, figureKey: 'overdue' })}
            />
          )}
        </SettingsGroup>
      )}
    </>
  );
}
