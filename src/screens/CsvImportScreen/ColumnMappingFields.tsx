import { memo } from 'react';
import { SectionHeading, SelectField } from '../../components';
import type { ColumnMapping, CsvColumn, CsvTable } from '../../csv';
import { truncateText } from '../../utils/truncateText';

const MAX_SHOWN_CELL_LENGTH = 60;

interface ColumnMappingFieldsProps {
  table: CsvTable;
  columns: readonly CsvColumn[];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

/** One picker for each column of the file that has a value. */
export const ColumnMappingFields = memo(function ColumnMappingFields({
  table,
  columns,
  mapping,
  onChange,
}: ColumnMappingFieldsProps) {
  const options = columns.map(({ key, label }) => ({ value: key, label }));
  return (
    <>
      <SectionHeading title="Columns" />
      {table.headings.map((heading, columnIndex) => {
        const example = table.rows.find(({ cells }) => cells[columnIndex])?.cells[columnIndex];
        return example ? (
          <SelectField
            key={columnIndex}
            label={truncateText(heading, MAX_SHOWN_CELL_LENGTH) || `Column ${columnIndex + 1}`}
            hint={`For example: ${truncateText(example, MAX_SHOWN_CELL_LENGTH)}`}
            placeholder="Don't import"
            clearable
            options={options}
            value={mapping[columnIndex] ?? null}
            onChange={(key) =>
              onChange(mapping.map((currentKey, index) => (index === columnIndex ? key : currentKey)))
            }
          />
        ) : null;
      })}
    </>
  );
});
