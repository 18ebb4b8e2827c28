import {
  type CalendarDate,
  type Client,
  createFigureContext,
  type Figure,
  type FigureContext,
  type FigureKey,
  FigureTally,
  formatMoney,
  getFigureEntries,
  isOpenClient,
  memoizeByRecord,
  memoizeByText,
  type OpenFigureKey,
  type Outcome,
  OUTCOME_PERIOD_DAYS,
  type PipelineStage,
} from '@cuemark/domain';
import Decimal from 'decimal.js';
import pluralize from 'pluralize';
import { capitalize } from '../utils/capitalize';
import { getNameKey } from '../utils/compareText';
import { createIncrementalSort, toSortKey } from '../utils/createIncrementalSort';
import { formatCalendarDate } from '../utils/format';
import { createIncrementalFilter, createIncrementalMap } from '../utils/incrementalLists';
import { mapInSlices } from '../utils/mapInSlices';
import { memoizeIncrementally } from '../utils/memoizeIncrementally';
import { memoizeLastCall } from '../utils/memoizeLastCall';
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

/** Equal arguments give the same context, so that a reopened screen finds its figures cached. */
export const getFigureContext = memoizeLastCall(createFigureContext);

const getClients = createIncrementalMap(({ client }: ClientSummary) => client);

const getDealAggregator = memoizeByRecord((context: FigureContext) => {
  const getDealEntries = getDealEntryReader(context);
  function addDeals(tally: FigureTally, clients: readonly Client[]) {
    for (const client of clients) tally.addFigures(getDealEntries(client));
    return tally;
  }
  return memoizeIncrementally(
    (clients: readonly Client[]) => addDeals(new FigureTally(), clients),
    (previousTally, { removedItems, addedItems }) => {
      const tally = new FigureTally().addFigures(previousTally.listFigures());
      return addDeals(tally.removeEntries(removedItems.flatMap(getDealEntries)), addedItems);
    },
  );
});

/** Computes ahead of time what `tallyDeals` returns for the summaries of `clients`. */
export async function cacheDealTally(clients: readonly Client[], context: FigureContext): Promise<void> {
  await mapInSlices(clients, getDealEntryReader(context));
  getDealAggregator(context)(clients);
}

/** `tallyClients` without the figures by priority. The result is cached, so it must not be modified. */
export function tallyDeals(clients: readonly ClientSummary[], context: FigureContext): FigureTally {
  return getDealAggregator(context)(getClients(clients));
}

export function tallyClients(clients: readonly ClientSummary[], context: FigureContext): FigureTally {
  const tally = new FigureTally();
  for (const { client, risk } of clients) tally.addClient(client, risk.priority, context);
  return tally;
}

const getFigureFilters = memoizeByRecord((context: FigureContext) =>
  memoizeByText((figureKey) => {
    const getDealEntries = getDealEntryReader(context);
    const getEntries = PRIORITY_FIGURE_PATTERN.test(figureKey)
      ? ({ client, risk }: ClientSummary) => getFigureEntries(client, risk.priority, context)
      : ({ client }: ClientSummary) => getDealEntries(client);
    return createIncrementalFilter((summary: ClientSummary) =>
      getEntries(summary).some(({ key }) => key === figureKey),
    );
  }),
);

export function selectFigureClients(
  clients: readonly ClientSummary[],
  figureKey: string,
  context: FigureContext,
): readonly ClientSummary[] {
  return getFigureFilters(context)(figureKey)(clients);
}

/** A deal without a date comes last. */
function getDealDateKey(client: Client): string {
  const { expectedCloseDate, closedOn } = client;
  return isOpenClient(client)
    ? `0${toSortKey(expectedCloseDate ? Date.parse(expectedCloseDate) : Infinity)}`
    : `1${toSortKey(closedOn ? -Date.parse(closedOn) : Infinity)}`;
}

/** Open deals by their expected close, then closed ones from the latest; within a day, by value. */
export const sortDeals = createIncrementalSort(
  ({ client }: ClientSummary) =>
    getDealDateKey(client) + toSortKey(-Number(client.dealValue)) + getNameKey(client),
);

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
