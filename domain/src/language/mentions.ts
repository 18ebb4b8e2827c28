import { memoizeByText } from './memoizeByText';
import { foldText } from './folding';
import { splitSentences } from './sentences';
import { splitStems } from './stems';

const NEGATION = String.raw`\b(?:no|not(?! far| only)|never|neither|without|lack(?:s|ing)?|cannot|\w+n't|\w+-free)\b`;
const NEGATION_PATTERN = new RegExp(NEGATION);
/** In "Pets are not allowed" and "Parking: no", the negation applies to what precedes it. */
const PREDICATE = String.raw`\W*$| (?:be )?(?:allowed|permitted|accepted|included|available|needed|required|wanted)\b`;
const CLAUSE_BOUNDARY_PATTERN = new RegExp(
  String.raw`,(?!\d|(?: \w+,?){1,3} n?or )|[;()]|(?<=-free) |\b(?:but|(?:al)?though|(?<!not |n't |come )with|and(?= (?:an?|has|is|wants|needs|near|close) ))\b|(?=${NEGATION}(?!${PREDICATE}))`,
);

/** A text with the first word also mentions the second. */
const IMPLIED_STEMS = new Map(
  'garage:parking driveway:parking dog:pet cat:pet flat:apartment elevator:lift backyard:garden'
    .split(' ')
    .map((pair) => splitStems(pair) as [string, string]),
);

/** The folded clauses of `text`, and whether each denies what it names. */
export function splitClauseTexts(text: string): { text: string; isNegated: boolean }[] {
  return splitSentences(text)
    .flatMap((sentence) => foldText(sentence).split(CLAUSE_BOUNDARY_PATTERN))
    .map((clause) => ({ text: clause.replace(/-free\b/, ''), isNegated: NEGATION_PATTERN.test(clause) }));
}

export function hasNegation(text: string): boolean {
  return NEGATION_PATTERN.test(foldText(text));
}

/** The stems of each clause of `text`, and whether the clause denies them. */
export const splitClauses = memoizeByText((text) =>
  splitClauseTexts(text)
    .map((clause) => ({ stems: splitStems(clause.text), isNegated: clause.isNegated }))
    .filter(({ stems }) => stems.length > 0),
);

/** Whether one clause of `text` has the words of `phrase`. "No parking" mentions "no parking" and not "parking". */
export function mentionsPhrase(text: string, phrase: string): boolean {
  const phraseClauses = splitClauses(phrase);
  return (
    phraseClauses.length > 0 &&
    phraseClauses.every(({ stems, isNegated }) =>
      splitClauses(text).some(
        (clause) =>
          clause.isNegated === isNegated &&
          stems.every((stem) =>
            clause.stems.some((other) => stem === other || stem === IMPLIED_STEMS.get(other)),
          ),
      ),
    )
  );
}
