/** The most that `decimalSchema` allows. */
const FRACTION_DIGIT_COUNT = 4;

/** A decimal `amount` in ten-thousandths. Its arithmetic is exact, and much faster than that of decimal.js. */
export function parseFixedPoint(amount: string): bigint {
  const pointIndex = amount.indexOf('.');
  const integerDigitCount = pointIndex === -1 ? amount.length : pointIndex;
  return BigInt(amount.replace('.', '').padEnd(integerDigitCount + FRACTION_DIGIT_COUNT, '0'));
}
