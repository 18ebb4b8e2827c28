import {
  type Client,
  createClient,
  createClientFormSchema,
  createId,
  createProduct,
  createProductFormSchema,
  getClientFormInput,
  getProductFormInput,
  type Product,
} from '@cuemark/domain';
import { mapInSlices } from '../utils/mapInSlices';
import type { ColumnMapping, CsvColumn } from './csvColumns';
import type { CsvTarget } from './csvTarget';
import { getDuplicateKeys } from './duplicateKeys';
import { detectValueFormats, type ValueFormats } from './parseCell';
import type { CsvRow, CsvTable } from './parseCsvTable';
import {
  formatCellProblem,
  getCellText,
  type MappedColumn,
  readRow,
  type RowInputs,
  type RowProblem,
} from './readRow';

const PROGRESS_INTERVAL_ROW_COUNT = 500;

export interface SkippedRow extends RowProblem {
  rowNumber: number;
}

export interface ImportPlan {
  records: (Client | Product)[];
  duplicateRows: SkippedRow[];
  rejectedRows: SkippedRow[];
}

export interface ImportOptions {
  mapping: ColumnMapping;
  /** The user's choices, which override what is detected. */
  formats?: Partial<ValueFormats>;
  now: number;
  onProgress?: (fraction: number) => void;
}

/** Imported rows pass the same schema as a typed form. */
function createRecordParser({ scope, workspace, fields }: CsvTarget, now: number) {
  if (scope === 'client') {
    const defaults = getClientFormInput(fields);
    const schema = createClientFormSchema(fields, workspace.currency).transform((values) =>
      createClient(createId(), workspace, values, now),
    );
    return ({ standardInputs, dynamicInputs }: RowInputs) =>
      schema.safeParse({
        ...defaults,
        ...standardInputs,
        customFields: { ...defaults.customFields, ...dynamicInputs },
      });
  }
  const defaults = getProductFormInput(fields);
  const schema = createProductFormSchema(fields, workspace.currency).transform((values) =>
    createProduct(createId(), workspace, values, now),
  );
  return ({ standardInputs, dynamicInputs }: RowInputs) =>
    schema.safeParse({
      ...defaults,
      ...standardInputs,
      attributes: { ...defaults.attributes, ...dynamicInputs },
    });
}

function getMappedColumns(columns: readonly CsvColumn[], mapping: ColumnMapping): MappedColumn[] {
  return columns
    .map((column) => ({
      column,
      cellIndexes: mapping.flatMap((key, index) => (key === column.key ? index : [])),
    }))
    .filter(({ cellIndexes }) => cellIndexes.length > 0);
}

/** Sorts each row into a new record, a duplicate or a rejection. Writes nothing. */
export async function planImport(
  table: CsvTable,
  target: CsvTarget,
  options: ImportOptions,
): Promise<ImportPlan> {
  const mappedColumns = getMappedColumns(target.columns, options.mapping);
  const getCellsOfType = (...types: CsvColumn['type'][]) =>
    mappedColumns
      .filter(({ column }) => types.includes(column.type))
      .flatMap((mappedColumn) => table.rows.map(({ cells }) => getCellText(cells, mappedColumn)));
  const formats = {
    ...detectValueFormats(getCellsOfType('number', 'money', 'money_range'), getCellsOfType('date')),
    ...options.formats,
  };
  const parseRecord = createRecordParser(target, options.now);

  const originalByKey = new Map<string, string>();
  await mapInSlices(target.records, (record) => {
    for (const key of getDuplicateKeys(record)) originalByKey.set(key.join(), record.name);
  });

  const plan: ImportPlan = { records: [], duplicateRows: [], rejectedRows: [] };
  function planRow({ rowNumber, cells }: CsvRow): void {
    const inputs = readRow(cells, table.headings.length, mappedColumns, target.workspace.currency, formats);
    if ('reason' in inputs) {
      plan.rejectedRows.push({ rowNumber, ...inputs });
      return;
    }
    const { data: record, error } = parseRecord(inputs);
    if (!record) {
      const reasons = error.issues.map(({ path, message }) => {
        const source = mappedColumns.find(({ column }) => column.key === path.at(-1));
        return source ? formatCellProblem(source.column.label, getCellText(cells, source), message) : message;
      });
      plan.rejectedRows.push({ rowNumber, reason: reasons.join(' ') });
      return;
    }
    const keys = getDuplicateKeys(record);
    const sharedKey = keys.find((key) => originalByKey.has(key.join()));
    if (sharedKey) {
      plan.duplicateRows.push({
        rowNumber,
        reason: `Same ${sharedKey[0]} as ${originalByKey.get(sharedKey.join())}.`,
      });
      return;
    }
    for (const key of keys) originalByKey.set(key.join(), `${record.name} in row ${rowNumber}`);
    plan.records.push(record);
  }

  let plannedRowCount = 0;
  await mapInSlices(table.rows, (row) => {
    planRow(row);
    if (++plannedRowCount % PROGRESS_INTERVAL_ROW_COUNT === 0)
      options.onProgress?.(plannedRowCount / table.rows.length);
  });
  return plan;
}
