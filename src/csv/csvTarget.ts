import { type Client, type FieldScope, type FieldSpec, getActiveFields, type Product } from '@cuemark/domain';
import type { LocalDatabase } from '../storage';
import type { Workspace } from '../workspaces';
import { type CsvColumn, getCsvColumns } from './csvColumns';

/** The clients or the products of one workspace, as they are now. */
export interface CsvTarget {
  scope: FieldScope;
  workspace: Workspace;
  fields: FieldSpec[];
  columns: CsvColumn[];
  records: readonly (Client | Product)[];
}

export const COLLECTION_BY_SCOPE = { client: 'clients', product: 'products' } as const;

export function getCsvTarget(database: LocalDatabase, workspace: Workspace, scope: FieldScope): CsvTarget {
  const fields = getActiveFields(database.getTable('fieldDefs').getAll(), workspace, scope);
  const records = database.getTable(COLLECTION_BY_SCOPE[scope]).findBy('orgId', workspace.orgId);
  return { scope, workspace, fields, columns: getCsvColumns(scope, workspace.templateId, fields), records };
}
