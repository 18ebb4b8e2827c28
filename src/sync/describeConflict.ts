import {
  type Budget,
  CLIENT_FIELD_LABELS,
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  type CollectionName,
  calendarDateSchema,
  decimalSchema,
  type FieldScope,
  fieldValueSchema,
  formatBudget,
  formatMoney,
  getActiveFields,
  getClientStage,
  idSchema,
  type MergeConflict,
  offsetMsSchema,
  type StageFields,
  type SyncRecord,
  timestampSchema,
} from '@cuemark/domain';
import { z } from 'zod';
import { formatFieldValue } from '../clients';
import type { LocalDatabase } from '../storage';
import { capitalize } from '../utils/capitalize';
import { formatCalendarDate, formatDateTime, formatOffset } from '../utils/format';
import type { Workspace } from '../workspaces';
import { getRemoteValue } from './conflicts';
import { getRecordTitle } from './describeRecord';

const EMPTY_TEXT = 'Left empty';
/** Other fields are labelled with the words of their name. */
const FIELD_LABELS: Partial<Record<string, string>> = {
  ...CLIENT_FIELD_LABELS,
  at: 'Date',
  atMs: 'Moment',
  body: 'Text',
  displayName: 'Your name',
  nextAt: CLIENT_FIELD_LABELS.nextFollowUpAt,
  photoAttachmentId: 'Photo',
  scenario: 'Type',
  startMs: 'Moment',
};
const SCOPE_BY_MAP_FIELD: Partial<Record<string, FieldScope>> = {
  customFields: 'client',
  attributes: 'product',
};

interface ConflictContext {
  database: LocalDatabase;
  workspace: Pick<Workspace, 'orgId' | 'templateId' | 'currency' | 'stages'>;
  collection: CollectionName;
}

const formatIdentifier = (identifier: string) =>
  capitalize(
    identifier
      .replace(/Id$/, '')
      .replace(/_|(?=[A-Z])/g, ' ')
      .trim()
      .toLowerCase(),
  );

const getFieldLabel = (field: string) => FIELD_LABELS[field] ?? formatIdentifier(field);

function unwrapSchema(schema: unknown): unknown {
  return schema instanceof z.ZodNullable || schema instanceof z.ZodDefault
    ? unwrapSchema(schema.unwrap())
    : schema;
}

function getFieldSchema(schema: unknown, field: string): unknown {
  return schema instanceof z.ZodObject ? unwrapSchema(schema.shape[field]) : undefined;
}

function findRecordTitle(database: LocalDatabase, id: string): string {
  for (const name of COLLECTION_NAMES) {
    const record = database.getTable(name).get(id);
    if (record) return getRecordTitle(name, record);
  }
  return 'No longer available';
}

function formatValue(context: ConflictContext, schema: unknown, value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') {
    if (schema === timestampSchema) return formatDateTime(value);
    return schema === offsetMsSchema ? formatOffset(value) : String(value);
  }
  if (typeof value !== 'string') {
    const getPartSchema = (key: string) =>
      schema instanceof z.ZodArray ? schema.element : getFieldSchema(schema, key);
    return Object.entries(value ?? {})
      .map(([key, part]) => formatValue(context, getPartSchema(key), part))
      .filter(Boolean)
      .join(', ');
  }
  if (schema === decimalSchema) return formatMoney(value, context.workspace.currency);
  if (schema === calendarDateSchema) return formatCalendarDate(value);
  if (schema === idSchema) return findRecordTitle(context.database, value);
  return schema instanceof z.ZodEnum ? formatIdentifier(value) : value;
}

/** The label of what is in conflict, and the formatter of either side. */
export function getPresentation(context: ConflictContext, conflict: MergeConflict) {
  const { database, workspace, collection } = context;
  const getSchema = (field: string) => getFieldSchema(COLLECTION_SCHEMAS[collection], field);
  if (conflict.kind === 'text') return { label: getFieldLabel(conflict.field), formatSide: String };
  if (conflict.kind === 'fields' && 'budgetMin' in conflict.local) {
    return {
      label: 'Budget',
      formatSide: (budget: unknown) => formatBudget(budget as Budget, workspace.currency) ?? '',
    };
  }
  if (conflict.kind === 'fields' && 'stageId' in conflict.local) {
    return {
      label: CLIENT_FIELD_LABELS.stageId,
      formatSide: (fields: unknown) => getClientStage(fields as StageFields, workspace.stages).name,
    };
  }
  if (conflict.kind === 'fields') {
    const fields = Object.keys(conflict.local);
    const formatField = ([field, value]: [string, unknown]) => {
      const text = formatValue(context, getSchema(field), value);
      return fields.length > 1 ? `${getFieldLabel(field)}: ${text || EMPTY_TEXT}` : text;
    };
    return {
      label: fields.map(getFieldLabel).join(', '),
      formatSide: (values: unknown) =>
        Object.entries(values ?? {})
          .map(formatField)
          .join('\n'),
    };
  }

  const { field, key } = conflict;
  const scope = SCOPE_BY_MAP_FIELD[field];
  if (!scope) {
    return {
      label: `${getFieldLabel(field)} · ${getFieldLabel(key)}`,
      formatSide: (value: unknown) => formatValue(context, getFieldSchema(getSchema(field), key), value),
    };
  }
  const fieldSpec = getActiveFields(database.getTable('fieldDefs').getAll(), workspace, scope).find(
    (spec) => spec.key === key,
  );
  return {
    label: fieldSpec?.label ?? 'Hidden field',
    formatSide: (value: unknown) =>
      value ? formatFieldValue(fieldSpec?.type ?? 'text', fieldValueSchema.parse(value)) : '',
  };
}

/** A conflict of `record` in the user's words. */
export function describeConflict(context: ConflictContext, conflict: MergeConflict, record: SyncRecord) {
  const { label, formatSide } = getPresentation(context, conflict);
  return {
    label,
    localText: formatSide(conflict.local) || EMPTY_TEXT,
    remoteText: formatSide(getRemoteValue(conflict, record)) || EMPTY_TEXT,
  };
}
