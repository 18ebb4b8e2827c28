import {
  type DateOrder,
  type DecimalSeparator,
  type FieldValue,
  foldText,
  formatDecimalInput,
  parseCalendarDate,
  parseDecimal,
  parseMoney,
  parseMoneyRange,
  type ParseResult,
} from '@cuemark/domain';
import type { CsvColumn } from './csvColumns';

/** How a file writes values that have two readings. Null leaves them ambiguous. */
export interface ValueFormats {
  decimalSeparator: DecimalSeparator | null;
  dateOrder: DateOrder | null;
}

const DECIMAL_POINT_PATTERN = /\.\d{1,2}(?![\d.,])|,\d{3}[.,]\d|^0\.\d/;
const DECIMAL_COMMA_PATTERN = /,\d{1,2}(?![\d.,])|\.\d{3}[.,]\d|^0,\d/;
const DAY_FIRST_PATTERN = /^(?:1[3-9]|[23]\d)[-/.]\d{1,2}[-/.]/;
const MONTH_FIRST_PATTERN = /^\d{1,2}[-/.](?:1[3-9]|[23]\d)[-/.]/;

/** The one format for which `cells` hold unambiguous evidence. */
function detectFormat<Format>(cells: readonly string[], candidates: [Format, RegExp][]): Format | null {
  const [first, second] = candidates.filter(([, pattern]) => cells.some((cell) => pattern.test(cell)));
  return first && !second ? first[0] : null;
}

/** `350.000,00` in one row settles `420.000` in another, as `31/01/2027` settles `01/02/2027`. */
export function detectValueFormats(
  numberCells: readonly string[],
  dateCells: readonly string[],
): ValueFormats {
  return {
    decimalSeparator: detectFormat<DecimalSeparator>(numberCells, [
      ['.', DECIMAL_POINT_PATTERN],
      [',', DECIMAL_COMMA_PATTERN],
    ]),
    dateOrder: detectFormat<DateOrder>(dateCells, [
      ['day_first', DAY_FIRST_PATTERN],
      ['month_first', MONTH_FIRST_PATTERN],
    ]),
  };
}

/** Commas separate items only in a cell that has no other separator. */
function splitList(cell: string): string[] {
  return cell
    .split(/[;|\n]/.test(cell) ? /[;|\n]/ : ',')
    .map((item) => item.trim())
    .filter(Boolean);
}

function parseOptions(items: string[], { type, options }: CsvColumn): ParseResult<FieldValue> {
  const values = [];
  for (const item of items) {
    const option =
      options.find(({ label }) => label === item) ??
      options.find(({ label }) => foldText(label) === foldText(item));
    if (!option)
      return { kind: 'invalid', message: `Use one of: ${options.map(({ label }) => label).join(', ')}.` };
    values.push(option.value);
  }
  return { kind: 'parsed', value: type === 'select' ? values.join() : values };
}

function toDecimalInput(result: ParseResult<string>): ParseResult<string> {
  return result.kind === 'parsed' ? { kind: 'parsed', value: formatDecimalInput(result.value) } : result;
}

function parseValue(
  cell: string,
  column: CsvColumn,
  currency: string,
  formats: ValueFormats,
): ParseResult<FieldValue> {
  switch (column.type) {
    case 'text':
      return { kind: 'parsed', value: cell };
    case 'list':
      return { kind: 'parsed', value: splitList(cell) };
    case 'select':
      return parseOptions([cell], column);
    case 'multiselect':
      return parseOptions(splitList(cell), column);
    case 'date':
      return parseCalendarDate(cell, formats.dateOrder);
    case 'number':
      return toDecimalInput(parseDecimal(cell, formats.decimalSeparator));
    case 'money':
    case 'money_range':
      return toDecimalInput(parseMoney(cell, currency, formats.decimalSeparator));
  }
}

/** Converts a cell that is not empty to the values of its form fields, by key. A range fills two. */
export function parseCell(
  cell: string,
  column: CsvColumn,
  currency: string,
  formats: ValueFormats,
): ParseResult<Record<string, FieldValue>> {
  if (column.type !== 'money_range') {
    const result = parseValue(cell, column, currency, formats);
    return result.kind === 'parsed' ? { kind: 'parsed', value: { [column.key]: result.value } } : result;
  }
  const range = parseMoneyRange(cell, currency, formats.decimalSeparator);
  if (range.kind !== 'parsed') return range;
  const { minimum, maximum } = range.value;
  return {
    kind: 'parsed',
    value: { budgetMin: formatDecimalInput(minimum ?? ''), budgetMax: formatDecimalInput(maximum ?? '') },
  };
}
