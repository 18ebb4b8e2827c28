import { type FigureTally, formatMoney, OUTCOME_PERIOD_DAYS, WEEK_DAY_COUNT } from '@cuemark/domain';
import type { PropsWithChildren } from 'react';
import {
  type FigureRow,
  formatChange,
  formatCount,
  getClosingRows,
  getOpenRow,
  getReasonRows,
  getStageRows,
  getWeekRows,
} from '../../clients';
import { capitalize } from '../../utils/capitalize';
import type { Workspace } from '../../workspaces';
import { Card } from '../Card';
import { PagedGroup } from '../PagedGroup';
import { SettingsItem } from '../SettingsItem';
import { Stack } from '../Stack';
import { Text } from '../Text';
import type { DrillDown } from './DrillDownSheet';
import { ValueChart } from './FigureCharts';

const INITIAL_ROW_COUNT = 5;
/** A longer amount would wrap in the `figure` variant on a small phone. */
const MAX_FIGURE_LENGTH = 14;

interface PipelineFiguresProps extends PropsWithChildren {
  tally: FigureTally;
  workspace: Workspace;
  onOpen: (drillDown: DrillDown) => void;
}

/** The open value, the week's changes, the stages and the outcomes. `children` follow the stages. */
export function PipelineFigures({
  tally,
  workspace: { currency, stages },
  onOpen,
  children,
}: PipelineFiguresProps) {
  const openRow = getOpenRow(tally, 'open', 'Open pipeline');
  const openValue = formatMoney(openRow.value, currency);
  const openDetails = `${formatCount(openRow.count, 'deal')} · ${formatChange(openRow.change, currency)} since last week`;
  const openDeals = ({ key, label }: FigureRow) => onOpen({ title: label, figureKey: key, showsDeals: true });
  const closedCount = tally.getFigure('won').count + tally.getFigure('lost').count;

  function renderGroup(title: string, allRows: FigureRow[], emptyTitle?: string, footnote?: string) {
    const rows = allRows.filter(({ count }) => count > 0);
    if (rows.length === 0 && !emptyTitle) return null;
    return (
      <PagedGroup
        key={title}
        title={title}
        footnote={footnote}
        items={rows}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={(row) => (
          <SettingsItem
            key={row.key}
            title={row.label}
            description={formatCount(row.count, 'deal')}
            value={formatMoney(row.value, currency)}
            onPress={() => openDeals({ ...row, label: `${row.label} · ${title}` })}
          />
        )}
      >
        {rows.length === 0 && emptyTitle ? <SettingsItem title={emptyTitle} /> : null}
      </PagedGroup>
    );
  }

  return (
    <>
      <Card aria-label={`${openRow.label}: ${openValue}, ${openDetails}`} onPress={() => openDeals(openRow)}>
        <Stack gap="xs">
          <Text variant="label" color="textSecondary">
            {openRow.label}
          </Text>
          <Text variant={openValue.length > MAX_FIGURE_LENGTH ? 'headline' : 'figure'}>{openValue}</Text>
          <Text variant="supporting" color="textSecondary">
            {openDetails}
          </Text>
        </Stack>
      </Card>
      {renderGroup(`Last ${WEEK_DAY_COUNT} days`, getWeekRows(tally), 'No deal was added, moved or closed')}
      <ValueChart
        title="Value by stage"
        rows={getStageRows(tally, stages)}
        currency={currency}
        onOpen={openDeals}
      />
      {children}
      {renderGroup('Expected to close', getClosingRows(tally))}
      {(['won', 'lost'] as const).map((outcome) => {
        const { count, value } = tally.getFigure(outcome);
        const total = `${count} of ${formatCount(closedCount, 'closed deal')}, worth ${formatMoney(value, currency)}.`;
        const title = `${capitalize(outcome)} in the last ${OUTCOME_PERIOD_DAYS} days`;
        return renderGroup(title, getReasonRows(tally, outcome), undefined, total);
      })}
    </>
  );
}
