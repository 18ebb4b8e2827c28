import { type Client, isOpenClient } from '../clients';
import { groupBy, memoizeByRecord } from '../common';
import { PROPERTY_TYPES } from '../fields';
import { foldText, getWordStem } from '../language';
import type { Match } from './matching';
import type { Product } from './product';

export const MATCH_CRITERION_LABELS = {
  bedrooms: 'Bedrooms',
  type: 'Type',
  intent: 'Buy or rent',
  budget: 'Budget',
};
export type MatchCriterion = keyof typeof MATCH_CRITERION_LABELS;

const BEDROOM_PATTERN = /\b(\d\d?|one|two|three|four|five|six)[ -](?:double )?bed(?:room)?s?\b/;
const STUDIO_PATTERN = /(?:^|\| )(?:an? )?(?:\w+ )?studio\b|\bstudio (?:flat|apartment)\b/;
const RENTAL_PATTERN =
  /\b(?:for rent|(?<!buy )to (?:let|rent)(?! (?:in|out|the)\b))\b|\d ?(?:pcm|pw|per (?:month|week))\b(?<!(?:charge|fees?|tax|income|let at|tenant\w*)\b.{0,40})/;
/** Only where the word names the listing: "two-bed flat", and not "flat garden" or "summer house". */
const TYPE_PATTERN =
  /\b(?:bed(?:room)?|studio|floor|detached|terraced) (flat|apartment|house|townhouse|bungalow)\b/;

function readIntent(category: string, text: string): string | undefined {
  const isRental = /\b(?:rent\w*|let(?:ting)?s?|lease)\b/.test(category);
  const isSale = /\b(?:sales?|buy)\b/.test(category);
  if (isRental || isSale) return isRental === isSale ? undefined : isRental ? 'Rent' : 'Buy';
  if (/\bfor sale\b/.test(text)) return 'Buy';
  return RENTAL_PATTERN.test(text) ? 'Rent' : undefined;
}

/** What a listing states in its fields or, where those are empty, in its words. */
export const getPropertyFacts = memoizeByRecord(({ attributes, name, category, description }: Product) => {
  const text = foldText([name, category, description].join(' | '));
  const countWord = BEDROOM_PATTERN.exec(text)?.[1];
  const bedrooms = attributes.bedrooms ?? (countWord && getWordStem(countWord));
  const typeWord = TYPE_PATTERN.exec(text)?.[1]?.replace('flat', 'apartment');
  return {
    propertyType: attributes.propertyType ?? PROPERTY_TYPES.find((type) => foldText(type) === typeWord),
    bedroomCount: bedrooms ? Number(bedrooms) : STUDIO_PATTERN.test(text) ? 0 : undefined,
    /** The client's "Looking to" that the listing serves. */
    intent: readIntent(foldText(category), text),
  };
});

/** The client's requirements that the product contradicts. An empty value on either side contradicts nothing. */
export function getMatchConflicts({ client, product, budgetPosition }: Match): MatchCriterion[] {
  const { minimumBedrooms, propertyTypes, intent } = client.customFields;
  const propertyType = propertyTypes?.length ? getPropertyFacts(product).propertyType : undefined;
  const conflicts: MatchCriterion[] = [];
  if (minimumBedrooms && (getPropertyFacts(product).bedroomCount ?? Infinity) < Number(minimumBedrooms))
    conflicts.push('bedrooms');
  if (propertyType && !propertyTypes?.includes(String(propertyType))) conflicts.push('type');
  if (intent && intent !== 'Sell' && (getPropertyFacts(product).intent ?? intent) !== intent)
    conflicts.push('intent');
  if (budgetPosition === 'over') conflicts.push('budget');
  return conflicts;
}

export function getProductState(client: Client, productId: string) {
  return client.productStates[productId]?.state;
}

const MATCH_TIERS = ['usable', 'conflicting', 'closed'] as const;

export function getMatchTier(match: Match): (typeof MATCH_TIERS)[number] {
  const { client, product } = match;
  if (!isOpenClient(client) || getProductState(client, product.id) === 'rejected') return 'closed';
  return getMatchConflicts(match).length > 0 ? 'conflicting' : 'usable';
}

/** Moves conflicts, then rejected products and won or lost clients, to the end. Scores do not change. */
export function sortMatchesByTier(matches: readonly Match[]): Match[] {
  const matchesByTier = groupBy(matches, getMatchTier);
  return MATCH_TIERS.flatMap((tier) => matchesByTier.get(tier) ?? []);
}
