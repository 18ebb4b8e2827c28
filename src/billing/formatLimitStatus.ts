import type { LimitStatus } from '@cuemark/domain';

const formatCount = (count: number) => count.toLocaleString('en');

/** `820 of 1,000`. */
export function formatLimitStatus({ used, limit }: LimitStatus, formatValue = formatCount): string {
  return `${formatValue(used)} of ${formatValue(limit)}`;
}
