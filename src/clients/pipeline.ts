import {
  type CalendarDate,
  type Client,
  type Figure,
  type FigureContext,
  type FigureKey,
  FigureTally,
  formatMoney,
  getFigureEntries,
  isOpenClient,
  memoizeByRecord,
  type OpenFigureKey,
  type Outcome,
  OUTCOME_PERIOD_DAYS,
  type PipelineStage,
} from '@cuemark/domain';
import Decimal from 'decimal.js';
import pluralize from 'pluralize';
import { capitalize } from '../utils/capitalize';
import { compareNames, compareText } from '../utils/compareText';
import { formatCalendarDate } from '../utils/format';
import type { ClientSummary } from './clientSummaries';

/** A figure as screens and reports name it. */
export interface FigureRow extends Figure {
  label: string;
}

const PRIORITY_FIGURE_PATTERN = /^(?:risk|overdue):/;

/** Leaves out the figures by priority, which need each client's risk. */
const getDealEntryReader = memoizeByRecord((context: FigureContext) =>
  memoizeByRecord((client: Client) => getFigureEntries(client, null, context)),
);

/** `tallyClients` without the figures by priority. */
export function tallyDeals(clients: readonly ClientSummary[], context: FigureContext): FigureTally {
  const getDealEntries = getDealEntryReader(context);
  const tally = new FigureTally();
  for (const { client } of clients) tally.addFigures(getDealEntries(client));
  return tally;
}

export function tallyClients(clients: readonly ClientSummary[], context: FigureContext): FigureTally {
  const tally = new FigureTally();
  for (const { client, risk } of clients) tally.addClient(client, risk.priority, context);
  return tally;
}

export function selectFigureClients(
  clients: readonly ClientSummary[],
  figureKey: string,
  context: FigureContext,
): ClientSummary[] {
  const getDealEntries = getDealEntryReader(context);
  const getEntries = PRIORITY_FIGURE_PATTERN.test(figureKey)
    ? ({ client, risk }: ClientSummary) => getFigureEntries(client, risk.priority, context)
    : ({ client }: ClientSummary) => getDealEntries(client);
  return clients.filter((summary) => getEntries(summary).some(({ key }) => key === figureKey));
}

function compareDealDates(left: Client, right: Client): number {
  const isOpen = isOpenClient(left);
  if (left.status !== right.status && isOpen !== isOpenClient(right)) return isOpen ? -1 : 1;
  if (!isOpen) return compareText(right.closedOn ?? '', left.closedOn ?? '');
  return (
    Number(!left.expectedCloseDate) - Number(!right.expectedCloseDate) ||
    compareText(left.expectedCloseDate ?? '', right.expectedCloseDate ?? '')
  );
}

/** Open deals by their expected close, then closed ones from the latest; within a day, by value. */
export function compareDeals({ client: left }: ClientSummary, { client: right }: ClientSummary): number {
  return (
    compareDealDates(left, right) ||
    Number(right.dealValue) - Number(left.dealValue) ||
    compareNames(left, right)
  );
}

export function getFigureRow(tally: FigureTally, key: FigureKey, label: string): FigureRow {
  return { ...tally.getFigure(key), label };
}

/** `change` is the value's difference since the week began. */
export function getOpenRow(tally: FigureTally, key: OpenFigureKey, label: string) {
  const row = getFigureRow(tally, key, label);
  return { ...row, change: new Decimal(row.value).minus(tally.getFigure(`previous:${key}`).value) };
}
export type OpenRow = ReturnType<typeof getOpenRow>;

export function getStageRows(tally: FigureTally, stages: readonly PipelineStage[]): OpenRow[] {
  return stages.filter(isOpenClient).map(({ id, name }) => getOpenRow(tally, `stage:${id}`, name));
}

export function getWeekRows(tally: FigureTally): FigureRow[] {
  return [
    getFigureRow(tally, 'week:added', 'New'),
    getFigureRow(tally, 'week:moved', 'Changed stage'),
    getFigureRow(tally, 'week:won', 'Won'),
    getFigureRow(tally, 'week:lost', 'Lost'),
  ];
}

export function getClosingRows(tally: FigureTally): FigureRow[] {
  return [
    getFigureRow(tally, 'closing:soon', `In the next ${OUTCOME_PERIOD_DAYS} days`),
    getFigureRow(tally, 'closing:late', 'Past their date'),
  ];
}

/** The most frequent reason first. */
export function getReasonRows(tally: FigureTally, outcome: Outcome): FigureRow[] {
  return tally
    .listFigures()
    .filter(({ key }) => key.startsWith(`${outcome}:`))
    .map((figure) => ({ ...figure, label: capitalize(figure.label || 'No reason given') }))
    .sort((left, right) => right.count - left.count || Number(right.value) - Number(left.value));
}

/** `1,204 deals`. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${pluralize(noun, count)}`;
}

/** `Up $40,000`, `Down $5,000` or `No change`. */
export function formatChange(change: Decimal, currency: string): string {
  if (change.isZero()) return 'No change';
  return `${change.isNegative() ? 'Down' : 'Up'} ${formatMoney(change.abs().toFixed(), currency)}`;
}

/** When a deal closes or why it closed. Empty when it has neither. */
export function describeClose(client: Client, today: CalendarDate): string {
  const { status, expectedCloseDate, closedOn, closeReason } = client;
  if (!isOpenClient(client)) {
    const dateText = closedOn && `${capitalize(status)} ${formatCalendarDate(closedOn)}`;
    return [dateText, closeReason].filter(Boolean).join(' · ');
  }
  if (!expectedCloseDate) return '';
  return `${expectedCloseDate < today ? 'Was expected' : 'Expected'} ${formatCalendarDate(expectedCloseDate)}`;
}
