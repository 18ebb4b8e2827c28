import {
  createNameListInputSchema,
  type FieldValue,
  MAX_PREFERRED_AREA_COUNT,
  parseCalendarDate,
  parseDecimal,
  parseMoney,
  parseMoneyRange,
  type ParseResult,
} from '@cuemark/domain';
import Decimal from 'decimal.js';
import { decode } from 'saxen';
import { formatDateSerial } from '../tables';
import { CONTACT_SCHEMAS, type MappedColumn } from './columnMapping';
import type { OptionResolver } from './optionValues';
import { splitList } from './textCells';
import type { ValueFormats } from './valueFormats';

/** The days from 1927 to 2091, as a spreadsheet shows a date whose format is lost. */
const DATE_SERIAL_PATTERN = /^[1-6]\d{4}(?:\.\d+)?$/;
/** The result of a formula. */
const UNROUNDED_AMOUNT_PATTERN = /^[1-9]\d{0,14}\.\d{5,20}$/;
const COUNT_UNIT_PATTERN = /(?<=\d) ?(?:sq\.? ?(?:ft|m)\.?|m[2²]|ft[2²]|bed(?:room)?s?|bath(?:room)?s?)$/i;
/** Under a heading in thousands or millions, an amount that reaches this was probably written in full. */
const MIN_UNSCALED_AMOUNT = 100_000;

const areaListSchema = createNameListInputSchema(MAX_PREFERRED_AREA_COUNT);

export interface CellContext {
  currency: string;
  formats: ValueFormats;
  options: OptionResolver;
}

export interface CellResult {
  /** By field key. A budget has two. */
  values: Record<string, FieldValue>;
  /** Whether the cell says more than `values`. */
  isPartial?: boolean;
  /** User-facing: why the cell, or a part of it, has no value. */
  problem?: string;
  /** The format that the user can choose to resolve `problem`. */
  ambiguousFormat?: keyof ValueFormats;
}

function createFailure(
  { kind, message }: Exclude<ParseResult<unknown>, { kind: 'parsed' }>,
  format: keyof ValueFormats,
): CellResult {
  return { values: {}, problem: message, ambiguousFormat: kind === 'ambiguous' ? format : undefined };
}

function parseAmounts(
  cell: string,
  { field, unit }: MappedColumn,
  { currency, formats }: CellContext,
): CellResult {
  const unitCheck = unit.currencyMarker ? parseMoney(`${unit.currencyMarker} 1`, currency) : null;
  if (unitCheck && unitCheck.kind !== 'parsed') return createFailure(unitCheck, 'decimalSeparator');
  const result = (field.type === 'money' ? parseMoney : parseMoneyRange)(
    cell,
    currency,
    formats.decimalSeparator,
  );
  if (result.kind !== 'parsed') return createFailure(result, 'decimalSeparator');

  const { value } = result;
  const amounts =
    typeof value === 'string'
      ? { [field.key]: value }
      : { budgetMin: value.minimum, budgetMax: value.maximum };
  const exponent = /\d ?(?:[kmb]\b|mn|bn|thousand|mil)/i.test(cell) ? 0 : unit.exponent;
  const values: CellResult['values'] = {};
  for (const [key, amount] of Object.entries(amounts)) {
    if (!amount) continue;
    if (exponent > 0 && Number(amount) >= MIN_UNSCALED_AMOUNT)
      return { values: {}, problem: "It's unclear whether the heading's unit applies to this amount." };
    values[key] = exponent > 0 ? new Decimal(`${amount}e${exponent}`).toFixed() : amount;
  }
  return { values };
}

function splitContacts(cell: string, type: 'phone' | 'email'): string[] {
  return cell
    .replace(/\b(?:tel|mailto):/gi, '')
    .replace(/;ext=/g, ' x')
    .split(/:::|[;,|\n]| or /)
    .flatMap((item) => {
      if (type === 'email') return item.split(/[\s<>/]+/);
      // In `030 / 1234567` the slash follows an area code.
      const parts = item.split('/');
      return parts.every((part) => part.replace(/\D/g, '').length >= 7) ? parts : item;
    })
    .filter((item) => item.trim());
}

function parseContacts(cell: string, type: 'phone' | 'email', maxLength: number): CellResult {
  const schema = CONTACT_SCHEMAS[type];
  const items = splitContacts(cell, type);
  const contacts = items.flatMap((item) => (item.length <= maxLength && schema.safeParse(item).data) || []);
  if (contacts.length > 0) return { values: { [type]: contacts }, isPartial: contacts.length < items.length };
  return { values: {}, problem: `This isn't ${type === 'phone' ? 'a phone number' : 'an e-mail address'}.` };
}

function parseOptions(cell: string, { field }: MappedColumn, { options }: CellContext): CellResult {
  const results = (field.type === 'select' ? [cell] : splitList(cell)).map((text) =>
    options.resolveOption(text, field),
  );
  const values = [...new Set(results.flatMap(({ value }) => value ?? []))];
  const [firstValue] = values;
  const status = field.options.find(({ value }) => value === firstValue)?.status;
  return {
    values: firstValue
      ? { [field.key]: field.type === 'select' ? firstValue : values, ...(status && { status }) }
      : {},
    isPartial: results.some(({ isExact }) => !isExact),
  };
}

function convertHtmlToText(html: string): string {
  const text = html
    .replace(/<(?:br|\/(?:p|div|li|tr|h\d))\b[^<>]*>/gi, '\n')
    .replace(/<[/!a-z][^<>]*>/gi, '');
  return decode(text.replace(/&nbsp;/g, ' '))
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
}

/** Converts a cell that is not empty to stored values. */
export function parseCell(cell: string, column: MappedColumn, context: CellContext): CellResult {
  const { key, type, maxLength } = column.field;
  const { dateOrder, decimalSeparator } = context.formats;
  switch (type) {
    case 'text': {
      const text = /\(html\)/i.test(column.heading) ? convertHtmlToText(cell) : cell;
      return text.length > maxLength
        ? { values: {}, problem: `This field holds up to ${maxLength} characters.` }
        : { values: text ? { [key]: text } : {} };
    }
    case 'list': {
      const { data, error } = areaListSchema.safeParse(splitList(cell));
      return { values: data ? { [key]: data } : {}, problem: error?.issues[0]?.message };
    }
    case 'phone':
    case 'email':
      return parseContacts(cell, type, maxLength);
    case 'select':
    case 'multiselect':
      return parseOptions(cell, column, context);
    case 'date': {
      const result = parseCalendarDate(
        DATE_SERIAL_PATTERN.test(cell) ? formatDateSerial(Number(cell)) : cell,
        dateOrder,
      );
      return result.kind === 'parsed'
        ? { values: { [key]: result.value } }
        : createFailure(result, 'dateOrder');
    }
    case 'number': {
      const digits = cell.replace(COUNT_UNIT_PATTERN, '');
      const result = parseDecimal(digits, decimalSeparator);
      return result.kind === 'parsed'
        ? { values: { [key]: result.value }, isPartial: digits !== cell }
        : createFailure(result, 'decimalSeparator');
    }
    case 'money':
    case 'money_range': {
      const text = UNROUNDED_AMOUNT_PATTERN.test(cell) ? new Decimal(cell).toFixed(2) : cell;
      return { ...parseAmounts(text, column, context), isPartial: text !== cell };
    }
  }
}
