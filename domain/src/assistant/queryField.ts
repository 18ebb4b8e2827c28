import type { Client, FollowUp, PipelineStage } from '../clients';
import type { FieldDef, TemplateId } from '../fields';
import type { Note, Todo } from '../notes';
import type { Product } from '../products';
import type { Condition, Operator } from './recordQuery';

export type QueryRow = Client | Product | Todo | Note;
export type QueryValue = string | number | readonly string[] | null | undefined;

/** A workspace's settings and the records of it that the user may read. */
export interface QueryContext {
  userId: string;
  orgId: string | null;
  templateId: TemplateId;
  currency: string;
  timeZone: string;
  poolReleaseDays: number;
  stages: readonly PipelineStage[];
  now: number;
  fieldDefs: readonly FieldDef[];
  clients: readonly Client[];
  followUps: readonly FollowUp[];
  products: readonly Product[];
  notes: readonly Note[];
  todos: readonly Todo[];
  /** The members who hold `clients`. Empty in the private workspace. */
  assignees: readonly { userId: string; name: string }[];
}

/** Phrases in lower case, separated by commas. Plurals and -ing forms are implied. */
type PhraseList = string;

export interface QueryField<Row = QueryRow> {
  /** Stored in queries, so it never changes. */
  key: string;
  label: string;
  /** A `name` can be shortened in a question. `content` is read from a note's passages and can only be selected. */
  type: 'text' | 'number' | 'money' | 'date' | 'option' | 'name' | 'relation' | 'content';
  /** A condition holds when any of the values meets it. Sorting and totals use the first. */
  getValue?(row: Row): QueryValue;
  /** Replaces `label: value` in an answer. */
  formatValue?(row: Row): string | null;
  /** Without them, the options are the values that the records have. */
  options?: readonly string[];
  /** A record has several of the options, so "a garden and parking" requires both. */
  isMultiple?: boolean;
  /** Its values stand for the records themselves: "leads", "houses". */
  isKind?: boolean;
  /** Exists only in a template with `usesAreas`. */
  isArea?: boolean;
  /** Of a date. A `deadline` can be overdue. Other dates lie ahead. */
  tense?: 'past' | 'deadline';
  /** The values of a `relation` are names of `entity`. */
  relation?: { entity: 'client' | 'product'; isRelated(client: Client, product: Product): boolean };
  /** Computed from the time or from other records. */
  isDerived?: boolean;
  /** The key of the field that ranks its values. */
  sortKey?: string;

  /** Other names for the field than its label. */
  nouns?: PhraseList;
  /** Words that accompany one of its values. */
  verbs?: PhraseList;
  superlatives?: [lowest: PhraseList, highest: PhraseList];
  /** Phrases that state a whole condition. */
  presets?: Record<PhraseList, Partial<Condition>>;
  /** Applies to a figure that has no comparison: "Who can spend 400k?". */
  impliedOperator?: Operator;
}

export interface QueryTable<Row = QueryRow> {
  noun: { singular: string; plural: string };
  nouns: PhraseList;
  /** These ask for its records only where they are the likely subject. */
  pronouns: PhraseList;
  rows: readonly Row[];
  /** Where a word fits several, the first applies. */
  fields: QueryField<Row>[];
  /** Shown for each record of a list. */
  listedKeys: string[];
  /** Applies to a search that does not mention its field. */
  defaultCondition?: Pick<Condition, 'field' | 'values'>;
}

export function getFieldValues(field: QueryField, row: QueryRow): readonly string[] {
  const value = field.getValue?.(row) ?? '';
  if (typeof value === 'object') return value;
  return value === '' ? [] : [String(value)];
}

/** The values that an `is` condition on `field` chooses from. */
export function getFieldOptions(
  context: QueryContext,
  { rows }: QueryTable,
  field: QueryField,
): readonly string[] {
  if (field.options) return field.options;
  const values = field.relation
    ? context[`${field.relation.entity}s`].map(({ name }) => name)
    : rows.flatMap((row) => getFieldValues(field, row));
  return [
    ...new Set([...Object.values(field.presets ?? {}).flatMap((preset) => preset.values ?? []), ...values]),
  ];
}

export const findQueryField = ({ fields }: QueryTable, key: string | undefined) =>
  fields.find((field) => field.key === key);

export const isNumericField = ({ type }: QueryField) => type === 'number' || type === 'money';
export const isOrderedField = (field: QueryField) => isNumericField(field) || field.type === 'date';
export const isNameField = ({ type }: QueryField) => type === 'name' || type === 'relation';
