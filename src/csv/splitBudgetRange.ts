import { type Budget, EXPONENT_BY_SCALE_WORD } from '@cuemark/domain';

const MAX_RANGE_LENGTH = 60;
const RANGE_PATTERN = /^(?:between |from )?(.*\d[^-–—]*?)(?:[-–—]| to | and )(.+)$/i;
const LOWER_BOUND_PATTERN = /^(?:(?:from|over|above|at least|min\.?) |>=?)|(?:\+| or more)$/i;
const UPPER_BOUND_PATTERN = /^(?:(?:up to|under|below|max\.?|about|around|approx\.?) |<=?|~)| max\.?$/i;
const UNSCALED_AMOUNT_PATTERN = /^\D*(\d{1,3})(?:[.,]\d{1,2})? ?$/;
const SCALED_AMOUNT_PATTERN = new RegExp(
  `(\\d+)(?:[.,]\\d+)? ?(${[...EXPONENT_BY_SCALE_WORD.keys()].join('|')})\\b|^\\D*(\\d{3})[,. ]000(?![\\d.,]| \\d)`,
  'i',
);

/** The scale word that `minimum` leaves to `maximum`, as in `300-400k`, `300-400,000` and `800-1.2m`. */
function getOmittedScale(minimum: string, maximum: string): string {
  const minimumDigits = UNSCALED_AMOUNT_PATTERN.exec(minimum)?.[1];
  const match = SCALED_AMOUNT_PATTERN.exec(maximum);
  if (!minimumDigits || !match) return '';
  const [, scaledDigits, scale = 'k', groupedDigits] = match;
  if (Number(minimumDigits) <= Number(scaledDigits ?? groupedDigits)) return scale;
  return /^m/i.test(scale) ? 'k' : '';
}

/** The text of each bound in a Budget cell. A single amount is the maximum, unless it is written like `350k+`. */
export function splitBudgetRange(cell: string): [key: keyof Budget, text: string][] {
  const [, minimum, maximum] = (cell.length <= MAX_RANGE_LENGTH && RANGE_PATTERN.exec(cell)) || [];
  if (minimum && maximum) {
    return [
      ['budgetMin', minimum.trim() + getOmittedScale(minimum, maximum)],
      ['budgetMax', maximum],
    ];
  }
  return LOWER_BOUND_PATTERN.test(cell)
    ? [['budgetMin', cell.replace(LOWER_BOUND_PATTERN, '')]]
    : [['budgetMax', cell.replace(UPPER_BOUND_PATTERN, '')]];
}
