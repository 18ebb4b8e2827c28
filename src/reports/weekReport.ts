import {
  type FigureContext,
  type FigureTally,
  FOLLOW_UP_KIND_LABELS,
  FOLLOW_UP_OUTCOME_LABELS,
  formatMoney,
  groupBy,
  type Note,
  type Outcome,
  type TeamFollowUp,
  toCalendarDate,
} from '@cuemark/domain';
import {
  type ClientSummary,
  type FigureRow,
  formatChange,
  formatCount,
  getClosingRows,
  getOpenRow,
  getStageRows,
  getWeekRows,
  selectFigureClients,
  sortDeals,
} from '../clients';
import type { DocumentBlock, DocumentModel } from '../documents';
import { getRecordingMinutes, type MemberWorkload, sortWorkloadsByValue } from '../organizations';
import { capitalize } from '../utils/capitalize';
import { formatCalendarDate } from '../utils/format';
import type { Workspace } from '../workspaces';

/** Of a list of deals or follow-ups. The CSV reports have them all. */
const MAX_LISTED_COUNT = 100;

export interface ReportContext {
  workspace: Workspace;
  getMemberName: (userId: string | null) => string;
}

/** Of a team or, with one workload, of a member. */
export interface Week {
  title: string;
  figureContext: FigureContext;
  tally: FigureTally;
  workloads: readonly MemberWorkload[];
  clients: readonly ClientSummary[];
  /** Oldest first. */
  followUps: readonly TeamFollowUp[];
}

export function formatWeekRange({ weekStart, today }: FigureContext): string {
  return `${formatCalendarDate(weekStart)} – ${formatCalendarDate(today)}`;
}

export function getRecordingsSince({ recordings }: MemberWorkload, since: number): Note[] {
  return recordings
    .filter(({ createdAt }) => createdAt >= since)
    .sort((left, right) => right.createdAt - left.createdAt);
}

export function describeTeamFollowUp({ at, kind, outcome }: TeamFollowUp, timeZone: string): string {
  const dateText = formatCalendarDate(toCalendarDate(at, timeZone));
  return `${dateText} · ${FOLLOW_UP_KIND_LABELS[kind]} · ${FOLLOW_UP_OUTCOME_LABELS[outcome]}`;
}

function createSection(title: string, itemCount: number, block: DocumentBlock): DocumentBlock[] {
  return itemCount === 0 ? [] : [{ type: 'heading', level: 1, text: title }, block];
}

function createTableSection(
  title: string,
  textTitles: readonly string[],
  numberTitles: readonly string[],
  rows: readonly string[][],
): DocumentBlock[] {
  const columns = [
    ...textTitles.map((columnTitle) => ({ title: columnTitle })),
    ...numberTitles.map((columnTitle) => ({ title: columnTitle, alignment: 'end' as const })),
  ];
  return createSection(title, rows.length, { type: 'table', columns, rows });
}

function formatListTitle(title: string, itemCount: number): string {
  return itemCount > MAX_LISTED_COUNT ? `${title} (the latest ${MAX_LISTED_COUNT} of ${itemCount})` : title;
}

export function createWeekReport(
  { workspace: { currency, stages, timeZone }, getMemberName }: ReportContext,
  { title, figureContext, tally, workloads, clients, followUps }: Week,
): DocumentModel {
  const formatValue = (value: string | null) => (value ? formatMoney(value, currency) : '–');
  const formatRow = ({ label, count, value }: FigureRow) => [label, String(count), formatValue(value)];
  const openRow = getOpenRow(tally, 'open', 'Open pipeline');

  function createOutcomeSection(outcome: Outcome): DocumentBlock[] {
    const deals = sortDeals(selectFigureClients(clients, `week:${outcome}`, figureContext));
    const rows = deals
      .slice(0, MAX_LISTED_COUNT)
      .map(({ client }) => [
        client.name,
        getMemberName(client.ownerId),
        client.closeReason ?? '',
        formatValue(client.dealValue),
      ]);
    const sectionTitle = formatListTitle(capitalize(outcome), deals.length);
    return createTableSection(sectionTitle, ['Client', 'Member', 'Reason'], ['Value'], rows);
  }

  const followUpsByAuthorId = groupBy(followUps, ({ authorId }) => authorId);
  const memberRows = sortWorkloadsByValue(workloads).map((workload) => [
    getMemberName(workload.member.userId),
    formatValue(workload.tally.getFigure('open').value),
    formatValue(workload.tally.getFigure('week:won').value),
    String(followUpsByAuthorId.get(workload.member.userId)?.length ?? 0),
    `${getRecordingMinutes(getRecordingsSince(workload, figureContext.weekStartAt))} min`,
  ]);
  const stageRows = getStageRows(tally, stages).map((row) => [
    ...formatRow(row),
    formatChange(row.change, currency),
  ]);
  const followUpItems = (workloads.length === 1 ? followUps.slice(-MAX_LISTED_COUNT) : []).map(
    (followUp) => ({
      text: [followUp.clientName, followUp.summary].filter(Boolean).join(': '),
      caption: describeTeamFollowUp(followUp, timeZone),
    }),
  );
  return {
    label: 'Weekly report',
    title: `${title}, ${formatWeekRange(figureContext)}`,
    details: [
      {
        label: openRow.label,
        value: `${formatValue(openRow.value)} in ${formatCount(openRow.count, 'deal')}`,
      },
      { label: 'Since last week', value: formatChange(openRow.change, currency) },
      {
        label: 'Follow-ups',
        value: `${followUps.length} logged, ${tally.getFigure('overdue').count} overdue`,
      },
      { label: 'High risk', value: formatCount(tally.getFigure('risk:high').count, 'client') },
    ],
    blocks: [
      ...createTableSection('The week', ['Change'], ['Deals', 'Value'], getWeekRows(tally).map(formatRow)),
      ...createTableSection('Value by stage', ['Stage'], ['Deals', 'Value', 'Since last week'], stageRows),
      ...createTableSection(
        'Expected to close',
        ['When'],
        ['Deals', 'Value'],
        getClosingRows(tally).map(formatRow),
      ),
      ...createOutcomeSection('won'),
      ...createOutcomeSection('lost'),
      ...createTableSection(
        'Activity',
        ['Member'],
        ['Open value', 'Won', 'Follow-ups', 'Recorded'],
        memberRows,
      ),
      ...createSection(formatListTitle('Follow-ups', followUps.length), followUpItems.length, {
        type: 'list',
        items: followUpItems,
      }),
    ],
  };
}
