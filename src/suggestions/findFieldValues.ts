import { extractKeywords, type FieldSpec, foldText } from '@cuemark/domain';
import { mapInSlices } from '../utils/mapInSlices';
import { createMentionFinder, type Mention } from './mentions';
import { type Finding, hasNegation, PREFERENCE_PATTERN, type Sentence, splitClauses } from './sentences';

export const CUSTOM_FIELD_PREFIX = 'customFields.';

/** Besides preferences, people state how they pay, study and found the business. */
const SELF_DESCRIPTION_PATTERN =
  /\b(?:(?:i|we|you|he|she|they)\b.{0,20}\bpay(?:ing)?|buyers?|(?:found|saw|heard about) you|stud(?:y|ies|ying)|struggl\w+|(?:is|'s|'m|am) (?:in|at))\b/;
const UNCERTAINTY_PATTERN =
  /\b(?:if|once|when|until|whether|hope|hoping|waiting|might|should|will|to get|to be)\b/;
/** "Our house" and "this apartment" name one object, not a preferred kind. */
const DEFINITE_PREFIX_PATTERN = /\b(?:our|my|his|her|their|this|that|other|(?:in|of) the) $/;
const COUNT_PATTERN = /\b(\d{1,6})(?: (?:or|to) \d+)? (\p{L}+)/gu;

type Clause = { text: string; keywords: ReadonlyMap<string, string> };
type ParsedSentence = Sentence & { clauses: Clause[] };

const getStems = (text: string) => [...extractKeywords(text).keys()];

/** The clause that has all `stems` in any order and states a fact: "the loan was approved". */
function findClause({ clauses }: ParsedSentence, stems: readonly string[]): Clause | undefined {
  return clauses.find(
    ({ text, keywords }) =>
      stems.length > 0 && stems.every((stem) => keywords.has(stem)) && !UNCERTAINTY_PATTERN.test(text),
  );
}

function createYesNoMatcher({ label }: FieldSpec, yesOption: string, noOption: string) {
  const stems = getStems(label);
  return (sentence: ParsedSentence): Omit<Mention, 'prefix'>[] => {
    const clause = findClause(sentence, stems);
    if (!clause) return [];
    return [
      { name: sentence.isDenied || hasNegation(clause.text) ? noOption : yesOption, polarity: 'affirmed' },
    ];
  };
}

function createOptionMatcher({ label, options }: FieldSpec) {
  const findMentions = createMentionFinder(options);
  const labelStems = getStems(label);
  const phraseOptions = options
    .map((name) => ({ name, stems: getStems(name) }))
    .filter(({ stems }) => stems.length > 1);
  return (sentence: ParsedSentence): Omit<Mention, 'prefix'>[] => {
    const context = `${sentence.question} ${sentence.text}`;
    const isRelevant =
      PREFERENCE_PATTERN.test(context) ||
      SELF_DESCRIPTION_PATTERN.test(context) ||
      findClause(sentence, labelStems);
    // Phrases come last, so that "mortgage approved" replaces "mortgage".
    return [
      ...(isRelevant
        ? findMentions(sentence).filter(({ prefix }) => !DEFINITE_PREFIX_PATTERN.test(prefix))
        : []),
      ...phraseOptions.flatMap(({ name, stems }) => {
        const clause = findClause(sentence, stems);
        if (!clause) return [];
        return {
          name,
          polarity: sentence.isDenied || hasNegation(clause.text) ? 'negated' : 'affirmed',
        } as const;
      }),
    ];
  };
}

/** "We need three bedrooms" for a number field named Bedrooms. */
function createCountMatcher({ label }: FieldSpec) {
  const labelStems = getStems(label);
  return ({ text, question, clauses, isDenied }: ParsedSentence): Omit<Mention, 'prefix'>[] => {
    if (isDenied || !PREFERENCE_PATTERN.test(`${question} ${text}`)) return [];
    return clauses
      .flatMap((clause) => [...clause.text.matchAll(COUNT_PATTERN)])
      .filter(
        ({ 2: noun = '', index, input }) =>
          getStems(noun).some((stem) => stem === labelStems.at(-1)) && !hasNegation(input.slice(0, index)),
      )
      .map(([, count = '']) => ({ name: String(Number(count)), polarity: 'affirmed' }));
  };
}

function createMatcher(field: FieldSpec) {
  if (field.type === 'number') return createCountMatcher(field);
  const [yesOption, noOption] = ['yes', 'no'].map((word) =>
    field.options.find((option) => foldText(option) === word),
  );
  return yesOption && noOption ? createYesNoMatcher(field, yesOption, noOption) : createOptionMatcher(field);
}

/** Values of select, multiselect and number fields. For a single value, the last statement decides. */
export async function findFieldValues(
  sentences: readonly Sentence[],
  fields: readonly FieldSpec[],
): Promise<Finding[]> {
  const parsedSentences = await mapInSlices(sentences, (sentence) => ({
    ...sentence,
    clauses: splitClauses(sentence.text).map((text) => ({ text, keywords: extractKeywords(text) })),
  }));
  return fields
    .filter(({ type }) => type !== 'text' && type !== 'date')
    .flatMap((field) => {
      const matchSentence = createMatcher(field);
      const isMultiple = field.type === 'multiselect';
      const findingByName = new Map<string, Finding>();
      for (const sentence of parsedSentences) {
        for (const { name, polarity } of matchSentence(sentence)) {
          findingByName.delete(name);
          if (polarity !== 'affirmed') continue;
          findingByName.set(name, {
            fieldKey: CUSTOM_FIELD_PREFIX + field.key,
            value: isMultiple ? [name] : name,
            sentence,
          });
        }
      }
      return [...findingByName.values()].slice(isMultiple ? 0 : -1);
    });
}
