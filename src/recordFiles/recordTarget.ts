import {
  type Client,
  type FieldDef,
  type FieldScope,
  type FieldSpec,
  getActiveFields,
  type Product,
} from '@cuemark/domain';
import type { LocalDatabase } from '../storage';
import type { Workspace } from '../workspaces';
import { getRecordFields, type RecordField } from './recordFields';

export type TargetRecord = Client | Product;

/** The clients or the products of one workspace, as they are now. */
export interface RecordTarget {
  scope: FieldScope;
  workspace: Workspace;
  fieldDefs: readonly FieldDef[];
  /** The template's and the custom fields. */
  fieldSpecs: FieldSpec[];
  /** `fieldSpecs` after the standard fields. */
  fields: RecordField[];
  records: readonly TargetRecord[];
}

export const COLLECTION_BY_SCOPE = { client: 'clients', product: 'products' } as const;

export const getDynamicValues = (record: TargetRecord) =>
  'needs' in record ? record.customFields : record.attributes;

export function getFieldValue(
  record: TargetRecord,
  { key, isDynamic, getClientValue }: RecordField,
): unknown {
  if (getClientValue && 'needs' in record) return getClientValue(record);
  const values: Record<string, unknown> = isDynamic ? getDynamicValues(record) : record;
  return values[key];
}

export function getRecordTarget(
  database: LocalDatabase,
  workspace: Workspace,
  scope: FieldScope,
): RecordTarget {
  const fieldDefs = database.getTable('fieldDefs').getAll();
  const fieldSpecs = getActiveFields(fieldDefs, workspace, scope);
  const fields = getRecordFields(scope, workspace, fieldSpecs);
  const records = database.getTable(COLLECTION_BY_SCOPE[scope]).findBy('orgId', workspace.orgId);
  return { scope, workspace, fieldDefs, fieldSpecs, fields, records };
}

/** Adds records that the device does not hold, such as the pool's. */
export function addServerRecords(target: RecordTarget, serverRecords: readonly TargetRecord[]): RecordTarget {
  const recordById = new Map([...serverRecords, ...target.records].map((record) => [record.id, record]));
  return { ...target, records: [...recordById.values()] };
}
