import { CURRENCIES, foldText } from '@cuemark/domain';
import { CONTACT_HEADING_PATTERNS, HEADING_ALIASES } from './headingAliases';
import type { RecordField } from './recordFields';
import type { RecordTarget } from './recordTarget';

/** Pipedrive and Salesforce put the kind of record before each heading. */
const ENTITY_PREFIX_PATTERN = /^(?:person|contact|lead|product)(?: - |: )/i;
const MEASURE_PATTERN = /\b(?:sq\.? ?(?:ft|m)|square|m2|ft2|acres?|hectares?)\b/;
const CURRENCY_PATTERN = new RegExp(
  String.raw`(?:\b[A-Z]{1,2})?\p{Sc}|(?<![A-Z])(?:${CURRENCIES.map(({ code }) => code).join('|')})(?![A-Z])`,
  'u',
);
const THOUSANDS_PATTERN = /\b(?:in )?(?:k|000'?s?|thousands?)\b/;
const MILLIONS_PATTERN = /(?<!per |\/)\b(?:in )?(?:m|mn|millions?)\b/;
const MAX_HEADING_LENGTH = 200;

/** What a heading such as `Budget (£k)` says about the amounts below it. */
export interface HeadingUnit {
  currencyMarker: string;
  exponent: number;
}

export interface HeadingMatch {
  field: RecordField;
  /** Of the columns for one field, the lowest rank is the best. */
  rank: number;
}

const getHeadingKey = (heading: string) => foldText(heading).replace(/[^\p{L}\p{N}]/gu, '');

export const removeEntityPrefix = (heading: string) => heading.replace(ENTITY_PREFIX_PATTERN, '');

export const hasMeasureUnit = (text: string) =>
  MEASURE_PATTERN.test(foldText(text).replace(/(?<=\d)(?=[a-z])/, ' '));

export function parseHeadingUnit(heading: string): HeadingUnit {
  const text = foldText(heading.replace(CURRENCY_PATTERN, ' '));
  const exponent = THOUSANDS_PATTERN.test(text) ? 3 : MILLIONS_PATTERN.test(text) ? 6 : 0;
  return { currencyMarker: CURRENCY_PATTERN.exec(heading)?.[0] ?? '', exponent };
}

function removeUnit(heading: string): string {
  return foldText(heading.replace(/[([].*/s, '').replace(CURRENCY_PATTERN, ' '))
    .replace(THOUSANDS_PATTERN, '')
    .replace(MILLIONS_PATTERN, '');
}

/** Returns a function that finds a heading's field. A field's own label takes precedence over another's alias. */
export function createHeadingMatcher({ scope, fields, workspace }: RecordTarget) {
  const matchByKey = new Map<string, HeadingMatch>();
  for (const field of fields) {
    const aliases = HEADING_ALIASES[scope][field.key]?.split(',') ?? [];
    // Elsewhere a fee is charged beside the price.
    if (field.key === 'price' && workspace.templateId === 'education') aliases.push('fee');
    aliases.forEach((alias, index) => matchByKey.set(getHeadingKey(alias), { field, rank: index + 1 }));
  }
  for (const field of fields) matchByKey.set(getHeadingKey(field.label), { field, rank: 0 });
  matchByKey.delete('');

  function createMatch(fieldKey: string | undefined, rank: number): HeadingMatch | undefined {
    const field = fields.find(({ key }) => key === fieldKey);
    return field && { field, rank };
  }

  return (fullHeading: string): HeadingMatch | undefined => {
    if (fullHeading.length > MAX_HEADING_LENGTH) return undefined;
    const heading = removeEntityPrefix(fullHeading);
    // A price per square foot.
    if (CURRENCY_PATTERN.test(heading) && hasMeasureUnit(heading))
      return createMatch(fields.find(({ label }) => label === heading)?.key, 0);
    const exactMatch = matchByKey.get(getHeadingKey(fullHeading)) ?? matchByKey.get(getHeadingKey(heading));
    if (exactMatch) return exactMatch;
    const key = getHeadingKey(removeUnit(heading));
    // `Area (sq ft)` is no neighbourhood, and `Price (per m²)` is no price.
    if (hasMeasureUnit(heading))
      return /^(?:floor|living|total|internal)?(?:area|size)/.test(key)
        ? createMatch('floorArea', 1)
        : undefined;
    const patternIndex = CONTACT_HEADING_PATTERNS.findIndex(([, pattern]) => pattern.test(key));
    return matchByKey.get(key) ?? createMatch(CONTACT_HEADING_PATTERNS[patternIndex]?.[0], patternIndex + 1);
  };
}
