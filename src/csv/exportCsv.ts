import { type Client, type FieldScope, formatDecimalInput, type Product } from '@cuemark/domain';
import { unparse } from 'papaparse';
import type { LocalDatabase } from '../storage';
import type { AppDependencies, FileStore } from '../types';
import { compareNames } from '../utils/compareText';
import { createFileName } from '../utils/createFileName';
import { mapInSlices } from '../utils/mapInSlices';
import type { Workspace } from '../workspaces';
import type { CsvColumn } from './csvColumns';
import { type CsvTarget, getCsvTarget } from './csvTarget';
import { CSV_CACHE_DIRECTORY } from './importCsv';
import { escapeTextCell } from './textCells';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

function formatCell(value: unknown, { type, options }: CsvColumn): string {
  if (Array.isArray(value)) {
    // The terminator keeps the comma in a single item from being read as a separator.
    return escapeTextCell(value.join('; ') + (value.length === 1 && String(value).includes(',') ? ';' : ''));
  }
  if (typeof value !== 'string') return '';
  if ((type === 'money' || type === 'number' || type === 'date') && /^[\d.-]+$/.test(value))
    return formatDecimalInput(value);
  return escapeTextCell(options.find((option) => option.value === value)?.label ?? value);
}

function formatRow(record: Client | Product, columns: readonly CsvColumn[]): string[] {
  const standardValues: Record<string, unknown> = record;
  const dynamicValues = 'needs' in record ? record.customFields : record.attributes;
  return columns.map((column) =>
    formatCell((column.isDynamic ? dynamicValues : standardValues)[column.key], column),
  );
}

export async function formatCsv(target: CsvTarget): Promise<string> {
  const columns = target.columns.filter(({ type }) => type !== 'money_range');
  const rows = await mapInSlices([...target.records].sort(compareNames), (record) =>
    formatRow(record, columns),
  );
  return `${BYTE_ORDER_MARK}${unparse([columns.map(({ label }) => escapeTextCell(label)), ...rows])}\r\n`;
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
  serverRecords: CsvTarget['records'] = [],
): Promise<void> {
  const path = `${CSV_CACHE_DIRECTORY}/${scope}.csv`;
  const target = getCsvTarget(database, workspace, scope);
  const recordById = new Map([...serverRecords, ...target.records].map((record) => [record.id, record]));
  await files.writeFile(path, await formatCsv({ ...target, records: [...recordById.values()] }));
  await dependencies.sharing.shareFile({
    uri: await files.getUri(path),
    fileName: createFileName(title, 'csv'),
    mime: 'text/csv',
  });
}
