import { formatCount } from '../../clients';
import { SelectField } from '../../components';
import { NO_HEADER_INDEX } from '../../recordFiles';
import { HEADER_SEARCH_ROW_COUNT, type Table } from '../../tables';
import { shortenText } from './describeImport';
import type { SheetLocation } from './useImportPlan';

const MAX_ROW_LABEL_LENGTH = 32;

interface LocationFieldProps {
  tables: readonly Table[];
  location: Required<SheetLocation>;
  onChange: (location: SheetLocation) => void;
}

export function SheetField({ tables, location, onChange }: LocationFieldProps) {
  if (tables.length < 2) return null;
  return (
    <SelectField
      label="Sheet"
      hint={`This workbook has ${tables.length} sheets. Import one at a time.`}
      options={tables.map(({ name }, index) => ({ value: String(index), label: name }))}
      value={String(location.tableIndex)}
      onChange={(value) => onChange({ tableIndex: Number(value) })}
    />
  );
}

export function HeaderRowField({
  tables,
  location: { tableIndex, headerIndex },
  onChange,
}: LocationFieldProps) {
  const table = tables[tableIndex];
  if (!table || table.headings) return null;
  const rowOptions = table.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ rowNumber, cells }, index) => ({
    value: String(index),
    label: shortenText(`Row ${rowNumber}: ${cells.filter(Boolean).join(', ')}`, MAX_ROW_LABEL_LENGTH),
  }));
  return (
    <SelectField
      label="Row with the headings"
      hint={headerIndex > 0 ? `Left out: ${formatCount(headerIndex, 'row')} above it.` : undefined}
      options={[{ value: String(NO_HEADER_INDEX), label: 'No headings' }, ...rowOptions]}
      value={String(headerIndex)}
      onChange={(value) => onChange({ tableIndex, headerIndex: Number(value) })}
    />
  );
}
