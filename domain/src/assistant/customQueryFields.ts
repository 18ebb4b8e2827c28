import { type FieldScope, type FieldValues, getActiveFields, hasFieldOptions } from '../fields';
import { mentionsPhrase, splitClauses, splitStems } from '../language';
import type { QueryContext, QueryField } from './queryField';

/** How people ask for the templates' fields. Any other field is known by its label and its options. */
const WORDS_BY_KEY: Record<string, Partial<QueryField<unknown>>> = {
  intent: { isKind: true },
  propertyType: { isKind: true, nouns: 'kind, sort of' },
  propertyTypes: { nouns: 'kind, sort of' },
  financing: { verbs: 'pay, use, in place' },
  features: { verbs: 'allow, allowed, accept, take, welcome, friendly' },
  leadSource: { verbs: 'found us, find us, heard about us, came in' },
  moveInDate: { verbs: 'to be in' },
  floorArea: {
    nouns:
      'how big, size, floor space, square metre, square meter, sqm, sq m, m2, square feet, square foot, sq ft, sqft',
    superlatives: ['smallest', 'biggest, largest, most spacious'],
  },
  bedrooms: { nouns: 'bed, bedroomed, br', superlatives: ['smallest', 'biggest, largest'] },
  minimumBedrooms: { nouns: 'bed, bedroomed, br' },
  bathrooms: { nouns: 'bath' },
  subjects: { verbs: 'study, learn, take, lesson, help' },
  subject: { verbs: 'teach, cover, lesson' },
  lessonFormat: { verbs: 'study, learn, taught, lesson' },
  stockCount: {
    nouns: 'unit, left',
    presets: { 'in stock': { operator: 'over', values: ['0'] }, 'out of stock, sold out': { values: ['0'] } },
  },
};

interface RecordAccessors<Row> {
  getValues(row: Row): FieldValues;
  getDescription(row: Row): string;
  /** Names the record's kind: "Garden Flat". */
  getHeading?(row: Row): string;
}

/** "Three bedrooms" and "a 3-bed house" both give 3 for the label "Bedrooms". */
function findQuantity(text: string, label: string): string | undefined {
  const [unit = ''] = splitStems(label);
  return splitClauses(text)
    .flatMap(({ stems, isNegated }) => (isNegated ? [] : [...stems, '']))
    .find((stem, index, stems) => {
      const nextStem = stems[index + 1] ?? '';
      return /^\d+$/.test(stem) && nextStem.length > 2 && unit.startsWith(nextStem);
    });
}

/** The template's and the workspace's own fields. What a record's text affirms counts as filled in. */
export function createCustomQueryFields<Row>(
  context: QueryContext,
  scope: FieldScope,
  { getValues, getDescription, getHeading }: RecordAccessors<Row>,
): QueryField<Row>[] {
  return getActiveFields(context.fieldDefs, context, scope).map(({ key, label, type, options }) => ({
    ...(Object.hasOwn(WORDS_BY_KEY, key) && WORDS_BY_KEY[key]),
    key,
    label,
    ...(hasFieldOptions(type) ? { type: 'option', options } : { type: type as QueryField['type'] }),
    isMultiple: type === 'multiselect',
    getValue(row) {
      const storedValue = Object.hasOwn(getValues(row), key) ? getValues(row)[key] : undefined;
      const values = [storedValue || []].flat();
      // A client's needs also name what they have or want to avoid, so they only stand in for an empty field.
      if (type === 'multiselect' && (getHeading || values.length === 0))
        return [
          ...new Set([...values, ...options.filter((option) => mentionsPhrase(getDescription(row), option))]),
        ];
      if (values.length > 0) return values;
      if (type === 'number') return findQuantity(getDescription(row), label);
      return options.find((option) => mentionsPhrase(getHeading?.(row) ?? '', option));
    },
  }));
}
