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
  if (!cell.startsWith('=')) return cell;
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
}

/** Commas and slashes separate items only in a cell that has no stronger separator. */
export function splitList(cell: string): string[] {
  return cell
    .split(/[;|\n]|:::/.test(cell) ? /[;|\n]|:::/ : /[,/]| or /)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Reverses `splitList`. The terminator keeps a single item with a comma from being split. */
export function joinList(items: readonly string[]): string {
  const text = items.join('; ');
  return splitList(text).length > items.length ? `${text};` : text;
}
