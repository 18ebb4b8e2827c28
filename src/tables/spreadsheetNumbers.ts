import { formatDecimalInput } from '@cuemark/domain';
import { format, getFormatInfo } from 'numfmt';

/** Days from the 1900 date system to the 1904 one. */
export const DATE_1904_OFFSET = 1462;

/** Formats that a workbook uses without defining them (ECMA-376, 18.8.30), reduced to their kind. */
export function getBuiltInFormat(formatId: number): string {
  const isBetween = (first: number, last: number) => formatId >= first && formatId <= last;
  if (isBetween(14, 17) || isBetween(27, 31) || isBetween(50, 58) || formatId === 22) return 'yyyy-mm-dd';
  if (isBetween(18, 21) || isBetween(45, 47)) return 'h:mm:ss';
  return isBetween(9, 10) ? '0.00%' : 'General';
}

export const formatDateSerial = (serial: number) =>
  format(Number.isInteger(serial) ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm', serial);

/** Excel shows 15 digits; the rest is floating-point error. */
const formatPlainNumber = (value: number) => formatDecimalInput(String(Number(value.toPrecision(15))));

/** Dates and amounts become text with one reading. Codes, such as `00000` or a phone mask, stay as displayed. */
export function createNumberFormatter(pattern: string, dateOffset: number): (value: number) => string {
  const { type } = getFormatInfo(pattern);
  if (type === 'date' || type === 'datetime') return (value) => formatDateSerial(value + dateOffset);
  const isCode = !pattern.includes('.') && /^00|[0#]\\?-[0#]|^\\?\+[0#]/.test(pattern);
  return isCode || type === 'time' || type === 'percent'
    ? (value) => format(pattern, value, { throws: false })
    : formatPlainNumber;
}
