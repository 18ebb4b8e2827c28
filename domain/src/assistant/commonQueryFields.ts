import { toCalendarDate } from '../common';
import { getValueMask } from '../fields';
import { findMatches, scoreMatch } from '../products';
import type { QueryContext, QueryField, QueryValue } from './queryField';

export const AREA_NOUNS = 'area, where, location, neighbourhood, neighborhood';

/** A field whose value is the row's property `key`. With `labels`, it is the label of that property. */
export function createStoredField<Row>(
  key: keyof Row & string,
  label: string,
  type: QueryField['type'],
  { labels, ...parts }: Partial<QueryField<Row>> & { labels?: Record<string, string> } = {},
): QueryField<Row> {
  const getValue = (row: Row) => (labels ? labels[String(row[key])] : (row[key] as QueryValue));
  return { key, label, type, options: labels && Object.values(labels), getValue, ...parts };
}

export function createMatchFields(
  context: QueryContext,
  entity: 'client' | 'product',
  budgetLabel: string,
): QueryField[] {
  const maskValues = getValueMask(context.fieldDefs, context);
  return [
    {
      key: 'fits',
      label: 'Fits',
      type: 'relation',
      relation: {
        entity,
        isRelated: (client, product) => findMatches([maskValues(client)], [maskValues(product)]).length > 0,
      },
      verbs:
        'fit, match, suit, suitable, suited, recommend, suggest, offer, send, good, best, potential, work for, for, like, interested, show',
    },
    {
      key: 'affords',
      label: budgetLabel,
      type: 'relation',
      relation: {
        entity,
        isRelated: (client, product) =>
          ['within', 'under'].includes(scoreMatch(client, product).budgetPosition),
      },
      verbs: 'afford, budget, price range',
    },
  ];
}

export function createAddedField({ timeZone }: QueryContext, label: string, verbs: string): QueryField {
  return {
    key: 'createdAt',
    label,
    type: 'date',
    tense: 'past',
    getValue: ({ createdAt }) => toCalendarDate(createdAt, timeZone),
    verbs,
    superlatives: ['oldest', 'newest, latest, most recent'],
  };
}
