import {
  AVAILABILITY_LABELS,
  CLIENT_FIELD_LABELS,
  CLIENT_STATUS_LABELS,
  type FieldScope,
  type FieldSpec,
  type FieldType,
  foldText,
  PRODUCT_FIELD_LABELS,
  type TemplateId,
  TEMPLATES,
} from '@cuemark/domain';
import { getOptions } from '../utils/getOptions';

/** A field of a record as a column of a file. */
export interface CsvColumn {
  key: string;
  /** Whether the value is stored in `customFields` or `attributes`. */
  isDynamic: boolean;
  label: string;
  /** A `money_range` column exists only for import, and fills both bounds of the budget. */
  type: FieldType | 'list' | 'money' | 'money_range';
  options: { value: string; label: string }[];
  /** Other headings that select this column, separated by commas. */
  aliases: string;
}

/** The `key` of the field for each column of a file; null skips the column. */
export type ColumnMapping = (string | null)[];

type ColumnDetails = Partial<Pick<CsvColumn, 'type' | 'options' | 'aliases'>>;

function defineColumns<Key extends string>(
  labels: Record<Key, string>,
  details: Record<Key, ColumnDetails>,
): CsvColumn[] {
  return getOptions(labels).map(({ value: key, label }) => ({
    key,
    label,
    isDynamic: false,
    type: 'text',
    options: [],
    aliases: '',
    ...details[key],
  }));
}

const STANDARD_COLUMNS: Record<FieldScope, CsvColumn[]> = {
  client: defineColumns(
    { ...CLIENT_FIELD_LABELS, budget: 'Budget' },
    {
      name: {
        aliases:
          'full name, first name, given name, middle name, last name, family name, surname, client, client name, customer, customer name, contact, contact name, student, student name',
      },
      phone: {
        aliases:
          'phone number, telephone, tel, mobile, mobile phone, mobile number, cell, cell phone, business phone, home phone, phone 1 value',
      },
      email: { aliases: 'email address, mail, email 1 value' },
      company: { aliases: 'company name, organisation, organization, organization name, business, employer' },
      status: { type: 'select', options: getOptions(CLIENT_STATUS_LABELS), aliases: 'stage, lead status' },
      needs: { aliases: 'requirements, looking for, notes, comments' },
      preferredAreas: { type: 'list', aliases: 'preferred area, area, areas, location, locations' },
      budgetMin: { type: 'money', aliases: 'budget min, min budget, budget from, min price' },
      budgetMax: { type: 'money', aliases: 'budget max, max budget, budget to, max price' },
      nextFollowUpAt: {
        type: 'date',
        aliases: 'follow up, follow up date, next follow up date, next contact',
      },
      otherPhones: { type: 'list' },
      otherEmails: { type: 'list' },
      notes: {},
      budget: { type: 'money_range', aliases: 'price range' },
    },
  ),
  product: defineColumns(PRODUCT_FIELD_LABELS, {
    name: { aliases: 'title, product, product name, property, property name, listing, item, course' },
    category: { aliases: 'product category, product type' },
    area: { aliases: 'location, neighbourhood, neighborhood, district, suburb' },
    price: { type: 'money', aliases: 'asking price, list price, unit price, amount, rent, fee' },
    availability: { type: 'select', options: getOptions(AVAILABILITY_LABELS), aliases: 'status' },
    notes: {},
    description: { aliases: 'details, summary, notes' },
  }),
};

export function getCsvColumns(
  scope: FieldScope,
  templateId: TemplateId,
  fields: readonly FieldSpec[],
): CsvColumn[] {
  const hiddenKeys = TEMPLATES[templateId].usesAreas ? [] : ['area', 'preferredAreas'];
  return [
    ...STANDARD_COLUMNS[scope].filter(({ key }) => !hiddenKeys.includes(key)),
    ...fields.map(({ key, label, type, options }) => ({
      key,
      label,
      type,
      isDynamic: true,
      options: options.map((value) => ({ value, label: value })),
      aliases: '',
    })),
  ];
}

const getHeadingKey = (heading: string) => foldText(heading).replace(/[^\p{L}\p{N}]/gu, '');

/** A field's own label takes precedence over another field's alias. A unit, as in "Price (USD)", is ignored. */
export function inferColumnMapping(
  headings: readonly string[],
  columns: readonly CsvColumn[],
): ColumnMapping {
  const keyByHeading = new Map([
    ...columns.flatMap(({ key, aliases }) =>
      aliases.split(',').map((alias) => [getHeadingKey(alias), key] as const),
    ),
    ...columns.map(({ key, label }) => [getHeadingKey(label), key] as const),
  ]);
  keyByHeading.delete('');
  return headings.map(
    (heading) =>
      keyByHeading.get(getHeadingKey(heading)) ??
      keyByHeading.get(getHeadingKey(heading.split('(')[0] ?? '')) ??
      null,
  );
}
