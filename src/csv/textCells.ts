import { MONTH_PREFIX_SOURCE } from '@cuemark/domain';

/** Text that a spreadsheet would evaluate, or convert to a number, a Boolean or a date (`MAR-01`). */
const CONVERTIBLE_TEXT_PATTERN = new RegExp(
  String.raw`^'*(?:\s*[=+\-@]|[\t\r]|[\d(.$][\d\s().,:/%e+-]*$|(?:true|false)$|(?=.{0,4}\d)[\d-]{0,3}${MONTH_PREFIX_SOURCE}[\d -]{0,5}$)`,
  'i',
);

/** A leading apostrophe makes a spreadsheet keep the cell as text. */
export function escapeTextCell(text: string): string {
  return CONVERTIBLE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

/** Reverses `escapeTextCell`, and the `="007"` form of other exporters. */
export function unescapeTextCell(cell: string): string {
  if (cell.startsWith("'") && CONVERTIBLE_TEXT_PATTERN.test(cell)) return cell.slice(1);
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
}
