import Decimal from 'decimal.js';
import { formatMoney } from '../fields';
import type { Match, MatchClient, MatchProduct } from './matching';

/** A count stays with the next keyword: "3 bedrooms", not "3, bedrooms". */
const COUNT_SEPARATOR_PATTERN = /\b(\d+), (?=\D)/g;
const MAX_LISTED_KEYWORD_COUNT = 4;

export interface MatchReason {
  kind: 'area' | 'within_budget' | 'over_budget' | 'under_budget' | 'keywords';
  /** User-facing. */
  text: string;
}

export function getMatchReasons(match: Match<MatchClient, MatchProduct>, currency: string): MatchReason[] {
  const { client, product, budgetPosition, matchedKeywords } = match;
  const formatGap = (bound: string | null) =>
    formatMoney(
      Decimal.sub(product.price ?? 0, bound ?? 0)
        .abs()
        .toFixed(),
      currency,
    );

  const reasons: MatchReason[] = [];
  if (match.areaMatch > 0) reasons.push({ kind: 'area', text: 'Preferred area' });
  if (budgetPosition === 'within') reasons.push({ kind: 'within_budget', text: 'Within budget' });
  if (budgetPosition === 'over') {
    reasons.push({ kind: 'over_budget', text: `${formatGap(client.budgetMax)} over budget` });
  }
  if (budgetPosition === 'under') {
    reasons.push({ kind: 'under_budget', text: `${formatGap(client.budgetMin)} under budget` });
  }
  if (matchedKeywords.length > 0) {
    const listedKeywords = matchedKeywords
      .slice(0, MAX_LISTED_KEYWORD_COUNT)
      .join(', ')
      .replace(COUNT_SEPARATOR_PATTERN, '$1 ');
    const remainingCount = matchedKeywords.length - MAX_LISTED_KEYWORD_COUNT;
    const suffix = remainingCount > 0 ? ` and ${remainingCount} more` : '';
    reasons.push({ kind: 'keywords', text: `Mentions ${listedKeywords}${suffix}` });
  }
  return reasons;
}
