import {
  type Budget,
  type Client,
  CLIENT_FIELD_LABELS,
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  type CollectionName,
  calendarDateSchema,
  decimalSchema,
  dueTimeSchema,
  type FieldScope,
  fieldValueSchema,
  formatBudget,
  formatMoney,
  getActiveFields,
  getClientStage,
  getCurrentDueTime,
  idSchema,
  type MergeConflict,
  offsetMsSchema,
  type Schedule,
  type SyncRecord,
  timestampSchema,
} from '@cuemark/domain';
import { z } from 'zod';
import { formatFieldValue, formatReminder, formatSchedule } from '../clients';
import type { DatabaseReader } from '../storage';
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
  dueDate: 'When',
  nextAt: CLIENT_FIELD_LABELS.nextFollowUpAt,
  photoAttachmentId: 'Photo',
  productStates: 'History',
  scenario: 'Type',
  stages: 'Pipeline stages',
  startMs: 'Moment',
};
const SCOPE_BY_MAP_FIELD: Partial<Record<string, FieldScope>> = {
  customFields: 'client',
  attributes: 'product',
};

interface ConflictContext {
  database: DatabaseReader;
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
  if (schema instanceof z.ZodRecord) return unwrapSchema(schema.valueType);
  return schema instanceof z.ZodObject ? unwrapSchema(schema.shape[field]) : undefined;
}

function findRecordTitle(database: DatabaseReader, id: string): string {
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
  if (value instanceof Object && 'id' in value && 'name' in value) return String(value.name);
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

function formatScheduleWithReminder(schedule: Schedule): string {
  const dueTime = getCurrentDueTime(schedule);
  return formatSchedule(schedule) + (dueTime ? ` · ${formatReminder(dueTime.reminderMinutes)}` : '');
}

function formatStage({ stages }: ConflictContext['workspace'], client: Client): string {
  const { closeReason, closedOn } = client;
  return [getClientStage(client, stages).name, closedOn && formatCalendarDate(closedOn), closeReason]
    .filter(Boolean)
    .join(' · ');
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
      formatSide: (fields: unknown) => formatStage(workspace, fields as Client),
    };
  }
  if (conflict.kind === 'fields') {
    const fields = Object.keys(conflict.local);
    const [dateField = '', timeField = ''] = fields;
    if (getSchema(timeField) === dueTimeSchema) {
      const formatSide = (values: unknown) => {
        const { [dateField]: dueDate, [timeField]: dueTime } = values as SyncRecord;
        return formatScheduleWithReminder({ dueDate, dueTime } as Schedule);
      };
      return { label: getFieldLabel(dateField), formatSide };
    }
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
    const schema = getSchema(field);
    const isKeyedById = schema instanceof z.ZodRecord && schema.keyType === idSchema;
    return {
      label: `${getFieldLabel(field)} · ${isKeyedById ? findRecordTitle(database, key) : getFieldLabel(key)}`,
      formatSide: (value: unknown) => formatValue(context, getFieldSchema(schema, key), value),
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
