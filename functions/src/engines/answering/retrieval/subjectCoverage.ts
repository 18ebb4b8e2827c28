import { splitStems, sumBy } from '@cuemark/domain';
import type { Query } from './query';
import { MIN_NEARBY_FREQUENCY, type SourceTerm } from './termFrequencies';

/** Weighted shares of the subject. Several terms together are less likely to be a coincidence than one. */
const MIN_SINGLE_TERM_COVERAGE = 0.55;
const MIN_MULTIPLE_TERM_COVERAGE = 0.35;
const PREDICATE_WEIGHT = 0.4;
/** A paraphrase in the passage, or the word itself within about a sentence of it. */
const MIN_LOCAL_FREQUENCY = 0.45;

const isNoun = ({ isPredicate }: SourceTerm) => !isPredicate;
const sumWeights = (terms: readonly SourceTerm[]) =>
  sumBy(terms, ({ weight, isPredicate }) => weight * (isPredicate ? PREDICATE_WEIGHT : 1));

function isCovered(terms: readonly SourceTerm[], rowIndex: number): boolean {
  const nearbyTerms = terms.filter(
    ({ isInHeading, nearbyFrequencies }) =>
      isInHeading || (nearbyFrequencies[rowIndex] ?? 0) >= MIN_NEARBY_FREQUENCY,
  );
  const minCoverage = nearbyTerms.length > 1 ? MIN_MULTIPLE_TERM_COVERAGE : MIN_SINGLE_TERM_COVERAGE;
  return sumWeights(nearbyTerms) >= minCoverage * sumWeights(terms);
}

/** How much of the question's subject a source and each of its rows have. */
export function assessCoverage(terms: readonly SourceTerm[], query: Query) {
  const nameStems = query.subjects.flatMap(({ kind, name }) => (kind === 'other' ? [] : splitStems(name)));
  const topicTerms = terms.filter(({ stem }) => !nameStems.includes(stem));
  const requiredTerms = topicTerms.filter(({ isRequired }) => isRequired);
  const textTerms = requiredTerms.filter(({ isInHeading }) => !isInHeading);
  const presentTerms = topicTerms.filter(({ frequencies }) => frequencies.some(Boolean));
  // The most specific terms that the question has decide whether a passage answers it.
  const subjectTerms = [textTerms, requiredTerms, presentTerms].find(({ length }) => length > 0) ?? terms;
  const nounTerms = subjectTerms.filter(isNoun);
  const conjuncts = query.conjuncts
    .map((stems) => subjectTerms.filter(({ stem }) => stems.includes(stem)))
    .filter((conjunct) => conjunct.some(isNoun));

  return {
    missingWords: textTerms.filter(({ frequencies }) => !frequencies.some(Boolean)).map(({ word }) => word),
    /** A predicate needs a noun beside it: "cost" alone does not answer "How much did the adverts cost?". */
    isMatch: (rowIndex: number) =>
      subjectTerms.some(({ frequencies }) => frequencies[rowIndex]) &&
      (nounTerms.length === 0 ||
        nounTerms.some(({ localFrequencies }) => (localFrequencies[rowIndex] ?? 0) >= MIN_LOCAL_FREQUENCY)),
    isSupported: (rowIndex: number) =>
      [subjectTerms, ...conjuncts].some((subject) => isCovered(subject, rowIndex)),
  };
}
