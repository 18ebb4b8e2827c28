import { foldText, memoizeByRecord } from '@cuemark/domain';

const PADDED_DIGIT_COUNT = 12;

/** Code unit order, for ISO dates and precomputed sort keys. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export const getNameKey = memoizeByRecord(({ name }: { name: string }) =>
  foldText(name).replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0')),
);

/** Ignores case and accents, and puts "Unit 2" before "Unit 10". */
export function compareNames(left: { name: string }, right: { name: string }): number {
  return compareText(getNameKey(left), getNameKey(right));
}
