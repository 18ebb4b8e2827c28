import type { DateOrder, DecimalSeparator } from '@cuemark/domain';
import { mapInSlices } from '../utils/mapInSlices';
import type { MappedColumn } from './columnMapping';
import type { Sheet } from './sheet';

/** How a file writes values that have two readings. Null leaves them ambiguous. */
export interface ValueFormats {
  decimalSeparator: DecimalSeparator | null;
  dateOrder: DateOrder | null;
}

const DECIMAL_SEPARATOR_EVIDENCE: [DecimalSeparator, RegExp][] = [
  ['.', /\.\d{1,2}(?![\d.,])|,\d{3}[.,]\d|^0\.\d/],
  [',', /,\d{1,2}(?![\d.,])|\.\d{3}[.,]\d|^0,\d/],
];
const DATE_ORDER_EVIDENCE: [DateOrder, RegExp][] = [
  ['day_first', /^(?:1[3-9]|[23]\d)[-/.]\d{1,2}[-/.]/],
  ['month_first', /^\d{1,2}[-/.](?:1[3-9]|[23]\d)[-/.]/],
];

/** `350.000,00` in one row settles `420.000` in another, as `31/01/2027` settles `01/02/2027`. */
export async function detectValueFormats(
  { rows }: Sheet,
  columns: readonly MappedColumn[],
): Promise<ValueFormats> {
  /** The one format for which the columns of `types` hold unambiguous evidence. */
  async function detectFormat<Format>(types: string[], evidence: [Format, RegExp][]): Promise<Format | null> {
    const typedColumns = columns.filter(({ field }) => types.includes(field.type));
    const formats = new Set<Format>();
    await mapInSlices(rows, ({ cells }) => {
      for (const [format, pattern] of evidence) {
        if (!formats.has(format) && typedColumns.some(({ index }) => pattern.test(cells[index] ?? '')))
          formats.add(format);
      }
    });
    const [format = null, otherFormat] = formats;
    return otherFormat ? null : format;
  }

  return {
    decimalSeparator: await detectFormat(['number', 'money', 'money_range'], DECIMAL_SEPARATOR_EVIDENCE),
    dateOrder: await detectFormat(['date'], DATE_ORDER_EVIDENCE),
  };
}
