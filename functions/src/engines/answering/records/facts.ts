import {
  AVAILABILITY_LABELS,
  type Client,
  CLIENT_STATUS_LABELS,
  type FieldScope,
  type FieldValues,
  FOLLOW_UP_KIND_LABELS,
  FOLLOW_UP_OUTCOME_LABELS,
  type FollowUp,
  formatBudget,
  formatMoney,
  getActiveFields,
  type Product,
  type Risk,
  toCalendarDate,
} from '@cuemark/domain';
import { capitalizeFirst } from '../../analysis/text/formatting';
import { getSourceId } from '../evidence';
import type { Knowledge, WorkspaceSettings } from '../knowledge';
import { formatAbsoluteDate } from './dateRange';

/** One field of a client or a product, as text. */
export interface Fact {
  label: string;
  /** Empty or null when the field is not filled in. */
  value: string | null;
  /** Other words with which people ask for the field. */
  keywords?: string;
  sourceId?: string;
}

type FactSettings = WorkspaceSettings & Pick<Knowledge, 'orgId' | 'fieldDefs'>;

/** Values of a deleted field definition stay hidden. */
function getCustomFacts(settings: FactSettings, scope: FieldScope, values: FieldValues): Fact[] {
  return getActiveFields(settings.fieldDefs, settings, scope).map(({ key, label }) => ({
    label,
    value: Object.hasOwn(values, key) ? [values[key]].flat().join(', ') : null,
  }));
}

function getClientFacts(settings: FactSettings, client: Client): Fact[] {
  return [
    { label: 'Status', value: CLIENT_STATUS_LABELS[client.status], keywords: 'stage' },
    { label: 'Needs', value: client.needs, keywords: 'requirements' },
    { label: 'Budget', value: formatBudget(client, settings.currency), keywords: 'price range pay maximum' },
    {
      label: 'Preferred areas',
      value: client.preferredAreas.join(', '),
      keywords: 'location live buy neighbourhood',
    },
    { label: 'Company', value: client.company, keywords: 'work employer' },
    { label: 'Phone', value: client.phone, keywords: 'number mobile contact details reach' },
    { label: 'E-mail', value: client.email, keywords: 'address contact details reach' },
    ...getCustomFacts(settings, 'client', client.customFields),
  ];
}

function getProductFacts(settings: FactSettings, product: Product): Fact[] {
  return [
    { label: 'Price', value: product.price && formatMoney(product.price, settings.currency) },
    { label: 'Area', value: product.area, keywords: 'location' },
    {
      label: 'Status',
      value: AVAILABILITY_LABELS[product.availability],
      keywords: 'available sold sale market',
    },
    { label: 'Description', value: product.description },
    { label: 'Category', value: product.category },
    ...getCustomFacts(settings, 'product', product.attributes),
  ];
}

export function getFacts(settings: FactSettings, record: Client | Product): Fact[] {
  return 'needs' in record ? getClientFacts(settings, record) : getProductFacts(settings, record);
}

/** What a keyword in a question is compared with. A field whose value is "No" does not have its label's quality. */
export function getRecordText(settings: FactSettings, record: Client | Product): string {
  const facts = getFacts(settings, record).filter(({ value }) => value && !/^(?:no|0)$/i.test(value));
  return facts.map(({ label, value }) => `${label} ${value}`).join('\n');
}

export function getFollowUpFact({ timeZone }: WorkspaceSettings, followUp: FollowUp): Fact {
  const { kind, at, summary, outcome } = followUp;
  return {
    label: `${FOLLOW_UP_KIND_LABELS[kind]} on ${formatAbsoluteDate(toCalendarDate(at, timeZone))}`,
    value: summary.trim() || FOLLOW_UP_OUTCOME_LABELS[outcome],
    sourceId: getSourceId('followUps', followUp),
  };
}

export function formatRisk({ priority, riskScore, reasons }: Risk): string {
  return [`${capitalizeFirst(priority)} risk (${riskScore})`, ...reasons.map(({ text }) => text)].join(' · ');
}

export function getKnownAreas({ clients, products }: Knowledge): string[] {
  return [
    ...clients.flatMap(({ preferredAreas }) => preferredAreas),
    ...products.flatMap(({ area }) => area ?? []),
  ];
}
