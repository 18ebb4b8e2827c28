import Decimal from 'decimal.js';
import { z } from 'zod';
import { addCalendarDays, type CalendarDate, toTimestamp } from '../common';
import { foldText } from '../language';
import { clientSchema, type Priority } from './client';
import { getDealBefore, getWeekStart } from './dealHistory';
import { getClientStage, type PipelineStage } from './pipelineStage';
import { isFollowUpOverdue, isOpenClient } from './risk';

/** How far wins and losses are counted back, and expected closes ahead. */
export const OUTCOME_PERIOD_DAYS = 30;

export const figureClientSchema = clientSchema.pick({
  createdAt: true,
  nextFollowUpAt: true,
  status: true,
  stageId: true,
  dealValue: true,
  dealHistory: true,
  expectedCloseDate: true,
  closedOn: true,
  closeReason: true,
});
type FigureClient = z.infer<typeof figureClientSchema>;

export type Outcome = 'won' | 'lost';
export type OpenFigureKey = 'open' | `stage:${string}`;
export type FigureKey =
  | 'all'
  | OpenFigureKey
  /** As the week began. */
  | `previous:${OpenFigureKey}`
  | `week:${'added' | 'moved' | Outcome}`
  | `closing:${'soon' | 'late'}`
  | Outcome
  | `${Outcome}:${string}`
  | 'overdue'
  | `${'risk' | 'overdue'}:${Priority}`;

/** A number of clients and the sum of their deal values. `label` is a win or loss reason as it was typed. */
export const figureSchema = z.object({
  key: z.string(),
  label: z.string().nullable(),
  count: z.int(),
  value: z.string(),
});
export type Figure = z.infer<typeof figureSchema>;

interface FigureEntry {
  key: FigureKey;
  value?: string | null;
  label?: string | null;
}

export type FigureContext = ReturnType<typeof createFigureContext>;

export function createFigureContext(
  { stages, timeZone }: { stages: readonly PipelineStage[]; timeZone: string },
  today: CalendarDate,
) {
  const weekStart = getWeekStart(today);
  return {
    stages,
    today,
    weekStart,
    weekStartAt: toTimestamp(weekStart, '00:00', timeZone),
    outcomeStart: addCalendarDays(today, 1 - OUTCOME_PERIOD_DAYS),
    closingEnd: addCalendarDays(today, OUTCOME_PERIOD_DAYS),
  };
}

/**
 * The figures that `client` counts in. The totals and the lists behind them both follow from this. A null
 * `priority` leaves out the figures by priority.
 */
export function getFigureEntries(
  client: FigureClient,
  priority: Priority | null,
  { stages, today, weekStart, weekStartAt, outcomeStart, closingEnd }: FigureContext,
): FigureEntry[] {
  const { status, dealValue: value, expectedCloseDate, closedOn, closeReason } = client;
  const stageId = getClientStage(client, stages).id;
  const entries: FigureEntry[] = [{ key: 'all' }, { key: `stage:${stageId}`, value }];
  if (isFollowUpOverdue(client, today)) {
    entries.push({ key: 'overdue' });
    if (priority) entries.push({ key: `overdue:${priority}` });
  }

  if (status !== 'won' && status !== 'lost') {
    entries.push({ key: 'open', value });
    if (priority) entries.push({ key: `risk:${priority}` });
    if (expectedCloseDate && expectedCloseDate <= closingEnd)
      entries.push({ key: expectedCloseDate < today ? 'closing:late' : 'closing:soon', value });
  } else if (closedOn && closedOn >= outcomeStart && closedOn <= today) {
    const reasonKey = `${status}:${foldText(closeReason ?? '')}` as const;
    entries.push({ key: status, value }, { key: reasonKey, value, label: closeReason });
    if (closedOn >= weekStart) entries.push({ key: `week:${status}`, value });
  }

  if (client.createdAt >= weekStartAt) return [...entries, { key: 'week:added', value }];
  const previousDeal = getDealBefore(client, weekStart);
  const previousStageId = previousDeal === client ? stageId : getClientStage(previousDeal, stages).id;
  if (previousStageId !== stageId && isOpenClient(client)) entries.push({ key: 'week:moved', value });
  if (isOpenClient(previousDeal)) {
    entries.push(
      { key: 'previous:open', value: previousDeal.dealValue },
      { key: `previous:stage:${previousStageId}`, value: previousDeal.dealValue },
    );
  }
  return entries;
}

/** An exact sum that spares whole amounts the cost of decimal arithmetic. */
class AmountSum {
  private integerSum = 0;
  private decimalSum = new Decimal(0);

  addAmount(amount: string): void {
    const integerSum = this.integerSum + Number(amount);
    if (!amount.includes('.') && Number.isSafeInteger(integerSum)) this.integerSum = integerSum;
    else this.decimalSum = this.decimalSum.plus(amount);
  }

  getTotal(): string {
    return this.decimalSum.plus(this.integerSum).toFixed();
  }
}

/** Adds up clients, or other tallies' figures, by key. */
export class FigureTally {
  private readonly totalByKey = new Map<string, { label: string | null; count: number; value: AmountSum }>();

  addClient(client: FigureClient, priority: Priority, context: FigureContext): this {
    return this.addFigures(getFigureEntries(client, priority, context));
  }

  addFigures(figures: readonly (Figure | FigureEntry)[]): this {
    for (const figure of figures) {
      const { key, label = null, value } = figure;
      const total = this.totalByKey.get(key) ?? { label, count: 0, value: new AmountSum() };
      total.count += 'count' in figure ? figure.count : 1;
      if (value) total.value.addAmount(value);
      this.totalByKey.set(key, total);
    }
    return this;
  }

  /** Reverts the addition of `entries`. */
  removeEntries(entries: readonly FigureEntry[]): this {
    for (const { key, value } of entries) {
      const total = this.totalByKey.get(key);
      if (!total || --total.count === 0) this.totalByKey.delete(key);
      else if (value) total.value.addAmount(new Decimal(value).negated().toFixed());
    }
    return this;
  }

  getFigure(key: FigureKey): Figure {
    const total = this.totalByKey.get(key);
    return { key, label: null, count: 0, ...total, value: total?.value.getTotal() ?? '0' };
  }

  listFigures(): Figure[] {
    return [...this.totalByKey].map(([key, total]) => ({ key, ...total, value: total.value.getTotal() }));
  }
}
