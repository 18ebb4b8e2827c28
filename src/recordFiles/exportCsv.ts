import { type FieldScope, formatDecimalInput } from '@cuemark/domain';
import { unparse } from 'papaparse';
import type { LocalDatabase } from '../storage';
import { TABLE_CACHE_DIRECTORY } from '../tables/table';
import type { AppDependencies, FileStore } from '../types';
import { compareNames } from '../utils/compareText';
import { createFileName } from '../utils/createFileName';
import { mapInSlices } from '../utils/mapInSlices';
import type { Workspace } from '../workspaces';
import type { RecordField } from './recordFields';
import { addServerRecords, getFieldValue, getRecordTarget, type RecordTarget } from './recordTarget';
import { escapeTextCell, joinList } from './textCells';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

function formatCell(value: unknown, { type, options }: RecordField): string {
  if (Array.isArray(value)) return escapeTextCell(joinList(value.map(String)));
  if (typeof value !== 'string') return '';
  if ((type === 'money' || type === 'number' || type === 'date') && /^[\d.-]+$/.test(value))
    return formatDecimalInput(value);
  return escapeTextCell(options.find((option) => option.value === value)?.label ?? value);
}

/** A cell with users' text must have passed through `escapeTextCell`. */
export function joinCsvRows(rows: string[][]): string {
  return `${BYTE_ORDER_MARK}${unparse(rows)}\r\n`;
}

export async function formatCsv(target: RecordTarget): Promise<string> {
  const fields = target.fields.filter(({ isImportOnly }) => !isImportOnly);
  const rows = await mapInSlices([...target.records].sort(compareNames), (record) =>
    fields.map((field) => formatCell(getFieldValue(record, field), field)),
  );
  return joinCsvRows([fields.map(({ label }) => escapeTextCell(label)), ...rows]);
}

interface ExportContext {
  database: LocalDatabase;
  files: FileStore;
  dependencies: Pick<AppDependencies, 'sharing'>;
}

export async function shareCsv(
  { database, files, dependencies }: ExportContext,
  workspace: Workspace,
  scope: FieldScope,
  title: string,
  serverRecords: RecordTarget['records'] = [],
): Promise<void> {
  const path = `${TABLE_CACHE_DIRECTORY}/${scope}.csv`;
  const target = getRecordTarget(database, workspace, scope);
  await files.writeFile(path, await formatCsv(addServerRecords(target, serverRecords)));
  await dependencies.sharing.shareFile({
    uri: await files.getUri(path),
    fileName: createFileName(title, 'csv'),
    mime: 'text/csv',
  });
}
